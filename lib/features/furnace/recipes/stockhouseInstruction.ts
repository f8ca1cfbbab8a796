import { roundToStep } from '@/lib/core/arithmetic';
import { createFailure, createSuccess, type Result } from '@/lib/core/result';
import type { Figure } from '@/lib/display/figures';
import { formatDateTime } from '@/lib/display/formatDate';
import { appendUnit, formatEnteredQuantity } from '@/lib/display/formatNumber';
import { getUnitLabel } from '@/lib/display/units';
import { calculateBurden, type BurdenResult } from '@/lib/engine/furnace/burden/calculateBurden';
import { calculateSlagProperties } from '@/lib/engine/furnace/burden/calculateSlagProperties';
import { getInjectionRate } from '@/lib/engine/operations/corrections/solveBlastCorrection';
import { INJECTANTS } from '@/lib/engine/operations/days/fuels';
import { resolveSlagBands } from '@/lib/features/furnace/burden/bandInputs';
import { formatChange, listSummaryFigures } from '@/lib/features/furnace/burden/burdenFigures';
import { BURDEN_FAILURE_MESSAGES, evaluateBurden } from '@/lib/features/furnace/burden/evaluateBurden';
import {
  buildBurdenInputs,
  DEFAULT_BURDEN_VALUES,
  type NamedBurdenInputs,
} from '@/lib/features/furnace/burden/resolveBurdenInputs';
import { buildSlagChecks, type SlagChecks } from '@/lib/features/furnace/burden/slagChecks';
import {
  isWeightChanged,
  listWeightChanges,
  type WeightChange,
} from '@/lib/features/furnace/burden/weightChanges';
import { FUEL_DEFINITIONS } from '@/lib/features/operations/days/dayFuels';
import { GUIDANCE_NOTE } from '@/lib/reports/report';
import type { FurnaceBurden } from '@/lib/storage/tables/furnace/burdens';
import type { Recipe } from '@/lib/storage/tables/furnace/recipes';
import { getDefaultScaleStep, SCALE_STEP_INPUT } from './recipeInputs';

export const INJECTION_CHANGE_TITLE = 'The injection changes too';

/** Which side of the comparison the stockhouse changes to. */
export type ChangeTarget = 'current' | 'recipe';

export interface StockhouseInstruction {
  /** Names the two sides of the change. */
  description: string;
  scaleStepKg: number;
  changes: WeightChange[];
  /** One line for each injected fuel whose rate changes. */
  injectionLines: string[];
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

function listInjectionLines(oldInputs: NamedBurdenInputs, newInputs: NamedBurdenInputs): string[] {
  return INJECTANTS.flatMap((fuel) => {
    const [oldText, newText, differenceText] = formatChange(
      getInjectionRate(oldInputs, fuel),
      getInjectionRate(newInputs, fuel),
      1,
      'kg/t',
    );
    return oldText === newText
      ? []
      : `${FUEL_DEFINITIONS[fuel].label}: ${oldText} → ${newText} ${getUnitLabel('kg/t')} (${differenceText})`;
  });
}

/** Compares `recipe` with the current burden, both rounded to the scale step. A failure holds the message for the user. */
export function buildStockhouseInstruction(
  current: FurnaceBurden,
  recipe: Recipe,
  target: ChangeTarget,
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
    ...(instruction.injectionLines.length > 0
      ? [INJECTION_CHANGE_TITLE, ...instruction.injectionLines, '']
      : []),
    'Calculated with the new weights',
    ...listSummaryFigures(instruction).map(formatFigureLine),
    '',
    GUIDANCE_NOTE,
  ].join('\n');
}
