import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SPACING } from '@/lib/display/tokens';
import { Column, Row } from './Layout';
import { ContainerWidthContext, useContainerWidth } from './useContainerWidth';

/** The panes share the margin between them. */
const PANE_OVERLAP = SPACING.lg;

/** Shows `children`, with `leftPane` scrolling beside them if it is given. `children` stay mounted either way. */
export function SplitView({ leftPane, children }: PropsWithChildren<{ leftPane: ReactNode }>): ReactElement {
  const width = useContainerWidth();
  return (
    <ContainerWidthContext value={leftPane ? (width + PANE_OVERLAP) / 2 : width}>
      <Row shouldFill align="stretch">
        {leftPane ? (
          <ScrollView
            testID="result-pane"
            keyboardShouldPersistTaps="handled"
            style={styles.leftPane}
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
  leftPane: { flex: 1, marginRight: -PANE_OVERLAP },
  leftContent: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
