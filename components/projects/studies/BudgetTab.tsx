import { useState, type ReactElement } from 'react';
import { Chart } from '@/components/charts/DrawingView';
import { OverrideField } from '@/components/forms/NumberField';
import { ResultFooter } from '@/components/forms/ResultFooter';
import { ResultGate } from '@/components/forms/ResultGate';
import { CurrencyRow } from '@/components/projects/pricing/CurrencyRow';
import { PriceCard } from '@/components/projects/pricing/PriceCard';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { SegmentedControl, type Choice } from '@/components/ui/Choices';
import { FigureView } from '@/components/ui/Figures';
import { ResultPane } from '@/components/ui/ResultPane';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { CollapsibleCard } from '@/components/ui/Section';
import { buildBarChart } from '@/lib/charts/buildBarChart';
import { bindPrices, describePriceBasis } from '@/lib/features/projects/pricing/pricing';
import {
  bindProjectInputs,
  bindTotal,
  type StudyEditor,
} from '@/lib/features/projects/studies/bindProjectInputs';
import { changeProjectCurrency } from '@/lib/features/projects/studies/editProject';
import { PROJECT_METHOD_NOTES } from '@/lib/features/projects/studies/projectMethods';
import { buildStudyFigures } from '@/lib/features/projects/studies/studyFigures';
import { BUDGET_INPUTS } from '@/lib/features/projects/studies/studyInputs';
import { listBudgetBars, type BudgetBreakdown } from '@/lib/features/projects/studies/studyTables';
import { formatInputEntry } from '@/lib/reports/buildInputsSection';
import { BindingGrid, FacilityValueGrid } from './BindingGrid';

const BREAKDOWN_CHOICES: Choice<BudgetBreakdown>[] = [
  { value: 'unit', label: 'By unit' },
  { value: 'head', label: 'By cost head' },
];

export function BudgetTab(editor: StudyEditor): ReactElement {
  const { study, updateProject } = editor;
  const { project, pricing } = study;
  const [breakdown, setBreakdown] = useState<BudgetBreakdown>('unit');
  const { budget } = buildStudyFigures(study);
  const priceFields = bindPrices(project, pricing, updateProject);
  const allowances = bindProjectInputs(BUDGET_INPUTS, project.inputs, updateProject);
  const inputGroups = [
    { id: `${project.id}/prices`, title: 'Prices', bindings: Object.values(priceFields) },
    { id: project.id, title: 'Allowances', bindings: Object.values(allowances) },
  ];
  return (
    <ScreenScrollView>
      <ResultPane>
        <ResultGate>
          <Card>
            <FigureView {...budget} note={`${budget.note}\n${describePriceBasis(pricing)}`} size="headline" />
            <ResultFooter
              inputGroups={inputGroups}
              keyInputIds={['locationFactor', 'priceYear', 'contingencyPct']}
              methodNotes={[PROJECT_METHOD_NOTES.budget]}
            />
          </Card>
        </ResultGate>
      </ResultPane>
      <CurrencyRow
        value={project}
        onChange={(choice) => updateProject((current) => changeProjectCurrency(current, choice))}
      />
      <ResultPane>
        <SegmentedControl
          label="Budget breakdown"
          choices={BREAKDOWN_CHOICES}
          value={breakdown}
          onChange={setBreakdown}
        />
        <ResultGate isSecondary>
          <Card>
            <AppText variant="caption" color="textSecondary" align="right">
              {budget.unit}
            </AppText>
            <Chart buildDrawing={(width) => buildBarChart(listBudgetBars(study, breakdown), width)} />
          </Card>
        </ResultGate>
      </ResultPane>
      <CollapsibleCard title="Costs by unit" summary="Type over an estimate with an offer">
        <FacilityValueGrid {...editor} valueKey="cost" />
        <OverrideField {...bindTotal(editor, 'budget')} />
      </CollapsibleCard>
      <CollapsibleCard
        title="Allowances and cost heads"
        summary={`Owner’s cost ${formatInputEntry(allowances.ownersCostPct)} % · contingency ${formatInputEntry(allowances.contingencyPct)} %`}
      >
        <BindingGrid bindings={Object.values(allowances)} />
      </CollapsibleCard>
      <PriceCard fields={priceFields} />
    </ScreenScrollView>
  );
}
