import { differenceInCalendarDays, startOfDay, subYears } from 'date-fns';
import { useState, type ReactElement } from 'react';
import { DateTimeField } from '@/components/forms/DateTimeField';
import { useTables } from '@/components/storage/DatabaseProvider';
import { useDatabaseQuery } from '@/components/storage/useDatabaseQuery';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card, ListCard } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { FigureView } from '@/components/ui/Figures';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useToast } from '@/components/ui/ToastProvider';
import { useNow } from '@/components/ui/useNow';
import { formatDate } from '@/lib/display/formatDate';
import { formatCount, formatNumber } from '@/lib/display/formatNumber';
import {
  archiveLogs,
  countArchivableRecords,
  MIN_ARCHIVE_AGE_DAYS,
} from '@/lib/features/system/backup/archiveLogs';
import { ExportBackupRow } from './ExportBackupRow';
import { useBackupAction } from './useBackupAction';
/** Exports a backup file, and then removes old log records from this phone. */
export function ArchiveScreen(): ReactElement {
  const tables = useTables();
  const showToast = useToast();
  const today = startOfDay(useNow());
  const [date, setDate] = useState(() => subYears(today, 1));
  const [isExported, setIsExported] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);
  const before = startOfDay(date).toISOString();
  const isTooRecent = differenceInCalendarDays(today, date) < MIN_ARCHIVE_AGE_DAYS;
  const { data: recordCount = null } = useDatabaseQuery(['archivableCount', before], (connection) =>
    countArchivableRecords(connection, tables, before),
  );
  const countText = formatCount(recordCount ?? 0, 'log entry', 'log entries');
  const archiving = useBackupAction('Nothing was archived.', async ({ database }) => {
    await database.write((connection) => archiveLogs(connection, tables, before));
    showToast({ text: `${countText} archived` });
  });

  function confirmArchiving(): void {
    setIsConfirming(false);
    archiving.mutate();
  }

  return (
    <Screen
      title="Archive old logs"
      footer={
        <Button
          label="Archive"
          shouldFill
          isBusy={archiving.isPending}
          isDisabled={!isExported || isTooRecent || !recordCount}
          onPress={() => setIsConfirming(true)}
        />
      }
    >
      <Card>
        <FigureView
          label="Log entries before this date"
          value={formatNumber(isTooRecent ? null : recordCount, 0)}
        />
        <DateTimeField
          label="Archive before"
          modes={['date']}
          value={date}
          onChange={setDate}
          errorMessage={isTooRecent ? `Choose a date at least ${MIN_ARCHIVE_AGE_DAYS} days ago.` : null}
        />
        <AppText variant="caption" color="textSecondary">
          They leave this phone and its later backups, and stay on other phones. Setups, recipes, plans and
          hearth wear readings are never archived.
        </AppText>
      </Card>
      <Section title="First keep a copy">
        <ListCard>
          <ExportBackupRow onExport={() => setIsExported(true)} />
        </ListCard>
        {isExported && (
          <Notice
            tone="green"
            text="Keep that file and your recovery code. Restoring it brings the archived logs back."
          />
        )}
      </Section>
      {isConfirming && (
        <ConfirmSheet
          title={`Archive ${countText}?`}
          message={`Entries before ${formatDate(date)} are removed from this phone. Check first that the backup file was saved.`}
          confirmLabel="Archive"
          onConfirm={confirmArchiving}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
