import X from 'lucide-react-native/icons/x';
import {
  createContext,
  useContext,
  useEffect,
  useEffectEvent,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Modal, Platform, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FIELD_TOOLBAR_CLEARANCE, FieldToolbar } from '@/components/forms/FieldToolbar';
import { SPACING } from '@/lib/display/tokens';
import { AppText } from './AppText';
import { IconButton } from './Button';
import { Column, Row } from './Layout';
import { useColors } from './theme';
import { useFocusedInputScroll } from './useFocusedInputScroll';

/** iOS ignores a request to present or dismiss a view controller while another one is animating. */
const ANIMATION_TYPE = Platform.OS === 'ios' ? 'none' : 'fade';

interface SheetProps {
  title: string;
  onClose: () => void;
  /** Buttons that stay visible below the scrolling content. */
  footer?: ReactNode;
  onShow?: () => void;
}

/** Called when a sheet opens over the providing screen. */
export const SheetOpenContext = createContext(() => {});

/**
 * A bottom sheet that is open while it is mounted. iOS cannot present one sheet while another is
 * closing, so a flow with several steps changes the content of a single `Sheet`.
 */
export function Sheet({
  title,
  onClose,
  footer,
  onShow,
  children,
}: PropsWithChildren<SheetProps>): ReactElement {
  const notifyOpen = useEffectEvent(useContext(SheetOpenContext));
  useEffect(() => notifyOpen(), []);
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { scrollViewRef, contentRef } = useFocusedInputScroll();
  return (
    <Modal
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={ANIMATION_TYPE}
      onRequestClose={onClose}
      onShow={onShow}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={FIELD_TOOLBAR_CLEARANCE}
        style={[styles.container, { backgroundColor: colors.scrim }]}
      >
        <Pressable
          accessible={false}
          focusable={false}
          onPress={onClose}
          style={{ flexGrow: 1, height: insets.top + SPACING.xxl }}
        />
        <View
          onAccessibilityEscape={onClose}
          style={[styles.panel, { backgroundColor: colors.surface, paddingBottom: insets.bottom }]}
        >
          <Row justify="space-between" style={styles.header}>
            <AppText variant="title" role="heading" aria-level={2}>
              {title}
            </AppText>
            <IconButton label="Close" icon={X} onPress={onClose} />
          </Row>
          <ScrollView ref={scrollViewRef} tabIndex={0} keyboardShouldPersistTaps="handled">
            <View ref={contentRef} collapsable={false} style={styles.content}>
              {children}
            </View>
          </ScrollView>
          {footer && (
            <Column gap="sm" style={styles.footer}>
              {footer}
            </Column>
          )}
        </View>
      </KeyboardAvoidingView>
      {/* A modal covers the app's own toolbar. */}
      <FieldToolbar />
    </Modal>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  panel: { flexShrink: 1, borderTopLeftRadius: SPACING.xl, borderTopRightRadius: SPACING.xl },
  header: { paddingLeft: SPACING.lg, paddingRight: SPACING.xs, paddingVertical: SPACING.sm },
  content: { gap: SPACING.lg, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  footer: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm, paddingBottom: SPACING.lg },
});
