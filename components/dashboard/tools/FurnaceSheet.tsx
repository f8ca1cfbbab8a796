import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { usePreferences } from '@/components/system/settings/usePreferences';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { RadioRow } from '@/components/ui/SelectionRows';
import { Sheet } from '@/components/ui/Sheet';
import { describeFurnace } from '@/lib/features/furnace/setup/resolveFurnaceProfile';
import type { Furnace } from '@/lib/storage/tables/furnace/furnaces';

interface FurnaceSheetProps {
  furnaces: readonly Furnace[];
  selectedId: string;
  onClose: () => void;
}

/** Selects the furnace of the Furnace tab, or adds one. */
export function FurnaceSheet({ furnaces, selectedId, onClose }: FurnaceSheetProps): ReactElement {
  const { patchPreferences } = usePreferences();

  function selectFurnace(selectedFurnaceId: string): void {
    patchPreferences({ selectedFurnaceId });
    onClose();
  }

  function openNewFurnace(): void {
    onClose();
    router.navigate('/new-furnace');
  }

  return (
    <Sheet
      title="Furnaces"
      onClose={onClose}
      footer={<Button label="Add furnace" icon={Plus} variant="secondary" onPress={openNewFurnace} />}
    >
      <ListCard>
        {furnaces.map((furnace) => (
          <RadioRow
            key={furnace.id}
            title={furnace.name}
            subtitle={`${furnace.isSample ? 'Sample data · ' : ''}${describeFurnace(furnace)}`}
            isChecked={furnace.id === selectedId}
            onSelect={() => selectFurnace(furnace.id)}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
