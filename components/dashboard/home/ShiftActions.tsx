import FlaskConical from 'lucide-react-native/icons/flask-conical';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { openToolRoute } from '@/components/dashboard/tools/openToolRoute';
import { TOOL_ICONS } from '@/components/dashboard/tools/toolIcons';
import type { FurnaceProps } from '@/components/furnace/setup/FurnaceRoute';
import { AnalysisSheet } from '@/components/operations/analyses/AnalysisSheet';
import { AppText } from '@/components/ui/AppText';
import { useColorStyles } from '@/components/ui/colorStyles';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Touchable } from '@/components/ui/Touchable';
import { useContainerWidth } from '@/components/ui/useContainerWidth';
import { RADIUS, SPACING, TOUCH_TARGET } from '@/lib/display/tokens';
import { getToolRoute, type ToolId } from '@/lib/features/dashboard/tools/toolCatalog';

/** The container width below which the labels need the room of the gaps. */
const MIN_FULL_GAP_WIDTH = 360;

/** The four actions of a shift, under a furnace's card. */
export function ShiftActions({ furnaceBurden }: FurnaceProps): ReactElement {
  const { id, name } = furnaceBurden.furnace;
  const { background } = useColorStyles();
  const isNarrow = useContainerWidth() < MIN_FULL_GAP_WIDTH;
  const [isAddingAnalysis, setIsAddingAnalysis] = useState(false);
  const openTool = (toolId: ToolId): void => openToolRoute(getToolRoute(toolId, id));
  const actions = [
    { label: 'Cast', icon: TOOL_ICONS.casts, onPress: () => openTool('casts') },
    { label: 'Analysis', icon: FlaskConical, onPress: () => setIsAddingAnalysis(true) },
    { label: 'Correct', icon: TOOL_ICONS.corrections, onPress: () => openTool('corrections') },
    { label: 'Hand over', icon: TOOL_ICONS.handover, onPress: () => openTool('handover') },
  ];
  return (
    <Row gap={isNarrow ? 'xs' : 'sm'} align="stretch">
      {actions.map(({ label, icon, onPress }) => (
        <Touchable
          key={label}
          aria-label={`${label} for ${name}`}
          onPress={onPress}
          style={[styles.action, background.primarySurface]}
        >
          <Icon icon={icon} color="primary" />
          <AppText variant="captionStrong" color="primary" align="center" maxFontSizeMultiplier={1.2}>
            {label}
          </AppText>
        </Touchable>
      ))}
      {isAddingAnalysis && (
        <AnalysisSheet furnaceBurden={furnaceBurden} onClose={() => setIsAddingAnalysis(false)} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  action: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    minHeight: TOUCH_TARGET.large,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.button,
  },
});
