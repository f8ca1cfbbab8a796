import { router } from 'expo-router';
import type { ReactElement } from 'react';
import type { FurnaceProps } from '@/components/furnace/setup/FurnaceRoute';
import { PLAN_KINDS } from '@/components/planners/plans/planKinds';
import { usePlanList } from '@/components/planners/plans/planQueries';
import { usePremium } from '@/components/system/premium/usePremium';
import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { StatusChip } from '@/components/ui/StatusChip';
import { getKeys } from '@/lib/core/records';
import { formatCount } from '@/lib/display/formatNumber';

export function PlannerTools({ furnaceBurden }: FurnaceProps): ReactElement {
  const furnaceId = furnaceBurden.furnace.id;
  const { isPremium, isLoading } = usePremium();
  const { data: plans } = usePlanList({ furnaceId });
  return (
    <Section title="Planners">
      <ListCard>
        {getKeys(PLAN_KINDS).map((kind) => {
          const { icon, title, summary } = PLAN_KINDS[kind];
          const planCount = plans?.records.filter((plan) => plan.kind === kind).length;
          return (
            <ListRow
              key={kind}
              icon={icon}
              title={title}
              subtitle={planCount ? formatCount(planCount, 'saved plan') : summary}
              trailing={!isPremium && !isLoading && <StatusChip tone="info" label="Premium" />}
              onPress={() => router.push(`/furnace/${furnaceId}/plans?kind=${kind}`)}
            />
          );
        })}
      </ListCard>
    </Section>
  );
}
