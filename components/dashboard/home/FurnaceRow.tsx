import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DrawingView } from '@/components/charts/DrawingView';
import { ListCard } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { StatusChip } from '@/components/ui/StatusChip';
import { buildTrendSparkline } from '@/lib/charts/buildTrendSparkline';
import type { StatusLabel } from '@/lib/display/figures';
import { summarizeOverview } from '@/lib/features/dashboard/home/furnaceSummary';
import type { FurnaceOverview } from '@/lib/features/dashboard/home/readFurnaceOverview';

const TREND_WIDTH = 64;

interface FurnaceRowProps {
  overview: FurnaceOverview;
  status?: StatusLabel;
  onSelect: () => void;
}

/** A furnace that is not selected, in one row. Pressing it opens its card in place. */
export function FurnaceRow({ overview, status, onSelect }: FurnaceRowProps): ReactElement {
  const { furnace, recentLog } = overview;
  const trend = recentLog?.trends.at(0)?.trend;
  return (
    <ListCard>
      <ListRow
        title={furnace.name}
        subtitle={summarizeOverview(overview)}
        trailing={
          (status ?? trend) && (
            <Column gap="xs" style={styles.trailing}>
              {status && <StatusChip {...status} subject={furnace.name} />}
              {trend && (
                <View aria-hidden>
                  <DrawingView drawing={buildTrendSparkline(trend, TREND_WIDTH)} />
                </View>
              )}
            </Column>
          )
        }
        onPress={onSelect}
      />
    </ListCard>
  );
}

const styles = StyleSheet.create({
  trailing: { alignItems: 'flex-end' },
});
