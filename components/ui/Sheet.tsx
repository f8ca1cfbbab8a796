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
import { Modal, Platform, Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FIELD_TOOLBAR_CLEARANCE, FieldToolbar } from '@/components/forms/FieldToolbar';
import { SPACING } from '@/lib/display/tokens';
import { AppText } from './AppText';
import { IconButton } from './Button';
import { Column, Row } from './Layout';
import { useColors } from './theme';
import { ContainerWidthContext } from './useContainerWidth';
import { useFocusedInputScroll } from './useFocusedInputScroll';
import { useIsTablet } from './useIsTablet';
import { LayoutLockContext } from './usePaneLayout';

/** iOS ignores a request to present or dismiss a view controller while another one is animating. */
const ANIMATION_TYPE = Platform.OS === 'ios' ? 'none' : 'fade';

const DIALOG_WIDTH = 520;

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
 * A bottom sheet, or on a tablet a centred dialog, that is open while it is mounted. iOS cannot present
 * one sheet while another is closing, so a flow with several steps changes the content of a single `Sheet`.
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
  const lockLayout = useContext(LayoutLockContext);
  useEffect(() => lockLayout?.(), [lockLayout]);
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { width: windowWidth } = useWindowDimensions();
  const isDialog = useIsTablet();
  const { scrollViewRef, contentRef } = useFocusedInputScroll();
  return (
    <Modal
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={isDialog ? ['portrait', 'portrait-upside-down', 'landscape'] : ['portrait']}
      animationType={ANIMATION_TYPE}
      onRequestClose={onClose}
      onShow={onShow}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={FIELD_TOOLBAR_CLEARANCE}
        style={[
          styles.container,
          { justifyContent: isDialog ? 'center' : 'flex-end', backgroundColor: colors.scrim },
        ]}
      >
        <Pressable accessible={false} focusable={false} onPress={onClose} style={StyleSheet.absoluteFill} />
        <View
          onAccessibilityEscape={onClose}
          style={[
            styles.panel,
            isDialog ? styles.dialog : { paddingBottom: insets.bottom },
            { marginTop: insets.top + SPACING.xxl, backgroundColor: colors.surface },
          ]}
        >
          <ContainerWidthContext value={isDialog ? DIALOG_WIDTH : windowWidth}>
            <Row justify="space-between" style={styles.header}>
              <AppText variant="title" role="heading">
                {title}
              </AppText>
              <IconButton label="Close" icon={X} onPress={onClose} />
            </Row>
            <ScrollView ref={scrollViewRef} keyboardShouldPersistTaps="handled">
              <View ref={contentRef} collapsable={false} style={styles.content}>
                {children}
              </View>
            </ScrollView>
            {footer && (
              <Column gap="sm" style={styles.footer}>
                {footer}
              </Column>
            )}
          </ContainerWidthContext>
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
  dialog: { alignSelf: 'center', width: DIALOG_WIDTH, marginBottom: SPACING.xxl, borderRadius: SPACING.xl },
  header: { paddingLeft: SPACING.lg, paddingRight: SPACING.xs, paddingVertical: SPACING.sm },
  content: { gap: SPACING.lg, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  footer: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm, paddingBottom: SPACING.lg },
});
