import type { ComponentProps, ReactElement } from 'react';
import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { TextField } from '@/components/forms/TextField';

interface FormTextFieldProps<Values extends FieldValues> extends ComponentProps<typeof TextField> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
}

/** A `TextField` bound to the field `name` of a react-hook-form form. */
export function FormTextField<Values extends FieldValues>({
  control,
  name,
  ...fieldProps
}: FormTextFieldProps<Values>): ReactElement {
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      {...fieldProps}
      value={value}
      onChangeText={onChange}
      errorMessage={fieldState.error?.message}
    />
  );
}
