import CalendarRange from 'lucide-react-native/icons/calendar-range';
import { useState, type ReactElement } from 'react';
import { TrendRangeControl } from '@/components/charts/TrendRangeControl';
import type { FurnaceProps } from '@/components/furnace/setup/FurnaceRoute';
import { useShiftCalendar } from '@/components/operations/shifts/shiftQueries';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { DataTable } from '@/components/ui/DataTable';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { useToast } from '@/components/ui/ToastProvider';
import { useNow } from '@/components/ui/useNow';
import { createTrendRange, formatTrendRange } from '@/lib/charts/trendRange';
import { RECENT_DAY_COUNT } from '@/lib/engine/operations/days/outputRates';
import {
  buildPeriodFill,
  readFillSource,
  type FillTarget,
} from '@/lib/features/operations/measurements/periodFill';
import {
  addDaysToDay,
  convertDayToDate,
  findProductionDay,
} from '@/lib/features/operations/shifts/productionDays';
import type { ShiftCalendar } from '@/lib/features/operations/shifts/shifts';
import { convertToDayRange } from '@/lib/features/operations/trends/buildFigureTrend';
import type { InputValues } from '@/lib/inputs/inputDefinition';
import { LogReadState } from './LogReadState';
import { useLogQuery } from './useLogQuery';

interface PeriodFillProps<Key extends string> extends FurnaceProps {
  title: string;
  target: FillTarget<Key>;
  /** The sheet opens on the week that ended this many weeks before the last ended day. */
  weekOffset?: number;
  /** Stores `values`, which are the means of the days that `periodName` names. Returns the function that undoes it. */
  onFill: (values: InputValues<Key>, periodName: string) => () => void;
}

function PeriodFillSheet<Key extends string>({
  furnaceBurden,
  title,
  target,
  weekOffset = 0,
  onFill,
  calendar,
  onClose,
}: PeriodFillProps<Key> & { calendar: ShiftCalendar; onClose: () => void }): ReactElement {
  const showToast = useToast();
  const nowMs = useNow();
  const [range, setRange] = useState(() => {
    const lastDay = addDaysToDay(findProductionDay(calendar, nowMs).day, -1 - weekOffset * RECENT_DAY_COUNT);
    return createTrendRange('week', convertDayToDate(lastDay).getTime());
  });
  const dayRange = convertToDayRange(range);
  const { data: source, isError } = useLogQuery(
    ['fillSource', dayRange],
    furnaceBurden.furnace.id,
    (connection, current) => readFillSource(connection, current, dayRange),
  );
  const fill = source && buildPeriodFill(target, source, furnaceBurden);

  function applyFill(): void {
    if (!fill) return;
    const periodName = formatTrendRange(range);
    showToast({
      text: `Filled in from ${periodName}`,
      action: { label: 'Undo', onPress: onFill(fill.values, periodName) },
    });
    onClose();
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button label="Use these means" isDisabled={!fill} onPress={applyFill} />}
    >
      <TrendRangeControl range={range} onChange={setRange} />
      {!source && <LogReadState isError={isError} />}
      {source && !fill && <Notice tone="info" title="Nothing to take" text={target.emptyText} />}
      {fill && (
        <>
          {fill.advice.map((advice) => (
            <Notice key={advice.text} {...advice} />
          ))}
          <DataTable {...fill.table} />
          <AppText variant="caption" color="textSecondary">
            These replace what you typed for the period. A figure that the log lacks is left empty.
          </AppText>
        </>
      )}
    </Sheet>
  );
}

/** A `ListCard` row that fills a calculator's period with the means of a date range of the log. */
export function PeriodFillRow<Key extends string>({
  subtitle,
  ...props
}: PeriodFillProps<Key> & { subtitle: string }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const { data: calendar } = useShiftCalendar(props.furnaceBurden.furnace);
  return (
    <>
      <ListRow icon={CalendarRange} title={props.title} subtitle={subtitle} onPress={() => setIsOpen(true)} />
      {isOpen && calendar && (
        <PeriodFillSheet {...props} calendar={calendar} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
