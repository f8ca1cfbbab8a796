import { MOLAR_MASS_KG_PER_KMOL, ZERO_CELSIUS_K } from '@/lib/core/constants';
import { buildRecord } from '@/lib/core/records';
import { normalizeOxides, SLAG_OXIDES, type SlagOxides } from './slagOxides';

/** Each array is indexed by the power of the SiO2 mole fraction. */
interface ModifierCoefficients {
  linear: number[];
  quadratic: number[];
}

const CONSTANT_TERMS = [13.2, 30.5, -40.4, 60.8];
const CAO_COEFFICIENTS = { linear: [41.5, -117.2, 232.1, -156.4], quadratic: [-45.0, 130.0, -298.6, 213.6] };
const MGO_COEFFICIENTS = { linear: [15.9, -54.1, 138.0, -99.8], quadratic: [-18.6, 33.0, -112.0, 97.6] };

function calculateActivationTerm({ linear, quadratic }: ModifierCoefficients, fractions: SlagOxides): number {
  const modifierFraction = fractions.cao + fractions.mgo;
  const modifierRatio = modifierFraction / (modifierFraction + fractions.al2o3);
  return CONSTANT_TERMS.reduce((total, constant, power) => {
    const coefficient = constant + linear[power] * modifierRatio + quadratic[power] * modifierRatio ** 2;
    return total + coefficient * fractions.sio2 ** power;
  }, 0);
}

/**
 * Returns the viscosity in Pa·s at `temperatureC` by Urbain's model (published; mean error 16 % on
 * 104 measurements). Valid above the liquidus. Returns null when `oxides` has neither CaO nor MgO.
 */
export function calculateSlagViscosity(oxides: SlagOxides, temperatureC: number): number | null {
  if (oxides.cao + oxides.mgo <= 0) return null;
  const moles = buildRecord(SLAG_OXIDES, (oxide) => oxides[oxide] / MOLAR_MASS_KG_PER_KMOL[oxide]);
  const fractions = normalizeOxides(moles, 1);
  const activationTerm =
    (fractions.cao * calculateActivationTerm(CAO_COEFFICIENTS, fractions) +
      fractions.mgo * calculateActivationTerm(MGO_COEFFICIENTS, fractions)) /
    (fractions.cao + fractions.mgo);
  const temperatureK = temperatureC + ZERO_CELSIUS_K;
  const preExponentialFactor = 0.1 * Math.exp(-0.29 * activationTerm - 11.57);
  return preExponentialFactor * temperatureK * Math.exp((1000 * activationTerm) / temperatureK);
}
