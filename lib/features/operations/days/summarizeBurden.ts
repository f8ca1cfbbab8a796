import { divideOrNull, sumBy } from '@/lib/core/arithmetic';
import { toIsoString } from '@/lib/display/clockTime';
import { isCokeType, isOreType, type MaterialType } from '@/lib/engine/furnace/burden/materials';
import { evaluateBurden } from '@/lib/features/furnace/burden/evaluateBurden';
import type { NamedMaterial } from '@/lib/features/furnace/burden/resolveMaterial';
import type { SqlConnection } from '@/lib/storage/database';
import type { FurnaceBurden } from '@/lib/storage/tables/furnace/burdens';
import {
  burdenSummarySchema,
  listBurdenChanges,
  type BurdenSummary,
} from '@/lib/storage/tables/operations/burdenChanges';
import { FUEL_RATE_KEYS } from './dayFuels';

/** Returns what the log keeps of the burden, or null while the burden has no result. */
export function summarizeBurden(furnaceBurden: FurnaceBurden): BurdenSummary | null {
  const outcome = evaluateBurden(furnaceBurden);
  if (!outcome.isOk) return null;
  const { inputs, result } = outcome.value;
  const selectMaterials = (isIncluded: (type: MaterialType) => boolean): NamedMaterial[] =>
    inputs.materials.filter(({ type }) => isIncluded(type));
  const sumWetKg = (materials: NamedMaterial[]): number => sumBy(materials, ({ chargeKg }) => chargeKg);
  const getOreShare = (oreType: MaterialType): number | null =>
    divideOrNull(
      100 * sumWetKg(selectMaterials((type) => type === oreType)),
      sumWetKg(selectMaterials(isOreType)),
    );
  const getMoisture = (materials: NamedMaterial[]): number | null =>
    divideOrNull(
      sumBy(materials, ({ chargeKg, moisture }) => chargeKg * moisture),
      sumWetKg(materials),
    );
  const cokeMoisturePct = getMoisture(selectMaterials((type) => isCokeType(type) && type !== 'nutCoke'));
  return burdenSummarySchema.parse({
    hmPerChargeT: result.hmPerChargeT,
    cokeKgPerThm: result.cokeKgPerThm - result.nutCokeKgPerThm,
    nutCokeKgPerThm: result.nutCokeKgPerThm,
    ...Object.fromEntries(inputs.injectants.map(({ kind, kgPerThm }) => [FUEL_RATE_KEYS[kind], kgPerThm])),
    coalKgPerThm: inputs.coalKgPerThm,
    cokeMoisturePct,
    nutCokeMoisturePct: getMoisture(selectMaterials((type) => type === 'nutCoke')) ?? cokeMoisturePct,
    sinterPct: getOreShare('sinter'),
    pelletPct: getOreShare('pellet'),
    lumpOrePct: getOreShare('ore'),
    fluxKgPerThm: result.fluxKgPerThm,
    slagKgPerThm: result.slagKgPerThm,
    slagB2: result.b2,
  });
}

/** Returns the burden that was being charged at `atMs`: the one before the next recorded change, or else the current one. */
export async function readBurdenAt(
  connection: SqlConnection,
  furnaceBurden: FurnaceBurden,
  atMs: number,
): Promise<BurdenSummary | null> {
  const nextChanges = await listBurdenChanges(connection, furnaceBurden.furnace.id, toIsoString(atMs), 1);
  return nextChanges.at(0)?.before ?? summarizeBurden(furnaceBurden);
}
