import { createCharging, createPermeability } from '@/__tests__/fixtures/chargingExamples';
import { assessMatrix } from '@/lib/engine/furnace/charging/assessMatrix';
import { suggestChargingMatrix } from '@/lib/engine/furnace/charging/suggestChargingMatrix';
import {
  getMatrixProblem,
  listPermeabilityAdvice,
} from '@/lib/features/furnace/permeability/permeabilityAdvice';

function runSearch(options, targets = {}) {
  const search = suggestChargingMatrix(getMatrixProblem(createPermeability(options, targets).value));
  let step = search.next();
  while (!step.done) step = search.next();
  return step.value;
}

describe.each([450, 2200, 5500])('at %d m³', (innerVolumeM3) => {
  it.each(['noCenterCoke', 'openWall'])('moves the %s preset onto the default targets', (presetId) => {
    const { rings } = runSearch({ innerVolumeM3, presetId });

    expect(createPermeability({ innerVolumeM3, rings }).value.status).toBe('green');
  });
});

it('does not modify a matrix that meets its targets', () => {
  expect(runSearch({}).rings).toEqual(createCharging().top.rings);
});

it('changes one ring for a near miss', () => {
  const currentRings = createCharging().top.rings;

  const { rings } = runSearch({}, { centre: { min: 32.8, max: 36 } });

  expect(
    rings.filter((ring, index) => JSON.stringify(ring) !== JSON.stringify(currentRings[index])),
  ).toHaveLength(1);
});

it('reports a remaining deviation when every target exceeds the index of the charge', () => {
  const target = { min: 35, max: 40 };

  expect(runSearch({}, { centre: target, middle: target, wall: target }).totalDeviationMm).toBeGreaterThan(0);
});

it('never aims a ring at the wall', () => {
  const { rings } = runSearch({}, { wall: { min: 14, max: 16 }, middle: { min: 20, max: 40 } });

  expect(createCharging({ rings }).landings.filter((landing) => landing.isHittingWall)).toEqual([]);
});

describe('advice', () => {
  it('reports the center coke ring when the center is too tight', () => {
    const [advice] = listPermeabilityAdvice(createPermeability({}, { centre: { min: 34, max: 38 } }).value);

    expect(advice.text).toContain('Add a turn to coke ring 6 (12.0°)');
  });

  it('proposes a center ring when the matrix has none', () => {
    const [advice] = listPermeabilityAdvice(createPermeability({ presetId: 'noCenterCoke' }).value);

    expect(advice.text).toContain('Add a coke ring at 12.0°');
  });

  it('reports the armor for a bell top', () => {
    const [advice] = listPermeabilityAdvice(
      createPermeability({ topType: 'bell' }, { centre: { min: 34, max: 38 } }).value,
    );

    expect(advice.text).toContain('armour');
  });
});

it.each([450, 5500])('previews an edit at %d m³ within 0.01 mm of its full simulation', (innerVolumeM3) => {
  const evaluation = createPermeability({ innerVolumeM3 }).value;
  const problem = getMatrixProblem(evaluation);
  const rings = problem.top.rings.map((ring, index) =>
    index === 0 ? { ...ring, turns: ring.turns + 1 } : ring,
  );
  const listIndexes = (original) =>
    Object.values(assessMatrix(problem, rings, original).permeability).map(({ indexMm }) => indexMm);

  expect(listIndexes(evaluation.distribution)).toEqual(
    listIndexes().map((indexMm) => expect.closeTo(indexMm, 1.7)),
  );
});
