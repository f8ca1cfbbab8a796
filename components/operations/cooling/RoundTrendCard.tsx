import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { TrendChart } from '@/components/charts/TrendChart';
import { TrendRangeControl } from '@/components/charts/TrendRangeControl';
import { Card } from '@/components/ui/Card';
import { SegmentedControl } from '@/components/ui/Choices';
import { Section } from '@/components/ui/Section';
import type { Trend } from '@/lib/charts/trendModel';
import type { TrendRange } from '@/lib/charts/trendRange';
import type { RoundTrendPoint } from '@/lib/features/operations/cooling/coolingTrends';

interface RoundTrendCardProps<Kind extends string> {
  labels: Record<Kind, string>;
  kinds: readonly Kind[];
  buildTrend: (kind: Kind) => Trend<RoundTrendPoint>;
  range: TrendRange;
  onRangeChange: (range: TrendRange) => void;
  /** The route that opens a round. */
  roundRoute: string;
}

/** The trends of one circuit or point. A point on the chart opens its round. */
export function RoundTrendCard<Kind extends string>({
  labels,
  kinds,
  buildTrend,
  range,
  onRangeChange,
  roundRoute,
}: RoundTrendCardProps<Kind>): ReactElement {
  const [kind, setKind] = useState(kinds[0]);
  return (
    <Section title="Trend">
      <TrendRangeControl range={range} onChange={onRangeChange} />
      <Card>
        <SegmentedControl
          label="Figure"
          choices={kinds.map((value) => ({ value, label: labels[value] }))}
          value={kind}
          onChange={setKind}
        />
        <TrendChart
          trend={buildTrend(kind)}
          range={range}
          onRangeChange={onRangeChange}
          onOpen={({ roundId }) => roundId && router.push(`${roundRoute}?roundId=${roundId}`)}
        />
      </Card>
    </Section>
  );
}
