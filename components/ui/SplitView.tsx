import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SPACING } from '@/lib/display/tokens';
import { Column, Row } from './Layout';
import { ContainerWidthContext, useContainerWidth } from './useContainerWidth';

/** Shows `children`, with `leftPane` scrolling beside them if it is given. `children` stay mounted either way. */
export function SplitView({ leftPane, children }: PropsWithChildren<{ leftPane: ReactNode }>): ReactElement {
  const width = useContainerWidth();
  // The panes share the margin between them, and the right one draws it.
  const paneWidth = (width + SPACING.lg) / 2;
  return (
    <ContainerWidthContext value={leftPane ? paneWidth : width}>
      <Row shouldFill align="stretch">
        {leftPane ? (
          <ScrollView
            testID="result-pane"
            keyboardShouldPersistTaps="handled"
            style={[styles.leftPane, { width: paneWidth - SPACING.lg }]}
            contentContainerStyle={styles.leftContent}
          >
            {leftPane}
          </ScrollView>
        ) : null}
        <Column shouldFill>{children}</Column>
      </Row>
    </ContainerWidthContext>
  );
}

const styles = StyleSheet.create({
  leftPane: { flexGrow: 0, flexShrink: 0 },
  leftContent: { gap: SPACING.md, paddingLeft: SPACING.lg, paddingBottom: SPACING.lg },
});
