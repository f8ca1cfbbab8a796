import type { ReactElement } from 'react';
import { BlendImportButton } from '@/components/import/BlendImportButton';
import { checkFeedAnalysis } from '@/lib/features/plants/cases/checkFeedAnalysis';
import { createBlendMaterial } from '@/lib/features/plants/cases/createPlantCase';
import {
  PLANT_CATALOG,
  PLANT_MATERIAL_KEYWORDS,
  PLANT_MATERIAL_LABELS,
} from '@/lib/features/plants/cases/plantCatalog';
import { COAL_INPUTS, FEED_INPUTS, SHARE_INPUT } from '@/lib/features/plants/cases/plantMaterialInputs';
import {
  getPlantMaterialDefaults,
  MAX_BLEND_SIZE,
  resolvePlantMaterial,
} from '@/lib/features/plants/cases/plantMaterials';
import { findImplausibleInput } from '@/lib/inputs/plausibility';
import type { PlantMaterial, PlantMaterialType } from '@/lib/storage/tables/plants/plantCases';
import type { PlantEditor } from './usePlantEditor';

const COAL_COLUMNS = { ...COAL_INPUTS, sharePct: SHARE_INPUT };
const FEED_COLUMNS = { ...FEED_INPUTS, sharePct: SHARE_INPUT };

export function PlantBlendImport({ editor }: { editor: PlantEditor }): ReactElement {
  const { plant, blend } = editor.plantCase;
  const { blendTitle, blendTypes } = PLANT_CATALOG[plant];
  const commonProps = {
    title: blendTitle,
    rows: blend,
    weightKey: 'sharePct' as const,
    types: blendTypes
      .map((type) => ({
        value: type,
        label: PLANT_MATERIAL_LABELS[type],
        keywords: PLANT_MATERIAL_KEYWORDS[type] ?? [],
      }))
      .reverse(),
    maxRowCount: MAX_BLEND_SIZE,
    createRow: (name: string, type: PlantMaterialType): PlantMaterial => ({
      ...createBlendMaterial(type, blend),
      name,
    }),
    onChange: editor.replaceBlend,
  };
  if (plant === 'coke') return <BlendImportButton {...commonProps} definitions={COAL_COLUMNS} />;
  return (
    <BlendImportButton
      {...commonProps}
      definitions={FEED_COLUMNS}
      checkRow={(material) =>
        checkFeedAnalysis(resolvePlantMaterial(plant, material)) ??
        findImplausibleInput(FEED_INPUTS, material, getPlantMaterialDefaults(plant, material.type))
      }
    />
  );
}
