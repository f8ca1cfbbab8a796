import { getKeys } from '@/lib/core/records';
import type { CoolerType } from '@/lib/engine/operations/cooling/coolingLimits';
import { COOLING_ZONES, QUADRANTS, type CoolingZone } from '@/lib/engine/operations/cooling/coolingZones';
import { createId } from '@/lib/storage/createId';
import { circuitInputsSchema, type CoolingCircuit } from '@/lib/storage/tables/operations/coolingSetup';
import { createItemKey } from '@/lib/storage/tables/operations/roundRecords';
import { formatPlace } from './coolingLabels';
import type { ResolvedCircuit } from './resolveCircuits';

export const WALL_COOLERS: readonly CoolerType[] = [
  'castIronStave',
  'copperStave',
  'copperPlates',
  'jacket',
  'spray',
];

export interface LayoutChoices {
  /** The cooler type of the bosh, belly and lower stack. */
  lowerCooler: CoolerType;
  /** The cooler type of the middle and upper stack. */
  upperCooler: CoolerType;
  hasQuadrants: boolean;
  isOpenCircuit: boolean;
}

/** Returns the coolers that `zone` can have. The first is the usual one. */
export function listZoneCoolers(zone: CoolingZone): readonly CoolerType[] {
  if (zone === 'tuyeres') return ['tuyere'];
  if (zone === 'bottom') return ['hearthCooler'];
  return zone === 'hearthWall' ? ['hearthCooler', 'jacket', 'spray'] : WALL_COOLERS;
}

export function createCircuit(furnaceId: string, fields: Partial<CoolingCircuit> = {}): CoolingCircuit {
  return {
    id: createId(),
    furnaceId,
    key: createItemKey(),
    name: '',
    tags: {},
    zone: 'bosh',
    quadrant: null,
    cooler: 'castIronStave',
    isOpenCircuit: false,
    hasBodySensor: false,
    isIsolated: false,
    inputs: circuitInputsSchema.parse({}),
    ...fields,
  };
}

/** Returns a circuit for every zone, or for each quadrant of it. Two phones that make a layout make the same records. */
export function createCircuitLayout(furnaceId: string, choices: LayoutChoices): CoolingCircuit[] {
  const { lowerCooler, upperCooler, hasQuadrants, isOpenCircuit } = choices;
  return COOLING_ZONES.flatMap((zone, zoneIndex) => {
    const coolers = listZoneCoolers(zone);
    const wallCooler = zone === 'middleStack' || zone === 'upperStack' ? upperCooler : lowerCooler;
    const cooler = coolers === WALL_COOLERS ? wallCooler : coolers[0];
    const quadrants = hasQuadrants && zone !== 'bottom' && zone !== 'tuyeres' ? QUADRANTS : [null];
    return quadrants.map((quadrant) => {
      const key = `z${zoneIndex}${quadrant?.[0] ?? ''}`;
      return createCircuit(furnaceId, {
        id: `${furnaceId}/${key}`,
        key,
        name: formatPlace(zone, quadrant),
        zone,
        quadrant,
        cooler,
        isOpenCircuit,
      });
    });
  });
}

/** Returns `target` with the cooler, pipes, thermometers and limits of `source`. Its place and size stay. */
export function copyCircuitDesign(source: CoolingCircuit, target: CoolingCircuit): CoolingCircuit {
  const { cooler, isOpenCircuit, hasBodySensor } = source;
  const { areaM2, tuyereCount } = target.inputs;
  return {
    ...target,
    cooler,
    isOpenCircuit,
    hasBodySensor,
    inputs: { ...source.inputs, areaM2, tuyereCount },
  };
}

/** Returns the message for values of a circuit that contradict each other, or null. */
export function findCircuitConflict({ values }: ResolvedCircuit): string | null {
  if ((values.pipeCount === null) !== (values.boreMm === null))
    return 'Enter both the pipes and their bore, or neither.';
  const limitPairs = {
    flux: [values.fluxAmberKwPerM2, values.fluxRedKwPerM2],
    body: [values.bodyAmberC, values.bodyRedC],
    rise: [values.riseAmberC, values.riseRedC],
  };
  const name = getKeys(limitPairs).find(
    (key) => (limitPairs[key][0] ?? 0) > (limitPairs[key][1] ?? Infinity),
  );
  return name ? `The amber ${name} limit is above the red one.` : null;
}
