import { useLocalSearchParams } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { DateTimeField } from '@/components/forms/DateTimeField';
import { NoteField } from '@/components/forms/NoteField';
import { NumberField } from '@/components/forms/NumberField';
import type { FurnaceProps } from '@/components/furnace/setup/FurnaceRoute';
import { RoundFields } from '@/components/operations/cooling/RoundFields';
import { RoundScreen } from '@/components/operations/cooling/RoundScreen';
import { useInitialQuery } from '@/components/operations/cooling/useInitialQuery';
import { AuthorLine } from '@/components/storage/AuthorLine';
import { QueryScreen } from '@/components/storage/QueryScreen';
import { Card, ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { SwitchRow } from '@/components/ui/SelectionRows';
import { useNow } from '@/components/ui/useNow';
import { findFutureTimeError } from '@/lib/display/clockTime';
import { formatCount } from '@/lib/display/formatNumber';
import { countReadItems, setChannelValue } from '@/lib/features/operations/cooling/roundForm';
import { evaluateWear, type WearPointEvaluation } from '@/lib/features/operations/hearth-wear/evaluateWear';
import { HEARTH_WEAR_INPUTS } from '@/lib/features/operations/hearth-wear/wearInputs';
import {
  correctWearRound,
  readWearRecords,
  withIndexUpdate,
  type WearRecords,
} from '@/lib/features/operations/hearth-wear/wearRecords';
import {
  createWearRound,
  findPastHighError,
  hasExtraValues,
  listWearFormItems,
} from '@/lib/features/operations/hearth-wear/wearRoundForm';
import type { DatabaseOperation } from '@/lib/storage/database';
import { findRecord, saveRecord } from '@/lib/storage/records';
import { WEAR_ROUNDS_TABLE, type WearRound } from '@/lib/storage/tables/operations/wearRounds';

interface RoundSource {
  records: WearRecords;
  points: WearPointEvaluation[];
  stored: WearRound | null;
  isPastHigh: boolean;
}

const PAST_HIGH_TEXT =
  'Enter the hottest that each point has read since the lining was new, with both sensors of a pair from the same moment. Save once for each date, and leave the other points empty.';
const REASON_ERROR = 'Enter the reason, at the top. It is kept in the history.';

function WearRoundForm({ records, points, stored, isPastHigh }: RoundSource): ReactElement {
  const nowMs = useNow();
  const { furnace } = records;
  const [initialRound] = useState(() => stored ?? createWearRound(records, isPastHigh));
  const [round, setRound] = useState(initialRound);
  const [waterC, setWaterC] = useState<number | null>(null);
  const [reason, setReason] = useState('');
  const [isDated, setIsDated] = useState(stored !== null || !isPastHigh);
  const [hasExtras, setHasExtras] = useState(() =>
    stored
      ? hasExtraValues(stored)
      : points.some(
          ({ condition: { latest } }) =>
            (latest?.reading.staveFluxKwPerM2 ?? latest?.reading.shellC ?? null) !== null,
        ),
  );
  const isCompared = !stored && !isPastHigh;
  const items = useMemo(
    () => listWearFormItems(points, { hasExtras, isCompared }),
    [points, hasExtras, isCompared],
  );
  const patchRound = (patch: Partial<WearRound>): void => setRound((current) => ({ ...current, ...patch }));
  const timeError = findFutureTimeError(round.at, nowMs);
  const reasonError = stored && reason.trim() === '' ? REASON_ERROR : null;
  const readCount = countReadItems(round);
  const finalRound = { ...round, waterC: waterC ?? round.waterC, note: round.note.trim() };

  function findError(): string | null {
    if (readCount === 0) return 'Enter at least one reading.';
    if (!isDated) return 'Set the date of these highs, at the top. A near one will do.';
    return timeError ?? reasonError ?? (isPastHigh ? findPastHighError(finalRound, points) : null);
  }

  function changeTime(date: Date): void {
    setIsDated(true);
    patchRound({ at: date.toISOString() });
  }

  const storeRound = (corrected: WearRound | null): DatabaseOperation<void> =>
    withIndexUpdate(furnace, (connection) =>
      stored
        ? correctWearRound(connection, stored, corrected, reason.trim())
        : saveRecord(connection, WEAR_ROUNDS_TABLE, finalRound),
    );
  const titles = isPastHigh
    ? { new: 'Past highs', stored: 'Correct past highs' }
    : { new: 'New readings', stored: 'Correct readings' };

  return (
    <RoundScreen
      title={titles[stored ? 'stored' : 'new']}
      subtitle={`${furnace.name} · ${formatCount(readCount, 'point')} read`}
      hasUnsavedInput={round !== initialRound || waterC !== null}
      errorMessage={findError()}
      saveRound={storeRound(finalRound)}
      deletion={
        stored
          ? {
              message: 'The remaining carbon is worked out again without these readings, and may rise.',
              errorMessage: reasonError,
              deleteRound: storeRound(null),
            }
          : undefined
      }
    >
      {isPastHigh && !stored && <Notice tone="info" text={PAST_HIGH_TEXT} />}
      <Card>
        {stored && (
          <NoteField
            label="Reason for the correction"
            placeholder="Such as a typing slip"
            value={reason}
            onChange={setReason}
          />
        )}
        <DateTimeField
          label={isPastHigh ? 'Reached on' : 'Read at'}
          modes={isPastHigh ? ['date'] : ['date', 'time']}
          value={isDated ? new Date(round.at) : null}
          onChange={changeTime}
          errorMessage={timeError}
        />
        <NumberField
          definition={HEARTH_WEAR_INPUTS.waterC}
          value={waterC}
          defaultValue={initialRound.waterC}
          onChange={setWaterC}
        />
      </Card>
      <ListCard>
        {!hasExtraValues(round) && (
          <SwitchRow title="Stave flux and shell too" isChecked={hasExtras} onChange={setHasExtras} />
        )}
        {hasExtraValues(round) && (
          <ListRow title="Stave flux and shell too" subtitle="Leave them empty where they were not read" />
        )}
        {!isPastHigh && (
          <SwitchRow
            title="Blast off in the last two days"
            isChecked={round.isNearStop}
            onChange={(isNearStop) => patchRound({ isNearStop })}
          />
        )}
      </ListCard>
      <RoundFields
        items={items}
        readings={round.readings}
        onChange={(key, index, value) =>
          setRound((current) => ({
            ...current,
            readings: setChannelValue(current.readings, key, index, value),
          }))
        }
      />
      <NoteField value={round.note} onChange={(note) => patchRound({ note })} />
      <AuthorLine table={WEAR_ROUNDS_TABLE} id={round.id} />
    </RoundScreen>
  );
}

/** New readings, or with `kind=pastHigh` past highs, for every point or the point `key`. `roundId` corrects a stored round. */
export function WearRoundScreen({ furnaceBurden: { furnace } }: FurnaceProps): ReactElement {
  const { roundId, kind, key } = useLocalSearchParams<{ roundId?: string; kind?: string; key?: string }>();
  const query = useInitialQuery<RoundSource>(async (connection) => {
    const stored = roundId ? await findRecord(connection, WEAR_ROUNDS_TABLE, roundId) : null;
    if (roundId && stored?.furnaceId !== furnace.id) return null;
    const records = await readWearRecords(connection, furnace, Date.now());
    const points = evaluateWear(records, Date.now()).points.filter(({ point }) => !key || point.key === key);
    return {
      records,
      stored,
      points,
      isPastHigh: stored ? stored.coversUntil !== null : kind === 'pastHigh',
    };
  });
  return (
    <QueryScreen title="Hearth readings" query={query}>
      {(source) => <WearRoundForm {...source} />}
    </QueryScreen>
  );
}
