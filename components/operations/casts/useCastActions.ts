import { useRef } from 'react';
import { useDatabase } from '@/components/storage/DatabaseProvider';
import { useDatabaseWrite } from '@/components/storage/useDatabaseWrite';
import { useServices } from '@/components/ui/ServicesContext';
import { useToast } from '@/components/ui/ToastProvider';
import { floorToMinute, toIsoString } from '@/lib/display/clockTime';
import { formatTime } from '@/lib/display/formatDate';
import { createCast, findCastError, saveCast } from '@/lib/features/operations/casts/casts';
import { deleteRecord } from '@/lib/storage/records';
import { CASTS_TABLE, type Cast } from '@/lib/storage/tables/operations/casts';

/** The buttons change after each event, so a second tap within this interval would hit a different one. */
const DOUBLE_TAP_INTERVAL_MS = 500;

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
  const lastTapMs = useRef(0);

  async function recordEvent(
    eventText: string,
    previous: Cast | null,
    getCast: (now: string) => Cast,
  ): Promise<void> {
    const tapMs = Date.now();
    if (Math.abs(tapMs - lastTapMs.current) < DOUBLE_TAP_INTERVAL_MS) return;
    lastTapMs.current = tapMs;
    const nowMs = floorToMinute(tapMs);
    const cast = getCast(toIsoString(nowMs));
    const error = await database.read((connection) => findCastError(connection, cast, nowMs));
    if (error) return showToast({ text: error.message });
    if (!(await writeDatabase((connection) => saveCast(connection, cast)))) return;

    const undoEvent = (): void =>
      void writeDatabase((connection) =>
        previous ? saveCast(connection, previous) : deleteRecord(connection, CASTS_TABLE, cast.id),
      );
    haptics.playFeedback('success');
    showToast({
      text: `Taphole ${cast.tapholeNo}: ${eventText} at ${formatTime(nowMs)}`,
      action: { label: 'Undo', onPress: undoEvent },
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
