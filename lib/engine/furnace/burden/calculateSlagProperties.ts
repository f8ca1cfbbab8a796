import { calculateSlagLiquidus } from './calculateSlagLiquidus';
import { calculateSlagViscosity } from './calculateSlagViscosity';
import { calculateB2, calculateB4, type SlagOxides } from './slagOxides';

const VISCOSITY_TEMPERATURE_C = 1500;

export interface SlagProperties {
  compositionPct: SlagOxides;
  b2: number;
  b4: number;
  /** The mass ratio, or null when the slag has no Al2O3. */
  mgoToAl2o3: number | null;
  /** The liquidus temperature, or null outside the liquidus grid. */
  liquidusC: number | null;
  /** The viscosity at 1,500 °C. Null unless the liquidus is known to be at or below that temperature. */
  viscosityPaS: number | null;
}

/**
 * Requires `compositionPct.sio2` above 0.
 * The liquidus is a fit (17 °C RMS) for B2 0.8 to 1.3, Al2O3 10 to 25 % and MgO 4 to 14 %, and the viscosity
 * is Urbain's model. Evidence level: derived and published, respectively.
 */
export function calculateSlagProperties(compositionPct: SlagOxides): SlagProperties {
  const liquidusC = calculateSlagLiquidus(compositionPct);
  const isLiquid = liquidusC !== null && liquidusC <= VISCOSITY_TEMPERATURE_C;
  return {
    compositionPct,
    b2: calculateB2(compositionPct),
    b4: calculateB4(compositionPct),
    mgoToAl2o3: compositionPct.al2o3 > 0 ? compositionPct.mgo / compositionPct.al2o3 : null,
    liquidusC,
    viscosityPaS: isLiquid ? calculateSlagViscosity(compositionPct, VISCOSITY_TEMPERATURE_C) : null,
  };
}
