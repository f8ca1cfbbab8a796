import type { PropsWithChildren, ReactElement } from 'react';
import { FormProvider, useForm, useFormState } from 'react-hook-form';

/** Holds the errors of the number fields inside it, by field id. Every `Screen` has one. */
export function FormScope({ children }: PropsWithChildren): ReactElement {
  const form = useForm();
  return <FormProvider {...form}>{children}</FormProvider>;
}

/** Returns the labels of the fields in the enclosing `FormScope` whose text is invalid. */
export function useInvalidFieldLabels(): string[] {
  const { errors } = useFormState<Record<string, string>>();
  return Object.values(errors).flatMap((error) => error?.message ?? []);
}
