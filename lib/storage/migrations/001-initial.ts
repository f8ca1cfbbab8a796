/**
 * Format version 1. Each table has an `id`, its foreign keys, and the remaining fields as JSON in
 * `data`. Generated columns expose the JSON fields that queries filter or sort by; times in them are
 * ISO 8601 strings in UTC, which sort as text.
 */
const RECORD = 'id TEXT PRIMARY KEY NOT NULL, data TEXT NOT NULL';
const OWNED_RECORD = `${RECORD}, furnace_id TEXT NOT NULL REFERENCES furnaces (id) ON DELETE CASCADE`;
const ONE_PER_FURNACE = `${OWNED_RECORD} CHECK (furnace_id = id)`;
const LINKED_RECORD = `${RECORD}, furnace_id TEXT REFERENCES furnaces (id) ON DELETE SET NULL`;

export const INITIAL_MIGRATION = `
CREATE TABLE settings (${RECORD});
CREATE TABLE furnaces (${RECORD}, created_at TEXT AS (data ->> 'createdAt'));

CREATE TABLE burdens (${ONE_PER_FURNACE});
CREATE TABLE charging_matrices (${ONE_PER_FURNACE});
CREATE TABLE permeability_targets (${ONE_PER_FURNACE});
CREATE TABLE shift_settings (${ONE_PER_FURNACE});
CREATE TABLE shift_states (${ONE_PER_FURNACE});
CREATE TABLE blast_settings (${ONE_PER_FURNACE});
CREATE TABLE cost_settings (${ONE_PER_FURNACE});
CREATE TABLE period_comparisons (${ONE_PER_FURNACE});

CREATE TABLE materials (${OWNED_RECORD});
CREATE INDEX materials_by_furnace ON materials (furnace_id);

CREATE TABLE recipes (${OWNED_RECORD}, created_at TEXT AS (data ->> 'createdAt'));
CREATE INDEX recipes_by_time ON recipes (furnace_id, created_at);

CREATE TABLE operating_periods (${OWNED_RECORD}, created_at TEXT AS (data ->> 'createdAt'));
CREATE INDEX operating_periods_by_time ON operating_periods (furnace_id, created_at);

CREATE TABLE hearth_readings (${OWNED_RECORD}, created_at TEXT AS (data ->> 'createdAt'));
CREATE INDEX hearth_readings_by_time ON hearth_readings (furnace_id, created_at, id);

CREATE TABLE production_rates (${OWNED_RECORD}, at TEXT AS (data ->> 'at'));
CREATE INDEX production_rates_by_time ON production_rates (furnace_id, at, id);

CREATE TABLE casts (
  ${OWNED_RECORD},
  taphole_no INTEGER AS (data ->> 'tapholeNo'),
  opened_at TEXT AS (data ->> 'openedAt'),
  closed_at TEXT AS (data ->> 'closedAt'),
  is_dry INTEGER AS (data ->> 'isDry')
);
CREATE INDEX casts_by_opening ON casts (furnace_id, opened_at, id);
CREATE INDEX casts_by_closing ON casts (furnace_id, closed_at);
CREATE INDEX casts_by_dry_closing ON casts (furnace_id, is_dry, closed_at);
CREATE INDEX casts_by_taphole ON casts (furnace_id, taphole_no, opened_at, id);

CREATE TABLE tuyere_logs (${OWNED_RECORD}, tuyere_no INTEGER AS (data ->> 'tuyereNo'), at TEXT AS (data ->> 'at'));
CREATE INDEX tuyere_logs_by_time ON tuyere_logs (furnace_id, at, id);
CREATE INDEX tuyere_logs_by_tuyere ON tuyere_logs (furnace_id, tuyere_no, at, id);

CREATE TABLE taphole_logs (${OWNED_RECORD}, taphole_no INTEGER AS (data ->> 'tapholeNo'), at TEXT AS (data ->> 'at'));
CREATE INDEX taphole_logs_by_time ON taphole_logs (furnace_id, at, id);
CREATE INDEX taphole_logs_by_taphole ON taphole_logs (furnace_id, taphole_no, at, id);

CREATE TABLE shift_notes (${OWNED_RECORD}, shift_start TEXT AS (data ->> 'shiftStart'));
CREATE INDEX shift_notes_by_time ON shift_notes (furnace_id, shift_start);

CREATE TABLE action_plan_edits (${RECORD});
CREATE TABLE incidents (
  ${LINKED_RECORD},
  action_plan_id TEXT AS (data ->> 'actionPlanId'),
  started_at TEXT AS (data ->> 'startedAt'),
  closed_at TEXT AS (data ->> 'closedAt')
);
CREATE INDEX incidents_by_start ON incidents (started_at, id);
CREATE INDEX incidents_by_closing ON incidents (closed_at, id);

CREATE TABLE plans (${OWNED_RECORD}, kind TEXT AS (data ->> 'kind'), updated_at TEXT AS (data ->> 'updatedAt'));
CREATE INDEX plans_by_furnace ON plans (furnace_id, updated_at);

CREATE TABLE plant_cases (${RECORD}, plant TEXT AS (data ->> 'plant'), updated_at TEXT AS (data ->> 'updatedAt'));
CREATE TABLE carbon_cases (${LINKED_RECORD}, updated_at TEXT AS (data ->> 'updatedAt'));

CREATE TABLE projects (${RECORD}, updated_at TEXT AS (data ->> 'updatedAt'));
CREATE TABLE repair_plans (
  ${LINKED_RECORD},
  blow_down_plan_id TEXT REFERENCES plans (id) ON DELETE SET NULL,
  blow_in_plan_id TEXT REFERENCES plans (id) ON DELETE SET NULL,
  updated_at TEXT AS (data ->> 'updatedAt')
);

CREATE TABLE import_mappings (${RECORD});
CREATE TABLE lesson_progress (${RECORD}, updated_at TEXT AS (data ->> 'updatedAt'));

CREATE TABLE suggestions (${RECORD}, created_at TEXT AS (data ->> 'createdAt'));
CREATE TABLE entitlements (${RECORD});
CREATE TABLE backup_meta (${RECORD});
CREATE TABLE request_queue (${RECORD}, created_at TEXT AS (data ->> 'createdAt'));
`;
