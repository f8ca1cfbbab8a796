import type { SqlConnection } from '@/lib/storage/database';
import checkIdsByText from './002-check-ids.json';

/** A record of format 1 with the fields that this migration reads. */
type Json = Record<string, unknown>;

interface Row {
  id: string;
  furnaceId: string;
}

/**
 * Replaces each record of `table` by the result of `convert`. A record that `convert` cannot read was
 * unreadable before, and stays as it is.
 */
async function convertRecords<Data extends Json>(
  connection: SqlConnection,
  table: string,
  convert: (data: Data, row: Row) => Json,
  ownerColumn = 'furnace_id',
): Promise<void> {
  const rows = await connection.getAllAsync<Row & { data: string }>(
    `SELECT id, ${ownerColumn} AS furnaceId, data FROM ${table}`,
    [],
  );
  for (const row of rows) {
    let data: string;
    try {
      data = JSON.stringify(convert(JSON.parse(row.data), row));
    } catch {
      continue;
    }
    await connection.runAsync(`UPDATE ${table} SET data = ? WHERE id = ?`, [data, row.id]);
  }
}

function removePrices(materials: Json[]): Json[] {
  return materials.map((material) => ({ ...material, pricePerT: undefined }));
}

type StoredMatrix = { rings?: Json[] | null; inputs?: Json };

/** The rings become one coke batch and one ore batch, each with its armor setting. */
function convertMatrix({ rings, inputs = {}, ...matrix }: StoredMatrix): Json {
  const { cokeArmorM, oreArmorM, ...topInputs } = inputs;
  const batches = Object.entries({ coke: cokeArmorM, ore: oreArmorM }).map(([material, armorM]) => ({
    material,
    armorM,
    rings: rings
      ?.filter((ring) => ring.material === material)
      .map(({ angleDeg, turns }) => ({ angleDeg, turns })),
  }));
  return { ...matrix, inputs: topInputs, batches };
}

type StoredPlan = {
  matrix?: StoredMatrix;
  checklist?: { text: string; done: boolean; isCustom: boolean }[];
  actualBlastNm3min?: (number | null)[];
  gasReadings?: unknown;
  baseline?: { furnaceBurden: { materials: Json[] } } | null;
};

function convertPlan({ checklist = [], actualBlastNm3min, baseline, matrix, ...plan }: StoredPlan): Json {
  const standardIds: Record<string, string | undefined> = checkIdsByText;
  const items = checklist.map((item, position) => {
    const standardId = item.isCustom ? undefined : standardIds[item.text];
    return { ...item, position, id: standardId ?? `custom-${position}`, isCustom: !standardId };
  });
  return {
    ...plan,
    matrix: matrix && convertMatrix(matrix),
    gasReadings: undefined,
    ticks: Object.fromEntries(items.map(({ id, done }) => [id, done])),
    customChecks: Object.fromEntries(
      items.filter((item) => item.isCustom).map(({ id, text, position }) => [id, { text, position }]),
    ),
    actualBlastByHour: actualBlastNm3min && { ...actualBlastNm3min },
    baseline: baseline && {
      ...baseline,
      furnaceBurden: { ...baseline.furnaceBurden, materials: removePrices(baseline.furnaceBurden.materials) },
    },
  };
}

function convertIncident({ steps, ...incident }: { steps: { text: string; doneAt: string | null }[] }): Json {
  return {
    ...incident,
    stepTexts: steps.map(({ text }) => text),
    doneAtByStep: { ...steps.map(({ doneAt }) => doneAt) },
  };
}

function convertRecipe(recipe: { entered: { materials: Json[] } }): Json {
  return { ...recipe, entered: { ...recipe.entered, materials: removePrices(recipe.entered.materials) } };
}

const LOG_TABLES = [
  'casts',
  'tuyere_logs',
  'taphole_logs',
  'hearth_readings',
  'production_rates',
  'shift_notes',
  'incidents',
  'hearth_entries',
];
const IS_OBJECT = `json_valid(data) AND json_type(data) = 'object'`;

/** Returns SQL that logs the typed `liquid` total of each furnace, if it still counts from the last dry cast. */
function buildTappedEntrySql(liquid: string): string {
  return `
INSERT INTO hearth_entries (id, furnace_id, data)
SELECT id || '/${liquid}', id, json_object('kind', '${liquid}', 'at', at, 'enteredAt', at, 'massT', mass_t, 'castKey', (
  SELECT coalesce(group_concat(cast_key, ';'), '') FROM (
    SELECT opened_at || '/' || iif(closed_at <= total.at, closed_at, '') || '/' ||
      coalesce(CAST(round(data ->> '${liquid}T' * 1000) AS INTEGER), '') AS cast_key
    FROM casts WHERE furnace_id = total.id AND opened_at <= total.at AND coalesce(closed_at > total.since, true)
    ORDER BY cast_key)))
FROM (SELECT id, data ->> '$.${liquid}Tapped.enteredAt' AS at, data ->> '$.${liquid}Tapped.massT' AS mass_t,
        data ->> '$.${liquid}Tapped.since' AS since FROM shift_states WHERE ${IS_OBJECT}) AS total
WHERE at IS NOT NULL AND since IS (
  SELECT max(dry_at) FROM (
    SELECT closed_at AS dry_at FROM casts WHERE furnace_id = total.id AND is_dry
    UNION ALL SELECT at FROM hearth_entries WHERE furnace_id = total.id AND kind = 'dry'));`;
}

