import { getCellText } from './cells';

export interface HeadingSplit {
  name: string;
  unit: string | null;
}

/** What stands between a name and its unit: "Fe, %", "Fe (%)", "TFe/%" and "Fe%". */
const UNIT_SEPARATOR_PATTERN = /[ ,/([-]+|(?=[%°℃])/g;
/** "% Fe", "wt% Fe" and "(%) of Fe". It captures the name. */
const LEADING_PERCENT_PATTERN = /^\(?(?:wt\.? ?)?%\)? ?(?:of )?(.+)$/i;
/** An analysis is stored on a dry basis, so this is the plain per cent. */
const DRY_PERCENT_PATTERN = /^%[ ,]*(dry|db|dry basis)$/i;

/** Returns `heading` on one line, with ASCII punctuation and with a leading per cent sign at its end. */
function tidyHeading(heading: string): string {
  return getCellText(heading)
    .replace(/[！-～]/g, (wide) => wide.normalize('NFKC'))
    .replaceAll('_', ' ')
    .replace(LEADING_PERCENT_PATTERN, '$1 %');
}

/** Lists each way to read `heading` as a name followed by a unit that `isUnit` accepts, longest unit first. */
export function splitHeadingUnit(heading: string, isUnit: (text: string) => boolean): HeadingSplit[] {
  const text = tidyHeading(heading);
  return [...text.matchAll(UNIT_SEPARATOR_PATTERN)].flatMap(({ 0: separator, index }) => {
    const unit = text
      .slice(index + separator.length)
      .replace(/[()[\]:*]/g, '')
      .trim()
      .replace(DRY_PERCENT_PATTERN, '%');
    return isUnit(unit) ? { name: text.slice(0, index), unit } : [];
  });
}
