import { resolveTestCase } from '@/__tests__/fixtures/carbonExamples';
import { createSampleFurnace } from '@/lib/features/furnace/burden/addFurnace';
import { evaluateBurden } from '@/lib/features/furnace/burden/evaluateBurden';
import { evaluateFootprint } from '@/lib/features/plants/carbon/evaluateFootprint';
import { deriveLinkedValues, findLinkedUpdate } from '@/lib/features/plants/carbon/linkedValues';
import { summarizeFootprint } from '@/lib/features/plants/carbon/summarizeFootprint';
import { createPlantCase } from '@/lib/features/plants/cases/createPlantCase';

const furnaceBurden = createSampleFurnace();
const plantCases = ['sinter', 'coke', 'pellet'].map((plant) => createPlantCase(plant, `My ${plant}`));
const [sinterCase, ...otherCases] = plantCases;
const linkedValues = deriveLinkedValues({ furnaceBurden, plantCases }).value;

it('uses the dry coke rate of the burden', () => {
  expect(linkedValues.rates.bf.coke).toBeCloseTo(evaluateBurden(furnaceBurden).value.result.cokeKgPerThm, 0);
});

it('derives the coal per tonne of coke from the yield', () => {
  // The default blend has 24.7 % volatile matter, so the yield is 75.3 / 99 + 0.01.
  expect(linkedValues.rates.coke.cokingCoal).toBe(1298);
});

it('returns a plausible route from the default burden and plant cases', () => {
  const { site } = resolveTestCase({ defaultsSource: 'linked', linkedValues });

  expect(summarizeFootprint(evaluateFootprint(site).value, 'route').advice).toEqual([]);
});

it('counts as bought the coke that the linked ovens cannot make', () => {
  const rates = { ...linkedValues.rates, coke: { ...linkedValues.rates.coke, product: 200_000 } };

  const { site } = resolveTestCase({ defaultsSource: 'linked', linkedValues: { ...linkedValues, rates } });

  expect(evaluateFootprint(site).value.route.contributions).toContainEqual(
    expect.objectContaining({ key: 'cokeBought' }),
  );
});

it('names a source that has no result', () => {
  expect(deriveLinkedValues({ furnaceBurden, plantCases: [{ ...sinterCase, blend: [] }] }).error).toMatch(
    /^My sinter has no result/,
  );
});

it('offers no update while the sources are unchanged', () => {
  expect(findLinkedUpdate(linkedValues, { furnaceBurden, plantCases })).toBeNull();
});

it('offers no update because a source was deleted', () => {
  expect(findLinkedUpdate(linkedValues, { furnaceBurden: null, plantCases })).toBeNull();
});

it('offers a changed rate and keeps the values of a deleted source', () => {
  const changedCase = { ...sinterCase, inputs: { ...sinterCase.inputs, breezeKgPerT: 58 } };

  const { rates } = findLinkedUpdate(linkedValues, {
    furnaceBurden: null,
    plantCases: [changedCase, ...otherCases],
  });

  expect(rates).toMatchObject({ sinter: { coke: 58 }, bf: linkedValues.rates.bf });
});
