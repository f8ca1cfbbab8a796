import { router, useLocalSearchParams } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import Box from 'lucide-react-native/icons/box';
import Eye from 'lucide-react-native/icons/eye';
import Pencil from 'lucide-react-native/icons/pencil';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactElement, ReactNode } from 'react';
import { navigateBack } from '@/components/navigation/navigateBack';
import { NO_FURNACE_ID, openActionPlan } from '@/components/navigation/openActionPlan';
import { ReportButton } from '@/components/reports/ReportButton';
import { QueryScreen } from '@/components/storage/QueryScreen';
import { useDatabaseQuery } from '@/components/storage/useDatabaseQuery';
import { AppText } from '@/components/ui/AppText';
import { ListCard } from '@/components/ui/Card';
import { ChoiceChips } from '@/components/ui/Choices';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useNow } from '@/components/ui/useNow';
import { formatRelativeTime } from '@/lib/display/clockTime';
import { findActionPlan } from '@/lib/features/operations/action-plans/actionPlans';
import { buildActionPlanReport } from '@/lib/features/operations/action-plans/buildActionPlanReport';
import { findRevisionNote } from '@/lib/features/operations/action-plans/incidents';
import { describePlan } from '@/lib/features/operations/action-plans/planLabels';
import { listFollowedPlans } from '@/lib/features/operations/action-plans/planLinks';
import {
  createFallbackState,
  readPlanState,
  type PlanState,
} from '@/lib/features/operations/action-plans/readPlanState';
import { GUIDANCE_NOTE } from '@/lib/reports/report';
import type { CorrectionKind } from '@/lib/storage/tables/operations/correctionKind';
import { getActionPlanIcon } from './actionPlanIcons';
import { ActionPlanLinks } from './ActionPlanRow';
import { AssignFurnaceChips } from './AssignFurnaceChips';
import { CloseIncidentButton } from './CloseIncidentButton';
import { PlanNotices } from './PlanNotices';
import { StatementList } from './StatementList';
import { StepLink } from './StepLink';
import { StepList } from './StepList';
import { usePlanProgress } from './usePlanProgress';

interface ActionPlanScreenProps {
  /** Renders the `StepLink` of a step that needs a quantity. `furnaceId` is null when the plan has no furnace. */
  renderCorrectionLink?: (correctionKind: CorrectionKind, furnaceId: string | null) => ReactNode;
}

function PlanView({
  state,
  renderCorrectionLink,
}: ActionPlanScreenProps & { state: PlanState }): ReactElement {
  const nowMs = useNow();
  const { shownPlan, steps, incident, furnaceId, furnaceName, furnaceChoices, selectFurnace, setStep } =
    usePlanProgress(state);
  const { id, title, hazard, safetyNote, linkedPlanIds } = shownPlan;
  const startText = incident && `Started ${formatRelativeTime(incident.startedAt, nowMs)}`;
  const linkFurnaceId = furnaceId ?? NO_FURNACE_ID;
  const isOnThisPhone = findActionPlan(id, state.allPlans) !== null;
  const revisionNote = findRevisionNote(state.plan, incident);

  function renderStepLinks(stepIndex: number): ReactNode {
    const { text, correctionKind } = shownPlan.steps[stepIndex];
    return (
      <>
        {correctionKind && renderCorrectionLink?.(correctionKind, furnaceId)}
        {listFollowedPlans(text, state.allPlans).map((plan) => (
          <StepLink
            key={plan.id}
            icon={getActionPlanIcon(plan.id)}
            title={plan.title}
            onPress={() => openActionPlan(plan.id, linkFurnaceId)}
          />
        ))}
      </>
    );
  }

  return (
    <Screen
      title={title}
      subtitle={[startText, furnaceName].filter(Boolean).join(' · ')}
      actions={
        <ReportButton
          buildReport={() => buildActionPlanReport(shownPlan, steps, furnaceName, revisionNote)}
        />
      }
      footer={
        incident && (
          <CloseIncidentButton
            key={incident.id}
            incident={incident}
            onClosed={isOnThisPhone ? undefined : navigateBack}
          />
        )
      }
    >
      <Notice tone="red" icon={ShieldAlert} title={hazard} text={safetyNote} />
      <AppText variant="caption" color="textSecondary">
        {describePlan(shownPlan)}
      </AppText>
      {furnaceChoices.length > 1 && (
        <ChoiceChips
          label="Furnace"
          isScrollable
          choices={furnaceChoices}
          value={furnaceId}
          onChange={selectFurnace}
        />
      )}
      <PlanNotices state={state} incident={incident} />
      {incident && incident.furnaceId === null && (
        <AssignFurnaceChips incident={incident} onAssigned={selectFurnace} />
      )}
      <StatementList title="Signs" statements={shownPlan.signs} icon={Eye} />
      {steps.length > 0 ? (
        <StepList steps={steps} onChange={setStep} renderLinks={renderStepLinks} />
      ) : (
        <Notice tone="amber" title="No steps yet" text="Edit this plan to write its steps." />
      )}
      <StatementList title="Never" statements={shownPlan.prohibitions} icon={Ban} iconColor="danger" />
      {linkedPlanIds.length > 0 && (
        <Section title="Linked plans">
          <ActionPlanLinks actionPlanIds={linkedPlanIds} furnaceId={linkFurnaceId} />
        </Section>
      )}
      {isOnThisPhone && (
        <ListCard>
          {shownPlan.hasScenario && (
            <ListRow
              icon={Box}
              title="See it in 3D"
              subtitle="What happens inside the furnace"
              onPress={() =>
                router.push({ pathname: `/scenarios/${id}`, params: { furnaceId: linkFurnaceId } })
              }
            />
          )}
          <ListRow
            icon={Pencil}
            title="Edit this plan"
            subtitle="Its steps, signs and Never list"
            onPress={() => router.push(`/action-plans/${id}/edit`)}
          />
        </ListCard>
      )}
      <AppText variant="caption" color="textSecondary">
        {GUIDANCE_NOTE}
      </AppText>
    </Screen>
  );
}

export function ActionPlanScreen(props: ActionPlanScreenProps): ReactElement {
  const { actionPlanId } = useLocalSearchParams<{ actionPlanId: string }>();
  const query = useDatabaseQuery(['planState', actionPlanId], (connection) =>
    readPlanState(connection, actionPlanId),
  );
  const builtInPlan = findActionPlan(actionPlanId);
  if (query.isError && builtInPlan) return <PlanView {...props} state={createFallbackState(builtInPlan)} />;
  return (
    <QueryScreen title={builtInPlan?.title ?? 'Action plan'} query={query}>
      {(state) => <PlanView key={actionPlanId} {...props} state={state} />}
    </QueryScreen>
  );
}
