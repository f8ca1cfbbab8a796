import { roundToDecimals } from '@/lib/core/arithmetic';
import { createFailure, createSuccess, type Result } from '@/lib/core/result';
import { getInjectionRate } from '@/lib/engine/operations/corrections/solveBlastCorrection';
import { resolveBurdenInputs } from '@/lib/features/furnace/burden/resolveBurdenInputs';
import { FUEL_RATE_KEYS } from '@/lib/features/operations/days/dayFuels';
import { summarizeBurden } from '@/lib/features/operations/days/summarizeBurden';
import { captureRecord, combineCaptures, type UndoCapture } from '@/lib/storage/captureRecord';
import { createId } from '@/lib/storage/createId';
import type { SqlConnection } from '@/lib/storage/database';
import { MAX_TIMESTAMP } from '@/lib/storage/listLogPage';
import { deleteRecord, findRecord, saveRecord, updateRecord } from '@/lib/storage/records';
import { BLAST_SETTINGS_TABLE, readBlastSettings } from '@/lib/storage/tables/furnace/blastSettings';
import {
  BURDENS_TABLE,
  findFurnaceBurden,
  saveBurden,
  type FurnaceBurden,
} from '@/lib/storage/tables/furnace/burdens';
import { MATERIALS_TABLE } from '@/lib/storage/tables/furnace/materials';
import { BURDEN_CHANGES_TABLE } from '@/lib/storage/tables/operations/burdenChanges';
import {
  CORRECTIONS_TABLE,
  listCorrections,
  type Correction,
} from '@/lib/storage/tables/operations/corrections';
import { readCorrectionRecords, resolveCorrectionContext } from './correctionContext';
import { answerCorrection } from './correctionKinds';
import type { CorrectionRequest } from './proposal';

type Side = 'old' | 'new';

/** Returns `furnaceBurden` with the weights, moisture and injection rate of one side of `correction`. */
function setBurdenSide(
  furnaceBurden: FurnaceBurden,
  { weights, moisture, injection }: Correction,
  side: Side,
): FurnaceBurden {
  const { burden, materials } = furnaceBurden;
  return {
    ...furnaceBurden,
    burden: injection
      ? {
          ...burden,
          inputs: { ...burden.inputs, [FUEL_RATE_KEYS[injection.fuel]]: injection[`${side}KgPerThm`] },
        }
      : burden,
    materials: materials.map((material) => {
      const chargeKg = weights.find(({ materialId }) => materialId === material.id)?.[`${side}Kg`];
      if (chargeKg === undefined) return material;
      if (chargeKg === 0) return { ...material, isCharged: false };
      return {
        ...material,
        chargeKg,
        isCharged: true,
        moisture: moisture?.[`${side}Pct`] ?? material.moisture,
      };
    }),
  };
}

/** Writes one side of the lasting `correction` to the burden and the blast, and keeps its burden change in step. */
async function saveBurdenSide(connection: SqlConnection, correction: Correction, side: Side): Promise<void> {
  const { id, furnaceId, at, blast, descent } = correction;
  const stored = await findFurnaceBurden(connection, furnaceId);
  if (!stored) throw new Error(`Furnace ${furnaceId} does not exist.`);
  await saveBurden(connection, setBurdenSide(stored, correction, side));
  if (blast) {
    const settings = await readBlastSettings(connection, furnaceId);
    const oxygenEnrichmentPct = roundToDecimals(blast[`${side}EnrichmentPct`], 2);
    await saveRecord(connection, BLAST_SETTINGS_TABLE, {
      ...settings,
      inputs: { ...settings.inputs, oxygenEnrichmentPct },
    });
  }

  const [before, after] = (['old', 'new'] as const).map((shown) =>
    summarizeBurden(setBurdenSide(stored, correction, shown)),
  );
  if (side === 'new' && before && after)
    await saveRecord(connection, BURDEN_CHANGES_TABLE, {
      id,
      furnaceId,
      at,
      before,
      after,
      transitH: descent.transitH,
      isCorrection: true,
    });
}

