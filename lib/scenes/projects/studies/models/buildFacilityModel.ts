import type { FacilitySize, FacilityType } from '@/lib/engine/projects/studies/facilityTypes';
import { buildCastHouseModel } from './buildCastHouseModel';
import { buildCokeModel } from './buildCokeModel';
import { buildFurnaceModel } from './buildFurnaceModel';
import { buildGasCleaningModel } from './buildGasCleaningModel';
import { buildPelletModel } from './buildPelletModel';
import { buildPowerModel } from './buildPowerModel';
import { buildSinterModel } from './buildSinterModel';
import { buildStovesModel } from './buildStovesModel';
import { buildWaterModel } from './buildWaterModel';
import { buildYardModel } from './buildYardModel';
import type { FacilityModel } from './facilityModel';

const MODEL_BUILDERS: Record<FacilityType, (facility: FacilitySize) => FacilityModel> = {
  rawMaterialYard: buildYardModel,
  sinterPlant: buildSinterModel,
  pelletPlant: buildPelletModel,
  cokeOvens: buildCokeModel,
  blastFurnace: buildFurnaceModel,
  stoves: buildStovesModel,
  gasCleaning: buildGasCleaningModel,
  castHouse: buildCastHouseModel,
  powerPlant: buildPowerModel,
  waterTreatment: buildWaterModel,
};

export function buildFacilityModel(facility: FacilitySize): FacilityModel {
  return MODEL_BUILDERS[facility.type](facility);
}
