import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '@/components/ui/Layout';
import { SPACING } from '@/lib/display/tokens';
import type { FormTable } from '@/lib/import/forms/detectFormTables';
import { getFormDefinitions, listFormFields } from '@/lib/import/forms/formFields';
import { listSelectedValues, readForm, type FormRow } from '@/lib/import/forms/readForm';
import type { FormTarget } from '@/lib/import/importTarget';
import { buildPreviewValue, listReadingFindings, type RowSelection } from '@/lib/import/preview';
import type { PreviewSource } from './ImportFlow';
import { Findings, RowCheckbox, ValueChange } from './PreviewRowParts';
import { PreviewScreen } from './PreviewScreen';
import { SourceCard } from './SourceCard';
import { useReadingChoices } from './useReadingChoices';

interface FormRowViewProps {
  row: FormRow;
  label: string;
  isSelected: boolean;
  onSelect: (isSelected: boolean) => void;
}

function FormRowView({
  row: { field, reading, sourceText },
  label,
  isSelected,
  onSelect,
}: FormRowViewProps): ReactElement {
  const findings = listReadingFindings(reading);
  return (
    <>
      <RowCheckbox
        title={label}
        subtitle={`File: ${sourceText}`}
        isChecked={isSelected}
        isDisabled={reading.kind !== 'value'}
        onChange={onSelect}
      >
        <ValueChange
          value={buildPreviewValue(reading, field.value, field.definition)}
          unit={field.definition.unit}
          align="right"
        />
      </RowCheckbox>
      {findings.length > 0 && (
        <Column style={styles.findings}>
          <Findings findings={findings} />
        </Column>
      )}
    </>
  );
}

function listRowNames(table: FormTable): string[] {
  return table.columns.filter((column) => column.keys.length > 0).map((column) => column.label);
}

export function FormPreview({
  target,
  source,
}: {
  target: FormTarget;
  source: PreviewSource<FormTable>;
}): ReactElement {
  const table = source.tables[source.tableIndex];
  const fields = listFormFields(target.groups);
  const definitions = getFormDefinitions(fields);
  const editor = useReadingChoices(definitions, table.columns, source.savedMappings);
  const [selection, setSelection] = useState<RowSelection>({});

  const { columns, questions, rows } = readForm(table, fields, editor.choices);
  const selectedValues = listSelectedValues(rows, selection);
  const changes = selectedValues.filter(({ binding, value }) => value !== binding.value);

  function applyChanges(): () => void {
    for (const { binding, value } of changes) binding.onChange(value);
    return () => changes.forEach(({ binding }) => binding.onChange(binding.value));
  }

  return (
    <PreviewScreen
      targetTitle={target.title}
      itemName="value"
      sourceCard={
        <SourceCard
          source={source}
          listRowNames={listRowNames}
          columnsTitle="Labels"
          columns={columns}
          definitions={definitions}
          editor={editor}
        />
      }
      questions={questions}
      editor={editor}
      rows={rows}
      renderRow={(row) => (
        <FormRowView
          row={row}
          label={definitions[row.field.key].label}
          isSelected={selectedValues.some(({ binding }) => binding === row.field)}
          onSelect={(isSelected) => setSelection({ ...selection, [row.id]: isSelected })}
        />
      )}
      selectedCount={selectedValues.length}
      changedCount={changes.length}
      conflict={target.findConflict?.(changes) ?? null}
      onApply={applyChanges}
    />
  );
}

const styles = StyleSheet.create({
  findings: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
