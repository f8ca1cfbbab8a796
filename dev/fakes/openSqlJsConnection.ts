import initSqlJs from 'sql.js';
import type { SqlConnection, SqlValue } from '@/lib/storage/database';

export interface SqlJsConnection extends SqlConnection {
  exportFile: () => Uint8Array;
}

/** Opens an in-memory SQLite database under Node, empty or from the database file `fileBytes`. */
export async function openSqlJsConnection(fileBytes?: Uint8Array): Promise<SqlJsConnection> {
  const { Database } = await initSqlJs();
  const database = new Database(fileBytes);
  return {
    async execAsync(sql) {
      database.exec(sql);
    },
    async runAsync(sql, parameters) {
      database.run(sql, parameters);
    },
    async getAllAsync<Row>(sql: string, parameters: SqlValue[]) {
      const [result] = database.exec(sql, parameters);
      if (!result) return [];
      return result.values.map(
        (values) => Object.fromEntries(result.columns.map((column, index) => [column, values[index]])) as Row,
      );
    },
    closeAsync: async () => database.close(),
    exportFile: () => database.export(),
  };
}
