import MessageSquarePlus from 'lucide-react-native/icons/message-square-plus';
import { useState, type ReactElement } from 'react';
import { SubmissionResult } from '@/components/system/requests/SubmissionResult';
import { IconButton } from '@/components/ui/Button';
import { Confirmation } from '@/components/ui/ConfirmSheet';
import { Sheet } from '@/components/ui/Sheet';
import { SuggestionFields } from './SuggestionFields';
import { useSuggestionForm } from './useSuggestionForm';

/** Every step returns a `Sheet` at the root, so React keeps one `Modal` open. */
function SuggestionSheet({ onClose }: { onClose: () => void }): ReactElement {
  const [requestId, setRequestId] = useState<string | null>(null);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const form = useSuggestionForm(setRequestId);

  if (isConfirmingDiscard) {
    const resumeEditing = (): void => setIsConfirmingDiscard(false);
    return (
      <Sheet title="Discard what you typed?" onClose={resumeEditing}>
        <Confirmation
          message="Your suggestion has not been sent."
          confirmLabel="Discard"
          onConfirm={onClose}
          onClose={resumeEditing}
        />
      </Sheet>
    );
  }
  return (
    <Sheet
      title="Suggest an improvement"
      onClose={form.hasUnsentText ? () => setIsConfirmingDiscard(true) : onClose}
    >
      {requestId ? (
        <SubmissionResult
          requestId={requestId}
          sentTitle="Suggestion sent"
          sentMessage="Thank you for helping to improve Ironstave."
          onDone={onClose}
        />
      ) : (
        <SuggestionFields form={form} />
      )}
    </Sheet>
  );
}

export function SuggestButton(): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton label="Suggest" icon={MessageSquarePlus} onPress={() => setIsOpen(true)} />
      {isOpen && <SuggestionSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
