import { buildRecord } from '@/lib/core/records';

export const SLAG_OXIDES = ['cao', 'sio2', 'al2o3', 'mgo'] as const;
export type SlagOxide = (typeof SLAG_OXIDES)[number];

/** The four main oxides, as masses or as mass per cent. */
export type SlagOxides = Record<SlagOxide, number>;

export function sumOxides(oxides: SlagOxides): number {
  return oxides.cao + oxides.sio2 + oxides.al2o3 + oxides.mgo;
}

/** Scales `oxides` so that they sum to `totalPct`. */
export function normalizeOxides(oxides: SlagOxides, totalPct = 100): SlagOxides {
  const scale = totalPct / sumOxides(oxides);
  return buildRecord(SLAG_OXIDES, (oxide) => oxides[oxide] * scale);
}

/** B2 = CaO / SiO2. */
export function calculateB2(oxides: SlagOxides): number {
  return oxides.cao / oxides.sio2;
}

/** B4 = (CaO + MgO) / (SiO2 + Al2O3). */
export function calculateB4(oxides: SlagOxides): number {
  return (oxides.cao + oxides.mgo) / (oxides.sio2 + oxides.al2o3);
}
