import { getKeys } from '@/lib/core/records';
import { formatEnteredQuantity, formatQuantity, formatValue } from '@/lib/display/formatNumber';
import { BURDEN_INPUTS } from '@/lib/features/furnace/burden/burdenInputs';
import { evaluateBurden } from '@/lib/features/furnace/burden/evaluateBurden';
import { MATERIAL_TYPE_LABELS } from '@/lib/features/furnace/burden/materialInputs';
import { FULL_MATERIAL_INPUTS } from '@/lib/features/furnace/burden/minorInputs';
import { ORE_INPUTS } from '@/lib/features/furnace/burden/oreInputs';
import { resolveBurden } from '@/lib/features/furnace/burden/resolveBurdenInputs';
import { resolveMaterial, resolveMaterialDefaults } from '@/lib/features/furnace/burden/resolveMaterial';
import { TOP_INPUTS } from '@/lib/features/furnace/charging/chargingInputs';
import {
  CHARGING_FAILURE_MESSAGES,
  evaluateFurnaceCharging,
} from '@/lib/features/furnace/charging/evaluateCharging';
import { FLUX_TARGET_INPUTS } from '@/lib/features/furnace/flux/fluxInputs';
import { BLAST_BAND_INPUTS, BOSH_GAS_LIMIT_INPUT } from '@/lib/features/furnace/heat-balance/blastBandInputs';
import { BLAST_INPUTS } from '@/lib/features/furnace/heat-balance/blastInputs';
import { evaluateBlast } from '@/lib/features/furnace/heat-balance/evaluateBlast';
import { getBlastDefaults } from '@/lib/features/furnace/heat-balance/resolveBlastInputs';
import type { InputDefinition, InputDefinitions, InputValues } from '@/lib/inputs/inputDefinition';
import type { SqlConnection } from '@/lib/storage/database';
import type { FurnaceBurden } from '@/lib/storage/tables/furnace/burdens';
import type { Furnace } from '@/lib/storage/tables/furnace/furnaces';
import { findFurnaceState, type FurnaceState } from '@/lib/storage/tables/furnace/furnaceState';
import { materialSchema, type Material } from '@/lib/storage/tables/furnace/materials';
import { findTrial, type Trial } from '@/lib/storage/tables/furnace/trials';
import { applyTrial } from './trialChanges';

/** One line of what Keep would change. */
export interface TrialChange {
  title: string;
  text: string;
}

export interface TrialReview {
  current: FurnaceState;
  proposed: FurnaceState;
  changes: TrialChange[];
  /** Whether a weight, an analysis or a burden input changes. */
  isBurdenChanged: boolean;
  /** The reason that the trial cannot be kept, or null. */
  error: string | null;
}

const MATERIAL_DETAIL_INPUTS = { ...FULL_MATERIAL_INPUTS, ...ORE_INPUTS };

function formatInput(definition: InputDefinition, value: number | null, emptyText = 'typical'): string {
  return value === null ? emptyText : formatEnteredQuantity(value, definition);
}

function listInputChanges<Key extends string>(
  definitions: InputDefinitions<Key>,
  current: InputValues<NoInfer<Key>>,
  proposed: InputValues<NoInfer<Key>>,
  defaults?: Partial<Record<NoInfer<Key>, number>>,
): TrialChange[] {
  return getKeys(definitions)
    .filter((key) => current[key] !== proposed[key])
    .map((key) => {
      const definition = definitions[key];
      const defaultValue = defaults?.[key];
      const emptyText =
        defaultValue === undefined
          ? undefined
          : formatQuantity(defaultValue, definition.decimals, definition.unit);
      return {
        title: definition.label,
        text: [current, proposed]
          .map((values) => formatInput(definition, values[key], emptyText))
          .join(' → '),
      };
    });
}

function describeMaterialChange(material: Material, previous: Material, furnace: Furnace): string[] {
  const [oldKg, newKg] = [previous, material].map((entry) => resolveMaterial(entry, furnace).chargeKg);
  const analysisChanges = listInputChanges(
    MATERIAL_DETAIL_INPUTS,
    previous,
    { ...material, chargeKg: previous.chargeKg },
    resolveMaterialDefaults(previous, furnace),
  );
  return [
    ...(oldKg === newKg ? [] : [`${formatValue(oldKg, 0, 'kg')} → ${formatQuantity(newKg, 0, 'kg')}`]),
    ...(material.type === previous.type ? [] : [`Now ${MATERIAL_TYPE_LABELS[material.type]}`]),
    ...analysisChanges.map(({ title, text }) => `${title} ${text}`),
  ];
}

