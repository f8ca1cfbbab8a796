import { useMemo, useState, type ReactElement } from 'react';
import type { BlendTarget } from '@/lib/import/importTarget';
import {
  buildBlendRows,
  isRowChanged,
  type BlendRow,
  type RowEdit,
} from '@/lib/import/materials/buildBlendRows';
import type { MaterialTable } from '@/lib/import/materials/detectMaterialTable';
import { readMaterials } from '@/lib/import/materials/readMaterials';
import { checkMaterialCount, listSelectedRows, selectRow } from '@/lib/import/materials/rowSelection';
import type { RowSelection } from '@/lib/import/preview';
import { BlendRowView } from './BlendRowView';
import type { PreviewSource } from './ImportFlow';
import { OutcomeCard } from './OutcomeCard';
import { PreviewScreen } from './PreviewScreen';
import { RowEditSheet } from './RowEditSheet';
import { SourceCard } from './SourceCard';
import { useReadingChoices } from './useReadingChoices';

interface BlendPreviewProps {
  target: BlendTarget;
  source: PreviewSource<MaterialTable>;
}

function listRowNames(table: MaterialTable): string[] {
  return table.rows.map((row) => row.name);
}

export function BlendPreview({ target, source }: BlendPreviewProps): ReactElement {
  const table = source.tables[source.tableIndex];
  const editor = useReadingChoices(target.definitions, table.columns, source.savedMappings);
  const [selection, setSelection] = useState<RowSelection>({});
  const [edits, setEdits] = useState<Partial<Record<string, RowEdit>>>({});
  const [editedRow, setEditedRow] = useState<BlendRow | null>(null);

  // A table can have thousands of rows, so a change of selection must not read it again.
  const { choices } = editor;
  const { columns, questions, materials } = useMemo(
    () => readMaterials(table, target, choices),
    [table, target, choices],
  );
  const rows = useMemo(() => buildBlendRows(materials, target, edits), [materials, target, edits]);
  const selectedRows = listSelectedRows(rows, selection);
  const changes = selectedRows.map((row) => row.change);

  function saveEdit(row: BlendRow, edit: RowEdit): void {
    setEdits({ ...edits, [row.id]: edit });
    setSelection({ ...selection, [row.id]: true });
    setEditedRow(null);
  }

  return (
    <>
      <PreviewScreen
        targetTitle={target.title}
        itemName="material"
        sourceCard={
          <SourceCard
            source={source}
            listRowNames={listRowNames}
            columnsTitle="Columns"
            columns={columns}
            definitions={target.definitions}
            editor={editor}
          />
        }
        outcomeCard={<OutcomeCard target={target} changes={changes} />}
        questions={questions}
        editor={editor}
        rows={rows}
        renderRow={(row) => (
          <BlendRowView
            row={row}
            target={target}
            isSelected={selectedRows.includes(row)}
            onSelect={(isSelected) => setSelection(selectRow(rows, selection, row, isSelected))}
            onEdit={() => setEditedRow(row)}
          />
        )}
        selectedCount={selectedRows.length}
        changedCount={selectedRows.filter(isRowChanged).length}
        conflict={checkMaterialCount(changes, target)}
        onApply={() => target.applyChanges(changes)}
        onUndo={() => target.applyChanges([])}
      />
      {editedRow && (
        <RowEditSheet
          row={editedRow}
          target={target}
          onSave={(edit) => saveEdit(editedRow, edit)}
          onClose={() => setEditedRow(null)}
        />
      )}
    </>
  );
}
