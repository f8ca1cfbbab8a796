import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import FileInput from 'lucide-react-native/icons/file-input';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { useServices } from '@/components/ui/ServicesContext';
import { useToast } from '@/components/ui/ToastProvider';
import { getFileErrorText } from '@/lib/features/dashboard/sharing/describeFileError';
import { incomingFileStore } from '@/lib/features/dashboard/sharing/incomingFileStore';
import type { Furnace } from '@/lib/storage/tables/furnace/furnaces';

const SEND_SUBTITLE = 'Its setup and logs, as one small file';
const OPEN_LABEL = 'Open a received file';

/** Returns a function that asks for a file and shows it on the Receive screen. */
function useFileOpener(): () => void {
  const { files } = useServices();
  const showToast = useToast();
  const { mutate: pickFile, isPending } = useMutation({
    mutationFn: () => files.pickFile(),
    onSuccess(file) {
      if (!file) return;
      incomingFileStore.setFile(file);
      router.navigate('/receive');
    },
    onError: () => showToast({ text: getFileErrorText('unreadableFile').title }),
  });
  return () => void (isPending || pickFile());
}

export function OpenReceivedFileRow(): ReactElement {
  return (
    <ListRow
      icon={FileInput}
      title={OPEN_LABEL}
      subtitle="Take over a furnace from another phone"
      onPress={useFileOpener()}
    />
  );
}

export function OpenReceivedFileButton({ label = OPEN_LABEL }: { label?: string }): ReactElement {
  return <Button label={label} icon={FileInput} variant="secondary" onPress={useFileOpener()} />;
}

/** Opens the Send screen, where the user chooses the furnace. */
export function SendFurnaceRow(): ReactElement {
  return (
    <ListRow
      icon={Send}
      title="Send a furnace"
      subtitle={SEND_SUBTITLE}
      onPress={() => router.push('/send')}
    />
  );
}

/** Opens the Send screen for `furnace`. It renders nothing for a furnace with made-up data. */
export function SendFurnaceCard({ furnace }: { furnace: Furnace }): ReactElement | null {
  if (furnace.isSample || furnace.isExercise) return null;
  return (
    <ListCard>
      <ListRow
        icon={Send}
        title="Send to another phone"
        subtitle={SEND_SUBTITLE}
        onPress={() => router.push({ pathname: '/send', params: { furnaceId: furnace.id } })}
      />
    </ListCard>
  );
}
