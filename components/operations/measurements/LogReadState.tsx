import type { ReactElement } from 'react';
import { FieldError } from '@/components/forms/InputBox';
import { AppText } from '@/components/ui/AppText';

/** What a sheet shows until its read of the log has succeeded. */
export function LogReadState({ isError }: { isError: boolean }): ReactElement {
  return isError ? (
    <FieldError message="The log could not be read. Nothing has been changed." />
  ) : (
    <AppText color="textSecondary">Reading the log…</AppText>
  );
}
