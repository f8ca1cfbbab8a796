import type { Analysis, MaterialType } from '@/lib/engine/furnace/burden/materials';
import type { FurnaceKind } from '@/lib/storage/tables/furnace/furnaces';
import burdenDefaults from './burdenDefaults.json';

/** What a kind of furnace changes in `burdenDefaults.json`. Evidence level: practice. */
interface KindDefaults {
  chargedTypes: readonly MaterialType[];
  stockedTypes: readonly MaterialType[];
  /** The weights at the reference volume. Fuel and flux are from the heat and flux balances. */
  chargeKg?: Partial<Record<MaterialType, number>>;
  materials?: Partial<Record<MaterialType, Partial<Analysis>>>;
  inputs?: Partial<typeof burdenDefaults.inputs>;
  bands?: Partial<typeof burdenDefaults.bands>;
  ratioBand?: { greenMin: number; greenMax: number };
  minorBands?: Partial<typeof burdenDefaults.minorBands>;
  fluxTargets?: Partial<typeof burdenDefaults.fluxTargets>;
}

export const KIND_DEFAULTS: Record<FurnaceKind, KindDefaults> = {
  sinterCoal: {
    chargedTypes: ['sinter', 'pellet', 'ore', 'coke', 'dolomite', 'quartzite'],
    stockedTypes: ['limestone'],
  },
  pelletGas: {
    chargedTypes: ['pellet', 'coke', 'limestone', 'quartzite'],
    stockedTypes: ['dolomite'],
    chargeKg: { pellet: 62_000, coke: 19_060, limestone: 2950, quartzite: 260, sinter: 8000 },
    materials: { pellet: { fe: 61.5, sio2: 4.2, al2o3: 0.3, cao: 4, mgo: 1.1 } },
    inputs: { coalKgPerThm: 0, naturalGasKgPerThm: 70 },
  },
  charcoal: {
    chargedTypes: ['ore', 'charcoal', 'limestone'],
    stockedTypes: ['dolomite', 'quartzite'],
    chargeKg: {
      ore: 18_480,
      charcoal: 8310,
      limestone: 840,
      sinter: 4000,
      pellet: 4000,
      coke: 1000,
      nutCoke: 500,
      dolomite: 200,
      quartzite: 200,
      scrap: 600,
      hbi: 600,
    },
    materials: { ore: { fe: 65, sio2: 3.8, al2o3: 1.5, cao: 0.1, mgo: 0.1 } },
    inputs: { coalKgPerThm: 0 },
    bands: {
      b2Min: 0.7,
      b2Max: 1,
      al2o3GreenMax: 20,
      al2o3AmberMax: 23,
      mgoMin: 2,
      mgoMax: 8,
      fuelMinKgPerThm: 550,
      fuelMaxKgPerThm: 700,
    },
    ratioBand: { greenMin: 0.1, greenMax: 0.55 },
    minorBands: { alkaliLoadGreenMax: 5, alkaliLoadAmberMax: 7 },
    fluxTargets: { b2: 0.85, mgoPct: 3.5 },
  },
};
