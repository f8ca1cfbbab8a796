import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { DataTable } from '@/components/ui/DataTable';
import { FigureView } from '@/components/ui/Figures';
import { Row } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { StatusChip } from '@/components/ui/StatusChip';
import { formatDateTime } from '@/lib/display/formatDate';
import { formatCount, formatNumber } from '@/lib/display/formatNumber';
import { compareContents } from '@/lib/features/system/backup/describeBackup';
import type { PreparedRestore } from '@/lib/features/system/backup/restoreBackup';
import { useLocalContents } from './backupQueries';

const COLUMNS = [
  { label: 'Saved work', weight: 1.6 },
  { label: 'In backup', isNumeric: true },
  { label: 'On phone', isNumeric: true },
];

export function BackupContents({ prepared }: { prepared: PreparedRestore }): ReactElement {
  const { createdAt, summary, unreadableCount } = prepared;
  const localContents = useLocalContents();
  const comparisons = localContents ? compareContents(summary, localContents) : [];
  return (
    <>
      <Card>
        <Row>
          <StatusChip tone="green" label="Opened and checked" />
        </Row>
        <FigureView label="Backed up" value={formatDateTime(createdAt)} />
        <AppText color="textSecondary">{summary.furnaceNames.join(' · ') || 'No furnaces'}</AppText>
      </Card>
      {comparisons.length > 0 && (
        <DataTable
          columns={COLUMNS}
          rows={comparisons.map(({ label, backupCount, localCount }) => [
            label,
            formatNumber(backupCount, 0),
            formatNumber(localCount, 0),
          ])}
        />
      )}
      {unreadableCount > 0 && (
        <Notice
          tone="amber"
          title={`${formatCount(unreadableCount, 'record')} in this backup cannot be read`}
          text="Everything is restored exactly as it was saved. The rest of your work opens as usual."
        />
      )}
    </>
  );
}
