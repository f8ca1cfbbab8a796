import { MS_PER_DAY, MS_PER_HOUR } from '@/lib/core/constants';
import { createSuccess } from '@/lib/core/result';
import type { Advice } from '@/lib/display/figures';
import { formatQuantity } from '@/lib/display/formatNumber';
import { ANALYSIS_VALIDITY_MS, type ThermalKey } from '@/lib/engine/operations/analyses/thermalState';
import {
  estimateExtraCoke,
  type ExtraCoke,
  type ExtraCokeRule,
} from '@/lib/engine/operations/corrections/estimateExtraCoke';
import { convertRateToWetWeight } from '@/lib/engine/operations/corrections/shiftFormulas';
import {
  getInjectionRate,
  type InjectedFuel,
} from '@/lib/engine/operations/corrections/solveBlastCorrection';
import type { CorrectionContext } from './correctionContext';
import { isOutageKind } from './correctionLog';
import {
  createCorrection,
  createInjectionChange,
  createRefusal,
  resolveRequestInputs,
  type CorrectionAnswer,
  type CorrectionRequest,
} from './proposal';

/** A hot furnace loses coke only if it is still hot this long after its injection was cut. */
const COKE_CUT_DELAY_MS = 8 * MS_PER_HOUR;

const TOO_COLD = createRefusal(
  'red',
  'Too cold for a rule of thumb',
  'The hearth may be chilling, and a small step of coke would not be enough. Follow the action plan, starting with water leaks.',
);

function explainExtraCoke(
  { kgPerThm, basis }: ExtraCoke,
  inputs: Record<ThermalKey, number>,
  rule: ExtraCokeRule,
): string {
  const amount = `${formatQuantity(kgPerThm, 0, 'kg/t')} more dry coke`;
  if (basis === 'siPct')
    return `${amount}, for Si ${formatQuantity(rule.targetSiPct - inputs.siPct, 2, '%')} below its target of ${formatQuantity(rule.targetSiPct, 2, '%')}.`;
  if (basis === 'temperatureC')
    return `${amount}, for hot metal ${formatQuantity(rule.targetTemperatureC - inputs.temperatureC, 0, '°C difference')} below its target of ${formatQuantity(rule.targetTemperatureC, 0, '°C')}.`;
  return `${amount}: the least step. Heat lost to a leak or a slip shows in the casts only hours later.`;
}

export function answerColdFurnace(context: CorrectionContext, request: CorrectionRequest): CorrectionAnswer {
  const { thermal, coefficients, coke, transit, normalResult } = context;
  const state = thermal.thermal;
  if (state?.state === 'chilled') return { request, defaults: {}, outcome: TOO_COLD };

  const latest = state?.state === 'stale' ? undefined : state?.latest;
  const defaults = {
    siPct: latest?.siPct ?? coefficients.targetSiPct,
    temperatureC: latest?.temperatureC ?? coefficients.targetTemperatureC,
    chargeCount: Math.max(1, Math.round(transit.chargeCount)),
  };
  const inputs = resolveRequestInputs(request, defaults);
  const extraCoke = estimateExtraCoke(inputs, coefficients);
  if (!extraCoke || Math.round(inputs.temperatureC) < thermal.redTemperatureC)
    return { request, defaults, outcome: TOO_COLD };

  const totalKg =
    transit.chargeCount *
    convertRateToWetWeight(extraCoke.kgPerThm, normalResult.hmPerChargeT, coke.moisture);
  const newKg = coke.chargeKg + Math.max(context.scaleStepKg, totalKg / inputs.chargeCount);
  const correction = createCorrection(
    context,
    request.kind,
    { [coke.id]: newKg },
    { inputs, chargeCount: inputs.chargeCount },
  );
  const advice: Advice[] = [
    { tone: 'amber', text: 'Look for a water leak first. Extra coke does not cure one.' },
  ];
  const isAnalyzed = latest && context.nowMs - latest.atMs <= ANALYSIS_VALIDITY_MS;
  if (!isAnalyzed && (request.inputs?.siPct ?? request.inputs?.temperatureC ?? null) === null)
    advice.unshift({
      tone: 'amber',
      text: 'The log has no analysis from the last 4 hours. Enter the silicon and the temperature.',
    });
  return {
    request,
    defaults,
    outcome: createSuccess({
      correction,
      explanation: explainExtraCoke(extraCoke, inputs, coefficients),
      advice,
    }),
  };
}

