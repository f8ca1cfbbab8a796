import type { RepairScope } from '@/lib/engine/projects/repairs/estimateRepairCost';
import type { FacilityType } from '@/lib/engine/projects/studies/facilityTypes';
import {
  CAST_HOUSE_TEMPLATES,
  GAS_CLEANING_TEMPLATES,
} from '@/lib/features/projects/repairs/templates/auxiliaryTemplates';
import {
  FURNACE_TEMPLATES,
  STOVE_TEMPLATES,
} from '@/lib/features/projects/repairs/templates/furnaceTemplates';
import {
  COKE_TEMPLATES,
  PELLET_TEMPLATES,
  SINTER_TEMPLATES,
} from '@/lib/features/projects/repairs/templates/plantTemplates';
import type { UnitTemplates } from '@/lib/features/projects/repairs/templates/repairTemplate';
import {
  POWER_TEMPLATES,
  WATER_TEMPLATES,
  YARD_TEMPLATES,
} from '@/lib/features/projects/repairs/templates/utilityTemplates';

interface RepairUnit {
  /** What its capacity and its lost production are measured in. */
  product: string;
  capacityMtpa: number;
  operatingDays: number;
  templates: UnitTemplates;
}

const HOT_METAL = { product: 'Hot metal', capacityMtpa: 2, operatingDays: 350 };

/** The repairable units, in display order. */
export const REPAIR_UNITS: Record<FacilityType, RepairUnit> = {
  blastFurnace: { ...HOT_METAL, templates: FURNACE_TEMPLATES },
  stoves: { ...HOT_METAL, templates: STOVE_TEMPLATES },
  gasCleaning: { ...HOT_METAL, templates: GAS_CLEANING_TEMPLATES },
  castHouse: { ...HOT_METAL, templates: CAST_HOUSE_TEMPLATES },
  sinterPlant: { product: 'Sinter', capacityMtpa: 2, operatingDays: 330, templates: SINTER_TEMPLATES },
  pelletPlant: { product: 'Pellet', capacityMtpa: 2, operatingDays: 330, templates: PELLET_TEMPLATES },
  cokeOvens: { product: 'Coke', capacityMtpa: 0.8, operatingDays: 365, templates: COKE_TEMPLATES },
  rawMaterialYard: { ...HOT_METAL, templates: YARD_TEMPLATES },
  powerPlant: { ...HOT_METAL, templates: POWER_TEMPLATES },
  waterTreatment: { ...HOT_METAL, templates: WATER_TEMPLATES },
};

export const SCOPE_LABELS: Record<RepairScope, string> = {
  repair: 'Repair',
  revamp: 'Revamp',
  rebuild: 'Rebuild',
};
