import { useState, type ReactElement } from 'react';
import { DateTimeField } from '@/components/forms/DateTimeField';
import { EntrySheet } from '@/components/forms/EntrySheet';
import { FieldGrid } from '@/components/forms/FieldGrid';
import { FieldError } from '@/components/forms/InputBox';
import { NoteField } from '@/components/forms/NoteField';
import { NumberField } from '@/components/forms/NumberField';
import { useRecordWrite } from '@/components/forms/useEntryWrite';
import { AuthorLine } from '@/components/storage/AuthorLine';
import { useDatabaseQuery } from '@/components/storage/useDatabaseQuery';
import { ListCard } from '@/components/ui/Card';
import { SegmentedControl } from '@/components/ui/Choices';
import { Column } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { useNow } from '@/components/ui/useNow';
import { getKeys } from '@/lib/core/records';
import { floorToMinute, toIsoString } from '@/lib/display/clockTime';
import { DELAY_CAUSES } from '@/lib/engine/operations/delays/delayCauses';
import { DELAY_INPUTS } from '@/lib/features/operations/delays/delayInputs';
import {
  CAUSE_LABELS,
  confirmDelay,
  DELAY_KIND_LABELS,
  findDelayError,
  findDelayLengthQuery,
  getPlausibleFlowRange,
  saveDelay,
  type DelayError,
} from '@/lib/features/operations/delays/delays';
import type { SqlConnection } from '@/lib/storage/database';
import { findRecord } from '@/lib/storage/records';
import { DELAYS_TABLE, type Delay } from '@/lib/storage/tables/operations/delays';
import { CAUSE_ICONS, CauseGrid } from './CauseGrid';

export const KIND_CHOICES = getKeys(DELAY_KIND_LABELS).map((value) => ({
  value,
  label: DELAY_KIND_LABELS[value],
}));

interface DelaySheetProps {
  initialDelay: Delay;
  isNew?: boolean;
  onClose: () => void;
}

export function DelaySheet({ initialDelay, isNew, onClose }: DelaySheetProps): ReactElement {
  const nowMs = useNow();
  const { writeError, saveEntry, deleteEntry } = useRecordWrite(
    DELAYS_TABLE,
    initialDelay.id,
    'Delay',
    onClose,
  );
  const [changes, setChanges] = useState<Partial<Delay>>({});
  const [isChoosingCause, setIsChoosingCause] = useState(isNew);
  const [confirmedTimes, setConfirmedTimes] = useState(`${initialDelay.startedAt}/${initialDelay.endedAt}`);
  const delay = { ...initialDelay, ...changes };
  const { kind, startedAt, endedAt, flowNm3min, normalFlowNm3min } = delay;
  const { data: error } = useDatabaseQuery(
    ['delayError', delay.id, kind, startedAt, endedAt, flowNm3min, normalFlowNm3min, nowMs],
    (connection) => findDelayError(connection, delay, nowMs),
  );
  const times = `${startedAt}/${endedAt}`;
  const lengthQuery = error || times === confirmedTimes ? null : findDelayLengthQuery(delay, nowMs);
  const getErrorMessage = (field: DelayError['field']): string | null =>
    error?.field === field ? error.message : null;
  const patchDraft = (patch: Partial<Delay>): void => setChanges((current) => ({ ...current, ...patch }));

  async function storeDelay(connection: SqlConnection): Promise<void> {
    const storedDelay = isNew ? initialDelay : await findRecord(connection, DELAYS_TABLE, delay.id);
    if (!storedDelay) return;
    const editedDelay = { ...storedDelay, ...changes, note: delay.note.trim() };
    // Only a statement about its end says that the delay has run until now.
    await saveDelay(
      connection,
      isNew || 'endedAt' in changes ? confirmDelay(editedDelay, Date.now()) : editedDelay,
    );
  }

  return (
    <EntrySheet
      title={isNew ? 'Add a delay' : 'Edit delay'}
      hasUnsavedInput={Object.keys(changes).length > 0}
      writeError={writeError}
      isInvalid={Boolean(error || lengthQuery)}
      onClose={onClose}
      onSave={isChoosingCause ? undefined : () => saveEntry(storeDelay)}
      onDelete={isNew ? undefined : deleteEntry}
    >
      {isChoosingCause ? (
        <CauseGrid
          causes={DELAY_CAUSES}
          onSelect={(cause) => {
            patchDraft({ cause });
            setIsChoosingCause(false);
          }}
        />
      ) : (
        <>
          <ListCard>
            <ListRow
              title={CAUSE_LABELS[delay.cause]}
              subtitle="Change the cause"
              icon={CAUSE_ICONS[delay.cause]}
              onPress={() => setIsChoosingCause(true)}
            />
          </ListCard>
          <SegmentedControl
            label="Kind of delay"
            choices={KIND_CHOICES}
            value={kind}
            onChange={(value) => patchDraft({ kind: value })}
          />
          {kind === 'reduced' && (
            <Column gap="xs">
              <FieldGrid>
                {getKeys(DELAY_INPUTS).map((key) => (
                  <NumberField
                    key={key}
                    definition={DELAY_INPUTS[key]}
                    value={delay[key]}
                    defaultValue={null}
                    plausibleRange={getPlausibleFlowRange(key, initialDelay)}
                    onChange={(value) => patchDraft({ [key]: value })}
                  />
                ))}
              </FieldGrid>
              <FieldError message={getErrorMessage('flowNm3min')} />
            </Column>
          )}
          <DateTimeField
            label="Started"
            modes={['date', 'time']}
            value={new Date(startedAt)}
            onChange={(date) => patchDraft({ startedAt: toIsoString(floorToMinute(date)) })}
            errorMessage={getErrorMessage('startedAt')}
          />
          <DateTimeField
            label="Ended, or will end"
            modes={['date', 'time']}
            value={endedAt === null ? null : new Date(endedAt)}
            emptyValue={new Date(startedAt)}
            onChange={(date) => patchDraft({ endedAt: toIsoString(floorToMinute(date)) })}
            onClear={() => patchDraft({ endedAt: null })}
            errorMessage={getErrorMessage('endedAt')}
          />
          {lengthQuery && (
            <Notice
              tone="amber"
              text={lengthQuery}
              action={{
                label: 'It is right',
                accessibilityLabel: 'Confirm the duration',
                onPress: () => setConfirmedTimes(times),
              }}
            />
          )}
          <NoteField value={delay.note} onChange={(note) => patchDraft({ note })} />
        </>
      )}
      <AuthorLine table={DELAYS_TABLE} id={initialDelay.id} />
    </EntrySheet>
  );
}
