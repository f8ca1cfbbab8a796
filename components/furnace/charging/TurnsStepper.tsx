import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { useColors } from '@/components/ui/theme';
import { useStableCallback } from '@/components/ui/useStableCallback';
import { RADIUS } from '@/lib/display/tokens';
import { MAX_TURNS } from '@/lib/engine/furnace/charging/ringLandings';
import type { RingBinding } from '@/lib/features/furnace/charging/editMatrix';

export const STEPPER_WIDTH = 122;

export function TurnsStepper({ ring }: { ring: RingBinding }): ReactElement {
  const colors = useColors();
  const { name, turns } = ring;
  const changeTurns = useStableCallback(ring.changeTurns);
  return (
    <Row justify="space-between" style={[styles.stepper, { borderColor: colors.inputBorder }]}>
      <IconButton
        label={`${name}: one turn fewer`}
        icon={Minus}
        color="primary"
        isDisabled={turns === 0}
        onPress={() => changeTurns(-1)}
      />
      <AppText variant="input" aria-live="polite" maxFontSizeMultiplier={1.15}>
        {turns}
      </AppText>
      <IconButton
        label={`${name}: one turn more`}
        icon={Plus}
        color="primary"
        isDisabled={turns >= MAX_TURNS}
        onPress={() => changeTurns(1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  stepper: { width: STEPPER_WIDTH, height: 48, borderWidth: 1, borderRadius: RADIUS.input },
});
