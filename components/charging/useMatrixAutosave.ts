import { useEffect, useRef } from 'react';
import { useAutosave } from '@/components/forms/useAutosave';
import { useDatabaseWrite } from '@/components/storage/useDatabaseWrite';
import type { UpdateMatrix } from '@/lib/features/charging/editMatrix';
import { saveRecord } from '@/lib/storage/records';
import {
  CHARGING_MATRICES_TABLE,
  readChargingMatrix,
  type ChargingMatrix,
  type MatrixSettings,
} from '@/lib/storage/tables/chargingMatrices';

/**
 * Returns the edited settings of `storedMatrix`, and a function that changes and saves them. The Undo of
 * a toast can call that function after the screen has closed. It then changes the matrix as stored.
 */
export function useMatrixAutosave(storedMatrix: ChargingMatrix): [MatrixSettings, UpdateMatrix] {
  const writeDatabase = useDatabaseWrite();
  const [settings, updateSettings] = useAutosave<MatrixSettings>(storedMatrix, (connection, nextSettings) =>
    saveRecord(connection, CHARGING_MATRICES_TABLE, { ...storedMatrix, ...nextSettings }),
  );
  const isMounted = useRef(false);
  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  const { furnaceId } = storedMatrix;
  const updateMatrix: UpdateMatrix = (getNextSettings) => {
    if (isMounted.current) return updateSettings(getNextSettings);
    void writeDatabase(async (connection) => {
      const matrix = await readChargingMatrix(connection, furnaceId);
      await saveRecord(connection, CHARGING_MATRICES_TABLE, { ...matrix, ...getNextSettings(matrix) });
    });
  };
  return [settings, updateMatrix];
}
