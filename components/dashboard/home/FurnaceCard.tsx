import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { openToolRoute } from '@/components/dashboard/tools/openToolRoute';
import { TOOL_ICONS } from '@/components/dashboard/tools/toolIcons';
import { FurnaceIdentity } from '@/components/furnace/setup/FurnaceIdentity';
import { AppText } from '@/components/ui/AppText';
import { TextButton } from '@/components/ui/Button';
import { Card, Divider } from '@/components/ui/Card';
import { useColorStyles } from '@/components/ui/colorStyles';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { StatusChip } from '@/components/ui/StatusChip';
import { Touchable } from '@/components/ui/Touchable';
import type { StatusLabel } from '@/lib/display/figures';
import { RADIUS, SPACING, TOUCH_TARGET } from '@/lib/display/tokens';
import { listHeadlines } from '@/lib/features/dashboard/home/furnaceSummary';
import type { FurnaceOverview } from '@/lib/features/dashboard/home/readFurnaceOverview';
import type { RecentTrend } from '@/lib/features/dashboard/home/recentTrends';
import { getToolRoute, getTrendRoute } from '@/lib/features/dashboard/tools/toolCatalog';
import { formatShiftTimes } from '@/lib/features/operations/shifts/shifts';
import type { Furnace } from '@/lib/storage/tables/furnace/furnaces';
import { FigureButton } from './FigureButton';

interface FurnaceCardProps {
  overview: FurnaceOverview;
  status?: StatusLabel;
}

function Yesterday({ furnace, trends }: { furnace: Furnace; trends: readonly RecentTrend[] }): ReactElement {
  return (
    <Column>
      <Divider />
      <Row justify="space-between" style={styles.heading}>
        <AppText variant="button" role="heading">
          {trends.length > 0 ? 'Yesterday' : 'Trends start tomorrow'}
        </AppText>
        <TextButton
          label="Daily report"
          accessibilityLabel={`Daily report for ${furnace.name}`}
          onPress={() => openToolRoute(getToolRoute('dailyReport', furnace.id))}
        />
      </Row>
      <Row gap="sm" align="flex-start" shouldWrap>
        {trends.map(({ key, figure, trend }) => (
          <FigureButton
            key={key}
            figure={figure}
            trend={trend}
            accessibilityLabel={`${figure.label} trend, yesterday`}
            onPress={() => openToolRoute(getTrendRoute(furnace.id, key))}
          />
        ))}
      </Row>
    </Column>
  );
}

/** The state of the selected furnace now, and yesterday against its targets. */
export function FurnaceCard({
  overview: { furnace, states, recentLog },
  status,
}: FurnaceCardProps): ReactElement {
  const { background } = useColorStyles();
  const headlines = listHeadlines(states);
  const descending = states.corrections?.reading;
  const caveat = states.hearth?.caveat;
  return (
    <Card style={styles.card}>
      <Touchable accessibilityHint="Opens its tools" onPress={() => router.navigate('/furnace')}>
        <FurnaceIdentity
          furnace={furnace}
          description={recentLog ? `Shift ${formatShiftTimes(recentLog.shift)}` : undefined}
        >
          {status && <StatusChip {...status} subject={furnace.name} />}
        </FurnaceIdentity>
      </Touchable>
      {headlines.length > 0 && (
        <>
          <Divider />
          <Row gap="sm" align="flex-start" shouldWrap>
            {headlines.map(({ toolId, figure }) => (
              <FigureButton
                key={figure.label}
                figure={figure}
                onPress={() => openToolRoute(getToolRoute(toolId, furnace.id))}
              />
            ))}
          </Row>
        </>
      )}
      {caveat ? (
        <AppText variant="caption" color="warning">
          {caveat}
        </AppText>
      ) : null}
      {descending && (
        <Touchable
          onPress={() => openToolRoute(getToolRoute('corrections', furnace.id))}
          style={[styles.descending, background.primarySurface]}
        >
          <Icon icon={TOOL_ICONS.corrections} color="primary" />
          <AppText variant="captionStrong" color="primary">
            {descending.note}
          </AppText>
        </Touchable>
      )}
      {recentLog && <Yesterday furnace={furnace} trends={recentLog.trends} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.md, gap: SPACING.sm },
  descending: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: TOUCH_TARGET.regular,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.button,
  },
  heading: { marginBottom: -SPACING.sm },
});
