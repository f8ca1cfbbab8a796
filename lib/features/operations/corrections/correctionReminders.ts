import { floorToMinute } from '@/lib/display/clockTime';
import { formatCount, formatQuantity } from '@/lib/display/formatNumber';
import { resolveBurdenInputs } from '@/lib/features/furnace/burden/resolveBurdenInputs';
import type { Alert } from '@/lib/services/scheduleAlerts';
import type { SqlConnection } from '@/lib/storage/database';
import { findFurnaceBurden, type FurnaceBurden } from '@/lib/storage/tables/furnace/burdens';
import { listFurnaces } from '@/lib/storage/tables/furnace/furnaces';
import type { Correction } from '@/lib/storage/tables/operations/corrections';
import { describeReturn, listEndChanges } from './correctionInstruction';
import {
  listCorrectionTracks,
  readCorrectionLog,
  type CorrectionLog,
  type CorrectionTrack,
} from './correctionLog';
import { formatCorrectionLabel, formatCorrectionTitle } from './describeCorrection';
import { getFuelName } from './proposal';

/** Returns the question that ends a correction which runs until the user ends it. */
export function getEndQuestion({ kind, injection }: Correction): string {
  if (kind === 'shortStop') return 'Is the blast off?';
  return `Is the ${kind === 'injectionLoss' && injection ? getFuelName(injection.fuel) : 'oxygen'} back?`;
}

function listTrackReminders(
  track: CorrectionTrack,
  tracks: readonly CorrectionTrack[],
  furnaceBurden: FurnaceBurden,
): Alert[] {
  const { correction, startMs, arrivalMs, endMs, clearMs } = track;
  const { id, kind, chargeCount, expectedEndAt, injection } = correction;
  const reminders: Alert[] = [];
  const addReminder = (event: string, atMs: number, title: string, text: string): void => {
    reminders.push({
      id: `${id}/${event}`,
      atMs: floorToMinute(atMs),
      title,
      body: `${furnaceBurden.furnace.name}: ${text}`,
    });
  };

  if (kind === 'shortStop')
    addReminder(
      'start',
      startMs,
      'Start the stop burden',
      `${formatCorrectionTitle(correction)}, from now until blast off.`,
    );
  if (chargeCount !== null && endMs !== null) {
    const changes = listEndChanges(correction, endMs, tracks, resolveBurdenInputs(furnaceBurden).materials);
    addReminder(
      'end',
      endMs,
      'The extra coke should be in',
      `After ${formatCount(chargeCount, 'charge')}: ${describeReturn(changes)}`,
    );
  }
  if (expectedEndAt !== null && endMs === null)
    addReminder(
      'end',
      Date.parse(expectedEndAt),
      getEndQuestion(correction),
      `${formatCorrectionLabel(correction)} a charge is still running. End the correction once it is no longer needed.`,
    );
  if (injection && endMs !== null && clearMs !== null) {
    const fuel = getFuelName(injection.fuel);
    if (arrivalMs > endMs)
      addReminder(
        'arrival',
        arrivalMs,
        `Cut the ${fuel}`,
        `The corrected burden reaches the tuyeres. It needs only ${formatQuantity(injection.newKgPerThm, 0, 'kg/t')}.`,
      );
    addReminder(
      'clear',
      clearMs,
      `Restore the ${fuel}`,
      `The corrected burden is burning out. The normal one needs ${formatQuantity(injection.oldKgPerThm, 0, 'kg/t')}.`,
    );
  }
  return reminders;
}

/** Returns the reminders of the temporary corrections of `log`, past ones included. */
export function listCorrectionReminders(
  furnaceBurden: FurnaceBurden,
  log: CorrectionLog,
  nowMs: number,
): Alert[] {
  const tracks = listCorrectionTracks(log, nowMs);
  return tracks
    .filter(({ correction, isReplaced }) => !correction.isLasting && !isReplaced)
    .flatMap((track) => listTrackReminders(track, tracks, furnaceBurden));
}

async function readFurnaceReminders(connection: SqlConnection, furnaceId: string): Promise<Alert[]> {
  const nowMs = floorToMinute(Date.now());
  const log = await readCorrectionLog(connection, furnaceId, nowMs);
  const furnaceBurden = log.corrections.length > 0 ? await findFurnaceBurden(connection, furnaceId) : null;
  return furnaceBurden ? listCorrectionReminders(furnaceBurden, log, nowMs) : [];
}

/** Returns the reminders of every furnace but the sample. An unreadable furnace does not affect the others. */
export async function readCorrectionReminders(connection: SqlConnection): Promise<Alert[]> {
  const { records } = await listFurnaces(connection);
  const results = await Promise.allSettled(
    records.filter(({ isSample }) => !isSample).map(({ id }) => readFurnaceReminders(connection, id)),
  );
  return results.flatMap((result) => (result.status === 'fulfilled' ? result.value : []));
}
