import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { useColorStyles } from '@/components/ui/colorStyles';
import { IconTile } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { StatusChip } from '@/components/ui/StatusChip';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACING } from '@/lib/display/tokens';
import { FURNACE_TOOLS, type ToolId } from '@/lib/features/dashboard/tools/toolCatalog';
import { formatReading, type ToolState } from '@/lib/features/dashboard/tools/toolState';
import { isAlarm } from '@/lib/features/operations/cooling/roundStatus';
import { TOOL_ICONS } from './toolIcons';

interface ToolTileProps {
  toolId: ToolId;
  /** The tool's state, or null while it loads. */
  state: ToolState | null;
  /** Drops the background of the status, which then fits beside the icon. */
  isNarrow: boolean;
  onPress: () => void;
}

/** A tool with its status and live figure. Its accessible name starts with the tool's title. */
export function ToolTile({ toolId, state, isNarrow, onPress }: ToolTileProps): ReactElement {
  const { background } = useColorStyles();
  const { title, description } = FURNACE_TOOLS[toolId];
  const { status, caveat, reading = { value: '', note: description } } = state ?? {};
  return (
    <Touchable
      aria-label={[title, status?.label, state && formatReading(reading), caveat].filter(Boolean).join(', ')}
      aria-busy={state === null}
      onPress={onPress}
      style={styles.target}
    >
      <Card style={styles.card}>
        <Row gap="xs" justify="space-between" shouldWrap>
          <IconTile
            icon={TOOL_ICONS[toolId]}
            size={32}
            tone={status && isAlarm(status) ? status.tone : 'neutral'}
          />
          {status && <StatusChip {...status} isPlain={isNarrow} />}
        </Row>
        <Column>
          <AppText variant="bodyStrong">{title}</AppText>
          {state === null && <View style={[styles.skeleton, background.surfaceMuted]} />}
          {state && reading.value ? <AppText variant="section">{reading.value}</AppText> : null}
          {state && (
            <AppText variant="caption" color="textSecondary">
              {reading.note}
            </AppText>
          )}
          {caveat ? (
            <AppText variant="caption" color="warning">
              {caveat}
            </AppText>
          ) : null}
        </Column>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { flex: 1 },
  card: { flexGrow: 1, padding: SPACING.md, gap: SPACING.sm },
  skeleton: {
    width: '60%',
    height: SPACING.lg,
    marginTop: SPACING.sm,
    marginBottom: SPACING.lg,
    borderRadius: RADIUS.pill,
  },
});
