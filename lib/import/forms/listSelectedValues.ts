import type { FormChange } from '@/lib/import/importTarget';
import type { RowSelection } from '@/lib/import/preview';
import type { FormRow } from './readForm';

/** Returns the values of the selected rows. A blank clears an input only if the user selects it. */
export function listSelectedValues(rows: readonly FormRow[], selection: RowSelection = {}): FormChange[] {
  return rows.flatMap(({ id, field, reading }) =>
    reading.kind === 'value' && (selection[id] ?? reading.value !== null)
      ? { binding: field, value: reading.value }
      : [],
  );
}
