import { MM_PER_M, MS_PER_MINUTE } from '@/lib/core/constants';
import { floorToMinute } from '@/lib/display/clockTime';
import type { WearReading } from '@/lib/engine/operations/hearth-wear/analyzeWearReading';
import type { LiningRecord } from '@/lib/engine/operations/hearth-wear/classifyHearthWear';
import type { ChannelValues } from '@/lib/storage/tables/operations/roundRecords';
import {
  MINUTE_OFFSET_INDEX,
  type WearEvent,
  type WearRound,
} from '@/lib/storage/tables/operations/wearRounds';

export type RoundWearReading = WearReading & { roundId?: string };
type RoundFields = Pick<WearRound, 'at' | 'waterC' | 'isNearStop' | 'coversUntil'>;
type EventOfKind<Kind> = Extract<WearEvent, { kind: Kind }>;

/** Returns the function that turns a point's values in `round` into a reading. */
export function createReadingConverter({
  at,
  waterC,
  isNearStop,
  coversUntil,
}: RoundFields): (values: ChannelValues) => WearReading {
  const roundMs = Date.parse(at);
  const coversUntilMs = coversUntil === null ? undefined : Date.parse(coversUntil);
  return (values) => ({
    atMs: roundMs + (values[MINUTE_OFFSET_INDEX] ?? 0) * MS_PER_MINUTE,
    coldC: values[0] ?? null,
    hotC: values[1] ?? null,
    staveFluxKwPerM2: values[2] ?? null,
    shellC: values[3] ?? null,
    waterC,
    isNearStop,
    coversUntilMs,
  });
}

function listPointEvents<Kind extends WearEvent['kind']>(
  events: readonly WearEvent[],
  kind: Kind,
  key: string,
): EventOfKind<Kind>[] {
  return events.filter(
    (event): event is EventOfKind<Kind> =>
      event.kind === kind && 'pointKeys' in event && event.pointKeys.includes(key),
  );
}

function findLastRepair(events: readonly WearEvent[], key: string): EventOfKind<'repair'> | undefined {
  return listPointEvents(events, 'repair', key).at(-1);
}

/** Returns the start and the measured thicknesses of a point's lining since its last repair. `events` are oldest first. */
export function buildLiningRecord(events: readonly WearEvent[], key: string): LiningRecord {
  const repair = findLastRepair(events, key);
  const start = repair ?? events.find(({ kind }) => kind === 'blowIn');
  const measurements = listPointEvents(events, 'measurement', key).filter(
    ({ at }) => !repair || at >= repair.at,
  );
  return {
    startMs: start ? Date.parse(start.at) : null,
    measurements: [...(repair ? [repair] : []), ...measurements].flatMap(({ at, carbonMm }) =>
      carbonMm === null ? [] : { atMs: Date.parse(at), carbonM: carbonMm / MM_PER_M },
    ),
  };
}

/** Returns those of a point's `readings` that follow its last repair, oldest first, without their excluded values. */
export function selectCountedReadings<Reading extends WearReading>(
  readings: readonly Reading[],
  events: readonly WearEvent[],
  key: string,
): Reading[] {
  const repair = findLastRepair(events, key);
  const startMs = repair ? Date.parse(repair.at) : -Infinity;
  let counted = readings.filter(({ atMs }) => atMs >= startMs);
  for (const { at, until, sensors } of listPointEvents(events, 'exclusion', key)) {
    const [fromMs, untilMs] = [floorToMinute(at), floorToMinute(until) + MS_PER_MINUTE];
    counted = counted.flatMap((reading) => {
      if (reading.atMs < fromMs || reading.atMs >= untilMs) return reading;
      return sensors === 'all' ? [] : { ...reading, [sensors === 'hot' ? 'hotC' : 'coldC']: null };
    });
  }
  return counted.sort((first, second) => first.atMs - second.atMs);
}
