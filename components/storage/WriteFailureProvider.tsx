import { createContext, useState, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Notice } from '@/components/ui/Notice';
import { useServices } from '@/components/ui/ServicesContext';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { useRequiredContext } from '@/components/ui/useRequiredContext';
import { SPACING, TOUCH_TARGET } from '@/lib/display/tokens';
import { describeStorageError } from '@/lib/storage/describeStorageError';

const FAILURE_TITLE = 'Your last change is not saved';

interface WriteFailure {
  /** Identifies the record or hook that wrote. Its next write replaces or clears the failure. */
  sourceId: string;
  error: unknown;
  /** Retries a queued edit. A failed user action is repeated from its own button. */
  retryWrite?: () => void;
}

interface WriteFailures {
  reportFailure: (failure: WriteFailure) => void;
  clearFailure: (sourceId: string) => void;
}

const WriteFailureContext = createContext<WriteFailures | null>(null);

export function useWriteFailures(): WriteFailures {
  return useRequiredContext(WriteFailureContext, 'WriteFailureProvider');
}

function removeFailure(failures: WriteFailure[], sourceId: string): WriteFailure[] {
  return failures.length === 0 ? failures : failures.filter((failure) => failure.sourceId !== sourceId);
}

/** Shows a banner over every screen until each failed write is retried or dismissed. */
export function WriteFailureProvider({ children }: PropsWithChildren): ReactElement {
  const { errorLog } = useServices();
  const insets = useSafeAreaInsets();
  const [failures, setFailures] = useState<WriteFailure[]>([]);
  const actions: WriteFailures = {
    reportFailure(failure) {
      errorLog.reportError('write', failure.error);
      setFailures((current) => [...removeFailure(current, failure.sourceId), failure]);
    },
    clearFailure: (sourceId) => setFailures((current) => removeFailure(current, sourceId)),
  };
  const failure = failures.at(0);
  useAnnouncement(failure && `${FAILURE_TITLE}. ${describeStorageError(failure.error)}`);

  return (
    <WriteFailureContext value={actions}>
      {children}
      {failure && (
        <View role="alert" style={[styles.banner, { top: insets.top + TOUCH_TARGET.large }]}>
          <Notice
            tone="red"
            title={FAILURE_TITLE}
            text={describeStorageError(failure.error)}
            action={
              failure.retryWrite
                ? { label: 'Retry', onPress: failure.retryWrite }
                : { label: 'Dismiss', onPress: () => actions.clearFailure(failure.sourceId) }
            }
          />
        </View>
      )}
    </WriteFailureContext>
  );
}

const styles = StyleSheet.create({
  banner: { position: 'absolute', left: SPACING.lg, right: SPACING.lg },
});
