import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { formatQuantity } from '@/lib/display/formatNumber';
import {
  canReachPresets,
  MATRIX_PRESET_IDS,
  type MatrixPresetId,
} from '@/lib/engine/furnace/charging/matrixPresets';
import { MAX_ANGLE_DEG, type BelllessTop } from '@/lib/engine/furnace/charging/ringLandings';
import { PRESET_DESCRIPTIONS } from '@/lib/features/furnace/charging/describeCharging';

interface PresetSheetProps {
  top: BelllessTop;
  onSelect: (presetId: MatrixPresetId) => void;
  onClose: () => void;
}

export function PresetSheet({ top, onSelect, onClose }: PresetSheetProps): ReactElement {
  if (!canReachPresets(top)) {
    return (
      <Sheet title="Start from a preset" onClose={onClose}>
        <Notice
          tone="amber"
          title="Out of reach"
          text={`Even at ${MAX_ANGLE_DEG}°, a chute of ${formatQuantity(top.chuteLengthM, 2, 'm')} does not throw as far as the outer rings. Check the chute length and the throat diameter.`}
        />
      </Sheet>
    );
  }
  return (
    <Sheet title="Start from a preset" onClose={onClose}>
      <AppText color="textSecondary">
        A preset replaces the sequence with one coke and one ore batch. Its angles are solved once, for your
        throat, chute and stockline.
      </AppText>
      <ListCard>
        {MATRIX_PRESET_IDS.map((presetId) => (
          <ListRow key={presetId} {...PRESET_DESCRIPTIONS[presetId]} onPress={() => onSelect(presetId)} />
        ))}
      </ListCard>
    </Sheet>
  );
}
