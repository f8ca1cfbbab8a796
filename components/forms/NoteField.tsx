import type { ReactElement } from 'react';
import { formatNumber } from '@/lib/display/formatNumber';
import { TextField } from './TextField';

const MAX_NOTE_LENGTH = 2000;

interface NoteFieldProps {
  label?: string;
  placeholder?: string;
  value: string;
  onChange: (value: string) => void;
  isMultiline?: boolean;
}

/** Optional free text. It says so when it has reached its length limit. */
export function NoteField({
  label = 'Note',
  placeholder = 'Optional',
  value,
  onChange,
  isMultiline,
}: NoteFieldProps): ReactElement {
  const limitMessage = `A note holds up to ${formatNumber(MAX_NOTE_LENGTH, 0)} characters.`;
  return (
    <TextField
      label={label}
      placeholder={placeholder}
      value={value}
      onChangeText={onChange}
      multiline={isMultiline}
      maxLength={MAX_NOTE_LENGTH}
      errorMessage={value.length >= MAX_NOTE_LENGTH ? limitMessage : null}
    />
  );
}
