import { convertProse } from '@/lib/display/convertProse';
import type { Advice } from '@/lib/display/figures';
import { formatDayTime } from '@/lib/display/formatDate';
import { formatCount, formatQuantity } from '@/lib/display/formatNumber';
import type { Unit } from '@/lib/display/unitTable';
import type { WearAlarm } from '@/lib/engine/operations/hearth-wear/listWearAlarms';
import { WEAR_LEVELS, type WearLevel } from '@/lib/engine/operations/hearth-wear/wearLimits';
import type { ActionPlanId } from '@/lib/features/operations/action-plans/actionPlan';
import {
  abridgeNames,
  compareUrgency,
  listAgeFindings,
  type RoundFinding,
} from '@/lib/features/operations/cooling/roundStatus';
import type { WearPoint } from '@/lib/storage/tables/operations/wearSetup';
import type { WearEvaluation, WearPointEvaluation } from './evaluateWear';
import { DANGER_SIGN_LABELS, getWearRoutes, LEVEL_LABELS, SENSOR_FAULT_TEXTS } from './wearLabels';
import type { WearRecords } from './wearRecords';

const FIRST_STEPS: Record<WearLevel, string> = {
  amber: 'Verify the sensors, and read it every shift.',
  red: 'Read it hourly from a distance, and cut output.',
  stop: 'Evacuate, and call the plant’s management for a stop. Keep the cooling on.',
};
/** Each level adds to those before it. Evidence level: practice. */
const MEASURES: Record<WearLevel, string> = {
  amber:
    'Read every shift and verify the sensors. Look for water leaks and air gaps. Give full cooling. Keep the tapholes longer and cast dry. Add TiO₂ at 5 to 10 kg/t.',
  red: 'Read hourly, from a distance. Cut output by 10 to 20 %. Plug the tuyeres above the spot. Raise TiO₂ to 10 to 20 kg/t. Commission a survey.',
  stop: 'Evacuate. Take the blast off, and keep the cooling on. No grouting or drilling without specialists. The plant’s management decides on a stop.',
};
const STOP_PLANS: readonly ActionPlanId[] = ['hearth-hot-spot', 'emergency-blast-off', 'hearth-breakout'];
const HISTORY_MISSING_TITLE = 'History missing: the wall may be much thinner';

/** Returns the measures of `level` and of each level below it, most urgent first. */
export function listMeasures(level: WearLevel): Advice[] {
  return WEAR_LEVELS.slice(0, WEAR_LEVELS.indexOf(level) + 1)
    .reverse()
    .map((each) => ({ tone: LEVEL_LABELS[each].tone, text: convertProse(MEASURES[each]) }));
}

function describeAlarm({ kind, value, limit }: WearAlarm): string {
  const formatPair = (word: string, decimals: number, unit: Unit): string =>
    `${formatQuantity(value, decimals, unit)}, ${word} ${formatQuantity(limit, decimals, unit)}`;
  const texts = {
    carbonMm: () => `The carbon at this sensor is ${formatPair('below', 0, 'mm')}`,
    fluxKwPerM2: () => `The flux is ${formatPair('above', 1, 'kW/m²')}`,
    coldFaceC: () => `The cold face is at ${formatPair('above', 0, '°C')}`,
    dailyRiseC: () => `It rose in a day by ${formatPair('over', 0, '°C difference')}`,
    shellC: () => `The shell is at ${formatPair('above', 0, '°C')}`,
    molten: () => `A sensor reads ${formatQuantity(value, 0, '°C')}, at which iron is liquid`,
    newHigh: () => `${formatQuantity(value, 0, '°C')} is a new campaign high`,
    lostAfterRise: () =>
      `The hot sensor was lost while rising ${formatQuantity(value, 0, '°C difference')} a day`,
    airGap: () =>
      `The carbon runs ${formatQuantity(100 * (value - 1), 0, '%')} hotter for its flux than in its first month, which suggests an air gap behind it`,
  };
  return texts[kind]();
}

function getPointRoute({ furnaceId, key }: WearPoint): string {
  return `${getWearRoutes(furnaceId).point}?key=${key}`;
}

export function listAlarmFindings({
  point,
  condition: { alarms, level, latest },
}: Pick<WearPointEvaluation, 'point' | 'condition'>): RoundFinding[] {
  if (!level) return [];
  const facts = alarms.map((alarm) => {
    const isEarlier = alarm.kind !== 'carbonMm' && alarm.atMs !== latest?.reading.atMs;
    return `${describeAlarm(alarm)}${isEarlier ? ` (read ${formatDayTime(alarm.atMs)})` : ''}.`;
  });
  const { tone, label } = LEVEL_LABELS[level];
  return [
    {
      id: point.key,
      tone,
      title: `${point.name}: ${label.toLowerCase()}`,
      text: [...facts, FIRST_STEPS[level]].join(' '),
      route: getPointRoute(point),
      actionPlanIds: level === 'stop' ? STOP_PLANS : ['hearth-hot-spot'],
    },
  ];
}

