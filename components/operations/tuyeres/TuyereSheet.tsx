import { useState, type ReactElement } from 'react';
import { TimeField } from '@/components/forms/DateTimeField';
import { EntrySheet } from '@/components/forms/EntrySheet';
import { FieldGrid } from '@/components/forms/FieldGrid';
import { useInvalidFieldLabels } from '@/components/forms/FormScope';
import { FieldError } from '@/components/forms/InputBox';
import { NoteField } from '@/components/forms/NoteField';
import { NumberField } from '@/components/forms/NumberField';
import { useEntryWrite } from '@/components/forms/useEntryWrite';
import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { CollapsibleCard } from '@/components/ui/Section';
import { useNow } from '@/components/ui/useNow';
import { formatAge } from '@/lib/display/clockTime';
import {
  OBSERVATION_STATUSES,
  TUYERE_OBSERVATIONS,
  type TuyereObservation,
} from '@/lib/engine/operations/tuyeres/classifyTuyeres';
import { OBSERVATION_LABELS, type TuyereState } from '@/lib/features/operations/tuyeres/evaluateTuyeres';
import { TUYERE_NUMBER_INPUT } from '@/lib/features/operations/tuyeres/tuyereInputs';
import {
  createSingleRound,
  findObservationTimeError,
  findTuyereNumberError,
} from '@/lib/features/operations/tuyeres/tuyereRound';
import { addTuyereRound } from '@/lib/storage/tables/operations/tuyereRounds';
import { OBSERVATION_ICONS } from './observationIcons';
import { TileGrid, ToneTile } from './ToneTile';

const OBSERVATION_CAPTIONS: Record<TuyereObservation, string> = {
  bright: 'Active raceway',
  dark: 'Dull or lazy',
  blocked: 'No blast passing',
  flooded: 'Slag or iron in it',
  leaking: 'Water suspected',
  plugged: 'On purpose',
};

function ObservationTiles({
  isDisabled,
  onSelect,
}: {
  isDisabled: boolean;
  onSelect: (observation: TuyereObservation) => void;
}): ReactElement {
  const hasInvalidField = useInvalidFieldLabels().length > 0;
  return (
    <TileGrid>
      {TUYERE_OBSERVATIONS.map((observation) => (
        <ToneTile
          key={observation}
          label={OBSERVATION_LABELS[observation]}
          caption={OBSERVATION_CAPTIONS[observation]}
          icon={OBSERVATION_ICONS[observation]}
          tone={OBSERVATION_STATUSES[observation] ?? 'neutral'}
          columnCount={2}
          isDisabled={isDisabled || hasInvalidField}
          onPress={() => onSelect(observation)}
        />
      ))}
    </TileGrid>
  );
}

interface TuyereSheetProps {
  furnaceId: string;
  tuyeres: readonly TuyereState[];
  initialTuyereNo: number;
  onOpenHistory: (tuyereNo: number) => void;
  onClose: () => void;
}

/** Records an observation with one tap. The number, time and note are optional corrections. */
export function TuyereSheet({
  furnaceId,
  tuyeres,
  initialTuyereNo,
  onOpenHistory,
  onClose,
}: TuyereSheetProps): ReactElement {
  const nowMs = useNow();
  const { writeError, writeEntry } = useEntryWrite(onClose);
  const [tuyereNo, setTuyereNo] = useState<number | null>(initialTuyereNo);
  const [pickedTimeMs, setPickedTimeMs] = useState<number | null>(null);
  const [note, setNote] = useState('');
  const numberError = findTuyereNumberError(tuyereNo, tuyeres.length);
  const latestLog = tuyeres.find((tuyere) => tuyere.tuyereNo === tuyereNo)?.log ?? null;
  const timeError = findObservationTimeError(pickedTimeMs ?? nowMs, latestLog, nowMs);

  function saveObservation(observation: TuyereObservation): void {
    if (tuyereNo === null) return;
    const round = createSingleRound(furnaceId, { tuyereNo, observation, note: note.trim() }, pickedTimeMs);
    writeEntry((connection) => addTuyereRound(connection, round));
  }

  return (
    <EntrySheet
      title={`Tuyere ${tuyereNo ?? ''}`}
      hasUnsavedInput={note !== ''}
      writeError={writeError}
      onClose={onClose}
    >
      {latestLog && (
        <ListCard>
          <ListRow
            title={`History of tuyere ${latestLog.tuyereNo}`}
            subtitle={`${OBSERVATION_LABELS[latestLog.observation]}, ${formatAge(latestLog.at, nowMs)}`}
            onPress={note === '' ? () => onOpenHistory(latestLog.tuyereNo) : undefined}
          />
        </ListCard>
      )}
      <CollapsibleCard title="Note, time or number">
        <FieldGrid>
          <NumberField
            definition={TUYERE_NUMBER_INPUT}
            value={tuyereNo}
            defaultValue={null}
            onChange={setTuyereNo}
          />
          <TimeField label="Seen at" value={pickedTimeMs ?? nowMs} onChange={setPickedTimeMs} />
        </FieldGrid>
        <NoteField value={note} onChange={setNote} />
      </CollapsibleCard>
      <FieldError message={numberError ?? timeError} />
      <ObservationTiles isDisabled={numberError !== null || timeError !== null} onSelect={saveObservation} />
    </EntrySheet>
  );
}
