import { buildRecord } from '@/lib/core/records';
import { RADIAL_ZONES, type RadialZone } from '@/lib/engine/furnace/charging/calculatePermeability';
import chargingDefaults from '@/lib/features/furnace/charging/chargingDefaults.json';
import { ZONE_LABELS } from '@/lib/features/furnace/charging/describeCharging';
import type { InputDefinition, InputDefinitions } from '@/lib/inputs/inputDefinition';

export const SIZE_INDEX_INPUT: InputDefinition = {
  label: 'Size index',
  unit: 'mm',
  min: 1,
  max: 120,
  decimals: 0,
  defaultValue: 'Coke 40, flux 25, lump ore 18, sinter 13 and pellet 11 mm',
  aliases: ['Mean size', 'MPS'],
  help: {
    meaning: 'The mean particle size of a material as it is charged.',
    source:
      'The sieve analysis after the stockhouse screens. Use the harmonic mean if you have it, since fines set the resistance.',
    effect: 'The permeability index and the gas resistance: halving the size doubles the resistance.',
  },
};

function defineTargetInput(zone: RadialZone, limit: 'min' | 'max'): InputDefinition {
  const { bellless, bell } = chargingDefaults.targetMultiples;
  return {
    label: `${ZONE_LABELS[zone]} ${limit === 'min' ? 'from' : 'up to'}`,
    unit: 'mm',
    min: 0,
    max: 170,
    decimals: 1,
    defaultValue: `${bellless[zone][limit]} times the index of the whole charge, or ${bell[zone][limit]} times with a bell top`,
    help: {
      meaning: `The ${limit === 'min' ? 'lowest' : 'highest'} permeability index of the ${zone} zone that is on target.`,
      source: 'The index of a matrix with which this furnace ran well.',
      effect: 'The status of the zone, its advice and the suggested matrix.',
    },
  };
}

export const TARGET_INPUTS: Record<RadialZone, InputDefinitions<'min' | 'max'>> = buildRecord(
  RADIAL_ZONES,
  (zone) => ({
    min: defineTargetInput(zone, 'min'),
    max: defineTargetInput(zone, 'max'),
  }),
);
