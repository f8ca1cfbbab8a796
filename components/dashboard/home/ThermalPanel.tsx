import { useState, type ReactElement } from 'react';
import type { FurnaceProps } from '@/components/furnace/setup/FurnaceRoute';
import { AnalysisSheet } from '@/components/operations/analyses/AnalysisSheet';
import { CastTableHead, CastTableRow } from '@/components/operations/analyses/CastTable';
import { ThermalCard } from '@/components/operations/analyses/ThermalCard';
import { readThermalRecords } from '@/components/operations/analyses/ThermalStateScreen';
import { useCorrectionLog } from '@/components/operations/corrections/useCorrections';
import { UnreadableNotice } from '@/components/storage/UnreadableNotice';
import { useDatabaseQuery } from '@/components/storage/useDatabaseQuery';
import { useLastLoaded } from '@/components/storage/useLastLoaded';
import { ListCard } from '@/components/ui/Card';
import { LoadingState } from '@/components/ui/LoadingState';
import { useNow } from '@/components/ui/useNow';
import { FORECAST_CAST_COUNT } from '@/lib/engine/operations/analyses/forecastNextCast';
import { listChangeMarks } from '@/lib/features/operations/analyses/burdenChanges';
import { evaluateThermalState } from '@/lib/features/operations/analyses/evaluateThermalState';
import type { LoggedCast } from '@/lib/features/operations/analyses/loggedCasts';
import { listCorrectionTracks } from '@/lib/features/operations/corrections/correctionLog';
import { listCorrectionMarks } from '@/lib/features/operations/corrections/describeCorrection';

const LISTED_CAST_COUNT = 5;

/** The thermal chart and the last casts, for a wide Home. */
export function ThermalPanel({
  furnaceBurden,
  hasCastTable,
}: FurnaceProps & { hasCastTable: boolean }): ReactElement {
  const nowMs = useNow();
  const [openCast, setOpenCast] = useState<LoggedCast | null>(null);
  const { data: records, isError } = useLastLoaded(
    useDatabaseQuery(['thermalRecords', furnaceBurden, FORECAST_CAST_COUNT], (connection) =>
      readThermalRecords(connection, furnaceBurden, FORECAST_CAST_COUNT),
    ),
  );
  const { data: correctionLog } = useCorrectionLog(furnaceBurden.furnace.id);
  if (isError) return <UnreadableNotice count={1} />;
  if (!records) return <LoadingState />;
  const { log, changeLog } = records;
  const evaluation = evaluateThermalState(log, nowMs);
  return (
    <>
      {evaluation.thermal && (
        <ThermalCard
          evaluation={evaluation}
          thermal={evaluation.thermal}
          marks={[
            ...changeLog.changes.flatMap((change) => listChangeMarks(change, changeLog.delays, nowMs)),
            ...listCorrectionMarks(correctionLog ? listCorrectionTracks(correctionLog, nowMs) : []),
          ]}
          onOpenCast={setOpenCast}
        />
      )}
      {hasCastTable && (
        <ListCard>
          <CastTableHead />
          {log.casts
            .slice(-LISTED_CAST_COUNT)
            .reverse()
            .map((cast) => (
              <CastTableRow
                key={cast.id}
                cast={cast}
                history={log.specification}
                onPress={() => setOpenCast(cast)}
              />
            ))}
        </ListCard>
      )}
      {openCast && (
        <AnalysisSheet furnaceBurden={furnaceBurden} cast={openCast} onClose={() => setOpenCast(null)} />
      )}
    </>
  );
}
