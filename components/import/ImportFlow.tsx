import { Fragment, type ReactElement } from 'react';
import { QueryScreen } from '@/components/storage/QueryScreen';
import { useDatabaseQuery } from '@/components/storage/useDatabaseQuery';
import { buildTemplate } from '@/lib/import/buildTemplate';
import { IMPORT_FAILURES } from '@/lib/import/importFailure';
import { listImportMappings, type ImportMapping } from '@/lib/import/importMappings';
import type { ImportTarget } from '@/lib/import/importTarget';
import { SourceScreen, type SourceDescription } from './SourceScreen';
import { useTableReader, type ParseFile } from './useTableReader';

/** A file that has been read, and the table of it that the preview shows. */
export interface PreviewSource<Table> {
  fileName: string;
  tables: readonly Table[];
  tableIndex: number;
  savedMappings: readonly ImportMapping[];
  selectTable: (tableIndex: number) => void;
  closeFile: () => void;
}

interface ImportFlowProps<Table> {
  target: ImportTarget;
  parseFile: ParseFile<Table>;
  children: (source: PreviewSource<Table>) => ReactElement;
}

function describeSource(target: ImportTarget): SourceDescription {
  return {
    targetTitle: target.title,
    title: target.kind === 'blend' ? 'Import a laboratory report' : 'Import a data sheet',
    message: 'Excel, CSV, PDF or Word, read on this phone. You check each value before anything changes.',
    templateSummary: 'A spreadsheet of your current values',
    buildTemplateSheets: () => [buildTemplate(target)],
    failures: IMPORT_FAILURES,
  };
}

/** Asks for a file, then renders the preview in `children`, with fresh state for each table. */
export function ImportFlow<Table>({ target, parseFile, children }: ImportFlowProps<Table>): ReactElement {
  const reader = useTableReader(parseFile);
  const mappingsQuery = useDatabaseQuery(['importMappings'], listImportMappings);
  const { state, selectTable, resetReader } = reader;
  if (state.status !== 'read') return <SourceScreen description={describeSource(target)} reader={reader} />;
  return (
    <QueryScreen title="Import" query={mappingsQuery}>
      {(savedMappings) => (
        <Fragment key={state.tableIndex}>
          {children({ ...state, savedMappings, selectTable, closeFile: resetReader })}
        </Fragment>
      )}
    </QueryScreen>
  );
}
