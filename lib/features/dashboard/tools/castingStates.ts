import { MS_PER_MINUTE } from '@/lib/core/constants';
import { formatAge, formatDuration } from '@/lib/display/clockTime';
import { appendUnit, formatQuantity } from '@/lib/display/formatNumber';
import {
  ANALYSIS_VALIDITY_MS,
  THERMAL_KEYS,
  type ThermalState,
} from '@/lib/engine/operations/analyses/thermalState';
import type { HearthLevel } from '@/lib/engine/operations/hearth/calculateHearthLevel';
import { formatSampleValues } from '@/lib/features/operations/analyses/castQuality';
import {
  evaluateThermalState,
  readThermalLog,
  type ThermalEvaluation,
} from '@/lib/features/operations/analyses/evaluateThermalState';
import { formatCastName, type LoggedCast } from '@/lib/features/operations/analyses/loggedCasts';
import { listThermalAdvice, listThermalFigures } from '@/lib/features/operations/analyses/thermalAdvice';
import { summarizeCasts } from '@/lib/features/operations/casts/casts';
import { getLadleAdvice } from '@/lib/features/operations/casts/ladleAdvice';
import { isAlarm } from '@/lib/features/operations/cooling/roundStatus';
import {
  CAUSE_LABELS,
  DELAY_KIND_LABELS,
  findDelayDoubt,
  formatDelayTimes,
  isDelayRunning,
  readRunningDelays,
} from '@/lib/features/operations/delays/delays';
import { evaluateHearth, type HearthEvaluation } from '@/lib/features/operations/hearth/evaluateHearth';
import { describeHearth } from '@/lib/features/operations/hearth/hearthAdvice';
import {
  describeLevelCaveat,
  getHeadlineFigure,
  summarizeLevel,
} from '@/lib/features/operations/hearth/hearthFigures';
import { readHearthLog } from '@/lib/features/operations/hearth/hearthLog';
import { resolveHearthSettings } from '@/lib/features/operations/hearth/resolveHearthSettings';
import { readFurnaceRecord } from '@/lib/storage/records';
import { SHIFT_STATES_TABLE } from '@/lib/storage/tables/operations/shiftStates';
import {
  convertAdviceToAlerts,
  getFirstSentence,
  isEntryExpected,
  type ToolAlert,
  type ToolContext,
  type ToolState,
  type ToolStates,
} from './toolState';

/** The time that the laboratory is given to report a cast. */
const ANALYSIS_DUE_MS = 30 * MS_PER_MINUTE;

const THERMAL_TITLES: Partial<Record<ThermalState['state'], string>> = {
  chilled: 'The hearth is very cold',
  cold: 'The hearth is cold',
  hot: 'The hearth is hot',
};

/** Returns what the time to the danger level assumes, or undefined while the level is rising as logged. */
function describeCountdownCondition(
  { stop, overdueCasts }: HearthEvaluation,
  { isCasting, isRising }: HearthLevel,
): string | undefined {
  if (stop?.doubt === null) return 'once on blast';
  if (isCasting && !isRising) return 'if closed now';
  return overdueCasts.length > 0 ? 'if closed' : undefined;
}

function describeHearthState(evaluation: HearthEvaluation): ToolState {
  const { level, statusLabel, stop, unknownReason } = evaluation;
  if (unknownReason === 'empty') return {};
  // The delay has its own alert, so a stop is left out of the text, and raises none here while the level is safe.
  const isAlerted = isAlarm(statusLabel) && !(stop && level?.status === 'green');
  const state: ToolState = {
    status: statusLabel,
    alerts: isAlerted
      ? [
          {
            tone: statusLabel.tone,
            title: `Hearth: ${statusLabel.label.toLowerCase()}`,
            text: getFirstSentence(describeHearth(level ? { ...evaluation, stop: null } : evaluation)),
          },
        ]
      : [],
  };
  if (!level) return { ...state, reading: { value: '', note: summarizeLevel(evaluation) } };
  const { value, unit } = getHeadlineFigure(evaluation);
  const condition = unit && describeCountdownCondition(evaluation, level);
  return {
    ...state,
    reading: unit
      ? { value: appendUnit(value, unit), note: `to danger ${condition ?? ''}`.trim() }
      : { value: 'Danger level', note: 'reached' },
    figures: [
      {
        label: unit ? 'Danger in' : 'Danger level',
        value,
        unit,
        note: condition ?? `Level ${formatQuantity(level.levelPct, 0, '%')}`,
      },
    ],
    caveat: describeLevelCaveat(evaluation) ?? undefined,
  };
}

