import { router } from 'expo-router';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import type { ReactElement, ReactNode } from 'react';
import { Chart } from '@/components/charts/DrawingView';
import { FieldGrid } from '@/components/forms/FieldGrid';
import { NumberField } from '@/components/forms/NumberField';
import { ResultFooter } from '@/components/forms/ResultFooter';
import { ResultGate } from '@/components/forms/ResultGate';
import type { FurnaceProps } from '@/components/furnace/setup/FurnaceRoute';
import { ReportButton } from '@/components/reports/ReportButton';
import { QueryScreen } from '@/components/storage/QueryScreen';
import { useRecord, useRecordUpdate } from '@/components/storage/useRecord';
import { AppText } from '@/components/ui/AppText';
import { Card, Divider, ListCard } from '@/components/ui/Card';
import { Deferred } from '@/components/ui/Deferred';
import { HeadlineFigures } from '@/components/ui/HeadlineFigures';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { ResultPane } from '@/components/ui/ResultPane';
import { Screen } from '@/components/ui/Screen';
import { CollapsibleCard } from '@/components/ui/Section';
import { formatHeading } from '@/lib/display/formatNumber';
import { CAUSES } from '@/lib/engine/furnace/periods/compareFuelRates';
import { buildComparisonReport } from '@/lib/features/furnace/periods/buildComparisonReport';
import {
  buildCauseChart,
  describeComparison,
  listComparisonFigures,
} from '@/lib/features/furnace/periods/comparisonFigures';
import { COMPARISON_METHOD_NOTES } from '@/lib/features/furnace/periods/comparisonMethod';
import { evaluateComparison, listComparisonAdvice } from '@/lib/features/furnace/periods/evaluateComparison';
import { COEFFICIENT_DEFAULTS, COEFFICIENT_INPUTS } from '@/lib/features/furnace/periods/periodInputs';
import { bindInputs } from '@/lib/inputs/inputEntries';
import { selectFurnaceRecord } from '@/lib/storage/recordSource';
import {
  PERIOD_COMPARISONS_TABLE,
  type PeriodComparison,
} from '@/lib/storage/tables/furnace/periodComparisons';
import { PeriodColumns } from './PeriodColumns';

const TITLE = 'Compare periods';

function ComparisonForm({
  furnaceName,
  comparison,
  logRows,
}: {
  furnaceName: string;
  comparison: PeriodComparison;
  logRows: ReactNode;
}): ReactElement {
  const updateComparison = useRecordUpdate(
    selectFurnaceRecord(PERIOD_COMPARISONS_TABLE, comparison.furnaceId),
  );
  const { furnaceId } = comparison;
  const coefficientFields = bindInputs(
    COEFFICIENT_INPUTS,
    comparison.coefficients,
    COEFFICIENT_DEFAULTS,
    (patch) =>
      updateComparison((current) => ({ ...current, coefficients: { ...current.coefficients, ...patch } })),
  );
  const result = evaluateComparison(comparison);
  const figures = listComparisonFigures(result);
  const advice = result ? listComparisonAdvice(comparison, result) : [];

  return (
    <Screen
      title={TITLE}
      subtitle={furnaceName}
      summary={result ? figures : undefined}
      actions={
        <ReportButton
          buildReport={result && (() => buildComparisonReport(furnaceName, comparison, result))}
        />
      }
    >
      <ResultPane>
        <ResultGate>
          <Card>
            <HeadlineFigures figures={figures} />
            <Divider />
            <AppText color="textSecondary">{describeComparison(result)}</AppText>
            {result && (
              <Deferred>
                <AppText variant="captionStrong" color="textSecondary">
                  {formatHeading('Effect on coke', 'kg/t')}
                </AppText>
                <Chart buildDrawing={(width) => buildCauseChart(result, width)} />
              </Deferred>
            )}
            <ResultFooter
              inputGroups={[
                {
                  id: `${furnaceId}/coefficients`,
                  title: 'Coke coefficients',
                  bindings: Object.values(coefficientFields),
                },
              ]}
              keyInputIds={['coalKgPerThm', 'blastTemperatureC', 'hotMetalSiPct', 'cokeAshPct']}
              methodNotes={COMPARISON_METHOD_NOTES}
            />
          </Card>
        </ResultGate>
      </ResultPane>
      <ListCard>{logRows}</ListCard>
      <PeriodColumns comparison={comparison} updateComparison={updateComparison} />
      <ResultPane>
        {advice.length > 0 && (
          <ResultGate isSecondary>
            {advice.map((item, index) => (
              <Notice key={index} {...item} />
            ))}
          </ResultGate>
        )}
      </ResultPane>
      <CollapsibleCard title="Coke coefficients" summary="Use your plant’s own correction factors">
        <FieldGrid>
          {CAUSES.map((cause) => (
            <NumberField key={cause} {...coefficientFields[cause]} />
          ))}
        </FieldGrid>
      </CollapsibleCard>
      <ListCard>
        <ListRow
          icon={CalendarRange}
          title="Saved periods"
          subtitle="Rename or delete them"
          onPress={() => router.push(`/furnace/${furnaceId}/periods`)}
        />
      </ListCard>
    </Screen>
  );
}

/** `logRows` fill the two periods from the furnace log. */
export function ComparisonScreen({
  furnaceBurden: { furnace },
  logRows,
}: FurnaceProps & { logRows: ReactNode }): ReactElement {
  const query = useRecord(selectFurnaceRecord(PERIOD_COMPARISONS_TABLE, furnace.id));
  return (
    <QueryScreen title={TITLE} query={query}>
      {(comparison) => (
        <ComparisonForm furnaceName={furnace.name} comparison={comparison} logRows={logRows} />
      )}
    </QueryScreen>
  );
}
