import { KG_PER_TONNE } from '@/lib/core/constants';
import { convertRateToWetWeight } from './shiftFormulas';

export interface CoalLoss {
  /** The dry coal, or other injectant, that is lost. */
  lostKgPerThm: number;
  /** kg of coke per kg lost. */
  replacementRatio: number;
  /** The whole length of the loss. It is infinite for a lasting one. */
  outageH: number;
  /** The hours from the start of the loss to the first corrected charge. */
  elapsedH: number;
}

export interface CoalLossFurnace {
  hotMetalPerChargeT: number;
  cokeKgPerThm: number;
  cokeMoisturePct: number;
  productionTph: number;
  transitH: number;
}

export interface CoalLossCorrection {
  /** Wet coke to add to each charge. */
  extraCokeKg: number;
  /** The factor on the ore that has the same effect with the coke unchanged. */
  oreFactor: number;
  /** The dry coke missing from the burden that is already charged. */
  deficitT: number;
}

/**
 * Returns the coke that replaces lost injection. With r = replacement ratio × lost kg/t:
 *
 *   extra wet coke = r × hot metal per charge ÷ (1 − moisture ÷ 100)
 *   ore factor = coke rate ÷ (coke rate + r)
 *   deficit = r × production × min(outage, transit + elapsed)
 *
 * It holds up to the whole injection rate. Evidence level: derived, unvalidated.
 */
export function calculateCoalLossCorrection(loss: CoalLoss, furnace: CoalLossFurnace): CoalLossCorrection {
  const missingKgPerThm = loss.replacementRatio * loss.lostKgPerThm;
  const underfueledH = Math.min(loss.outageH, furnace.transitH + loss.elapsedH);
  return {
    extraCokeKg: convertRateToWetWeight(missingKgPerThm, furnace.hotMetalPerChargeT, furnace.cokeMoisturePct),
    oreFactor: furnace.cokeKgPerThm / (furnace.cokeKgPerThm + missingKgPerThm),
    deficitT: (missingKgPerThm * furnace.productionTph * underfueledH) / KG_PER_TONNE,
  };
}
