import { useState, type ReactElement } from 'react';
import { TextField } from '@/components/forms/TextField';
import { MAX_CAST_NUMBER_LENGTH, parseCastNumber } from '@/lib/features/operations/shifts/parseCastNumber';

interface CastNumberFieldProps {
  value: string | null;
  onChange: (castNo: string | null) => void;
}

/** The plant's own number of a cast. The typed text stays as it is until `value` changes for another reason. */
export function CastNumberField({ value, onChange }: CastNumberFieldProps): ReactElement {
  const [text, setText] = useState(value ?? '');
  return (
    <TextField
      label="Cast number"
      placeholder="Optional"
      value={parseCastNumber(text) === value ? text : (value ?? '')}
      onChangeText={(nextText) => {
        setText(nextText);
        onChange(parseCastNumber(nextText));
      }}
      maxLength={MAX_CAST_NUMBER_LENGTH}
      autoCapitalize="characters"
      autoCorrect={false}
    />
  );
}
