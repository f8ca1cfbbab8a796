import { useQuery } from '@tanstack/react-query';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import DatabaseZap from 'lucide-react-native/icons/database-zap';
import { createContext, useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { FatalErrorScreen } from '@/components/ui/FatalErrorScreen';
import { useServices } from '@/components/ui/ServicesContext';
import { useRequiredContext } from '@/components/ui/useRequiredContext';
import type { Database } from '@/lib/storage/database';
import { describeStorageError } from '@/lib/storage/describeStorageError';
import { NewerDatabaseError, prepareDatabase } from '@/lib/storage/migrateDatabase';
import type { Table } from '@/lib/storage/records';

const DATABASE_FILE_NAME = 'ironstave.db';

const TablesContext = createContext<readonly Table[] | null>(null);
const DatabaseContext = createContext<Database | null>(null);

export function useDatabase(): Database {
  return useRequiredContext(DatabaseContext, 'DatabaseProvider');
}

/** Returns every table of the app. A table follows the tables that it references. */
export function useTables(): readonly Table[] {
  return useRequiredContext(TablesContext, 'DatabaseProvider');
}

/** Opens and migrates the database before it renders `children`. */
export function DatabaseProvider({
  tables,
  children,
}: PropsWithChildren<{ tables: readonly Table[] }>): ReactElement | null {
  const { openConnection } = useServices();
  const {
    data: database,
    error,
    refetch,
  } = useQuery({
    queryKey: ['openDatabase'],
    queryFn: async () => prepareDatabase(await openConnection(DATABASE_FILE_NAME)),
    staleTime: 'static',
  });

  useEffect(() => {
    if (database || error) hideSplashScreen();
  }, [database, error]);

  if (error instanceof NewerDatabaseError) {
    return (
      <FatalErrorScreen
        icon={DatabaseZap}
        title="Update Ironstave to open your work"
        message="Your data was saved by a newer version of the app. It has not been changed."
      />
    );
  }
  if (error) {
    return (
      <FatalErrorScreen
        icon={DatabaseZap}
        title="Your saved work could not be opened"
        message={`Nothing has been changed or deleted. ${describeStorageError(error)}`}
        onRetry={() => void refetch()}
      />
    );
  }
  return database ? (
    <DatabaseContext value={database}>
      <TablesContext value={tables}>{children}</TablesContext>
    </DatabaseContext>
  ) : null;
}
