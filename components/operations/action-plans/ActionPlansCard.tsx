import { router } from 'expo-router';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactElement } from 'react';
import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { useOpenIncidents } from './incidentQueries';
import { IncidentRow } from './IncidentRow';

export function ActionPlansRow(): ReactElement {
  return (
    <ListRow
      icon={Siren}
      iconTone="red"
      title="Emergency action plans"
      subtitle="Hanging, water leak, power failure…"
      onPress={() => router.push('/action-plans')}
    />
  );
}

/** Home's link to the action plans, with every open incident under it. */
export function ActionPlansCard(): ReactElement {
  const incidents = useOpenIncidents();
  return (
    <ListCard>
      <ActionPlansRow />
      {incidents.map((incident) => (
        <IncidentRow key={incident.id} incident={incident} />
      ))}
    </ListCard>
  );
}
