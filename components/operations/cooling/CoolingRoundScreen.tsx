import { useLocalSearchParams } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { DateTimeField } from '@/components/forms/DateTimeField';
import { FieldGrid } from '@/components/forms/FieldGrid';
import { NoteField } from '@/components/forms/NoteField';
import { NumberField } from '@/components/forms/NumberField';
import type { FurnaceProps } from '@/components/furnace/setup/FurnaceRoute';
import { AuthorLine } from '@/components/storage/AuthorLine';
import { QueryScreen } from '@/components/storage/QueryScreen';
import { Card, ListCard } from '@/components/ui/Card';
import { SwitchRow } from '@/components/ui/SelectionRows';
import { useNow } from '@/components/ui/useNow';
import { findFutureTimeError } from '@/lib/display/clockTime';
import { COOLING_READING_INPUTS, ROUND_OUTPUT_INPUT } from '@/lib/features/operations/cooling/coolingInputs';
import {
  applyCommonInlet,
  createCoolingRound,
  hasOutletReading,
  listCoolingFormItems,
} from '@/lib/features/operations/cooling/coolingRoundForm';
import { evaluateCooling, type CircuitEvaluation } from '@/lib/features/operations/cooling/evaluateCooling';
import {
  getDefaultOutput,
  readCoolingRecords,
  type CoolingRecords,
} from '@/lib/features/operations/cooling/readCoolingRecords';
import { countReadItems, setChannelValue } from '@/lib/features/operations/cooling/roundForm';
import type { SqlConnection } from '@/lib/storage/database';
import { deleteRecord, findRecord, saveRecord } from '@/lib/storage/records';
import { COOLING_ROUNDS_TABLE, type CoolingRound } from '@/lib/storage/tables/operations/coolingRounds';
import { updateCoolingSettings } from '@/lib/storage/tables/operations/coolingSetup';
import { RoundFields } from './RoundFields';
import { RoundScreen } from './RoundScreen';
import { useInitialQuery } from './useInitialQuery';

interface RoundSource {
  records: CoolingRecords;
  circuits: CircuitEvaluation[];
  stored: CoolingRound | null;
}

function CoolingRoundForm({ records, circuits, stored }: RoundSource): ReactElement {
  const nowMs = useNow();
  const { furnace, settings } = records;
  const [initialRound] = useState(() => stored ?? createCoolingRound(furnace.id));
  const [round, setRound] = useState(initialRound);
  const [hasCommonInlet, setHasCommonInlet] = useState(!stored && settings.hasCommonInlet);
  const [inletC, setInletC] = useState<number | null>(null);
  const items = useMemo(
    () => listCoolingFormItems(circuits, stored, hasCommonInlet),
    [circuits, stored, hasCommonInlet],
  );
  const patchRound = (patch: Partial<CoolingRound>): void =>
    setRound((current) => ({ ...current, ...patch }));
  const timeError = findFutureTimeError(round.at, nowMs);
  const readCount = countReadItems(round);

  function findError(): string | null {
    if (readCount === 0) return 'Enter at least one reading.';
    return hasCommonInlet && inletC === null && hasOutletReading(round.readings)
      ? 'Enter the inlet temperature, at the top.'
      : timeError;
  }

  function changeInletMode(isCommon: boolean): void {
    if (!isCommon && inletC !== null) patchRound({ readings: applyCommonInlet(round.readings, inletC) });
    setHasCommonInlet(isCommon);
  }

  async function saveRound(connection: SqlConnection): Promise<void> {
    await saveRecord(connection, COOLING_ROUNDS_TABLE, {
      ...round,
      note: round.note.trim(),
      readings: hasCommonInlet ? applyCommonInlet(round.readings, inletC) : round.readings,
    });
    if (!stored)
      await updateCoolingSettings(connection, furnace.id, (current) => ({ ...current, hasCommonInlet }));
  }

  return (
    <RoundScreen
      title={stored ? 'Edit round' : 'New round'}
      subtitle={`${furnace.name} · ${readCount} of ${items.length} read`}
      hasUnsavedInput={round !== initialRound || inletC !== null}
      errorMessage={findError()}
      saveRound={saveRound}
      deletion={
        stored
          ? {
              message: 'Its readings leave the map and every trend. This cannot be undone.',
              deleteRound: (connection) => deleteRecord(connection, COOLING_ROUNDS_TABLE, stored.id),
            }
          : undefined
      }
    >
      {!stored && (
        <ListCard>
          <SwitchRow
            title="One inlet for all circuits"
            isChecked={hasCommonInlet}
            onChange={changeInletMode}
          />
        </ListCard>
      )}
      <Card>
        <DateTimeField
          label="Read at"
          modes={['date', 'time']}
          value={new Date(round.at)}
          onChange={(date) => patchRound({ at: date.toISOString() })}
          errorMessage={timeError}
        />
        <FieldGrid>
          <NumberField
            definition={ROUND_OUTPUT_INPUT}
            value={round.outputTpd}
            defaultValue={getDefaultOutput(records)}
            onChange={(outputTpd) => patchRound({ outputTpd })}
          />
          {hasCommonInlet && (
            <NumberField
              definition={COOLING_READING_INPUTS.inletC}
              value={inletC}
              defaultValue={null}
              onChange={setInletC}
            />
          )}
        </FieldGrid>
      </Card>
      <RoundFields
        items={items}
        readings={round.readings}
        onChange={(key, index, value) =>
          setRound((current) => ({
            ...current,
            readings: setChannelValue(current.readings, key, index, value),
          }))
        }
      />
      <NoteField value={round.note} onChange={(note) => patchRound({ note })} />
      <AuthorLine table={COOLING_ROUNDS_TABLE} id={round.id} />
    </RoundScreen>
  );
}

export function CoolingRoundScreen({ furnaceBurden: { furnace } }: FurnaceProps): ReactElement {
  const { roundId } = useLocalSearchParams<{ roundId?: string }>();
  const query = useInitialQuery<RoundSource>(async (connection) => {
    const stored = roundId ? await findRecord(connection, COOLING_ROUNDS_TABLE, roundId) : null;
    if (roundId && stored?.furnaceId !== furnace.id) return null;
    const records = await readCoolingRecords(connection, furnace, Date.now());
    return { records, stored, circuits: evaluateCooling(records, Date.now()).circuits };
  });
  return (
    <QueryScreen title="Cooling round" query={query}>
      {(source) => <CoolingRoundForm {...source} />}
    </QueryScreen>
  );
}
