import { useState, type ReactElement } from 'react';
import { DateTimeField } from '@/components/forms/DateTimeField';
import { EntrySheetFrame } from '@/components/forms/EntrySheet';
import { FormScope, useInvalidFieldLabels } from '@/components/forms/FormScope';
import { useEntryWrite } from '@/components/forms/useEntryWrite';
import { useFieldChain } from '@/components/forms/useFieldChain';
import type { FurnaceProps } from '@/components/furnace/setup/FurnaceRoute';
import { CastNumberField } from '@/components/operations/shifts/CastNumberField';
import { AuthorLine } from '@/components/storage/AuthorLine';
import { useDatabaseQuery } from '@/components/storage/useDatabaseQuery';
import { AppText } from '@/components/ui/AppText';
import { ChoiceChips } from '@/components/ui/Choices';
import { Column } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { useNow } from '@/components/ui/useNow';
import { findFutureTimeError, floorToMinute, toIsoString } from '@/lib/display/clockTime';
import { formatTime } from '@/lib/display/formatDate';
import {
  captureSample,
  readAnalysisEntry,
  type AnalysisEntry,
} from '@/lib/features/operations/analyses/analysisEntry';
import { formatSampleValues } from '@/lib/features/operations/analyses/castQuality';
import { formatCastName, type LoggedCast } from '@/lib/features/operations/analyses/loggedCasts';
import {
  createSample,
  findSampleError,
  isSampleEmpty,
  saveSample,
} from '@/lib/features/operations/analyses/samples';
import { getSpecificationAt, USUAL_KEYS } from '@/lib/features/operations/analyses/specification';
import { combineCaptures } from '@/lib/storage/captureRecord';
import { deleteRecord } from '@/lib/storage/records';
import { CAST_SAMPLES_TABLE, type CastSample } from '@/lib/storage/tables/operations/castSamples';
import { SampleFields } from './SampleFields';

interface AnalysisSheetProps extends FurnaceProps {
  /** The cast to edit. Without one, the sample goes to the cast that most likely awaits it. */
  cast?: LoggedCast;
  onClose: () => void;
}

const OTHER_CAST = 'other';

function CastChips({
  entry,
  sample,
  onChange,
}: {
  entry: AnalysisEntry;
  sample: CastSample;
  onChange: (sample: CastSample) => void;
}): ReactElement {
  const nowMs = useNow();
  const { recentCasts, nextCastNo } = entry;
  const selectedCast = recentCasts.find(({ id }) => id === sample.castId);
  const recordedValues = selectedCast && formatSampleValues(selectedCast.values);

  function selectCast(id: string): void {
    const cast = recentCasts.find((candidate) => candidate.id === id) ?? { castNo: nextCastNo };
    onChange({ ...createSample(sample.furnaceId, sample.id, cast, nowMs), values: sample.values });
  }

  return (
    <Column gap="sm">
      <ChoiceChips
        label="Cast"
        isScrollable
        choices={[
          ...[...recentCasts]
            .reverse()
            .map(({ id, castNo, atMs }) => ({ value: id, label: castNo ?? formatTime(atMs) })),
          { value: OTHER_CAST, label: 'New cast' },
        ]}
        value={selectedCast?.id ?? OTHER_CAST}
        onChange={selectCast}
      />
      {recordedValues ? (
        <AppText
          variant="caption"
          color="textSecondary"
        >{`Already has ${recordedValues}. Its samples are averaged.`}</AppText>
      ) : null}
    </Column>
  );
}

