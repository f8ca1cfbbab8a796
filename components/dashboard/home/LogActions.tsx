import { router } from 'expo-router';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import FileText from 'lucide-react-native/icons/file-text';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { FurnaceProps } from '@/components/furnace/setup/FurnaceRoute';
import { AnalysisSheet } from '@/components/operations/analyses/AnalysisSheet';
import { AppText } from '@/components/ui/AppText';
import { useColorStyles } from '@/components/ui/colorStyles';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACING, TOUCH_TARGET } from '@/lib/display/tokens';
/** The log's three most frequent actions, under a furnace's card. */
export function LogActions({ furnaceBurden }: FurnaceProps): ReactElement {
  const { id, name } = furnaceBurden.furnace;
  const { background } = useColorStyles();
  const [isAddingAnalysis, setIsAddingAnalysis] = useState(false);
  const openTool = (toolPath: string): void =>
    router.push(`/furnace/${id}/${toolPath}`, { withAnchor: true });
  const actions = [
    { label: 'Analysis', icon: FlaskConical, onPress: () => setIsAddingAnalysis(true) },
    { label: 'Delay', icon: CirclePause, onPress: () => openTool('delays') },
    { label: 'Daily report', icon: FileText, onPress: () => openTool('daily-report') },
  ];
  return (
    <Row gap="sm" align="stretch">
      {actions.map(({ label, icon, onPress }) => (
        <Touchable
          key={label}
          aria-label={`${label} for ${name}`}
          onPress={onPress}
          style={[styles.action, background.primarySurface]}
        >
          <Icon icon={icon} color="primary" />
          <AppText variant="captionStrong" color="primary" align="center" maxFontSizeMultiplier={1.4}>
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
    padding: SPACING.sm,
    borderRadius: RADIUS.button,
  },
});
