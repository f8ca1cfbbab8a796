import { evaluateBlowDown, evaluateBlowIn } from '@/__tests__/fixtures/planExamples';
import { listIneffectiveKeys } from '@/__tests__/support/sensitivity';
import { BLOW_IN_PURPOSES } from '@/lib/engine/planners/blow-in/blowInInputs';
import { listBlowDownInputKeys } from '@/lib/features/planners/blow-down/blowDownDefaults';
import { listBlowInInputKeys } from '@/lib/features/planners/blow-in/evaluateBlowInPlan';

/** These inputs classify a result or label a timeline event, and enter no calculation. */
const LIMIT_KEYS = [
  ...['b2Min', 'b2Max', 'b2Margin', 'al2o3GreenMax', 'al2o3AmberMax', 'mgoMin', 'mgoMax'],
  ...['hydrogenWarningPct', 'oxygenWarningPct', 'gasConnectionH', 'gasOxygenLimitPct'],
];

/** Returns those of `displayedKeys` that are no limits and do not affect the result of `plan`. */
function listIneffectiveInputs(evaluatePlan, { plan, values }, displayedKeys) {
  // Each evaluation creates materials with new ids.
  const serializeOutcome = (inputs) =>
    JSON.stringify(evaluatePlan({ purpose: plan.purpose, inputs }).outcome).replace(/[0-9a-f-]{36}/g, '');
  return listIneffectiveKeys(values, serializeOutcome).filter(
    (key) => displayedKeys.includes(key) && !LIMIT_KEYS.includes(key),
  );
}

/** Returns the sign of the change of `getValue` when the input `key` rises by 20 %, or from 0 to 1. */
function getPlanEffectSign(evaluatePlan, purpose, key, getValue) {
  const baseline = evaluatePlan({ purpose });
  const changed = evaluatePlan({ purpose, inputs: { [key]: 1.2 * baseline.values[key] || 1 } });
  return Math.sign(getValue(changed.result) - getValue(baseline.result));
}

describe('a blow-in', () => {
  it.each(BLOW_IN_PURPOSES)('depends on every displayed input for %s', (purpose) => {
    expect(
      listIneffectiveInputs(evaluateBlowIn, evaluateBlowIn({ purpose }), listBlowInInputKeys(purpose)),
    ).toEqual([]);
  });

  it.each([
    ['initialBlastNm3min', -1, (result) => result.firstCastH],
    ['blastRiseNm3min', -1, (result) => result.firstCastH],
    ['oxygenPct', -1, (result) => result.firstCastH],
    ['humidityGPerNm3', -1, (result) => result.firstCastH],
    ['blankVolumePct', 1, (result) => result.firstSlagH],
    ['firstCastIronTPerM3', 1, (result) => result.firstCastH],
    ['cokeDensityTPerM3', 1, (result) => result.filling.cokeT],
    ['stocklineDepthM', -1, (result) => result.filling.cokeT],
    ['cokePerChargeT', -1, (result) => result.filling.chargeCount],
    ['b2', 1, (result) => result.filling.fluxT],
    ['initialBlastTempC', 1, (result) => result.firstTempC.value],
  ])('responds to a higher %s with sign %d', (key, expectedSign, getValue) => {
    expect(getPlanEffectSign(evaluateBlowIn, 'new', key, getValue)).toBe(expectedSign);
  });
});

describe('a blow-down', () => {
  it.each([
    // The outage sizes only a bank, and a stack repair stops above the belly.
    ['reline', ['outageDays']],
    ['hearth', ['outageDays']],
    ['stack', ['bellyBlastPct', 'boshBlastPct', 'bellyExitTempC', 'boshExitTempC', 'outageDays']],
    ['tuyere', []],
    ['longStop', []],
  ])('depends for %s on every displayed input except %j', (purpose, expectedKeys) => {
    const example = evaluateBlowDown({ purpose });

    expect(listIneffectiveInputs(evaluateBlowDown, example, listBlowDownInputKeys(example.plan))).toEqual(
      expectedKeys,
    );
  });

  it.each([
    ['reline', 'lowerStackBlastPct', -1, (result) => result.durationH],
    ['reline', 'boshBlastPct', -1, (result) => result.durationH],
    ['reline', 'oxygenPct', -1, (result) => result.durationH],
    ['reline', 'boshExitTempC', 1, (result) => result.sprayWaterT],
    ['reline', 'topTargetC', -1, (result) => result.sprayWaterT],
    ['reline', 'bottomWearM', 1, (result) => result.salamander.minT],
    ['stack', 'damageDepthM', 1, (result) => result.durationH],
    ['tuyere', 'stopHours', 1, (result) => result.charge.extraCokeT],
    ['tuyere', 'cokeAllowancePct', 1, (result) => result.charge.extraCokeT],
    ['tuyere', 'restartBlastPct', -1, (result) => result.restart.firstCastH.value],
  ])('responds for %s to a higher %s with sign %d', (purpose, key, expectedSign, getValue) => {
    expect(getPlanEffectSign(evaluateBlowDown, purpose, key, getValue)).toBe(expectedSign);
  });
});
