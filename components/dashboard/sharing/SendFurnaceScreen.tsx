import { useMutation } from '@tanstack/react-query';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Package from 'lucide-react-native/icons/package';
import Send from 'lucide-react-native/icons/send';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { useDatabase, useTables } from '@/components/storage/DatabaseProvider';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { RadioRow } from '@/components/ui/SelectionRows';
import { useServices } from '@/components/ui/ServicesContext';
import { formatCount } from '@/lib/display/formatNumber';
import { createFurnaceFile } from '@/lib/features/dashboard/sharing/createFurnaceFile';
import { describeFileError } from '@/lib/features/dashboard/sharing/describeFileError';
import { FILE_TYPES } from '@/lib/features/dashboard/sharing/furnaceFile';
import { ROUTINE_DAY_COUNT, type FileExtent } from '@/lib/features/dashboard/sharing/selectSentRecords';
import { formatByteSize } from '@/lib/features/system/backup/describeBackup';
import { createFileName } from '@/lib/reports/report';
import type { Furnace } from '@/lib/storage/tables/furnace/furnaces';
import { TransferCard } from './TransferCard';
import { UserNameField } from './UserName';

export function SendFurnaceScreen({
  furnace,
  furnaceChoice,
}: {
  furnace: Furnace;
  furnaceChoice: ReactNode;
}): ReactElement {
  const { files } = useServices();
  const context = { database: useDatabase(), tables: useTables() };
  const [extent, setExtent] = useState<FileExtent>('routine');
  const sending = useMutation({
    mutationFn: async (fileType: keyof typeof FILE_TYPES) => {
      const { extension, mimeType } = FILE_TYPES[fileType];
      const { bytes, unreadableCount } = await createFurnaceFile(context, furnace.id, extent);
      await files.shareFile(
        await files.createFile(createFileName(furnace.name, new Date(), extension), mimeType, bytes),
      );
      return { sizeBytes: bytes.length, unreadableCount };
    },
  });
  const busyType = sending.isPending ? sending.variables : null;
  const { sizeBytes = 0, unreadableCount = 0 } = sending.data ?? {};

  return (
    <Screen
      title={`Send ${furnace.name}`}
      toolbar={furnaceChoice}
      footer={
        <Column gap="md" shouldFill>
          {sending.error && <Notice tone="red" {...describeFileError(sending.error)} />}
          {unreadableCount > 0 && (
            <Notice
              tone="amber"
              text={`The file lacks ${formatCount(unreadableCount, 'saved record')} that could not be read.`}
            />
          )}
          <Row gap="sm" align="stretch">
            {/* An iPhone sends no files by Bluetooth. */}
            {Platform.OS !== 'ios' && (
              <Button
                label="Bluetooth"
                accessibilityLabel="Send by Bluetooth"
                icon={Bluetooth}
                variant="secondary"
                shouldFill
                isBusy={busyType === 'zip'}
                isDisabled={busyType === 'furnace'}
                onPress={() => sending.mutate('zip')}
              />
            )}
            <Button
              label="Send file"
              icon={Send}
              shouldFill
              isBusy={busyType === 'furnace'}
              isDisabled={busyType === 'zip'}
              onPress={() => sending.mutate('furnace')}
            />
          </Row>
        </Column>
      }
    >
      <TransferCard
        side="sender"
        title={sending.isSuccess ? `File made, ${formatByteSize(sizeBytes)}` : 'One file, by any app'}
        caption="Your colleague taps it and sees every change before accepting. No account or server is involved."
      />
      <Notice
        tone="amber"
        icon={LockOpen}
        text="Anyone who gets the file can read it. Send it only to your own team."
      />
      <UserNameField />
      <Section title="How much">
        <ListCard>
          <RadioRow
            title="Recent logs"
            subtitle={`The last ${ROUTINE_DAY_COUNT} days, this month’s production, whatever is still open and the latest changes. For every handover.`}
            isChecked={extent === 'routine'}
            onSelect={() => setExtent('routine')}
          />
          <RadioRow
            title="Whole history"
            subtitle="Every entry. For a new phone, or after weeks away."
            isChecked={extent === 'whole'}
            onSelect={() => setExtent('whole')}
          />
        </ListCard>
      </Section>
      <Section title="What goes">
        <ListCard>
          <ListRow
            icon={Package}
            iconTone="info"
            title="In the file"
            subtitle="This furnace’s setup, burden, recipes, logs, incidents, corrections and plans"
          />
          <ListRow
            icon={Lock}
            title="Never in the file"
            subtitle="Other furnaces, prices, your recovery code, Premium and this phone’s settings"
          />
        </ListCard>
      </Section>
    </Screen>
  );
}
