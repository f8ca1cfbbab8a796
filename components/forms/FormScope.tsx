import type { PropsWithChildren, ReactElement } from 'react';
import { FormProvider, useForm, useFormState } from 'react-hook-form';

/** Typed text by field id. */
export type DraftTexts = Record<string, string>;

/** Holds the draft text and the errors of the number fields inside it. Every `Screen` has one. */
export function FormScope({ children }: PropsWithChildren): ReactElement {
  const form = useForm<DraftTexts>();
  return <FormProvider {...form}>{children}</FormProvider>;
}

/** Returns the labels of the fields in the enclosing `FormScope` whose text is invalid. */
export function useInvalidFieldLabels(): string[] {
  const { errors } = useFormState<DraftTexts>();
  return Object.values(errors).flatMap((error) => error?.message ?? []);
}
