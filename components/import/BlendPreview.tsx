import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useMemo, useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { CheckboxRow } from '@/components/ui/SelectionRows';
import type { BlendTarget } from '@/lib/import/importTarget';
import {
  buildBlendRows,
  isRowChanged,
  type BlendRow,
  type RowEdit,
} from '@/lib/import/materials/buildBlendRows';
import type { MaterialTable } from '@/lib/import/materials/detectMaterialTable';
import { readMaterials } from '@/lib/import/materials/readMaterials';
import {
  checkMaterialCount,
  identifyChange,
  isWholeBlend,
  listOmittedMaterials,
  listSelectedRows,
  selectLatestRows,
  selectRow,
} from '@/lib/import/materials/rowSelection';
import { getSourceDefinitions } from '@/lib/import/materials/sourceForms';
import { formatNameList, type RowSelection } from '@/lib/import/preview';
import { createId } from '@/lib/storage/createId';
import { BlendRowView } from './BlendRowView';
import type { PreviewSource } from './ImportFlow';
import { OutcomeCard } from './OutcomeCard';
import { PreviewScreen } from './PreviewScreen';
import { RowEditSheet } from './RowEditSheet';
import { SourceCard } from './SourceCard';
import { useDestinations } from './useDestinations';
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
  const { destinations, saveDestinations } = useDestinations(target.id, source.savedMappings);
  const [todayMs] = useState(Date.now);
  const [selection, setSelection] = useState<RowSelection>({});
  const [edits, setEdits] = useState<Partial<Record<string, RowEdit>>>({});
  const [editedRow, setEditedRow] = useState<BlendRow | null>(null);
  const [removalChoice, setRemovalChoice] = useState<boolean | null>(null);

  // A table can have thousands of rows, so a change of selection must not read it again.
  const { choices } = editor;
  const reading = useMemo(
    () => readMaterials(table, target, choices, todayMs),
    [table, target, choices, todayMs],
  );
  const { rows, questions } = useMemo(
    () => buildBlendRows(reading.materials, target, { edits, answers: choices.answers, destinations }),
    [reading, target, edits, choices, destinations],
  );
  const selectedRows = listSelectedRows(rows, selection);
  const rowChanges = selectedRows.map((row) => row.change);
  const omittedMaterials = listOmittedMaterials(rows, target);
  const shouldRemoveOmitted = removalChoice ?? isWholeBlend(rowChanges, target);
  const removals = shouldRemoveOmitted
    ? omittedMaterials.map((material) => ({
        ...material,
        values: { [target.weightKey]: 0 },
        analyzedOn: undefined,
      }))
    : [];
  const changes = [...rowChanges, ...removals];
  const latestSelection = selectLatestRows(rows);

  function saveEdit(row: BlendRow, edit: RowEdit): void {
    setEdits({ ...edits, [row.id]: edit });
    setSelection({ ...selection, [row.id]: true });
    setEditedRow(null);
  }

  function applyChanges(): () => void {
    const identifiedChanges = changes.map((change) => identifyChange(change, createId()));
    const undoChanges = target.applyChanges(identifiedChanges);
    const chosenEntries = selectedRows.flatMap((row, index) =>
      row.isChosen ? [[row.nameKey, identifiedChanges[index].id]] : [],
    );
    if (chosenEntries.length === 0) return undoChanges;
    saveDestinations(Object.fromEntries(chosenEntries));
    return () => {
      undoChanges();
      saveDestinations({});
    };
  }

  return (
    <>
      <PreviewScreen
        targetTitle={target.title}
        itemName="material"
        sourceCard={
          <>
            <SourceCard
              source={source}
              listRowNames={listRowNames}
              columnsTitle="Columns"
              columns={reading.columns}
              definitions={getSourceDefinitions(target)}
              editor={editor}
            />
            {reading.warnings.map((text) => (
              <Notice key={text} tone="amber" text={text} />
            ))}
          </>
        }
        outcomeCard={<OutcomeCard target={target} changes={changes} />}
        selectionControls={
          <>
            {Object.keys(latestSelection).length > 0 && (
              <Button
                label="Select the latest of each"
                icon={CalendarCheck}
                variant="secondary"
                onPress={() => setSelection({ ...selection, ...latestSelection })}
              />
            )}
            {omittedMaterials.length > 0 && (
              <ListCard>
                <CheckboxRow
                  title="Take out what the file does not list"
                  subtitle={formatNameList(omittedMaterials.map(({ name }) => name))}
                  isChecked={shouldRemoveOmitted}
                  onChange={setRemovalChoice}
                />
              </ListCard>
            )}
          </>
        }
        questions={[...reading.questions, ...questions]}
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
        changedCount={selectedRows.filter(isRowChanged).length + removals.length}
        conflict={checkMaterialCount(changes, target)}
        onApply={applyChanges}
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
