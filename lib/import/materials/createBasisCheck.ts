import type { SourceColumn } from '@/lib/import/columnMapping';
import { isIronOxide } from '@/lib/import/ironOxides';
import { matchesWords } from '@/lib/import/wordPatterns';
import type { MaterialRow } from './listMaterialRows';

/** The fields that a laboratory reports as per cent of the dry material, of the wet material or of its ash. */
const CHEMISTRY_KEYS = ['fe', 'sio2', 'al2o3', 'cao', 'mgo'];

const ASH_BASIS_MESSAGE =
  'This looks like an analysis of the ash, so it starts deselected. Values must be per cent of the whole material: multiply each by ash % ÷ 100.';
const WET_BASIS_MESSAGE =
  'The file says wet or as received, so this starts deselected. Select it only if the analysis is on a dry basis.';

function statesWetBasis(headings: readonly string[]): boolean {
  return (
    headings.some((heading) => matchesWords(heading, 'wetBasis') && !matchesWords(heading, 'moisture')) &&
    !headings.some((heading) => matchesWords(heading, 'dryBasis'))
  );
}

/** Returns a function that deselects a row whose analysis may not be per cent of the dry material. */
export function createBasisCheck(
  columns: readonly SourceColumn[],
  titles: readonly string[],
  hasGroupRow: boolean,
): (row: MaterialRow) => MaterialRow {
  const chemistryLabels = columns
    .filter(({ keys }) => keys.some((key) => CHEMISTRY_KEYS.includes(key) || isIronOxide(key)))
    .map(({ label }) => label);
  const hasAshTitle = titles.some((title) => matchesWords(title, 'ashBasis'));
  // A group row is the first title, and "As received" in it often applies only to the moisture column.
  const isWetBasis = statesWetBasis([...titles.slice(hasGroupRow ? 1 : 0), ...chemistryLabels]);

  return (row) => {
    const canBeFuel = row.type === undefined || matchesWords(`${row.type} ${row.name}`, 'fuel');
    const isAshBasis = (hasAshTitle && canBeFuel) || matchesWords(row.name, 'ashBasis');
    if (chemistryLabels.length === 0 || !(isAshBasis || isWetBasis)) return row;
    const text = isAshBasis ? ASH_BASIS_MESSAGE : WET_BASIS_MESSAGE;
    return { ...row, isSuggested: false, findings: [...row.findings, { tone: 'amber', text }] };
  };
}
