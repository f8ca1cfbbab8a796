import { useState, type ReactElement } from 'react';
import { DateTimeField } from '@/components/forms/DateTimeField';
import { EntrySheet } from '@/components/forms/EntrySheet';
import { FieldGrid } from '@/components/forms/FieldGrid';
import { NumberField } from '@/components/forms/NumberField';
import { useRecordWrite } from '@/components/forms/useEntryWrite';
import { CastNumberField } from '@/components/operations/shifts/CastNumberField';
import { AuthorLine } from '@/components/storage/AuthorLine';
import { useDatabaseQuery } from '@/components/storage/useDatabaseQuery';
import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { CollapsibleCard } from '@/components/ui/Section';
import { useNow } from '@/components/ui/useNow';
import { sumBy } from '@/lib/core/arithmetic';
import { findFutureTimeError, toIsoString } from '@/lib/display/clockTime';
import { formatTime } from '@/lib/display/formatDate';
import { formatCount, formatQuantity } from '@/lib/display/formatNumber';
import { LADLE_WEIGHT_INPUT } from '@/lib/features/operations/days/dayInputs';
import type { ProductionDay } from '@/lib/features/operations/shifts/productionDays';
import { listRecords, saveRecord } from '@/lib/storage/records';
import type { Furnace } from '@/lib/storage/tables/furnace/furnaces';
import { LADLE_WEIGHTS_TABLE, type LadleWeight } from '@/lib/storage/tables/operations/ladleWeights';

function LadleWeightSheet({
  initialWeight,
  onClose,
}: {
  initialWeight: LadleWeight;
  onClose: () => void;
}): ReactElement {
  const nowMs = useNow();
  const { writeError, saveEntry, deleteEntry } = useRecordWrite(
    LADLE_WEIGHTS_TABLE,
    initialWeight.id,
    'Weight',
    onClose,
  );
  const [draft, setDraft] = useState<Omit<LadleWeight, 'ironT'> & { ironT: number | null }>(initialWeight);
  const { ironT } = draft;
  const timeError = findFutureTimeError(draft.at, nowMs);
  return (
    <EntrySheet
      title="Edit ladle weight"
      hasUnsavedInput={draft !== initialWeight}
      writeError={writeError}
      isInvalid={ironT === null || timeError !== null}
      onClose={onClose}
      onSave={() =>
        ironT !== null &&
        saveEntry((connection) => saveRecord(connection, LADLE_WEIGHTS_TABLE, { ...draft, ironT }))
      }
      onDelete={deleteEntry}
    >
      <FieldGrid>
        <NumberField
          definition={LADLE_WEIGHT_INPUT}
          value={ironT}
          defaultValue={null}
          onChange={(value) => setDraft({ ...draft, ironT: value })}
        />
        <CastNumberField value={draft.castNo} onChange={(castNo) => setDraft({ ...draft, castNo })} />
      </FieldGrid>
      <DateTimeField
        label="Weighed"
        modes={draft.isUntimed ? ['date'] : ['date', 'time']}
        value={new Date(draft.at)}
        onChange={(date) => setDraft({ ...draft, at: toIsoString(date) })}
        errorMessage={timeError}
      />
      <AuthorLine table={LADLE_WEIGHTS_TABLE} id={draft.id} />
    </EntrySheet>
  );
}

/** The ladle weights of `day`, each of which opens for correction. It renders nothing for a day without any. */
export function LadleWeights({
  furnace,
  day,
}: {
  furnace: Furnace;
  day: ProductionDay;
}): ReactElement | null {
  const [editedWeight, setEditedWeight] = useState<LadleWeight | null>(null);
  const parameters = [furnace.id, toIsoString(day.startMs), toIsoString(day.endMs)];
  const { data: weights = [] } = useDatabaseQuery(['ladleWeights', ...parameters], (connection) =>
    listRecords(
      connection,
      LADLE_WEIGHTS_TABLE,
      'WHERE furnace_id = ? AND at >= ? AND at < ? ORDER BY at, id',
      parameters,
    ),
  );
  if (weights.length === 0) return null;
  return (
    <CollapsibleCard
      title="Ladle weights"
      summary={`${formatCount(weights.length, 'weight')} · ${formatQuantity(
        sumBy(weights, ({ ironT }) => ironT),
        0,
        't',
      )}`}
    >
      <ListCard>
        {weights.map((weight) => (
          <ListRow
            key={weight.id}
            title={formatQuantity(weight.ironT, 1, 't')}
            subtitle={[weight.castNo && `Cast ${weight.castNo}`, !weight.isUntimed && formatTime(weight.at)]
              .filter(Boolean)
              .join(' · ')}
            onPress={() => setEditedWeight(weight)}
          />
        ))}
      </ListCard>
      {editedWeight && (
        <LadleWeightSheet initialWeight={editedWeight} onClose={() => setEditedWeight(null)} />
      )}
    </CollapsibleCard>
  );
}