async function listLadleAlerts(
  { connection, furnaceBurden }: ToolContext,
  evaluation: HearthEvaluation,
): Promise<ToolAlert[]> {
  const { ladlesExpectedAt } = await readFurnaceRecord(
    connection,
    SHIFT_STATES_TABLE,
    furnaceBurden.furnace.id,
  );
  return ladlesExpectedAt
    ? convertAdviceToAlerts('Ladles are late', [getLadleAdvice(evaluation, Date.parse(ladlesExpectedAt))])
    : [];
}

export async function readHearthStates(context: ToolContext): Promise<ToolStates> {
  const { connection, furnaceBurden, nowMs } = context;
  const log = await readHearthLog(connection, furnaceBurden.furnace.id, nowMs);
  const evaluation = evaluateHearth(log, resolveHearthSettings(furnaceBurden, log.settings), nowMs);
  const lastCast = log.casts.at(-1);
  return {
    hearth: describeHearthState(evaluation),
    casts: {
      reading: lastCast && {
        value: lastCast.castNo === null ? '' : `No.\u00A0${lastCast.castNo}`,
        note: summarizeCasts(log.casts, nowMs),
      },
      alerts: await listLadleAlerts(context, evaluation),
    },
  };
}

function listThermalAlerts(evaluation: ThermalEvaluation): ToolAlert[] {
  const stateTitle = evaluation.thermal && THERMAL_TITLES[evaluation.thermal.state];
  // The advice on the state comes first, and that on the specification last.
  return listThermalAdvice(evaluation).flatMap((advice, index) =>
    convertAdviceToAlerts((index === 0 && stateTitle) || 'Hot metal is off spec', [advice]),
  );
}

/** Returns the reminder for the last closed cast if it has no analysis, or else for a state that is not current. */
function findAnalysisReminder(
  casts: readonly LoggedCast[],
  lastSampleMs: number,
  nowMs: number,
): ToolAlert | null {
  const dueCast = casts.filter(({ isOpen, atMs }) => !isOpen && nowMs - atMs >= ANALYSIS_DUE_MS).at(-1);
  if (dueCast?.sampleIds.length === 0 && dueCast.atMs > lastSampleMs) {
    const title = `${formatCastName(dueCast, nowMs)} has no analysis`;
    return { tone: 'neutral', title, text: `Closed ${formatAge(dueCast.atMs, nowMs)}` };
  }
  return nowMs - lastSampleMs > ANALYSIS_VALIDITY_MS
    ? { tone: 'neutral', title: 'An analysis is due', text: `The last was ${formatAge(lastSampleMs, nowMs)}` }
    : null;
}

export async function readThermalStates(context: ToolContext): Promise<ToolStates> {
  const { connection, furnaceBurden, nowMs } = context;
  const log = await readThermalLog(connection, furnaceBurden);
  const evaluation = evaluateThermalState(log, nowMs);
  const last = evaluation.samples.at(-1);
  if (!last) return {};
  const { values, atMs } = last.cast;
  const age = formatAge(atMs, nowMs);
  const reminder = (await isEntryExpected(context, atMs)) && findAnalysisReminder(log.casts, atMs, nowMs);
  const [mainValue, ...otherValues] = THERMAL_KEYS.map((key) => formatSampleValues(values, [key])).filter(
    Boolean,
  );
  const [silicon, temperature] = listThermalFigures(evaluation);
  return {
    thermal: {
      status: evaluation.statusLabel,
      reading: { value: mainValue, note: [...otherValues, age].join(' · ') },
      figures: [
        { ...silicon, status: undefined, note: age },
        { ...temperature, note: last.cast.castNo === null ? undefined : `Cast ${last.cast.castNo}` },
      ],
      alerts: [...listThermalAlerts(evaluation), ...(reminder ? [reminder] : [])],
    },
  };
}

export async function readDelayStates({
  connection,
  furnaceBurden,
  nowMs,
}: ToolContext): Promise<ToolStates> {
  const { delays, casts } = await readRunningDelays(connection, furnaceBurden.furnace.id, nowMs);
  const runningDelays = delays.filter((delay) => isDelayRunning(delay, nowMs));
  const delay = runningDelays.at(0);
  if (!delay) return {};
  return {
    delays: {
      status: { tone: 'amber', label: DELAY_KIND_LABELS[delay.kind] },
      reading: {
        value: formatDuration(nowMs - Date.parse(delay.startedAt)),
        note: CAUSE_LABELS[delay.cause],
      },
      alerts: runningDelays.map((running) => ({
        tone: 'amber',
        title: findDelayDoubt(running, casts, nowMs)
          ? `${DELAY_KIND_LABELS[running.kind]}: confirm or end it`
          : DELAY_KIND_LABELS[running.kind],
        text: `${CAUSE_LABELS[running.cause]}, ${formatDelayTimes(running, nowMs)}`,
      })),
    },
  };
}
