import { createFailure, createSuccess, type Result } from '@/lib/core/result';
import {
  calculateHeatBalance,
  type HeatBalanceInputs,
} from '@/lib/engine/furnace/heat-balance/calculateHeatBalance';
import type { FurnaceModel } from '@/lib/engine/plants/carbon/applyMeasures';
import type { CarbonFactors } from '@/lib/engine/plants/carbon/carbonSite';
import { createSampleFurnace } from '@/lib/features/furnace/burden/addFurnace';
import { resolveBurdenInputs } from '@/lib/features/furnace/burden/resolveBurdenInputs';
import {
  addOreDefaults,
  DEFAULT_HEAT_BALANCE_CONDITIONS,
  resolveBlastInputs,
} from '@/lib/features/furnace/heat-balance/resolveBlastInputs';
import type { SqlConnection } from '@/lib/storage/database';
import { readBlastSettings } from '@/lib/storage/tables/furnace/blastSettings';
import { findFurnaceBurden } from '@/lib/storage/tables/furnace/burdens';

export interface ModelSource {
  /** The linked furnace's name, or null for the default furnace. */
  furnaceName: string | null;
  inputs: HeatBalanceInputs;
}

export function createDefaultModelSource(): ModelSource {
  const burden = resolveBurdenInputs(createSampleFurnace());
  const materials = burden.materials.map(addOreDefaults);
  return {
    furnaceName: null,
    inputs: { burden: { ...burden, materials }, conditions: DEFAULT_HEAT_BALANCE_CONDITIONS },
  };
}

/** Returns the heat balance inputs of the linked furnace, or those of the default furnace when there is none. */
export async function findModelSource(
  connection: SqlConnection,
  furnaceId: string | null,
): Promise<ModelSource> {
  const furnaceBurden = furnaceId === null ? null : await findFurnaceBurden(connection, furnaceId);
  if (!furnaceBurden) return createDefaultModelSource();
  const settings = await readBlastSettings(connection, furnaceBurden.furnace.id);
  return { furnaceName: furnaceBurden.furnace.name, inputs: resolveBlastInputs(furnaceBurden, settings) };
}

/**
 * Solves the heat balance of `source` with the carbon contents in `factors`, so that the coke which
 * coal replaces agrees with the carbon balance. A failure holds the message for the user.
 */
export function createFurnaceModel(
  source: ModelSource,
  factors: CarbonFactors,
): Result<FurnaceModel, string> {
  const { burden, conditions } = source.inputs;
  const inputs = {
    conditions,
    burden: {
      ...burden,
      coal: { ...burden.coal, c: factors.injectedCoalCarbonPct },
      materials: burden.materials.map((material) =>
        material.type === 'coke' || material.type === 'nutCoke'
          ? { ...material, c: factors.cokeCarbonPct }
          : material,
      ),
    },
  };
  const result = calculateHeatBalance(inputs);
  if (result.isOk) return createSuccess({ inputs, result: result.value });
  const furnaceHint =
    source.furnaceName === null ? '' : `, and the burden and blast of ${source.furnaceName}`;
  return createFailure(
    `The heat balance has no solution. Check the carbon in coke and coal under Emission factors${furnaceHint}.`,
  );
}
