import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { FieldLabel } from '@/components/forms/FieldLabel';
import { useInvalidFieldLabels } from '@/components/forms/FormScope';
import { FieldError } from '@/components/forms/InputBox';
import { NumberInput } from '@/components/forms/NumberInput';
import { useNumberDraft } from '@/components/forms/useNumberDraft';
import { AppText } from '@/components/ui/AppText';
import { TextButton } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Layout';
import { useContainerWidth } from '@/components/ui/useContainerWidth';
import { formatQuantity, MISSING_VALUE_TEXT } from '@/lib/display/formatNumber';
import { SPACING } from '@/lib/display/tokens';
import type { RingLanding } from '@/lib/engine/furnace/charging/ringLandings';
import { RING_INPUTS } from '@/lib/features/furnace/charging/chargingInputs';
import type { RingBinding } from '@/lib/features/furnace/charging/editMatrix';
import { STEPPER_WIDTH, TurnsStepper } from './TurnsStepper';

/** The container width, at the default text size, below which the ring's name takes a line of its own. */
const MIN_SINGLE_LINE_WIDTH = 320;

function useNameStyle(): { flexGrow: number; flexBasis: number | '100%' } {
  const width = useContainerWidth();
  const { fontScale } = useWindowDimensions();
  return { flexGrow: 1, flexBasis: width / fontScale < MIN_SINGLE_LINE_WIDTH ? '100%' : 54 };
}

export function RingListHeader(): ReactElement {
  return (
    <Row gap="xs" shouldWrap style={styles.row}>
      <AppText variant="caption" color="textSecondary" style={useNameStyle()}>
        Lands at
      </AppText>
      <View style={styles.angle}>
        <FieldLabel definition={RING_INPUTS.angleDeg} label="Angle" />
      </View>
      <View style={styles.turns}>
        <FieldLabel definition={RING_INPUTS.turns} label="Turns" />
      </View>
    </Row>
  );
}

function LandingRadius({
  radiusM,
  isHittingWall,
}: Pick<RingLanding, 'radiusM' | 'isHittingWall'>): ReactElement {
  const isWithheld = useInvalidFieldLabels().length > 0;
  if (isHittingWall && !isWithheld) {
    return (
      <AppText variant="captionStrong" color="warning">
        Hits wall
      </AppText>
    );
  }
  return (
    <AppText variant="caption" color="textSecondary">
      {isWithheld ? MISSING_VALUE_TEXT : formatQuantity(radiusM, 2, 'm')}
    </AppText>
  );
}

export function RingRow({ ring, landing }: { ring: RingBinding; landing: RingLanding }): ReactElement {
  const { label } = ring.angle.definition;
  const draft = useNumberDraft(ring.angle, label);
  return (
    <Column gap="xs" style={styles.row}>
      <Row gap="xs" shouldWrap>
        <View style={useNameStyle()}>
          <AppText variant="bodyStrong">Ring {landing.ringNumber}</AppText>
          <LandingRadius radiusM={landing.radiusM} isHittingWall={landing.isHittingWall} />
        </View>
        <View style={styles.angle}>
          <NumberInput
            definition={RING_INPUTS.angleDeg}
            draft={draft}
            accessibilityLabel={label}
            defaultValue={ring.angle.defaultValue}
          />
        </View>
        <TurnsStepper ring={ring} />
      </Row>
      <FieldError message={draft.errorMessage} />
      {ring.turns === 0 && (
        <Row>
          <TextButton
            label="Remove this ring"
            accessibilityLabel={`${ring.name}: remove`}
            onPress={ring.removeRing}
          />
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
  angle: { flexGrow: 0.5, flexBasis: 75, marginRight: 2 },
  turns: { width: STEPPER_WIDTH },
});
