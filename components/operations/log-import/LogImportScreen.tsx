import type { ReactElement } from 'react';
import type { FurnaceProps } from '@/components/furnace/setup/FurnaceRoute';
import { SourceScreen } from '@/components/import/SourceScreen';
import { useTableReader } from '@/components/import/useTableReader';
import { QueryScreen } from '@/components/storage/QueryScreen';
import { useDatabaseQuery } from '@/components/storage/useDatabaseQuery';
import { buildLogTemplate } from '@/lib/features/operations/log-import/buildLogTemplate';
import { LOG_FAILURES, LOG_LIMITS, parseLogFile } from '@/lib/features/operations/log-import/parseLogFile';
import { readShiftCalendar } from '@/lib/features/operations/shifts/shifts';
import { listImportMappings } from '@/lib/import/importMappings';
import { EarlierImports } from './EarlierImports';
import { LogPreview } from './LogPreview';

/** Imports casts, samples, ladle weights and days into the log of a furnace. */
export function LogImportScreen({ furnaceBurden: { furnace } }: FurnaceProps): ReactElement {
  const reader = useTableReader(parseLogFile, LOG_LIMITS);
  const query = useDatabaseQuery(['logImportSettings', furnace.id], async (connection) => ({
    calendar: await readShiftCalendar(connection, furnace),
    savedMappings: await listImportMappings(connection),
  }));
  const { state, selectTable, resetReader } = reader;
  if (state.status !== 'read') {
    const description = {
      targetTitle: `${furnace.name} log`,
      title: 'Bring in your history',
      message:
        'Analyses, casts, ladle weights or daily figures, up to 100,000 rows. Only what is new is added.',
      templateSummary: 'A sheet each for samples, casts, ladles and days',
      buildTemplateSheets: buildLogTemplate,
      failures: LOG_FAILURES,
    };
    return (
      <SourceScreen description={description} reader={reader}>
        <EarlierImports furnaceId={furnace.id} />
      </SourceScreen>
    );
  }
  return (
    <QueryScreen title="Import" query={query}>
      {({ calendar, savedMappings }) => (
        <LogPreview
          key={state.tableIndex}
          furnace={furnace}
          calendar={calendar}
          source={{ ...state, savedMappings, selectTable, closeFile: resetReader }}
        />
      )}
    </QueryScreen>
  );
}
