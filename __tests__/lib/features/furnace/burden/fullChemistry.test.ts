import fc from 'fast-check';
import { createBurden, TITANIUM_ORE } from '@/__tests__/fixtures/chemistryExamples';
import { createFixtureDevice } from '@/__tests__/support/formatFixtures';
import { createInputsArbitrary, listNonFinitePaths } from '@/__tests__/support/inputArbitraries';
import { PROPERTY_OPTIONS } from '@/__tests__/support/propertyOptions';
import { roundToDecimals } from '@/lib/core/arithmetic';
import { buildRecord } from '@/lib/core/records';
import { describeRangeCheck } from '@/lib/display/rangeCheck';
import { PARTITION_KEYS } from '@/lib/engine/furnace/burden/calculateMinorElements';
import { listBurdenAdvice } from '@/lib/features/furnace/burden/burdenAdvice';
import { calibrateMinorElements } from '@/lib/features/furnace/burden/calibrateMinorElements';
import { evaluateBurden } from '@/lib/features/furnace/burden/evaluateBurden';
import { MINOR_INPUTS, PROXIMATE_INPUTS } from '@/lib/features/furnace/burden/minorInputs';
import { listMinorSources } from '@/lib/features/furnace/burden/minorSources';
import { proposeFlux } from '@/lib/features/furnace/flux/proposeFlux';
import { findFurnaceBurden } from '@/lib/storage/tables/furnace/burdens';
import { readPreferences } from '@/lib/storage/tables/system/preferences';

const evaluateOptions = (options) => evaluateBurden(createBurden(options)).value;
const getStatusLabel = (check) => describeRangeCheck(check).status.label;

function summarizeChemistry({ inputs, result }) {
  return [
    roundToDecimals(inputs.otherSlagPct, 2),
    roundToDecimals(inputs.hotMetalFePct, 2),
    roundToDecimals(result.hmPerChargeT, 2),
    roundToDecimals(result.slagKgPerThm, 1),
    roundToDecimals(result.slagPct.al2o3, 2),
    roundToDecimals(result.b2, 3),
  ];
}

describe('other slag and hot metal Fe', () => {
  it('are constants until a minor element is entered', () => {
    expect(summarizeChemistry(evaluateOptions())).toEqual([3, 94.6, 40.27, 342.7, 17.68, 1.084]);
  });

  it('are calculated for Example D once one is entered', () => {
    expect(summarizeChemistry(evaluateOptions({ materials: { sinter: { p: 0.055 } } }))).toEqual([
      2.57, 94.55, 40.29, 341, 17.76, 1.084,
    ]);
  });

  it('are calculated for Example D with titanium ore', () => {
    expect(summarizeChemistry(evaluateOptions({ added: [TITANIUM_ORE] }))).toEqual([
      4.93, 94.37, 42.18, 343.5, 17.85, 1.041,
    ]);
  });

  it('keep their entered values', () => {
    const evaluation = evaluateOptions({
      added: [TITANIUM_ORE],
      inputs: { otherSlagPct: 3, hotMetalFePct: 94.6 },
    });

    expect(summarizeChemistry(evaluation)).toEqual([3, 94.6, 42.08, 337.5, 18.21, 1.041]);
  });

  it('ignore a minor element of a material in stock', () => {
    expect(evaluateOptions({ added: [{ ...TITANIUM_ORE, isCharged: false }] }).result).toEqual(
      evaluateOptions().result,
    );
  });

  it('let the flux balance reach its MgO target', () => {
    const { proposedEvaluation } = proposeFlux(createBurden({ added: [TITANIUM_ORE] })).value;

    expect(proposedEvaluation.result.slagPct.mgo).toBeCloseTo(8, 2);
  });
});

it('returns exactly the released results for the burden of a format 1 database', async () => {
  const { connection } = await createFixtureDevice(1);
  const { selectedFurnaceId } = await readPreferences(connection);

  expect(evaluateBurden(await findFurnaceBurden(connection, selectedFurnaceId)).value.result).toMatchObject({
    hmPerChargeT: 40.31137372927339,
    slagKgPerThm: 334.6572644243359,
    b2: 1.0972038701326552,
    cokeKgPerThm: 385.0129272257811,
  });
});

describe('the status of a minor element', () => {
  it('is absent while the element is a default', () => {
    expect(getStatusLabel(evaluateOptions({ materials: { sinter: { mn: 0.2 } } }).minorChecks.p)).toBe(
      'Typical',
    );
  });

  it('is red for 8 t of an ore with 12 per cent TiO2', () => {
    expect(evaluateOptions({ materials: { ore: { fe: 50, tio2: 12 } } }).status).toBe('red');
  });

  it('follows the specification of the furnace', () => {
    const { minorChecks } = evaluateOptions({
      materials: { sinter: { p: 0.055 } },
      bands: { pGreenMax: 0.1 },
    });

    expect(getStatusLabel(minorChecks.p)).toBe('High');
  });

  it('is green inside a specification above the default red limit', () => {
    const { minorChecks } = evaluateOptions({
      materials: { sinter: { p: 0.2 } },
      bands: { pGreenMax: 0.35 },
    });

    expect(getStatusLabel(minorChecks.p)).toBe('In range');
  });

  it('is red for sulfur that is entered only for the coal', () => {
    expect(getStatusLabel(evaluateOptions({ inputs: { coalS: 3 } }).minorChecks.sLoad)).toBe('Too high');
  });

  it('is not green for sulfur that is entered only for the coal', () => {
    expect(getStatusLabel(evaluateOptions({ inputs: { coalS: 0.3 } }).minorChecks.sLoad)).toBe('Typical');
  });

  it('is not green for sulfur below the fitted basicity', () => {
    const { minorChecks } = evaluateOptions({
      materials: { coke: { s: 0.1 }, quartzite: { chargeKg: 1600 } },
    });

    expect(describeRangeCheck(minorChecks.s)).toMatchObject({
      note: 'more than',
      status: { label: 'Uncertain' },
    });
  });
});

