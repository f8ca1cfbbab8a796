import { roundToDecimals, roundToStep } from '@/lib/core/arithmetic';
import { KG_PER_TONNE, MINUTES_PER_HOUR, MS_PER_HOUR } from '@/lib/core/constants';
import { createFailure, createSuccess, type Result } from '@/lib/core/result';
import { floorToMinute, toIsoString } from '@/lib/display/clockTime';
import type { Advice } from '@/lib/display/figures';
import { formatQuantity } from '@/lib/display/formatNumber';
import { COKE_REPLACEMENT_RATIOS } from '@/lib/engine/furnace/burden/injectants';
import { calculateHeatBalance } from '@/lib/engine/furnace/heat-balance/calculateHeatBalance';
import {
  calculateCoalLossCorrection,
  type CoalLoss,
  type CoalLossCorrection,
} from '@/lib/engine/operations/corrections/calculateCoalLossCorrection';
import { correctWetWeight } from '@/lib/engine/operations/corrections/shiftFormulas';
import {
  calculateAirFraction,
  calculateFlameRise,
  createRacewayModel,
  getInjectionRate,
  solveBlastCorrection,
  solveInjectionRate,
  type BlastCorrection,
  type InjectedFuel,
  type RacewayModel,
} from '@/lib/engine/operations/corrections/solveBlastCorrection';
import { evaluateBlast } from '@/lib/features/furnace/heat-balance/evaluateBlast';
import { resolveBlastInputs } from '@/lib/features/furnace/heat-balance/resolveBlastInputs';
import { isDelayRunning } from '@/lib/features/operations/delays/delays';
import type { CorrectionKind } from '@/lib/storage/tables/operations/correctionKind';
import type { Correction } from '@/lib/storage/tables/operations/corrections';
import type { CorrectionContext } from './correctionContext';
import { CORRECTION_INPUTS } from './correctionInputs';
import { isOutageKind, type CorrectionTrack } from './correctionLog';
import {
  createCorrection,
  createInjectionChange,
  createRefusal,
  getFuelName,
  rebalanceFlux,
  resolveRequestInputs,
  scaleOreWeights,
  type CorrectionAnswer,
  type CorrectionProposal,
  type CorrectionRequest,
} from './proposal';

const NO_INJECTION = createRefusal(
  'info',
  'No injection in the burden',
  'This furnace’s burden injects nothing, so there is nothing to replace. If it does inject, enter the rate in the burden.',
);

interface Outage {
  fuel: InjectedFuel;
  newKgPerThm: number;
  newEnrichmentPct: number;
  elapsedH: number;
  /** Infinite for a lasting cut. */
  remainingH: number;
}

/** Returns the running correction for lost injection or oxygen, which a new one replaces. */
function findRunningOutage({ tracks }: CorrectionContext): CorrectionTrack | undefined {
  return tracks.find(({ correction, isRunning }) => isRunning && isOutageKind(correction.kind));
}

function selectFuel(
  { injectedFuels }: CorrectionContext,
  request: CorrectionRequest,
): InjectedFuel | undefined {
  return injectedFuels.find((fuel) => fuel === request.fuel) ?? injectedFuels.at(0);
}

/** Returns the model of the furnace's raceway, or the reason that its heat balance has no result. */
function resolveRaceway(
  { furnaceBurden, blastSettings }: CorrectionContext,
  fuel: InjectedFuel,
): Result<RacewayModel, string> {
  const blast = evaluateBlast(furnaceBurden, blastSettings, 'raceway');
  if (!blast.isOk) return blast;
  const model = createRacewayModel(blast.value.inputs, blast.value.result, fuel);
  return model ? createSuccess(model) : createFailure('The raceway has no balance.');
}

