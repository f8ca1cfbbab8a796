import { formatCount } from '@/lib/display/formatNumber';

/** The screen that the user knows each table of settings by. Tables with one title are shown together. */
const SETUP_TITLES: Record<string, string | undefined> = {
  furnaces: 'Furnace setup',
  burdens: 'Burden',
  materials: 'Burden',
  charging_matrices: 'Charging matrix',
  permeability_targets: 'Permeability targets',
  blast_settings: 'Blast and fuel',
  cost_settings: 'Least-cost limits',
  period_comparisons: 'Period comparison',
  shift_settings: 'Hearth and shift settings',
  shift_states: 'Ladles',
  log_settings: 'Specification',
  correction_settings: 'Correction coefficients',
  cooling_settings: 'Cooling setup',
  wear_settings: 'Hearth lining',
};

/** The singular and plural of the records whose table name is not what the user calls them. */
const NOUNS: Record<string, [string, string] | undefined> = {
  cast_samples: ['analysis', 'analyses'],
  taphole_logs: ['taphole check', 'taphole checks'],
  hearth_entries: ['hearth entry', 'hearth entries'],
  shift_patterns: ['change of shift times', 'changes of shift times'],
  loop_readings: ['water loop reading', 'water loop readings'],
  wear_points: ['hearth sensor', 'hearth sensors'],
  wear_readings: ['hearth wear reading', 'hearth wear readings'],
};

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

function getNouns(tableName: string): [singular: string, plural: string] {
  const words = tableName.replaceAll('_', ' ');
  return NOUNS[tableName] ?? [words.replace(/s$/, ''), words];
}

/** Returns a heading such as "Burden" or "Taphole checks". */
export function getTableTitle(tableName: string): string {
  return SETUP_TITLES[tableName] ?? capitalizeText(getNouns(tableName)[1]);
}

/** Returns a title for one record, such as "Taphole check". */
export function getRecordNoun(tableName: string): string {
  return capitalizeText(getNouns(tableName)[0]);
}

/** Returns a text such as "4 casts". */
export function formatRecordCount(tableName: string, count: number): string {
  return formatCount(count, ...getNouns(tableName));
}
