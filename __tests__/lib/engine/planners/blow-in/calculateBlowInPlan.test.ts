import fc from 'fast-check';
import { createOverride, evaluateBlowIn } from '@/__tests__/fixtures/planExamples';
import { PROPERTY_OPTIONS } from '@/__tests__/support/propertyOptions';
import { sumBy } from '@/lib/core/arithmetic';
import { calculateInnerHeight } from '@/lib/engine/furnace/setup/furnaceGeometry';
import { calculateCarbonRate } from '@/lib/engine/planners/common/blastCarbon';

const furnaceArbitrary = fc.record({ innerVolumeM3: fc.integer({ min: 250, max: 6000 }) });
const purposeArbitrary = fc.constantFrom('new', 'banked', 'longStop');
const OPTIONS = { ...PROPERTY_OPTIONS, numRuns: 40 };

function planWithBlank(furnace, purpose, blankKgPerM3) {
  const blankT = (furnace.innerVolumeM3 * blankKgPerM3) / 1000;
  return evaluateBlowIn({ furnace, purpose, overrides: [createOverride('layerCokeT', 'cokeBlank', blankT)] });
}

describe('calibration', () => {
  it.each([
    ['Dangjin 1', 5250, 27],
    ['Dangjin 2', 5250, 24],
    ['Dangjin 3', 5250, 28],
    ['Gwangyang 1', 6000, 30],
    ['Kimitsu 2', 3270, 21.9],
    ['HKM B', 2800, 20],
  ])('meets the first cast of %s within 5 h', (_name, innerVolumeM3, recordedH) => {
    const { result } = evaluateBlowIn({ furnace: { innerVolumeM3 } });

    expect(Math.abs(result.firstCastH - recordedH)).toBeLessThan(5);
  });

  it('meets Kimitsu 2 within 5 h as a furnace banked for 218 days', () => {
    const { result } = evaluateBlowIn({
      furnace: { innerVolumeM3: 3270 },
      purpose: 'banked',
      inputs: { bankedDays: 218 },
    });

    expect(Math.abs(result.firstCastH - 21.9)).toBeLessThan(5);
  });

  it.each([
    ['cokeT', 1700],
    ['oreT', 1255],
  ])('meets %s of the Nagarnar filling within a quarter', (key, recordedT) => {
    const { result } = evaluateBlowIn({ furnace: { innerVolumeM3: 4506 } });

    expect(Math.abs(result.filling[key] / recordedT - 1)).toBeLessThan(0.25);
  });
});

describe('from 250 to 6,000 m³', () => {
  it('more coke blank delays the first cast', () => {
    const blankArbitrary = fc.integer({ min: 30, max: 150 });
    fc.assert(
      fc.property(
        furnaceArbitrary,
        purposeArbitrary,
        blankArbitrary,
        fc.integer({ min: 1, max: 100 }),
        (furnace, purpose, blankKgPerM3, extraKgPerM3) => {
          const { firstCastH } = planWithBlank(furnace, purpose, blankKgPerM3).result;

          expect(
            planWithBlank(furnace, purpose, blankKgPerM3 + extraKgPerM3).result.firstCastH,
          ).toBeGreaterThan(firstCastH);
        },
      ),
      OPTIONS,
    );
  });

  it('more blast advances the first cast', () => {
    fc.assert(
      fc.property(
        furnaceArbitrary,
        fc.constantFrom('new', 'banked'),
        fc.integer({ min: 1, max: 80 }),
        (furnace, purpose, extraPct) => {
          const { result, values } = evaluateBlowIn({ furnace, purpose });
          const inputs = { initialBlastNm3min: values.initialBlastNm3min * (1 + extraPct / 100) };

          expect(evaluateBlowIn({ furnace, purpose, inputs }).result.firstCastH).toBeLessThan(
            result.firstCastH,
          );
        },
      ),
      OPTIONS,
    );
  });

  it('the layers fill the furnace up to its stock level', () => {
    fc.assert(
      fc.property(furnaceArbitrary, purposeArbitrary, fc.nat(250), (furnace, purpose, blankKgPerM3) => {
        const { result, basis, values } = planWithBlank(furnace, purpose, blankKgPerM3);

        expect(result.filling.layers.at(-1).topElevationM).toBeCloseTo(
          calculateInnerHeight(basis.profile) - values.stocklineDepthM,
          6,
        );
      }),
      OPTIONS,
    );
  });

  it('the masses of a banked filling occupy 97 % of the inner volume', () => {
    fc.assert(
      fc.property(furnaceArbitrary, (furnace) => {
        const { cokeT, oreT, fluxT } = evaluateBlowIn({ furnace, purpose: 'banked' }).result.filling;

        expect((0.88 * (cokeT / 0.5 + oreT / 1.8 + fluxT / 1.5)) / furnace.innerVolumeM3).toBeCloseTo(
          0.97,
          2,
        );
      }),
      OPTIONS,
    );
  });
});

