import type { SqlConnection } from '@/lib/storage/database';
import { listCastOverlaps, listTouchedCastIds } from './combineCasts';
import type { MergeJournal } from './MergeJournal';

/** Times that were valid on each phone, and contradict each other once merged. */
export interface CastConflict {
  kind: 'inverted' | 'overlap';
  openedAt: string;
}

/** Returns the conflicts among the casts that the merge of `journal` touched, newest first. */
export async function listCastConflicts(
  connection: SqlConnection,
  furnaceId: string,
  journal: MergeJournal,
): Promise<CastConflict[]> {
  const castIds = listTouchedCastIds(journal);
  const inversions = await connection.getAllAsync<CastConflict>(
    `SELECT 'inverted' AS kind, opened_at AS openedAt FROM casts
     WHERE id IN (SELECT value FROM json_each(?)) AND closed_at < opened_at`,
    [JSON.stringify(castIds)],
  );
  const overlaps = (await listCastOverlaps(connection, furnaceId, castIds)).map(
    ({ first, second }): CastConflict => ({
      kind: 'overlap',
      openedAt: [first.openedAt, second.openedAt].sort()[0],
    }),
  );
  return [...inversions, ...overlaps].sort(
    (first, second) => Date.parse(second.openedAt) - Date.parse(first.openedAt),
  );
}
