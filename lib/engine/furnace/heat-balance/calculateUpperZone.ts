import type { FurnaceFeed } from './calculateFurnaceFeed';
import { LOWER_ZONE_CALCINATION_FRACTION, type LowerZone } from './calculateLowerZone';
import {
  createGasEnthalpyCurve,
  REACTION_HEAT_MJ_PER_KMOL as HEAT,
  REFERENCE_TEMPERATURE_C,
} from './thermochemistry';

const H2_TO_CO_CONVERSION_RATIO = 0.936;
const DUST_HEAT_CAPACITY_MJ_PER_KG_K = 0.0009;

export interface UpperZone {
  topGasKmol: { co: number; co2: number; h2: number; n2: number; h2o: number };
  /** Oxygen atoms bound to iron in the charge. */
  burdenOxygenKmol: number;
  /** CO2 / (CO + CO2) in the top gas, as an analyzer reads it: the CO2 of fluxes is included. */
  coUtilizationPct: number;
  /** Released by the reduction of ore with CO and H2. It can be negative. */
  gasReductionMj: number;
  calcinationMj: number;
  dryingMj: number;
  /** What is left for the top gas, the dust and the walls. */
  heatSurplusMj: number;
}

/**
 * Returns the flows and heats above the reserve zone, per tonne of hot metal.
 * Evidence level: derived.
 */
export function calculateUpperZone(feed: FurnaceFeed, lowerZone: LowerZone, cokeKg: number): UpperZone {
  const { risingGasKmol, directReductionKmol } = lowerZone;
  const burdenOxygenKmol = 3 * feed.hematiteKmol + feed.feoKmol;
  const coConversion =
    (burdenOxygenKmol - directReductionKmol) /
    (risingGasKmol.co + H2_TO_CO_CONVERSION_RATIO * risingGasKmol.h2);
  const oxidizedCoKmol = risingGasKmol.co * coConversion;
  const oxidizedH2Kmol = risingGasKmol.h2 * coConversion * H2_TO_CO_CONVERSION_RATIO;
  const carbonateCo2Kmol = (1 - LOWER_ZONE_CALCINATION_FRACTION) * feed.carbonateCo2Kmol;
  const moistureKmol = feed.moistureKmol + cokeKg * feed.perKgCoke.moistureKmol;
  const topGasKmol = {
    co: risingGasKmol.co - oxidizedCoKmol,
    co2: oxidizedCoKmol + carbonateCo2Kmol,
    h2: risingGasKmol.h2 - oxidizedH2Kmol,
    n2: risingGasKmol.n2,
    h2o: risingGasKmol.h2o + oxidizedH2Kmol + moistureKmol + feed.boundWaterKmol,
  };

  const oxideDissociationMj =
    HEAT.hematiteFormation * feed.hematiteKmol +
    HEAT.feoFormation * feed.feoKmol -
    HEAT.wustiteFormation * directReductionKmol;
  const gasReductionMj =
    HEAT.coToCo2 * oxidizedCoKmol + HEAT.steamFormation * oxidizedH2Kmol - oxideDissociationMj;
  const calcinationMj = HEAT.calcination * carbonateCo2Kmol;
  const dryingMj = HEAT.boundWaterRelease * feed.boundWaterKmol + HEAT.evaporation * moistureKmol;
  const heatFromLowerZoneMj = lowerZone.heatOutMj.risingGas - lowerZone.heatInMj.preheatedSolids;
  return {
    topGasKmol,
    burdenOxygenKmol,
    coUtilizationPct: (100 * topGasKmol.co2) / (topGasKmol.co + topGasKmol.co2),
    gasReductionMj,
    calcinationMj,
    dryingMj,
    heatSurplusMj: heatFromLowerZoneMj + gasReductionMj - calcinationMj - dryingMj,
  };
}

/** Returns the sensible heat in MJ of the wet top gas and its dust, as a function of their temperature. */
export function createTopGasEnthalpyCurve(
  feed: FurnaceFeed,
  upperZone: UpperZone,
): (temperatureC: number) => number {
  const calculateGasMj = createGasEnthalpyCurve(upperZone.topGasKmol);
  const dustMjPerK = feed.dustKg * DUST_HEAT_CAPACITY_MJ_PER_KG_K;
  return (temperatureC) =>
    calculateGasMj(temperatureC) + dustMjPerK * (temperatureC - REFERENCE_TEMPERATURE_C);
}
