import { openDatabaseAsync } from 'expo-sqlite';
import type { SqlConnection } from '@/lib/storage/database';

/** expo-sqlite caches connections by `fileName`; each in-memory database needs its own. */
export function openSqliteConnection(fileName: string): Promise<SqlConnection> {
  return openDatabaseAsync(fileName, { useNewConnection: fileName === ':memory:' });
}
