import { clearSlagOverrides } from '@/lib/features/furnace/burden/evaluateBurden';
import { updateRecord } from '@/lib/storage/records';
import type { RecordSource } from '@/lib/storage/recordSource';
import type { BlastSettings } from '@/lib/storage/tables/furnace/blastSettings';
import type { FurnaceBurden } from '@/lib/storage/tables/furnace/burdens';
import type { ChargingMatrix } from '@/lib/storage/tables/furnace/chargingMatrices';
import {
  selectFurnaceSources,
  type FurnaceSources,
  type FurnaceState,
} from '@/lib/storage/tables/furnace/furnaceState';
import { materialSchema, type Material } from '@/lib/storage/tables/furnace/materials';
import { findTrial, TRIALS_TABLE, type Trial } from '@/lib/storage/tables/furnace/trials';

/** How a trial stores its changes to one record. */
interface TrialPart<Value> {
  applyChanges: (current: Value, trial: Trial) => Value;
  findChanges: (current: Value, proposed: Value) => Partial<Trial>;
}

/** Returns the entries of `proposed` that differ from those of `current`. */
function findPatch<Value>(
  current: Record<string, Value>,
  proposed: Record<string, Value>,
): Record<string, Value> {
  return Object.fromEntries(Object.entries(proposed).filter(([key, value]) => value !== current[key]));
}

function applyMaterialChanges(materials: readonly Material[], trial: Trial): Material[] {
  const keptMaterials = materials
    .filter(({ id }) => !trial.removedMaterialIds.includes(id))
    .map((material) => {
      const patch = trial.patchesByMaterial[material.id];
      return patch ? materialSchema.parse({ ...material, ...patch }) : material;
    });
  return [...keptMaterials, ...trial.addedMaterials];
}

function findMaterialChanges(current: readonly Material[], proposed: readonly Material[]): Partial<Trial> {
  const currentById = new Map(current.map((material) => [material.id, material]));
  const proposedIds = new Set(proposed.map(({ id }) => id));
  const patches = proposed.flatMap((material) => {
    const patch = findPatch(currentById.get(material.id) ?? material, material);
    return Object.keys(patch).length > 0 ? [[material.id, patch] as const] : [];
  });
  return {
    patchesByMaterial: Object.fromEntries(patches),
    addedMaterials: proposed.filter(({ id }) => !currentById.has(id)),
    removedMaterialIds: current.map(({ id }) => id).filter((id) => !proposedIds.has(id)),
  };
}

/** An entered slag analysis belongs to the current charge, so a trial has none. */
const BURDEN_PART: TrialPart<FurnaceBurden> = {
  applyChanges: ({ furnace, burden, materials }, trial) =>
    clearSlagOverrides({
      furnace,
      burden: {
        ...burden,
        inputs: { ...burden.inputs, ...trial.burdenInputs },
        fluxTargets: { ...burden.fluxTargets, ...trial.fluxTargets },
      },
      materials: applyMaterialChanges(materials, trial),
    }),
  findChanges: (current, proposed) => ({
    burdenInputs: findPatch(current.burden.inputs, proposed.burden.inputs),
    fluxTargets: findPatch(current.burden.fluxTargets, proposed.burden.fluxTargets),
    ...findMaterialChanges(current.materials, proposed.materials),
  }),
};

const BLAST_PART: TrialPart<BlastSettings> = {
  applyChanges: (current, trial) => ({
    ...current,
    inputs: { ...current.inputs, ...trial.blastInputs },
    bands: { ...current.bands, ...trial.blastBands },
  }),
  findChanges: (current, proposed) => ({
    blastInputs: findPatch(current.inputs, proposed.inputs),
    blastBands: findPatch(current.bands, proposed.bands),
  }),
};

const MATRIX_PART: TrialPart<ChargingMatrix> = {
  applyChanges: (current, trial) => ({
    ...current,
    inputs: { ...current.inputs, ...trial.topInputs },
    batches: trial.batches ?? current.batches,
  }),
  findChanges: (current, proposed) => ({
    topInputs: findPatch(current.inputs, proposed.inputs),
    batches: JSON.stringify(current.batches) === JSON.stringify(proposed.batches) ? null : proposed.batches,
  }),
};

/** Returns `current` as `trial` would leave it. */
export function applyTrial(current: FurnaceState, trial: Trial): FurnaceState {
  return {
    furnaceBurden: BURDEN_PART.applyChanges(current.furnaceBurden, trial),
    blastSettings: BLAST_PART.applyChanges(current.blastSettings, trial),
    matrix: MATRIX_PART.applyChanges(current.matrix, trial),
  };
}

function selectTrialSource<Value>(
  source: RecordSource<Value>,
  part: TrialPart<Value>,
  trialCreatedAt: string,
): RecordSource<Value> {
  const [name, furnaceId] = source.key;
  return {
    key: [`trial ${trialCreatedAt} ${name}`, furnaceId],
    async findValue(connection) {
      const current = await source.findValue(connection);
      const trial = await findTrial(connection, furnaceId);
      return current && trial ? part.applyChanges(current, trial) : current;
    },
    async saveValue(connection, proposed) {
      const current = await source.findValue(connection);
      if (current === null) return;
      await updateRecord(connection, TRIALS_TABLE, furnaceId, (trial) => ({
        ...trial,
        ...part.findChanges(current, proposed),
      }));
    },
  };
}

/** Returns sources that read the furnace with the changes of its trial, and write only to the trial. */
export function selectTrialSources({
  furnaceId,
  createdAt,
}: Pick<Trial, 'furnaceId' | 'createdAt'>): FurnaceSources {
  const sources = selectFurnaceSources(furnaceId);
  return {
    furnaceBurden: selectTrialSource(sources.furnaceBurden, BURDEN_PART, createdAt),
    blastSettings: selectTrialSource(sources.blastSettings, BLAST_PART, createdAt),
    matrix: selectTrialSource(sources.matrix, MATRIX_PART, createdAt),
  };
}
