import { classifyValue } from '@/lib/core/status';
import { formatDayTime } from '@/lib/display/formatDate';
import { formatNumber, formatQuantity } from '@/lib/display/formatNumber';
import type { Unit } from '@/lib/display/unitTable';
import { isCompleteReading, type CircuitAlarm } from '@/lib/engine/operations/cooling/classifyCoolingCircuit';
import type { CoolingZone } from '@/lib/engine/operations/cooling/coolingZones';
import type { WallPattern } from '@/lib/engine/operations/cooling/findWallPatterns';
import type { ActionPlanId } from '@/lib/features/operations/action-plans/actionPlan';
import { formatPlace, getCoolingRoutes } from './coolingLabels';
import type { CircuitEvaluation, CoolingEvaluation } from './evaluateCooling';
import type { CoolingRecords } from './readCoolingRecords';
import { abridgeNames, compareUrgency, isAlarm, listAgeFindings, type RoundFinding } from './roundStatus';

const HEARTH_PLANS: readonly ActionPlanId[] = ['hearth-hot-spot'];
/** The cooling loss is expected to be this share of the heat balance's calibrated loss. */
const BALANCE_RATIO_BAND = { greenMin: 0.5, greenMax: 1 };

function describeCircuitAlarm(
  { kind, value, limit }: CircuitAlarm,
  { condition }: CircuitEvaluation,
): string {
  const formatExcess = (decimals: number, unit: Unit): string =>
    `${formatQuantity(value, decimals, unit)}, above ${formatQuantity(limit, decimals, unit)}`;
  const qualifiers = { good: '', rough: 'up to ', refused: 'nominally ' };
  const texts = {
    noFlow: () => 'No water flows',
    flow: () =>
      `The water runs at ${formatQuantity(value, 2, 'm/s')}, below ${formatQuantity(limit, 2, 'm/s')}`,
    flux: () =>
      `The flux is ${qualifiers[condition.latest?.load?.quality ?? 'good']}${formatExcess(1, 'kW/m²')}`,
    rise: () => `The water warms by ${formatExcess(1, '°C difference')}`,
    body: () => `The body is at ${formatExcess(0, '°C')}`,
    outlet: () => `The outlet is at ${formatExcess(1, '°C')}`,
  };
  return texts[kind]();
}

function getRemedy(
  { kind, status }: CircuitAlarm,
  zone: CoolingZone,
): { text: string; actionPlanIds: readonly ActionPlanId[] } {
  if (kind === 'noFlow')
    return { text: 'Never send full flow into a hot, dry cooler.', actionPlanIds: ['cooling-water-failure'] };
  if (kind === 'flow' || kind === 'outlet')
    return { text: 'Check its valves, strainer and supply.', actionPlanIds: ['cooling-water-failure'] };
  if (zone === 'tuyeres')
    return {
      text: 'Check each tuyere’s flow, from cover.',
      actionPlanIds:
        status === 'red' ? ['cooling-water-failure', 'tuyere-burn-through'] : ['cooling-water-failure'],
    };
  if (zone === 'hearthWall' || zone === 'bottom')
    return {
      text: 'Raise the cooling, and read the hearth thermocouples there.',
      actionPlanIds: HEARTH_PLANS,
    };
  return {
    text: 'Check its water flow, then the shell and the wall gas flow.',
    actionPlanIds: ['shell-hot-spot', 'channelling'],
  };
}

export function listCircuitFindings(evaluation: CircuitEvaluation): RoundFinding[] {
  const {
    circuit,
    condition: { alarms, status, latest },
    statusLabel,
  } = evaluation;
  const mainAlarm = alarms.find((alarm) => alarm.status === status);
  if (!mainAlarm) return [];
  const facts = alarms.map(
    (alarm) =>
      `${describeCircuitAlarm(alarm, evaluation)}${alarm.atMs === latest?.reading.atMs ? '' : ` (read ${formatDayTime(alarm.atMs)})`}.`,
  );
  const remedies = [mainAlarm, ...alarms].map((alarm) => getRemedy(alarm, circuit.zone));
  return [
    {
      id: circuit.key,
      tone: mainAlarm.status,
      title: `${circuit.name}: ${statusLabel.label.toLowerCase()}`,
      text: [...facts, remedies[0].text].join(' '),
      route: `${getCoolingRoutes(circuit.furnaceId).circuit}?key=${circuit.key}`,
      actionPlanIds: [...new Set(remedies.flatMap(({ actionPlanIds }) => actionPlanIds))],
    },
  ];
}

