import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import Trash from 'lucide-react-native/icons/trash';
import { useRef, useState, type ReactElement } from 'react';
import { SubmitButton } from '@/components/forms/FormScope';
import { NoteField } from '@/components/forms/NoteField';
import { ResultGate } from '@/components/forms/ResultGate';
import type { CalendarProps } from '@/components/operations/shifts/CalendarRoute';
import { DaySelector } from '@/components/operations/shifts/DaySelector';
import { useRouteDay } from '@/components/operations/shifts/useRouteDay';
import { QueryScreen } from '@/components/storage/QueryScreen';
import { combineLoadStates, useDatabaseQuery } from '@/components/storage/useDatabaseQuery';
import { useRecord, useRecordUpdate } from '@/components/storage/useRecord';
import { IconButton } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { LoadingState } from '@/components/ui/LoadingState';
import { ResultPane } from '@/components/ui/ResultPane';
import { Screen } from '@/components/ui/Screen';
import { SwitchRow } from '@/components/ui/SelectionRows';
import { useToast } from '@/components/ui/ToastProvider';
import { useNow } from '@/components/ui/useNow';
import { useStableCallback } from '@/components/ui/useStableCallback';
import { listDayFigures } from '@/lib/features/operations/days/dayFigures';
import { selectDayDraft, type DayDraft } from '@/lib/features/operations/days/dayRecordSource';
import {
  getReplacedValues,
  listFilledValues,
  setDayValue,
  type FilledValues,
} from '@/lib/features/operations/days/dayValues';
import { getPlausibleDayRanges } from '@/lib/features/operations/days/plausibleDayValues';
import { resolveAllDays, type DayLog } from '@/lib/features/operations/days/resolveDays';
import type { ProductionDay } from '@/lib/features/operations/shifts/productionDays';
import type { SqlConnection } from '@/lib/storage/database';
import type { Update } from '@/lib/storage/recordSource';
import type { Furnace } from '@/lib/storage/tables/furnace/furnaces';
import type { DayRecord, DayValueKey, DayValues } from '@/lib/storage/tables/operations/dayRecords';
import { DayFieldGroup, DayFields, type DayForm } from './DayField';
import { DayResults } from './DayResults';
import { FuelFields } from './FuelFields';
import { LadleWeights } from './LadleWeights';
import { useDayLog } from './useDayLog';

const TITLE = 'Day record';

const FIELD_GROUPS: Record<string, readonly DayValueKey[]> = {
  'Ore mix and flux': ['sinterPct', 'pelletPct', 'lumpOrePct', 'fluxKgPerThm'],
  'Blast and pressures': [
    'airNm3min',
    'blastTemperatureC',
    'oxygenNm3h',
    'oxygenEnrichmentPct',
    'blastPressureKpa',
    'topPressureKpa',
    'blastHumidityGPerNm3',
  ],
  'Top gas': ['topGasCoPct', 'topGasCo2Pct', 'topGasH2Pct', 'topGasTemperatureC', 'coUtilizationPct'],
  'Hot metal and slag': ['siPct', 'temperatureC', 'sPct', 'slagB2', 'slagKgPerThm'],
  'Time off blast': ['blastOffH'],
};

interface DayRecordScreenProps extends CalendarProps {
  /** Reads the day's mean analyses, which belong to a later subject. */
  readCastMeans: (connection: SqlConnection, furnaceId: string, day: ProductionDay) => Promise<FilledValues>;
}

interface DayEditorProps {
  furnace: Furnace;
  day: ProductionDay;
  log: DayLog;
  draft: DayDraft;
  castMeans: FilledValues;
  toolbar: ReactElement;
}

