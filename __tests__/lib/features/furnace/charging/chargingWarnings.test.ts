import { createCharging, createPermeability, parseRings } from '@/__tests__/fixtures/chargingExamples';
import { evaluateBlowIn } from '@/__tests__/fixtures/planExamples';
import { describeRangeCheck } from '@/lib/display/rangeCheck';
import { calculateChargeMixes } from '@/lib/engine/furnace/charging/chargeMixes';
import { canReachPresets } from '@/lib/engine/furnace/charging/matrixPresets';
import { suggestChargingMatrix } from '@/lib/engine/furnace/charging/suggestChargingMatrix';
import { listChargingWarnings } from '@/lib/features/furnace/charging/chargingWarnings';
import { getMatrixProblem } from '@/lib/features/furnace/permeability/permeabilityAdvice';
import { evaluateLayerCharging } from '@/lib/features/planners/blow-in/blowInCharging';

const WALL_BATCHES = [{ material: 'coke' }, { material: 'ore', rings: parseRings('55×3 37×3 34.5×3 32×2') }];

it('preserves the default angles when the stockline changes', () => {
  expect(createCharging({ inputs: { stocklineDepthM: 4 } }).top.rings).toEqual(createCharging().top.rings);
});

it('rates no zone while a ring hits the wall', () => {
  const { checks } = createPermeability({ batches: WALL_BATCHES }).value;

  expect(Object.values(checks).map((check) => describeRangeCheck(check).status.tone)).not.toContain('green');
});

it('suggests a matrix that clears the wall', () => {
  const search = suggestChargingMatrix(getMatrixProblem(createPermeability({ batches: WALL_BATCHES }).value));
  let step = search.next();
  while (!step.done) step = search.next();

  expect(createPermeability({ rings: step.value.rings }).value.status).toBe('green');
});

it('preserves the wall warning of a bell behind 0.01 m of armor', () => {
  const batches = ['coke', 'ore'].map((material) => ({ material, armorM: 0.01 }));

  expect(
    listChargingWarnings(createCharging({ topType: 'bell', batches, inputs: { stocklineDepthM: 4 } }))[0]
      .text,
  ).toContain('hits the wall');
});

it.each([1, 160_000])('warns of the layer that %d kg of coke makes', (chargeKg) => {
  const { top, mixes } = createCharging({ topType: 'bell' });
  const { coke } = calculateChargeMixes([{ type: 'coke', chargeKg, sizeIndex: 40 }]);

  expect(listChargingWarnings({ top, mixes: { ...mixes, coke } })).toEqual([
    { tone: 'amber', text: expect.stringContaining('makes a layer') },
  ]);
});

it('finds the presets out of reach of a 0.5 m chute', () => {
  expect(canReachPresets(createCharging({ inputs: { chuteLengthM: 0.5 } }).top)).toBe(false);
});

it('returns the ore/coke of the plan for a layer of a blow-in', () => {
  const { plan, basis, result } = evaluateBlowIn();

  const { mixes } = evaluateLayerCharging(plan.matrix, result.filling.layers.at(-1), basis);

  expect(mixes.ore.oreT / mixes.coke.cokeT).toBeCloseTo(2.4, 6);
});
