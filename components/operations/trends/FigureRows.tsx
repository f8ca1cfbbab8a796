import { useState, type ReactElement } from 'react';
import { TrendRow } from '@/components/charts/TrendRow';
import { TextButton } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { Section } from '@/components/ui/Section';
import { buildDailyTrend } from '@/lib/features/operations/trends/buildFigureTrend';
import type { LogDay, LogPeriod } from '@/lib/features/operations/trends/logDays';
import {
  describeLogFigure,
  FIGURE_GROUPS,
  getLogFigure,
  type FigureKey,
} from '@/lib/features/operations/trends/logFigures';

/** The figures that are listed before any group is opened. */
const MAIN_KEYS: readonly FigureKey[] = [
  'output',
  'fuel',
  'coke',
  'coal',
  'naturalGas',
  'siPct',
  'temperatureC',
  'coUtilizationPct',
];

interface FigureRowsProps {
  period: LogPeriod;
  days: readonly LogDay[];
  keys: readonly FigureKey[];
  onSelect: (key: FigureKey) => void;
}

function FigureList({ period, days, keys, onSelect }: FigureRowsProps): ReactElement {
  return (
    <ListCard>
      {keys.map((key) => (
        <TrendRow
          key={key}
          title={getLogFigure(key).label}
          trend={buildDailyTrend(key, period, days)}
          figure={describeLogFigure(key, period, days)}
          onPress={() => onSelect(key)}
        />
      ))}
    </ListCard>
  );
}

/** A row with a small trend for each main figure. Pressing one charts it. */
export function FigureRows(props: FigureRowsProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const { keys } = props;
  const mainKeys = keys.filter((key) => MAIN_KEYS.includes(key));
  const groups = FIGURE_GROUPS.map((title) => ({
    title,
    keys: keys.filter((key) => getLogFigure(key).group === title),
  })).filter((group) => group.keys.length > 0);
  if (isExpanded || mainKeys.length === 0) {
    return (
      <>
        {groups.map((group) => (
          <Section key={group.title} title={group.title}>
            <FigureList {...props} keys={group.keys} />
          </Section>
        ))}
      </>
    );
  }
  return (
    <Column>
      <FigureList {...props} keys={mainKeys} />
      {keys.length > mainKeys.length && (
        <TextButton label={`All ${keys.length} figures`} onPress={() => setIsExpanded(true)} />
      )}
    </Column>
  );
}
