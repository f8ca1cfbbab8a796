import { openSqlJsConnection } from '@/dev/fakes/openSqlJsConnection';
import { prepareDatabase } from '@/lib/storage/migrateDatabase';

export async function createTestDatabase() {
  const connection = await openSqlJsConnection();
  return { connection, database: await prepareDatabase(connection) };
}

export async function countRows(connection, tableName) {
  const [row] = await connection.getAllAsync(`SELECT count(*) AS count FROM ${tableName}`, []);
  return row.count;
}
