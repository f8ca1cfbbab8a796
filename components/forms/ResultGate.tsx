import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useContext, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Deferred } from '@/components/ui/Deferred';
import { IconTile } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { SummaryPinnedContext } from '@/components/ui/ScreenScrollView';
import { useInvalidFieldLabels } from './FormScope';
import { useHeldHeight } from './useHeldHeight';

interface ResultGateProps {
  /**
   * Renders `children` after the headline results, for details that would otherwise delay them.
   * All results are secondary while the headline figures are pinned above them.
   */
  isSecondary?: boolean;
}

/**
 * Withholds the results in `children` while a field of the screen is invalid. They keep their size,
 * so that the field being typed in does not move. `children` must not contain a field.
 */
export function ResultGate({ isSecondary, children }: PropsWithChildren<ResultGateProps>): ReactElement {
  const invalidLabels = useInvalidFieldLabels();
  const isSummaryPinned = useContext(SummaryPinnedContext);
  const isWithheld = invalidLabels.length > 0;
  const { minHeight, measureContent } = useHeldHeight();
  return (
    <View style={{ minHeight }}>
      <Column gap="md" onLayout={measureContent} aria-hidden={isWithheld} style={isWithheld && styles.hidden}>
        <Deferred isEnabled={isSecondary || isSummaryPinned}>{children}</Deferred>
      </Column>
      {isWithheld && (
        <Card style={[StyleSheet.absoluteFill, styles.cover]}>
          <Row gap="md" justify="center">
            <IconTile icon={PencilLine} />
            <Column style={styles.message}>
              <AppText variant="bodyStrong">Results on hold</AppText>
              <AppText
                variant="caption"
                color="textSecondary"
              >{`Check ${invalidLabels.join(', ')} to see them.`}</AppText>
            </Column>
          </Row>
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  hidden: { opacity: 0, pointerEvents: 'none' },
  message: { flexShrink: 1 },
  cover: { justifyContent: 'center', overflow: 'hidden' },
});
