import type { ReactElement } from 'react';
import { RunningDelayCard } from '@/components/operations/delays/RunningDelayCard';
import { useDelayActions } from '@/components/operations/delays/useDelayActions';
import { useNow } from '@/components/ui/useNow';
import { findDelayDoubt, isDelayRunning } from '@/lib/features/operations/delays/delays';
import type { HearthLog } from '@/lib/features/operations/hearth/hearthLog';

/** A card for each running delay, so that it is ended or confirmed beside the level that depends on it. */
export function HearthDelays({ log }: { log: HearthLog }): ReactElement {
  const nowMs = useNow();
  const actions = useDelayActions(log.settings.furnaceId);
  return (
    <>
      {log.delays
        .filter((delay) => isDelayRunning(delay, nowMs))
        .map((delay) => (
          <RunningDelayCard
            key={delay.id}
            delay={delay}
            doubt={findDelayDoubt(delay, log.casts, nowMs)}
            actions={actions}
          />
        ))}
    </>
  );
}
