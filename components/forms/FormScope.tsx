import type { ComponentProps, PropsWithChildren, ReactElement } from 'react';
import { FormProvider, useForm, useFormState } from 'react-hook-form';
import { Button } from '@/components/ui/Button';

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

/** A `Button` that is disabled while a number field of the screen is invalid. */
export function SubmitButton({ isDisabled, ...buttonProps }: ComponentProps<typeof Button>): ReactElement {
  const hasInvalidField = useInvalidFieldLabels().length > 0;
  return <Button {...buttonProps} isDisabled={isDisabled || hasInvalidField} />;
}
