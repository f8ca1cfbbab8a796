import { useState, type ReactElement } from 'react';
import { FieldGrid } from '@/components/forms/FieldGrid';
import { NumberField } from '@/components/forms/NumberField';
import { CollapsibleCard } from '@/components/ui/Section';
import { useToast } from '@/components/ui/ToastProvider';
import type { FurnaceTop } from '@/lib/engine/furnace/charging/ringLandings';
import {
  bindBatchInputs,
  bindTopInputs,
  type UpdateMatrix,
} from '@/lib/features/furnace/charging/editMatrix';
import type { InputBinding } from '@/lib/inputs/inputEntries';
import { formatInputEntry } from '@/lib/reports/buildInputsSection';
import type { MatrixSettings, TopInputKey } from '@/lib/storage/tables/furnace/chargingMatrices';
import { RingEditor } from './RingEditor';
import { SequenceEditor } from './SequenceEditor';

interface MatrixEditorProps {
  settings: MatrixSettings;
  /** `settings` with its defaults applied. */
  top: FurnaceTop;
  onChange: UpdateMatrix;
  onSelectBatch: (batchIndex: number) => void;
}

function ChuteFields({ fields }: { fields: Record<TopInputKey, InputBinding> }): ReactElement {
  return (
    <>
      <FieldGrid>
        <NumberField {...fields.stocklineDepthM} />
        <NumberField {...fields.chuteLengthM} />
      </FieldGrid>
      <CollapsibleCard
        title="Chute details"
        summary={`${formatInputEntry(fields.rotationRpm)} rpm · friction ${formatInputEntry(fields.chuteFriction)}`}
      >
        <FieldGrid>
          <NumberField {...fields.rotationRpm} />
          <NumberField {...fields.chuteFriction} />
          <NumberField {...fields.entrySpeedMps} />
        </FieldGrid>
      </CollapsibleCard>
    </>
  );
}

/** The controlled inputs of a charging matrix: its batches, and the rings and chute or the bell and its armor. */
export function MatrixEditor({ settings, top, onChange, onSelectBatch }: MatrixEditorProps): ReactElement {
  const showToast = useToast();
  const [selectedIndex, setSelectedIndex] = useState(0);
  const batchIndex = Math.min(selectedIndex, top.batches.length - 1);
  const fields = bindTopInputs(settings, top, onChange);

  function selectBatch(index: number): void {
    setSelectedIndex(index);
    onSelectBatch(index);
  }

  function offerUndo(text: string): void {
    const restoreBatches = (): void => onChange((current) => ({ ...current, batches: settings.batches }));
    showToast({ text, action: { label: 'Undo', onPress: restoreBatches } });
  }

  const editorProps = { settings, batchIndex, onChange, offerUndo };
  return (
    <>
      <SequenceEditor {...editorProps} top={top} onSelectBatch={selectBatch} />
      {top.topType === 'bell' ? (
        <FieldGrid>
          {top.batches.map((_, index) => (
            <NumberField key={index} {...bindBatchInputs(settings, top, index, onChange).armorM} />
          ))}
          <NumberField {...fields.stocklineDepthM} />
          <NumberField {...fields.bellDiameterM} />
        </FieldGrid>
      ) : (
        <>
          <RingEditor {...editorProps} top={top} />
          <ChuteFields fields={fields} />
        </>
      )}
    </>
  );
}
