import { useDatabase } from '@/components/storage/DatabaseProvider';
import { useDatabaseWrite } from '@/components/storage/useDatabaseWrite';
import { useServices } from '@/components/ui/ServicesContext';
import { useToast } from '@/components/ui/ToastProvider';
import { floorToMinute, toIsoString } from '@/lib/display/clockTime';
import { formatTime } from '@/lib/display/formatDate';
import { findNextCastNumber } from '@/lib/features/operations/casts/castNumbers';
import { createCast, findCastError, isCastUnchanged, saveCast } from '@/lib/features/operations/casts/casts';
import type { SqlConnection } from '@/lib/storage/database';
import { deleteRecord } from '@/lib/storage/records';
import { CASTS_TABLE, type Cast } from '@/lib/storage/tables/operations/casts';

export interface CastActions {
  openTaphole: (tapholeNo: number) => void;
  startSlag: (cast: Cast) => void;
  confirmRunning: (cast: Cast) => void;
  closeTaphole: (cast: Cast, isDry: boolean) => void;
}

/** The one-tap events of a cast. Each records the current minute and offers an undo. */
export function useCastActions(furnaceId: string): CastActions {
  const { haptics } = useServices();
  const database = useDatabase();
  const writeDatabase = useDatabaseWrite();
  const showToast = useToast();

  async function recordEvent(
    eventText: string,
    previous: Cast | null,
    getCast: (now: string) => Cast,
  ): Promise<void> {
    const nowMs = floorToMinute(Date.now());
    const castNo = previous
      ? previous.castNo
      : await database.read((connection) => findNextCastNumber(connection, furnaceId));
    const cast = { ...getCast(toIsoString(nowMs)), castNo };
    const error = await database.read((connection) => findCastError(connection, cast, nowMs));
    if (error) return showToast({ text: error.message });
    // All events share one action id: the buttons change after each, so a double tap would hit another one.
    if (!(await writeDatabase((connection) => saveCast(connection, cast)))) return;

    async function undoEvent(connection: SqlConnection): Promise<void> {
      if (!(await isCastUnchanged(connection, cast)))
        showToast({ text: 'This cast has changed since. Correct it in the cast log.' });
      else if (previous) await saveCast(connection, previous);
      else await deleteRecord(connection, CASTS_TABLE, cast.id);
    }

    haptics.playFeedback('success');
    showToast({
      text: `Taphole ${cast.tapholeNo}: ${eventText} at ${formatTime(nowMs)}`,
      action: { label: 'Undo', onPress: () => void writeDatabase(undoEvent, 'undo') },
    });
  }

  return {
    openTaphole: (tapholeNo) =>
      void recordEvent('opened', null, (now) => createCast(furnaceId, tapholeNo, Date.parse(now))),
    startSlag: (cast) =>
      void recordEvent('slag started', cast, (slagStartedAt) => ({ ...cast, slagStartedAt })),
    confirmRunning: (cast) =>
      void recordEvent('still casting', cast, (confirmedAt) => ({ ...cast, confirmedAt })),
    closeTaphole: (cast, isDry) =>
      void recordEvent(isDry ? 'closed dry' : 'closed not dry', cast, (closedAt) => ({
        ...cast,
        closedAt,
        isDry,
      })),
  };
}
