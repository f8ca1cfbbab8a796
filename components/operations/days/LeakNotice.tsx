import type { ReactElement } from 'react';
import { openActionPlan } from '@/components/navigation/openActionPlan';
import { useDatabaseQuery } from '@/components/storage/useDatabaseQuery';
import { Notice } from '@/components/ui/Notice';
import type { Advice } from '@/lib/display/figures';
import { findCurrentLeakAdvice, WATER_LEAK_PLAN_ID } from '@/lib/features/operations/days/dayAdvice';
import { readRecentDays } from '@/lib/features/operations/days/resolveDays';
import type { Furnace } from '@/lib/storage/tables/furnace/furnaces';

/** The prompt for a leak check, with the way to its action plan. */
export function LeakNotice({ advice, furnaceId }: { advice: Advice; furnaceId: string }): ReactElement {
  return (
    <Notice
      {...advice}
      title="Check for a water leak"
      action={{
        label: 'Open the plan',
        accessibilityLabel: 'Open the water leak plan',
        onPress: () => openActionPlan(WATER_LEAK_PLAN_ID, furnaceId),
      }}
    />
  );
}

/** Shows the prompt while the H₂ of today or yesterday calls for it. */
export function CurrentLeakNotice({ furnace }: { furnace: Furnace }): ReactElement | null {
  const { data: advice } = useDatabaseQuery(['leakAdvice', furnace.id], async (connection) =>
    findCurrentLeakAdvice(await readRecentDays(connection, furnace, Date.now())),
  );
  return advice ? <LeakNotice advice={advice} furnaceId={furnace.id} /> : null;
}
