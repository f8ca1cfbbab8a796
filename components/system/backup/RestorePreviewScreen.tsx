import { useQuery } from '@tanstack/react-query';
import { useId, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Card, ListCard } from '@/components/ui/Card';
import { LoadingState } from '@/components/ui/LoadingState';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { RadioRow } from '@/components/ui/SelectionRows';
import { formatDateTime } from '@/lib/display/formatDate';
import {
  describeBackupError,
  formatByteSize,
  listRestoreAdvice,
} from '@/lib/features/system/backup/describeBackup';
import { prepareRestore, type RestoreSource } from '@/lib/features/system/backup/restoreBackup';
import { ApplyRestoreButton } from './ApplyRestoreButton';
import { BackupContents } from './BackupContents';
import { useBackupMeta, useRecoveryCode } from './backupQueries';
import { useBackupContext } from './useBackupContext';

interface RestorePreviewScreenProps {
  source: RestoreSource;
  /** Selects another source. Null returns to the first step. */
  onChangeSource: (source: RestoreSource | null) => void;
}

export function RestorePreviewScreen({ source, onChangeSource }: RestorePreviewScreenProps): ReactElement {
  const context = useBackupContext();
  const storedCode = useRecoveryCode();
  const { data: meta = null } = useBackupMeta();
  const previewId = useId();
  const {
    data: prepared,
    error,
    isFetching,
    refetch,
  } = useQuery({
    queryKey: ['preparedRestore', previewId, source.kind === 'online' && source.revision.revisionId],
    queryFn: () => prepareRestore(context, source),
    staleTime: Infinity,
  });

  return (
    <Screen
      title="Check the backup"
      subtitle={source.kind === 'file' ? source.fileName : 'Online copy'}
      footer={
        <>
          <Button
            label="Choose another"
            variant="secondary"
            shouldFill
            onPress={() => onChangeSource(null)}
          />
          {prepared && <ApplyRestoreButton prepared={prepared} />}
        </>
      }
    >
      {isFetching && (
        <Card>
          <LoadingState message="Opening and checking the backup" />
        </Card>
      )}
      {error && (
        <Notice
          tone="red"
          title="Nothing was changed"
          text={describeBackupError(error)}
          action={{ label: 'Try again', onPress: () => void refetch() }}
        />
      )}
      {prepared && <BackupContents prepared={prepared} />}
      {listRestoreAdvice(source, storedCode, meta).map((advice) => (
        <Notice key={advice.text} {...advice} />
      ))}
      {source.kind === 'online' && source.revisions.length > 1 && (
        <Section title="Backups kept online">
          <ListCard>
            {source.revisions.map((revision, index) => (
              <RadioRow
                key={revision.revisionId}
                title={formatDateTime(revision.createdAt)}
                subtitle={`${index === 0 ? 'Newest' : 'Earlier'} · ${formatByteSize(revision.sizeBytes)}`}
                isChecked={revision === source.revision}
                onSelect={() => onChangeSource({ ...source, revision })}
              />
            ))}
          </ListCard>
        </Section>
      )}
    </Screen>
  );
}
