import type { ReactElement } from 'react';
import { Chart } from '@/components/charts/DrawingView';
import { ResultFooter } from '@/components/forms/ResultFooter';
import { AppText } from '@/components/ui/AppText';
import { Card, Divider } from '@/components/ui/Card';
import { DataTable } from '@/components/ui/DataTable';
import { Deferred } from '@/components/ui/Deferred';
import { FigureRow } from '@/components/ui/Figures';
import { Row } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { RangeResult } from '@/components/ui/RangeResult';
import { Section } from '@/components/ui/Section';
import { StatusChip } from '@/components/ui/StatusChip';
import { buildFlowDiagram } from '@/lib/charts/buildFlowDiagram';
import { PLANT_METHOD_NOTES } from '@/lib/features/plants/cases/plantMethods';
import { getPlantStatus, listPlantAdvice, type PlantResults } from '@/lib/features/plants/cases/plantResults';
import type { Plant } from '@/lib/storage/tables/plants/plantCases';
import { PlantHeadline } from './PlantHeadline';
import type { PlantEditor } from './usePlantEditor';

const KEY_INPUT_IDS: Record<Plant, string[]> = {
  sinter: ['targetB2', 'strandAreaM2', 'flameFrontMmPerMin', 'breezeKgPerT', 'returnFinesPct'],
  coke: ['ovenCount', 'dryChargeT', 'cycleH', 'ashSio2Pct'],
  pellet: ['targetB2', 'grateAreaM2', 'grateFactorTPerM2D', 'heatGjPerT'],
};

/** The headline figures, the flow diagram and the advice. */
export function PlantOverview({
  editor,
  results,
}: {
  editor: PlantEditor;
  results: PlantResults;
}): ReactElement {
  const advice = listPlantAdvice(results);
  return (
    <>
      <Card>
        <PlantHeadline figures={results.headlineFigures} />
        <Divider />
        <Row gap="sm" justify="space-between" shouldWrap>
          <AppText variant="caption" color="textSecondary">
            {results.flowDiagram.title}
          </AppText>
          <StatusChip
            tone={getPlantStatus(results)}
            label={advice.length === 0 ? 'All in range' : `${advice.length} to review`}
            subject="Checks"
          />
        </Row>
        <Deferred>
          <Chart buildDrawing={(width) => buildFlowDiagram(results.flowDiagram, width)} />
        </Deferred>
        <ResultFooter
          inputGroups={editor.inputGroups}
          keyInputIds={KEY_INPUT_IDS[editor.plantCase.plant]}
          methodNotes={PLANT_METHOD_NOTES[editor.plantCase.plant]}
        />
      </Card>
      {advice.map((item, index) => (
        <Notice key={index} {...item} />
      ))}
    </>
  );
}

/** The balance table, the checks and the remaining figures. */
export function PlantDetails({ results }: { results: PlantResults }): ReactElement {
  return (
    <>
      <Section title={results.balanceTitle}>
        <DataTable {...results.balanceTable} />
      </Section>
      <Section title="Checks">
        <Card>
          {results.checks.map((check) => (
            <RangeResult key={check.label} check={check} />
          ))}
        </Card>
      </Section>
      <Section title="Product analysis, dry">
        <Card>
          <FigureRow figures={results.productFigures} size="title" />
        </Card>
      </Section>
      <Section title="Operation">
        <Card>
          <FigureRow figures={results.operatingFigures} size="title" />
        </Card>
      </Section>
    </>
  );
}
