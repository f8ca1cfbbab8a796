import type { ReactElement } from 'react';
import { Findings } from '@/components/import/PreviewRowParts';
import { DataTable } from '@/components/ui/DataTable';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { formatCount } from '@/lib/display/formatNumber';
import { buildExampleTable, describeFinding } from '@/lib/features/operations/log-import/summarizeLog';
import { LogSummaryCard } from './LogSummaryCard';
import type { LogCheck } from './useLogCheck';

/** What a log holds once its questions are answered, and what cannot be read in it. */
export function LogCheckResults({
  check: { reading, counts },
  timeZone,
}: {
  check: LogCheck;
  timeZone: string;
}): ReactElement {
  const hasEntries = reading.casts.length + reading.days.length > 0;
  const notes = counts?.differingCount
    ? [
        ...reading.notes,
        `The file differs from what is entered on ${formatCount(counts.differingCount, 'day')}. The entered values are kept.`,
      ]
    : reading.notes;
  return (
    <>
      {counts === null && (
        <Notice
          tone="red"
          title="The log could not be read"
          text="An entry on these dates is unreadable, so the file cannot be compared with it. Update the app, or restore a backup."
        />
      )}
      {hasEntries && counts && <LogSummaryCard entries={reading} counts={counts} timeZone={timeZone} />}
      {!hasEntries && (
        <Notice
          tone="neutral"
          title="No row can be imported"
          text="Check what each row is and how the columns are matched, or copy the figures into the template."
        />
      )}
      {reading.warnings.map((text) => (
        <Notice key={text} tone="amber" text={text} />
      ))}
      {reading.findings.map((finding) => (
        <Notice key={finding.text} tone="amber" {...describeFinding(finding)} />
      ))}
      {hasEntries && (
        <Section title="First rows">
          <DataTable {...buildExampleTable(reading, timeZone)} />
          <Findings findings={notes.map((text) => ({ tone: 'neutral', text }))} />
        </Section>
      )}
    </>
  );
}
