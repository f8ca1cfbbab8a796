import type { NumberFieldProps } from '@/components/forms/NumberField';
import { useBurdenEditor, type BurdenEditor } from '@/components/furnace/burden/useBurdenEditor';
import { useFurnaceSources } from '@/components/furnace/setup/TrialContext';
import { useRecordUpdate } from '@/components/storage/useRecord';
import { isCokeType, isFluxType, isMetallicType } from '@/lib/engine/furnace/burden/materials';
import { ORE_INPUTS } from '@/lib/features/furnace/burden/oreInputs';
import {
  BLAST_BAND_INPUTS,
  BOSH_GAS_LIMIT_INPUT,
  getBlastBandDefaults,
} from '@/lib/features/furnace/heat-balance/blastBandInputs';
import { BLAST_INPUTS, omitFittedInputs } from '@/lib/features/furnace/heat-balance/blastInputs';
import {
  getBlastDefaults,
  getOreDefaults,
  type OreInputKey,
} from '@/lib/features/furnace/heat-balance/resolveBlastInputs';
import { bindInputs, type InputBinding, type InputGroup } from '@/lib/inputs/inputEntries';
import type { BlastInputKey, BlastSettings } from '@/lib/storage/tables/furnace/blastSettings';
import type { FurnaceBurden } from '@/lib/storage/tables/furnace/burdens';
import type { Material } from '@/lib/storage/tables/furnace/materials';

export interface BlastEditor {
  furnaceBurden: FurnaceBurden;
  settings: BlastSettings;
  fields: Record<BlastInputKey, InputBinding>;
  bandFields: Record<keyof typeof BLAST_BAND_INPUTS, InputBinding> & {
    boshGasIndexMaxMPerMin: NumberFieldProps;
  };
  burdenEditor: BurdenEditor;
  ores: { material: Material; fields: Record<OreInputKey, InputBinding> }[];
  /** Every input of the heat balance, for the "Uses defaults" flag. */
  inputGroups: InputGroup[];
}

/** Binds the inputs of `settings`, and those of `storedBurden` that the heat balance reads. */
export function useBlastEditor(storedBurden: FurnaceBurden, settings: BlastSettings): BlastEditor {
  const burdenEditor = useBurdenEditor(storedBurden);
  const { furnaceBurden, patchMaterial } = burdenEditor;
  const updateSettings = useRecordUpdate(useFurnaceSources(settings.furnaceId).blastSettings);

  const defaults = getBlastDefaults(furnaceBurden);
  const { kind } = furnaceBurden.furnace;
  const fields = bindInputs(BLAST_INPUTS, settings.inputs, defaults, (patch) =>
    updateSettings((current) => ({ ...current, inputs: { ...current.inputs, ...patch } })),
  );
  const patchBands = (patch: Partial<BlastSettings['bands']>): void =>
    updateSettings((current) => ({ ...current, bands: { ...current.bands, ...patch } }));
  const bandFields = {
    ...bindInputs(BLAST_BAND_INPUTS, settings.bands, getBlastBandDefaults(kind), patchBands),
    boshGasIndexMaxMPerMin: {
      definition: BOSH_GAS_LIMIT_INPUT,
      value: settings.bands.boshGasIndexMaxMPerMin,
      defaultValue: null,
      onChange: (boshGasIndexMaxMPerMin: number | null) => patchBands({ boshGasIndexMaxMPerMin }),
    },
  };
  const ores = furnaceBurden.materials
    .filter(
      ({ isCharged, type }) => isCharged && !isCokeType(type) && !isFluxType(type) && !isMetallicType(type),
    )
    .map((material) => ({
      material,
      fields: bindInputs(ORE_INPUTS, material, getOreDefaults(material.type, kind), (patch) =>
        patchMaterial(material.id, patch),
      ),
    }));
  const inputGroups = [
    {
      id: `${settings.id}/blast`,
      title: 'Blast and fuel',
      bindings: omitFittedInputs(Object.values(fields), settings),
    },
    ...ores.map((ore) => ({
      id: ore.material.id,
      title: `${ore.material.name}, for the heat balance`,
      bindings: Object.values(ore.fields),
    })),
    ...burdenEditor.inputGroups,
  ];
  return {
    furnaceBurden,
    settings,
    fields,
    bandFields,
    burdenEditor,
    ores,
    inputGroups,
  };
}