function createBlastChange(
  context: CorrectionContext,
  model: RacewayModel,
  outage: Outage,
): NonNullable<Correction['blast']> {
  const { newKgPerThm: kgPerThm, newEnrichmentPct } = outage;
  const oldAirNm3min =
    context.normalBlastNm3min ?? (model.airNm3PerThm * context.productionTph) / MINUTES_PER_HOUR;
  const newAirNm3min =
    oldAirNm3min * calculateAirFraction(model, { kgPerThm, oxygenEnrichmentPct: newEnrichmentPct });
  return {
    oldAirNm3min,
    newAirNm3min,
    oldEnrichmentPct: model.normal.oxygenEnrichmentPct,
    newEnrichmentPct,
    newOxygenNm3h: newAirNm3min * MINUTES_PER_HOUR * model.calculateOxygenRatio(newEnrichmentPct),
  };
}

function calculateLoss(
  context: CorrectionContext,
  fuel: InjectedFuel,
  loss: Omit<CoalLoss, 'replacementRatio'>,
): CoalLossCorrection {
  const { coefficients, normalResult, coke, productionTph, transit } = context;
  return calculateCoalLossCorrection(
    {
      ...loss,
      replacementRatio: fuel === 'coal' ? coefficients.coalReplacementRatio : COKE_REPLACEMENT_RATIOS[fuel],
    },
    {
      hotMetalPerChargeT: normalResult.hmPerChargeT,
      cokeKgPerThm: normalResult.cokeKgPerThm,
      cokeMoisturePct: coke.moisture,
      productionTph,
      transitH: transit.transitH,
    },
  );
}

/**
 * Returns the dry tonnes missing from the burden in the furnace. The fuel that a running correction replaces
 * is missing only from its expected end until its corrected burden arrives.
 */
function calculateDeficit(
  context: CorrectionContext,
  { fuel, newKgPerThm, elapsedH, remainingH }: Outage,
): number {
  const lostKgPerThm = getInjectionRate(context.burden, fuel) - newKgPerThm;
  const calculateFor = (kgPerThm: number, outageH: number, pastH: number): number =>
    calculateLoss(context, fuel, { lostKgPerThm: kgPerThm, outageH, elapsedH: pastH }).deficitT;
  const running = findRunningOutage(context);
  const { injection, expectedEndAt } = running?.correction ?? {};
  if (!running || injection?.fuel !== fuel || !expectedEndAt)
    return calculateFor(lostKgPerThm, elapsedH + remainingH, elapsedH);

  const coveredKgPerThm = Math.min(lostKgPerThm, injection.oldKgPerThm - injection.newKgPerThm);
  const gapEndMs = Math.min(context.nowMs + remainingH * MS_PER_HOUR, running.arrivalMs);
  const gapH = Math.max(0, gapEndMs - Date.parse(expectedEndAt)) / MS_PER_HOUR;
  return (
    calculateFor(lostKgPerThm - coveredKgPerThm, elapsedH + remainingH, elapsedH) +
    calculateFor(coveredKgPerThm, gapH, gapH)
  );
}

/** Returns the correction that replaces the injection lost in `outage` with coke. */
function proposeReplacement(
  context: CorrectionContext,
  kind: CorrectionKind,
  outage: Outage,
  fields: Pick<Correction, 'inputs' | 'blast'>,
): CorrectionProposal {
  const { burden, coke, settings, nowMs } = context;
  const { fuel, newKgPerThm, remainingH } = outage;
  const lostKgPerThm = getInjectionRate(burden, fuel) - newKgPerThm;
  const { extraCokeKg, oreFactor } = calculateLoss(context, fuel, { lostKgPerThm, outageH: 0, elapsedH: 0 });
  const isMoreCoke = settings.replacementMethod === 'moreCoke';
  const { weights, advice } = rebalanceFlux(
    context,
    isMoreCoke ? { [coke.id]: coke.chargeKg + extraCokeKg } : scaleOreWeights(context, oreFactor),
    fuel === 'coal' ? newKgPerThm : burden.coalKgPerThm,
  );
  const isLasting = remainingH === Infinity;
  const deficitKg = correctWetWeight(calculateDeficit(context, outage) * KG_PER_TONNE, 0, coke.moisture);
  const alternative = isMoreCoke
    ? `${formatQuantity(100 * (1 - oreFactor), 0, '%')} less ore`
    : `${formatQuantity(extraCokeKg, 0, 'kg')} more coke a charge`;

  return {
    correction: createCorrection(context, kind, weights, {
      ...fields,
      isLasting,
      extraCokeKg: roundToStep(deficitKg, context.scaleStepKg),
      injection: createInjectionChange(context, fuel, newKgPerThm),
      expectedEndAt: isLasting ? null : toIsoString(floorToMinute(nowMs + remainingH * MS_PER_HOUR)),
    }),
    explanation: `The new charge replaces ${formatQuantity(lostKgPerThm, 0, 'kg/t')} of ${getFuelName(fuel)}. So would ${alternative}.`,
    advice,
  };
}

