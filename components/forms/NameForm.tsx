import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '@/components/ui/Button';
import { nameSchema } from '@/lib/inputs/names';
import { TextField } from './TextField';

const formSchema = z.object({ name: nameSchema });

interface NameFormProps {
  initialName: string;
  submitLabel: string;
  onSubmit: (name: string) => unknown;
}

/** The content of a sheet that asks for a name. */
export function NameForm({ initialName, submitLabel, onSubmit }: NameFormProps): ReactElement {
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { name: initialName },
  });
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name: 'name' });
  const submitForm = (): void => void handleSubmit(({ name }) => onSubmit(name))();
  return (
    <>
      <TextField
        label="Name"
        value={value}
        onChangeText={onChange}
        errorMessage={fieldState.error?.message}
        autoFocus
        shouldSelectOnFocus
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      <Button label={submitLabel} isBusy={formState.isSubmitting} onPress={submitForm} />
    </>
  );
}
