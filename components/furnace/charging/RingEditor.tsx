import LayoutList from 'lucide-react-native/icons/layout-list';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { SegmentedControl } from '@/components/ui/Choices';
import { Row } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { useToast } from '@/components/ui/ToastProvider';
import { sumBy } from '@/lib/core/arithmetic';
import { formatCount } from '@/lib/display/formatNumber';
import { BATCH_MATERIALS, type BatchMaterial } from '@/lib/engine/furnace/charging/batches';
import { createPresetRings, type MatrixPresetId } from '@/lib/engine/furnace/charging/matrixPresets';
import {
  listRingLandings,
  MAX_RINGS_PER_BATCH,
  type BelllessTop,
} from '@/lib/engine/furnace/charging/ringLandings';
import { BATCH_LABELS, PRESET_DESCRIPTIONS } from '@/lib/features/furnace/charging/describeCharging';
import {
  addRing,
  bindRings,
  type RingBinding,
  type UpdateMatrix,
} from '@/lib/features/furnace/charging/editMatrix';
import type { MatrixSettings } from '@/lib/storage/tables/furnace/chargingMatrices';
import { PresetSheet } from './PresetSheet';
import { RingListHeader, RingRow } from './RingRow';

export interface RingEditorProps {
  settings: MatrixSettings;
  /** `settings` with its defaults applied. */
  top: BelllessTop;
  onChange: UpdateMatrix;
  onSelectBatch?: (material: BatchMaterial) => void;
}

export function RingEditor({ settings, top, onChange, onSelectBatch }: RingEditorProps): ReactElement {
  const showToast = useToast();
  const [material, setMaterial] = useState<BatchMaterial>('coke');
  const [isPresetSheetOpen, setIsPresetSheetOpen] = useState(false);
  const rings = bindRings(settings, top, onChange).filter((ring) => ring.material === material);
  const landings = listRingLandings(top).filter((landing) => landing.material === material);
  const isFull = rings.length >= MAX_RINGS_PER_BATCH;
  const batchChoices = BATCH_MATERIALS.map((value) => {
    const turnCount = sumBy(top.rings, (ring) => (ring.material === value ? ring.turns : 0));
    return { value, label: `${BATCH_LABELS[value]} · ${formatCount(turnCount, 'turn')}` };
  });

  function offerUndo(text: string): void {
    const restoreRings = (): void => onChange((current) => ({ ...current, rings: settings.rings }));
    showToast({ text, action: { label: 'Undo', onPress: restoreRings } });
  }

  function applyPreset(presetId: MatrixPresetId): void {
    setIsPresetSheetOpen(false);
    onChange((current) => ({ ...current, rings: createPresetRings(presetId, top) }));
    offerUndo(`Preset applied: ${PRESET_DESCRIPTIONS[presetId].title}`);
  }

  function removeRing(ring: RingBinding): void {
    ring.removeRing();
    offerUndo(`${ring.name} removed`);
  }

  function selectBatch(value: BatchMaterial): void {
    setMaterial(value);
    onSelectBatch?.(value);
  }

  return (
    <>
      <SegmentedControl label="Batch" choices={batchChoices} value={material} onChange={selectBatch} />
      <ListCard>
        {rings.length > 0 ? (
          <RingListHeader />
        ) : (
          <ListRow title={`No ${material} rings`} subtitle="Add a ring, or start from a preset." />
        )}
        {rings.map((ring, index) => (
          <RingRow
            key={ring.name}
            ring={{ ...ring, removeRing: () => removeRing(ring) }}
            landing={landings[index]}
          />
        ))}
      </ListCard>
      <Row gap="md" align="stretch">
        <Button
          label={isFull ? `${MAX_RINGS_PER_BATCH} rings at most` : 'Add ring'}
          icon={Plus}
          variant="secondary"
          shouldFill
          isDisabled={isFull}
          onPress={() => onChange((current) => addRing(current, top, material))}
        />
        <Button
          label="Presets"
          icon={LayoutList}
          variant="secondary"
          shouldFill
          onPress={() => setIsPresetSheetOpen(true)}
        />
      </Row>
      {isPresetSheetOpen && (
        <PresetSheet onSelect={applyPreset} onClose={() => setIsPresetSheetOpen(false)} />
      )}
    </>
  );
}