/** Returns the amber findings on why `points` may be thinner than they are shown. */
export function listEvidenceFindings(
  points: readonly WearPointEvaluation[],
  { furnace, missingRoundCount }: WearRecords,
): RoundFinding[] {
  const routes = getWearRoutes(furnace.id);
  const listNames = (group: readonly WearPointEvaluation[]): string =>
    abridgeNames(group.map(({ point }) => point.name));
  const unknown = points.filter(
    ({ condition }) => !condition.isHistoryComplete && (condition.remaining || condition.latest),
  );
  const suspect = points.filter(({ condition }) => condition.faults.length > 0);
  const changing = points.filter(({ condition }) => condition.isChanging);
  const describeFaults = ({ point, condition }: WearPointEvaluation): string =>
    `${point.name}: ${condition.faults.map((fault) => convertProse(SENSOR_FAULT_TEXTS[fault])).join(', and ')}.`;
  const historyRemedy =
    missingRoundCount > 0
      ? {
          text: `This phone lacks ${formatCount(missingRoundCount, 'earlier round')} that another phone has. Ask for the furnace again, with its whole history.`,
          route: routes.main,
        }
      : {
          text: `${listNames(unknown)}: enter the highest readings of the campaign. A gap of over a week between readings needs them again.`,
          route: `${routes.round}?kind=pastHigh${points.length === 1 ? `&key=${points[0].point.key}` : ''}`,
        };
  const findings: (Omit<RoundFinding, 'tone'> | false)[] = [
    unknown.length > 0 && {
      id: 'history',
      title: HISTORY_MISSING_TITLE,
      ...historyRemedy,
      actionPlanIds: [],
    },
    suspect.length > 0 && {
      id: 'suspect',
      title: suspect.length === 1 ? 'A sensor is suspect' : `${suspect.length} points have a suspect sensor`,
      text: `${describeFaults(suspect[0])}${suspect.length > 1 ? ` Also ${listNames(suspect.slice(1))}.` : ''} A rising reading is real until it is disproved.`,
      route: getPointRoute(suspect[0].point),
      actionPlanIds: [],
    },
    changing.length > 0 && {
      id: 'changing',
      title: 'Still changing: may be thinner',
      text: `${listNames(changing)}: the hot sensor is rising. A wall takes half a day to show a loss in full, and a bottom takes days.`,
      route: getPointRoute(changing[0].point),
      actionPlanIds: ['hearth-hot-spot'],
    },
  ];
  return findings.flatMap((finding) => (finding ? { ...finding, tone: 'amber' } : []));
}

/** Returns every finding, most urgent first. */
export function listWearFindings({ points, signs }: WearEvaluation, records: WearRecords): RoundFinding[] {
  const { furnace, settings, lastRoundMs } = records;
  const routes = getWearRoutes(furnace.id);
  const getRank = ({ condition }: WearPointEvaluation): number =>
    WEAR_LEVELS.findIndex((level) => level === condition.level);
  const getCarbon = ({ condition }: WearPointEvaluation): number => condition.remaining?.carbonMm ?? 0;
  const sortedPoints = [...points].sort(
    (first, second) => getRank(second) - getRank(first) || getCarbon(first) - getCarbon(second),
  );
  const signFinding: RoundFinding = {
    id: 'signs',
    tone: 'red',
    title: `Stop level: ${signs.map((sign) => DANGER_SIGN_LABELS[sign].toLowerCase()).join(', ')}`,
    text: FIRST_STEPS.stop,
    route: routes.main,
    actionPlanIds: ['emergency-blast-off', 'hearth-hot-spot', 'hearth-breakout'],
  };
  const limitsFinding: RoundFinding = {
    id: 'unconfirmed',
    tone: 'neutral',
    title: 'Typical limits',
    text: 'Nothing is green until you have checked them against your plant’s.',
    route: routes.setup,
    actionPlanIds: [],
  };
  const [historyFindings, otherFindings] = [true, false].map((isHistory) =>
    listEvidenceFindings(sortedPoints, records).filter(({ id }) => (id === 'history') === isHistory),
  );
  return [
    ...(signs.length > 0 ? [signFinding] : []),
    // First among the amber findings, because it undermines every figure.
    ...historyFindings,
    ...sortedPoints.flatMap(listAlarmFindings),
    ...otherFindings,
    ...listAgeFindings(
      points.map(({ point, condition }) => ({ name: point.name, age: condition.age })),
      routes,
    ),
    ...(settings.isConfirmed || lastRoundMs === null ? [] : [limitsFinding]),
  ].sort(compareUrgency);
}
