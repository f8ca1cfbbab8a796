import fc from 'fast-check';
import { createBurden, evaluateDefaultBlast } from '@/__tests__/fixtures/chemistryExamples';
import { EXAMPLE_C } from '@/__tests__/fixtures/fuelExamples';
import { PROPERTY_OPTIONS } from '@/__tests__/support/propertyOptions';
import { sumBy } from '@/lib/core/arithmetic';
import { getKeys } from '@/lib/core/records';
import { COKE_REPLACEMENT_RATIOS, INJECTANT_KINDS } from '@/lib/engine/furnace/burden/injectants';
import { calculateHeatBalance } from '@/lib/engine/furnace/heat-balance/calculateHeatBalance';
import { DEFAULT_BURDEN_VALUES } from '@/lib/features/furnace/burden/resolveBurdenInputs';
import {
  INJECTANT_ANALYSIS_DEFAULTS,
  resolveInjectant,
  resolveInjectants,
} from '@/lib/features/furnace/burden/resolveInjectants';
import { COEFFICIENT_DEFAULTS } from '@/lib/features/furnace/periods/periodInputs';
import { buildStream, INJECTANT_RATE_KEYS } from '@/lib/storage/tables/furnace/burdenKeys';

function solveWith(ratesByKey, burdenChanges = {}, conditionChanges = {}) {
  const injectants = resolveInjectants({ ...DEFAULT_BURDEN_VALUES, ...ratesByKey });
  return calculateHeatBalance({
    burden: { ...EXAMPLE_C.burden, injectants, ...burdenChanges },
    conditions: { ...EXAMPLE_C.conditions, ...conditionChanges },
    flameMethod: 'raceway',
  });
}

const matchWithin = (expected, tolerance) => expect.closeTo(expected, -Math.log10(2 * tolerance));

it.each([
  ['naturalGas', [0.7577, 72.14, 23.62, 0.94, 3.3, 4.439]],
  ['cokeOvenGas', [0.4472, 49.73, 23.73, 16.76, 9.78, 3.362]],
  ['hydrogen', [0.0899, 0, 100, 0, 0, 0]],
])('converts the default %s to its mass analysis', (kind, [densityKgPerNm3, c, h, o, n, crackingMjPerKg]) => {
  expect(resolveInjectant(DEFAULT_BURDEN_VALUES, kind)).toMatchObject({
    densityKgPerNm3: matchWithin(densityKgPerNm3, 0.0001),
    c: matchWithin(c, 0.01),
    h: matchWithin(h, 0.01),
    o: matchWithin(o, 0.01),
    n: matchWithin(n, 0.01),
    crackingMjPerKg: matchWithin(crackingMjPerKg, 0.001),
  });
});

it.each([
  [{}, 150, [383.2, 1053, 2172, 1499, 186, 3.27]],
  [{}, 180, [356.3, 1064, 2125, 1531, 210, 3.69]],
  [{ naturalGasKgPerThm: 30 }, 150, [352.7, 1083, 2016, 1620, 229, 5.82]],
  [{ cokeOvenGasKgPerThm: 30 }, 150, [358.2, 1062, 2033, 1600, 218, 5.89]],
  [{ hydrogenKgPerThm: 10 }, 150, [359.4, 1034, 2036, 1585, 202, 7.06]],
  [{ oilKgPerThm: 30 }, 150, [350.1, 1069, 2081, 1562, 218, 4.62]],
  [{ tarKgPerThm: 30 }, 150, [350.2, 1058, 2124, 1526, 210, 3.86]],
])(
  'returns Example F for %j with %d kg/t of coal',
  (rates, coalKgPerThm, [coke, air, raceway, boshGas, top, h2]) => {
    expect(solveWith(rates, { coalKgPerThm }).value).toMatchObject({
      cokeKgPerThm: matchWithin(coke, 0.5),
      airNm3PerThm: matchWithin(air, 1),
      flameTemperatureC: matchWithin(raceway, 3),
      boshGasNm3PerThm: matchWithin(boshGas, 2),
      topGasTemperatureC: matchWithin(top, 3),
      topGasPct: { h2: matchWithin(h2, 0.02) },
    });
  },
);

