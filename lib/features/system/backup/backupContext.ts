import type { ApiClient } from '@/lib/api/ApiClient';
import type { Services } from '@/lib/services/services';
import type { Database } from '@/lib/storage/database';
import type { Table } from '@/lib/storage/records';

/** The dependencies of the backup and restore operations. */
export interface BackupContext extends Pick<Services, 'secrets' | 'openConnection'> {
  database: Database;
  tables: readonly Table[];
  api: ApiClient;
}
