import type { ReactElement } from 'react';
import { ImportButton } from '@/components/import/ImportButton';
import { useRecordUpdate } from '@/components/storage/useRecord';
import { createPlantTarget } from '@/lib/features/plants/cases/createPlantTarget';
import { PLANT_CATALOG } from '@/lib/features/plants/cases/plantCatalog';
import { selectDatedRecord } from '@/lib/storage/recordSource';
import { PLANT_CASES_TABLE } from '@/lib/storage/tables/plants/plantCases';
import type { PlantEditor } from './usePlantEditor';

export function PlantBlendImport({ editor: { plantCase } }: { editor: PlantEditor }): ReactElement {
  const updateCase = useRecordUpdate(selectDatedRecord(PLANT_CASES_TABLE, plantCase.id));
  return (
    <ImportButton
      title={PLANT_CATALOG[plantCase.plant].blendTitle}
      createTarget={() => createPlantTarget(plantCase, updateCase)}
    />
  );
}
