import { roundToDecimals } from '@/lib/core/arithmetic';
import { getKeys } from '@/lib/core/records';
import { appendUnit, formatEnteredNumber } from './formatNumber';
import { convertToDisplayUnit, getDisplayDecimals, getUnitLabel } from './units';
import { UNIT_CONVERSIONS, type ConvertibleUnit, type Unit } from './unitTable';

const NUMBER = String.raw`\d+(?:,\d{3})*(?:\.\d+)?`;
/** Longest first, so that "kg/t" is not read as "kg". */
const UNITS = getKeys(UNIT_CONVERSIONS)
  .filter((unit) => !unit.includes(' ') && !unit.startsWith('/'))
  .sort((first, second) => second.length - first.length)
  .map((unit) => unit.replace(/[()]/g, '\\$&'));
/** Captures the start of a range with its joiner, the number and the unit. */
const QUANTITY_PATTERN = new RegExp(
  String.raw`(?:(${NUMBER})( to | and |–))?(${NUMBER})[ \u00A0](${UNITS.join('|')})(?![\w/²³·])`,
  'g',
);
const DIFFERENCE_PREFIX_PATTERN = /([±+−] ?|\b([Ee]ach|[Ee]very|by|per|error of|Up|Down) )$/;
const DIFFERENCE_SUFFIX_PATTERN = /^ (more|less|outside|below|above|hotter|colder)\b/;
const PER_TONNE_PATTERN = /^ (of [^.,;\d]{1,30} )?(per|a|for each) tonne/;

/** Returns the unit that `spelling` stands for between the texts `before` and `after`. */
function resolveUnit(spelling: ConvertibleUnit, before: string, after: string): Unit {
  if (spelling === '°C' && (DIFFERENCE_PREFIX_PATTERN.test(before) || DIFFERENCE_SUFFIX_PATTERN.test(after)))
    return '°C difference';
  if (spelling === 'Nm³/t' && after.startsWith(' of coal')) return 'Nm³/t product';
  return spelling === 'kg' && PER_TONNE_PATTERN.test(after) ? 'kg per tonne' : spelling;
}

function convertNumber(text: string, unit: Unit): string {
  const value = convertToDisplayUnit(Number(text.replaceAll(',', '')), unit);
  const decimals = getDisplayDecimals(text.split('.').at(1)?.length ?? 0, unit);
  // A small whole number, such as that of "2 m", would lose too much without a decimal.
  return formatEnteredNumber(roundToDecimals(value, value < 10 ? Math.max(1, decimals) : decimals));
}

/**
 * Returns the app's own fixed `text`, written in stored units, in the user's units. It is for help and
 * other prose that is declared before the units are known. Never pass it the user's text.
 */
export function convertProse(text: string): string {
  const converted = text.replace(
    QUANTITY_PATTERN,
    (
      match,
      start: string | undefined,
      joiner: string,
      end: string,
      spelling: ConvertibleUnit,
      offset: number,
    ) => {
      const unit = resolveUnit(spelling, text.slice(0, offset), text.slice(offset + match.length));
      if (getUnitLabel(unit) === spelling) return match;
      return (
        (start ? convertNumber(start, unit) + joiner : '') +
        appendUnit(convertNumber(end, unit), getUnitLabel(unit))
      );
    },
  );
  // A price per annual tonne is a published figure, and stays metric.
  return getUnitLabel('t') === 't'
    ? converted
    : converted.replace(/(?<!annual )\b([Tt])onne/g, '$1on').replace(/\btCO₂(?!\/)/g, 'NT CO₂');
}
