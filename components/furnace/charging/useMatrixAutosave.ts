import { useUndoableAutosave } from '@/components/forms/useUndoableAutosave';
import type { UpdateMatrix } from '@/lib/features/furnace/charging/editMatrix';
import { saveRecord } from '@/lib/storage/records';
import {
  CHARGING_MATRICES_TABLE,
  readChargingMatrix,
  type ChargingMatrix,
  type MatrixSettings,
} from '@/lib/storage/tables/furnace/chargingMatrices';

/** Returns the edited settings of `storedMatrix`, and a function that changes and saves them. */
export function useMatrixAutosave(storedMatrix: ChargingMatrix): [MatrixSettings, UpdateMatrix] {
  return useUndoableAutosave<MatrixSettings>(
    storedMatrix,
    (connection, settings) =>
      saveRecord(connection, CHARGING_MATRICES_TABLE, { ...storedMatrix, ...settings }),
    (connection) => readChargingMatrix(connection, storedMatrix.furnaceId),
  );
}
