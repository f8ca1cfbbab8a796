import { useMutation } from '@tanstack/react-query';
import FileLock from 'lucide-react-native/icons/file-lock';
import { useState, type ReactElement } from 'react';
import { Chart } from '@/components/charts/DrawingView';
import { TextField } from '@/components/forms/TextField';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card, Divider } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { useServices } from '@/components/ui/ServicesContext';
import { recoveryCodeSchema, splitRecoveryCode } from '@/lib/backup/recoveryCode';
import { buildBackupDrawing } from '@/lib/features/system/backup/buildBackupDrawing';
import { describeBackupError } from '@/lib/features/system/backup/describeBackup';
import {
  openFileSource,
  openOnlineSource,
  type RestoreSource,
} from '@/lib/features/system/backup/restoreBackup';
import { useRecoveryCode } from './backupQueries';
import { useBackupContext } from './useBackupContext';

interface RestoreSourceScreenProps {
  /** The typed recovery code. While it is null, the field displays this phone's own code. */
  typedCode: string | null;
  onTypeCode: (text: string) => void;
  onOpenSource: (source: RestoreSource) => void;
}

export function RestoreSourceScreen({
  typedCode,
  onTypeCode,
  onOpenSource,
}: RestoreSourceScreenProps): ReactElement {
  const { files } = useServices();
  const context = useBackupContext();
  const storedCode = useRecoveryCode();
  const [isSubmitted, setIsSubmitted] = useState(false);
  const codeText = typedCode ?? splitRecoveryCode(storedCode ?? '').join(' ');
  const parsedCode = recoveryCodeSchema.safeParse(codeText);

  const opening = useMutation({
    mutationFn: async ({ kind, recoveryCode }: Pick<RestoreSource, 'kind' | 'recoveryCode'>) => {
      if (kind === 'online') return openOnlineSource(context, recoveryCode);
      const file = await files.pickFile();
      return file && openFileSource(file, recoveryCode);
    },
    onSuccess: (source) => source && onOpenSource(source),
  });
  const busyKind = opening.isPending ? opening.variables.kind : null;

  function openSource(kind: RestoreSource['kind']): void {
    setIsSubmitted(true);
    if (parsedCode.success) opening.mutate({ kind, recoveryCode: parsedCode.data });
  }

  return (
    <Screen title="Restore from backup">
      <Card>
        <Chart buildDrawing={(width) => buildBackupDrawing(width, 'info')} />
        <Divider />
        <TextField
          label="Recovery code"
          placeholder="Six groups of five letters and digits"
          value={codeText}
          onChangeText={onTypeCode}
          errorMessage={isSubmitted ? parsedCode.error?.issues[0].message : null}
          multiline
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          spellCheck={false}
          returnKeyType="done"
          submitBehavior="blurAndSubmit"
        />
      </Card>
      {opening.error && <Notice tone="red" text={describeBackupError(opening.error)} />}
      <Button
        label="Find my online backup"
        isBusy={busyKind === 'online'}
        onPress={() => openSource('online')}
      />
      <Button
        label="Open a backup file"
        icon={FileLock}
        variant="secondary"
        isBusy={busyKind === 'file'}
        onPress={() => openSource('file')}
      />
      <AppText variant="caption" color="textSecondary" align="center">
        You see what the backup holds before anything changes. The phone that made it shows the code in More,
        under Backup and restore.
      </AppText>
    </Screen>
  );
}
