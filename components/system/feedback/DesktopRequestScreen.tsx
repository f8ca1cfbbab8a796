import { zodResolver } from '@hookform/resolvers/zod';
import Monitor from 'lucide-react-native/icons/monitor';
import { useState, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { DiscardGuard } from '@/components/forms/DiscardGuard';
import { navigateBack } from '@/components/navigation/navigateBack';
import { useDatabaseWrite } from '@/components/storage/useDatabaseWrite';
import { SubmissionResult } from '@/components/system/requests/SubmissionResult';
import { Button } from '@/components/ui/Button';
import { SegmentedControl } from '@/components/ui/Choices';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { desktopRequestSchema, type DesktopRequestBody } from '@/lib/api/schemas';
import { createId } from '@/lib/storage/createId';
import { enqueueRequest } from '@/lib/storage/tables/system/requestQueue';
import { FormTextField } from './FormTextField';

const TITLE = 'Desktop version';
const SYSTEM_CHOICES = desktopRequestSchema.shape.operatingSystem.options.map((value) => ({
  value,
  label: value,
}));
const EMPTY_REQUEST: DesktopRequestBody = {
  name: '',
  email: '',
  company: '',
  operatingSystem: 'Windows',
  note: '',
};

export function DesktopRequestScreen(): ReactElement {
  const writeDatabase = useDatabaseWrite();
  const [requestId] = useState(() => createId());
  const [submittedEmail, setSubmittedEmail] = useState<string | null>(null);
  const { control, handleSubmit, formState } = useForm<DesktopRequestBody>({
    resolver: zodResolver(desktopRequestSchema),
    defaultValues: EMPTY_REQUEST,
  });

  async function queueRequest(body: DesktopRequestBody): Promise<void> {
    if (
      await writeDatabase((connection) =>
        enqueueRequest(connection, requestId, { kind: 'desktopRequest', body }),
      )
    )
      setSubmittedEmail(body.email);
  }

  if (submittedEmail) {
    return (
      <Screen title={TITLE}>
        <SubmissionResult
          requestId={requestId}
          sentTitle="Request sent"
          sentMessage={`We will email our decision to ${submittedEmail}.`}
          onDone={navigateBack}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={TITLE}
      footer={
        <Button
          label="Send request"
          shouldFill
          isBusy={formState.isSubmitting}
          onPress={() => void handleSubmit(queueRequest)()}
        />
      }
    >
      <Notice
        tone="info"
        icon={Monitor}
        title="Ironstave on your computer"
        text="We review each request. If yours is approved, you get the download link by email."
      />
      <Controller
        control={control}
        name="operatingSystem"
        render={({ field }) => (
          <SegmentedControl
            label="Computer"
            choices={SYSTEM_CHOICES}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <FormTextField
        control={control}
        name="name"
        label="Your name"
        autoComplete="name"
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="email"
        label="Email"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="company"
        label="Plant, company or college"
        autoCapitalize="words"
      />
      <FormTextField control={control} name="note" label="What will you use it for? (optional)" multiline />
      <DiscardGuard hasUnsavedInput={formState.isDirty} message="Your request has not been sent." />
    </Screen>
  );
}
