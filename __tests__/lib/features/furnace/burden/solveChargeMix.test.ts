import { createBurden, TITANIUM_ORE } from '@/__tests__/fixtures/chemistryExamples';
import { evaluateBurden } from '@/lib/features/furnace/burden/evaluateBurden';
import { resolveBurdenInputs } from '@/lib/features/furnace/burden/resolveBurdenInputs';
import { solveChargeMix } from '@/lib/features/furnace/burden/solveChargeMix';

const furnaceBurden = createBurden({ added: [{ type: 'ore', isCharged: false }] });
const [sinter, pellet, lumpOre] = furnaceBurden.materials;
const stockedOre = furnaceBurden.materials.at(-1);

function solveMix(mix, burden = furnaceBurden) {
  return solveChargeMix(burden, evaluateBurden(burden).value, {
    oreT: null,
    sharesPct: {},
    cokeKgPerThm: null,
    ...mix,
  });
}

const listWeights = (burden) => resolveBurdenInputs(burden).materials.map(({ chargeKg }) => chargeKg);

it('changes no material for an empty mix', () => {
  expect(solveMix({}).value.materials).toEqual(furnaceBurden.materials);
});

it('scales every weight with the ore per charge', () => {
  expect(listWeights(solveMix({ oreT: 133 }).value)).toEqual(
    listWeights(furnaceBurden).map((chargeKg) => 2 * chargeKg),
  );
});

it('divides the remainder among the empty shares as they are charged', () => {
  expect(listWeights(solveMix({ oreT: 100, sharesPct: { [sinter.id]: 59 } }).value).slice(0, 3)).toEqual([
    59_000, 25_000, 16_000,
  ]);
});

it('reaches the coke rate', () => {
  expect(evaluateBurden(solveMix({ cokeKgPerThm: 350 }).value).value.result.cokeKgPerThm).toBeCloseTo(350, 1);
});

it('preserves the coke rate when the shares change the hot metal’s minor elements', () => {
  const burden = createBurden({ added: [{ ...TITANIUM_ORE, isCharged: false }] });
  const solved = solveMix({ sharesPct: { [burden.materials.at(-1).id]: 15 } }, burden).value;

  expect(evaluateBurden(solved).value.result.cokeKgPerThm).toBeCloseTo(381.4, 1);
});

it('moves an ore with a share of 0 to the stock', () => {
  expect(solveMix({ sharesPct: { [lumpOre.id]: 0 } }).value.materials[2].isCharged).toBe(false);
});

it('charges a stocked ore that gets a share', () => {
  expect(solveMix({ sharesPct: { [stockedOre.id]: 10 } }).value.materials.at(-1)).toMatchObject({
    isCharged: true,
    chargeKg: 6650,
  });
});

it.each([
  [[70, 40, null], '110.0'],
  [[60, 20, 10], '90.0'],
])('rejects the shares %j', ([sinterPct, pelletPct, lumpPct], totalText) => {
  expect(
    solveMix({ sharesPct: { [sinter.id]: sinterPct, [pellet.id]: pelletPct, [lumpOre.id]: lumpPct } }).error,
  ).toContain(totalText);
});
