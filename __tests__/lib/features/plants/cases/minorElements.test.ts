import { createBurden } from '@/__tests__/fixtures/chemistryExamples';
import { sumBy } from '@/lib/core/arithmetic';
import { FEED_MINOR_KEYS } from '@/lib/engine/plants/cases/solveFeedMix';
import { createPlantCase } from '@/lib/features/plants/cases/createPlantCase';
import { evaluatePlantCase, evaluateSinterCase } from '@/lib/features/plants/cases/evaluatePlantCase';
import { getPlantStatus } from '@/lib/features/plants/cases/plantResults';
import { proposeProductTransfer } from '@/lib/features/plants/cases/proposeProductTransfer';

function transferProduct(plant) {
  const furnaceBurden = createBurden();
  const material = furnaceBurden.materials.find(({ type }) => type === plant);
  const { proposedBurden } = proposeProductTransfer(
    createPlantCase(plant, plant),
    furnaceBurden,
    material,
    '2027-01-09',
  ).value;
  return proposedBurden.materials.find(({ type }) => type === plant);
}

it.each(FEED_MINOR_KEYS)('conserves %s in the sinter', (key) => {
  const { inputs, balance } = evaluateSinterCase(createPlantCase('sinter', 'Sinter')).value;
  const feedKg =
    sumBy(inputs.blend, (material) => (balance.blendKg * material.sharePct * material[key]) / 100) +
    balance.limestoneKg * inputs.limestone[key] +
    balance.dolomiteKg * inputs.dolomite[key] +
    inputs.breezeKgPerT * inputs.breeze[key];

  expect(1000 * balance.productPct[key]).toBeCloseTo(feedKg, 6);
});

it.each(['sinter', 'pellet'])('sends the P, Mn and TiO2 of %s to the burden, with the date', (plant) => {
  expect(transferProduct(plant)).toMatchObject({
    p: expect.any(Number),
    mn: expect.any(Number),
    tio2: expect.any(Number),
    s: null,
    analyzedOn: '2027-01-09',
  });
});

it('sends the sulfur of coke to the burden', () => {
  // 0.65 × 0.625 % ÷ a yield of 0.7706.
  expect(transferProduct('coke').s).toBe(0.527);
});

it('checks a sinter against the plant’s own band', () => {
  const plantCase = {
    ...createPlantCase('sinter', 'Sinter'),
    bands: { b2: { greenMin: 2, greenMax: null } },
  };

  expect(getPlantStatus(evaluatePlantCase(plantCase).value)).toBe('amber');
});
