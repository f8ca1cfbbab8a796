import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { useContext, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FormScope } from '@/components/forms/FormScope';
import type { Figure } from '@/lib/display/figures';
import { SPACING } from '@/lib/display/tokens';
import { Column, Row } from './Layout';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { ScreenScrollView } from './ScreenScrollView';
import { useColors } from './theme';

interface ScreenProps extends ScreenHeaderProps {
  /** Fixed content under the header, such as a search field or a progress bar. */
  toolbar?: ReactNode;
  /** Up to four headline figures, pinned once the result card has scrolled away. */
  summary?: readonly Figure[];
  /** `Button`s fixed to the bottom edge, in a row. */
  footer?: ReactNode;
  /** False for a screen whose content is a virtualized list or fills the screen. */
  isScrollable?: boolean;
  /** A change of this value remounts the content and resets the scroll position. */
  contentKey?: string | number;
}

/** The frame of every screen. Its number fields share one `FormScope`. */
export function Screen({
  toolbar,
  summary,
  footer,
  isScrollable = true,
  contentKey,
  children,
  ...headerProps
}: PropsWithChildren<ScreenProps>): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;

  return (
    <FormScope>
      <Column
        shouldFill
        style={{
          paddingTop: insets.top,
          paddingBottom: footer ? 0 : bottomInset,
          backgroundColor: colors.background,
        }}
      >
        <ScreenHeader {...headerProps} />
        {toolbar && (
          <Column gap="md" style={styles.toolbar}>
            {toolbar}
          </Column>
        )}
        <Column key={contentKey} shouldFill>
          {isScrollable ? <ScreenScrollView summary={summary}>{children}</ScreenScrollView> : children}
        </Column>
        {footer && (
          <Row
            gap="sm"
            align="stretch"
            style={[
              styles.footer,
              {
                paddingBottom: bottomInset + SPACING.md,
                backgroundColor: colors.surface,
                borderColor: colors.border,
              },
            ]}
          >
            {footer}
          </Row>
        )}
      </Column>
    </FormScope>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  footer: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md, borderTopWidth: 1 },
});