export function describePattern(pattern: WallPattern, furnaceId: string): RoundFinding {
  const times = `${formatNumber(pattern.ratio, pattern.ratio < 1 ? 2 : 1)} times`;
  const place = 'zone' in pattern ? formatPlace(pattern.zone, pattern.quadrant) : 'The whole wall';
  const chargingRoute = `/furnace/${furnaceId}/charging`;
  const descriptions: Record<
    WallPattern['kind'],
    Pick<RoundFinding, 'title' | 'text'> & Partial<RoundFinding>
  > = {
    hotQuadrant: {
      title: `${place}: ${times} the other sectors`,
      text: 'This suggests gas channelling there, or lost lining. Check its water flow, then the wall gas flow.',
      actionPlanIds: ['channelling', 'shell-hot-spot'],
    },
    coldQuadrant: {
      title: `${place}: ${times} the other sectors`,
      text: 'Three days of this suggest a scaffold, or a scaled pipe. Check its thermometers and the burden descent.',
      actionPlanIds: ['scaffold'],
    },
    spike: {
      title: `${place}: a spike of ${times} its usual load`,
      text: 'It faded within hours, which suggests that build-up has fallen. The hearth may cool.',
      actionPlanIds: ['cooling-furnace'],
    },
    workingWall: {
      title: `${place}: ${times} its usual load`,
      text: 'Three days of this suggest too much gas at the wall. Review the charging matrix.',
      route: chargingRoute,
    },
    inactiveWall: {
      title: `${place}: ${times} its usual load`,
      text: 'Three days of this suggest an inactive wall that is building up. Review the charging matrix.',
      route: chargingRoute,
    },
  };
  return {
    id: `${pattern.kind} ${place}`,
    tone: 'amber',
    route: getCoolingRoutes(furnaceId).main,
    actionPlanIds: [],
    ...descriptions[pattern.kind],
  };
}

function listSupplyFindings(
  { loops, tank: { holdUp } }: CoolingEvaluation,
  { furnace }: CoolingRecords,
): RoundFinding[] {
  const routes = getCoolingRoutes(furnace.id);
  const loopFindings = loops.flatMap(
    ({ loop, statusLabel, text, condition, actionPlanIds }): RoundFinding[] => {
      const finding = { id: loop.id, route: `${routes.loops}?loopId=${loop.id}` };
      if (isAlarm(statusLabel)) {
        const title = `${loop.name}: ${statusLabel.label.toLowerCase()}`;
        return [
          {
            ...finding,
            tone: statusLabel.tone,
            title,
            text,
            actionPlanIds,
          },
        ];
      }
      if (condition.age !== 'overdue' && condition.age !== 'future') return [];
      const title = `${loop.name}: ${condition.age === 'overdue' ? 'reading overdue' : 'dated ahead of the clock'}`;
      return [
        {
          ...finding,
          tone: 'amber',
          title,
          text: 'A leak since its last reading would not show.',
          actionPlanIds: [],
        },
      ];
    },
  );
  if (!holdUp || !isAlarm(holdUp.statusLabel)) return loopFindings;
  const { tone, label } = holdUp.statusLabel;
  const title = `Emergency tank: ${label.toLowerCase()}`;
  return [
    ...loopFindings,
    {
      id: 'tank',
      tone,
      title,
      text: holdUp.text,
      route: routes.tank,
      actionPlanIds: ['cooling-water-failure'],
    },
  ];
}

/** Returns the notes on why a circuit or the total is not green, although nothing is amber. */
function listEvidenceFindings(
  { circuits, total, lastRoundMs }: CoolingEvaluation,
  { furnace, settings }: CoolingRecords,
): RoundFinding[] {
  const routes = getCoolingRoutes(furnace.id);
  const unproven = circuits.filter(
    ({ condition, model }) =>
      condition.age === 'current' && condition.latest && !isCompleteReading(condition.latest.reading, model),
  );
  const listNames = (isRefused: boolean): string[] =>
    unproven
      .filter(({ condition }) => (condition.latest?.load?.quality === 'refused') === isRefused)
      .map(({ circuit }) => circuit.name);
  const [refusedNames, incompleteNames] = [listNames(true), listNames(false)];
  const ratio = total?.balanceRatio ?? null;
  const findings = [
    refusedNames.length > 0 && {
      id: 'refused',
      title: 'Check the thermometers',
      text: `${abridgeNames(refusedNames)}: the rise is too small for them to measure, or below zero. A matched pair reads smaller rises.`,
      route: routes.circuits,
    },
    incompleteNames.length > 0 && {
      id: 'incomplete',
      title: `${incompleteNames.length} incomplete`,
      text: `${abridgeNames(incompleteNames)}: green needs a flow, every temperature and an area.`,
      route: routes.round,
    },
    ratio !== null &&
      classifyValue(ratio, 2, BALANCE_RATIO_BAND).status !== 'green' && {
        id: 'balance',
        title: `The loss is ${formatNumber(ratio, 2)} times that of the heat balance`,
        text: 'Between half and all of it is expected. Check the flow meters and their units. The calibration is unchanged.',
        route: routes.circuits,
      },
    lastRoundMs !== null &&
      !settings.isConfirmed && {
        id: 'unconfirmed',
        title: 'Typical areas and limits',
        text: 'Nothing is green until you have checked them against your plant’s.',
        route: routes.circuits,
      },
  ];
  return findings.flatMap((finding) => (finding ? { ...finding, tone: 'neutral', actionPlanIds: [] } : []));
}

/** Returns every finding, most urgent first. */
export function listCoolingFindings(evaluation: CoolingEvaluation, records: CoolingRecords): RoundFinding[] {
  const furnaceId = records.furnace.id;
  const ages = evaluation.circuits
    .filter(({ circuit }) => !circuit.isIsolated)
    .map(({ circuit, condition }) => ({ name: circuit.name, age: condition.age }));
  return [
    ...evaluation.circuits.flatMap(listCircuitFindings),
    ...evaluation.patterns.map((pattern) => describePattern(pattern, furnaceId)),
    ...listSupplyFindings(evaluation, records),
    ...listAgeFindings(ages, getCoolingRoutes(furnaceId)),
    ...listEvidenceFindings(evaluation, records),
  ].sort(compareUrgency);
}
