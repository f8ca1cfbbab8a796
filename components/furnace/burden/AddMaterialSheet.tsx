import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { MATERIAL_TYPES, type MaterialType } from '@/lib/engine/furnace/burden/materials';
import { createMaterial } from '@/lib/features/furnace/burden/createBurden';
import { MATERIAL_TYPE_LABELS } from '@/lib/features/furnace/burden/materialInputs';
import type { Material } from '@/lib/storage/tables/furnace/materials';
import type { BurdenEditor } from './useBurdenEditor';

export function openMaterial(material: Material): void {
  router.push(`/furnace/${material.furnaceId}/materials/${material.id}`);
}

/** Asks for a type, adds a material of it to the stock, and opens its analysis. */
export function AddMaterialSheet({
  editor,
  onClose,
}: {
  editor: BurdenEditor;
  onClose: () => void;
}): ReactElement {
  const { furnace, materials } = editor.furnaceBurden;

  function addMaterial(type: MaterialType): void {
    // It joins the charge only when the user ticks it, so that leaving at once changes no result.
    const material = { ...createMaterial(furnace.id, type, materials), isCharged: false };
    editor.updateBurden((current) => ({ ...current, materials: [...current.materials, material] }));
    onClose();
    openMaterial(material);
  }

  return (
    <Sheet title="Add a material" onClose={onClose}>
      <ListCard>
        {MATERIAL_TYPES.map((type) => (
          <ListRow key={type} title={MATERIAL_TYPE_LABELS[type]} onPress={() => addMaterial(type)} />
        ))}
      </ListCard>
    </Sheet>
  );
}
