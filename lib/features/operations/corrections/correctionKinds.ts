import type { CorrectionKind } from '@/lib/storage/tables/operations/correctionKind';
import { answerShortStop, answerWetMaterial } from './chargeCorrections';
import type { CorrectionContext } from './correctionContext';
import { answerInjectionLoss, answerOxygenLoss } from './outageCorrections';
import type { CorrectionAnswer, CorrectionRequest } from './proposal';
import { answerColdFurnace, answerHotFurnace } from './thermalCorrections';

interface KindDefinition {
  /** What the correction gives, for the list of causes. */
  summary: string;
  actionPlanId: string;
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
