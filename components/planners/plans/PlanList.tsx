import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { UnreadableNotice } from '@/components/storage/UnreadableNotice';
import { useDatabaseWrite } from '@/components/storage/useDatabaseWrite';
import { ItemMenu } from '@/components/ui/ItemMenu';
import { Column, Row } from '@/components/ui/Layout';
import { VirtualList } from '@/components/ui/VirtualList';
import { SPACING } from '@/lib/display/tokens';
import { duplicatePlan } from '@/lib/features/planners/plans/createPlan';
import { deleteRecord, updateRecord, type RecordList } from '@/lib/storage/records';
import { PLANS_TABLE, savePlan, type Plan } from '@/lib/storage/tables/planners/plans';
import { PlanRow } from './PlanRow';

function ManagedPlanRow({ plan }: { plan: Plan }): ReactElement {
  const writeDatabase = useDatabaseWrite();

  return (
    <Row>
      <Column shouldFill style={styles.plan}>
        <PlanRow plan={plan} hasIcon={false} />
      </Column>
      <ItemMenu
        name={plan.name}
        deleteMessage="Its inputs, checklist and logged readings go with it. This cannot be undone."
        onRename={(name) =>
          void writeDatabase((connection) =>
            updateRecord(connection, PLANS_TABLE, plan.id, (current) => ({ ...current, name })),
          )
        }
        onDuplicate={() =>
          void writeDatabase(
            (connection) => savePlan(connection, duplicatePlan(plan)),
            `duplicate ${plan.id}`,
          )
        }
        onDelete={() =>
          void writeDatabase((connection) => deleteRecord(connection, PLANS_TABLE, plan.id), plan.id)
        }
      />
    </Row>
  );
}

/** Plans that can be opened, renamed, duplicated and deleted. */
export function PlanList({
  plans,
  emptyState,
}: {
  plans: RecordList<Plan>;
  emptyState: ReactElement;
}): ReactElement {
  return (
    <VirtualList
      items={plans.records}
      header={plans.unreadableCount > 0 && <UnreadableNotice count={plans.unreadableCount} />}
      renderRow={(plan) => <ManagedPlanRow plan={plan} />}
      emptyState={emptyState}
    />
  );
}

const styles = StyleSheet.create({
  plan: { marginRight: -SPACING.lg },
});
