import type { ReactElement } from 'react';
import { RangeResult } from '@/components/ui/RangeResult';
import type { SlagChecks } from '@/lib/features/furnace/burden/slagChecks';

export function SlagCheckBars({ checks }: { checks: SlagChecks }): ReactElement {
  return (
    <>
      {[checks.b2, checks.al2o3, checks.mgo].map((check) => (
        <RangeResult key={check.label} check={check} />
      ))}
    </>
  );
}
