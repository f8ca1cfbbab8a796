import { convertProse } from '@/lib/display/convertProse';
import {
  appendUnit,
  formatCount,
  formatEnteredNumber,
  formatHeading,
  formatQuantity,
  formatValue,
} from '@/lib/display/formatNumber';
import { getUnitLabel } from '@/lib/display/units';
import type { BlowInInputs } from '@/lib/engine/planners/blow-in/blowInInputs';
import type { BlowInCast, BlowInResult } from '@/lib/engine/planners/blow-in/calculateBlowInPlan';
import type { BlowInHour } from '@/lib/engine/planners/blow-in/planBlowInHour';
import type { PlanningBasis } from '@/lib/engine/planners/common/planningInputs';
import { getInjectionName } from '@/lib/features/planners/common/planBasis';
import {
  planHourActions,
  type TimelineAction,
  type TimelineEntry,
} from '@/lib/features/planners/common/timelineEntry';
import { MIN_COAL_BLAST_TEMP_C } from './blowInAdvice';
import { describeDestination } from './blowInFigures';

type TimelineInputs = Pick<BlowInInputs, 'purpose' | 'values'>;

function describeGasCondition({ values }: TimelineInputs): string {
  return `Only with O₂ below ${formatEnteredNumber(values.gasOxygenLimitPct)}\u00A0% and a passed gas test.`;
}

function describeTuyereCondition({ purpose }: TimelineInputs): string {
  return purpose === 'new'
    ? 'Only after a dry, hot cast.'
    : 'Only after a dry, hot cast, and next to a working tuyere.';
}

/** Returns the three steps that wait for a condition, whatever the hour. */
export function listHoldPoints(
  inputs: TimelineInputs,
  { days }: BlowInResult,
  basis: PlanningBasis,
): Required<TimelineAction>[] {
  const { gasConnectionH, tuyeresPerCast } = inputs.values;
  const coalDay = days.find((day) => day.coalKgPerThm >= 1)?.day;
  const coalTiming = coalDay
    ? `Expected from day ${coalDay}.`
    : `Not planned in the first ${days.length} days.`;
  return [
    {
      title: 'Connect the gas',
      detail: `${describeGasCondition(inputs)} Test after ${gasConnectionH}\u00A0h on blast.`,
    },
    {
      title: 'Open tuyeres',
      detail: `${describeTuyereCondition(inputs)} At most ${tuyeresPerCast} per cast.`,
    },
    {
      title: `Start ${getInjectionName(basis)}`,
      detail: convertProse(
        `Only with blast above ${MIN_COAL_BLAST_TEMP_C}\u00A0°C, bright tuyeres and regular, dry casts. ${coalTiming}`,
      ),
    },
  ];
}

function describeCast(cast: BlowInCast): TimelineAction {
  return {
    title: `${cast.castNumber === 1 ? 'First cast' : `Cast ${cast.castNumber}`} at ${formatQuantity(cast.timeH.value, 1, 'h')}`,
    detail: `Up to ${formatQuantity(cast.ironT, 0, 't')} of iron. ${describeDestination(cast)}.`,
  };
}

function listPlannedEvents(
  inputs: TimelineInputs,
  current: BlowInHour,
  previous: BlowInHour,
  isGasTestDue: boolean,
): TimelineAction[] {
  const openedCount = current.openTuyereCount.value - previous.openTuyereCount.value;
  const events: TimelineAction[] = [];
  if (current.hour === 0) {
    const title = `Blast on, ${formatCount(current.openTuyereCount.value, 'tuyere')} open`;
    events.push({ title, detail: 'Bleeders open, purge on, gas system isolated.' });
  }
  if (isGasTestDue)
    events.push({ title: 'Connect the gas if it passes', detail: describeGasCondition(inputs) });
  if (openedCount > 0)
    events.push({
      title: `Open ${formatCount(openedCount, 'tuyere')} if ready`,
      detail: describeTuyereCondition(inputs),
    });
  if (openedCount < 0)
    events.push({ title: `Plug ${formatCount(-openedCount, 'tuyere')}`, detail: 'Only with the blast off.' });
  return events;
}

/** Returns the predicted events, indexed by hour. */
function listPredictedEvents({
  firstSlagH,
  firstOreH,
  casts,
}: BlowInResult): (TimelineAction[] | undefined)[] {
  const eventsByHour: (TimelineAction[] | undefined)[] = [];
  function addEvent(timeH: number, event: TimelineAction): void {
    const hour = Math.floor(timeH);
    eventsByHour[hour] = [...(eventsByHour[hour] ?? []), event];
  }
  addEvent(firstSlagH, {
    title: 'First slag forms',
    detail: 'Have the cast house ready. Watch the tuyeres for slag.',
  });
  if (firstOreH > 0)
    addEvent(firstOreH, {
      title: 'Ore reaches the tuyeres',
      detail: 'Hold the blast back if its pressure climbs.',
    });
  for (const cast of casts) addEvent(cast.timeH.value, describeCast(cast));
  return eventsByHour;
}

export function buildBlowInTimeline(inputs: TimelineInputs, result: BlowInResult): TimelineEntry[] {
  const gasTestHour = result.hours
    .filter((entry) => entry.blastNm3min.value > 0)
    .at(inputs.values.gasConnectionH);
  const predictedEvents = listPredictedEvents(result);
  return result.hours.map((current, index) => {
    const { hour, blastNm3min, blastTemperatureC, openTuyereCount } = current;
    const previous = result.hours[Math.max(0, index - 1)];
    const tempText = formatValue(blastTemperatureC.value, 0, '°C');
    return {
      ...planHourActions(
        [
          ...listPlannedEvents(inputs, current, previous, current === gasTestHour),
          ...(predictedEvents[hour] ?? []),
        ],
        previous.blastNm3min.value,
        blastNm3min.value,
      ),
      id: String(hour),
      hour,
      timeH: hour,
      conditions: `${appendUnit(tempText, getUnitLabel('°C'))} · ${formatCount(openTuyereCount.value, 'tuyere')}`,
      reportCells: {
        [formatHeading('Blast', '°C')]: tempText,
        'Open tuyeres': String(openTuyereCount.value),
      },
      setPoints: { blastNm3min, blastTempC: blastTemperatureC, openTuyereCount },
    };
  });
}
