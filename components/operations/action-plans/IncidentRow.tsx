import { router } from 'expo-router';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactElement } from 'react';
import { NO_FURNACE_ID, openActionPlan } from '@/components/navigation/openActionPlan';
import { ListRow } from '@/components/ui/ListRow';
import { StatusChip } from '@/components/ui/StatusChip';
import { formatDateTime } from '@/lib/display/formatDate';
import { findActionPlan } from '@/lib/features/operations/action-plans/actionPlans';
import { describeProgress, listIncidentSteps } from '@/lib/features/operations/action-plans/incidents';
import type { Incident } from '@/lib/storage/tables/operations/incidents';
import { ACTION_PLAN_ICONS } from './actionPlanIcons';
import { useFurnaceName } from './incidentQueries';

/** An open incident leads to its plan, and a closed one to its record. */
export function IncidentRow({ incident }: { incident: Incident }): ReactElement {
  const furnaceName = useFurnaceName(incident.furnaceId);
  const plan = findActionPlan(incident.actionPlanId);
  const progress = [furnaceName, describeProgress(listIncidentSteps(incident))].filter(Boolean).join(' · ');
  const row = {
    icon: plan ? ACTION_PLAN_ICONS[plan.id] : Siren,
    title: incident.title,
    subtitle: `${progress}\n${formatDateTime(incident.startedAt)}`,
  };
  if (incident.closedAt) return <ListRow {...row} onPress={() => router.push(`/incidents/${incident.id}`)} />;
  return (
    <ListRow
      {...row}
      iconTone="red"
      trailing={<StatusChip tone="red" label="Open" />}
      onPress={() => openActionPlan(incident.actionPlanId, incident.furnaceId ?? NO_FURNACE_ID)}
    />
  );
}
