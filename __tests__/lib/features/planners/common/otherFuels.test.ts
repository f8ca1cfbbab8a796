import { createBurden, TITANIUM_ORE } from '@/__tests__/fixtures/chemistryExamples';
import {
  createPlanFurnace,
  createTestPlan,
  evaluateBlowDown,
  evaluateBlowIn,
} from '@/__tests__/fixtures/planExamples';
import { calculateChargeRecipe } from '@/lib/engine/planners/common/chargeRecipe';
import { calculateStopBurden } from '@/lib/engine/planners/common/stopBurden';
import { evaluateBurden } from '@/lib/features/furnace/burden/evaluateBurden';
import { evaluateLayerCharging } from '@/lib/features/planners/blow-in/blowInCharging';
import { evaluateBlowInPlan } from '@/lib/features/planners/blow-in/evaluateBlowInPlan';
import { resolveFurnaceBurden, resolvePlanBasis } from '@/lib/features/planners/common/planBasis';

function createBasis(options) {
  return resolvePlanBasis({ ...createPlanFurnace(), ...createBurden(options) }, null).value;
}

function calculateStop(basis) {
  return calculateStopBurden(
    { basis, values: { coalReplacementRatio: 0.9, cokeAllowancePct: 0 }, overrides: [] },
    0,
  );
}

it('replaces 70 kg/t of natural gas with 71.4 kg/t of coke', () => {
  const basis = createBasis({ kind: 'pelletGas' });

  expect(calculateStop(basis).cokeKgPerThm.value - basis.normalResult.cokeKgPerThm).toBeCloseTo(71.4, 6);
});

it('assigns a stop burden without scrap the coke rate that it states', () => {
  const basis = createBasis({ added: [{ type: 'scrap', chargeKg: 4000 }] });
  const { cokeKgPerThm, oreRatio } = calculateStop(basis);
  const { values } = evaluateBlowDown();

  const { ironRatio } = calculateChargeRecipe(
    { basis, values: { ...values, siPct: 0.6 }, overrides: [] },
    oreRatio,
    null,
  );

  expect(1000 / ironRatio / cokeKgPerThm.value).toBeCloseTo(1, 1.5);
});

it('limits the ramp-up of a gas furnace to the coal that replaces as much coke', () => {
  expect(evaluateBlowIn({ furnace: { kind: 'pelletGas' } }).values.maxCoalKgPerThm).toBe(79);
});

it('fills a charcoal furnace at the bulk density of charcoal', () => {
  expect(evaluateBlowIn({ furnace: { kind: 'charcoal', innerVolumeM3: 250 } }).values.cokeDensityTPerM3).toBe(
    0.25,
  );
});

it('charges the nut coke of a filling layer with the ore', () => {
  const furnace = createPlanFurnace();
  const basis = createBasis({ added: [{ type: 'nutCoke', chargeKg: 4000 }] });
  const plan = createTestPlan(furnace, 'blowIn');
  const topLayer = evaluateBlowInPlan(plan, basis).outcome.value.filling.layers.at(-1);

  const { coke, ore } = evaluateLayerCharging(plan.matrix, topLayer, basis).mixes;

  // 4,000 kg at 6 % moisture beside 16,000 kg at 4 %.
  expect(ore.cokeT / coke.cokeT).toBeCloseTo(3760 / 15_360, 3);
});

it('stores a started plan’s full chemistry with the same result', () => {
  const furnaceBurden = createBurden({
    added: [TITANIUM_ORE],
    materials: { coke: { ash: 14 } },
    inputs: { oilKgPerThm: 20 },
  });

  expect(evaluateBurden(resolveFurnaceBurden(furnaceBurden)).value.result).toEqual(
    evaluateBurden(furnaceBurden).value.result,
  );
});