/** Returns the reasons, from the log, not to take fuel off now. */
function listHotAdvice({ thermal, tracks, nowMs }: CorrectionContext): Advice[] {
  const hasExtraCoke = tracks.some(
    ({ correction, clearMs }) =>
      !correction.isLasting && nowMs < (clearMs ?? Infinity) + ANALYSIS_VALIDITY_MS,
  );
  const reasons = [
    hasExtraCoke &&
      'Extra coke is passing through the furnace. If it explains the heat, leave the fuel as it is.',
    thermal.thermal?.rule !== 'twoCasts' || thermal.thermal.state !== 'hot'
      ? 'Cut fuel only after two hot casts, and never before a stop or with a water leak suspected.'
      : 'Never cut fuel before a stop, or with a water leak suspected.',
  ];
  return reasons.flatMap((text) => (text ? { tone: 'amber', text } : []));
}

/** Returns the fuel that the action plan cuts next: the injection, and coke if that was cut 8 to 24 hours ago. */
function selectHotFuel({ injectedFuels, tracks, nowMs }: CorrectionContext): InjectedFuel | 'coke' {
  const last = tracks.filter(({ correction }) => correction.kind === 'hotFurnace').at(-1);
  const ageMs = last?.correction.injection ? nowMs - last.startMs : Infinity;
  return ageMs >= COKE_CUT_DELAY_MS && ageMs < MS_PER_DAY ? 'coke' : (injectedFuels.at(0) ?? 'coke');
}

export function answerHotFurnace(
  context: CorrectionContext,
  typedRequest: CorrectionRequest,
): CorrectionAnswer {
  const { coefficients, coke, burden, normalResult, thermal, tracks } = context;
  const fuel = typedRequest.fuel ?? selectHotFuel(context);
  const request = { ...typedRequest, fuel };
  const defaults = {
    cutKgPerThm: coefficients[fuel === 'coke' ? 'cokeCutKgPerThm' : 'injectionCutKgPerThm'],
  };
  const inputs = resolveRequestInputs(request, defaults);
  const buildRefusedAnswer = (title: string, text: string): CorrectionAnswer => ({
    request,
    defaults,
    outcome: createRefusal('red', title, text),
  });

  if (thermal.thermal?.state === 'cold' || thermal.thermal?.state === 'chilled')
    return buildRefusedAnswer(
      'The last analysis is cold',
      'Do not take fuel off. If a later cast is hot, enter its analysis first.',
    );
  if (tracks.some(({ correction, isRunning }) => isRunning && isOutageKind(correction.kind)))
    return buildRefusedAnswer(
      'Injection is already cut',
      'A correction for lost injection or oxygen is running. End it before you take fuel off.',
    );

  if (tracks.some(({ correction, endMs }) => correction.kind === 'shortStop' && endMs === null))
    return buildRefusedAnswer('A stop is near', 'A stop burden is ordered, so leave the fuel as it is.');

  const fields = { inputs, isLasting: true };
  const cutKg = convertRateToWetWeight(inputs.cutKgPerThm, normalResult.hmPerChargeT, coke.moisture);
  const correction =
    fuel === 'coke'
      ? createCorrection(
          context,
          request.kind,
          { [coke.id]: coke.chargeKg - Math.max(context.scaleStepKg, cutKg) },
          fields,
        )
      : createCorrection(
          context,
          request.kind,
          {},
          {
            ...fields,
            injection: createInjectionChange(
              context,
              fuel,
              Math.max(0, getInjectionRate(burden, fuel) - inputs.cutKgPerThm),
            ),
          },
        );
  const explanation =
    fuel === 'coke'
      ? `${formatQuantity(inputs.cutKgPerThm, 0, 'kg/t')} less dry coke. Make no second correction before it has arrived.`
      : 'Wait 3 to 4 hours for the effect, and sample every cast. Cut coke only if the furnace is still hot after 8 hours.';
  return {
    request,
    defaults,
    outcome: createSuccess({ correction, explanation, advice: listHotAdvice(context) }),
  };
}
