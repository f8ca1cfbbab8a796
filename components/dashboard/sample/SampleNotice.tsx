import FlaskConical from 'lucide-react-native/icons/flask-conical';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTables } from '@/components/storage/DatabaseProvider';
import { useDatabaseQuery } from '@/components/storage/useDatabaseQuery';
import { useDatabaseWrite } from '@/components/storage/useDatabaseWrite';
import { AppText } from '@/components/ui/AppText';
import { TextButton } from '@/components/ui/Button';
import { useColorStyles } from '@/components/ui/colorStyles';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { useToast } from '@/components/ui/ToastProvider';
import { useNow } from '@/components/ui/useNow';
import { formatDateTime } from '@/lib/display/formatDate';
import { RADIUS, SPACING } from '@/lib/display/tokens';
import {
  copySampleSetup,
  removeSampleFurnace,
  resetSampleFurnace,
} from '@/lib/features/dashboard/sample/sampleActions';
import { SAMPLE_DAY_COUNT } from '@/lib/features/dashboard/sample/sampleTimeline';
import { listUserEntries } from '@/lib/features/dashboard/sample/userEntries';
import { hasSampleEnded } from '@/lib/features/furnace/setup/hasSampleEnded';
import type { DatabaseOperation } from '@/lib/storage/database';
import type { Furnace } from '@/lib/storage/tables/furnace/furnaces';

const DISCARDING_ACTIONS = {
  reset: {
    title: 'Reset the sample?',
    label: 'Reset',
    effect: `It starts again with its original setup and ${SAMPLE_DAY_COUNT} days up to now.`,
    toastText: 'Sample reset',
    writeAction: resetSampleFurnace,
  },
  remove: {
    title: 'Remove the sample?',
    label: 'Remove',
    effect: 'Its setup and history are deleted.',
    toastText: 'Sample removed',
    writeAction: removeSampleFurnace,
  },
};

type DiscardingAction = (typeof DISCARDING_ACTIONS)[keyof typeof DISCARDING_ACTIONS];

function describeSample({ sampleEndsAt }: Furnace, hasEnded: boolean): string {
  if (!sampleEndsAt) return `Reset gives it ${SAMPLE_DAY_COUNT} days of made-up history to explore.`;
  return hasEnded
    ? `Its made-up history ends on ${formatDateTime(sampleEndsAt)}. Reset brings it up to now.`
    : `${SAMPLE_DAY_COUNT} made-up days. Try anything: it raises no notification and is never sent.`;
}

interface DiscardSheetProps {
  furnaceId: string;
  action: DiscardingAction;
  onConfirm: () => void;
  onClose: () => void;
}

/** The confirmation sheet. It opens once the user's entries are counted, so that it can name them. */
function DiscardSheet({ furnaceId, action, ...handlers }: DiscardSheetProps): ReactElement | null {
  const tables = useTables();
  const { data: entries, isError } = useDatabaseQuery(['sampleUserEntries', furnaceId], (connection) =>
    listUserEntries(connection, tables, furnaceId),
  );
  if (!entries && !isError) return null;
  const loss = entries?.length
    ? `You lose what you added or changed: ${entries.join(', ')}, and any change to its setup.`
    : 'Any change that you made to it is lost.';
  return (
    <ConfirmSheet
      title={action.title}
      message={`${action.effect} ${loss} This cannot be undone.`}
      confirmLabel={action.label}
      {...handlers}
    />
  );
}

/** Marks a sample furnace, and offers to copy, reset or remove it. It shows nothing for any other furnace. */
export function SampleNotice({ furnace }: { furnace: Furnace }): ReactElement | null {
  const nowMs = useNow();
  const tables = useTables();
  const showToast = useToast();
  const writeDatabase = useDatabaseWrite();
  const { background } = useColorStyles();
  const [askedAction, setAskedAction] = useState<DiscardingAction | null>(null);
  const [isWriting, setIsWriting] = useState(false);
  if (!furnace.isSample) return null;

  async function writeAndReport(operation: DatabaseOperation<void>, toastText: string): Promise<void> {
    setAskedAction(null);
    setIsWriting(true);
    if (await writeDatabase(operation, toastText)) showToast({ text: toastText });
    setIsWriting(false);
  }

  const hasEnded = hasSampleEnded(furnace, nowMs);
  return (
    <Column style={[styles.notice, background.primarySurface]}>
      <Row gap="md" align="flex-start">
        {isWriting ? <ActivityIndicator aria-label="Saving" /> : <Icon icon={FlaskConical} color="primary" />}
        <Column shouldFill>
          <AppText variant="button">{hasEnded ? 'This sample has ended' : 'This is a sample'}</AppText>
          <AppText variant="caption" color="textSecondary">
            {describeSample(furnace, hasEnded)}
          </AppText>
        </Column>
      </Row>
      <Row justify="flex-end" shouldWrap style={styles.actions}>
        {Object.values(DISCARDING_ACTIONS).map((action) => (
          <TextButton
            key={action.label}
            label={action.label}
            accessibilityLabel={`${action.label} the sample`}
            isDisabled={isWriting}
            onPress={() => setAskedAction(action)}
          />
        ))}
        <TextButton
          label="Make it mine"
          isDisabled={isWriting}
          onPress={() =>
            void writeAndReport(
              (connection) => copySampleSetup(connection, tables, furnace.id),
              'Setup copied. Put your own values in place of the sample’s.',
            )
          }
        />
      </Row>
      {askedAction && (
        <DiscardSheet
          furnaceId={furnace.id}
          action={askedAction}
          onConfirm={() =>
            void writeAndReport(
              (connection) => askedAction.writeAction(connection, furnace.id),
              askedAction.toastText,
            )
          }
          onClose={() => setAskedAction(null)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  notice: { paddingTop: SPACING.md, paddingHorizontal: SPACING.lg, borderRadius: RADIUS.card },
  actions: { columnGap: SPACING.xl },
});
