import { router } from 'expo-router';
import { memo, useState, type ReactElement } from 'react';
import { NumberRow } from '@/components/forms/NumberRow';
import { TextButton } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { StatusChip } from '@/components/ui/StatusChip';
import { MATERIAL_TYPES, type MaterialType } from '@/lib/engine/furnace/burden/materials';
import { createMaterial } from '@/lib/features/furnace/burden/createBurden';
import { describeMaterial } from '@/lib/features/furnace/burden/describeMaterial';
import { MATERIAL_INPUTS, MATERIAL_TYPE_LABELS } from '@/lib/features/furnace/burden/materialInputs';
import { getMaterialDefaults, resolveMaterial } from '@/lib/features/furnace/burden/resolveMaterial';
import type { Furnace } from '@/lib/storage/tables/furnace/furnaces';
import type { Material } from '@/lib/storage/tables/furnace/materials';
import { BurdenImportButton } from './BurdenImportButton';
import type { BurdenEditor } from './useBurdenEditor';

function openMaterial(material: Material): void {
  router.push(`/furnace/${material.furnaceId}/materials/${material.id}`);
}

interface MaterialRowProps {
  material: Material;
  furnace: Furnace;
  patchMaterial: BurdenEditor['patchMaterial'];
}

const MaterialRow = memo(function MaterialRow({
  material,
  furnace,
  patchMaterial,
}: MaterialRowProps): ReactElement {
  const rowProps = {
    title: material.name,
    subtitle: describeMaterial(resolveMaterial(material, furnace)),
    onPress: () => openMaterial(material),
  };
  if (!material.isCharged)
    return <ListRow {...rowProps} trailing={<StatusChip tone="neutral" label="Not charged" />} />;
  return (
    <NumberRow
      {...rowProps}
      accessibilityLabel={`${material.name} weight`}
      definition={MATERIAL_INPUTS.chargeKg}
      value={material.chargeKg}
      defaultValue={getMaterialDefaults(material.type, furnace).chargeKg}
      onChange={(chargeKg) => patchMaterial(material.id, { chargeKg })}
    />
  );
});

export function MaterialList({ editor }: { editor: BurdenEditor }): ReactElement {
  const { furnace, materials } = editor.furnaceBurden;
  const [isChoosingType, setIsChoosingType] = useState(false);

  function addMaterial(type: MaterialType): void {
    // It joins the charge only when the user ticks it, so that leaving at once changes no result.
    const material = { ...createMaterial(furnace.id, type, materials), isCharged: false };
    editor.updateBurden((current) => ({ ...current, materials: [...current.materials, material] }));
    setIsChoosingType(false);
    openMaterial(material);
  }

  return (
    <Section
      title="Materials"
      trailing={
        <>
          <BurdenImportButton editor={editor} />
          <TextButton label="Add" accessibilityLabel="Add material" onPress={() => setIsChoosingType(true)} />
        </>
      }
    >
      <ListCard>
        {materials.map((material) => (
          <MaterialRow
            key={material.id}
            material={material}
            furnace={furnace}
            patchMaterial={editor.patchMaterial}
          />
        ))}
        {materials.length === 0 && (
          <ListRow
            title="No materials"
            subtitle="Add sinter, pellet or lump ore, and coke."
            onPress={() => setIsChoosingType(true)}
          />
        )}
      </ListCard>
      {isChoosingType && (
        <Sheet title="Add a material" onClose={() => setIsChoosingType(false)}>
          <ListCard>
            {MATERIAL_TYPES.map((type) => (
              <ListRow key={type} title={MATERIAL_TYPE_LABELS[type]} onPress={() => addMaterial(type)} />
            ))}
          </ListCard>
        </Sheet>
      )}
    </Section>
  );
}
