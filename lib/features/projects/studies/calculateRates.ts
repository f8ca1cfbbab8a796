import type { Result } from '@/lib/core/result';
import { calculateBurden, calculateChargeProducts } from '@/lib/engine/furnace/burden/calculateBurden';
import type { MaterialType } from '@/lib/engine/furnace/burden/materials';
import { solveBurdenFlux } from '@/lib/engine/furnace/flux/solveBurdenFlux';
import type { BurdenMixKey, RateKey } from '@/lib/engine/projects/studies/projectInputs';
import burdenDefaults from '@/lib/features/furnace/burden/burdenDefaults.json';
import { buildBurdenInputs, DEFAULT_BURDEN_VALUES } from '@/lib/features/furnace/burden/resolveBurdenInputs';
import type { NamedMaterial } from '@/lib/features/furnace/burden/resolveMaterial';
import { createPlantCase } from '@/lib/features/plants/cases/createPlantCase';
import {
  evaluateCokeCase,
  evaluatePelletCase,
  evaluateSinterCase,
} from '@/lib/features/plants/cases/evaluatePlantCase';

/** The balances run on default analyses only, so a failure is a defect and not an input error. */
function unwrapBalance<Value>(result: Result<Value, unknown>): Value {
  if (!result.isOk) throw new Error(`A balance of default analyses failed: ${JSON.stringify(result.error)}`);
  return result.value;
}

const sinter = unwrapBalance(evaluateSinterCase(createPlantCase('sinter', 'Sinter'))).balance;
const pellet = unwrapBalance(evaluatePelletCase(createPlantCase('pellet', 'Pellet'))).balance;
const coke = unwrapBalance(evaluateCokeCase(createPlantCase('coke', 'Coke'))).balance;

function createMaterial(type: MaterialType, dryMassKg: number): NamedMaterial {
  return { ...burdenDefaults.materials[type], id: type, name: type, type, moisture: 0, chargeKg: dryMassKg };
}

/** Returns the rates of the burden and plant balances for `mix`, whose shares must not exceed 100 %. */
export function calculateRates(mix: Record<BurdenMixKey, number>): Record<RateKey, number> {
  const { fluxTargets } = burdenDefaults;
  const values = { ...DEFAULT_BURDEN_VALUES, coalKgPerThm: mix.coalKgPerThm };
  const calculateHotMetal = (materials: NamedMaterial[]): number =>
    calculateChargeProducts(buildBurdenInputs(values, materials)).hmPerChargeT;

  const ores = [
    createMaterial('sinter', mix.sinterPct),
    createMaterial('pellet', mix.pelletPct),
    createMaterial('ore', Math.max(0, 100 - mix.sinterPct - mix.pelletPct)),
  ];
  // The coke for one tonne of hot metal supplies a little of that tonne's iron.
  const hotMetalT =
    calculateHotMetal(ores) / (1 - calculateHotMetal([createMaterial('coke', mix.cokeKgPerThm)]));
  const charge = [...ores, createMaterial('coke', mix.cokeKgPerThm * hotMetalT)];
  const fluxes = (['limestone', 'dolomite', 'quartzite'] as const).map((type) => createMaterial(type, 0));
  const fluxKg = unwrapBalance(solveBurdenFlux(buildBurdenInputs(values, charge), fluxes, fluxTargets));
  const fluxedCharge = [...charge, ...fluxes.map(({ type }) => createMaterial(type, fluxKg[type]))];
  const { oreKgPerThm, fluxKgPerThm, slagKgPerThm } = unwrapBalance(
    calculateBurden(buildBurdenInputs(values, fluxedCharge)),
  );
  return {
    oreKgPerThm,
    fluxKgPerThm,
    slagKgPerThm,
    sinterOreKgPerT: sinter.blendKg,
    sinterFluxKgPerT: sinter.limestoneKg + sinter.dolomiteKg,
    pelletOreKgPerT: pellet.blendKg,
    pelletFluxKgPerT: pellet.limestoneKg + pellet.dolomiteKg,
    cokeYieldPct: 100 * coke.yieldFraction,
  };
}