/** Returns whether the burden still holds what the lasting `correction` set, and no later lasting one has followed it. */
export async function isCorrectionInBurden(
  connection: SqlConnection,
  correction: Correction,
): Promise<boolean> {
  const { id, furnaceId, at, isLasting, weights, injection } = correction;
  const furnaceBurden = isLasting ? await findFurnaceBurden(connection, furnaceId) : null;
  if (!furnaceBurden) return false;
  const burden = resolveBurdenInputs(furnaceBurden);
  const sameKind = (await listCorrections(connection, furnaceId, at, MAX_TIMESTAMP)).filter(
    (other) =>
      other.isLasting &&
      other.kind === correction.kind &&
      other.weights.at(0)?.materialId === weights.at(0)?.materialId,
  );
  return (
    sameKind.at(-1)?.id === id &&
    weights.every(
      ({ materialId, newKg }) =>
        burden.materials.find((material) => material.id === materialId)?.chargeKg === newKg,
    ) &&
    (!injection || getInjectionRate(burden, injection.fuel) === injection.newKgPerThm)
  );
}

/** Stores the new or edited `correction`. A lasting one updates the burden, unless that has changed again since. */
export async function saveCorrection(connection: SqlConnection, correction: Correction): Promise<void> {
  const stored = await findRecord(connection, CORRECTIONS_TABLE, correction.id);
  const setsBurden = stored ? await isCorrectionInBurden(connection, stored) : correction.isLasting;
  await saveRecord(connection, CORRECTIONS_TABLE, correction);
  if (setsBurden) await saveBurdenSide(connection, correction, 'new');
  else
    await updateRecord(connection, BURDEN_CHANGES_TABLE, correction.id, (change) => ({
      ...change,
      at: correction.at,
    }));
}

/** Deletes `correction`. A lasting one is taken out of the burden, unless that has changed again since. */
export async function deleteCorrection(connection: SqlConnection, correction: Correction): Promise<void> {
  if (await isCorrectionInBurden(connection, correction)) await saveBurdenSide(connection, correction, 'old');
  await deleteRecord(connection, BURDEN_CHANGES_TABLE, correction.id);
  await deleteRecord(connection, CORRECTIONS_TABLE, correction.id);
}

/** Returns the capture that takes back the saving or deletion of `correction`, with its effect on the burden. */
export function captureCorrection({ id, furnaceId, isLasting, weights, blast }: Correction): UndoCapture {
  const burdenCaptures = [
    captureRecord(BURDEN_CHANGES_TABLE, id),
    captureRecord(BURDENS_TABLE, furnaceId),
    ...weights.map(({ materialId }) => captureRecord(MATERIALS_TABLE, materialId)),
    ...(blast ? [captureRecord(BLAST_SETTINGS_TABLE, furnaceId)] : []),
  ];
  return combineCaptures([captureRecord(CORRECTIONS_TABLE, id), ...(isLasting ? burdenCaptures : [])]);
}

/** Calculates the correction for `request` from the log as it stood at `atMs`, and stores it. A failure holds the reason. */
export async function recordCorrection(
  connection: SqlConnection,
  furnaceId: string,
  request: CorrectionRequest,
  atMs: number,
): Promise<Result<Correction, string>> {
  const records = await readCorrectionRecords(connection, furnaceId, atMs, atMs + 1);
  if (!records) throw new Error(`Furnace ${furnaceId} does not exist.`);
  const context = resolveCorrectionContext(records, atMs);
  if (!context.isOk) return context;
  const { outcome } = answerCorrection(context.value, request);
  if (!outcome.isOk) return createFailure(outcome.error.title);
  const correction = { ...outcome.value.correction, id: createId() };
  await saveCorrection(connection, correction);
  return createSuccess(correction);
}
