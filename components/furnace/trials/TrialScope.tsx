import { useLocalSearchParams } from 'expo-router';
import TestTubeDiagonal from 'lucide-react-native/icons/test-tube-diagonal';
import type { PropsWithChildren, ReactElement } from 'react';
import { SubmitButton } from '@/components/forms/FormScope';
import { TrialContext, type TrialView } from '@/components/furnace/setup/TrialContext';
import { QueryScreen } from '@/components/storage/QueryScreen';
import { useDatabaseQuery } from '@/components/storage/useDatabaseQuery';
import { useDatabaseWrite } from '@/components/storage/useDatabaseWrite';
import { clearSlagOverrides } from '@/lib/features/furnace/burden/evaluateBurden';
import { selectTrialSources } from '@/lib/features/furnace/trials/trialChanges';
import type { SqlConnection } from '@/lib/storage/database';
import { saveRecord } from '@/lib/storage/records';
import { findFurnaceState, type FurnaceState } from '@/lib/storage/tables/furnace/furnaceState';
import { createTrial, findTrial, TRIALS_TABLE } from '@/lib/storage/tables/furnace/trials';
import { TrialActions } from './TrialActions';
import { TrialBanner } from './TrialBanner';

interface TrialStatus {
  /** The trial's creation time, or null when the furnace has no trial. */
  createdAt: string | null;
  /** The furnace without the trial's changes, or null unless the trial is open. */
  current: FurnaceState | null;
}

async function readTrialStatus(connection: SqlConnection, furnaceId: string): Promise<TrialStatus> {
  const trial = await findTrial(connection, furnaceId);
  const current = trial && !trial.isSetAside ? await findFurnaceState(connection, furnaceId) : null;
  return {
    createdAt: trial && trial.createdAt,
    current: current && { ...current, furnaceBurden: clearSlagOverrides(current.furnaceBurden) },
  };
}

function StartButton({ furnaceId, hasTrial }: { furnaceId: string; hasTrial: boolean }): ReactElement {
  const writeDatabase = useDatabaseWrite();

  function openTrial(): void {
    const newTrial = createTrial(furnaceId, new Date().toISOString());
    void writeDatabase(async (connection) =>
      saveRecord(connection, TRIALS_TABLE, {
        ...((await findTrial(connection, furnaceId)) ?? newTrial),
        isSetAside: false,
      }),
    );
  }

  return (
    <SubmitButton
      label={hasTrial ? 'Return to the trial' : 'Try a change'}
      icon={TestTubeDiagonal}
      variant="secondary"
      onPress={openTrial}
    />
  );
}

function TrialProvider({
  furnaceId,
  status: { createdAt, current },
  children,
}: PropsWithChildren<{ furnaceId: string; status: TrialStatus }>): ReactElement {
  const view: TrialView =
    createdAt && current
      ? {
          current,
          sources: selectTrialSources({ furnaceId, createdAt }),
          toolbar: <TrialBanner furnaceId={furnaceId} />,
          footer: <TrialActions furnaceId={furnaceId} />,
        }
      : {
          current: null,
          sources: null,
          startButton: <StartButton furnaceId={furnaceId} hasTrial={createdAt !== null} />,
        };
  return <TrialContext value={view}>{children}</TrialContext>;
}

/** Makes the screen in `children` show and edit the trial of the route's `furnaceId`, while one is open. */
export function TrialScope({ title, children }: PropsWithChildren<{ title: string }>): ReactElement {
  const { furnaceId } = useLocalSearchParams<{ furnaceId: string }>();
  const query = useDatabaseQuery(['trialStatus', furnaceId], (connection) =>
    readTrialStatus(connection, furnaceId),
  );
  return (
    <QueryScreen title={title} query={query}>
      {(status) => (
        // The key discards typed text and undo history, which belong to one side.
        <TrialProvider
          key={status.current ? status.createdAt : furnaceId}
          furnaceId={furnaceId}
          status={status}
        >
          {children}
        </TrialProvider>
      )}
    </QueryScreen>
  );
}
