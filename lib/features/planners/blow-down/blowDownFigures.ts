import { roundToDecimals, roundToStep } from '@/lib/core/arithmetic';
import type { Figure, TableData } from '@/lib/display/figures';
import {
  describeValue,
  formatCount,
  formatHeading,
  formatNumber,
  formatQuantity,
  formatRange,
  formatValue,
} from '@/lib/display/formatNumber';
import type { Unit } from '@/lib/display/unitTable';
import { estimateCastingPractice } from '@/lib/engine/furnace/setup/estimateCastingPractice';
import type { BlowDownResult, StopPlan } from '@/lib/engine/planners/blow-down/calculateBlowDownPlan';
import type { Salamander } from '@/lib/engine/planners/blow-down/calculateSalamander';
import type { LightCharge } from '@/lib/engine/planners/blow-down/lightCharge';
import type { DescentPlan } from '@/lib/engine/planners/blow-down/planDescent';
import type { Restart } from '@/lib/engine/planners/blow-down/planRestart';
import { INJECTANT_LABELS } from '@/lib/features/furnace/burden/injectantInputs';
import type { PlanBasis } from '@/lib/features/planners/common/planBasis';
import { formatClockTime } from '@/lib/features/planners/common/planTime';

const DURATION_TOLERANCE = 0.3;
/** The spread of measured restarts, against the planned time, after stops of more than `minStopHours`. */
const LONG_STOP_RECOVERY = { minStopHours: 48, minRatio: 0.5, maxRatio: 2.5 };

export function listBlowDownHeadlines(result: BlowDownResult, originAt: string | null): Figure[] {
  if (result.method === 'descent') {
    const { durationH, targetDepthM, peakSprayTph, sprayCapacityTph } = result;
    return [
      {
        label: 'Duration',
        value: formatNumber(durationH, 1),
        unit: 'h',
        note: formatRange(durationH * (1 - DURATION_TOLERANCE), durationH * (1 + DURATION_TOLERANCE), 0, 'h'),
      },
      { label: 'Level', ...describeValue(targetDepthM.value, 1, 'm'), note: 'at blast off' },
      {
        label: 'Peak spray',
        ...describeValue(peakSprayTph, 0, 't/h'),

        note: `provide ${formatValue(sprayCapacityTph.calculatedValue, 0, 't/h')}`,
      },
    ];
  }
  const start = {
    label: 'Charge from',
    value: formatNumber(-result.leadTimeH.value, 1),
    unit: 'h',
    note: formatClockTime(originAt, -result.leadTimeH.value) ?? 'to blast off',
  } as const;
  if (result.method === 'bank') {
    const { cokeT, cokeRatio, chargeCount } = result.filling;
    return [
      {
        label: 'Coke held',
        ...describeValue(cokeT, 0, 't'),

        note: formatCount(chargeCount, 'charge'),
      },
      start,
      { label: 'Coke ratio', ...describeValue(cokeRatio, 2, 't/t'), note: 'whole filling' },
    ];
  }
  const { extraCokeT, chargeCount, cokeKgPerThm } = result.charge;
  return [
    {
      label: 'Extra coke',
      ...describeValue(extraCokeT, 0, 't'),

      note: formatCount(chargeCount, 'charge'),
    },
    start,
    { label: 'Coke rate', ...describeValue(cokeKgPerThm.value, 0, 'kg/t'), note: 'no injection' },
  ];
}

export function describeChargingStart(
  { method, charge, leadTimeH }: DescentPlan | StopPlan,
  originAt: string | null,
): string {
  const clockText = originAt === null ? '' : ` on ${formatClockTime(originAt, -leadTimeH.value)},`;
  const origin = method === 'descent' ? 'the last charge' : 'blast off';
  return `This burden starts${clockText} ${formatQuantity(leadTimeH.value, 1, 'h')} before ${origin}: ${formatCount(charge.chargeCount, 'charge')}, with ${formatQuantity(charge.extraCokeT, 0, 't')} of extra coke in all.`;
}

