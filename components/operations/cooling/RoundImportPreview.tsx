import { useMemo, useState, type PropsWithChildren, type ReactElement } from 'react';
import { DateTimeField } from '@/components/forms/DateTimeField';
import { ImportQuestionCard } from '@/components/import/ImportQuestionCard';
import { navigateBack } from '@/components/navigation/navigateBack';
import { useDatabaseWrite } from '@/components/storage/useDatabaseWrite';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DataTable } from '@/components/ui/DataTable';
import { FigureRow } from '@/components/ui/Figures';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { useToast } from '@/components/ui/ToastProvider';
import { useNow } from '@/components/ui/useNow';
import { sumBy } from '@/lib/core/arithmetic';
import { findFutureTimeError } from '@/lib/display/clockTime';
import type { Figure } from '@/lib/display/figures';
import { formatDateTime } from '@/lib/display/formatDate';
import { formatCount, formatNumber } from '@/lib/display/formatNumber';
import type { RoundTable } from '@/lib/features/operations/cooling/detectRoundTables';
import { readRoundTable } from '@/lib/features/operations/cooling/readRoundTable';
import {
  buildSamplePreview,
  getSampleRange,
  type RoundImport,
  type SamplesByItem,
} from '@/lib/features/operations/cooling/roundImport';
import {
  applyAssignments,
  type RoundImportSchema,
  type RoundTarget,
} from '@/lib/features/operations/cooling/roundImportSchema';
import { abridgeNames } from '@/lib/features/operations/cooling/roundStatus';
import { isAnswered, type Answers } from '@/lib/import/columnMapping';
import { AssignSheet } from './AssignSheet';

interface RoundImportPreviewProps {
  roundImport: RoundImport;
  table: RoundTable;
  fileName: string;
  timeZone: string;
}

function describeSamples(samples: SamplesByItem, { itemLabel, items }: RoundImportSchema): Figure[] {
  const readingCount = sumBy([...samples.values()], (list) => list.length);
  return [
    { label: 'Readings', value: formatNumber(readingCount, 0) },
    { label: `Of ${formatCount(items.length, itemLabel)}`, value: formatNumber(samples.size, 0) },
  ];
}

function describePeriod(samples: SamplesByItem): string {
  const { firstMs, lastMs } = getSampleRange(samples);
  return firstMs === lastMs
    ? `Read on ${formatDateTime(lastMs)}.`
    : `From ${formatDateTime(firstMs)} to ${formatDateTime(lastMs)}.`;
}

/** Shows how `table` is read, asks what it leaves open, and imports it. `children` come first. */
export function RoundImportPreview({
  roundImport,
  table,
  fileName,
  timeZone,
  children,
}: PropsWithChildren<RoundImportPreviewProps>): ReactElement {
  const showToast = useToast();
  const writeDatabase = useDatabaseWrite();
  const [openedMs] = useState(() => Date.now());
  const nowMs = useNow();
  const [answers, setAnswers] = useState<Answers>({});
  const [assignments, setAssignments] = useState<Record<string, RoundTarget>>({});
  const [undatedMs, setUndatedMs] = useState<number | null>(null);
  const [isAssigning, setIsAssigning] = useState(false);
  const [isSaving, setIsSaving] = useState(false);
  const { schema: baseSchema } = roundImport;
  const schema = useMemo(
    () => ({ ...baseSchema, items: applyAssignments(baseSchema.items, assignments) }),
    [baseSchema, assignments],
  );
  // A table without dates is previewed at the present, and imported only once its time is given.
  const reading = useMemo(
    () =>
      readRoundTable(table, schema, { answers, timeZone, nowMs: openedMs, undatedMs: undatedMs ?? openedMs }),
    [table, schema, answers, timeZone, openedMs, undatedMs],
  );
  const samples = useMemo(() => roundImport.selectSamples(reading.samples), [roundImport, reading]);
  const { questions, advice, unmatched, isDated, needsTime } = reading;
  const timeError = undatedMs === null ? null : findFutureTimeError(undatedMs, nowMs);
  const isTimed = !needsTime || (undatedMs !== null && timeError === null);
  const isAnsweredInFull = questions.every((question) => isAnswered(question, answers));
  const isReady =
    samples.size > 0 && isTimed && isAnsweredInFull && advice.every(({ tone }) => tone !== 'red');

  async function importSamples(): Promise<void> {
    const roundIds: string[] = [];
    setIsSaving(true);
    const isStored = await writeDatabase(async (connection) =>
      roundIds.push(...(await roundImport.saveSamples(connection, samples, assignments))),
    );
    setIsSaving(false);
    if (!isStored) return;
    const undoImport = (): void =>
      void writeDatabase((connection) => roundImport.deleteRounds(connection, roundIds), 'undo');
    showToast(
      roundIds.length > 0
        ? {
            text: `${formatCount(roundIds.length, 'round')} imported`,
            action: { label: 'Undo', onPress: undoImport },
          }
        : { text: 'These readings were already saved' },
    );
    navigateBack();
  }

  return (
    <Screen
      title="Check the import"
      subtitle={fileName}
      footer={
        <Button
          label="Import"
          size="large"
          shouldFill
          isDisabled={!isReady}
          isBusy={isSaving}
          onPress={() => void importSamples()}
        />
      }
    >
      {children}
      {needsTime && (
        <Card>
          <AppText variant="bodyStrong">
            {isDated
              ? 'The table has no times. When were today’s values read?'
              : 'The table has no dates. When was it read?'}
          </AppText>
          <DateTimeField
            label="Read at"
            modes={['date', 'time']}
            value={undatedMs === null ? null : new Date(undatedMs)}
            onChange={(date) => setUndatedMs(date.getTime())}
            errorMessage={timeError}
          />
          {undatedMs === null && (
            <Button label="Just now" variant="secondary" onPress={() => setUndatedMs(Date.now())} />
          )}
        </Card>
      )}
      {questions.map((question) => (
        <ImportQuestionCard
          key={question.id}
          question={question}
          answers={answers}
          onAnswer={(id, value) => setAnswers((current) => ({ ...current, [id]: value }))}
        />
      ))}
      {unmatched.length > 0 && (
        <Notice
          tone="amber"
          title={`${formatCount(unmatched.length, 'name')} not matched`}
          text={`${abridgeNames(unmatched.map(({ name }) => name))}: left out until matched.`}
          action={{ label: 'Match', onPress: () => setIsAssigning(true) }}
        />
      )}
      {advice.map((item) => (
        <Notice key={item.text} {...item} />
      ))}
      {samples.size === 0 && isAnsweredInFull && unmatched.length === 0 && (
        <Notice tone="amber" text="No reading could be taken from this table." />
      )}
      {samples.size > 0 && (
        <>
          <Card>
            <FigureRow figures={describeSamples(samples, schema)} />
            {isDated && (
              <AppText
                variant="caption"
                color="textSecondary"
              >{`${describePeriod(samples)} ${roundImport.selectionText}`}</AppText>
            )}
          </Card>
          <DataTable {...buildSamplePreview(roundImport, samples)} />
        </>
      )}
      {isAssigning && (
        <AssignSheet
          schema={schema}
          unmatched={unmatched}
          onAssign={(name, target) => setAssignments((current) => ({ ...current, [name]: target }))}
          onClose={() => setIsAssigning(false)}
        />
      )}
    </Screen>
  );
}
