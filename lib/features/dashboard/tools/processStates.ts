import { getKeys } from '@/lib/core/records';
import type { Result } from '@/lib/core/result';
import { NO_RESULT_FIGURE, type Advice, type StatusLabel } from '@/lib/display/figures';
import {
  appendUnit,
  describeValue,
  formatCount,
  formatNumber,
  formatQuantity,
} from '@/lib/display/formatNumber';
import { classifyRangeCheck, describeRangeCheck, type RangeCheck } from '@/lib/display/rangeCheck';
import { listRateWarnings } from '@/lib/features/furnace/burden/burdenAdvice';
import { isDefaultBurden } from '@/lib/features/furnace/burden/createBurden';
import { evaluateBurden, type BurdenEvaluation } from '@/lib/features/furnace/burden/evaluateBurden';
import { calculateBurdenCost } from '@/lib/features/furnace/burden-cost/burdenCost';
import { buildCostFigure } from '@/lib/features/furnace/burden-cost/costFigures';
import { listChargingWarnings } from '@/lib/features/furnace/charging/chargingWarnings';
import {
  CHARGING_FAILURE_MESSAGES,
  evaluateFurnaceCharging,
} from '@/lib/features/furnace/charging/evaluateCharging';
import { listValidityAdvice } from '@/lib/features/furnace/heat-balance/blastAdvice';
import { listBlastChecks } from '@/lib/features/furnace/heat-balance/blastChecks';
import { evaluateBlast } from '@/lib/features/furnace/heat-balance/evaluateBlast';
import {
  evaluatePermeability,
  type PermeabilityEvaluation,
} from '@/lib/features/furnace/permeability/evaluatePermeability';
import { isAlarm } from '@/lib/features/operations/cooling/roundStatus';
import { findRecord, readFurnaceRecord } from '@/lib/storage/records';
import { readBlastSettings } from '@/lib/storage/tables/furnace/blastSettings';
import type { FurnaceBurden } from '@/lib/storage/tables/furnace/burdens';
import { CHARGING_MATRICES_TABLE, readChargingMatrix } from '@/lib/storage/tables/furnace/chargingMatrices';
import { readCostSettings } from '@/lib/storage/tables/furnace/costSettings';
import { PERMEABILITY_TARGETS_TABLE } from '@/lib/storage/tables/furnace/permeabilityTargets';
import { findTrial } from '@/lib/storage/tables/furnace/trials';
import { FURNACE_TOOLS, type ToolId } from './toolCatalog';
import {
  convertAdviceToAlerts,
  type ToolAlert,
  type ToolContext,
  type ToolState,
  type ToolStates,
} from './toolState';

const TYPICAL_STATUS: StatusLabel = { tone: 'neutral', label: 'Typical' };
const IN_RANGE_STATUS: StatusLabel = { tone: 'green', label: 'In range' };
const PERMEABILITY_LABELS = { green: 'On target', amber: 'Off target', red: 'Far off' };
const NO_BURDEN_STATE: ToolState = { reading: { value: '', note: 'The burden needs correcting' } };

/** Returns an alert for each of `checks` that is rated amber or red, with the limit that it passes. */
function listCheckAlerts(checks: readonly (RangeCheck | null)[], prefix = ''): ToolAlert[] {
  return checks.flatMap((check) => {
    if (!check) return [];
    const { status } = describeRangeCheck(check);
    if (!isAlarm(status)) return [];
    const { label, value, decimals, unit, band } = check;
    const isLow = classifyRangeCheck(check).position === 'low';
    const limit = formatQuantity((isLow ? band.greenMin : band.greenMax) ?? null, decimals, unit);
    return {
      tone: status.tone,
      title: `${prefix}${label}: ${status.label.toLowerCase()}`,
      text: `Calculated ${formatQuantity(value, decimals, unit)}, ${isLow ? 'below' : 'above'} ${limit}`,
    };
  });
}

/** Returns the status of the worst of `alerts`, or `clearStatus` when there is none. */
function summarizeAlerts(alerts: readonly ToolAlert[], clearStatus?: StatusLabel): StatusLabel | undefined {
  if (alerts.some(({ tone }) => tone === 'red')) return { tone: 'red', label: 'Act now' };
  return alerts.length > 0 ? { tone: 'amber', label: 'Check' } : clearStatus;
}

function describeFailure(toolId: ToolId, message: string): ToolState {
  const title = `${FURNACE_TOOLS[toolId].title}: no result`;
  return {
    status: NO_RESULT_FIGURE.status,
    reading: { value: '', note: 'An input needs correcting' },
    alerts: convertAdviceToAlerts(title, [{ tone: 'red', text: message }]),
  };
}

function describeBurdenState(furnaceBurden: FurnaceBurden, evaluation: BurdenEvaluation): ToolState {
  const { slag, result, checks, minorChecks, analysisWarnings } = evaluation;
  const rateWarnings = listRateWarnings(evaluation).map((text): Advice => ({ tone: 'amber', text }));
  const alerts = [
    ...listCheckAlerts([...getKeys(checks).map((key) => checks[key]), ...Object.values(minorChecks)]),
    ...convertAdviceToAlerts('Check the burden', [...analysisWarnings, ...rateWarnings]),
  ];
  const isTypical = isDefaultBurden(furnaceBurden);
  const b2 = formatNumber(slag.b2, 2);
  return {
    status: summarizeAlerts(alerts, isTypical ? TYPICAL_STATUS : IN_RANGE_STATUS),
    reading: { value: `B2\u00A0${b2}`, note: `slag\u00A0${formatQuantity(result.slagKgPerThm, 0, 'kg/t')}` },
    figures: [
      { label: 'Slag B2', value: b2 },
      { label: 'Coke rate', ...describeValue(result.cokeKgPerThm, 0, 'kg/t') },
      { label: 'Slag rate', ...describeValue(result.slagKgPerThm, 0, 'kg/t') },
    ].map((figure) => ({ ...figure, note: isTypical ? 'Typical' : 'Calculated' })),
    alerts,
  };
}

