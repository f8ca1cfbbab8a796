import type { ReactElement } from 'react';
import { Chart } from '@/components/charts/DrawingView';
import { ResultFooter } from '@/components/forms/ResultFooter';
import { HeadlineFigure } from '@/components/plants/carbon/HeadlineFigure';
import type { CarbonEditorProps } from '@/components/plants/carbon/useCarbonEditor';
import { AppText } from '@/components/ui/AppText';
import { Card, Divider, ListCard } from '@/components/ui/Card';
import { DataTable } from '@/components/ui/DataTable';
import { Deferred } from '@/components/ui/Deferred';
import { FigureRow, Quantity } from '@/components/ui/Figures';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { buildLineChart } from '@/lib/charts/buildLineChart';
import { formatNumber, formatQuantity, formatSignedNumber } from '@/lib/display/formatNumber';
import { getUnitLabel } from '@/lib/display/units';
import { isProvisionalYear } from '@/lib/features/plants/carbon/legalFigures';
import { formatNumericTable } from '@/lib/features/plants/carbon/numericTable';
import { KEY_CARBON_INPUT_IDS } from '@/lib/features/plants/carbon/usedInputs';
import {
  buildComparisonTable,
  buildCostChart,
  buildYearTable,
  CBAM_METHOD_NOTES,
  listCbamFigures,
  PROVISIONAL_NOTE,
} from '@/lib/features/plants/cbam/cbamTables';
import { CBAM_GOODS, getCbamStatus, type CbamEvaluation } from '@/lib/features/plants/cbam/evaluateCbam';
import { DIFFERENCE_DECIMALS, explainDifference } from '@/lib/features/plants/cbam/explainDifference';

type CbamResultProps = CarbonEditorProps & { evaluation: CbamEvaluation };

export function CbamCard({ editor, evaluation }: CbamResultProps): ReactElement {
  const { good, year } = evaluation;
  const { label, cnCode, boundary } = CBAM_GOODS[good.key];
  const { directSee, indirectSee, defaultValueSharePct } = good.emissions;
  const [seeFigure, ...costFigures] = listCbamFigures(evaluation);
  const { shipmentT, certificatePriceEur } = editor.bindCbamInputs(good.key);
  const noteParts = [
    `Direct\u00A0${formatNumber(directSee, 3)}`,
    `Indirect\u00A0${formatNumber(indirectSee, 3)}`,
    `CN\u00A0${cnCode}`,
  ];
  if (defaultValueSharePct > 0)
    noteParts.push(`${formatQuantity(defaultValueSharePct, 0, '%')} from CBAM default values`);
  return (
    <Card>
      <HeadlineFigure
        {...seeFigure}
        label={`Embedded in ${label.toLowerCase()}`}
        note={noteParts.join(' · ')}
        status={getCbamStatus(editor, evaluation)}
      />
      <AppText variant="caption" color="textSecondary">
        {boundary}
      </AppText>
      <Divider />
      <AppText variant="button">{`Importer’s cost in ${year}${isProvisionalYear(year) ? ', provisional' : ''}`}</AppText>
      <FigureRow
        figures={[
          { ...costFigures[0], note: 'once verified' },
          { ...costFigures[1], note: editor.carbonCase.cbam.country },
        ]}
      />
      <Deferred>
        <Chart buildDrawing={(width) => buildLineChart(buildCostChart(evaluation), width)} />
      </Deferred>
      <ResultFooter
        keyInputIds={KEY_CARBON_INPUT_IDS}
        inputGroups={[
          ...editor.listInputGroups(good.key),
          {
            id: `${editor.carbonCase.id}/cbam`,
            title: 'Shipment',
            bindings: [shipmentT, certificatePriceEur],
          },
        ]}
        methodNotes={CBAM_METHOD_NOTES}
      />
    </Card>
  );
}

export function CbamDetails({ editor, evaluation }: CbamResultProps): ReactElement {
  const comparison = formatNumericTable(buildComparisonTable(evaluation, 3));
  const costByYear = formatNumericTable(buildYearTable(evaluation));
  const { footprintTco2PerT, steps, see } = explainDifference(editor.site, evaluation);
  return (
    <>
      <Section title={comparison.title}>
        <DataTable {...comparison} />
      </Section>
      <Section title="Why it differs from the footprint">
        <ListCard>
          <ListRow
            title="Footprint"
            trailing={
              <Quantity
                value={formatNumber(footprintTco2PerT, DIFFERENCE_DECIMALS)}
                unit={getUnitLabel('tonne CO₂/tonne')}
              />
            }
          />
          {steps.map(({ title, reason, tco2PerT }) => (
            <ListRow
              key={title}
              title={title}
              subtitle={reason}
              trailing={
                <AppText variant="button">{formatSignedNumber(tco2PerT, DIFFERENCE_DECIMALS)}</AppText>
              }
            />
          ))}
          <ListRow
            title="CBAM embedded"
            trailing={
              <Quantity
                value={formatNumber(see, DIFFERENCE_DECIMALS)}
                unit={getUnitLabel('tonne CO₂/tonne')}
              />
            }
          />
        </ListCard>
      </Section>
      <Section title={costByYear.title}>
        <DataTable {...costByYear} />
        <AppText variant="caption" color="textSecondary">
          {PROVISIONAL_NOTE}
        </AppText>
      </Section>
    </>
  );
}