/** `detailChanges` leave the balances as they are: a name, a date, a size or a stock mark. */
function listMaterialChanges(
  { furnace, materials }: FurnaceBurden,
  trial: Trial,
): Record<'burdenChanges' | 'detailChanges', TrialChange[]> {
  const burdenChanges: TrialChange[] = [];
  const detailChanges: TrialChange[] = [];
  for (const previous of materials) {
    const patch = trial.patchesByMaterial[previous.id];
    if (trial.removedMaterialIds.includes(previous.id))
      burdenChanges.push({ title: previous.name, text: 'Deleted' });
    if (!patch) continue;
    const material = materialSchema.parse({ ...previous, ...patch });
    const lines = describeMaterialChange(material, previous, furnace);
    if (lines.length > 0) burdenChanges.push({ title: material.name, text: lines.join('\n') });
    else detailChanges.push({ title: material.name, text: 'Details changed' });
  }
  for (const material of trial.addedMaterials) {
    const weight = formatQuantity(resolveMaterial(material, furnace).chargeKg, 0, 'kg');
    if (material.isCharged) burdenChanges.push({ title: material.name, text: `New, ${weight}` });
    else detailChanges.push({ title: material.name, text: 'New, in stock' });
  }
  return { burdenChanges, detailChanges };
}

/** Returns why `proposed` has no result in a tool where `current` has one, or null. */
function findNewFailure(current: FurnaceState, proposed: FurnaceState): string | null {
  const findFailures = ({ furnaceBurden, blastSettings, matrix }: FurnaceState): (string | null)[] => {
    const burden = evaluateBurden(furnaceBurden);
    const blast = evaluateBlast(furnaceBurden, blastSettings);
    const { distribution } = evaluateFurnaceCharging(furnaceBurden, matrix);
    return [
      burden.isOk ? null : `Burden and charge: ${burden.error}`,
      blast.isOk ? null : `Blast and fuel: ${blast.error}`,
      distribution.isOk ? null : `Charging matrix: ${CHARGING_FAILURE_MESSAGES[distribution.error].title}.`,
    ];
  };
  const currentFailures = findFailures(current);
  return findFailures(proposed).find((failure, index) => failure && !currentFailures[index]) ?? null;
}

function reviewTrial(current: FurnaceState, trial: Trial): TrialReview {
  const proposed = applyTrial(current, trial);
  const [currentBurden, proposedBurden] = [current.furnaceBurden.burden, proposed.furnaceBurden.burden];
  const materialChanges = listMaterialChanges(current.furnaceBurden, trial);
  const burdenChanges = [
    ...materialChanges.burdenChanges,
    ...listInputChanges(
      BURDEN_INPUTS,
      currentBurden.inputs,
      proposedBurden.inputs,
      resolveBurden(current.furnaceBurden).defaults,
    ),
  ];
  const blastBandInputs = { ...BLAST_BAND_INPUTS, boshGasIndexMaxMPerMin: BOSH_GAS_LIMIT_INPUT };
  return {
    current,
    proposed,
    changes: [
      ...burdenChanges,
      ...listInputChanges(
        BLAST_INPUTS,
        current.blastSettings.inputs,
        proposed.blastSettings.inputs,
        getBlastDefaults(current.furnaceBurden),
      ),
      ...(trial.batches ? [{ title: 'Charging matrix', text: 'Rings or batches changed' }] : []),
      ...listInputChanges(TOP_INPUTS, current.matrix.inputs, proposed.matrix.inputs),
      ...listInputChanges(FLUX_TARGET_INPUTS, currentBurden.fluxTargets, proposedBurden.fluxTargets),
      ...listInputChanges(blastBandInputs, current.blastSettings.bands, proposed.blastSettings.bands),
      ...materialChanges.detailChanges,
    ],
    isBurdenChanged: burdenChanges.length > 0,
    error: findNewFailure(current, proposed),
  };
}

export async function findTrialReview(
  connection: SqlConnection,
  furnaceId: string,
): Promise<TrialReview | null> {
  const trial = await findTrial(connection, furnaceId);
  const current = await findFurnaceState(connection, furnaceId);
  return trial && current && reviewTrial(current, trial);
}
