import { useState } from 'react';
import type { UpdateMatrix } from '@/lib/features/furnace/charging/editMatrix';
import type { MatrixSettings } from '@/lib/storage/tables/furnace/chargingMatrices';

export interface MatrixHistory {
  /** The matrix before the last edit on this screen. */
  previousSettings: MatrixSettings | undefined;
  editMatrix: UpdateMatrix;
  undoEdit: () => void;
}

/** Wraps `updateMatrix` to remember `settings` as they were before each edit. */
export function useMatrixHistory(settings: MatrixSettings, updateMatrix: UpdateMatrix): MatrixHistory {
  const [lastEdit, setLastEdit] = useState<{ editId?: string; before: MatrixSettings }>();
  return {
    previousSettings: lastEdit?.before,
    editMatrix(getNextSettings, editId) {
      const { batches, inputs } = settings;
      setLastEdit((edit) =>
        editId && edit?.editId === editId ? edit : { editId, before: { batches, inputs } },
      );
      updateMatrix(getNextSettings);
    },
    undoEdit() {
      if (lastEdit) updateMatrix(() => lastEdit.before);
      setLastEdit(undefined);
    },
  };
}
