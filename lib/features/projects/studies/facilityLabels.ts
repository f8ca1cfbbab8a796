import type { FacilityType } from '@/lib/engine/projects/studies/facilityTypes';

interface FacilityLabel {
  name: string;
  shortName: string;
  /** What is counted, in the singular and plural. */
  unitNames: [string, string];
}

export const FACILITY_LABELS: Record<FacilityType, FacilityLabel> = {
  rawMaterialYard: { name: 'Raw material yard', shortName: 'Yard', unitNames: ['bed', 'beds'] },
  sinterPlant: { name: 'Sinter plant', shortName: 'Sinter', unitNames: ['strand', 'strands'] },
  pelletPlant: { name: 'Pellet plant', shortName: 'Pellet', unitNames: ['grate', 'grates'] },
  cokeOvens: { name: 'Coke ovens', shortName: 'Coke', unitNames: ['battery', 'batteries'] },
  blastFurnace: { name: 'Blast furnace', shortName: 'Furnace', unitNames: ['furnace', 'furnaces'] },
  stoves: { name: 'Stoves and blower', shortName: 'Stoves', unitNames: ['set', 'sets'] },
  gasCleaning: { name: 'Gas cleaning', shortName: 'Gas', unitNames: ['line', 'lines'] },
  castHouse: { name: 'Cast house', shortName: 'Casting', unitNames: ['cast house', 'cast houses'] },
  powerPlant: { name: 'Power plant', shortName: 'Power', unitNames: ['generator', 'generators'] },
  waterTreatment: { name: 'Water treatment', shortName: 'Water', unitNames: ['stream', 'streams'] },
};
