import { buildFlowDiagram } from '@/lib/charts/buildFlowDiagram';
import { getKeys } from '@/lib/core/records';
import { formatNumber, MISSING_VALUE_TEXT } from '@/lib/display/formatNumber';
import { describeRangeCheck } from '@/lib/display/rangeCheck';
import { FEED_MINOR_KEYS } from '@/lib/engine/plants/cases/solveFeedMix';
import { buildInputsSection } from '@/lib/reports/buildInputsSection';
import { buildMethodSection, type Report, type ReportSection } from '@/lib/reports/report';
import type { PlantCase, PlantMaterial, PlantMaterialKey } from '@/lib/storage/tables/plants/plantCases';
import { bindPlantInputs } from './bindPlantInputs';
import { PLANT_CATALOG } from './plantCatalog';
import { COAL_INPUTS, FEED_INPUTS, FEED_MINOR_INPUTS, SHARE_INPUT } from './plantMaterialInputs';
import { resolvePlantMaterial } from './plantMaterials';
import { PLANT_METHOD_NOTES } from './plantMethods';
import { listPlantAdvice, type PlantResults } from './plantResults';

const COLUMN_DEFINITIONS = {
  ...FEED_INPUTS,
  ...FEED_MINOR_INPUTS,
  ...COAL_INPUTS,
  sharePct: { ...SHARE_INPUT, label: 'Share' },
  loi: { ...FEED_INPUTS.loi, label: 'LOI' },
  moisture: { ...FEED_INPUTS.moisture, label: 'H₂O' },
};

function buildMaterialsSection(
  { plant, blend, additives }: PlantCase,
  title: string,
  keys: readonly PlantMaterialKey[],
): ReportSection {
  const buildRow = (material: PlantMaterial): string[] => {
    const resolved = resolvePlantMaterial(plant, material);
    const formatCell = (key: PlantMaterialKey): string =>
      key === 'sharePct' && additives.includes(material)
        ? MISSING_VALUE_TEXT
        : (material[key] === null ? '*' : '') + formatNumber(resolved[key], COLUMN_DEFINITIONS[key].decimals);
    return [material.name, ...keys.map(formatCell)];
  };
  return {
    kind: 'table',
    title: `${title} in % (* typical value)`,
    columns: [
      { label: 'Material', weight: 2 },
      ...keys.map((key) => ({ label: COLUMN_DEFINITIONS[key].label, isNumeric: true })),
    ],
    rows: [...blend, ...additives].map(buildRow),
  };
}

export function buildPlantReport(plantCase: PlantCase, results: PlantResults): Report {
  const { flowDiagram } = results;
  const isCoke = plantCase.plant === 'coke';
  return {
    title: PLANT_CATALOG[plantCase.plant].title,
    subject: plantCase.name,
    sections: [
      {
        kind: 'figures',
        title: 'Results',
        figures: [...results.headlineFigures, ...results.operatingFigures],
      },
      {
        kind: 'chart',
        title: flowDiagram.title,
        buildDrawing: (width) => buildFlowDiagram(flowDiagram, width),
      },
      { kind: 'figures', title: 'Checks', figures: results.checks.map(describeRangeCheck) },
      { kind: 'advice', title: 'Advice', items: listPlantAdvice(results) },
      { kind: 'figures', title: 'Product analysis, dry', figures: results.productFigures },
      { kind: 'table', title: results.balanceTitle, ...results.balanceTable },
      buildMaterialsSection(plantCase, 'Blend and analyses', [
        'sharePct',
        ...(isCoke ? getKeys(COAL_INPUTS) : getKeys(FEED_INPUTS)),
      ]),
      ...(isCoke ? [] : [buildMaterialsSection(plantCase, 'Minor elements', FEED_MINOR_KEYS)]),
      buildInputsSection(
        'Plant inputs',
        bindPlantInputs(plantCase, () => {}),
      ),
      buildMethodSection(PLANT_METHOD_NOTES[plantCase.plant]),
    ],
  };
}
