import { clampValue, roundToDecimals, roundToStep, sumBy } from '@/lib/core/arithmetic';
import { KG_PER_TONNE } from '@/lib/core/constants';
import { interpolateTable, type InterpolationTable } from '@/lib/core/interpolation';
import type { BurdenInputs } from '@/lib/engine/furnace/burden/calculateBurden';
import { calculateDryMass, isCokeType } from '@/lib/engine/furnace/burden/materials';
import { BULK_PROPERTIES } from '@/lib/engine/furnace/charging/chargeMixes';
import { calculateInnerHeight, solveElevation } from '@/lib/engine/furnace/setup/furnaceGeometry';
import type { PlanningBasis, PlanningValues } from '@/lib/engine/planners/common/planningInputs';
import type { InputDefinition } from '@/lib/inputs/inputDefinition';
import planDefaults from './planDefaults.json';
import { PLAN_INPUTS } from './planInputs';

type SharedKey = keyof typeof planDefaults.shared | 'cokePerChargeT' | 'stocklineDepthM' | 'ladleCapacityT';

/** Ladle capacity by inner volume in m³. Evidence level: practice. */
const LADLE_CAPACITY_T: InterpolationTable = [
  [250, 35],
  [1000, 100],
  [2200, 200],
  [4000, 320],
];

/** Returns `value` inside the range and with the precision of `definition`, so that it can be confirmed. */
export function fitDefault(definition: InputDefinition, value: number): number {
  return roundToDecimals(clampValue(value, definition.min, definition.max), definition.decimals);
}

/** Returns the bulk density in t/m³ of the coke, nut coke and charcoal of `burden` together. */
function calculateFuelDensity({ materials }: BurdenInputs): number {
  const fuels = materials.filter(({ type }) => isCokeType(type));
  return (
    sumBy(fuels, calculateDryMass) /
    sumBy(fuels, (fuel) => calculateDryMass(fuel) / BULK_PROPERTIES[fuel.type].densityTPerM3)
  );
}

/** Returns the defaults that do not depend on the kind or purpose of a plan. */
export function getSharedDefaults({
  profile,
  burden,
  normalResult,
}: PlanningBasis): Pick<PlanningValues, SharedKey> {
  const filledVolumeM3 = profile.innerVolumeM3 * (1 - planDefaults.emptyVolumeFraction);
  const cokePerChargeT = (normalResult.cokeKgPerThm * normalResult.hmPerChargeT) / KG_PER_TONNE;
  return {
    ...planDefaults.shared,
    cokeDensityTPerM3: fitDefault(PLAN_INPUTS.cokeDensityTPerM3, calculateFuelDensity(burden)),
    cokePerChargeT: fitDefault(PLAN_INPUTS.cokePerChargeT, cokePerChargeT),
    stocklineDepthM: fitDefault(
      PLAN_INPUTS.stocklineDepthM,
      calculateInnerHeight(profile) - solveElevation(profile, filledVolumeM3),
    ),
    ladleCapacityT: roundToStep(interpolateTable(LADLE_CAPACITY_T, profile.innerVolumeM3), 5),
  };
}
