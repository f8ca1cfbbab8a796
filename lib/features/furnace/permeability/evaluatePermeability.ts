import { roundToDecimals } from '@/lib/core/arithmetic';
import { buildRecord } from '@/lib/core/records';
import { createFailure, createSuccess, type Result } from '@/lib/core/result';
import { getWorstStatus, type Status } from '@/lib/core/status';
import type { Advice } from '@/lib/display/figures';
import { classifyRangeCheck, type RangeCheck } from '@/lib/display/rangeCheck';
import { INDEX_DECIMALS, type ZoneTargets } from '@/lib/engine/furnace/charging/assessMatrix';
import {
  calculateChargeIndex,
  calculatePermeability,
  RADIAL_ZONES,
  type Permeability,
  type RadialZone,
} from '@/lib/engine/furnace/charging/calculatePermeability';
import type { BurdenDistribution } from '@/lib/engine/furnace/charging/simulateBurdenDistribution';
import chargingDefaults from '@/lib/features/furnace/charging/chargingDefaults.json';
import { listChargingWarnings } from '@/lib/features/furnace/charging/chargingWarnings';
import { ZONE_LABELS } from '@/lib/features/furnace/charging/describeCharging';
import {
  CHARGING_FAILURE_MESSAGES,
  type ChargingEvaluation,
} from '@/lib/features/furnace/charging/evaluateCharging';
import { resolveInputs } from '@/lib/inputs/inputEntries';
import type { PermeabilityTarget } from '@/lib/storage/tables/furnace/permeabilityTargets';
import { TARGET_INPUTS } from './permeabilityInputs';

/** An index further than this fraction outside its target is red. */
const AMBER_MARGIN = 0.1;

export interface PermeabilityEvaluation {
  charging: ChargingEvaluation;
  distribution: BurdenDistribution;
  permeability: Permeability;
  targets: ZoneTargets;
  checks: Record<RadialZone, RangeCheck>;
  /** The warnings. While there is one, no zone counts as on target. */
  warnings: Advice[];
  status: Status;
}

/** The default targets are multiples of the whole charge's index, rounded as they are displayed. */
export function getTargetDefaults({ top, mixes }: ChargingEvaluation): ZoneTargets {
  const chargeIndexMm = calculateChargeIndex(mixes);
  return buildRecord(RADIAL_ZONES, (zone) =>
    buildRecord(['min', 'max'], (limit) =>
      roundToDecimals(
        chargeIndexMm * chargingDefaults.targetMultiples[top.topType][zone][limit],
        INDEX_DECIMALS,
      ),
    ),
  );
}

/** The three range bars share one scale, so that the zones can be compared. */
function buildZoneChecks(permeability: Permeability, targets: ZoneTargets): Record<RadialZone, RangeCheck> {
  const values = RADIAL_ZONES.flatMap((zone) => [
    permeability[zone].indexMm,
    targets[zone].min,
    targets[zone].max,
  ]);
  return buildRecord(RADIAL_ZONES, (zone) => {
    const { min, max } = targets[zone];
    return {
      label: ZONE_LABELS[zone],
      value: permeability[zone].indexMm,
      decimals: INDEX_DECIMALS,
      unit: 'mm',
      band: {
        greenMin: min,
        greenMax: max,
        amberMin: min * (1 - AMBER_MARGIN),
        amberMax: max * (1 + AMBER_MARGIN),
      },
      scale: [Math.min(...values) * (1 - AMBER_MARGIN), Math.max(...values) * (1 + AMBER_MARGIN)],
    };
  });
}

/** Compares each zone of `charging` with its target. A failure holds the message for the user. */
export function evaluatePermeability(
  charging: ChargingEvaluation,
  target: Pick<PermeabilityTarget, RadialZone>,
): Result<PermeabilityEvaluation, string> {
  const { distribution, mixes } = charging;
  if (!distribution.isOk) return createFailure(CHARGING_FAILURE_MESSAGES[distribution.error].title);
  const defaults = getTargetDefaults(charging);
  const targets = buildRecord(RADIAL_ZONES, (zone) => resolveInputs(target[zone], defaults[zone]));
  const conflictZone = RADIAL_ZONES.find((zone) => targets[zone].min > targets[zone].max);
  if (conflictZone) {
    const { min, max } = TARGET_INPUTS[conflictZone];
    return createFailure(`“${min.label}” is higher than “${max.label}”. Correct one of them.`);
  }
  const permeability = calculatePermeability(distribution.value, mixes);
  const warnings = listChargingWarnings(charging);
  const checks = buildZoneChecks(permeability, targets);
  const statuses = RADIAL_ZONES.map((zone) => classifyRangeCheck(checks[zone]).status);
  const status = getWorstStatus([...statuses, warnings.length > 0 ? 'amber' : 'green']);
  for (const [index, zone] of RADIAL_ZONES.entries())
    if (warnings.length > 0 && statuses[index] === 'green') checks[zone].unratedLabel = 'See warning';
  return createSuccess({
    charging,
    distribution: distribution.value,
    permeability,
    targets,
    checks,
    warnings,
    status,
  });
}