it.each(INJECTANT_KINDS)('replaces as much coke with %s as its stated ratio', (kind) => {
  const savedKg =
    solveWith({}).value.cokeKgPerThm - solveWith({ [INJECTANT_RATE_KEYS[kind]]: 10 }).value.cokeKgPerThm;

  expect(savedKg / 10).toBeCloseTo(COKE_REPLACEMENT_RATIOS[kind], 2);
});

it.each(INJECTANT_KINDS)('has the stated ratio of %s as its period coefficient', (kind) => {
  expect(COEFFICIENT_DEFAULTS[INJECTANT_RATE_KEYS[kind]]).toBeCloseTo(-10 * COKE_REPLACEMENT_RATIOS[kind], 9);
});

it.each(getKeys(INJECTANT_ANALYSIS_DEFAULTS).filter((key) => !key.endsWith('S')))(
  'moves the coke rate with %s',
  (key) => {
    const rates = buildStream(INJECTANT_RATE_KEYS, () => 5);
    const changed = { ...rates, [key]: INJECTANT_ANALYSIS_DEFAULTS[key] + 3 };

    expect(solveWith(changed).value.cokeKgPerThm).not.toBeCloseTo(solveWith(rates).value.cokeKgPerThm, 3);
  },
);

it.each([
  ['scrap', 350],
  ['hbi', 351.4],
])('returns the derived coke rate with 4,000 kg of %s', (type, expected) => {
  const { result } = evaluateDefaultBlast(createBurden({ added: [{ type, chargeKg: 4000 }] })).value;

  expect(result.cokeKgPerThm).toEqual(matchWithin(expected, 0.5));
});

it('closes the heat balance for any mix of injectants', () => {
  const ratesArbitrary = fc.record(
    buildStream(INJECTANT_RATE_KEYS, (kind) => fc.integer({ min: 0, max: kind === 'hydrogen' ? 10 : 30 })),
  );

  fc.assert(
    fc.property(ratesArbitrary, (rates) => {
      expect(
        sumBy(
          Object.values(solveWith(rates, { coalKgPerThm: 60 }).value.heatFlowsMjPerThm),
          (heatMj) => heatMj,
        ),
      ).toBeCloseTo(0, 6);
    }),
    PROPERTY_OPTIONS,
  );
});

it('rejects injectants that need more oxygen than the blast brings', () => {
  const outcome = solveWith({ tarKgPerThm: 100, oilKgPerThm: 60 }, { coalKgPerThm: 250 });

  expect(outcome.error).toBe('injectantsExceedBlast');
});

describe('Example G', () => {
  const charcoalFurnace = createBurden({
    kind: 'charcoal',
    materials: { ore: { chargeKg: 1540 }, charcoal: { chargeKg: 650 }, limestone: { chargeKg: 70 } },
  });
  const { result, massBalance } = evaluateDefaultBlast(charcoalFurnace).value;

  it('returns B2 0.848', () => {
    expect(massBalance.b2).toEqual(matchWithin(0.848, 0.001));
  });

  it('returns its charcoal, air, flame and top gas', () => {
    expect(result).toMatchObject({
      cokeKgPerThm: matchWithin(631.5, 0.5),
      airNm3PerThm: matchWithin(1341, 1),
      flameTemperatureC: matchWithin(1940, 3),
      topGasTemperatureC: matchWithin(112, 3),
    });
  });

  it('requires 686.7 kg/t with a reserve zone at 950 °C', () => {
    expect(evaluateDefaultBlast(charcoalFurnace, { reserveZoneC: 950 }).value.result.cokeKgPerThm).toEqual(
      matchWithin(686.7, 0.5),
    );
  });
});