const MOVE_RECORDS_SQL = `
INSERT INTO hearth_entries (id, furnace_id, data)
SELECT id || '/dry', id, json_insert(data -> 'lastCastEnd', '$.kind', 'dry') FROM shift_states
WHERE ${IS_OBJECT} AND data ->> 'lastCastEnd' IS NOT NULL;
${buildTappedEntrySql('iron')}
${buildTappedEntrySql('slag')}

INSERT INTO settings (id, data)
SELECT 'preferences', json_object('alertFurnaceIds', json_group_array(id)) FROM shift_states
WHERE ${IS_OBJECT} AND data ->> 'isAlertEnabled' HAVING count(*) > 0
ON CONFLICT (id) DO UPDATE SET data = json_patch(data, excluded.data) WHERE ${IS_OBJECT};
UPDATE shift_states SET data = json_remove(data, '$.lastCastEnd', '$.ironTapped', '$.slagTapped', '$.isAlertEnabled')
WHERE ${IS_OBJECT};

-- A sample that was renamed or has logs has become the user's own furnace.
UPDATE furnaces SET data = json_set(data, '$.isSample', json('false'))
WHERE data ->> 'isSample' AND (data ->> 'name' <> 'Sample furnace'
  OR ${LOG_TABLES.map((table) => `EXISTS (SELECT 1 FROM ${table} WHERE furnace_id = furnaces.id)`).join(' OR ')});

INSERT INTO prices (id, furnace_id, data)
SELECT id, id, json_patch(
  coalesce((SELECT json_object('currency', data ->> 'currency', 'coalPricePerT', data -> 'coalPricePerT')
            FROM cost_settings WHERE id = furnaces.id AND ${IS_OBJECT}), '{}'),
  json_object('pricesByMaterial', json((SELECT json_group_object(id, data -> 'pricePerT')
    FROM materials WHERE furnace_id = furnaces.id AND ${IS_OBJECT}))))
FROM furnaces;
UPDATE cost_settings SET data = json_remove(data, '$.currency', '$.coalPricePerT') WHERE ${IS_OBJECT};
UPDATE materials SET data = json_remove(data, '$.pricePerT') WHERE ${IS_OBJECT};

INSERT INTO gas_readings (id, furnace_id, data)
SELECT plans.id || '/' || (reading.value ->> 'id'), furnace_id,
  json_set(json_remove(reading.value, '$.id'), '$.planId', plans.id)
FROM plans, json_each(plans.data, '$.gasReadings') AS reading WHERE reading.type = 'object';

-- The observations of one instant form a round. A second one of the same tuyere starts another round.
CREATE TEMP TABLE round_logs (id TEXT PRIMARY KEY, round_id TEXT, furnace_id TEXT, at TEXT, tuyere_no, data TEXT);
INSERT INTO round_logs
SELECT id, iif(at IS NULL OR tuyere_no IS NULL, id, printf('%s/%s/%03d', furnace_id, at,
    row_number() OVER (PARTITION BY furnace_id, tuyere_no, at ORDER BY id))),
  furnace_id, at, coalesce(tuyere_no, 0), data
FROM tuyere_logs;
INSERT INTO tuyere_rounds (id, furnace_id, data)
SELECT log.round_id, log.furnace_id, json_object(
  'at', log.at,
  'observations', json_group_object(CAST(log.tuyere_no AS TEXT), log.data ->> 'observation'),
  'notes', json_group_object(CAST(log.tuyere_no AS TEXT), log.data ->> 'note') FILTER (WHERE log.data ->> 'note' <> ''),
  'supersededBy', json_group_object(CAST(log.tuyere_no AS TEXT), newer.round_id) FILTER (WHERE newer.id IS NOT NULL))
FROM round_logs AS log LEFT JOIN round_logs AS newer ON newer.id = log.data ->> 'supersededBy'
GROUP BY log.round_id;
DROP TABLE round_logs;
DROP TABLE tuyere_logs;
`;

/** Converts the records of format 1. Every typed value stays as typed. Furnaces get the phone's time zone. */
export async function convertFormat1Records(connection: SqlConnection): Promise<void> {
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  await connection.execAsync(MOVE_RECORDS_SQL);
  await convertRecords(connection, 'furnaces', (furnace) => ({ ...furnace, timeZone }), 'id');
  await convertRecords(connection, 'charging_matrices', convertMatrix);
  await convertRecords(connection, 'plans', convertPlan);
  await convertRecords(connection, 'incidents', convertIncident);
  await convertRecords(connection, 'recipes', convertRecipe);
}
