import { getKeys } from '@/lib/core/records';
import type { Figure, TableData } from '@/lib/display/figures';
import { formatHeading, MISSING_VALUE_TEXT } from '@/lib/display/formatNumber';
import { describeRangeCheck } from '@/lib/display/rangeCheck';
import { formatChange, listChangeColumns, listSummaryFigures } from './burdenFigures';
import type { BurdenEvaluation } from './evaluateBurden';
import { getMinorValue, MINIMUM_NOTE } from './minorChecks';
import { LOAD_CHECK_KEYS, METAL_CHECK_KEYS, MINOR_QUANTITIES } from './minorQuantities';

/** The three pages of the burden's result card. */
export const RESULT_VIEW_CHOICES = [
  { value: 'slag', label: 'Slag' },
  { value: 'metal', label: 'Hot metal' },
  { value: 'loads', label: 'Loads' },
] as const;

export type ResultView = (typeof RESULT_VIEW_CHOICES)[number]['value'];

export const MINOR_KEYS_BY_VIEW = { metal: METAL_CHECK_KEYS, loads: LOAD_CHECK_KEYS };

export const UNKNOWN_SULFUR_TEXT = 'Above B2 1.25 or 1.2 % Si there is no estimate. Use the sulphur load.';

export function listMinorFigures(
  { minorChecks }: Pick<BurdenEvaluation, 'minorChecks'>,
  view: 'metal' | 'loads',
): Figure[] {
  return MINOR_KEYS_BY_VIEW[view].map((key) => {
    const check = minorChecks[key];
    const label = MINOR_QUANTITIES[key].shortLabel;
    if (!check) return { label, value: MISSING_VALUE_TEXT };
    const { value, unit, status } = describeRangeCheck(check);
    return { label, value: check.note === MINIMUM_NOTE ? `>${value}` : value, unit, status };
  });
}

/** Returns the figures of `view` that stay pinned while the inputs scroll. */
export function listViewFigures(evaluation: BurdenEvaluation, view: ResultView): Figure[] {
  return view === 'slag' ? listSummaryFigures(evaluation) : listMinorFigures(evaluation, view);
}

export function buildMinorChangeTable(current: BurdenEvaluation, proposed: BurdenEvaluation): TableData {
  const hasSulfur = [current, proposed].every(({ minor }) => minor.sulfurValidity === 'estimate');
  return {
    columns: listChangeColumns('Hot metal, loads'),
    rows: getKeys(MINOR_QUANTITIES)
      .filter((key) => key !== 's' || hasSulfur)
      .map((key) => {
        const { shortLabel, unit, decimals } = MINOR_QUANTITIES[key];
        return [
          formatHeading(shortLabel, unit),
          ...formatChange(
            getMinorValue(current.minor, key),
            getMinorValue(proposed.minor, key),
            decimals,
            unit,
          ),
        ];
      }),
  };
}
