import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { FormTextField } from './FormTextField';
import type { SuggestionForm } from './useSuggestionForm';

export function SuggestionFields({ form }: { form: SuggestionForm }): ReactElement {
  return (
    <Column gap="md">
      <FormTextField
        control={form.control}
        name="text"
        label="Your suggestion"
        placeholder="What is missing, wrong or hard to use?"
        multiline
      />
      <AppText variant="caption" color="textSecondary">
        We receive your text and the name of this screen, but none of your plant data.
      </AppText>
      <Button label="Send suggestion" icon={Send} isBusy={form.isSubmitting} onPress={form.submitForm} />
    </Column>
  );
}
