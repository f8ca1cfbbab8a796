import type { ReactElement } from 'react';
import { FieldGrid } from '@/components/forms/FieldGrid';
import { NumberField } from '@/components/forms/NumberField';
import { CollapsibleCard } from '@/components/ui/Section';
import type { FurnaceTop } from '@/lib/engine/furnace/charging/ringLandings';
import { bindTopInputs } from '@/lib/features/furnace/charging/editMatrix';
import { formatInputEntry } from '@/lib/reports/buildInputsSection';
import { RingEditor, type RingEditorProps } from './RingEditor';

/** The controlled inputs of a charging matrix: rings and chute, or the bell and its armor. */
export function MatrixEditor({
  top,
  ...editorProps
}: Omit<RingEditorProps, 'top'> & { top: FurnaceTop }): ReactElement {
  const fields = bindTopInputs(editorProps.settings, top, editorProps.onChange);
  if (top.topType === 'bell') {
    return (
      <FieldGrid>
        <NumberField {...fields.stocklineDepthM} />
        <NumberField {...fields.bellDiameterM} />
        <NumberField {...fields.cokeArmorM} />
        <NumberField {...fields.oreArmorM} />
      </FieldGrid>
    );
  }
  return (
    <>
      <RingEditor {...editorProps} top={top} />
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
