import { formatNumber } from '@/lib/display/formatNumber';
import type { Analysis, ChargeMaterial, MaterialType } from '@/lib/engine/furnace/burden/materials';
import { MATERIAL_INPUTS } from './materialInputs';

const MAIN_CONSTITUENTS: Record<MaterialType, (keyof Analysis)[]> = {
  sinter: ['fe', 'cao', 'al2o3'],
  pellet: ['fe', 'sio2', 'al2o3'],
  ore: ['fe', 'sio2', 'al2o3'],
  coke: ['c', 'sio2', 'al2o3'],
  nutCoke: ['c', 'sio2', 'al2o3'],
  charcoal: ['c', 'sio2', 'cao'],
  scrap: ['fe', 'sio2', 'c'],
  hbi: ['fe', 'sio2', 'c'],
  limestone: ['cao', 'mgo'],
  dolomite: ['cao', 'mgo'],
  quartzite: ['sio2', 'al2o3'],
  other: ['fe', 'sio2', 'cao'],
};

export function getMainConstituents(type: MaterialType): readonly (keyof Analysis)[] {
  return MAIN_CONSTITUENTS[type];
}

/** Returns the main constituents of `material`, such as "Fe 55.5 · CaO 10.2 · Al₂O₃ 2.7". */
export function describeMaterial(material: ChargeMaterial, maxCount = Infinity): string {
  return MAIN_CONSTITUENTS[material.type]
    .slice(0, maxCount)
    .map((key) => `${MATERIAL_INPUTS[key].label}\u00A0${formatNumber(material[key], 1)}`)
    .join(' · ');
}
