import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { FieldGrid } from '@/components/forms/FieldGrid';
import { NumberField, OverrideField } from '@/components/forms/NumberField';
import { ResultGate } from '@/components/forms/ResultGate';
import { CurrencyRow } from '@/components/projects/pricing/CurrencyRow';
import { PriceCard } from '@/components/projects/pricing/PriceCard';
import { TaskScheduleSection } from '@/components/projects/schedule/TaskScheduleSection';
import { ReportButton } from '@/components/reports/ReportButton';
import { QueryScreen } from '@/components/storage/QueryScreen';
import { useRecord, useRecordUpdate } from '@/components/storage/useRecord';
import { SegmentedControl, type Choice } from '@/components/ui/Choices';
import { DataTable } from '@/components/ui/DataTable';
import { ResultPane } from '@/components/ui/ResultPane';
import { Screen } from '@/components/ui/Screen';
import { applyMoneyUnit, bindPrices } from '@/lib/features/projects/pricing/pricing';
import { bindRepairInputs } from '@/lib/features/projects/repairs/bindRepairInputs';
import { buildRepairReport } from '@/lib/features/projects/repairs/buildRepairReport';
import { REPAIR_SCHEDULE_OPTIONS } from '@/lib/features/projects/repairs/buildRepairTemplate';
import { changeRepairCurrency } from '@/lib/features/projects/repairs/editRepairPlan';
import { evaluateRepairPlan } from '@/lib/features/projects/repairs/evaluateRepairPlan';
import { describeLinks } from '@/lib/features/projects/repairs/planLinks';
import {
  buildTaskCostTable,
  describeRepairScope,
  listRepairSummaryFigures,
} from '@/lib/features/projects/repairs/repairFigures';
import { TASK_INPUTS } from '@/lib/features/projects/schedule/taskInputs';
import { selectDatedRecord } from '@/lib/storage/recordSource';
import { REPAIR_PLANS_TABLE, type RepairPlan } from '@/lib/storage/tables/projects/repairPlans';
import { FurnaceLinksSection, useLinkTargets } from './FurnaceLinksSection';
import { RepairDateFields } from './RepairDateFields';
import { RepairResults } from './RepairResults';

type ViewId = 'schedule' | 'costs' | 'links';

const VIEW_CHOICES: Choice<ViewId>[] = [
  { value: 'schedule', label: 'Schedule' },
  { value: 'costs', label: 'Costs' },
];
const FURNACE_VIEW_CHOICES: Choice<ViewId>[] = [...VIEW_CHOICES, { value: 'links', label: 'Furnace' }];

function RepairPlanEditor({ plan }: { plan: RepairPlan }): ReactElement {
  const updatePlan = useRecordUpdate(selectDatedRecord(REPAIR_PLANS_TABLE, plan.id));
  const [viewId, setViewId] = useState<ViewId>('schedule');
  const targets = useLinkTargets();
  const evaluation = evaluateRepairPlan(plan);
  const schedule = evaluation.schedule.isOk ? evaluation.schedule.value : null;
  const fields = bindRepairInputs(evaluation, updatePlan);
  const priceFields = bindPrices(plan, evaluation.pricing, updatePlan);
  const inputGroups = [
    {
      id: plan.id,
      title: 'Output',
      bindings: [fields.capacityMtpa, fields.productionLossPct, fields.operatingDays],
    },
    { id: `${plan.id}/prices`, title: 'Prices', bindings: Object.values(priceFields) },
  ];
  return (
    <Screen
      title={plan.name}
      subtitle={describeRepairScope(plan)}
      summary={schedule ? listRepairSummaryFigures(evaluation, schedule) : undefined}
      actions={
        <ReportButton
          buildReport={
            schedule && targets
              ? () => buildRepairReport(evaluation, schedule, describeLinks(plan, targets))
              : null
          }
        />
      }
    >
      <ResultPane>
        {schedule && <RepairResults evaluation={evaluation} schedule={schedule} inputGroups={inputGroups} />}
      </ResultPane>
      <SegmentedControl
        label="View"
        choices={plan.unit === 'blastFurnace' ? FURNACE_VIEW_CHOICES : VIEW_CHOICES}
        value={viewId}
        onChange={setViewId}
      />
      {viewId === 'schedule' && (
        <>
          {schedule && <RepairDateFields plan={plan} schedule={schedule} updatePlan={updatePlan} />}
          <TaskScheduleSection
            editor={{
              source: evaluation.scheduleSource,
              schedule: evaluation.schedule,
              options: REPAIR_SCHEDULE_OPTIONS,
              costInput: applyMoneyUnit(TASK_INPUTS.cost, plan.currency, evaluation.calculatedCost),
              updateEdits: (getNextEdits) =>
                updatePlan((current) => ({ ...current, tasks: getNextEdits(current.tasks) })),
            }}
          />
        </>
      )}
      {viewId === 'links' && targets && (
        <FurnaceLinksSection repairPlan={plan} targets={targets} updatePlan={updatePlan} />
      )}
      {viewId === 'costs' && (
        <>
          <FieldGrid>
            <NumberField {...fields.capacityMtpa} />
            <NumberField {...fields.productionLossPct} />
            <NumberField {...fields.operatingDays} />
            <OverrideField {...fields.costs} />
          </FieldGrid>
          <CurrencyRow
            value={plan}
            onChange={(choice) => updatePlan((current) => changeRepairCurrency(current, choice))}
          />
          <PriceCard fields={priceFields} />
          <ResultGate isSecondary>
            {schedule && <DataTable {...buildTaskCostTable(evaluation, schedule)} />}
          </ResultGate>
        </>
      )}
    </Screen>
  );
}

export function RepairPlanScreen(): ReactElement {
  const { repairPlanId } = useLocalSearchParams<{ repairPlanId: string }>();
  const query = useRecord(selectDatedRecord(REPAIR_PLANS_TABLE, repairPlanId));
  return (
    <QueryScreen title="Repair plan" query={query}>
      {(plan) => <RepairPlanEditor key={repairPlanId} plan={plan} />}
    </QueryScreen>
  );
}
