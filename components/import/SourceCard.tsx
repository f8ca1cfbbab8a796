import Columns from 'lucide-react-native/icons/columns-3';
import FileText from 'lucide-react-native/icons/file-text';
import Ruler from 'lucide-react-native/icons/ruler';
import Table from 'lucide-react-native/icons/table-2';
import { useState, type ReactElement, type ReactNode } from 'react';
import { TextButton } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { RadioRow } from '@/components/ui/SelectionRows';
import { Sheet } from '@/components/ui/Sheet';
import {
  listAssumedUnits,
  listMappingWarnings,
  type FieldDefinitions,
  type MappedColumn,
} from '@/lib/import/columnMapping';
import { parseNumberCell } from '@/lib/import/parseNumberCell';
import { formatNameList } from '@/lib/import/preview';
import type { PreviewSource } from './ImportFlow';
import { MappingSheet } from './MappingSheet';
import type { ChoiceEditor } from './useReadingChoices';

interface SourceCardProps<Table> {
  source: PreviewSource<Table>;
  /** Returns the names of the rows of `table`, by which the user recognizes it. */
  listRowNames: (table: Table) => string[];
  /** What the user calls `columns`. */
  columnsTitle: string;
  columns: readonly MappedColumn[];
  definitions: FieldDefinitions;
  editor: ChoiceEditor;
  /** Further rows of the card. */
  children?: ReactNode;
}

/** Shows which file, table and columns are read, and lets the user change each. */
export function SourceCard<Item extends { name: string }>({
  source,
  listRowNames,
  columnsTitle,
  columns,
  definitions,
  editor,
  children,
}: SourceCardProps<Item>): ReactElement {
  const { fileName, tables, tableIndex } = source;
  const [openSheet, setOpenSheet] = useState<'tables' | 'mapping' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const listedColumns = columns.filter(
    ({ key, cells }) => key !== null || cells.some((cell) => parseNumberCell(cell).kind !== 'blank'),
  );
  const unmappedLabels = listedColumns
    .filter(({ key, usage }) => key === null && !usage)
    .map(({ label }) => label);
  const assumedUnits = listAssumedUnits(columns, definitions);
  const mappingNotes = [
    editor.isRemembered && 'As you matched them last time.',
    unmappedLabels.length > 0 && `Not matched: ${formatNameList(unmappedLabels)}`,
  ];
  const getTableTitle = (index: number): string =>
    tables[index].name === fileName ? `Table ${index + 1}` : tables[index].name;

  function selectTable(index: number): void {
    closeSheet();
    source.selectTable(index);
  }

  return (
    <>
      <ListCard>
        <ListRow
          icon={FileText}
          title={fileName}
          trailing={<TextButton label="Change" accessibilityLabel="Change file" onPress={source.closeFile} />}
        />
        {tables.length > 1 && (
          <ListRow
            icon={Table}
            iconTone="amber"
            title={getTableTitle(tableIndex)}
            subtitle={`One of ${tables.length} tables in this file`}
            onPress={() => setOpenSheet('tables')}
          />
        )}
        {children}
        {listedColumns.length > 0 && (
          <ListRow
            icon={Columns}
            title={`${columnsTitle}: ${listedColumns.length - unmappedLabels.length} of ${listedColumns.length} matched`}
            subtitle={mappingNotes.filter(Boolean).join(' ')}
            onPress={() => setOpenSheet('mapping')}
          />
        )}
      </ListCard>
      {listMappingWarnings(columns, definitions).map((text, index) => (
        <Notice key={index} tone="amber" text={text} />
      ))}
      {assumedUnits.length > 0 && (
        <Notice tone="info" icon={Ruler} title="No unit in the file" text={assumedUnits.join('\n')} />
      )}
      {openSheet === 'tables' && (
        <Sheet title="Choose a table" onClose={closeSheet}>
          <ListCard>
            {tables.map((table, index) => (
              <RadioRow
                key={index}
                title={getTableTitle(index)}
                subtitle={formatNameList(listRowNames(table))}
                isChecked={index === tableIndex}
                onSelect={() => selectTable(index)}
              />
            ))}
          </ListCard>
        </Sheet>
      )}
      {openSheet === 'mapping' && (
        <MappingSheet
          title={columnsTitle}
          columns={listedColumns}
          definitions={definitions}
          onMap={editor.mapColumn}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
