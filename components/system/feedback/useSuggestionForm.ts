import { zodResolver } from '@hookform/resolvers/zod';
import { useSegments } from 'expo-router';
import { useForm, type Control } from 'react-hook-form';
import { useDatabaseWrite } from '@/components/storage/useDatabaseWrite';
import { suggestionSchema } from '@/lib/api/schemas';
import { createId } from '@/lib/storage/createId';
import { enqueueSuggestion } from '@/lib/storage/tables/system/suggestions';

const formSchema = suggestionSchema.pick({ text: true });

export interface SuggestionForm {
  control: Control<{ text: string }>;
  hasUnsentText: boolean;
  isSubmitting: boolean;
  submitForm: () => void;
}

/** Returns a pattern such as "/furnace/[furnaceId]/burden". A title could hold a plant's name, and a path an id. */
function useRoutePattern(): string {
  const segments: string[] = useSegments();
  return `/${segments.filter((segment) => !segment.startsWith('(')).join('/')}`;
}

export function useSuggestionForm(onQueued?: (requestId: string) => void): SuggestionForm {
  const writeDatabase = useDatabaseWrite();
  const screen = useRoutePattern();
  const { control, handleSubmit, reset, setError, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { text: '' },
  });

  async function queueSuggestion({ text }: { text: string }): Promise<void> {
    const suggestion = { id: createId(), screen, text, createdAt: new Date().toISOString(), sentAt: null };
    if (await writeDatabase((connection) => enqueueSuggestion(connection, suggestion))) {
      reset();
      onQueued?.(suggestion.id);
    } else {
      // A sheet covers the banner of the failed write.
      setError('text', { message: 'Not saved. Free some storage on this phone, then try again.' });
    }
  }

  return {
    control,
    hasUnsentText: formState.isDirty,
    isSubmitting: formState.isSubmitting,
    submitForm: () => void handleSubmit(queueSuggestion)(),
  };
}
