import { useServices } from '@/components/ui/ServicesContext';
import { useToast } from '@/components/ui/ToastProvider';

/** Returns a function that opens the share sheet with plain text and reports a failure to the user. */
export function useShareText(): (text: string) => void {
  const { files } = useServices();
  const showToast = useToast();
  return (text) => {
    files.shareText(text).catch(() => showToast({ text: 'The share sheet did not open. Try again.' }));
  };
}
