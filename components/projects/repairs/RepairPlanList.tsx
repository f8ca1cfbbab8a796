import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { DrawingView } from '@/components/charts/DrawingView';
import { RecordRow } from '@/components/projects/studies/RecordRow';
import { UnreadableNotice } from '@/components/storage/UnreadableNotice';
import { AppText } from '@/components/ui/AppText';
import { EmptyState } from '@/components/ui/EmptyState';
import { FigureRow } from '@/components/ui/Figures';
import { StatusChip } from '@/components/ui/StatusChip';
import { useColors } from '@/components/ui/theme';
import { VirtualList } from '@/components/ui/VirtualList';
import { getKeys } from '@/lib/core/records';
import { SPACING } from '@/lib/display/tokens';
import { duplicateRepairPlan } from '@/lib/features/projects/repairs/editRepairPlan';
import { evaluateRepairPlan } from '@/lib/features/projects/repairs/evaluateRepairPlan';
import { formatOutageDates, listRepairSummaryFigures } from '@/lib/features/projects/repairs/repairFigures';
import { REPAIR_UNITS, SCOPE_LABELS } from '@/lib/features/projects/repairs/repairUnits';
import { FACILITY_LABELS } from '@/lib/features/projects/studies/facilityLabels';
import { GANTT_DRAWING } from '@/lib/features/projects/studies/illustrations';
import type { RecordList } from '@/lib/storage/records';
import {
  REPAIR_PLANS_TABLE,
  saveRepairPlan,
  type RepairPlan,
} from '@/lib/storage/tables/projects/repairPlans';

function RepairPlanRow({ plan }: { plan: RepairPlan }): ReactElement {
  const evaluation = evaluateRepairPlan(plan);
  const { schedule } = evaluation;
  return (
    <RecordRow
      record={plan}
      subtitle={SCOPE_LABELS[plan.scope] + (schedule.isOk ? ` · ${formatOutageDates(schedule.value)}` : '')}
      recordPath={`/projects/repairs/${plan.id}`}
      table={REPAIR_PLANS_TABLE}
      duplicateItem={duplicateRepairPlan}
      saveItem={saveRepairPlan}
      deleteMessage="Its tasks, costs and progress are deleted. Linked blow-down and blow-in plans stay."
    >
      {schedule.isOk ? (
        <FigureRow figures={listRepairSummaryFigures(evaluation, schedule.value)} size="title" />
      ) : (
        <StatusChip tone="red" label="Tasks need correcting" isPlain />
      )}
    </RecordRow>
  );
}

/** The plans under a heading for each unit. */
export function RepairPlanList({ records, unreadableCount }: RecordList<RepairPlan>): ReactElement {
  const colors = useColors();
  const items = getKeys(REPAIR_UNITS).flatMap((unit) =>
    records
      .filter((plan) => plan.unit === unit)
      .map((plan, index) => ({ id: plan.id, plan, isFirstOfUnit: index === 0 })),
  );
  return (
    <VirtualList
      items={items}
      header={unreadableCount > 0 && <UnreadableNotice count={unreadableCount} />}
      renderRow={({ plan, isFirstOfUnit }) => (
        <>
          {isFirstOfUnit && (
            <AppText
              variant="captionStrong"
              color="textSecondary"
              role="heading"
              style={[styles.heading, { backgroundColor: colors.surfaceMuted }]}
            >
              {FACILITY_LABELS[plan.unit].name}
            </AppText>
          )}
          <RepairPlanRow plan={plan} />
        </>
      )}
      emptyState={
        <EmptyState
          illustration={<DrawingView drawing={GANTT_DRAWING} />}
          title="Plan a repair"
          message="Choose a unit and a scope to start from a typical task list, with its outage, lost production and cost."
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