/** Returns a note when `ironFlowTPerMin` is more than one taphole usually passes at this furnace size. */
export function listOverlapNotes(ironFlowTPerMin: number, { profile }: PlanBasis): string[] {
  const tapholeFlowTPerMin = estimateCastingPractice(profile.innerVolumeM3).ironFlowTPerMin;
  if (ironFlowTPerMin <= roundToDecimals(tapholeFlowTPerMin, 1)) return [];
  const remedy =
    profile.tapholeCount > 1
      ? 'Overlap two tapholes in each cast, unless yours is faster.'
      : 'Check that a larger drill bit gives that flow.';
  return [
    `These casts need ${formatQuantity(ironFlowTPerMin, 1, 't/min')} of iron, and a typical taphole passes ${formatQuantity(tapholeFlowTPerMin, 1, 't/min')}. ${remedy}`,
  ];
}

export function listRestartFigures({ recoveryH, firstCastH }: Restart, stopHours: number): Figure[] {
  const { minStopHours, minRatio, maxRatio } = LONG_STOP_RECOVERY;
  const note =
    stopHours > minStopHours
      ? `expect ${formatRange(minRatio * recoveryH, maxRatio * recoveryH, 0, 'h')}`
      : 'after blast on';
  return [
    { label: 'To 90 % blast', value: formatNumber(recoveryH, 0), unit: 'h', note },
    { label: 'First cast', value: formatNumber(firstCastH.value, 1), unit: 'h', note: 'after blast on' },
  ];
}

export function listDescentTotals({ blastVolumeNm3, sprayWaterT }: DescentPlan): Figure[] {
  return [
    { label: 'Cumulative blast', ...describeValue(roundToStep(blastVolumeNm3, 1000), 0, 'Nm³') },
    { label: 'Spray water', ...describeValue(sprayWaterT, 0, 't') },
  ];
}

export function listSalamanderFigures({ minT, maxT, ladleCount, pitVolumeM3, depthM }: Salamander): Figure[] {
  return [
    {
      label: 'Prepare for',
      ...describeValue(maxT.value, 0, 't'),

      note: formatRange(minT, maxT.value, 0, 't'),
    },
    {
      label: 'Ladles',
      value: formatNumber(ladleCount, 0),
      note: `or ${formatQuantity(pitVolumeM3, 0, 'm³')} of pit`,
    },
    { label: 'Pool depth', ...describeValue(depthM, 1, 'm'), note: 'below taphole' },
  ];
}

/** Returns the wet weights and the rates of one normal charge beside those of one light charge. */
export function buildChargeTable(
  charge: LightCharge,
  cokePerChargeT: number,
  { burden, normalResult }: PlanBasis,
): TableData {
  const weightsKg = new Map(
    charge.recipe.materials.map(({ id, chargeKg }) => [id, chargeKg * cokePerChargeT]),
  );
  const buildRow = (label: string, unit: Unit, normal: number, light: number, decimals = 0): string[] => [
    formatHeading(label, unit),
    formatValue(normal, decimals, unit),
    formatValue(light, decimals, unit),
  ];
  return {
    columns: [
      { label: 'Per charge, wet', weight: 1.7 },
      { label: 'Normal', isNumeric: true },
      { label: 'This plan', isNumeric: true },
    ],
    rows: [
      ...burden.materials
        .filter(({ id, chargeKg }) => chargeKg > 0 || (weightsKg.get(id) ?? 0) > 0)
        .map(({ id, name, chargeKg }) => buildRow(name, 'kg', chargeKg, weightsKg.get(id) ?? 0)),
      buildRow('Ore/coke', '', normalResult.oreKgPerThm / normalResult.cokeKgPerThm, charge.oreRatio, 2),
      buildRow('Coke rate', 'kg/t', normalResult.cokeKgPerThm, charge.cokeKgPerThm.value),
      buildRow('Coal rate', 'kg/t', burden.coalKgPerThm, 0),
      ...burden.injectants.map(({ kind, kgPerThm }) => buildRow(INJECTANT_LABELS[kind], 'kg/t', kgPerThm, 0)),
    ],
  };
}
