import { createCorrectionDevice } from '@/__tests__/support/correctionRecords';
import { createMaterial, createStartingBurden } from '@/lib/features/furnace/burden/createBurden';
import { evaluateBurden } from '@/lib/features/furnace/burden/evaluateBurden';
import { proposeFlux } from '@/lib/features/furnace/flux/proposeFlux';
import { applyRecipe, createRecipe } from '@/lib/features/furnace/recipes/recipes';
import {
  buildStockhouseInstruction,
  formatStockhouseInstruction,
} from '@/lib/features/furnace/recipes/stockhouseInstruction';
import { createFurnace } from '@/lib/features/furnace/setup/createFurnace';
import { listRunningCorrections } from '@/lib/features/operations/corrections/describeCorrection';

const original = createStartingBurden(createFurnace({ innerVolumeM3: 2200 }));
const recipe = createRecipe(original, 'Monday').value;
const corrected = proposeFlux(original).value.proposedBurden;

function formatInstruction(target) {
  return formatStockhouseInstruction(
    buildStockhouseInstruction(corrected, recipe, target).value,
    'BF 2',
    new Date(2026, 9, 12),
  );
}

it.each(['Limestone: 0 → 170 (+170)', 'Dolomite: 600 → 340 (−260)', 'Sinter: 46,000 (no change)'])(
  'writes the instruction line "%s"',
  (expectedLine) => {
    expect(formatInstruction('current').split('\n')).toContain(expectedLine);
  },
);

it('swaps old and new when the target is the recipe', () => {
  expect(formatInstruction('recipe')).toContain('Dolomite: 340 → 600 (+260)');
});

it.each([
  [{ coalKgPerThm: 165 }, 'Injected coal: 150.0 → 165.0 kg/t (+15.0)'],
  [{ naturalGasKgPerThm: 20 }, 'Natural gas: 0.0 → 20.0 kg/t (+20.0)'],
])('lists the injection %j in the instruction', (rates, expectedLine) => {
  const inputs = { ...original.burden.inputs, ...rates };
  const changed = { ...original, burden: { ...original.burden, inputs } };

  const instruction = buildStockhouseInstruction(changed, recipe, 'current').value;

  expect(formatStockhouseInstruction(instruction, 'BF 2', new Date())).toContain(expectedLine);
});

it('omits an unchanged injection from the instruction', () => {
  expect(formatInstruction('current')).not.toContain('injection');
});

it('states the weight that includes a running correction', async () => {
  const device = await createCorrectionDevice();
  await device.applyRequest({ kind: 'injectionLoss' });
  const { furnaceBurden, log, nowMs } = await device.readContext('11:00');
  const savedRecipe = createRecipe(furnaceBurden, 'Monday').value;
  const running = listRunningCorrections(log, nowMs);

  const instruction = buildStockhouseInstruction(furnaceBurden, savedRecipe, 'recipe', running).value;

  expect(formatStockhouseInstruction(instruction, 'BF 2', new Date())).toMatch(
    /“Injection lost or cut” runs, charge Coke 21,660\skg/,
  );
});

it('rounds the weight with a running correction to the scale step', () => {
  const coke = original.materials.find(({ type }) => type === 'coke');
  const running = [
    { cause: 'Cold furnace', weights: [{ materialId: coke.id, oldKg: 16_000, newKg: 16_268 }] },
  ];

  const { correctionNote } = buildStockhouseInstruction(original, recipe, 'recipe', running).value;

  expect(correctionNote).toContain('Coke 16,270');
});

it('recalculates the slag from the rounded weights', () => {
  const coarseScale = { ...corrected, burden: { ...corrected.burden, scaleStepKg: 500 } };
  const roundedMaterials = original.materials.map((material) =>
    ['dolomite', 'quartzite'].includes(material.type) ? { ...material, chargeKg: 500 } : material,
  );

  const { result } = buildStockhouseInstruction(coarseScale, recipe, 'current').value;

  expect(result).toEqual(evaluateBurden({ ...original, materials: roundedMaterials }).value.result);
});

it('reproduces the saved result after the furnace volume changes', () => {
  const resized = { ...corrected, furnace: { ...corrected.furnace, innerVolumeM3: 4000 } };

  expect(evaluateBurden(applyRecipe(resized, recipe)).value.result).toEqual(recipe.result);
});

it('preserves a material that was added after the recipe, out of the charge', () => {
  const addedMaterial = createMaterial(original.furnace.id, 'other');

  const reopened = applyRecipe({ ...original, materials: [...original.materials, addedMaterial] }, recipe);

  expect(reopened.materials.at(-1)).toEqual({ ...addedMaterial, isCharged: false });
});
