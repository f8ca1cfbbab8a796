import LayoutList from 'lucide-react-native/icons/layout-list';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import type { MatrixPresetId } from '@/lib/engine/furnace/charging/matrixPresets';
import {
  listRingLandings,
  MAX_RINGS_PER_BATCH,
  type BelllessTop,
} from '@/lib/engine/furnace/charging/ringLandings';
import { PRESET_DESCRIPTIONS } from '@/lib/features/furnace/charging/describeCharging';
import { bindRings, type RingBinding } from '@/lib/features/furnace/charging/editMatrix';
import { addRing, applyPreset } from '@/lib/features/furnace/charging/editSequence';
import { PresetSheet } from './PresetSheet';
import { RingListHeader, RingRow } from './RingRow';
import type { BatchEditorProps } from './SequenceEditor';

export function RingEditor({
  settings,
  top,
  batchIndex,
  onChange,
  offerUndo,
}: BatchEditorProps<BelllessTop>): ReactElement {
  const [isPresetSheetOpen, setIsPresetSheetOpen] = useState(false);
  const rings = bindRings(settings, top, batchIndex, onChange);
  const landings = listRingLandings(top).filter((landing) => landing.batchIndex === batchIndex);
  const isFull = rings.length >= MAX_RINGS_PER_BATCH;

  function selectPreset(presetId: MatrixPresetId): void {
    setIsPresetSheetOpen(false);
    onChange((current) => applyPreset(current, top, presetId));
    offerUndo(`Preset applied: ${PRESET_DESCRIPTIONS[presetId].title}`);
  }

  function removeRing(ring: RingBinding): void {
    ring.removeRing();
    offerUndo(`${ring.name} removed`);
  }

  return (
    <>
      <ListCard>
        {rings.length > 0 ? (
          <RingListHeader />
        ) : (
          <ListRow title="No rings" subtitle="Add a ring, or start from a preset." />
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
          onPress={() => onChange((current) => addRing(current, top, batchIndex))}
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
        <PresetSheet top={top} onSelect={selectPreset} onClose={() => setIsPresetSheetOpen(false)} />
      )}
    </>
  );
}