function AnalysisForm({
  entry,
  cast,
  onClose,
}: Omit<AnalysisSheetProps, 'furnaceBurden'> & { entry: AnalysisEntry }): ReactElement {
  const nowMs = useNow();
  const { writeError, writeEntry } = useEntryWrite(onClose);
  const { samples, newSample, recentCasts } = entry;
  const [selectedId, setSelectedId] = useState(samples.at(-1)?.id ?? newSample.id);
  const [editsById, setEditsById] = useState<Record<string, CastSample>>({});
  const [isSubmitted, setIsSubmitted] = useState(false);
  const initialSample = samples.find(({ id }) => id === selectedId) ?? newSample;
  const sample = editsById[selectedId] ?? initialSample;
  const isNew = initialSample === newSample;
  const editedSamples = Object.values({ ...editsById, [selectedId]: sample });
  // A new sample that was opened and left empty is dropped when another one is saved.
  const savedSamples = editedSamples.filter(
    (edited) => editedSamples.length === 1 || edited.id !== newSample.id || !isSampleEmpty(edited),
  );
  const error = savedSamples.map(findSampleError).find((message) => message !== null);
  const timeError = savedSamples
    .map(({ at }) => findFutureTimeError(at, nowMs))
    .find((message) => message !== null);
  const editSample = (edited: CastSample): void => setEditsById({ ...editsById, [edited.id]: edited });

  function saveSamples(): void {
    setIsSubmitted(true);
    if (error || timeError) return;
    writeEntry(
      async (connection) => {
        for (const saved of savedSamples) await saveSample(connection, saved);
      },
      {
        text: sample.castNo ? `Analysis of cast ${sample.castNo} saved` : 'Analysis saved',
        capture: combineCaptures(savedSamples.map(captureSample)),
      },
    );
  }

  function changeCastNumber(castNo: string | null): void {
    // A number names the sample's cast while that has none, and otherwise moves the sample to the cast of that number.
    const linkedCast = [cast ?? [], recentCasts].flat().find(({ id }) => id === sample.castId);
    editSample({ ...sample, castNo, castId: linkedCast?.castNo ? null : sample.castId });
  }

  const knownValues = recentCasts.find(({ id }) => id === newSample.castId)?.values ?? {};
  const firstKey = isNew
    ? (USUAL_KEYS.find((key) => knownValues[key] === undefined) ?? USUAL_KEYS[0])
    : undefined;
  const hasInvalidField = useInvalidFieldLabels().length > 0;
  const { getFocus, focusFirst } = useFieldChain(
    USUAL_KEYS,
    firstKey,
    () => !hasInvalidField && saveSamples(),
  );
  const castName = cast ? formatCastName(cast, nowMs) : sample.castNo && `Cast ${sample.castNo}`;

  return (
    <EntrySheetFrame
      title={castName ? `${castName}: analysis` : 'New analysis'}
      hasUnsavedInput={Object.keys(editsById).length > 0}
      writeError={writeError ?? (isSubmitted ? error : null)}
      isInvalid={Boolean(timeError)}
      onShow={focusFirst}
      onClose={onClose}
      onSave={saveSamples}
      onDelete={
        isNew
          ? undefined
          : () =>
              writeEntry((connection) => deleteRecord(connection, CAST_SAMPLES_TABLE, sample.id), {
                text: 'Sample deleted',
                capture: captureSample(initialSample),
              })
      }
    >
      {recentCasts.length > 0 && <CastChips entry={entry} sample={sample} onChange={editSample} />}
      {samples.length > 0 && (
        <ChoiceChips
          label="Sample"
          isScrollable
          choices={[
            ...samples.map(({ id }, index) => ({ value: id, label: `Sample ${index + 1}` })),
            { value: newSample.id, label: 'New sample' },
          ]}
          value={selectedId}
          onChange={setSelectedId}
        />
      )}
      <SampleFields
        key={selectedId}
        values={sample.values}
        specification={getSpecificationAt(entry.specification, cast?.atMs ?? Date.parse(sample.at))}
        getFocus={getFocus}
        onChange={(key, value) => editSample({ ...sample, values: { ...sample.values, [key]: value } })}
      />
      <CastNumberField value={sample.castNo} onChange={changeCastNumber} />
      <DateTimeField
        label="Sampled"
        modes={sample.isUntimed ? ['date'] : ['date', 'time']}
        value={new Date(sample.at)}
        onChange={(date) => editSample({ ...sample, at: toIsoString(floorToMinute(date)) })}
        errorMessage={timeError}
      />
      <AuthorLine table={CAST_SAMPLES_TABLE} id={sample.id} />
    </EntrySheetFrame>
  );
}

/** Adds, corrects and deletes the samples of one cast. */
export function AnalysisSheet({ furnaceBurden, cast, onClose }: AnalysisSheetProps): ReactElement | null {
  const { data, isError } = useDatabaseQuery(
    ['analysisEntry', furnaceBurden.furnace.id, cast?.id],
    (connection) => readAnalysisEntry(connection, furnaceBurden, cast ?? null, floorToMinute(Date.now())),
  );
  // The form keeps what it opened with: a later read would prepare another new sample.
  const [entry, setEntry] = useState(data);
  if (data && !entry) setEntry(data);
  if (entry) {
    return (
      <FormScope>
        <AnalysisForm entry={entry} cast={cast} onClose={onClose} />
      </FormScope>
    );
  }
  return isError ? (
    <Sheet title="Analysis" onClose={onClose}>
      <Notice tone="red" title="The log could not be read" text="Nothing has been changed or deleted." />
    </Sheet>
  ) : null;
}
