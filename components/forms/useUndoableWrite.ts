import { useDatabaseWrite } from '@/components/storage/useDatabaseWrite';
import { useToast } from '@/components/ui/ToastProvider';
import type { UndoCapture } from '@/lib/storage/captureRecord';
import type { DatabaseOperation } from '@/lib/storage/database';

export interface Undo {
  /** The toast that confirms the write, such as "Delay deleted". */
  text: string;
  capture: UndoCapture;
}

/** Resolves to whether `operation` was stored. */
type WriteWithUndo = (
  operation: DatabaseOperation<unknown>,
  undo?: Undo,
  actionId?: string,
) => Promise<boolean>;

/** Returns a write function. A write with an `undo` displays a toast that can revert it. */
export function useUndoableWrite(onError?: (error: unknown) => void): WriteWithUndo {
  const writeDatabase = useDatabaseWrite(onError);
  // Undo outlives the calling sheet, so its failure goes to the app's banner.
  const writeUndo = useDatabaseWrite();
  const showToast = useToast();
  return async (operation, undo, actionId) => {
    const undoOperations: DatabaseOperation<void>[] = [];
    const isStored = await writeDatabase(async (connection) => {
      if (undo) undoOperations.push(await undo.capture(connection));
      await operation(connection);
    }, actionId);
    if (isStored && undo)
      showToast({
        text: undo.text,
        action: { label: 'Undo', onPress: () => void writeUndo(undoOperations[0]) },
      });
    return isStored;
  };
}
