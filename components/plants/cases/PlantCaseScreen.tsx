import { router } from 'expo-router';
import Flame from 'lucide-react-native/icons/flame';
import type { ReactElement } from 'react';
import { SubmitButton } from '@/components/forms/FormScope';
import { OutcomeGate } from '@/components/forms/OutcomeGate';
import { ResultGate } from '@/components/forms/ResultGate';
import { ReportButton } from '@/components/reports/ReportButton';
import { ListCard } from '@/components/ui/Card';
import { ResultPane } from '@/components/ui/ResultPane';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useStatusFeedback } from '@/components/ui/useStatusFeedback';
import { buildPlantReport } from '@/lib/features/plants/cases/buildPlantReport';
import { evaluatePlantCase } from '@/lib/features/plants/cases/evaluatePlantCase';
import { PLANT_CATALOG } from '@/lib/features/plants/cases/plantCatalog';
import { getPlantStatus } from '@/lib/features/plants/cases/plantResults';
import { BlendList, PlantMaterialRow } from './BlendList';
import { PlantBandFields } from './PlantBandFields';
import type { PlantCaseProps } from './PlantCaseRoute';
import { PlantFields } from './PlantFields';
import { PlantDetails, PlantOverview } from './PlantResultViews';
import { usePlantEditor } from './usePlantEditor';

export function PlantCaseScreen(props: PlantCaseProps): ReactElement {
  const editor = usePlantEditor(props.plantCase);
  const { plantCase } = editor;
  const { id: caseId, plant, additives } = plantCase;
  const outcome = evaluatePlantCase(plantCase);
  const results = outcome.isOk ? outcome.value : null;
  useStatusFeedback(results && getPlantStatus(results));

  return (
    <Screen
      title={PLANT_CATALOG[plant].title}
      subtitle={plantCase.name}
      summary={results?.summaryFigures}
      actions={<ReportButton buildReport={results && (() => buildPlantReport(plantCase, results))} />}
      footer={
        <SubmitButton
          label="Use in burden"
          icon={Flame}
          shouldFill
          isDisabled={!results}
          onPress={() => router.push(`/plants/cases/${caseId}/burden`)}
        />
      }
    >
      <ResultPane>
        <OutcomeGate outcome={outcome}>
          {(value) => <PlantOverview editor={editor} results={value} />}
        </OutcomeGate>
      </ResultPane>
      <BlendList editor={editor} />
      <Section title="Plant settings">
        <PlantFields plantCase={plantCase} patchInputs={editor.patchInputs} />
        {results && <PlantBandFields editor={editor} checks={results.checks} />}
      </Section>
      <ResultPane>
        {results && (
          <ResultGate isSecondary>
            <PlantDetails results={results} />
          </ResultGate>
        )}
      </ResultPane>
      {additives.length > 0 && (
        <Section title="Flux and additive analyses">
          <ListCard>
            {additives.map((material) => (
              <PlantMaterialRow key={material.id} caseId={caseId} plant={plant} material={material} />
            ))}
          </ListCard>
        </Section>
      )}
    </Screen>
  );
}
