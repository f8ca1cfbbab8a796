import { convertProse } from '@/lib/display/convertProse';
import {
  formatCount,
  formatEnteredNumber,
  formatHeading,
  formatQuantity,
  formatValue,
} from '@/lib/display/formatNumber';
import type { BlowDownInputs } from '@/lib/engine/planners/blow-down/blowDownInputs';
import type {
  BankPlan,
  BlowDownResult,
  StopPlan,
} from '@/lib/engine/planners/blow-down/calculateBlowDownPlan';
import type { DescentPlan } from '@/lib/engine/planners/blow-down/planDescent';
import { selectStrategy } from '@/lib/engine/planners/blow-down/selectStrategy';
import type { DescentHour } from '@/lib/engine/planners/blow-down/simulateDescent';
import {
  planHourActions,
  type TimelineAction,
  type TimelineEntry,
} from '@/lib/features/planners/common/timelineEntry';
import { COOLING_TEXTS } from './blowDownContent';
import { ZONE_LABELS } from './blowDownInputs';

type TimelineInputs = Pick<BlowDownInputs, 'purpose' | 'options' | 'values'>;

const GAS_ROUTE_TEXTS = { network: 'gas to network', bleeders: 'gas to bleeders' };
const VENT_ACTION = {
  title: 'Leave the gas network',
  detail: 'Open the bleeders first, then isolate. Do it earlier if H₂ or O₂ reaches its warning limit.',
};
const FULL_BLAST_OFF_ACTION = {
  title: 'Blast off',
  detail: 'Only after a dry cast. Sprays shut, purge on; open the bleeders, then isolate from the network.',
};
/** A restart after a longer stop than this begins with tuyeres plugged. Evidence level: practice. */
const MAX_STOP_WITH_OPEN_TUYERES_H = 24;

/** Returns an entry for an event inside an hour, or at the end of the last one. */
function createEventEntry(
  id: string,
  timeH: number,
  blastNm3min: number | null,
  actions: TimelineAction[],
  setPoints: TimelineEntry['setPoints'] = {},
): TimelineEntry {
  return { id, timeH, hour: null, blastNm3min, actions, isMilestone: true, conditions: '', setPoints };
}

function listDescentEvents(current: DescentHour, previous: DescentHour | undefined): TimelineAction[] {
  const events: TimelineAction[] = [];
  if (!previous)
    events.push({
      title: 'Charge the coke cover and stop charging',
      detail: 'Oxygen and injection off. Purge on, top cleared.',
    });
  else if (current.zone !== previous.zone)
    events.push({
      title: `Level will enter the ${ZONE_LABELS[current.zone].toLowerCase()}`,
      detail: 'Measure the level. Set blast and spray together.',
    });
  if (current.blastNm3min.value === 0) events.push({ title: 'Shut and isolate the sprays first' });
  if (current.gasRoute === 'bleeders' && previous?.gasRoute !== 'bleeders') events.push(VENT_ACTION);
  return events;
}

function describeDescentHour({ depthM, topTempC, sprayTph, gasRoute }: DescentHour): string {
  return [
    `Level\u00A0${formatQuantity(depthM, 1, 'm')}`,
    ...(topTempC === null ? [] : [`top\u00A0${formatQuantity(topTempC, 0, '°C')}`]),
    `spray\u00A0${formatQuantity(sprayTph.value, 0, 't/h')}`,
    GAS_ROUTE_TEXTS[gasRoute],
  ].join(' · ');
}

function listDescentCells({ depthM, topTempC, sprayTph, gasRoute }: DescentHour): Record<string, string> {
  return {
    [formatHeading('Level', 'm')]: formatValue(depthM, 1, 'm'),
    [formatHeading('Top', '°C')]: formatValue(topTempC, 0, '°C'),
    [formatHeading('Spray', 't/h')]: formatValue(sprayTph.value, 0, 't/h'),
    'Gas to': gasRoute === 'network' ? 'network' : 'vent',
  };
}

function listDescentEntries(inputs: TimelineInputs, plan: DescentPlan): TimelineEntry[] {
  const { shouldTapSalamander, cooling, targetLevel } = selectStrategy(inputs);
  const hourEntries = plan.hours.map((current, index): TimelineEntry => {
    const { hour, blastNm3min, sprayTph } = current;
    const previous: DescentHour | undefined = plan.hours[index - 1];
    return {
      ...planHourActions(
        listDescentEvents(current, previous),
        (previous ?? current).blastNm3min.value,
        blastNm3min.value,
      ),
      id: String(hour),
      hour,
      timeH: hour,
      conditions: describeDescentHour(current),
      reportCells: listDescentCells(current),
      setPoints: { blastNm3min, sprayTph },
    };
  });
  const endSigns =
    targetLevel === 'tuyeres'
      ? 'measured level, cumulative blast and darkening tuyeres'
      : 'measured level and cumulative blast';
  const isStillConnected = plan.hours.every((entry) => entry.gasRoute === 'network');
  return [
    createEventEntry(
      'start',
      -plan.leadTimeH.value,
      null,
      [
        {
          title: 'Start the light burden',
          detail: `${formatCount(plan.charge.chargeCount, 'charge')}. Take injection off as they reach the tuyeres.`,
        },
      ],
      { leadTimeH: plan.leadTimeH },
    ),
    ...hourEntries,
    createEventEntry('end', plan.durationH, 0, [
      {
        title: 'Shut and isolate the sprays, then blast off',
        detail: `End on ${endSigns}, after a dry cast. Never on O₂ or the hour alone.`,
      },
      ...(isStillConnected ? [VENT_ACTION] : []),
      ...(shouldTapSalamander ? [{ title: 'Tap the salamander' }] : []),
      { title: COOLING_TEXTS[cooling] },
    ]),
  ];
}

