import Search from 'lucide-react-native/icons/search';
import { useState, type ComponentProps, type ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Layout';
import { nameSchema } from '@/lib/inputs/names';
import { FieldError, InputBox } from './InputBox';

interface TextFieldProps extends ComponentProps<typeof InputBox> {
  label: string;
  errorMessage?: string | null;
}

export function TextField({ label, errorMessage, ...inputProps }: TextFieldProps): ReactElement {
  return (
    <Column gap="xs">
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
      <InputBox aria-label={label} isInvalid={Boolean(errorMessage)} {...inputProps} />
      <FieldError message={errorMessage} />
    </Column>
  );
}

interface ControlledTextProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
}

/** An autosaved name. Invalid text stays in the field and restores the name from before the edit. */
export function NameField({ label, value, onChange }: ControlledTextProps): ReactElement {
  const [edit, setEdit] = useState<{ initialName: string; text: string } | null>(null);
  const errorMessage = edit && nameSchema.safeParse(edit.text).error?.issues[0].message;

  function changeText(text: string): void {
    const initialName = edit?.initialName ?? value;
    setEdit({ initialName, text });
    onChange(nameSchema.safeParse(text).data ?? initialName);
  }

  function finishEdit(): void {
    if (!errorMessage) setEdit(null);
  }

  return (
    <TextField
      label={label}
      value={edit?.text ?? value}
      onChangeText={changeText}
      onBlur={finishEdit}
      errorMessage={errorMessage}
    />
  );
}

export function SearchField({
  label,
  value,
  onChange,
  shouldFocus,
}: ControlledTextProps & { shouldFocus?: boolean }): ReactElement {
  return (
    <InputBox
      autoFocus={shouldFocus}
      aria-label={label}
      placeholder={label}
      value={value}
      onChangeText={onChange}
      autoCapitalize="none"
      autoCorrect={false}
      clearButtonMode="while-editing"
      returnKeyType="search"
      leading={<Icon icon={Search} />}
    />
  );
}
