import type { BurdenEditor } from '@/components/furnace/burden/useBurdenEditor';
import type { InputGroup } from '@/lib/inputs/inputEntries';

/** Returns the charge weights that the batch volumes depend on, for the "Uses defaults" flag. */
export function getWeightGroup({ furnaceBurden, bindMaterial }: BurdenEditor): InputGroup {
  const chargedMaterials = furnaceBurden.materials.filter((material) => material.isCharged);
  return {
    id: `${furnaceBurden.furnace.id}/weights`,
    title: 'Charge weights',
    bindings: chargedMaterials.map((material) => {
      const binding = bindMaterial(material).chargeKg;
      return {
        ...binding,
        inputId: material.id,
        definition: { ...binding.definition, label: material.name },
      };
    }),
  };
}

/** The inputs of the top that move the landing radii most. */
export const KEY_TOP_INPUT_IDS = ['stocklineDepthM', 'chuteLengthM', 'bellDiameterM'];