const COOLING_TEXT = 'The hearth cools until the extra coke arrives, and a stop may be needed.';

/** Says that the flame misleads, and what steam would cost where the oxygen alone cannot hold it. */
function listFlameAdvice(
  context: CorrectionContext,
  model: RacewayModel,
  kgPerThm: number,
  { blastHumidityGPerNm3 }: BlastCorrection,
): Advice[] {
  const riseC = calculateFlameRise(model, {
    kgPerThm,
    oxygenEnrichmentPct: model.normal.oxygenEnrichmentPct,
  });
  const flameAdvice: Advice = {
    tone: 'amber',
    text: `The flame gets hotter, by ${formatQuantity(riseC, 0, '°C difference')} at an unchanged blast, while the furnace gets colder. ${COOLING_TEXT}`,
  };
  if (blastHumidityGPerNm3 === null) return [flameAdvice];

  const humid = calculateHeatBalance(
    resolveBlastInputs(context.furnaceBurden, context.blastSettings, { blastHumidityGPerNm3 }),
  );
  const cost = humid.isOk
    ? `a further ${formatQuantity(humid.value.cokeKgPerThm - model.cokeKgPerThm, 0, 'kg/t')} of coke`
    : 'more coke';
  const text = `Add steam only if the furnace hangs. ${formatQuantity(blastHumidityGPerNm3, 0, 'g/Nm³')} would hold the flame, but it costs ${cost}.`;
  return [flameAdvice, { tone: 'neutral', text }];
}

/** Returns the hours since the start of a running delay of the injection, or 0. */
function getElapsedHours(context: CorrectionContext): number {
  const { log, nowMs } = context;
  const delay = log.delays.find((other) => other.cause === 'injection' && isDelayRunning(other, nowMs));
  if (!delay || findRunningOutage(context)) return 0;
  return Math.min(
    CORRECTION_INPUTS.elapsedH.max,
    roundToDecimals((nowMs - Date.parse(delay.startedAt)) / MS_PER_HOUR, 1),
  );
}

/** Returns the default of the time input that only a temporary cut has. */
function getDurationDefaults({ isLasting }: CorrectionRequest): { remainingH?: number } {
  return isLasting ? {} : { remainingH: CORRECTION_INPUTS.remainingH.defaultValue };
}

function getRemainingHours(request: CorrectionRequest): number {
  return request.isLasting
    ? Infinity
    : (request.inputs?.remainingH ?? CORRECTION_INPUTS.remainingH.defaultValue);
}

