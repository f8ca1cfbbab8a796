import type { UseQueryResult } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';
import { QueryScreen } from '@/components/storage/QueryScreen';
import { useDatabaseQuery } from '@/components/storage/useDatabaseQuery';
import type { SqlConnection } from '@/lib/storage/database';
import { findFurnaceBurden, type FurnaceBurden } from '@/lib/storage/tables/burdens';
import { readChargingMatrix, type ChargingMatrix } from '@/lib/storage/tables/chargingMatrices';
import { readPermeabilityTarget, type PermeabilityTarget } from '@/lib/storage/tables/permeabilityTargets';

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

interface MatrixRouteProps {
  /** Heads the loading and error states. */
  title: string;
  screen: ComponentType<ChargingRecords>;
}

/** Loads the burden, matrix and targets of the route's `furnaceId` for `screen`. */
export function MatrixRoute({ title, screen: MatrixScreen }: MatrixRouteProps): ReactElement {
  const { furnaceId } = useLocalSearchParams<{ furnaceId: string }>();
  return (
    <QueryScreen title={title} query={useChargingRecords(furnaceId)}>
      {(records) => <MatrixScreen key={furnaceId} {...records} />}
    </QueryScreen>
  );
}
