import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { NO_FURNACE_ID, openActionPlan } from '@/components/navigation/openActionPlan';
import { ListRow } from '@/components/ui/ListRow';
import { StatusChip } from '@/components/ui/StatusChip';
import { formatDateTime } from '@/lib/display/formatDate';
import { describeProgress, listIncidentSteps } from '@/lib/features/operations/action-plans/incidents';
import type { Incident } from '@/lib/storage/tables/operations/incidents';
import { getActionPlanIcon } from './actionPlanIcons';
import { useFurnaceName } from './incidentQueries';

/** An open incident leads to its plan, and a closed one to its record. */
export function IncidentRow({ incident }: { incident: Incident }): ReactElement {
  const furnaceName = useFurnaceName(incident.furnaceId);
  const progress = [furnaceName, describeProgress(listIncidentSteps(incident))].filter(Boolean).join(' · ');
  const row = {
    icon: getActionPlanIcon(incident.actionPlanId),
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
