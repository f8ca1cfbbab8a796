import type { ComponentProps, ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { useInvalidFieldLabels } from './FormScope';

/** A `Button` that is disabled while a number field of the screen is invalid. */
export function SubmitButton({ isDisabled, ...buttonProps }: ComponentProps<typeof Button>): ReactElement {
  const hasInvalidField = useInvalidFieldLabels().length > 0;
  return <Button {...buttonProps} isDisabled={isDisabled || hasInvalidField} />;
}
