import type { SiteLayout } from '@/lib/engine/projects/studies/calculateSiteLayout';
import { createSampleFurnace } from '@/lib/features/furnace/burden/addFurnace';
import {
  evaluateFurnaceCharging,
  type ChargingEvaluation,
} from '@/lib/features/furnace/charging/evaluateCharging';
import {
  createSampleInterior,
  type InteriorEvaluation,
} from '@/lib/features/furnace/interior/evaluateInterior';
import { createProject } from '@/lib/features/projects/studies/editProject';
import { evaluateProject } from '@/lib/features/projects/studies/evaluateProject';
import { matrixSettingsSchema } from '@/lib/storage/tables/furnace/chargingMatrices';

/** The narration quotes this capacity, at which a site has all ten facilities. */
const SITE_CAPACITY_MTPA = 3;

export interface TourModels {
  layout: SiteLayout;
  charging: ChargingEvaluation;
  interior: InteriorEvaluation;
}

/** Returns the data of every tour scene. It needs no stored record and no Premium. */
export function createTourModels(): TourModels {
  const study = evaluateProject(createProject('Tour', SITE_CAPACITY_MTPA));
  const layout = study.isOk ? study.value.layout : study;
  if (!layout.isOk) throw new Error(`A ${SITE_CAPACITY_MTPA} Mt/y project has no layout: ${layout.error}`);
  return {
    layout: layout.value,
    charging: evaluateFurnaceCharging(createSampleFurnace(), matrixSettingsSchema.parse({})),
    interior: createSampleInterior(),
  };
}
