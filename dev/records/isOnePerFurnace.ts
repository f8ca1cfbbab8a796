import type { SqlConnection } from '@/lib/storage/database';
import type { Table } from '@/lib/storage/records';

/** Returns whether `table` allows one record per furnace, whose id is the furnace's. */
export async function isOnePerFurnace(connection: SqlConnection, table: Table): Promise<boolean> {
  const rows = await connection.getAllAsync(
    `SELECT 1 FROM sqlite_schema WHERE name = ? AND sql LIKE '%CHECK (furnace_id = id)%'`,
    [table.name],
  );
  return rows.length > 0;
}
