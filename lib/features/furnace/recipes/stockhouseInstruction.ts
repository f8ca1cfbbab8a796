import { roundToStep, sumBy } from '@/lib/core/arithmetic';
import { createFailure, createSuccess, type Result } from '@/lib/core/result';
import type { Figure } from '@/lib/display/figures';
import { formatDateTime } from '@/lib/display/formatDate';
import { appendUnit, formatEnteredQuantity, formatQuantity } from '@/lib/display/formatNumber';
import { getUnitLabel } from '@/lib/display/units';
import { calculateBurden, type BurdenResult } from '@/lib/engine/furnace/burden/calculateBurden';
import { calculateSlagProperties } from '@/lib/engine/furnace/burden/calculateSlagProperties';
import { INJECTANT_KINDS } from '@/lib/engine/furnace/burden/injectants';
import { resolveSlagBands } from '@/lib/features/furnace/burden/bandInputs';
import { formatChange, listSummaryFigures } from '@/lib/features/furnace/burden/burdenFigures';
import { BURDEN_INPUTS } from '@/lib/features/furnace/burden/burdenInputs';
import { BURDEN_FAILURE_MESSAGES, evaluateBurden } from '@/lib/features/furnace/burden/evaluateBurden';
import { INJECTANT_LABELS } from '@/lib/features/furnace/burden/injectantInputs';
import {
  buildBurdenInputs,
  DEFAULT_BURDEN_VALUES,
  type NamedBurdenInputs,
} from '@/lib/features/furnace/burden/resolveBurdenInputs';
import type { NamedMaterial } from '@/lib/features/furnace/burden/resolveMaterial';
import { buildSlagChecks, type SlagChecks } from '@/lib/features/furnace/burden/slagChecks';
import {
  isWeightChanged,
  listWeightChanges,
  type WeightChange,
} from '@/lib/features/furnace/burden/weightChanges';
import { GUIDANCE_NOTE } from '@/lib/reports/report';
import type { FurnaceBurden } from '@/lib/storage/tables/furnace/burdens';
import type { Recipe } from '@/lib/storage/tables/furnace/recipes';
import { getDefaultScaleStep, SCALE_STEP_INPUT } from './recipeInputs';

export const INJECTION_CHANGE_TITLE = 'The injection changes too';

/** Which side of the comparison the stockhouse changes to. */
export type ChangeTarget = 'current' | 'recipe';

/** A temporary correction that the stockhouse charges on top of the burden. */
export interface RunningCorrection {
  cause: string;
  weights: readonly { materialId: string; oldKg: number; newKg: number }[];
}

export interface StockhouseInstruction {
  /** Names the two sides of the change. */
  description: string;
  scaleStepKg: number;
  changes: WeightChange[];
  /** One line for each injected fuel whose rate changes. */
  injectionLines: string[];
  /** The weights to charge while temporary corrections run, or null without any. */
  correctionNote: string | null;
  oldResult: BurdenResult;
  /** The result and checks of the new weights. */
  result: BurdenResult;
  checks: SlagChecks;
}

function roundWeights(inputs: NamedBurdenInputs, stepKg: number): NamedBurdenInputs {
  return {
    ...inputs,
    materials: inputs.materials.map((material) => ({
      ...material,
      chargeKg: roundToStep(material.chargeKg, stepKg),
    })),
  };
}

function listInjectionRates({
  coalKgPerThm,
  injectants,
}: NamedBurdenInputs): { label: string; kgPerThm: number }[] {
  return [
    { label: BURDEN_INPUTS.coalKgPerThm.label, kgPerThm: coalKgPerThm },
    ...INJECTANT_KINDS.map((kind) => ({
      label: INJECTANT_LABELS[kind],
      kgPerThm: injectants.find((injectant) => injectant.kind === kind)?.kgPerThm ?? 0,
    })),
  ];
}

function listInjectionLines(oldInputs: NamedBurdenInputs, newInputs: NamedBurdenInputs): string[] {
  const oldRates = listInjectionRates(oldInputs);
  return listInjectionRates(newInputs).flatMap(({ label, kgPerThm }, index) => {
    const [oldText, newText, differenceText] = formatChange(oldRates[index].kgPerThm, kgPerThm, 1, 'kg/t');
    return oldText === newText
      ? []
      : `${label}: ${oldText} → ${newText} ${getUnitLabel('kg/t')} (${differenceText})`;
  });
}