export function answerInjectionLoss(
  context: CorrectionContext,
  typedRequest: CorrectionRequest,
): CorrectionAnswer {
  const fuel = selectFuel(context, typedRequest);
  if (!fuel) return { request: typedRequest, defaults: {}, outcome: NO_INJECTION };
  const request = { ...typedRequest, fuel };
  const running = findRunningOutage(context)?.correction;
  // The action plan then shows the blast of the running correction.
  const runningKgPerThm =
    running?.kind === request.kind && running.injection?.fuel === fuel ? running.injection.newKgPerThm : 0;
  const lossDefaults = { injectionKgPerThm: runningKgPerThm, elapsedH: getElapsedHours(context) };
  const defaults = { ...lossDefaults, ...getDurationDefaults(request) };
  const inputs = resolveRequestInputs(request, lossDefaults);
  const { injectionKgPerThm: newKgPerThm, elapsedH } = inputs;
  const normalKgPerThm = getInjectionRate(context.burden, fuel);
  if (normalKgPerThm - newKgPerThm < 1) {
    const text = `The burden injects ${formatQuantity(normalKgPerThm, 0, 'kg/t')} of ${getFuelName(fuel)}. Enter a lower rate.`;
    return { request, defaults, outcome: createRefusal('info', 'Nothing is lost', text) };
  }

  const outage = { fuel, newKgPerThm, elapsedH, remainingH: getRemainingHours(request), newEnrichmentPct: 0 };
  const model = resolveRaceway(context, fuel);
  if (!model.isOk) {
    const proposal = proposeReplacement(context, request.kind, outage, { inputs, blast: null });
    const text = `Stop the oxygen, and cut the blast by 10 to 20 %. ${COOLING_TEXT} The blast could not be calculated: ${model.error}`;
    return {
      request,
      defaults,
      outcome: createSuccess({ ...proposal, advice: [{ tone: 'amber', text }, ...proposal.advice] }),
    };
  }

  const solved = solveBlastCorrection(model.value, newKgPerThm);
  const availablePct = running?.kind === 'oxygenLoss' ? (running.blast?.newEnrichmentPct ?? 0) : Infinity;
  const blast = createBlastChange(context, model.value, {
    ...outage,
    newEnrichmentPct: Math.min(availablePct, solved.oxygenEnrichmentPct),
  });
  const proposal = proposeReplacement(context, request.kind, outage, { inputs, blast });
  const advice = [...listFlameAdvice(context, model.value, newKgPerThm, solved), ...proposal.advice];
  return { request, defaults, outcome: createSuccess({ ...proposal, advice }) };
}

export function answerOxygenLoss(
  context: CorrectionContext,
  typedRequest: CorrectionRequest,
): CorrectionAnswer {
  const fuel = selectFuel(context, typedRequest);
  if (!fuel) return { request: typedRequest, defaults: {}, outcome: NO_INJECTION };
  const request = { ...typedRequest, fuel };
  const defaults = { enrichmentPct: 0, ...getDurationDefaults(request) };
  const inputs = resolveRequestInputs(request, { enrichmentPct: 0 });
  const model = resolveRaceway(context, fuel);
  if (!model.isOk)
    return {
      request,
      defaults,
      outcome: createRefusal('red', 'The heat balance has no result', model.error),
    };

  const { normal } = model.value;
  const heldKgPerThm = solveInjectionRate(model.value, inputs.enrichmentPct);
  if (normal.kgPerThm - heldKgPerThm < 1) {
    const text = `Blast and fuel has ${formatQuantity(normal.oxygenEnrichmentPct, 2, '%')} of enrichment. Enter a lower one here, or correct it there.`;
    return { request, defaults, outcome: createRefusal('info', 'No oxygen is lost', text) };
  }

  const running = findRunningOutage(context)?.correction;
  const availableKgPerThm =
    running?.kind === 'injectionLoss' && running.injection?.fuel === fuel
      ? running.injection.newKgPerThm
      : Infinity;
  const outage = {
    fuel,
    newKgPerThm: Math.min(availableKgPerThm, Math.floor(heldKgPerThm)),
    newEnrichmentPct: inputs.enrichmentPct,
    elapsedH: 0,
    remainingH: getRemainingHours(request),
  };
  const proposal = proposeReplacement(context, request.kind, outage, {
    inputs,
    blast: createBlastChange(context, model.value, outage),
  });
  const fallC = -calculateFlameRise(model.value, {
    kgPerThm: outage.newKgPerThm,
    oxygenEnrichmentPct: inputs.enrichmentPct,
  });
  const flameText =
    fallC >= 1
      ? `The flame is still ${formatQuantity(fallC, 0, '°C difference')} colder than normal.`
      : `The cut holds the raceway at ${formatQuantity(model.value.normalRaceway.temperatureC, 0, '°C')}.`;
  const advice: Advice = { tone: 'amber', text: `${flameText} Cut any steam as well. ${COOLING_TEXT}` };
  return { request, defaults, outcome: createSuccess({ ...proposal, advice: [advice, ...proposal.advice] }) };
}
