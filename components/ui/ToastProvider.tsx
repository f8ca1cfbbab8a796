import { createContext, useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACING } from '@/lib/display/tokens';
import { AppText } from './AppText';
import { TextButton, type Action } from './Button';
import { Row } from './Layout';
import { useColors } from './theme';
import { useRequiredContext } from './useRequiredContext';

interface Toast {
  text: string;
  action?: Action;
}

const MAX_TOAST_WIDTH = 480;
const TOAST_DURATION_MS = 4000;
const ACTION_TOAST_DURATION_MS = 8000;
/** Clears the tab bar and a screen footer. */
const BOTTOM_OFFSET = 148;

const ToastContext = createContext<((toast: Toast) => void) | null>(null);

/** Returns a function that shows a short confirmation. */
export function useToast(): (toast: Toast) => void {
  return useRequiredContext(ToastContext, 'ToastProvider');
}

export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { width: windowWidth } = useWindowDimensions();
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.text);
    const timeoutId = setTimeout(
      () => setToast(null),
      toast.action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [toast]);

  function runAction(): void {
    setToast(null);
    toast?.action?.onPress();
  }

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && (
        <Row
          gap="md"
          justify="space-between"
          style={[
            styles.toast,
            {
              width: Math.min(windowWidth - 2 * SPACING.lg, MAX_TOAST_WIDTH),
              bottom: insets.bottom + BOTTOM_OFFSET,
              backgroundColor: colors.text,
              pointerEvents: toast.action ? 'auto' : 'none',
            },
          ]}
        >
          <AppText color="background" style={styles.text}>
            {toast.text}
          </AppText>
          {toast.action && <TextButton label={toast.action.label} color="background" onPress={runAction} />}
        </Row>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    alignSelf: 'center',
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.button,
  },
  text: { paddingVertical: SPACING.md },
});
