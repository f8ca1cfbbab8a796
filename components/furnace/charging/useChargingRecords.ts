import type { UseQueryResult } from '@tanstack/react-query';
import { useDatabaseQuery } from '@/components/storage/useDatabaseQuery';
import type { SqlConnection } from '@/lib/storage/database';
import { findFurnaceBurden, type FurnaceBurden } from '@/lib/storage/tables/furnace/burdens';
import { readChargingMatrix, type ChargingMatrix } from '@/lib/storage/tables/furnace/chargingMatrices';
import {
  readPermeabilityTarget,
  type PermeabilityTarget,
} from '@/lib/storage/tables/furnace/permeabilityTargets';

export interface ChargingRecords {
  furnaceBurden: FurnaceBurden;
  matrix: ChargingMatrix;
  target: PermeabilityTarget;
}

export async function readChargingRecords(
  connection: SqlConnection,
  furnaceId: string,
): Promise<ChargingRecords | null> {
  const furnaceBurden = await findFurnaceBurden(connection, furnaceId);
  const matrix = await readChargingMatrix(connection, furnaceId);
  const target = await readPermeabilityTarget(connection, furnaceId);
  return furnaceBurden && { furnaceBurden, matrix, target };
}

export function useChargingRecords(furnaceId: string): UseQueryResult<ChargingRecords | null> {
  return useDatabaseQuery(['chargingRecords', furnaceId], (connection) =>
    readChargingRecords(connection, furnaceId),
  );
}
