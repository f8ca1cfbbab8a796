import { roundToDecimals } from '@/lib/core/arithmetic';
import type { Overridable } from '@/lib/core/overridable';
import { buildRecord, getKeys } from '@/lib/core/records';
import { classifyValue, type Band } from '@/lib/core/status';
import type { Advice } from '@/lib/display/figures';
import { formatEnteredQuantity, formatQuantity } from '@/lib/display/formatNumber';
import type { Override } from '@/lib/engine/planners/common/overrides';
import type { InputDefinition, InputDefinitions, InputValues } from '@/lib/inputs/inputDefinition';
import { getPlausibleBand } from '@/lib/inputs/plausibility';
import { describeOverride } from './describeOverride';
import { OVERRIDE_INPUTS } from './overrideInputs';
import type { PlanBasis } from './planBasis';
import { mergeFindings, type StepFindings, type StepId } from './planSteps';

/**
 * The limits of an entered value. A green limit that is left out lies at half or 1.5 times the typical
 * or calculated value.
 */
export type EntryLimits = Band;

/** Limits for a side that the plan's own advice checks, or on which every value is usual. */
export const NO_MIN: EntryLimits = { greenMin: -Infinity };
export const NO_MAX: EntryLimits = { greenMax: Infinity };
export const NO_LIMITS: EntryLimits = { ...NO_MIN, ...NO_MAX };

export interface OverrideRule {
  stepId: StepId;
  /** The overridden value, or undefined when the result does not use the override. */
  result: Overridable | null | undefined;
  limits?: EntryLimits;
}

function adviseOnEntry(
  label: string,
  { decimals, unit }: InputDefinition,
  value: number,
  expectedValue: number,
  limits: EntryLimits = {},
): Advice[] {
  const roundLimit = (limit: number): number => roundToDecimals(limit, decimals);
  const {
    greenMin,
    greenMax,
    amberMin = -Infinity,
    amberMax = Infinity,
  } = { ...getPlausibleBand(expectedValue), ...limits };
  const band = {
    greenMin: roundLimit(Math.max(greenMin, amberMin)),
    greenMax: roundLimit(Math.min(greenMax, amberMax)),
    amberMin: roundLimit(amberMin),
    amberMax: roundLimit(amberMax),
  };
  const { status, position } = classifyValue(value, decimals, band);
  if (position === 'within') return [];
  const [usualLimit, hardLimit] =
    position === 'low' ? [band.greenMin, band.amberMin] : [band.greenMax, band.amberMax];
  const side = position === 'low' ? 'below' : 'above';
  const entry = `${label} is ${formatEnteredQuantity(value, { decimals, unit })}.`;
  const text =
    status === 'red'
      ? `${entry} A value ${side} ${formatQuantity(hardLimit, decimals, unit)} is impossible or unsafe here. Correct it.`
      : `${entry} A value ${side} ${formatQuantity(usualLimit, decimals, unit)} is unusual. Check it.`;
  return [{ tone: status, text }];
}

/** The limits of every input, under the step that shows it. */
export type InputLimitsByStep<Key extends string> = Partial<
  Record<StepId, Partial<Record<Key, EntryLimits>>>
>;

/** Checks the entered ones of the inputs `keys`. */
export function listInputFindings<Key extends string>(
  keys: readonly Key[],
  definitions: InputDefinitions<Key>,
  entered: InputValues<Key>,
  defaults: Record<Key, number>,
  limitsByStep: InputLimitsByStep<Key>,
): StepFindings {
  return buildRecord(getKeys(limitsByStep), (stepId) =>
    keys.flatMap((key) => {
      const [value, limits] = [entered[key], limitsByStep[stepId]?.[key]];
      return value === null || !limits
        ? []
        : adviseOnEntry(definitions[key].label, definitions[key], value, defaults[key], limits);
    }),
  );
}

/** Checks each of `overrides` against the value that it replaces. */
export function listOverrideFindings(
  overrides: readonly Override[],
  basis: PlanBasis,
  findRule: (override: Override) => OverrideRule | null,
): StepFindings {
  return mergeFindings(
    ...overrides.map((override) => {
      const rule = findRule(override);
      if (!rule?.result) return {};
      const { label } = describeOverride(override, basis);
      const definition = OVERRIDE_INPUTS[override.quantity];
      return {
        [rule.stepId]: adviseOnEntry(
          label,
          definition,
          override.value,
          rule.result.calculatedValue,
          rule.limits,
        ),
      };
    }),
  );
}
