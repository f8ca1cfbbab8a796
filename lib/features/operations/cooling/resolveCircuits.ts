import { roundToDecimals, sumBy } from '@/lib/core/arithmetic';
import { MM_PER_M } from '@/lib/core/constants';
import { buildRecord, getKeys } from '@/lib/core/records';
import { getDefaultCoolingLimits } from '@/lib/engine/operations/cooling/coolingLimits';
import { calculateZoneAreas, COOLING_ZONES, QUADRANTS } from '@/lib/engine/operations/cooling/coolingZones';
import { calculateRequiredFlow, type RequiredFlow } from '@/lib/engine/operations/cooling/heatLoad';
import type { CircuitModel } from '@/lib/engine/operations/cooling/measureCircuit';
import { resolveFurnaceProfile } from '@/lib/features/furnace/setup/resolveFurnaceProfile';
import type { InputValues } from '@/lib/inputs/inputDefinition';
import type { Furnace } from '@/lib/storage/tables/furnace/furnaces';
import type { CoolingCircuit, CoolingSettings } from '@/lib/storage/tables/operations/coolingSetup';
import { HEARTH_WALL_INPUT } from './coolingInputs';
import { compareNames } from './roundStatus';

export type CircuitDefaults = InputValues<keyof CoolingCircuit['inputs']>;

export interface ResolvedCircuit {
  circuit: CoolingCircuit;
  /** The defaults, with null for an input without a default. */
  defaults: CircuitDefaults;
  /** The entered values, and otherwise the defaults. */
  values: CircuitDefaults;
  model: CircuitModel;
}

/** What the defaults of a circuit follow from. */
export interface CoolingSetup {
  furnace: Furnace;
  settings: CoolingSettings;
  circuits: readonly CoolingCircuit[];
}

const DEFAULT_THERMOMETER_ERROR_C = 0.5;
const DEFAULT_TUYERE_LOAD_KW = 250;
/** The top of the usual rise of a hearth cooler, which has no rise limit. */
const HEARTH_ALLOWED_RISE_C = 1;
/** A smaller remainder of a quadrant says only that the profile and the entered areas disagree. */
const MIN_AREA_FRACTION = 0.05;

/** Returns an equal share of the area in the circuit's place that no entered area claims, or null if too little is left. */
function calculateDefaultArea(
  circuit: CoolingCircuit,
  circuits: readonly CoolingCircuit[],
  zoneAreaM2: number,
): number | null {
  const placeAreaM2 = zoneAreaM2 / (circuit.quadrant ? QUADRANTS.length : 1);
  const neighbors = circuits.filter(
    ({ id, zone, quadrant }) =>
      id !== circuit.id &&
      zone === circuit.zone &&
      (circuit.quadrant === null || quadrant === circuit.quadrant),
  );
  const claimedM2 = sumBy(
    neighbors,
    ({ inputs, quadrant }) =>
      inputs.areaM2 ?? (quadrant === circuit.quadrant ? 0 : zoneAreaM2 / QUADRANTS.length),
  );
  const sharerCount =
    1 +
    neighbors.filter(({ inputs, quadrant }) => inputs.areaM2 === null && quadrant === circuit.quadrant)
      .length;
  const remainderM2 = placeAreaM2 - claimedM2;
  return remainderM2 < MIN_AREA_FRACTION * placeAreaM2 ? null : roundToDecimals(remainderM2 / sharerCount, 1);
}

function compareCircuits(first: CoolingCircuit, second: CoolingCircuit): number {
  const getRank = ({ zone, quadrant }: CoolingCircuit): number =>
    COOLING_ZONES.indexOf(zone) * (QUADRANTS.length + 1) + (quadrant ? QUADRANTS.indexOf(quadrant) : -1);
  return getRank(first) - getRank(second) || compareNames(first, second);
}

/** Returns the circuits with their defaults and models, from the bottom of the furnace up. */
export function resolveCircuits({ furnace, settings, circuits }: CoolingSetup): ResolvedCircuit[] {
  const profile = resolveFurnaceProfile(furnace);
  const areas = calculateZoneAreas(profile, settings.inputs.hearthWallM ?? HEARTH_WALL_INPUT.defaultValue);
  const tuyereCircuitCount = circuits.filter(({ zone }) => zone === 'tuyeres').length;
  return [...circuits].sort(compareCircuits).map((circuit) => {
    const { zone, inputs } = circuit;
    const isTuyere = zone === 'tuyeres';
    const limits = getDefaultCoolingLimits(zone, circuit.cooler, circuit.isOpenCircuit);
    const defaults = {
      ...limits,
      areaM2: isTuyere ? null : calculateDefaultArea(circuit, circuits, areas[zone]),
      tuyereCount: isTuyere ? Math.max(1, Math.round(profile.tuyereCount / tuyereCircuitCount)) : null,
      pipeCount: null,
      boreMm: null,
      thermometerErrorC: DEFAULT_THERMOMETER_ERROR_C,
      designFluxKwPerM2: inputs.fluxAmberKwPerM2 ?? limits.fluxAmberKwPerM2,
      designTuyereKw: DEFAULT_TUYERE_LOAD_KW,
      allowedRiseC: inputs.riseAmberC ?? limits.riseAmberC ?? HEARTH_ALLOWED_RISE_C,
    };
    const values = buildRecord(getKeys(defaults), (key) => inputs[key] ?? defaults[key]);
    const { pipeCount, boreMm } = values;
    const model = {
      areaM2: isTuyere ? null : values.areaM2,
      pipes: pipeCount && boreMm ? { count: pipeCount, boreM: boreMm / MM_PER_M } : null,
      thermometerErrorC: inputs.thermometerErrorC ?? DEFAULT_THERMOMETER_ERROR_C,
      hasBodySensor: circuit.hasBodySensor,
      limits: buildRecord(getKeys(limits), (key) =>
        isTuyere && key.startsWith('flux') ? null : values[key],
      ),
    };
    return { circuit, defaults, values, model };
  });
}

/** Returns the design load in kW and the flow that it needs, or null while the area is unknown. */
export function calculateDesignFlow({
  circuit,
  values,
  model,
}: ResolvedCircuit): (RequiredFlow & { loadKw: number }) | null {
  const [intensity, size] =
    circuit.zone === 'tuyeres'
      ? [values.designTuyereKw, values.tuyereCount]
      : [values.designFluxKwPerM2, model.areaM2];
  if (intensity === null || size === null || values.allowedRiseC === null) return null;
  const loadKw = intensity * size;
  return {
    loadKw,
    ...calculateRequiredFlow(loadKw, values.allowedRiseC, model.pipes, model.limits.minVelocityMPerS),
  };
}
