import { useMutation } from '@tanstack/react-query';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useEffect, type ReactElement } from 'react';
import { Chart } from '@/components/charts/DrawingView';
import { useInvalidateDatabaseQueries } from '@/components/storage/useDatabaseQuery';
import { useQueuedRequest } from '@/components/system/requests/requestHooks';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card, Divider } from '@/components/ui/Card';
import { FigureView } from '@/components/ui/Figures';
import { Notice } from '@/components/ui/Notice';
import { RETAINED_REVISION_COUNT } from '@/lib/api/schemas';
import { formatDateTime } from '@/lib/display/formatDate';
import { buildBackupDrawing } from '@/lib/features/system/backup/buildBackupDrawing';
import {
  BACKUP_REQUEST_ID,
  checkOnlineCopy,
  enqueueManualBackup,
} from '@/lib/features/system/backup/createBackup';
import { BACKUP_FAILURE_ADVICE, formatByteSize } from '@/lib/features/system/backup/describeBackup';
import { getRequestStatus } from '@/lib/features/system/requests/describeRequest';
import type { BackupMeta } from '@/lib/storage/tables/system/backupMeta';
import { ConflictActions } from './ConflictActions';
import { useBackupAction } from './useBackupAction';
import { useBackupContext } from './useBackupContext';

interface BackupStatusCardProps {
  meta: BackupMeta | null;
  recoveryCode: string | null;
}

/** Asks the server once whether the online copy of `recoveryCode` still exists. Offline, the last known state stays. */
function useOnlineCopyCheck(recoveryCode: string | null): void {
  const context = useBackupContext();
  const invalidateQueries = useInvalidateDatabaseQueries();
  const { mutate: startCheck } = useMutation({
    scope: { id: BACKUP_REQUEST_ID },
    mutationFn: (code: string) => checkOnlineCopy(context, code),
    onSuccess: invalidateQueries,
  });
  useEffect(() => {
    if (recoveryCode) startCheck(recoveryCode);
  }, [recoveryCode, startCheck]);
}

export function BackupStatusCard({ meta, recoveryCode }: BackupStatusCardProps): ReactElement {
  const request = useQueuedRequest(BACKUP_REQUEST_ID);
  const backup = useBackupAction('The backup did not start.', enqueueManualBackup);
  useOnlineCopyCheck(meta?.lastBackupAt ? recoveryCode : null);
  const requestStatus = request && getRequestStatus(request);
  const advice = request?.failure && BACKUP_FAILURE_ADVICE[request.failure];
  const tone = requestStatus?.tone ?? (meta?.lastBackupAt ? 'green' : 'neutral');
  const isUploading = backup.isPending || request?.failure === null;

  return (
    <Card>
      <Chart buildDrawing={(width) => buildBackupDrawing(width, tone)} />
      <Divider />
      {meta?.lastBackupAt ? (
        <FigureView
          label="Last backup"
          value={formatDateTime(meta.lastBackupAt)}
          note={`${formatByteSize(meta.sizeBytes)} · the last ${RETAINED_REVISION_COUNT} backups are kept`}
        />
      ) : (
        <AppText variant="result">
          {meta?.isOnlineCopyMissing ? 'No online copy' : 'No online backup yet'}
        </AppText>
      )}
      {meta?.isOnlineCopyMissing && (
        <Notice
          tone="amber"
          text="The online copy was deleted from another phone, or has expired. Back up now to make a new one."
        />
      )}
      {!meta?.lastBackupAt && !advice && (
        <AppText color="textSecondary">
          Get your work back if this phone is lost. Only your recovery code opens the backup: we cannot read
          it.
        </AppText>
      )}
      {advice && <Notice tone={tone} title={requestStatus?.label} text={advice} />}
      {request?.failure === 'conflict' && recoveryCode ? (
        <ConflictActions recoveryCode={recoveryCode} />
      ) : (
        <Button
          label={isUploading ? 'Backing up' : 'Back up now'}
          icon={CloudUpload}
          isBusy={isUploading}
          onPress={backup.mutate}
        />
      )}
    </Card>
  );
}
