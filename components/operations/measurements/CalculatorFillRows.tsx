import type { ReactElement } from 'react';
import type { FurnaceProps } from '@/components/furnace/setup/FurnaceRoute';
import { useRecord, useRecordUpdate } from '@/components/storage/useRecord';
import type { WeekAnalysis } from '@/lib/features/furnace/burden/weekAnalysisInputs';
import {
  CALIBRATION_TARGET,
  COMPARISON_TARGET,
  METAL_CALIBRATION_TARGET,
} from '@/lib/features/operations/measurements/periodFill';
import { selectFurnaceRecord } from '@/lib/storage/recordSource';
import { BLAST_SETTINGS_TABLE, type BlastSettings } from '@/lib/storage/tables/furnace/blastSettings';
import { selectFurnaceBurden } from '@/lib/storage/tables/furnace/burdens';
import {
  PERIOD_COMPARISONS_TABLE,
  type PeriodColumn,
  type PeriodSide,
} from '@/lib/storage/tables/furnace/periodComparisons';
import { PeriodFillRow } from './PeriodFillRow';

const TITLE = 'Take from the log';

/** Fills the heat balance's calibration period. */
export function CalibrationFillRow({ furnaceBurden }: FurnaceProps): ReactElement | null {
  const source = selectFurnaceRecord(BLAST_SETTINGS_TABLE, furnaceBurden.furnace.id);
  const { data: settings } = useRecord(source);
  const updateSettings = useRecordUpdate(source);
  if (!settings) return null;
  const setPeriod = (measuredPeriod: BlastSettings['measuredPeriod']): void =>
    updateSettings((current) => ({ ...current, measuredPeriod }));
  return (
    <PeriodFillRow
      furnaceBurden={furnaceBurden}
      title={TITLE}
      subtitle="Fuel, blast and top gas of a date range"
      target={CALIBRATION_TARGET}
      onFill={(values) => {
        setPeriod(values);
        return () => setPeriod(settings.measuredPeriod);
      }}
    />
  );
}

/** Fills the analyses of the hot metal calibration. The log has no slag alkali, so that is kept. */
export function MetalFillRow({ furnaceBurden }: FurnaceProps): ReactElement {
  const updateBurden = useRecordUpdate(selectFurnaceBurden(furnaceBurden.furnace.id));
  const previous = furnaceBurden.burden.weekAnalysis;
  const setAnalysis = (weekAnalysis: WeekAnalysis | null): void =>
    updateBurden((current) => ({ ...current, burden: { ...current.burden, weekAnalysis } }));
  return (
    <PeriodFillRow
      furnaceBurden={furnaceBurden}
      title={TITLE}
      subtitle="The cast analyses of a date range"
      target={METAL_CALIBRATION_TARGET}
      onFill={(values) => {
        setAnalysis({ ...values, slagAlkali: previous?.slagAlkali ?? null });
        return () => setAnalysis(previous);
      }}
    />
  );
}

const SIDE_TITLES: Record<PeriodSide, string> = {
  base: 'Period before, from the log',
  compared: 'Period after, from the log',
};

/** Fills one column of the period comparison, and names it after the dates. */
export function ComparisonFillRow({
  furnaceBurden,
  side,
}: FurnaceProps & { side: PeriodSide }): ReactElement | null {
  const source = selectFurnaceRecord(PERIOD_COMPARISONS_TABLE, furnaceBurden.furnace.id);
  const { data: comparison } = useRecord(source);
  const updateComparison = useRecordUpdate(source);
  if (!comparison) return null;
  const setColumn = (column: PeriodColumn): void =>
    updateComparison((current) => ({ ...current, [side]: column }));
  return (
    <PeriodFillRow
      furnaceBurden={furnaceBurden}
      title={SIDE_TITLES[side]}
      subtitle={`Fills the ${side === 'base' ? 'left' : 'right'} column from a date range`}
      target={COMPARISON_TARGET}
      weekOffset={side === 'base' ? 1 : 0}
      onFill={(values, name) => {
        setColumn({ name, values });
        return () => setColumn(comparison[side]);
      }}
    />
  );
}
