import type { ReactElement } from 'react';
import { FieldGrid } from '@/components/forms/FieldGrid';
import { NumberField } from '@/components/forms/NumberField';
import { CollapsibleCard } from '@/components/ui/Section';
import { defineBandLimit, getStoredBand } from '@/lib/features/plants/cases/plantBands';
import type { PlantCheck } from '@/lib/features/plants/cases/plantResults';
import type { PlantEditor } from './usePlantEditor';

/** The green range of each of `checks` that the user can edit. */
export function PlantBandFields({
  editor,
  checks,
}: {
  editor: PlantEditor;
  checks: readonly PlantCheck[];
}): ReactElement {
  const fields = checks.flatMap((check) => {
    const { bandId, defaultBand } = check;
    if (!bandId || !defaultBand) return [];
    return (['greenMin', 'greenMax'] as const)
      .filter((limit) => check.advice[limit === 'greenMin' ? 'low' : 'high'])
      .map((limit) => (
        <NumberField
          key={`${bandId}/${limit}`}
          definition={defineBandLimit(check, limit)}
          value={getStoredBand(editor.plantCase, bandId)[limit]}
          defaultValue={defaultBand[limit] ?? null}
          onChange={(value) => editor.patchBand(bandId, { [limit]: value })}
        />
      ));
  });
  return (
    <CollapsibleCard title="Green ranges" summary="What counts as in range at this plant">
      <FieldGrid>{fields}</FieldGrid>
    </CollapsibleCard>
  );
}