function DayEditor({ furnace, day, log, draft, castMeans, toolbar }: DayEditorProps): ReactElement {
  const nowMs = useNow();
  const showToast = useToast();
  const updateDraft = useRecordUpdate(selectDayDraft(furnace.id, day));
  const [isDeleting, setIsDeleting] = useState(false);
  const { record, isStored } = draft;
  const days = resolveAllDays({ ...log, records: [...log.records, record] }, Math.max(nowMs, day.startMs));
  const resolvedDay = days[days.length - 1];
  const editRecord = (update: Update<DayRecord>): void =>
    updateDraft((current) => ({ record: update(current.record), isStored: true }));
  // The first digit of a mistyped rate has already replaced the fuel's amount, which comes back with the empty field.
  const replacedValuesByKey = useRef(new Map<DayValueKey, Partial<DayValues>>());
  const changeValue = useStableCallback((key: DayValueKey, value: number | null) => {
    if (record.values[key] === null) replacedValuesByKey.current.set(key, getReplacedValues(record, key));
    const restoredValues = replacedValuesByKey.current.get(key);
    editRecord((current) => setDayValue(current, key, value, restoredValues));
  });
  const form: DayForm = {
    values: record.values,
    filledValues: { ...listFilledValues(resolvedDay), ...castMeans },
    plausibleRanges: getPlausibleDayRanges(resolvedDay, furnace),
    onChange: changeValue,
  };

  function deleteDay(): void {
    setIsDeleting(false);
    updateDraft((current) => ({ ...current, isStored: false }));
    showToast({
      text: 'Day record deleted',
      action: { label: 'Undo', onPress: () => updateDraft(() => draft) },
    });
  }

  return (
    <Screen
      title={TITLE}
      subtitle={`${furnace.name} · ${isStored ? 'saved' : 'not recorded yet'}`}
      toolbar={toolbar}
      summary={listDayFigures(resolvedDay)}
      actions={
        isStored && (
          <IconButton label="Delete this day’s record" icon={Trash} onPress={() => setIsDeleting(true)} />
        )
      }
      footer={
        isStored ? (
          <SubmitButton
            label="Daily report"
            icon={FileText}
            variant="secondary"
            shouldFill
            onPress={() => router.push(`/furnace/${furnace.id}/daily-report?day=${day.day}`)}
          />
        ) : (
          <SubmitButton
            label="Record it as filled in"
            shouldFill
            onPress={() => editRecord((current) => current)}
          />
        )
      }
    >
      <ResultPane>
        <ResultGate>
          <DayResults
            furnace={furnace}
            days={days}
            onUseOutput={(outputT) => changeValue('outputT', outputT)}
          />
        </ResultGate>
      </ResultPane>
      <DayFields form={form} keys={['outputT', 'chargeCount']} />
      <FuelFields form={form} records={days.flatMap((other) => other.record ?? [])} />
      {Object.entries(FIELD_GROUPS).map(([title, keys]) => (
        <DayFieldGroup key={title} title={title} form={form} keys={keys} />
      ))}
      <LadleWeights furnace={furnace} day={day} />
      {record.burden && (
        <ListCard>
          <SwitchRow
            title="Fill in from the burden"
            subtitle={
              record.isBurdenUsed
                ? 'Empty fuels and the ore mix follow that day’s burden'
                : 'Switch on only if the furnace’s burden is the one that was charged'
            }
            isChecked={record.isBurdenUsed}
            onChange={(isBurdenUsed) => editRecord((current) => ({ ...current, isBurdenUsed }))}
          />
        </ListCard>
      )}
      <NoteField
        value={record.note}
        onChange={(note) => editRecord((current) => ({ ...current, note }))}
        isMultiline
      />
      {isDeleting && (
        <ConfirmSheet
          title="Delete this day’s record?"
          message="The values typed here are deleted. The day’s casts, analyses and delays stay."
          confirmLabel="Delete"
          onConfirm={deleteDay}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </Screen>
  );
}

function DayLoader({
  furnaceBurden: { furnace },
  calendar,
  readCastMeans,
  day,
  toolbar,
}: DayRecordScreenProps & Pick<DayEditorProps, 'day' | 'toolbar'>): ReactElement {
  const query = combineLoadStates({
    log: useDayLog(furnace.id, calendar, { firstDay: day.day, lastDay: day.day }),
    draft: useRecord(selectDayDraft(furnace.id, day)),
    castMeans: useDatabaseQuery(['castMeans', furnace.id, day], (connection) =>
      readCastMeans(connection, furnace.id, day),
    ),
  });
  if (query.data === undefined && !query.isError) {
    return (
      <Screen title={TITLE} subtitle={furnace.name} toolbar={toolbar}>
        <LoadingState />
      </Screen>
    );
  }
  return (
    <QueryScreen title={TITLE} query={query}>
      {(data) => <DayEditor furnace={furnace} day={day} toolbar={toolbar} {...data} />}
    </QueryScreen>
  );
}

/** Opens on the route's `day`, or else on the last day that has ended. */
export function DayRecordScreen(props: DayRecordScreenProps): ReactElement {
  const { calendar } = props;
  const [day, setDay] = useRouteDay(calendar);
  return (
    <DayLoader
      key={day.day}
      {...props}
      day={day}
      toolbar={<DaySelector calendar={calendar} day={day} onSelect={setDay} />}
    />
  );
}
