import type { Status } from '@/lib/core/status';
import { floorToMinute } from '@/lib/display/clockTime';
import type { StatusLabel } from '@/lib/display/figures';
import {
  classifyThermalState,
  THERMAL_KEYS,
  USUAL_CAST_COUNT,
  type ThermalSample,
  type ThermalState,
} from '@/lib/engine/operations/analyses/thermalState';
import type { SqlConnection } from '@/lib/storage/database';
import type { FurnaceBurden } from '@/lib/storage/tables/furnace/burdens';
import type { SampleKey } from '@/lib/storage/tables/operations/castSamples';
import type { Specification } from '@/lib/storage/tables/operations/logSettings';
import { readRecentCasts, type LoggedCast } from './loggedCasts';
import {
  getSpecificationAt,
  listOffSpecificationKeys,
  readSpecification,
  type SpecificationHistory,
} from './specification';

/** The records behind the thermal state. */
export interface ThermalLog {
  /** The casts, oldest first. */
  casts: LoggedCast[];
  specification: SpecificationHistory;
}

export interface ThermalEvaluation {
  /** The timed casts with silicon or temperature, oldest first. */
  samples: (ThermalSample & { cast: LoggedCast })[];
  /** The thermal state, or null without an analysis. */
  thermal: ThermalState | null;
  limits: Specification;
  redTemperatureC: number;
  /** The values of the last cast that are outside the specification. */
  offSpecificationKeys: SampleKey[];
  status: Status | null;
  statusLabel: StatusLabel;
  /** The action plan that an amber or red state opens. */
  actionPlanId: string | null;
  nowMs: number;
}

const STATE_LABELS: Record<ThermalState['state'], StatusLabel> = {
  chilled: { tone: 'red', label: 'Very cold' },
  cold: { tone: 'amber', label: 'Cold' },
  normal: { tone: 'green', label: 'Normal' },
  hot: { tone: 'amber', label: 'Hot' },
  stale: { tone: 'neutral', label: 'Not current' },
};
const PLAN_IDS: Partial<Record<ThermalState['state'], string>> = {
  chilled: 'cooling-furnace',
  cold: 'cooling-furnace',
  hot: 'hot-furnace',
};

/** The last two casts are each judged by the 100 before them. */
const STATE_CAST_COUNT = USUAL_CAST_COUNT + 2;

export async function readThermalLog(
  connection: SqlConnection,
  furnaceBurden: FurnaceBurden,
  { castCount = STATE_CAST_COUNT, untilMs }: { castCount?: number; untilMs?: number } = {},
): Promise<ThermalLog> {
  return {
    casts: await readRecentCasts(connection, furnaceBurden.furnace.id, castCount, untilMs),
    specification: await readSpecification(connection, furnaceBurden),
  };
}

export function evaluateThermalState({ casts, specification }: ThermalLog, nowMs: number): ThermalEvaluation {
  const samples = casts
    .filter(
      ({ isUntimed, values }) =>
        !isUntimed && (values.siPct !== undefined || values.temperatureC !== undefined),
    )
    .map((cast) => ({
      cast,
      atMs: floorToMinute(cast.atMs),
      siPct: cast.values.siPct ?? null,
      temperatureC: cast.values.temperatureC ?? null,
    }));
  const lastCast = samples.at(-1)?.cast;
  const limits = getSpecificationAt(specification, lastCast?.atMs ?? nowMs);
  const { redTemperatureC } = specification;
  const { siMinPct, siMaxPct, temperatureMinC, temperatureMaxC } = limits;
  const thermal = classifyThermalState(
    samples,
    {
      siPct: { min: siMinPct, max: siMaxPct },
      temperatureC: { min: temperatureMinC, max: temperatureMaxC },
      redTemperatureC,
    },
    nowMs,
  );
  const offSpecificationKeys = lastCast ? listOffSpecificationKeys(lastCast.values, limits) : [];
  const stateLabel: StatusLabel = thermal
    ? STATE_LABELS[thermal.state]
    : { tone: 'neutral', label: 'No analysis' };
  // A slow drift moves the usual range with it, so the specification is checked as well.
  const isDrifting =
    thermal?.state === 'normal' && THERMAL_KEYS.some((key) => offSpecificationKeys.includes(key));
  const statusLabel: StatusLabel = isDrifting ? { tone: 'amber', label: 'Off spec' } : stateLabel;
  const { tone } = statusLabel;
  return {
    samples,
    thermal,
    limits,
    redTemperatureC,
    offSpecificationKeys,
    status: tone === 'neutral' || tone === 'info' ? null : tone,
    statusLabel,
    actionPlanId: (thermal && PLAN_IDS[thermal.state]) ?? null,
    nowMs,
  };
}
