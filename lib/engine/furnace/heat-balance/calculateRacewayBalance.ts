import { MOLAR_MASS_KG_PER_KMOL, NM3_PER_KMOL } from '@/lib/core/constants';
import { findRoot } from '@/lib/core/findRoot';
import type { LowerZone } from './calculateLowerZone';
import {
  createGasEnthalpyCurve,
  REACTION_HEAT_MJ_PER_KMOL as HEAT,
  REFERENCE_TEMPERATURE_C,
} from './thermochemistry';

/** The sensible heat of the coke carbon, which reaches the raceway at 1,500 °C. */
const COKE_CARBON_MJ_PER_KMOL = 29.4;
const MAX_FLAME_C = 4000;

/** The balance of the raceway, per tonne of hot metal. */
export interface RacewayBalance {
  temperatureC: number;
  boshGasNm3: number;
  /** The coke carbon that burns at the tuyeres. */
  cokeCarbonKg: number;
}

/**
 * Returns the adiabatic temperature at which blast, injectants and coke carbon leave the raceway as CO, H2 and
 * N2. Ash is neglected. It is null when the injectants need more oxygen or heat than the blast brings.
 * Evidence level: derived.
 */
export function calculateRacewayBalance({
  blastKmol,
  tuyereFuel,
  heatInMj,
}: LowerZone): RacewayBalance | null {
  const steamKmol = blastKmol.h2o + tuyereFuel.h2oKmol;
  const gasKmol = {
    co: 2 * blastKmol.o2 + steamKmol + tuyereFuel.oxygenKmol,
    h2: steamKmol + tuyereFuel.h2Kmol,
    n2: blastKmol.n2 + tuyereFuel.n2Kmol,
  };
  const cokeCarbonKmol = gasKmol.co - tuyereFuel.carbonKmol;
  const gasMj =
    heatInMj.hotBlast +
    HEAT.carbonToCo * gasKmol.co +
    COKE_CARBON_MJ_PER_KMOL * cokeCarbonKmol -
    HEAT.steamFormation * steamKmol -
    HEAT.evaporation * tuyereFuel.h2oKmol -
    tuyereFuel.crackingMj;
  const calculateGasMj = createGasEnthalpyCurve(gasKmol);
  const temperatureC = findRoot(
    (trialC) => calculateGasMj(trialC) - gasMj,
    REFERENCE_TEMPERATURE_C,
    MAX_FLAME_C,
  );
  if (cokeCarbonKmol < 0 || temperatureC === null) return null;
  return {
    temperatureC,
    boshGasNm3: NM3_PER_KMOL * (gasKmol.co + gasKmol.h2 + gasKmol.n2),
    cokeCarbonKg: cokeCarbonKmol * MOLAR_MASS_KG_PER_KMOL.c,
  };
}
