import { getKeys } from '@/lib/core/records';

/** The oxides of an ash analysis: the constituent of the fuel that each gives, and its mass per unit of oxide. */
export const ASH_OXIDES = {
  ashSio2: { key: 'sio2', massFraction: 1 },
  ashAl2o3: { key: 'al2o3', massFraction: 1 },
  ashFe2o3: { key: 'fe', massFraction: 0.6994 },
  ashCao: { key: 'cao', massFraction: 1 },
  ashMgo: { key: 'mgo', massFraction: 1 },
  ashTio2: { key: 'tio2', massFraction: 1 },
  ashK2o: { key: 'k2o', massFraction: 1 },
  ashNa2o: { key: 'na2o', massFraction: 1 },
  ashP2o5: { key: 'p', massFraction: 0.4364 },
  ashMno: { key: 'mn', massFraction: 0.7745 },
} as const;

export type AshOxideKey = keyof typeof ASH_OXIDES;

export const ASH_OXIDE_KEYS = getKeys(ASH_OXIDES);

/** `ash` and `volatileMatter` are per cent of the dry fuel, and the oxides per cent of its ash. */
export const PROXIMATE_KEYS = ['ash', 'volatileMatter', ...ASH_OXIDE_KEYS] as const;

export type ProximateKey = (typeof PROXIMATE_KEYS)[number];

export type ProximateAnalysis = Record<ProximateKey, number>;

/** Returns `ashOxidePct` of an ash as its constituent in per cent of a fuel with `ashPct` ash. */
export function convertAshOxide(oxide: AshOxideKey, ashOxidePct: number, ashPct: number): number {
  return (ashOxidePct * ASH_OXIDES[oxide].massFraction * ashPct) / 100;
}

/** Fixed carbon = 100 − ash − volatile matter, in per cent of the dry fuel. */
export function calculateFixedCarbon({
  ash,
  volatileMatter,
}: Pick<ProximateAnalysis, 'ash' | 'volatileMatter'>): number {
  return Math.max(0, 100 - ash - volatileMatter);
}
