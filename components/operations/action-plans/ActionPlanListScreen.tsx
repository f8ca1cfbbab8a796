import { router } from 'expo-router';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';
import { SearchField } from '@/components/forms/TextField';
import { UnreadableNotice } from '@/components/storage/UnreadableNotice';
import { Button, IconButton } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import type { ActionPlan } from '@/lib/features/operations/action-plans/actionPlan';
import {
  findActionPlan,
  groupActionPlans,
  searchActionPlans,
  URGENT_PLAN_IDS,
  type ActionPlanGroup,
} from '@/lib/features/operations/action-plans/actionPlans';
import { ActionPlanRow } from './ActionPlanRow';
import { useOpenIncidents } from './incidentQueries';
import { IncidentRow } from './IncidentRow';
import { NewPlanButton } from './NewPlanButton';
import { useActionPlans } from './useActionPlans';

function PlanSection({ title, plans }: ActionPlanGroup): ReactElement | null {
  if (plans.length === 0) return null;
  return (
    <Section title={title}>
      <ListCard>
        {plans.map((plan) => (
          <ActionPlanRow key={plan.id} plan={plan} />
        ))}
      </ListCard>
    </Section>
  );
}

function SearchResults({ query, plans }: { query: string; plans: readonly ActionPlan[] }): ReactElement {
  const matches = searchActionPlans(query, plans);
  const urgentPlans = URGENT_PLAN_IDS.flatMap((id) => findActionPlan(id, plans) ?? []);
  return (
    <>
      {matches.length === 0 && (
        <Notice
          tone="neutral"
          icon={SearchX}
          title="No plan found"
          text="Try one word for what you see, such as pressure, water, H₂ or dark."
        />
      )}
      <PlanSection title="Best matches" plans={matches} />
      <PlanSection title="Most urgent plans" plans={urgentPlans.filter((plan) => !matches.includes(plan))} />
    </>
  );
}

export function ActionPlanListScreen(): ReactElement {
  const [query, setQuery] = useState('');
  const incidents = useOpenIncidents();
  const { plans, unreadableCount } = useActionPlans();
  const isSearching = query.trim() !== '';
  return (
    <Screen
      title="Action plans"
      actions={
        <>
          <NewPlanButton />
          <IconButton
            label="Incident history"
            icon={ClipboardList}
            onPress={() => router.push('/incidents')}
          />
        </>
      }
      toolbar={<SearchField label="Search by symptom" value={query} onChange={setQuery} />}
      contentKey={query.trim()}
    >
      <UnreadableNotice count={unreadableCount} />
      {isSearching ? (
        <>
          <SearchResults query={query} plans={plans} />
          <Button label="Show all plans" variant="secondary" size="large" onPress={() => setQuery('')} />
        </>
      ) : (
        <>
          {incidents.length > 0 && (
            <Section title="Open incidents">
              <ListCard>
                {incidents.map((incident) => (
                  <IncidentRow key={incident.id} incident={incident} />
                ))}
              </ListCard>
            </Section>
          )}
          {groupActionPlans(plans).map((group) => (
            <PlanSection key={group.title} {...group} />
          ))}
        </>
      )}
    </Screen>
  );
}
