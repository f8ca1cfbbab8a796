import { router } from 'expo-router';
import BookMarked from 'lucide-react-native/icons/book-marked';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { NameForm } from '@/components/forms/NameForm';
import type { FurnaceProps } from '@/components/furnace/setup/FurnaceRoute';
import { QueryScreen } from '@/components/storage/QueryScreen';
import { UnreadableNotice } from '@/components/storage/UnreadableNotice';
import { useDatabaseQuery } from '@/components/storage/useDatabaseQuery';
import { useDatabaseWrite } from '@/components/storage/useDatabaseWrite';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Sheet } from '@/components/ui/Sheet';
import { useToast } from '@/components/ui/ToastProvider';
import { VirtualList } from '@/components/ui/VirtualList';
import { formatDateTime } from '@/lib/display/formatDate';
import { formatNumber, formatQuantity } from '@/lib/display/formatNumber';
import { createRecipe } from '@/lib/features/furnace/recipes/recipes';
import { saveRecord } from '@/lib/storage/records';
import { listRecipes, RECIPES_TABLE, type Recipe } from '@/lib/storage/tables/furnace/recipes';

function RecipeRow({ recipe }: { recipe: Recipe }): ReactElement {
  return (
    <ListRow
      icon={BookMarked}
      title={recipe.name}
      subtitle={`${formatDateTime(recipe.createdAt)}\nB2\u00A0${formatNumber(recipe.result.b2, 2)} · slag\u00A0${formatQuantity(recipe.result.slagKgPerThm, 0, 'kg/t')}`}
      onPress={() => router.push(`/furnace/${recipe.furnaceId}/recipes/${recipe.id}`)}
    />
  );
}

export function RecipeListScreen({ furnaceBurden }: FurnaceProps): ReactElement {
  const { furnace } = furnaceBurden;
  const writeDatabase = useDatabaseWrite();
  const showToast = useToast();
  const query = useDatabaseQuery(['recipes', furnace.id], (connection) =>
    listRecipes(connection, furnace.id),
  );
  const [isNaming, setIsNaming] = useState(false);

  async function saveRecipe(name: string): Promise<void> {
    const recipe = createRecipe(furnaceBurden, name);
    if (!recipe.isOk) {
      setIsNaming(false);
      showToast({ text: `Correct the burden first. ${recipe.error}` });
      return;
    }
    if (await writeDatabase((connection) => saveRecord(connection, RECIPES_TABLE, recipe.value)))
      setIsNaming(false);
  }

  return (
    <QueryScreen title="Recipes" query={query}>
      {({ records, unreadableCount }) => (
        <Screen
          title="Recipes"
          subtitle={furnace.name}
          isScrollable={false}
          footer={
            <Button label="Save current burden" icon={Plus} shouldFill onPress={() => setIsNaming(true)} />
          }
        >
          <VirtualList
            items={records}
            header={unreadableCount > 0 && <UnreadableNotice count={unreadableCount} />}
            renderRow={(recipe) => <RecipeRow recipe={recipe} />}
            emptyState={
              <EmptyState
                icon={BookMarked}
                title="No recipes yet"
                message="Save today’s burden under a name. You can then reopen it, compare it and send the changes to the stockhouse."
              />
            }
          />
          {isNaming && (
            <Sheet title="Save as recipe" onClose={() => setIsNaming(false)}>
              <NameForm
                initialName={`Recipe ${records.length + 1}`}
                submitLabel="Save recipe"
                onSubmit={saveRecipe}
              />
            </Sheet>
          )}
        </Screen>
      )}
    </QueryScreen>
  );
}