it('marks the liquidus unreliable above 3 per cent TiO2 in the slag', () => {
  expect(getStatusLabel(evaluateOptions({ materials: { ore: { fe: 50, tio2: 12 } } }).checks.liquidus)).toBe(
    'Unreliable',
  );
});

it('lists the largest source of an element first', () => {
  const furnaceBurden = createBurden();

  // 381.4 kg/t of coke at 0.70 % of 3.494 kg/t.
  expect(listMinorSources(furnaceBurden, evaluateBurden(furnaceBurden).value, 'sLoad')[0]).toMatchObject({
    name: 'Coke',
    sharePct: expect.closeTo(76.4, 1),
  });
});

it('reproduces a week’s analyses after calibration', () => {
  const measured = { p: 0.1, mn: 0.18, ti: 0.07, s: 0.04 };
  const { evaluation } = calibrateMinorElements(
    createBurden({ materials: { sinter: { p: 0.06 } } }),
    measured,
  ).value;

  expect(evaluation.minor.hotMetalPct).toMatchObject(
    buildRecord(PARTITION_KEYS, (key) => expect.closeTo(measured[key], 5)),
  );
});

it('classifies MgO/Al2O3 against an entered band', () => {
  expect(
    getStatusLabel(evaluateOptions({ bands: { mgoToAl2o3Min: 0.3, mgoToAl2o3Max: 0.4 } }).checks.mgoToAl2o3),
  ).toBe('High');
});

describe('a laboratory report', () => {
  const resolveCoke = (coke) =>
    evaluateOptions({ materials: { coke } }).inputs.materials.find(({ type }) => type === 'coke');

  it('converts the oxides of a coke’s ash', () => {
    expect(resolveCoke({ ash: 10, ashSio2: 50, ashFe2o3: 10, ashP2o5: 1 })).toMatchObject({
      sio2: expect.closeTo(5, 9),
      fe: expect.closeTo(0.6994, 9),
      p: expect.closeTo(0.04364, 9),
    });
  });

  it('returns the fixed carbon of a coke', () => {
    expect(resolveCoke({ ash: 11, volatileMatter: 1 }).c).toBe(88);
  });

  it('prefers a value that is entered as per cent of the fuel', () => {
    expect(resolveCoke({ ash: 10, ashSio2: 50, sio2: 6.5 }).sio2).toBe(6.5);
  });

  it('converts the oxides of the coal’s ash', () => {
    expect(evaluateOptions({ inputs: { coalAsh: 12, coalAshAl2o3: 30 } }).inputs.coal.al2o3).toBeCloseTo(
      3.6,
      9,
    );
  });

  it('does not modify the coal’s total carbon', () => {
    expect(evaluateOptions({ inputs: { coalAsh: 12, coalVolatileMatter: 30 } }).inputs.coal.c).toBe(81);
  });

  it('queries a coal carbon that equals its fixed carbon', () => {
    const { analysisWarnings } = evaluateOptions({
      inputs: { coalAsh: 10, coalVolatileMatter: 20, coalC: 70 },
    });

    expect(analysisWarnings[0].text).toMatch(/Enter total carbon/);
  });
});

describe('material types', () => {
  it('counts nut coke in the coke rate', () => {
    const { result } = evaluateOptions({
      materials: { coke: { chargeKg: 14_000 } },
      added: [{ type: 'nutCoke', chargeKg: 2000, moisture: 4 }],
    });

    expect(result).toMatchObject({
      cokeKgPerThm: expect.closeTo(381.4, 1),
      nutCokeKgPerThm: expect.closeTo(381.4 / 8, 1),
    });
  });

  it('warns of more than 25 per cent nut coke', () => {
    const evaluation = evaluateOptions({
      materials: { coke: { chargeKg: 11_000 } },
      added: [{ type: 'nutCoke', chargeKg: 5000 }],
    });

    expect(listBurdenAdvice(evaluation)[0].text).toMatch(/^Nut coke is 31/);
  });

  it.each(['scrap', 'hbi'])('accepts the metallic iron of %s without a warning', (type) => {
    expect(evaluateOptions({ added: [{ type }] }).analysisWarnings).toEqual([]);
  });
});

it('returns finite numbers across the ranges of the minor elements and fuel reports', () => {
  let resultCount = 0;

  fc.assert(
    fc.property(createInputsArbitrary(MINOR_INPUTS), createInputsArbitrary(PROXIMATE_INPUTS), (ore, coke) => {
      const outcome = evaluateBurden(createBurden({ materials: { ore, coke } }));
      if (outcome.isOk) resultCount += 1;
      expect(listNonFinitePaths(outcome)).toEqual([]);
    }),
    PROPERTY_OPTIONS,
  );

  expect(resultCount).toBeGreaterThan(30);
});
