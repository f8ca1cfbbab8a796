/** The tables that a snapshot holds. A table follows every table that it references. */
export const INCLUDED_TABLE_NAMES = [
  'settings',
  'furnaces',
  'burdens',
  'charging_matrices',
  'permeability_targets',
  'shift_settings',
  'shift_states',
  'blast_settings',
  'cost_settings',
  'period_comparisons',
  'materials',
  'recipes',
  'operating_periods',
  'hearth_readings',
  'production_rates',
  'casts',
  'tuyere_logs',
  'taphole_logs',
  'shift_notes',
  'action_plan_edits',
  'incidents',
  'plans',
  'plant_cases',
  'carbon_cases',
  'projects',
  'repair_plans',
  'import_mappings',
  'lesson_progress',
  'suggestions',
] as const;

export type IncludedTableName = (typeof INCLUDED_TABLE_NAMES)[number];

/** The tables that belong to one installation. */
export const EXCLUDED_TABLE_NAMES = ['entitlements', 'backup_meta', 'request_queue'] as const;
