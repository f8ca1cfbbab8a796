import type { SqlConnection } from '@/lib/storage/database';
import { selectFurnaceRecord, type RecordSource } from '@/lib/storage/recordSource';
import { BLAST_SETTINGS_TABLE, readBlastSettings, type BlastSettings } from './blastSettings';
import { findFurnaceBurden, selectFurnaceBurden, type FurnaceBurden } from './burdens';
import { CHARGING_MATRICES_TABLE, readChargingMatrix, type ChargingMatrix } from './chargingMatrices';

/** The records that a trial can change. */
export interface FurnaceState {
  furnaceBurden: FurnaceBurden;
  blastSettings: BlastSettings;
  matrix: ChargingMatrix;
}

export type FurnaceSources = { [Key in keyof FurnaceState]: RecordSource<FurnaceState[Key]> };

export function selectFurnaceSources(furnaceId: string): FurnaceSources {
  return {
    furnaceBurden: selectFurnaceBurden(furnaceId),
    blastSettings: selectFurnaceRecord(BLAST_SETTINGS_TABLE, furnaceId),
    matrix: selectFurnaceRecord(CHARGING_MATRICES_TABLE, furnaceId),
  };
}

export async function findFurnaceState(
  connection: SqlConnection,
  furnaceId: string,
): Promise<FurnaceState | null> {
  const furnaceBurden = await findFurnaceBurden(connection, furnaceId);
  return (
    furnaceBurden && {
      furnaceBurden,
      blastSettings: await readBlastSettings(connection, furnaceId),
      matrix: await readChargingMatrix(connection, furnaceId),
    }
  );
}
