import { useUndoableWrite } from '@/components/forms/useUndoableWrite';
import { useDatabase } from '@/components/storage/DatabaseProvider';
import { useServices } from '@/components/ui/ServicesContext';
import { useToast } from '@/components/ui/ToastProvider';
import { floorToMinute, toIsoString } from '@/lib/display/clockTime';
import { formatTime } from '@/lib/display/formatDate';
import {
  confirmDelay,
  createDelay,
  DELAY_KIND_LABELS,
  findDelayError,
  saveDelay,
} from '@/lib/features/operations/delays/delays';
import { captureRecord } from '@/lib/storage/captureRecord';
import { DELAYS_TABLE, type Delay } from '@/lib/storage/tables/operations/delays';

export interface DelayActions {
  startDelay: (fields: Pick<Delay, 'cause' | 'kind' | 'normalFlowNm3min'>) => void;
  confirmDelay: (delay: Delay) => void;
  endDelay: (delay: Delay) => void;
}

/** The one-tap events of a delay. Each records the current minute and offers an undo. */
export function useDelayActions(furnaceId: string): DelayActions {
  const { haptics } = useServices();
  const database = useDatabase();
  const writeWithUndo = useUndoableWrite();
  const showToast = useToast();

  async function recordEvent(eventText: string, getDelay: (nowMs: number) => Delay): Promise<void> {
    const nowMs = Date.now();
    const delay = getDelay(nowMs);
    const undo = {
      text: `${eventText} at ${formatTime(nowMs)}`,
      capture: captureRecord(DELAYS_TABLE, delay.id),
    };
    const error = await database.read((connection) =>
      findDelayError(connection, delay, floorToMinute(nowMs)),
    );
    if (error) showToast({ text: error.message });
    // All events share one action id: the buttons change after each, so a double tap would hit another one.
    else if (await writeWithUndo((connection) => saveDelay(connection, delay), undo))
      haptics.playFeedback('success');
  }

  return {
    startDelay: (fields) =>
      void recordEvent(DELAY_KIND_LABELS[fields.kind], (nowMs) => createDelay(furnaceId, fields, nowMs)),
    confirmDelay: (delay) => void recordEvent('Delay confirmed', (nowMs) => confirmDelay(delay, nowMs)),
    endDelay: (delay) =>
      void recordEvent('Delay ended', (nowMs) =>
        confirmDelay({ ...delay, endedAt: toIsoString(floorToMinute(nowMs)) }, nowMs),
      ),
  };
}
