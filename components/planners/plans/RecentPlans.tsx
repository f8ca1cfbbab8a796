import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { UnreadableNotice } from '@/components/storage/UnreadableNotice';
import { TextButton } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { usePlanList } from './planQueries';
import { PlanRow } from './PlanRow';

const RECENT_PLAN_COUNT = 3;

/** The last edited plans of every furnace. It renders nothing while there is no plan. */
export function RecentPlans(): ReactElement | null {
  const { data: plans } = usePlanList({ limit: RECENT_PLAN_COUNT });
  if (!plans) return null;
  if (plans.records.length === 0) return <UnreadableNotice count={plans.unreadableCount} />;
  return (
    <Section
      title="Recent plans"
      trailing={
        <TextButton
          label="See all"
          accessibilityLabel="See all plans"
          onPress={() => router.push('/plans')}
        />
      }
    >
      <UnreadableNotice count={plans.unreadableCount} />
      <ListCard>
        {plans.records.map((plan) => (
          <PlanRow key={plan.id} plan={plan} />
        ))}
      </ListCard>
    </Section>
  );
}
