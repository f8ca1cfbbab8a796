import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import Box from 'lucide-react-native/icons/box';
import Eye from 'lucide-react-native/icons/eye';
import Pencil from 'lucide-react-native/icons/pencil';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactElement } from 'react';
import { NO_FURNACE_ID } from '@/components/navigation/openActionPlan';
import { ReportButton } from '@/components/reports/ReportButton';
import { AppText } from '@/components/ui/AppText';
import { ListCard } from '@/components/ui/Card';
import { ChoiceChips } from '@/components/ui/Choices';
import { ListRow } from '@/components/ui/ListRow';
import { LoadingState } from '@/components/ui/LoadingState';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useNow } from '@/components/ui/useNow';
import { MS_PER_HOUR } from '@/lib/core/constants';
import { formatAge, formatRelativeTime } from '@/lib/display/clockTime';
import { buildActionPlanReport } from '@/lib/features/operations/action-plans/buildActionPlanReport';
import { REVIEW_NOTE } from '@/lib/features/operations/action-plans/planPhrases';
import { hasEditedSteps } from '@/lib/features/operations/action-plans/planSteps';
import { GUIDANCE_NOTE } from '@/lib/reports/report';
import type { ActionPlanProps } from './ActionPlanRoute';
import { ActionPlanLinks } from './ActionPlanRow';
import { AssignFurnaceChips } from './AssignFurnaceChips';
import { CloseIncidentButton } from './CloseIncidentButton';
import { StatementList } from './StatementList';
import { StepList } from './StepList';
import { usePlanProgress } from './usePlanProgress';

/** The checks of an older open incident may belong to an earlier event. */
const STALE_INCIDENT_MS = 8 * MS_PER_HOUR;

export function ActionPlanScreen({ plan }: ActionPlanProps): ReactElement {
  const nowMs = useNow();
  const progress = usePlanProgress(plan);
  const { steps, incident, furnaceId, furnaceName, furnaceChoices, correction, acknowledgeCorrection } =
    progress;
  const startText = incident && `Started ${formatRelativeTime(incident.startedAt, nowMs)}`;
  const isEdited = hasEditedSteps(
    plan,
    steps.map((step) => step.text),
  );

  return (
    <Screen
      title={plan.title}
      subtitle={[startText, furnaceName].filter(Boolean).join(' · ')}
      actions={
        <ReportButton buildReport={() => buildActionPlanReport(plan, steps, furnaceName, correction)} />
      }
      footer={incident && <CloseIncidentButton key={incident.id} incident={incident} />}
    >
      <Notice
        tone="red"
        icon={ShieldAlert}
        title={plan.hazard}
        text={`${plan.safetyNote} ${GUIDANCE_NOTE}`}
      />
      {furnaceChoices.length > 1 && (
        <ChoiceChips
          label="Furnace"
          isScrollable
          choices={furnaceChoices}
          value={furnaceId}
          onChange={progress.selectFurnace}
        />
      )}
      {progress.isError && (
        <Notice
          tone="amber"
          text="Your plant’s edits and saved ticks could not be read. These are the original steps."
        />
      )}
      {incident && nowMs - Date.parse(incident.startedAt) > STALE_INCIDENT_MS && (
        <Notice
          tone="amber"
          text={`These ticks belong to an incident that started ${formatAge(incident.startedAt, nowMs)}. If this is a new event, close that incident first.`}
        />
      )}
      {incident && incident.furnaceId === null && (
        <AssignFurnaceChips incident={incident} onAssigned={progress.selectFurnace} />
      )}
      <StatementList title="Signs" statements={plan.signs} icon={Eye} />
      {correction && (
        <Notice
          tone="red"
          title="This plan has been corrected"
          text={`${correction} The steps below are older. Check them against this.`}
          action={
            acknowledgeCorrection ? { label: 'I have checked', onPress: acknowledgeCorrection } : undefined
          }
        />
      )}
      {progress.isPending ? (
        <LoadingState />
      ) : (
        <StepList title={isEdited ? 'Steps, as edited' : 'Steps'} steps={steps} onChange={progress.setStep} />
      )}
      <StatementList title="Never" statements={plan.prohibitions} icon={Ban} iconColor="danger" />
      <Section title="Linked plans">
        <ActionPlanLinks actionPlanIds={plan.linkedPlanIds} furnaceId={furnaceId} />
      </Section>
      <ListCard>
        {plan.hasScenario && (
          <ListRow
            icon={Box}
            title="See it in 3D"
            subtitle="What happens inside the furnace"
            onPress={() =>
              router.push({
                pathname: `/scenarios/${plan.id}`,
                params: { furnaceId: furnaceId ?? NO_FURNACE_ID },
              })
            }
          />
        )}
        <ListRow
          icon={Pencil}
          title="Edit the steps"
          subtitle="Match your plant’s SOP"
          onPress={() => router.push(`/action-plans/${plan.id}/edit`)}
        />
      </ListCard>
      <AppText variant="caption" color="textSecondary">
        {REVIEW_NOTE}
      </AppText>
    </Screen>
  );
}
