import { MS_PER_HOUR } from '@/lib/core/constants';
import { createSuccess } from '@/lib/core/result';
import { floorToMinute, formatDuration, toIsoString } from '@/lib/display/clockTime';
import type { Advice } from '@/lib/display/figures';
import { formatQuantity } from '@/lib/display/formatNumber';
import { calculateBurden } from '@/lib/engine/furnace/burden/calculateBurden';
import { isCokeType, isMetallicType, isOreType } from '@/lib/engine/furnace/burden/materials';
import { correctWetWeight } from '@/lib/engine/operations/corrections/shiftFormulas';
import {
  calculateAllOreRate,
  calculateStopCokeRate,
  estimateOreReduction,
} from '@/lib/engine/operations/corrections/stopCokeRate';
import type { NamedMaterial } from '@/lib/features/furnace/burden/resolveMaterial';
import type { CorrectionContext } from './correctionContext';
import { CORRECTION_INPUTS } from './correctionInputs';
import {
  createCorrection,
  createRefusal,
  rebalanceFlux,
  resolveRequestInputs,
  scaleOreWeights,
  type CorrectionAnswer,
  type CorrectionRequest,
} from './proposal';

/** Returns the charged fuels and ores, whose weight a change of moisture corrects. */
export function listMoistMaterials({ burden }: CorrectionContext): NamedMaterial[] {
  const charged = burden.materials.filter(({ chargeKg }) => chargeKg > 0);
  return [
    ...charged.filter(({ type }) => isCokeType(type)),
    ...charged.filter(({ type }) => isOreType(type)),
  ];
}

/** Says what the new weight keeps, and how far the coke rate is off without it. */
function explainMoisture(
  { burden, normalResult }: CorrectionContext,
  material: NamedMaterial,
  oldPct: number,
  newPct: number,
): string {
  const calculateCokeRate = (moisture: number): number => {
    const materials = burden.materials.map((other) =>
      other === material ? { ...material, moisture } : other,
    );
    const balance = calculateBurden({ ...burden, materials });
    return balance.isOk ? balance.value.cokeKgPerThm : normalResult.cokeKgPerThm;
  };
  const keptKgPerThm = calculateCokeRate(oldPct);
  const errorKgPerThm = calculateCokeRate(newPct) - keptKgPerThm;
  return `Keeps ${formatQuantity(keptKgPerThm, 0, 'kg/t')} of dry coke. Left as it is, the furnace is ${formatQuantity(Math.abs(errorKgPerThm), 0, 'kg/t')} ${errorKgPerThm < 0 ? 'short' : 'over'}.`;
}

export function answerWetMaterial(
  context: CorrectionContext,
  typedRequest: CorrectionRequest,
): CorrectionAnswer {
  const material =
    listMoistMaterials(context).find(({ id }) => id === typedRequest.materialId) ?? context.coke;
  const request = { ...typedRequest, materialId: material.id };
  const defaults = { oldMoisturePct: material.moisture, newMoisturePct: material.moisture };
  const inputs = resolveRequestInputs(request, defaults);
  const { oldMoisturePct, newMoisturePct } = inputs;
  const correction = createCorrection(
    context,
    request.kind,
    { [material.id]: correctWetWeight(material.chargeKg, oldMoisturePct, newMoisturePct) },
    { inputs, isLasting: true, moisture: { oldPct: material.moisture, newPct: newMoisturePct } },
  );
  if (correction.weights.length === 0) {
    const text = `${material.name} stays at ${formatQuantity(material.chargeKg, 0, 'kg')} a charge while its moisture is about ${formatQuantity(oldMoisturePct, 1, '%')}.`;
    return { request, defaults, outcome: createRefusal('info', 'Enter the moisture now', text) };
  }
  const explanation = explainMoisture(context, material, oldMoisturePct, newMoisturePct);
  return { request, defaults, outcome: createSuccess({ correction, explanation, advice: [] }) };
}

const STOP_INJECTION_ADVICE: Advice = {
  tone: 'neutral',
  text: 'The stop burden needs no injection. If the stop is late, end the injection as it reaches the tuyeres. After the restart, bring the injection back as it burns out.',
};

/** Answers with the planners' stop burden: the same coke per charge, less ore, and no scrap or HBI. */
export function answerShortStop(context: CorrectionContext, request: CorrectionRequest): CorrectionAnswer {
  const { burden, normalResult, coefficients, transit, nowMs } = context;
  const defaults = {
    stopH: CORRECTION_INPUTS.stopH.defaultValue,
    leadH: CORRECTION_INPUTS.leadH.defaultValue,
  };
  if (context.tracks.some(({ correction, startMs }) => correction.kind === request.kind && startMs > nowMs)) {
    const text = 'To change the stop, open that correction and delete it.';
    return {
      request,
      defaults: {},
      outcome: createRefusal('info', 'A stop burden is already ordered', text),
    };
  }

  const inputs = resolveRequestInputs(request, defaults);
  const cokeKgPerThm = calculateStopCokeRate(context, estimateOreReduction(inputs.stopH), coefficients);
  const oreFactor =
    calculateAllOreRate(context) / cokeKgPerThm / (normalResult.oreKgPerThm / normalResult.cokeKgPerThm);
  const metallicWeights = Object.fromEntries(
    burden.materials.filter(({ type }) => isMetallicType(type)).map(({ id }) => [id, 0]),
  );
  const { weights, advice } = rebalanceFlux(
    context,
    { ...scaleOreWeights(context, oreFactor), ...metallicWeights },
    0,
  );

  const blastOffMs = floorToMinute(nowMs + inputs.leadH * MS_PER_HOUR);
  const correction = createCorrection(context, request.kind, weights, {
    inputs,
    at: toIsoString(floorToMinute(Math.max(nowMs, blastOffMs - transit.transitH * MS_PER_HOUR))),
    expectedEndAt: toIsoString(blastOffMs),
  });
  if (correction.weights.length === 0)
    return {
      request,
      defaults,
      outcome: createRefusal('info', 'No change of burden', 'This stop is too short to change a weight.'),
    };

  const lateAdvice: Advice = {
    tone: 'amber',
    text: `The stop burden needs ${formatDuration(transit.transitH * MS_PER_HOUR)} to descend, so it will not be at the tuyeres at blast off. Expect a colder restart, and never delay an emergency stop for it.`,
  };
  return {
    request,
    defaults,
    outcome: createSuccess({
      correction,
      explanation: `An all-coke burden of ${formatQuantity(cokeKgPerThm, 0, 'kg/t')}, against ${formatQuantity(normalResult.cokeKgPerThm, 0, 'kg/t')} now, timed to fill the furnace at blast off.`,
      advice: [
        ...(inputs.leadH < transit.transitH ? [lateAdvice] : []),
        ...(context.injectedFuels.length > 0 ? [STOP_INJECTION_ADVICE] : []),
        ...advice,
      ],
    }),
  };
}
