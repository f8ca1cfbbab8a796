import fc from 'fast-check';
import { EXAMPLE_A } from '@/__tests__/fixtures/burdenExamples';
import { createOverride, evaluateBlowDown } from '@/__tests__/fixtures/planExamples';
import { PROPERTY_OPTIONS } from '@/__tests__/support/propertyOptions';
import { estimateOreReduction } from '@/lib/engine/operations/corrections/stopCokeRate';
import { BLOW_DOWN_PURPOSES } from '@/lib/engine/planners/blow-down/blowDownInputs';
import { selectStrategy } from '@/lib/engine/planners/blow-down/selectStrategy';
import { calculateStopBurden } from '@/lib/engine/planners/common/stopBurden';

it('assigns each of the five purposes its own strategy', () => {
  const strategies = BLOW_DOWN_PURPOSES.map((purpose) =>
    JSON.stringify(selectStrategy(evaluateBlowDown({ purpose }).plan)),
  );

  expect(new Set(strategies).size).toBe(5);
});

describe.each([
  [1000, 14.4, 29],
  [2000, 16.3, 51],
  [5250, 20.8, 106],
])('the hand calculation by zone at %d m³', (innerVolumeM3, expectedH, expectedSprayTph) => {
  const { result } = evaluateBlowDown({ furnace: { innerVolumeM3 } });

  it(`lasts ${expectedH} h`, () => {
    expect(result.durationH).toBeCloseTo(expectedH, 0);
  });

  it(`peaks at ${expectedSprayTph} t/h of spray`, () => {
    expect(result.peakSprayTph).toBeCloseTo(expectedSprayTph, 0);
  });
});

describe('a descent', () => {
  it('ends below the damage in a stack repair', () => {
    expect(
      evaluateBlowDown({ purpose: 'stack', inputs: { damageDepthM: 9 } }).result.targetDepthM.value,
    ).toBe(10.5);
  });

  it('never raises the blast after an entered reduction', () => {
    const { hours } = evaluateBlowDown({ overrides: [createOverride('blastNm3min', 1, 2000)] }).result;

    expect(Math.max(...hours.slice(1).map((entry) => entry.blastNm3min.value))).toBe(2000);
  });

  it('plans no spray in an hour without blast', () => {
    const { hours } = evaluateBlowDown({ overrides: [createOverride('blastNm3min', 6, 0)] }).result;

    expect(hours[6].sprayTph.value).toBe(0);
  });

  it('excludes gas above 250 °C from a bag filter', () => {
    const { hours } = evaluateBlowDown({ options: { hasBagFilter: true } }).result;

    expect(hours[0].gasRoute).toBe('bleeders');
  });

  it('continues casting at least every second interval after the ore has melted', () => {
    const { casts } = evaluateBlowDown({ inputs: { castIntervalH: 2 } }).result;

    const gapsH = casts.slice(1).map((cast, index) => cast.closeH - casts[index].closeH);

    expect(Math.max(...gapsH)).toBeLessThanOrEqual(4);
  });

  it('closes its last cast at blast off', () => {
    const { casts, durationH } = evaluateBlowDown().result;

    expect(casts.at(-1).closeH).toBe(durationH);
  });

  it('sizes for 78.54 m² × 3 m × 0.6 × 7.0 = 990 t of salamander', () => {
    const { salamander } = evaluateBlowDown({
      furnace: { hearthDiameterM: 10, sumpDepthM: 2 },
      inputs: { bottomWearM: 1 },
    }).result;

    expect(salamander.maxT.value).toBeCloseTo(990, 0);
  });
});

describe('a planned stop', () => {
  const planStop = (stopHours, fields = {}) =>
    evaluateBlowDown({ purpose: 'tuyere', inputs: { stopHours }, ...fields }).result;

  it('converts 380 kg/t of coke and 160 of coal to 571 for 36 h', () => {
    const inputs = {
      basis: {
        normalResult: { cokeKgPerThm: 380, oreKgPerThm: 1600, metallicsKgPerThm: 0 },
        burden: { ...EXAMPLE_A, coalKgPerThm: 160 },
      },
      values: { coalReplacementRatio: 0.9, cokeAllowancePct: 0 },
      overrides: [],
    };

    expect(calculateStopBurden(inputs, estimateOreReduction(36)).cokeKgPerThm.value).toBeCloseTo(571, 0);
  });

  it('never takes less extra coke when it is longer', () => {
    const hoursArbitrary = fc.integer({ min: 1, max: 240 });
    fc.assert(
      fc.property(hoursArbitrary, hoursArbitrary, (firstH, secondH) => {
        const shorterT = planStop(Math.min(firstH, secondH)).charge.extraCokeT;

        expect(planStop(Math.max(firstH, secondH)).charge.extraCokeT).toBeGreaterThanOrEqual(shorterT);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('starts charging an hour earlier when an hour before it has no blast', () => {
    const { leadTimeH } = planStop(16, { overrides: [createOverride('blastNm3min', -3, 0)] });

    expect(leadTimeH.value).toBeCloseTo(planStop(16).leadTimeH.value + 1, 9);
  });

  it('doubles the charges when the entered lead time is twice as long', () => {
    const countCharges = (leadTimeH) =>
      planStop(16, {
        inputs: { lastHourBlastPct: 100 },
        overrides: [createOverride('leadTimeH', null, leadTimeH)],
      }).charge.chargeCount;

    expect(countCharges(40) / countCharges(20)).toBeCloseTo(2, 1);
  });

  it('positions the stop burden at the top of the bosh', () => {
    const { result, basis } = evaluateBlowDown({ purpose: 'tuyere' });

    expect(result.burdenElevationM).toBeCloseTo(basis.profile.hearthHeightM + basis.profile.boshHeightM, 6);
  });

  it('positions the stop burden higher when the entered lead time is shorter', () => {
    const { burdenElevationM } = planStop(16, { overrides: [createOverride('leadTimeH', null, 3)] });

    expect(burdenElevationM).toBeGreaterThan(planStop(16).burdenElevationM + 3);
  });

  it('schedules the first cast after the restart at the amber level', () => {
    expect(planStop(16).restart.levelFraction).toBeCloseTo(0.7, 6);
  });

  it('restarts after 8 h in equal steps from 60 % to rated blast', () => {
    const { hours } = planStop(8, { furnace: { ratedBlastNm3min: 4000 } }).restart;

    expect(hours.map((entry) => Math.round(entry.blastNm3min.value))).toEqual([2400, 2800, 3200, 3600, 4000]);
  });
});

describe('a long stoppage', () => {
  it('contains 1.6 t of coke per tonne of iron when banked for 30 days', () => {
    expect(
      evaluateBlowDown({ purpose: 'longStop', inputs: { outageDays: 30 } }).result.filling.cokeRatio,
    ).toBeCloseTo(1.6, 3);
  });

  it('taps the salamander when blown down', () => {
    expect(
      evaluateBlowDown({ purpose: 'longStop', options: { isBanked: false } }).result.salamander,
    ).not.toBeNull();
  });
});
