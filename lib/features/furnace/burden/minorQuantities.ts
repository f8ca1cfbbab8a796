import type { MinorKey } from '@/lib/engine/furnace/burden/materials';
import type { InputRange } from '@/lib/inputs/inputDefinition';

export const METAL_CHECK_KEYS = ['p', 's', 'mn', 'ti'] as const;

export const LOAD_CHECK_KEYS = ['sLoad', 'alkaliLoad', 'znLoad', 'tio2Load'] as const;

export type MinorCheckKey = (typeof METAL_CHECK_KEYS)[number] | (typeof LOAD_CHECK_KEYS)[number];

interface MinorQuantityFormat extends InputRange {
  label: string;
  shortLabel: string;
  /** Lower case, for use inside a sentence. */
  description: string;
  /** The constituents of a material that it comes from. */
  sourceKeys: readonly MinorKey[];
}

const METAL = { unit: '%', min: 0, decimals: 3 } as const;

const LOAD = { unit: 'kg/t', min: 0, decimals: 1 } as const;

export const MINOR_QUANTITIES: Record<MinorCheckKey, MinorQuantityFormat> = {
  p: {
    ...METAL,
    max: 3,
    label: 'Phosphorus',
    shortLabel: 'P',
    description: 'hot metal phosphorus',
    sourceKeys: ['p'],
  },
  s: {
    ...METAL,
    max: 0.5,
    label: 'Sulphur',
    shortLabel: 'S',
    description: 'hot metal sulphur',
    sourceKeys: ['s'],
  },
  mn: {
    ...METAL,
    max: 10,
    decimals: 2,
    label: 'Manganese',
    shortLabel: 'Mn',
    description: 'hot metal manganese',
    sourceKeys: ['mn'],
  },
  ti: {
    ...METAL,
    max: 2,
    label: 'Titanium',
    shortLabel: 'Ti',
    description: 'hot metal titanium',
    sourceKeys: ['tio2'],
  },
  sLoad: {
    ...LOAD,
    max: 30,
    label: 'Sulphur load',
    shortLabel: 'S load',
    description: 'sulphur load',
    sourceKeys: ['s'],
  },
  alkaliLoad: {
    ...LOAD,
    max: 30,
    label: 'Alkali load',
    shortLabel: 'Alkali',
    description: 'load of K₂O and Na₂O',
    sourceKeys: ['k2o', 'na2o'],
  },
  znLoad: {
    ...LOAD,
    max: 10,
    decimals: 2,
    label: 'Zinc load',
    shortLabel: 'Zinc',
    description: 'zinc load',
    sourceKeys: ['zn'],
  },
  tio2Load: {
    ...LOAD,
    max: 300,
    label: 'TiO₂ load',
    shortLabel: 'TiO₂',
    description: 'TiO₂ load',
    sourceKeys: ['tio2'],
  },
};
