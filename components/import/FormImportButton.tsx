import type { ReactElement } from 'react';
import type { FormTarget } from '@/lib/import/importTarget';
import { ImportButton, type ImportButtonProps } from './ImportButton';

/** Fills the inputs of `groups` from the label and value rows of a file. */
export function FormImportButton({
  variant,
  ...form
}: ImportButtonProps & Omit<FormTarget, 'kind'>): ReactElement {
  return (
    <ImportButton title={form.title} variant={variant} createTarget={() => ({ kind: 'form', ...form })} />
  );
}
