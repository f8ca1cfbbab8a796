import { formatQuantity } from '@/lib/display/formatNumber';
import type { ActionPlanId } from '@/lib/features/operations/action-plans/actionPlan';
import { FUEL_DEFINITIONS } from '@/lib/features/operations/days/dayFuels';
import type { CorrectionKind } from '@/lib/storage/tables/operations/correctionKind';
import { answerShortStop, answerWetMaterial } from './chargeCorrections';
import type { CorrectionContext } from './correctionContext';
import { formatAirSetting } from './correctionInstruction';
import { isOutageKind } from './correctionLog';
import { describeCause, formatCorrectionLabel, formatCorrectionTitle } from './describeCorrection';
import { answerInjectionLoss, answerOxygenLoss } from './outageCorrections';
import type { CorrectionAnswer, CorrectionRequest } from './proposal';
import { answerColdFurnace, answerHotFurnace } from './thermalCorrections';

interface KindDefinition {
  /** What the correction gives, for the list of causes. */
  summary: string;
  actionPlanId: ActionPlanId;
  isRuleOfThumb: boolean;
  answerRequest: (context: CorrectionContext, request: CorrectionRequest) => CorrectionAnswer;
}

export const CORRECTION_KINDS: Record<CorrectionKind, KindDefinition> = {
  coldFurnace: {
    summary: 'Extra coke',
    actionPlanId: 'cooling-furnace',
    isRuleOfThumb: true,
    answerRequest: answerColdFurnace,
  },
  hotFurnace: {
    summary: 'Less fuel',
    actionPlanId: 'hot-furnace',
    isRuleOfThumb: true,
    answerRequest: answerHotFurnace,
  },
  wetMaterial: {
    summary: 'New wet weight',
    actionPlanId: 'poor-coke',
    isRuleOfThumb: false,
    answerRequest: answerWetMaterial,
  },
  injectionLoss: {
    summary: 'Blast and coke',
    actionPlanId: 'coal-injection-loss',
    isRuleOfThumb: false,
    answerRequest: answerInjectionLoss,
  },
  oxygenLoss: {
    summary: 'Injection and coke',
    actionPlanId: 'oxygen-loss',
    isRuleOfThumb: false,
    answerRequest: answerOxygenLoss,
  },
  shortStop: {
    summary: 'Stop burden',
    actionPlanId: 'planned-stop',
    isRuleOfThumb: true,
    answerRequest: answerShortStop,
  },
};

export function answerCorrection(context: CorrectionContext, request: CorrectionRequest): CorrectionAnswer {
  return CORRECTION_KINDS[request.kind].answerRequest(context, request);
}

/** Returns the quantities of the correction of `kind` with its default inputs, for the step of an action plan. */
export function summarizeAnswer(context: CorrectionContext, kind: CorrectionKind): string {
  const running = context.tracks.find(
    (track) => track.isRunning && track.correction.kind === kind,
  )?.correction;
  const { outcome } = answerCorrection(context, { kind });
  if (!outcome.isOk) return outcome.error.title;

  const correction = running ?? outcome.value.correction;
  const { injection, blast } = correction;
  const parts = [
    running
      ? 'Applied'
      : isOutageKind(kind) && `If all ${kind === 'oxygenLoss' ? 'oxygen' : 'injection'} is lost`,
    injection &&
      blast &&
      `${FUEL_DEFINITIONS[injection.fuel].label} at ${formatQuantity(injection.newKgPerThm, 0, 'kg/t')}: air at ${formatAirSetting(blast)}`,
    kind === 'shortStop' && describeCause(correction),
    blast ? `${formatCorrectionLabel(correction)} a charge` : formatCorrectionTitle(correction),
  ];
  return parts.filter(Boolean).join(' · ');
}
