import type { Page } from '@playwright/test';
import type { Services } from '@/lib/services/services';
import type { SqlConnection, SqlValue } from '@/lib/storage/database';

declare const openPreviewConnection: Services['openConnection'];

/** Returns a connection to the database of the preview in `page`. Load the page again to show what it wrote. */
export function createPageConnection(page: Page): SqlConnection {
  return {
    execAsync: (sql) =>
      page.evaluate(async (text) => (await openPreviewConnection('ironstave.db')).execAsync(text), sql),
    runAsync: (sql, parameters) =>
      page.evaluate(
        async (query) => (await openPreviewConnection('ironstave.db')).runAsync(query.sql, query.parameters),
        { sql, parameters },
      ),
    getAllAsync: <Row>(sql: string, parameters: SqlValue[]) =>
      page.evaluate(
        async (query) =>
          (await openPreviewConnection('ironstave.db')).getAllAsync<Row>(query.sql, query.parameters),
        { sql, parameters },
      ),
    closeAsync: () => Promise.resolve(),
  };
}
