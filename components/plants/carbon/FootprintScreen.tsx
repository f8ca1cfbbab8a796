import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import { useState, type ReactElement } from 'react';
import { SubmitButton } from '@/components/forms/FormScope';
import { OutcomeGate } from '@/components/forms/OutcomeGate';
import { ReportButton } from '@/components/reports/ReportButton';
import { SegmentedControl } from '@/components/ui/Choices';
import { Notice } from '@/components/ui/Notice';
import { ResultPane } from '@/components/ui/ResultPane';
import { Screen } from '@/components/ui/Screen';
import { useStatusFeedback } from '@/components/ui/useStatusFeedback';
import { convertProse } from '@/lib/display/convertProse';
import { getMainPlant } from '@/lib/engine/plants/carbon/carbonSite';
import { buildFootprintReport } from '@/lib/features/plants/carbon/buildFootprintReport';
import { SCOPE_CHOICES, SCOPE_DESCRIPTIONS } from '@/lib/features/plants/carbon/carbonPlants';
import { evaluateFootprint } from '@/lib/features/plants/carbon/evaluateFootprint';
import { getPlantOutput } from '@/lib/features/plants/carbon/resolveCarbonCase';
import { summarizeFootprint } from '@/lib/features/plants/carbon/summarizeFootprint';
import type { CarbonCaseProps } from './CarbonCaseRoute';
import { FootprintCard } from './FootprintCard';
import { LinkedUpdateNotice } from './LinkedUpdateNotice';
import { NextSteps } from './NextSteps';
import { QuantityFields } from './QuantityFields';
import { SupplyFields, SupplyOriginControl } from './SupplyFields';
import { useCarbonEditor } from './useCarbonEditor';
import { useModelSource } from './useModelSource';

export function FootprintScreen(props: CarbonCaseProps): ReactElement {
  const editor = useCarbonEditor(props.carbonCase);
  const { id, name, year, plant: caseScope, furnaceId, inputs } = editor.carbonCase;
  const { data: modelSource } = useModelSource(furnaceId);
  const isRoute = caseScope === 'route';
  const mainPlant = getMainPlant(caseScope);
  const isAwaitingOutput = inputs[mainPlant].product === null && getPlantOutput(editor, mainPlant) === 0;
  const [scope, setScope] = useState(isAwaitingOutput ? mainPlant : caseScope);
  const supplyPlant = isRoute && scope !== 'route' && scope !== 'bf' ? scope : null;

  const outcome = evaluateFootprint(editor.site);
  const footprint = outcome.isOk ? outcome.value : null;
  const summary = footprint && summarizeFootprint(footprint, scope);
  const caseSummary = footprint && summarizeFootprint(footprint, caseScope);
  useStatusFeedback(caseSummary && (caseSummary.advice.length > 0 ? 'amber' : 'green'));

  const pinnedFigures = summary &&
    caseSummary && [
      { ...summary.total, label: SCOPE_DESCRIPTIONS[scope].shortTitle },
      summary.parts[0],
      scope === caseScope ? summary.parts[1] : { ...caseSummary.total, label: 'Route' },
    ];

  return (
    <Screen
      title="Carbon footprint"
      subtitle={`${name} · ${year}`}
      contentKey={scope}
      footer={
        scope === caseScope &&
        scope !== 'coke' && (
          <SubmitButton
            label="CBAM report"
            icon={FileText}
            shouldFill
            isDisabled={!outcome.isOk}
            onPress={() => router.push(`/plants/carbon/${id}/cbam`)}
          />
        )
      }
      summary={pinnedFigures ?? undefined}
      toolbar={
        isRoute && (
          <SegmentedControl label="Plant" choices={SCOPE_CHOICES} value={scope} onChange={setScope} />
        )
      }
      actions={
        <ReportButton
          buildReport={footprint && (() => buildFootprintReport(editor, footprint, modelSource))}
        />
      }
    >
      <ResultPane>
        <LinkedUpdateNotice editor={editor} />
        {supplyPlant && <SupplyOriginControl editor={editor} plant={supplyPlant} />}
        {isAwaitingOutput && (
          <Notice
            tone="info"
            title="Start with the output"
            text={convertProse(
              `Enter the tonnes of ${SCOPE_DESCRIPTIONS[caseScope].productName} made, then what went in. Zero output gives no figure per tonne.`,
            )}
          />
        )}
        {!isAwaitingOutput && (summary || !outcome.isOk) && (
          <OutcomeGate outcome={outcome}>
            {() => summary && <FootprintCard editor={editor} summary={summary} />}
          </OutcomeGate>
        )}
      </ResultPane>
      {supplyPlant && (
        <SupplyFields editor={editor} plant={supplyPlant} route={footprint && footprint.route} />
      )}
      {!supplyPlant && scope !== 'route' && <QuantityFields editor={editor} plant={scope} />}
      {scope === caseScope && (
        <NextSteps editor={editor} hasResult={outcome.isOk} modelSource={modelSource} />
      )}
    </Screen>
  );
}
