import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { MATRIX_PRESET_IDS, type MatrixPresetId } from '@/lib/engine/furnace/charging/matrixPresets';
import { PRESET_DESCRIPTIONS } from '@/lib/features/furnace/charging/describeCharging';

interface PresetSheetProps {
  onSelect: (presetId: MatrixPresetId) => void;
  onClose: () => void;
}

export function PresetSheet({ onSelect, onClose }: PresetSheetProps): ReactElement {
  return (
    <Sheet title="Start from a preset" onClose={onClose}>
      <AppText color="textSecondary">
        A preset replaces the coke and ore rings. Its angles are solved for your throat, chute and stockline.
      </AppText>
      <ListCard>
        {MATRIX_PRESET_IDS.map((presetId) => (
          <ListRow key={presetId} {...PRESET_DESCRIPTIONS[presetId]} onPress={() => onSelect(presetId)} />
        ))}
      </ListCard>
    </Sheet>
  );
}