export async function readBurdenStates({ connection, furnaceBurden }: ToolContext): Promise<ToolStates> {
  const outcome = evaluateBurden(furnaceBurden);
  const stockCount = furnaceBurden.materials.filter(({ isCharged }) => !isCharged).length;
  const stock: ToolState =
    stockCount > 0
      ? { reading: { value: formatCount(stockCount, 'material'), note: 'not in the charge' } }
      : {};
  if (!outcome.isOk)
    return { burden: describeFailure('burden', outcome.error), flux: NO_BURDEN_STATE, stock };
  const hasTrial = (await findTrial(connection, furnaceBurden.furnace.id)) !== null;
  return {
    burden: {
      ...describeBurdenState(furnaceBurden, outcome.value),
      caveat: hasTrial ? 'A trial is waiting. It changes nothing until you keep it.' : undefined,
    },
    flux: {
      reading: { value: formatQuantity(outcome.value.result.fluxKgPerThm, 0, 'kg/t'), note: 'in the charge' },
    },
    stock,
  };
}

export async function readBlastStates({ connection, furnaceBurden }: ToolContext): Promise<ToolStates> {
  if (!evaluateBurden(furnaceBurden).isOk) return { blast: NO_BURDEN_STATE };
  const outcome = evaluateBlast(furnaceBurden, await readBlastSettings(connection, furnaceBurden.furnace.id));
  if (!outcome.isOk) return { blast: describeFailure('blast', outcome.error) };
  const { result, checks, baseline } = outcome.value;
  const alerts = [
    ...listCheckAlerts(listBlastChecks(checks)),
    ...convertAdviceToAlerts('Check blast and fuel', listValidityAdvice(outcome.value)),
  ];
  const flame = `${checks.flame.label.toLowerCase()}\u00A0${formatQuantity(result.flameTemperatureC, 0, '°C')}`;
  return {
    blast: {
      status: summarizeAlerts(alerts, baseline ? IN_RANGE_STATUS : undefined),
      reading: baseline
        ? { value: `Fuel\u00A0${formatQuantity(result.fuelKgPerThm, 0, 'kg/t')}`, note: flame }
        : { value: '', note: 'Not calibrated yet' },
      alerts,
    },
  };
}

export async function readCostStates({ connection, furnaceBurden }: ToolContext): Promise<ToolStates> {
  const outcome = evaluateBurden(furnaceBurden);
  if (!outcome.isOk) return { leastCost: NO_BURDEN_STATE };
  const settings = await readCostSettings(connection, furnaceBurden.furnace.id);
  const cost = calculateBurdenCost(furnaceBurden, settings, outcome.value);
  if (!cost) return {};
  const { label, value, unit } = buildCostFigure('current charge', cost);
  return { leastCost: { reading: { value: appendUnit(value, unit), note: label } } };
}

function describePermeabilityState(
  outcome: Result<PermeabilityEvaluation, string>,
  isTypical: boolean,
): ToolState {
  if (!outcome.isOk) return describeFailure('permeability', outcome.error);
  const { status, permeability, checks } = outcome.value;
  return {
    status:
      isTypical && status === 'green' ? TYPICAL_STATUS : { tone: status, label: PERMEABILITY_LABELS[status] },
    reading: { value: formatQuantity(permeability.centre.gasSharePct, 0, '%'), note: 'centre gas' },
    alerts: listCheckAlerts(Object.values(checks), 'Permeability, '),
  };
}

export async function readChargingStates({ connection, furnaceBurden }: ToolContext): Promise<ToolStates> {
  const furnaceId = furnaceBurden.furnace.id;
  const matrix = await readChargingMatrix(connection, furnaceId);
  const charging = evaluateFurnaceCharging(furnaceBurden, matrix);
  const { top, distribution } = charging;
  if (!distribution.isOk)
    return { charging: describeFailure('charging', CHARGING_FAILURE_MESSAGES[distribution.error].title) };
  const target = await readFurnaceRecord(connection, PERMEABILITY_TARGETS_TABLE, furnaceId);
  const alerts = convertAdviceToAlerts('Check the charging matrix', listChargingWarnings(charging));
  const isUntouched =
    isDefaultBurden(furnaceBurden) && !(await findRecord(connection, CHARGING_MATRICES_TABLE, furnaceId));
  return {
    charging: {
      status: summarizeAlerts(alerts),
      reading: {
        value: top.topType === 'bell' ? 'Bell top' : formatCount(top.rings.length, 'ring'),
        note: `stockline\u00A0${formatQuantity(top.stocklineDepthM, 1, 'm')}`,
      },
      // Typical values that the user has not touched raise nothing on Home.
      alerts: isUntouched ? [] : alerts,
    },
    permeability: describePermeabilityState(
      evaluatePermeability(charging, target),
      isDefaultBurden(furnaceBurden),
    ),
  };
}
