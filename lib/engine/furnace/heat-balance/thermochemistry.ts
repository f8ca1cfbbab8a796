import { KG_PER_TONNE, MOLAR_MASS_KG_PER_KMOL, ZERO_CELSIUS_K } from '@/lib/core/constants';
import { interpolateLinear } from '@/lib/core/interpolation';
import { buildRecord, getKeys } from '@/lib/core/records';

/** Every enthalpy is referred to this temperature. */
export const REFERENCE_TEMPERATURE_C = 25;

export const OXYGEN_PER_FE_IN_WUSTITE = 1.056;

/** Magnitudes from the NIST-JANAF tables. */
export const REACTION_HEAT_MJ_PER_KMOL = {
  carbonToCo: 110.53,
  coToCo2: 282.98,
  steamFormation: 241.83,
  /** The heat of formation per kmol of oxygen atoms. */
  wustiteFormation: 266.27,
  feoFormation: 272,
  hematiteFormation: 824.2,
  silicaFormation: 910.7,
  calcination: 178.3,
  evaporation: 44,
  boundWaterRelease: 55.5,
};

/** The boundary between the lower and the upper zone, where gas and solids are equally hot. */
export interface ReserveZoneConstants {
  /** The oxidized fraction of each gas in equilibrium with iron and wustite. */
  coFraction: number;
  h2Fraction: number;
  /** The sensible heat of solids. */
  wustiteMjPerKmol: number;
  ironMjPerKmol: number;
  carbonMjPerKmol: number;
  gangueMjPerKg: number;
}

/** Charcoal reacts at a lower temperature than coke. Evidence level: practice. */
export const RESERVE_ZONE_C = { charcoal: 800, coke: 950 };

const RESERVE_ZONE_CONSTANTS: Record<keyof ReserveZoneConstants, [atCharcoal: number, atCoke: number]> = {
  coFraction: [0.353, 0.3006],
  h2Fraction: [0.336, 0.3851],
  wustiteMjPerKmol: [41.58, 50.31],
  ironMjPerKmol: [28.6, 35.86],
  carbonMjPerKmol: [13.45, 16.66],
  gangueMjPerKg: [0.775, 0.925],
};

/** Interpolates the constants of a reserve zone at `temperatureC`, from 800 to 950 °C. Evidence level: derived. */
export function getReserveZoneConstants(temperatureC: number): ReserveZoneConstants {
  const fraction = (RESERVE_ZONE_C.coke - temperatureC) / (RESERVE_ZONE_C.coke - RESERVE_ZONE_C.charcoal);
  return buildRecord(getKeys(RESERVE_ZONE_CONSTANTS), (key) =>
    interpolateLinear(RESERVE_ZONE_CONSTANTS[key][1], RESERVE_ZONE_CONSTANTS[key][0], fraction),
  );
}

/** `[a, b, c]` of the fit a·x + b·x² + c·x³ in MJ/kmol, with x = (°C − 25) / 1000. */
const GAS_ENTHALPY_COEFFICIENTS = {
  n2: [28.318, 3.671, -0.547],
  co: [28.522, 3.885, -0.619],
  h2: [28.466, 1.334, 0.124],
  o2: [29.093, 5.614, -1.423],
  h2o: [33.038, 5.615, 0.187],
  co2: [38.366, 16.219, -4.502],
};

export type GasKmol = Partial<Record<keyof typeof GAS_ENTHALPY_COEFFICIENTS, number>>;

/** Returns the sensible heat of `gasKmol` in MJ, as a function of its temperature. */
export function createGasEnthalpyCurve(gasKmol: GasKmol): (temperatureC: number) => number {
  let [linear, quadratic, cubic] = [0, 0, 0];
  for (const species of getKeys(gasKmol)) {
    const kmol = gasKmol[species] ?? 0;
    const coefficients = GAS_ENTHALPY_COEFFICIENTS[species];
    linear += kmol * coefficients[0];
    quadratic += kmol * coefficients[1];
    cubic += kmol * coefficients[2];
  }
  return (temperatureC) => {
    const rise = (temperatureC - REFERENCE_TEMPERATURE_C) / 1000;
    return rise * (linear + rise * (quadratic + rise * cubic));
  };
}

export function calculateGasEnthalpy(gasKmol: GasKmol, temperatureC: number): number {
  return createGasEnthalpyCurve(gasKmol)(temperatureC);
}

const SLAG_ABOVE_HOT_METAL_C = 40;

/** Returns the heat in MJ of `slagKg` of slag that is tapped with hot metal at `hotMetalTemperatureC`. */
export function calculateSlagEnthalpy(slagKg: number, hotMetalTemperatureC: number): number {
  return slagKg * (1.75 + 0.0012 * (hotMetalTemperatureC + SLAG_ABOVE_HOT_METAL_C - 1500));
}

function calculateGraphiteEnthalpy(temperatureK: number): number {
  const referenceK = REFERENCE_TEMPERATURE_C + ZERO_CELSIUS_K;
  const kjPerKmol =
    17.17 * (temperatureK - referenceK) +
    0.002135 * (temperatureK ** 2 - referenceK ** 2) +
    879_000 * (1 / temperatureK - 1 / referenceK);
  return kjPerKmol / 1000;
}

const CARBON_SOLUTION_MJ_PER_KMOL = 22.6;

/** Returns the heat in MJ of 1 t of hot metal, with its heats of solution. Minor elements count as iron. */
export function calculateHotMetalEnthalpy(
  carbonKmol: number,
  siliconKmol: number,
  temperatureC: number,
): number {
  const { c, si, fe } = MOLAR_MASS_KG_PER_KMOL;
  const temperatureK = temperatureC + ZERO_CELSIUS_K;
  const ironKmol = (KG_PER_TONNE - carbonKmol * c - siliconKmol * si) / fe;
  const ironMj = ironKmol * (0.046024 * temperatureK - 10.805);
  const carbonMj = carbonKmol * (calculateGraphiteEnthalpy(temperatureK) + CARBON_SOLUTION_MJ_PER_KMOL);
  const siliconMj = siliconKmol * (-43.5 + 0.0272 * (temperatureC - 1480));
  return ironMj + carbonMj + siliconMj;
}
