/** Columns that are recognized so that Fe can be derived from them. None is ever read as Fe. */
export const IRON_OXIDES = {
  ferricOxide: { label: 'Fe₂O₃', unit: '%', aliases: ['Ferric oxide'], feFraction: 0.6994 },
  /** All the iron expressed as Fe₂O₃, so FeO is already part of it. */
  totalFerricOxide: {
    label: 'Total Fe₂O₃',
    unit: '%',
    aliases: ['TFe2O3', 'Fe2O3 T', 'Fe2O3 tot', 'Fe2O3 total', 'Total iron as Fe2O3', 'Total Fe as Fe2O3'],
    feFraction: 0.6994,
  },
  ferrousOxide: { label: 'FeO', unit: '%', aliases: ['Ferrous oxide'], feFraction: 0.7773 },
} as const;

export type IronOxide = keyof typeof IRON_OXIDES;

export function isIronOxide(key: string): key is IronOxide {
  return Object.hasOwn(IRON_OXIDES, key);
}
