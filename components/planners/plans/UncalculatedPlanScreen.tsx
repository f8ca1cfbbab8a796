import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { GasLog, GasStatus } from '@/components/planners/blow-down/GasLog';
import { Checklist } from '@/components/planners/common/ChecklistStep';
import { usePlanEditor } from '@/components/planners/common/usePlanEditor';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { selectStrategy } from '@/lib/engine/planners/blow-down/selectStrategy';
import { listBlowDownChecks } from '@/lib/features/planners/blow-down/blowDownChecklist';
import { getGasBands } from '@/lib/features/planners/blow-down/gasLimits';
import { listBlowInChecks } from '@/lib/features/planners/blow-in/blowInContent';
import { listChecklistItems } from '@/lib/features/planners/common/planState';
import type { StepFindings } from '@/lib/features/planners/common/planSteps';
import type { Furnace } from '@/lib/storage/tables/furnace/furnaces';
import type { BlowDownPlan, Plan } from '@/lib/storage/tables/planners/plans';

interface UncalculatedPlanProps {
  plan: Plan;
  furnace: Furnace;
  /** Why the furnace's burden gives no plan. */
  message: string;
}

function BlowDownGasLog({
  plan,
  topType,
}: {
  plan: BlowDownPlan;
  topType: Furnace['topType'];
}): ReactElement {
  const editor = usePlanEditor(plan);
  const gasBands = getGasBands(plan, topType);
  return (
    <>
      <GasStatus plan={plan} gasBands={gasBands} />
      <GasLog plan={plan} editor={editor} gasBands={gasBands} />
    </>
  );
}

/** A plan whose furnace has an invalid burden. Its gas readings and its checklist stay in use. */
export function UncalculatedPlanScreen({ plan, furnace, message }: UncalculatedPlanProps): ReactElement {
  const editor = usePlanEditor(plan);
  const checkIds =
    plan.kind === 'blowIn' ? listBlowInChecks(plan.purpose) : listBlowDownChecks(selectStrategy(plan));
  const checklist = listChecklistItems(plan, checkIds);
  const findings: StepFindings = { burden: [{ tone: 'red', text: message }] };
  return (
    <Screen title={plan.name} subtitle={furnace.name}>
      <Notice
        tone="amber"
        text={`Correct the burden first. ${message}`}
        action={{ label: 'Open the burden', onPress: () => router.push(`/furnace/${plan.furnaceId}/burden`) }}
      />
      {plan.kind === 'blowDown' && <BlowDownGasLog plan={plan} topType={furnace.topType} />}
      <Checklist
        checklist={checklist}
        onChange={(change) => editor.changeChecklist(change, { checklist, findings })}
      />
    </Screen>
  );
}
