import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import Container from 'lucide-react-native/icons/container';
import Cpu from 'lucide-react-native/icons/cpu';
import Drill from 'lucide-react-native/icons/drill';
import Droplets from 'lucide-react-native/icons/droplets';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Factory from 'lucide-react-native/icons/factory';
import Flame from 'lucide-react-native/icons/flame';
import Layers from 'lucide-react-native/icons/layers';
import Mountain from 'lucide-react-native/icons/mountain';
import Truck from 'lucide-react-native/icons/truck';
import Wind from 'lucide-react-native/icons/wind';
import Wrench from 'lucide-react-native/icons/wrench';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { useColorStyles } from '@/components/ui/colorStyles';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Touchable } from '@/components/ui/Touchable';
import { useIsLargeText } from '@/components/ui/useIsLargeText';
import { RADIUS, SPACING, TOUCH_TARGET } from '@/lib/display/tokens';
import type { DelayCause } from '@/lib/engine/operations/delays/delayCauses';
import { CAUSE_LABELS } from '@/lib/features/operations/delays/delays';

export const CAUSE_ICONS: Record<DelayCause, LucideIcon> = {
  planned: Wrench,
  tuyere: CircleDot,
  cooling: Droplets,
  taphole: Drill,
  slag: Mountain,
  charging: Layers,
  stoves: Flame,
  gasCleaning: Factory,
  injection: Wind,
  condition: Ban,
  electrical: Cpu,
  other: Ellipsis,
  ladles: Container,
  rawMaterials: Truck,
  utilities: Zap,
  curtailment: CloudRain,
};

interface CauseGridProps {
  causes: readonly DelayCause[];
  onSelect: (cause: DelayCause) => void;
}

/** One large button per cause. */
export function CauseGrid({ causes, onSelect }: CauseGridProps): ReactElement {
  const { background } = useColorStyles();
  const isLargeText = useIsLargeText();
  return (
    <Row gap="sm" align="stretch" shouldWrap>
      {causes.map((cause) => (
        <Touchable
          key={cause}
          onPress={() => onSelect(cause)}
          style={[styles.tile, isLargeText && styles.fullWidth, background.primarySurface]}
        >
          <Icon icon={CAUSE_ICONS[cause]} size={18} color="primary" />
          <AppText variant="captionStrong" color="primary">
            {CAUSE_LABELS[cause]}
          </AppText>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: TOUCH_TARGET.large,
    padding: SPACING.sm,
    borderRadius: RADIUS.button,
  },
  fullWidth: { flexBasis: '100%' },
});