function listShutdownEntries(plan: StopPlan | BankPlan): TimelineEntry[] {
  const describeCharges = (chargeText: string, goal: string): string =>
    plan.leadTimeH.isOverridden
      ? `${chargeText}, from the time that you entered.`
      : `${chargeText}, so that ${goal} at blast off.`;
  const startAction =
    plan.method === 'stop'
      ? {
          title: 'Start the stop burden',
          detail: describeCharges(
            formatCount(plan.charge.chargeCount, 'charge'),
            'the first reaches the bosh',
          ),
        }
      : {
          title: 'Start the banking burden',
          detail: describeCharges(
            `${formatCount(plan.filling.chargeCount, 'charge')}, coke blank first`,
            'it reaches the tuyeres',
          ),
        };
  const lastHourAction = {
    title: 'Stop oxygen and injection',
    detail: 'Reduce the blast in steps during the last cast.',
  };
  const hourEntries = plan.hours.map(({ hour, blastNm3min }, index): TimelineEntry => ({
    ...planHourActions(
      hour === -1 ? [lastHourAction] : [],
      plan.hours[Math.max(0, index - 1)].blastNm3min.value,
      blastNm3min.value,
    ),
    id: String(hour),
    hour,
    timeH: hour,
    conditions: `Full · no spray · ${GAS_ROUTE_TEXTS[blastNm3min.value > 0 ? 'network' : 'bleeders']}`,
    setPoints: { blastNm3min },
  }));
  const endActions =
    plan.method === 'bank'
      ? [FULL_BLAST_OFF_ACTION, { title: COOLING_TEXTS.sealedFurnace }]
      : [FULL_BLAST_OFF_ACTION];
  return [
    ...hourEntries,
    createEventEntry('start', -plan.leadTimeH.value, null, [startAction], { leadTimeH: plan.leadTimeH }),
    createEventEntry('end', 0, 0, endActions),
  ];
}

function listRestartEntries({ values }: TimelineInputs, { restart }: StopPlan): TimelineEntry[] {
  const tuyereAction = {
    title: 'Start with tuyeres plugged',
    detail: 'Open 1 or 2 next to working ones, only after each dry, hot cast.',
  };
  const startActions = [
    {
      title: 'Blast on',
      detail: `Bleeders open and purge on. Connect the gas only with O₂ below ${formatEnteredNumber(values.oxygenWarningPct)}\u00A0% and a passed gas test.`,
    },
    ...(values.stopHours > MAX_STOP_WITH_OPEN_TUYERES_H ? [tuyereAction] : []),
  ];
  const endActions = [
    {
      title: 'Full blast if descent is even',
      detail: convertProse(
        'Restart injection only with blast above 950\u00A0°C, bright tuyeres and a dry, hot cast.',
      ),
    },
  ];
  const eventsByHour: Partial<Record<number, TimelineAction[]>> = {
    0: startActions,
    [values.restartRampH]: endActions,
  };
  return [
    ...restart.hours.map(({ hour, blastNm3min }, index): TimelineEntry => ({
      ...planHourActions(
        eventsByHour[hour] ?? [],
        restart.hours[Math.max(0, index - 1)].blastNm3min.value,
        blastNm3min.value,
      ),
      id: `restart-${hour}`,
      hour,
      timeH: values.stopHours + hour,
      conditions: hour === 0 ? '' : `${formatQuantity(hour, 0, 'h')} after blast on`,
      setPoints: { restartBlastNm3min: blastNm3min },
    })),
    createEventEntry(
      'restart-cast',
      values.stopHours + restart.firstCastH.value,
      null,
      [
        {
          title: 'Open the taphole by now',
          detail: `The slag reaches ${formatQuantity(100 * restart.levelFraction, 0, '%')} of the height to the tuyeres.`,
        },
      ],
      { restartCastH: restart.firstCastH },
    ),
  ];
}

export function buildBlowDownTimeline(inputs: TimelineInputs, result: BlowDownResult): TimelineEntry[] {
  if (result.method === 'descent') return listDescentEntries(inputs, result);
  const restartEntries = result.method === 'stop' ? listRestartEntries(inputs, result) : [];
  return [...listShutdownEntries(result), ...restartEntries].sort(
    (first, second) => first.timeH - second.timeH,
  );
}
