import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { useContext, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FormScope } from '@/components/forms/FormScope';
import type { Figure } from '@/lib/display/figures';
import { SPACING } from '@/lib/display/tokens';
import { Column, Row } from './Layout';
import { hasResultPane } from './ResultPane';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { ScreenScrollView, SummaryContext } from './ScreenScrollView';
import { useColors } from './theme';
import { ContainerWidthContext, useContainerWidth } from './useContainerWidth';
import { useIsTablet } from './useIsTablet';

/** The width beyond which lines of text and rows become hard to follow. */
const MAX_CONTENT_WIDTH = 600;

interface ScreenProps extends ScreenHeaderProps {
  /** Fixed content under the header, such as a search field or a progress bar. */
  toolbar?: ReactNode;
  /** Up to four headline figures, pinned once the result card has scrolled away. */
  summary?: readonly Figure[];
  /** `Button`s fixed to the bottom edge, in a row. */
  footer?: ReactNode;
  /** Whether the screen scrolls its content. A `VirtualList` or `ScreenScrollView` scrolls itself. */
  isScrollable?: boolean;
  /** Lifts the maximum content width, for content that lays out columns. A `ResultPane` child implies it. */
  isWide?: boolean;
  /** A change of this value remounts the content and resets the scroll position. */
  contentKey?: string | number;
}

/** The frame of every screen. Its number fields share one `FormScope`. */
export function Screen({
  toolbar,
  summary,
  footer,
  isScrollable = true,
  isWide = false,
  contentKey,
  children,
  ...headerProps
}: PropsWithChildren<ScreenProps>): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isInTab = useContext(BottomTabBarHeightContext) !== undefined;
  const isTablet = useIsTablet();
  const bottomInset = isInTab && !isTablet ? 0 : insets.bottom;
  const screenWidth = useContainerWidth();
  const contentWidth =
    isWide || hasResultPane(children) ? screenWidth : Math.min(screenWidth, MAX_CONTENT_WIDTH);
  const sideInset = (screenWidth - contentWidth) / 2;
  // The buttons of a wide screen stand under its right pane.
  const footerInset = contentWidth > MAX_CONTENT_WIDTH ? (screenWidth - SPACING.lg) / 2 : sideInset;

  return (
    <FormScope>
      <ContainerWidthContext value={contentWidth}>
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
            <Column gap="md" style={[styles.toolbar, { marginHorizontal: sideInset }]}>
              {toolbar}
            </Column>
          )}
          <SummaryContext value={summary}>
            <Column key={contentKey} shouldFill>
              {isScrollable ? <ScreenScrollView>{children}</ScreenScrollView> : children}
            </Column>
          </SummaryContext>
          {footer && (
            <Row
              gap="sm"
              align="stretch"
              style={[
                styles.footer,
                {
                  paddingLeft: footerInset + SPACING.lg,
                  paddingRight: sideInset + SPACING.lg,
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
      </ContainerWidthContext>
    </FormScope>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  footer: { paddingTop: SPACING.md, borderTopWidth: 1 },
});
