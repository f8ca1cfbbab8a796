import { roundToDecimals } from '@/lib/core/arithmetic';
import { buildRecord } from '@/lib/core/records';
import { createFailure, createSuccess, type Result } from '@/lib/core/result';
import type { Advice, TableData } from '@/lib/display/figures';
import { ANALYSIS_KEYS } from '@/lib/engine/furnace/burden/materials';
import { listBurdenAdvice } from '@/lib/features/furnace/burden/burdenAdvice';
import {
  buildResultChangeTable,
  formatChange,
  listChangeColumns,
} from '@/lib/features/furnace/burden/burdenFigures';
import {
  clearSlagOverrides,
  evaluateBurden,
  type BurdenEvaluation,
} from '@/lib/features/furnace/burden/evaluateBurden';
import { MATERIAL_INPUTS } from '@/lib/features/furnace/burden/materialInputs';
import { resolveMaterial } from '@/lib/features/furnace/burden/resolveBurdenInputs';
import { getOreDefaults } from '@/lib/features/furnace/heat-balance/resolveBlastInputs';
import type { FurnaceBurden } from '@/lib/storage/tables/furnace/burdens';
import type { Material } from '@/lib/storage/tables/furnace/materials';
import type { PlantCase } from '@/lib/storage/tables/plants/plantCases';
import { evaluatePlantCase } from './evaluatePlantCase';

const ANALYSIS_DECIMALS = 2;

/** The inherited fields describe `proposedBurden`. */
interface ProductTransfer extends BurdenEvaluation {
  proposedBurden: FurnaceBurden;
  isChanged: boolean;
  analysisTable: TableData;
  resultTable: TableData;
  advice: Advice[];
}

/**
 * Returns the burden in which `material` has the product analysis of `plantCase`, with the effect on
 * the slag. The weight and moisture of `material` stay. Slag overrides describe the old burden and are cleared.
 */
export function proposeProductTransfer(
  plantCase: PlantCase,
  furnaceBurden: FurnaceBurden,
  material: Material,
): Result<ProductTransfer, string> {
  const plantResults = evaluatePlantCase(plantCase);
  if (!plantResults.isOk) return plantResults;
  const { productAnalysis } = plantResults.value;
  const current = evaluateBurden(furnaceBurden);
  if (!current.isOk) return createFailure(`Correct this furnace’s burden first. ${current.error}`);

  const analysis = buildRecord(ANALYSIS_KEYS, (key) =>
    roundToDecimals(productAnalysis[key], ANALYSIS_DECIMALS),
  );
  const feo = productAnalysis.feo ?? material.feo;
  const proposedBurden = clearSlagOverrides({
    ...furnaceBurden,
    materials: furnaceBurden.materials.map((entry) =>
      entry.id === material.id ? { ...entry, ...analysis, feo } : entry,
    ),
  });
  const proposed = evaluateBurden(proposedBurden);
  if (!proposed.isOk) return proposed;

  const isChanged = feo !== material.feo || ANALYSIS_KEYS.some((key) => material[key] !== analysis[key]);
  const advice = listBurdenAdvice(proposed.value);
  if (!isChanged) advice.push({ tone: 'info', text: `${material.name} already has this analysis.` });
  if (!material.isCharged) {
    advice.push({
      tone: 'info',
      text: `${material.name} is not in the charge, so the slag does not change yet.`,
    });
  }
  if (current.value.overriddenOxides.length > 0) {
    advice.push({
      tone: 'info',
      text: 'The slag analysis that you entered belongs to the old burden. Applying clears it.',
    });
  }
  const oldFeo = material.feo ?? getOreDefaults(material.type).feo;
  const feoRows = feo === null ? [] : [['FeO', ...formatChange(oldFeo, feo, ANALYSIS_DECIMALS)]];
  const oldAnalysis = resolveMaterial(material, furnaceBurden.furnace);
  return createSuccess({
    ...proposed.value,
    proposedBurden,
    isChanged,
    analysisTable: {
      columns: listChangeColumns('Dry, %'),
      rows: [
        ...ANALYSIS_KEYS.map((key) => [
          MATERIAL_INPUTS[key].label,
          ...formatChange(oldAnalysis[key], analysis[key], ANALYSIS_DECIMALS),
        ]),
        ...feoRows,
      ],
    },
    resultTable: buildResultChangeTable(current.value.result, proposed.value.result),
    advice,
  });
}
