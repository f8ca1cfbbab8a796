import { router } from 'expo-router';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';
import { SearchField } from '@/components/forms/TextField';
import { Button, IconButton } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { searchActionPlans } from '@/lib/features/operations/action-plans/actionPlans';
import { ActionPlanRow } from './ActionPlanRow';
import { useOpenIncidents } from './incidentQueries';
import { IncidentRow } from './IncidentRow';

export function ActionPlanListScreen(): ReactElement {
  const [query, setQuery] = useState('');
  const incidents = useOpenIncidents();
  const groups = searchActionPlans(query);
  return (
    <Screen
      title="Action plans"
      actions={
        <IconButton label="Incident history" icon={ClipboardList} onPress={() => router.push('/incidents')} />
      }
      toolbar={<SearchField label="Search by symptom" value={query} onChange={setQuery} />}
    >
      {query === '' && incidents.length > 0 && (
        <Section title="Open incidents">
          <ListCard>
            {incidents.map((incident) => (
              <IncidentRow key={incident.id} incident={incident} />
            ))}
          </ListCard>
        </Section>
      )}
      {groups.map(({ title, plans }) => (
        <Section key={title} title={title}>
          <ListCard>
            {plans.map((plan) => (
              <ActionPlanRow key={plan.id} plan={plan} />
            ))}
          </ListCard>
        </Section>
      ))}
      {groups.length === 0 && (
        <EmptyState
          icon={SearchX}
          title="No plan found"
          message="Try one word for what you see, such as pressure, water, H2 or dark."
        >
          <Button label="Show all plans" variant="secondary" size="large" onPress={() => setQuery('')} />
        </EmptyState>
      )}
    </Screen>
  );
}
