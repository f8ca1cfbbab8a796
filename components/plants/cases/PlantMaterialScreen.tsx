import { useLocalSearchParams } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { FieldGrid } from '@/components/forms/FieldGrid';
import { NumberField } from '@/components/forms/NumberField';
import { ResultFooter } from '@/components/forms/ResultFooter';
import { ResultGate } from '@/components/forms/ResultGate';
import { NameField } from '@/components/forms/TextField';
import { navigateBack } from '@/components/navigation/navigateBack';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { ResultPane } from '@/components/ui/ResultPane';
import { Screen } from '@/components/ui/Screen';
import { CollapsibleCard } from '@/components/ui/Section';
import { checkFeedAnalysis } from '@/lib/features/plants/cases/checkFeedAnalysis';
import { evaluatePlantCase } from '@/lib/features/plants/cases/evaluatePlantCase';
import { PLANT_CATALOG } from '@/lib/features/plants/cases/plantCatalog';
import {
  bindFeedMinors,
  bindPlantMaterial,
  resolvePlantMaterial,
} from '@/lib/features/plants/cases/plantMaterials';
import { PLANT_METHOD_NOTES } from '@/lib/features/plants/cases/plantMethods';
import { formatInputEntry } from '@/lib/reports/buildInputsSection';
import type { PlantMaterial } from '@/lib/storage/tables/plants/plantCases';
import type { PlantCaseProps } from './PlantCaseRoute';
import { PlantHeadline } from './PlantHeadline';
import { usePlantEditor, type PlantEditor } from './usePlantEditor';

function PlantMaterialForm({
  editor,
  material,
}: {
  editor: PlantEditor;
  material: PlantMaterial;
}): ReactElement {
  const { plantCase } = editor;
  const { plant, blend } = plantCase;
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const outcome = evaluatePlantCase(plantCase);
  const finding = checkFeedAnalysis(resolvePlantMaterial(plant, material));
  const patchMaterial = (patch: Partial<PlantMaterial>): void => editor.patchMaterial(material.id, patch);

  const minorFields = bindFeedMinors(plantCase, material, patchMaterial);

  function removeMaterial(): void {
    editor.replaceBlend(blend.filter(({ id }) => id !== material.id));
    navigateBack();
  }

  return (
    <Screen
      title={material.name}
      subtitle={`${plantCase.name} · dry analysis`}
      summary={outcome.isOk ? outcome.value.summaryFigures : undefined}
    >
      <ResultPane>
        {outcome.isOk ? (
          <ResultGate>
            <Card>
              <AppText variant="button">{`Effect on the ${PLANT_CATALOG[plant].productName}`}</AppText>
              <PlantHeadline figures={outcome.value.headlineFigures} />
              <ResultFooter
                inputGroups={editor.inputGroups}
                keyInputIds={['fe', 'sio2', 'loi', 'ash', 'volatileMatter', 'csr'].map(
                  (key) => `${plantCase.id}/${material.id}/${key}`,
                )}
                methodNotes={PLANT_METHOD_NOTES[plant]}
              />
            </Card>
          </ResultGate>
        ) : (
          <Notice tone="red" title="No result" text={outcome.error} />
        )}
      </ResultPane>
      <FieldGrid>
        {bindPlantMaterial(plantCase, material, patchMaterial).map((binding) => (
          <NumberField key={binding.definition.label} {...binding} />
        ))}
      </FieldGrid>
      {finding && outcome.isOk && <Notice {...finding} />}
      {minorFields.length > 0 && (
        <CollapsibleCard
          title="Minor elements"
          summary={minorFields
            .map((field) => `${field.definition.label} ${formatInputEntry(field)}`)
            .join(' · ')}
        >
          <FieldGrid>
            {minorFields.map((field) => (
              <NumberField key={field.inputId} {...field} />
            ))}
          </FieldGrid>
        </CollapsibleCard>
      )}
      <NameField label="Material name" value={material.name} onChange={(name) => patchMaterial({ name })} />
      {blend.includes(material) && (
        <Button
          label="Remove from blend"
          icon={Trash}
          variant="danger"
          onPress={() => setIsConfirmingRemoval(true)}
        />
      )}
      {isConfirmingRemoval && (
        <ConfirmSheet
          title={`Remove ${material.name}?`}
          message="Its analysis and share are deleted from this case. To keep the analysis, set its share to 0 instead."
          confirmLabel="Remove"
          onConfirm={removeMaterial}
          onClose={() => setIsConfirmingRemoval(false)}
        />
      )}
    </Screen>
  );
}

export function PlantMaterialScreen({ plantCase }: PlantCaseProps): ReactElement {
  const { materialId } = useLocalSearchParams<{ materialId: string }>();
  const editor = usePlantEditor(plantCase);
  const material = [...editor.plantCase.blend, ...editor.plantCase.additives].find(
    ({ id }) => id === materialId,
  );
  if (material) return <PlantMaterialForm editor={editor} material={material} />;
  return (
    <Screen title="Material">
      <EmptyState
        icon={SearchX}
        title="Not in this blend"
        message="The material may have been removed. Go back to see the current ones."
      />
    </Screen>
  );
}
