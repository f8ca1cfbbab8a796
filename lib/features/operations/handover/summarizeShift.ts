import { sumBy } from '@/lib/core/arithmetic';
import { buildRecord, getKeys } from '@/lib/core/records';
import type { Figure } from '@/lib/display/figures';
import { describeValue, formatNumber } from '@/lib/display/formatNumber';
import { resolveFurnaceProfile } from '@/lib/features/furnace/setup/resolveFurnaceProfile';
import {
  evaluateThermalState,
  type ThermalEvaluation,
} from '@/lib/features/operations/analyses/evaluateThermalState';
import { getCastWeight } from '@/lib/features/operations/casts/castWeights';
import {
  evaluateHearth,
  getDefaultProductionRate,
  type HearthEvaluation,
} from '@/lib/features/operations/hearth/evaluateHearth';
import type { Liquid } from '@/lib/features/operations/hearth/hearthLog';
import { resolveHearthSettings } from '@/lib/features/operations/hearth/resolveHearthSettings';
import { restoreHearthSettings, truncateHearthLog } from '@/lib/features/operations/hearth/truncateHearthLog';
import type { Shift } from '@/lib/features/operations/shifts/shifts';
import {
  evaluateTaphole,
  getDefaultTargetLength,
  type TapholeFinding,
} from '@/lib/features/operations/tapholes/evaluateTaphole';
import { evaluateTuyeres, type TuyereEvaluation } from '@/lib/features/operations/tuyeres/evaluateTuyeres';
import type { FurnaceBurden } from '@/lib/storage/tables/furnace/burdens';
import type { Cast } from '@/lib/storage/tables/operations/casts';
import type { Incident } from '@/lib/storage/tables/operations/incidents';
import type { ShiftRecords } from './readShiftRecords';

/** The state of a furnace at `asOfMs`: the end of the shift, or now while the shift is running. */
export interface ShiftSummary {
  furnaceId: string;
  furnaceName: string;

  shift: Shift;
  asOfMs: number;
  records: ShiftRecords;
  casts: Cast[];
  hearth: HearthEvaluation;
  thermal: ThermalEvaluation;
  tuyeres: TuyereEvaluation;
  /** The findings in order of taphole number. */
  tapholes: TapholeFinding[];
  incidents: Incident[];
}

function truncateIncident(incident: Incident, endMs: number): Incident {
  const truncateTime = (timestamp: string | null): string | null =>
    timestamp && Date.parse(timestamp) < endMs ? timestamp : null;
  return {
    ...incident,
    closedAt: truncateTime(incident.closedAt),
    // The note is written at the close.
    note: truncateTime(incident.closedAt) ? incident.note : '',
    doneAtByStep: buildRecord(getKeys(incident.doneAtByStep), (index) =>
      truncateTime(incident.doneAtByStep[index]),
    ),
  };
}

export function summarizeShift(
  furnaceBurden: FurnaceBurden,
  shift: Shift,
  records: ShiftRecords,
  nowMs: number,
): ShiftSummary {
  const { furnace } = furnaceBurden;
  const isRunning = nowMs < shift.endMs;
  const asOfMs = isRunning ? nowMs : shift.endMs;
  const settings = resolveHearthSettings(furnaceBurden, records.hearthLog.settings);
  const log = isRunning
    ? records.hearthLog
    : truncateHearthLog(records.hearthLog, asOfMs, getDefaultProductionRate(records.hearthLog, settings));
  const targetLengthM = log.settings.targetLengthM ?? getDefaultTargetLength(furnace);
  return {
    furnaceId: furnace.id,
    furnaceName: furnace.name,
    shift,
    asOfMs,
    records,
    casts: log.casts.filter(({ closedAt }) => closedAt === null || Date.parse(closedAt) > shift.startMs),
    hearth: evaluateHearth(log, isRunning ? settings : restoreHearthSettings(log, settings), asOfMs),
    thermal: evaluateThermalState(records.thermalLog, asOfMs),
    tuyeres: evaluateTuyeres(records.latestTuyereLogs, resolveFurnaceProfile(furnace).tuyereCount, asOfMs),
    tapholes: records.latestTapholeLogs.map((logs) =>
      evaluateTaphole(logs, isRunning || logs.length === 0 ? targetLengthM : logs[0].targetLengthM, asOfMs),
    ),
    incidents: records.incidents.map((incident) => truncateIncident(incident, shift.endMs)),
  };
}

/** A cast counts in the shift in which it closed, so that the totals of consecutive shifts add up. */
export function listCastTotals({ casts, hearth }: ShiftSummary): Figure[] {
  const closedCasts = casts.filter((cast) => cast.closedAt !== null);
  function getMassFigure(label: string, liquid: Liquid): Figure {
    const massesT = closedCasts.flatMap((cast) => getCastWeight(cast, liquid, hearth) ?? []);
    const unknownCount = closedCasts.length - massesT.length;
    const estimateNote = closedCasts.some((cast) => cast[`${liquid}T`] === null) ? 'Estimated' : undefined;
    return {
      label,
      ...describeValue(massesT.length > 0 ? sumBy(massesT, (massT) => massT) : null, 0, 't'),

      note: unknownCount > 0 ? `${unknownCount} not weighed` : estimateNote,
    };
  }
  const dryCount = closedCasts.filter((cast) => cast.isDry).length;
  return [
    {
      label: 'Casts',
      value: formatNumber(closedCasts.length, 0),
      note: closedCasts.length > 0 ? `${dryCount} dry` : undefined,
    },
    getMassFigure('Iron', 'iron'),
    getMassFigure('Slag', 'slag'),
  ];
}
