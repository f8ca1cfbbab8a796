import type { Plant, PlantMaterialType } from '@/lib/storage/tables/plants/plantCases';

interface PlantDescription {
  title: string;
  summary: string;
  introduction: string;
  /** Lower case, for use inside a sentence. */
  productName: string;
  blendTitle: string;
  caseName: string;
  /** The material types, from general to specific. The first is the default for an imported material. */
  blendTypes: readonly PlantMaterialType[];
  additiveTypes: readonly PlantMaterialType[];
}

export const PLANT_CATALOG: Record<Plant, PlantDescription> = {
  sinter: {
    title: 'Sinter plant',
    summary: 'Mix, flux, chemistry and strand output',
    introduction:
      'Set the ore blend and a target basicity. Get the flux, the sinter’s chemistry and the strand’s output.',
    productName: 'sinter',
    blendTitle: 'Ore blend',
    caseName: 'Sinter mix',
    blendTypes: [
      'oreFines',
      'hematite',
      'magnetite',
      'sinterFines',
      'millScale',
      'flueDust',
      'steelSlag',
      'burntLime',
    ],
    additiveTypes: ['limestone', 'dolomite', 'breeze'],
  },
  coke: {
    title: 'Coke ovens',
    summary: 'Coal blend, coke quality, gas and pushes',
    introduction:
      'Set the coal blend and the battery. Get the coke’s ash, sulphur and strength, the by-products and the output.',
    productName: 'coke',
    blendTitle: 'Coal blend',
    caseName: 'Coal blend',
    blendTypes: ['hardCoal', 'semiHardCoal', 'semiSoftCoal', 'lowVolatileCoal'],
    additiveTypes: [],
  },
  pellet: {
    title: 'Pellet plant',
    summary: 'Mix, binder, flux, fuel and grate output',
    introduction:
      'Set the feed, binder and a target basicity. Get the flux, the pellets’ chemistry, the fuel and the output.',
    productName: 'pellets',
    blendTitle: 'Ore blend',
    caseName: 'Pellet mix',
    blendTypes: ['hematite', 'magnetite', 'oreFines', 'millScale', 'flueDust'],
    additiveTypes: ['limestone', 'dolomite', 'bentonite', 'anthracite'],
  },
};

export const PLANT_MATERIAL_LABELS: Record<PlantMaterialType, string> = {
  oreFines: 'Ore fines',
  hematite: 'Hematite feed',
  magnetite: 'Magnetite feed',
  sinterFines: 'Stockhouse sinter fines',
  millScale: 'Mill scale',
  flueDust: 'Flue dust',
  steelSlag: 'Steel slag',
  burntLime: 'Burnt lime',
  limestone: 'Limestone',
  dolomite: 'Dolomite',
  breeze: 'Coke breeze',
  bentonite: 'Bentonite',
  anthracite: 'Anthracite',
  hardCoal: 'Hard coking coal',
  semiHardCoal: 'Semi-hard coal',
  semiSoftCoal: 'Semi-soft coal',
  lowVolatileCoal: 'Low-volatile coal',
};
