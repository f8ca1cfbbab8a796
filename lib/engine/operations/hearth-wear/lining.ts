/** Conductivity k = `k0` + `k1` × T, in W/(m·K) with T in °C. */
export interface Conductivity {
  k0: number;
  k1: number;
}

export const LINING_MATERIALS = [
  'ordinaryCarbon',
  'microporeCarbon',
  'supermicroporeCarbon',
  'semiGraphite',
  'graphite',
  'carbonRamming',
  'ceramicCup',
  'mullite',
] as const;
export type LiningMaterial = (typeof LINING_MATERIALS)[number];

/** Evidence level: practice. */
export const MATERIAL_PROPERTIES: Record<LiningMaterial, Conductivity & { isCarbon: boolean }> = {
  ordinaryCarbon: { k0: 6, k1: 0.004, isCarbon: true },
  microporeCarbon: { k0: 12, k1: 0.004, isCarbon: true },
  supermicroporeCarbon: { k0: 18, k1: 0, isCarbon: true },
  semiGraphite: { k0: 45, k1: -0.012, isCarbon: true },
  graphite: { k0: 120, k1: -0.06, isCarbon: true },
  carbonRamming: { k0: 12, k1: 0, isCarbon: true },
  ceramicCup: { k0: 3.5, k1: 0, isCarbon: false },
  mullite: { k0: 1.8, k1: 0, isCarbon: false },
};
export const SKULL_CONDUCTIVITY: Conductivity = { k0: 2, k1: 0 };

export interface LiningLayer extends Conductivity {
  /** The depth of the layer's hot face. */
  endDepthM: number;
}

/** Every depth is in metres from the carbon's cold face. */
export interface Lining {
  /** The radius of a wall's cold face. Null for the flat bottom. */
  radiusM: number | null;
  /** The layers, from the cold face inward. Conduction treats the last one as unbounded. */
  layers: readonly LiningLayer[];
}

/** Returns the flat-wall distance that conducts like `depthM` of the curved wall. */
export function convertToFlatDistance(depthM: number, radiusM: number | null): number {
  return radiusM === null ? depthM : radiusM * Math.log(radiusM / (radiusM - depthM));
}

export function convertToDepth(flatDistanceM: number, radiusM: number | null): number {
  return radiusM === null ? flatDistanceM : radiusM * (1 - Math.exp(-flatDistanceM / radiusM));
}

export function findLayerIndex({ layers }: Lining, depthM: number): number {
  let index = 0;
  while (index < layers.length - 1 && depthM > layers[index].endDepthM) index += 1;
  return index;
}

/** Returns `lining` with a layer of `conductivity` in place of everything beyond `depthM`. */
export function replaceLiningBeyond(lining: Lining, depthM: number, conductivity: Conductivity): Lining {
  const index = findLayerIndex(lining, depthM);
  const cutLayer = { ...lining.layers[index], endDepthM: depthM };
  return {
    ...lining,
    layers: [...lining.layers.slice(0, index), cutLayer, { ...conductivity, endDepthM: Infinity }],
  };
}
