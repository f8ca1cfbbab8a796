import type { ReactElement } from 'react';
import { ChoiceChips } from '@/components/ui/Choices';
import type { Furnace } from '@/lib/storage/tables/furnace/furnaces';

interface FurnaceChipsProps {
  furnaces: readonly Furnace[];
  furnaceId: string | null;
  onChange: (furnace: Furnace | null) => void;
}

export function FurnaceChips({ furnaces, furnaceId, onChange }: FurnaceChipsProps): ReactElement {
  return (
    <ChoiceChips
      label="Furnace"
      choices={[
        { value: null, label: 'Not linked' },
        ...furnaces.map(({ id, name }) => ({ value: id, label: name })),
      ]}
      value={furnaceId}
      onChange={(id) => id !== furnaceId && onChange(furnaces.find((furnace) => furnace.id === id) ?? null)}
      isScrollable
    />
  );
}