describe('filling', () => {
  it('fluxes every lean layer to the target basicity', () => {
    const { layers } = evaluateBlowIn({ inputs: { b2: 0.95 } }).result.filling;

    const basicities = layers
      .filter((layer) => layer.oreT > 0)
      .map(({ recipe }) => recipe.slagPct.cao / recipe.slagPct.sio2);

    expect(basicities).toEqual(Array(4).fill(expect.closeTo(0.95, 4)));
  });

  it('charges the flux for a larger blank with the fluxed blank', () => {
    const getFluxT = (blankKgPerM3) =>
      planWithBlank({ innerVolumeM3: 2200 }, 'new', blankKgPerM3).result.filling.layers[4].fluxT;

    expect(getFluxT(150)).toBeGreaterThan(getFluxT(100));
  });

  it('retains every charge within the coke per charge', () => {
    const { layers } = evaluateBlowIn({ inputs: { cokePerChargeT: 12 } }).result.filling;

    const cokePerChargeT = layers
      .filter((layer) => layer.chargeCount > 0)
      .map((layer) => layer.cokeT / layer.chargeCount);

    expect(Math.max(...cokePerChargeT)).toBeLessThanOrEqual(12);
  });

  it.each([
    [10, 1.2],
    [60, 1.9],
    [180, 3.1],
  ])('contains, after %d days banked, %d t of coke per tonne of iron', (bankedDays, expectedRatio) => {
    expect(
      evaluateBlowIn({ purpose: 'banked', inputs: { bankedDays } }).result.filling.cokeRatio,
    ).toBeCloseTo(expectedRatio, 3);
  });

  it('has no blank after a stop of days', () => {
    const { layers } = evaluateBlowIn({ purpose: 'longStop' }).result.filling;

    expect(sumBy(layers, (layer) => (layer.id.endsWith('Blank') ? layer.cokeT : 0))).toBe(0);
  });
});

describe('timeline and casts', () => {
  it('burns 14.11 t/h of carbon with 1,000 Nm³/min of air at 15 g/Nm³', () => {
    expect(calculateCarbonRate(1000, { oxygenPct: 21, humidityGPerNm3: 15 })).toBeCloseTo(14.11, 2);
  });

  it('casts no earlier than 2 h after a stop of days', () => {
    expect(evaluateBlowIn({ furnace: { innerVolumeM3: 450 }, purpose: 'longStop' }).result.firstCastH).toBe(
      2,
    );
  });

  it('casts at the amber level when a tight hearth reaches it first', () => {
    const { casts } = evaluateBlowIn({ furnace: { hearthPorosity: 0.2 } }).result;

    expect(casts[0].levelFraction).toBeCloseTo(0.7, 6);
  });

  it('adds the iron that the first cast does not tap to the second', () => {
    const fixedTime = createOverride('castTimeH', 2, 25);
    const [first, second] = evaluateBlowIn({ overrides: [fixedTime] }).result.casts;

    const { casts } = evaluateBlowIn({ overrides: [fixedTime, createOverride('castIronT', 1, 30)] }).result;

    expect(casts[1].ironT).toBeCloseTo(first.ironT + second.ironT - 30, 6);
  });

  it('advances the second cast to the amber level when the first taps no slag', () => {
    const { casts } = evaluateBlowIn({
      inputs: { castIntervalH: 4 },
      overrides: [createOverride('castSlagT', 1, 0)],
    }).result;

    expect(casts[1].levelFraction).toBeCloseTo(0.7, 6);
  });

  it('continues the blast ramp from an overridden hour', () => {
    const { hours } = evaluateBlowIn({
      inputs: { blastRiseNm3min: 40 },
      overrides: [createOverride('blastNm3min', 5, 900)],
    }).result;

    expect(hours[7].blastNm3min.value).toBe(980);
  });

  it('resumes the blast ramp after a planned stop', () => {
    const inputs = { initialBlastNm3min: 1000, blastRiseNm3min: 40 };

    const { hours } = evaluateBlowIn({ inputs, overrides: [createOverride('blastNm3min', 2, 0)] }).result;

    expect(hours.slice(0, 4).map((entry) => entry.blastNm3min.value)).toEqual([1000, 1040, 0, 1080]);
  });

  it('limits the blast to what the open tuyeres take', () => {
    const furnace = { tuyereCount: 20, ratedBlastNm3min: 4000 };

    const { hours } = evaluateBlowIn({
      furnace,
      inputs: { pluggedTuyereCount: 16, maxTuyereLoadPct: 100 },
    }).result;

    expect(hours[10].blastNm3min.value).toBeCloseTo(800, 6);
  });

  it('sends iron to the steel plant only within its silicon limit', () => {
    const { casts } = evaluateBlowIn({
      inputs: { pitCastCount: 1 },
      overrides: [createOverride('firstSiPct', null, 1.6)],
    }).result;

    expect([0, 1, 7].map((index) => casts[index].destination)).toEqual(['pit', 'pigCaster', 'steelPlant']);
  });
});

describe('ramp-up', () => {
  it('produces 1 − 0.7 × exp(−2.5 ÷ 3) of rated output on day 3', () => {
    const { days } = evaluateBlowIn({ furnace: { ratedOutputTpd: 5000 } }).result;

    expect(days[2].outputT.value).toBeCloseTo(3479, 0);
  });

  it('stops the coke rate at 540 kg/t without injection', () => {
    expect(evaluateBlowIn({ inputs: { maxCoalKgPerThm: 0 } }).result.days.at(-1).cokeKgPerThm).toBeCloseTo(
      540,
      6,
    );
  });

  it('supplements the fuel with coal', () => {
    const day = evaluateBlowIn().result.days[9];

    expect(day.coalKgPerThm).toBeCloseTo(540 - day.cokeKgPerThm, 6);
  });
});
