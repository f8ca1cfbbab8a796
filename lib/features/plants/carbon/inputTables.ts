import type { Advice } from '@/lib/display/figures';
import { formatCount } from '@/lib/display/formatNumber';
import {
  convertEnteredValue,
  convertToDisplayUnit,
  getDisplayDecimals,
  getUnitLabel,
} from '@/lib/display/units';
import type { InputDefinition } from '@/lib/inputs/inputDefinition';
import { SCOPE_DESCRIPTIONS } from './carbonPlants';
import { FACTOR_INPUTS } from './factorInputs';
import { createNumberCell, type Cell, type NumericTable } from './numericTable';
import { getQuantityInputs } from './quantityInputs';
import { getPlantOutput, type ResolvedCarbonCase } from './resolveCarbonCase';
import {
  describeFactorSource,
  describeQuantitySource,
  listDefaultSources,
  listUsedInputs,
  type CarbonBoundary,
} from './usedInputs';

export const INPUT_COLUMNS = [
  { label: 'Input', weight: 2.2 },
  { label: 'Value', isNumeric: true },
  { label: 'Unit', weight: 0.8 },
  { label: 'Source', weight: 2.6 },
];

/** Returns a row for `INPUT_COLUMNS`. */
export function buildInputRow(
  definition: InputDefinition,
  value: number | null,
  defaultValue: number,
  source: string,
): Cell[] {
  const { label, decimals, unit } = definition;
  const valueCell =
    value === null
      ? createNumberCell(convertToDisplayUnit(defaultValue, unit), getDisplayDecimals(decimals, unit))
      : createNumberCell(convertEnteredValue(value, decimals, unit));
  return [label, valueCell, getUnitLabel(unit), source];
}

/** Returns the quantities and factors behind the result of `boundary`, each with its source. */
export function buildInputTables(resolved: ResolvedCarbonCase, boundary: CarbonBoundary): NumericTable[] {
  const { carbonCase, quantityDefaults, factorDefaults } = resolved;
  const { quantities, factorKeys } = listUsedInputs(resolved, boundary);
  const quantityTables = quantities.map(({ plant, keys }) => {
    const definitions = getQuantityInputs(carbonCase.basis, getPlantOutput(resolved, plant));
    const rows = keys.map((key) =>
      buildInputRow(
        definitions[key],
        carbonCase.inputs[plant][key],
        quantityDefaults[plant][key],
        describeQuantitySource(resolved, plant, key),
      ),
    );
    return { title: `${SCOPE_DESCRIPTIONS[plant].title} inputs`, columns: INPUT_COLUMNS, rows };
  });
  const factorRows = factorKeys.map((key) =>
    buildInputRow(
      FACTOR_INPUTS[key],
      carbonCase.factors[key],
      factorDefaults[key],
      describeFactorSource(resolved, key),
    ),
  );
  return [...quantityTables, { title: 'Emission factors', columns: INPUT_COLUMNS, rows: factorRows }];
}

/** Returns the notice that marks a result as an estimate, or null when all its inputs were entered or confirmed. */
export function describeEstimate(resolved: ResolvedCarbonCase, boundary: CarbonBoundary): Advice | null {
  if (resolved.isOutdated)
    return {
      tone: 'amber',
      text: 'Out of date: the burden or a plant case has changed since this case took its figures.',
    };
  const sources = listDefaultSources(resolved, boundary);
  const typicalCount = sources.filter((source) => source === 'typical').length;
  const savedCount = sources.length - typicalCount;
  const parts = [
    ...(typicalCount > 0 ? [formatCount(typicalCount, 'typical value')] : []),
    ...(savedCount > 0
      ? [`${formatCount(savedCount, 'figure')} from your saved burden and plant cases`]
      : []),
  ];
  if (parts.length === 0) return null;
  return {
    tone: 'amber',
    text: `Estimate: this result rests on ${parts.join(' and ')} that you have not confirmed.`,
  };
}
