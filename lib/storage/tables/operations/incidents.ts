import { z } from 'zod';
import type { SqlConnection } from '@/lib/storage/database';
import { timestampSchema } from '@/lib/storage/fieldSchemas';
import type { LogSelection } from '@/lib/storage/listLogPage';
import {
  FURNACE_FOREIGN_KEY,
  listReadableRecords,
  listRecords,
  type RecordList,
  type Table,
} from '@/lib/storage/records';
import { correctionKindSchema } from './correctionKind';

/** Who wrote a plan's text: the app, the app with the plant's changes, or the plant. */
const planOriginSchema = z.enum(['builtIn', 'edited', 'plant']);

export type PlanOrigin = z.infer<typeof planOriginSchema>;

const planSnapshotSchema = z.object({
  origin: planOriginSchema,
  hazard: z.string(),
  safetyNote: z.string(),
  signs: z.array(z.string()),
  prohibitions: z.array(z.string()),
  /** By step index. */
  correctionKinds: z.array(correctionKindSchema.nullable()),
});

/** One run of an action plan. It keeps the text that it started with. */
const incidentSchema = z.object({
  id: z.string(),
  furnaceId: z.string().nullable(),
  actionPlanId: z.string(),
  title: z.string(),
  stepTexts: z.array(z.string()),
  /** The rest of the plan's text. Absent in an incident of format 1. */
  planSnapshot: planSnapshotSchema.optional(),
  /** The time at which each step was ticked, by step index. */
  doneAtByStep: z.record(z.string(), timestampSchema.nullable()).default({}),
  note: z.string(),
  startedAt: timestampSchema,
  closedAt: timestampSchema.nullable(),
});

export type Incident = z.infer<typeof incidentSchema>;

export const INCIDENTS_TABLE: Table<Incident> = {
  name: 'incidents',
  schema: incidentSchema,
  foreignKeys: FURNACE_FOREIGN_KEY,
  label: 'Incidents',
  isShared: true,
};

export const CLOSED_INCIDENTS: LogSelection<Incident> = {
  table: INCIDENTS_TABLE,
  timeColumn: 'closed_at',
  filter: 'closed_at IS NOT NULL',
  parameters: [],
};

export function listOpenIncidents(connection: SqlConnection): Promise<RecordList<Incident>> {
  return listReadableRecords(
    connection,
    INCIDENTS_TABLE,
    'INDEXED BY incidents_by_closing WHERE closed_at IS NULL ORDER BY started_at DESC',
  );
}

/** Returns the incidents of `furnaceId` that were open at any time from `start` to `end`, oldest first. */
export function listOverlappingIncidents(
  connection: SqlConnection,
  furnaceId: string,
  start: string,
  end: string,
): Promise<Incident[]> {
  return listRecords(
    connection,
    INCIDENTS_TABLE,
    `WHERE id IN (SELECT id FROM incidents WHERE closed_at IS NULL UNION ALL SELECT id FROM incidents WHERE closed_at >= ?)
       AND furnace_id = ? AND started_at < ? ORDER BY started_at`,
    [start, furnaceId, end],
  );
}
