import { router } from 'expo-router';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState, type ReactElement } from 'react';
import { useBurdenWrite } from '@/components/furnace/setup/BurdenListenerContext';
import type { FurnaceProps } from '@/components/furnace/setup/FurnaceRoute';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useToast } from '@/components/ui/ToastProvider';
import { applyRecipe, createRecipe, replaceBurden } from '@/lib/features/furnace/recipes/recipes';
import type { DatabaseOperation } from '@/lib/storage/database';
import { saveBurden } from '@/lib/storage/tables/furnace/burdens';
import type { Recipe } from '@/lib/storage/tables/furnace/recipes';

/** Makes `recipe` the current burden. The replaced burden is kept as a recipe, or the user confirms its loss. */
export function ReopenRecipeButton({
  furnaceBurden,
  recipe,
}: FurnaceProps & { recipe: Recipe }): ReactElement {
  const writeBurden = useBurdenWrite(furnaceBurden.furnace.id);
  const showToast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);

  async function writeAndOpenBurden(operation: DatabaseOperation<void>, toastText: string): Promise<void> {
    setIsConfirming(false);
    if (!(await writeBurden(operation))) return;
    showToast({ text: toastText });
    router.dismissTo(`/furnace/${recipe.furnaceId}/burden`);
  }

  function reopenRecipe(): void {
    const previousRecipe = createRecipe(furnaceBurden, 'Before reopening a recipe');
    if (!previousRecipe.isOk) {
      setIsConfirming(true);
      return;
    }
    void writeAndOpenBurden(
      (connection) => replaceBurden(connection, previousRecipe.value, applyRecipe(furnaceBurden, recipe)),
      'Recipe reopened. The previous burden is saved in Recipes.',
    );
  }

  return (
    <>
      <Button label="Reopen as current burden" icon={RotateCcw} variant="secondary" onPress={reopenRecipe} />
      {isConfirming && (
        <ConfirmSheet
          title="Replace the current burden?"
          message="It has no valid result, so it cannot be kept as a recipe. Its weights and analyses are replaced."
          confirmLabel="Replace"
          onConfirm={() =>
            void writeAndOpenBurden(
              (connection) => saveBurden(connection, applyRecipe(furnaceBurden, recipe)),
              'Recipe reopened',
            )
          }
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
