import { router } from 'expo-router';
import { memo, useState, type ReactElement } from 'react';
import { NumberRow } from '@/components/forms/NumberRow';
import { Button, TextButton } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { StatusChip } from '@/components/ui/StatusChip';
import { sumBy } from '@/lib/core/arithmetic';
import { formatQuantity } from '@/lib/display/formatNumber';
import { checkBlendTotal } from '@/lib/engine/plants/cases/blend';
import { createBlendMaterial } from '@/lib/features/plants/cases/createPlantCase';
import { PLANT_CATALOG, PLANT_MATERIAL_LABELS } from '@/lib/features/plants/cases/plantCatalog';
import { SHARE_INPUT } from '@/lib/features/plants/cases/plantMaterialInputs';
import {
  describePlantMaterial,
  getPlantMaterialDefaults,
  MAX_BLEND_SIZE,
  normalizeBlend,
  resolveBlend,
  resolvePlantMaterial,
} from '@/lib/features/plants/cases/plantMaterials';
import type { Plant, PlantMaterial, PlantMaterialType } from '@/lib/storage/tables/plants/plantCases';
import { PlantBlendImport } from './PlantBlendImport';
import type { PlantEditor } from './usePlantEditor';

function openMaterial(caseId: string, material: PlantMaterial): void {
  router.push(`/plants/cases/${caseId}/materials/${material.id}`);
}

interface MaterialRowProps {
  caseId: string;
  plant: Plant;
  material: PlantMaterial;
  /** Edits a material's share. An additive has no share, and no handler. */
  patchMaterial?: PlantEditor['patchMaterial'];
}

export const PlantMaterialRow = memo(function PlantMaterialRow({
  caseId,
  plant,
  material,
  patchMaterial,
}: MaterialRowProps): ReactElement {
  const rowProps = {
    title: material.name,
    subtitle: describePlantMaterial(plant, resolvePlantMaterial(plant, material)),
    onPress: () => openMaterial(caseId, material),
  };
  if (!patchMaterial) return <ListRow {...rowProps} />;
  return (
    <NumberRow
      {...rowProps}
      accessibilityLabel={`${material.name} share`}
      definition={SHARE_INPUT}
      value={material.sharePct}
      defaultValue={getPlantMaterialDefaults(plant, material.type).sharePct}
      onChange={(sharePct) => patchMaterial(material.id, { sharePct })}
    />
  );
});

export function BlendList({ editor }: { editor: PlantEditor }): ReactElement {
  const { plantCase, patchMaterial, replaceBlend } = editor;
  const { id: caseId, plant, blend } = plantCase;
  const { blendTitle, blendTypes } = PLANT_CATALOG[plant];
  const [isChoosingType, setIsChoosingType] = useState(false);
  const resolvedBlend = resolveBlend(plantCase);
  const totalPct = sumBy(resolvedBlend, (material) => material.sharePct);
  const isComplete = checkBlendTotal(resolvedBlend) === null;
  const isFull = blend.length >= MAX_BLEND_SIZE;

  function addMaterial(type: PlantMaterialType): void {
    const material = createBlendMaterial(type, blend);
    replaceBlend([...blend, material]);
    setIsChoosingType(false);
    openMaterial(caseId, material);
  }

  return (
    <Section
      title={blendTitle}
      trailing={
        <>
          <PlantBlendImport editor={editor} />
          <TextButton
            label="Add"
            accessibilityLabel="Add material"
            isDisabled={isFull}
            onPress={() => setIsChoosingType(true)}
          />
        </>
      }
    >
      <ListCard>
        {blend.map((material) => (
          <PlantMaterialRow
            key={material.id}
            caseId={caseId}
            plant={plant}
            material={material}
            patchMaterial={patchMaterial}
          />
        ))}
        <ListRow
          title={isComplete ? 'Total, dry' : 'Total must be 100 %'}
          subtitle={isFull ? `A blend holds up to ${MAX_BLEND_SIZE} materials` : undefined}
          trailing={
            <StatusChip
              tone={isComplete ? 'green' : 'red'}
              label={formatQuantity(totalPct, 1, '%')}
              subject="Blend total"
            />
          }
        />
      </ListCard>
      {!isComplete && totalPct > 0 && (
        <Button
          label="Scale shares to 100 %"
          variant="secondary"
          onPress={() => replaceBlend(normalizeBlend(plantCase))}
        />
      )}
      {isChoosingType && (
        <Sheet title="Add to the blend" onClose={() => setIsChoosingType(false)}>
          <ListCard>
            {blendTypes.map((type) => (
              <ListRow
                key={type}
                title={PLANT_MATERIAL_LABELS[type]}
                subtitle={describePlantMaterial(plant, getPlantMaterialDefaults(plant, type))}
                onPress={() => addMaterial(type)}
              />
            ))}
          </ListCard>
        </Sheet>
      )}
    </Section>
  );
}
