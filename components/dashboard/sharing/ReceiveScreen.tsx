import { skipToken, useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import FileInput from 'lucide-react-native/icons/file-input';
import FileX from 'lucide-react-native/icons/file-x';
import { useEffect, useState, useSyncExternalStore, type ReactElement } from 'react';
import { useDatabase, useTables } from '@/components/storage/DatabaseProvider';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Screen } from '@/components/ui/Screen';
import { useServices } from '@/components/ui/ServicesContext';
import { describeFileError } from '@/lib/features/dashboard/sharing/describeFileError';
import { openFurnaceFile } from '@/lib/features/dashboard/sharing/furnaceFile';
import { FurnaceFileError } from '@/lib/features/dashboard/sharing/FurnaceFileError';
import { incomingFileStore, type IncomingFile } from '@/lib/features/dashboard/sharing/incomingFileStore';
import { previewFurnaceFile } from '@/lib/features/dashboard/sharing/receiveFurnace';
import { AcceptedScreen } from './AcceptedScreen';
import { PreviewScreen } from './PreviewScreen';
import { OpenReceivedFileButton } from './SharingActions';
import { TransferCard } from './TransferCard';

const TITLE = 'Receive a furnace';

function RefusalScreen({ error, onRetry }: { error: Error; onRetry: () => void }): ReactElement {
  const { title, text } = describeFileError(error);
  const code = error instanceof FurnaceFileError ? error.code : null;
  return (
    <Screen title={TITLE}>
      <EmptyState
        icon={FileX}
        tone="red"
        title={title}
        message={`${text}\nNothing on this phone has changed.`}
      >
        {code === null && <Button label="Try again" onPress={onRetry} />}
        {code === 'backupFile' && (
          <Button label="Restore from backup" onPress={() => router.replace('/restore')} />
        )}
        <OpenReceivedFileButton label="Open another file" />
      </EmptyState>
    </Screen>
  );
}

function IncomingFileScreen({ incomingFile }: { incomingFile: IncomingFile }): ReactElement {
  const { id, source } = incomingFile;
  const { files } = useServices();
  const context = { database: useDatabase(), tables: useTables() };
  const [progress, setProgress] = useState(0);
  const [isAccepted, setIsAccepted] = useState(false);
  // A file from another app can be read only once, so a repeated preview reuses its bytes.
  const opening = useQuery({
    queryKey: ['furnaceFile', id],
    queryFn: () => openFurnaceFile(typeof source === 'string' ? files.openIncomingFile(source) : source),
    staleTime: 'static',
  });
  const file = opening.data;
  const previewing = useQuery({
    queryKey: ['furnacePreview', id],
    queryFn: file ? () => previewFurnaceFile(context, file, setProgress) : skipToken,
    staleTime: Infinity,
    refetchOnReconnect: false,
  });
  const failed = [opening, previewing].find(({ error }) => error);

  useEffect(
    () => () => {
      if (incomingFileStore.getFile() === incomingFile) incomingFileStore.setFile(null);
    },
    [incomingFile],
  );

  if (failed?.error) return <RefusalScreen error={failed.error} onRetry={() => void failed.refetch()} />;
  if (!file || !previewing.data) {
    return (
      <Screen title={TITLE}>
        <TransferCard side="receiver" title="Checking the file" caption="Nothing changes until you accept.">
          <ProgressBar label="Loading" fraction={progress} />
        </TransferCard>
      </Screen>
    );
  }
  return isAccepted ? (
    <AcceptedScreen preview={previewing.data} />
  ) : (
    <PreviewScreen file={file} preview={previewing.data} onAccepted={() => setIsAccepted(true)} />
  );
}

/** Previews and merges the file that was picked, or tapped in another app. */
export function ReceiveScreen(): ReactElement {
  const incomingFile = useSyncExternalStore(incomingFileStore.subscribe, incomingFileStore.getFile);
  if (incomingFile) return <IncomingFileScreen key={incomingFile.id} incomingFile={incomingFile} />;
  return (
    <Screen title={TITLE}>
      <EmptyState
        icon={FileInput}
        title="Take over a furnace"
        message="Tap the file in your messaging app or mail, or open it here. You see every change before you accept."
      >
        <OpenReceivedFileButton />
      </EmptyState>
    </Screen>
  );
}