/** Returns the weights of `materials` with the additions of `running`, so that the instruction does not cancel them. */
function describeRunningCorrections(
  materials: readonly NamedMaterial[],
  running: readonly RunningCorrection[],
  scaleStepKg: number,
): string | null {
  const correctedWeights = running.flatMap(({ weights }) => weights);
  const weightTexts = materials.flatMap(({ id, name, chargeKg }) => {
    const addedKg = sumBy(correctedWeights, ({ materialId, oldKg, newKg }) =>
      materialId === id ? newKg - oldKg : 0,
    );
    return addedKg === 0
      ? []
      : `${name} ${formatQuantity(roundToStep(Math.max(0, chargeKg + addedKg), scaleStepKg), 0, 'kg')}`;
  });
  if (weightTexts.length === 0) return null;
  const causes = running.map(({ cause }) => `“${cause}”`).join(' and ');
  return `While the correction for ${causes} runs, charge ${weightTexts.join(', ')} instead. Then charge the new weights above.`;
}

/**
 * Compares `recipe` with the current burden, both rounded to the scale step. `running` are the temporary
 * corrections that the stockhouse is charging. A failure holds the message for the user.
 */
export function buildStockhouseInstruction(
  current: FurnaceBurden,
  recipe: Recipe,
  target: ChangeTarget,
  running: readonly RunningCorrection[] = [],
): Result<StockhouseInstruction, string> {
  const evaluation = evaluateBurden(current);
  if (!evaluation.isOk) return evaluation;
  const scaleStepKg = current.burden.scaleStepKg ?? getDefaultScaleStep();
  const currentInputs = roundWeights(evaluation.value.inputs, scaleStepKg);
  const recipeInputs = roundWeights(
    buildBurdenInputs({ ...DEFAULT_BURDEN_VALUES, ...recipe.resolved.inputs }, recipe.resolved.materials),
    scaleStepKg,
  );
  const [oldInputs, newInputs] =
    target === 'current' ? [recipeInputs, currentInputs] : [currentInputs, recipeInputs];

  const oldBalance = calculateBurden(oldInputs);
  if (!oldBalance.isOk) return createFailure(BURDEN_FAILURE_MESSAGES[oldBalance.error]);
  const newBalance = calculateBurden(newInputs);
  if (!newBalance.isOk) return createFailure(BURDEN_FAILURE_MESSAGES[newBalance.error]);

  return createSuccess({
    description:
      target === 'recipe'
        ? `Change to the recipe “${recipe.name}”`
        : `Change from “${recipe.name}” to the current burden`,
    scaleStepKg,
    changes: listWeightChanges(oldInputs.materials, newInputs.materials),
    injectionLines: listInjectionLines(oldInputs, newInputs),
    correctionNote: describeRunningCorrections(newInputs.materials, running, scaleStepKg),
    oldResult: oldBalance.value,
    result: newBalance.value,
    checks: buildSlagChecks(calculateSlagProperties(newBalance.value.slagPct), resolveSlagBands(current)),
  });
}

export function formatWeightLine(change: WeightChange): string {
  const [oldText, newText, differenceText] = formatChange(change.oldKg, change.newKg, 0, 'kg');
  return isWeightChanged(change)
    ? `${change.name}: ${oldText} → ${newText} (${differenceText})`
    : `${change.name}: ${newText} (no change)`;
}

function formatFigureLine({ label, value, unit = '', status }: Figure): string {
  return `${label} ${appendUnit(value, unit)}${status ? ` (${status.label.toLowerCase()})` : ''}`;
}

/** Returns `instruction` as plain text for a messaging app. */
export function formatStockhouseInstruction(
  instruction: StockhouseInstruction,
  furnaceName: string,
  createdAt: Date,
): string {
  return [
    `Stockhouse instruction: ${furnaceName}`,
    formatDateTime(createdAt),
    instruction.description,
    '',
    `Wet ${getUnitLabel('kg')} per charge, old → new (change), rounded to ${formatEnteredQuantity(instruction.scaleStepKg, SCALE_STEP_INPUT)}`,
    ...instruction.changes.map(formatWeightLine),
    '',
    ...(instruction.correctionNote ? [instruction.correctionNote, ''] : []),
    ...(instruction.injectionLines.length > 0
      ? [INJECTION_CHANGE_TITLE, ...instruction.injectionLines, '']
      : []),
    'Calculated with the new weights',
    ...listSummaryFigures(instruction).map(formatFigureLine),
    '',
    GUIDANCE_NOTE,
  ].join('\n');
}
