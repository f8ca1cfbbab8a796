import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { TrendRangeControl } from '@/components/charts/TrendRangeControl';
import { FieldError } from '@/components/forms/InputBox';
import type { FurnaceProps } from '@/components/furnace/setup/FurnaceRoute';
import { useShareSpreadsheet } from '@/components/import/useShareSpreadsheet';
import { useDatabaseQuery } from '@/components/storage/useDatabaseQuery';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import type { TrendRange } from '@/lib/charts/trendRange';
import { sumBy } from '@/lib/core/arithmetic';
import { formatCount } from '@/lib/display/formatNumber';
import { convertToDayRange } from '@/lib/features/operations/trends/buildFigureTrend';
import { buildLogWorkbook } from '@/lib/features/operations/trends/buildLogWorkbook';
import { isDayLogged, readLogPeriod } from '@/lib/features/operations/trends/logDays';
interface ExportProps extends FurnaceProps {
  initialRange: TrendRange;
}

function ExportSheet({
  furnaceBurden,
  initialRange,
  onClose,
}: ExportProps & { onClose: () => void }): ReactElement {
  const [range, setRange] = useState(initialRange);
  const { shareSpreadsheet, isSharing } = useShareSpreadsheet();
  const dayRange = convertToDayRange(range);
  const { data: period, isError } = useDatabaseQuery(['logPeriod', furnaceBurden, dayRange], (connection) =>
    readLogPeriod(connection, furnaceBurden, dayRange),
  );
  const loggedDays = period?.days.filter(isDayLogged) ?? [];
  const counts = [
    formatCount(loggedDays.length, 'day'),
    formatCount(
      sumBy(loggedDays, ({ casts }) => casts.length),
      'cast',
    ),
  ];
  const summary =
    loggedDays.length > 0
      ? `${counts.join(' and ')}, with their delays, in your units.`
      : 'Nothing is recorded in this period.';

  function shareLog(): void {
    if (period)
      shareSpreadsheet({
        title: `Log ${furnaceBurden.furnace.name} ${dayRange.firstDay} to ${dayRange.lastDay}`,
        sheets: buildLogWorkbook(period),
      });
  }

  return (
    <Sheet
      title="Export a spreadsheet"
      onClose={onClose}
      footer={
        <Button
          label="Share the spreadsheet"
          icon={Share}
          isBusy={isSharing || (!period && !isError)}
          isDisabled={loggedDays.length === 0}
          onPress={shareLog}
        />
      }
    >
      <TrendRangeControl range={range} onChange={setRange} />
      {isError ? (
        <FieldError message="The log could not be read. Nothing has been changed." />
      ) : (
        <AppText color="textSecondary">{period ? summary : 'Reading the log…'}</AppText>
      )}
    </Sheet>
  );
}

/** A `ListCard` row that exports the days, casts and delays of any range. */
export function ExportRow(props: ExportProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={FileSpreadsheet}
        title="Export a spreadsheet"
        subtitle="Days, casts and delays of any range"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ExportSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
