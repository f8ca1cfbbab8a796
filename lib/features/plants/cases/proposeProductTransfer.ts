import { roundToDecimals } from '@/lib/core/arithmetic';
import { buildRecord } from '@/lib/core/records';
import { createFailure, createSuccess, type Result } from '@/lib/core/result';
import type { Advice, TableData } from '@/lib/display/figures';
import { ANALYSIS_KEYS, MINOR_KEYS } from '@/lib/engine/furnace/burden/materials';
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
import { FULL_MATERIAL_INPUTS } from '@/lib/features/furnace/burden/minorInputs';
import { resolveMaterial } from '@/lib/features/furnace/burden/resolveMaterial';
import { getOreDefaults } from '@/lib/features/furnace/heat-balance/resolveBlastInputs';
import type { FurnaceBurden } from '@/lib/storage/tables/furnace/burdens';
import type { Material } from '@/lib/storage/tables/furnace/materials';
import type { PlantCase } from '@/lib/storage/tables/plants/plantCases';
import { evaluatePlantCase } from './evaluatePlantCase';

const FEO_DECIMALS = 2;

/** The inherited fields describe `proposedBurden`. */
interface ProductTransfer extends BurdenEvaluation {
  proposedBurden: FurnaceBurden;
  isChanged: boolean;
  analysisTable: TableData;
  resultTable: TableData;
  advice: Advice[];
}

/**
 * Returns the burden in which `material` has the product analysis of `plantCase`, dated `analyzedOn`, with the effect on
 * the slag. The weight and moisture of `material` stay. Slag overrides describe the old burden and are cleared.
 */
export function proposeProductTransfer(
  plantCase: PlantCase,
  furnaceBurden: FurnaceBurden,
  material: Material,
  analyzedOn: string,
): Result<ProductTransfer, string> {
  const plantResults = evaluatePlantCase(plantCase);
  if (!plantResults.isOk) return plantResults;
  const { productAnalysis } = plantResults.value;
  const current = evaluateBurden(furnaceBurden);
  if (!current.isOk) return createFailure(`Correct this furnace’s burden first. ${current.error}`);

  const keys = [...ANALYSIS_KEYS, ...MINOR_KEYS].filter((key) => key in productAnalysis);
  const analysis = buildRecord(keys, (key) =>
    roundToDecimals(productAnalysis[key] ?? 0, FULL_MATERIAL_INPUTS[key].decimals),
  );
  const feo = productAnalysis.feo ?? material.feo;
  const proposedBurden = clearSlagOverrides({
    ...furnaceBurden,
    materials: furnaceBurden.materials.map((entry) =>
      entry.id === material.id ? { ...entry, ...analysis, feo, analyzedOn } : entry,
    ),
  });
  const proposed = evaluateBurden(proposedBurden);
  if (!proposed.isOk) return proposed;

  const isChanged = feo !== material.feo || keys.some((key) => material[key] !== analysis[key]);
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
  const oldFeo = material.feo ?? getOreDefaults(material.type, furnaceBurden.furnace.kind).feo;
  const feoRows = feo === null ? [] : [['FeO', ...formatChange(oldFeo, feo, FEO_DECIMALS)]];
  const oldAnalysis = resolveMaterial(material, furnaceBurden.furnace);
  return createSuccess({
    ...proposed.value,
    proposedBurden,
    isChanged,
    analysisTable: {
      columns: listChangeColumns('Dry, %'),
      rows: [
        ...keys.map((key) => [
          FULL_MATERIAL_INPUTS[key].label,
          ...formatChange(oldAnalysis[key], analysis[key], FULL_MATERIAL_INPUTS[key].decimals),
        ]),
        ...feoRows,
      ],
    },
    resultTable: buildResultChangeTable(current.value.result, proposed.value.result),
    advice,
  });
}
