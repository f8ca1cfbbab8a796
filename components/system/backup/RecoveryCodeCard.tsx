import Copy from 'lucide-react-native/icons/copy';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button, TextButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { useServices } from '@/components/ui/ServicesContext';
import { useColors } from '@/components/ui/theme';
import { useToast } from '@/components/ui/ToastProvider';
import { splitRecoveryCode } from '@/lib/backup/recoveryCode';
import { RADIUS, SPACING } from '@/lib/display/tokens';

interface RecoveryCodeCardProps {
  recoveryCode: string;
  /** A saved code is hidden until the user asks for it. */
  isSaved: boolean;
  onConfirmSaved: () => void;
}

export function RecoveryCodeCard({
  recoveryCode,
  isSaved,
  onConfirmSaved,
}: RecoveryCodeCardProps): ReactElement {
  const { clipboard } = useServices();
  const colors = useColors();
  const showToast = useToast();
  const [isRevealed, setIsRevealed] = useState(false);
  const groups = splitRecoveryCode(recoveryCode);

  function copyCode(): void {
    clipboard.writeText(groups.join(' ')).then(
      () => showToast({ text: 'Recovery code copied' }),
      () => showToast({ text: 'The code was not copied. Write it down instead.' }),
    );
  }

  return (
    <Card>
      <Row gap="md">
        <IconTile icon={KeyRound} tone={isSaved ? 'neutral' : 'amber'} />
        <Column shouldFill>
          <AppText variant="bodyStrong">{isSaved ? 'Recovery code' : 'Save your recovery code'}</AppText>
          <AppText variant="caption" color="textSecondary">
            Opens your backup on a new phone
          </AppText>
        </Column>
        {isSaved && (
          <TextButton label={isRevealed ? 'Hide' : 'Show'} onPress={() => setIsRevealed(!isRevealed)} />
        )}
      </Row>
      {(isRevealed || !isSaved) && (
        <>
          <Row
            accessible
            role="group"
            aria-label={`Recovery code: ${[...recoveryCode].join(' ')}`}
            shouldWrap
            style={[styles.code, { backgroundColor: colors.surfaceMuted }]}
          >
            {groups.map((group, index) => (
              <AppText key={index} variant="title" align="center" style={styles.group}>
                {group}
              </AppText>
            ))}
          </Row>
          <AppText variant="caption" color="textSecondary">
            Keep it away from this phone, on paper or in a password manager. We cannot replace it, and anyone
            who has it can read your backup.
          </AppText>
          <Row gap="sm" align="stretch">
            <Button label="Copy" icon={Copy} variant="secondary" shouldFill onPress={copyCode} />
            {!isSaved && <Button label="I have saved it" shouldFill onPress={onConfirmSaved} />}
          </Row>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  code: { rowGap: SPACING.md, paddingVertical: SPACING.lg, borderRadius: RADIUS.button },
  group: { flexGrow: 1, minWidth: '33%', letterSpacing: 1 },
});
