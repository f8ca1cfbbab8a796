import { sumBy } from '@/lib/core/arithmetic';
import type { StatusLabel } from '@/lib/display/figures';
import {
  classifyCoolingCircuit,
  type CircuitAlarm,
  type CircuitCondition,
} from '@/lib/engine/operations/cooling/classifyCoolingCircuit';
import {
  calculateZoneAreas,
  COOLING_ZONES,
  QUADRANTS,
  UPPER_ZONES,
  type CoolingZone,
} from '@/lib/engine/operations/cooling/coolingZones';
import {
  findWallPatterns,
  type WallPattern,
  type WallSeries,
} from '@/lib/engine/operations/cooling/findWallPatterns';
import { calculateCoolingLoss } from '@/lib/engine/operations/cooling/heatLoad';
import {
  getUsableLoad,
  measureCircuit,
  type CircuitReading,
} from '@/lib/engine/operations/cooling/measureCircuit';
import { isFutureTime, MAX_READING_AGE_MS } from '@/lib/engine/operations/cooling/readingAge';
import { resolveFurnaceProfile } from '@/lib/features/furnace/setup/resolveFurnaceProfile';
import type { CoolingCircuit } from '@/lib/storage/tables/operations/coolingSetup';
import { HEARTH_WALL_INPUT } from './coolingInputs';
import { evaluateLoop, type LoopEvaluation } from './evaluateLoop';
import { evaluateTank, type TankEvaluation } from './evaluateTank';
import { convertToCircuitReading, getDefaultOutput, type CoolingRecords } from './readCoolingRecords';
import { resolveCircuits, type ResolvedCircuit } from './resolveCircuits';
import { isAlarm } from './roundStatus';

export interface CircuitEvaluation extends ResolvedCircuit {
  /** The readings, oldest first. */
  readings: CircuitReading[];
  condition: CircuitCondition;
  /** The heat load, or null where the last reading gives no usable value. */
  loadKw: number | null;
  fluxKwPerM2: number | null;
  /** The circuit's status. It is also amber when a wall pattern includes its location. */
  statusLabel: StatusLabel;
}

export interface ZoneLoad {
  zone: CoolingZone;
  loadKw: number | null;
  fluxKwPerM2: number | null;
  /** Whether the circuits that count cover the zone. */
  isComplete: boolean;
}

export interface CoolingTotal {
  loadKw: number;
  lossMjPerT: number;
  outputTpd: number;
  isPartial: boolean;
  /** The loss ÷ the heat balance's calibrated loss. Null when partial or uncalibrated. */
  balanceRatio: number | null;
}

export interface CoolingEvaluation {
  circuits: CircuitEvaluation[];
  zones: ZoneLoad[];
  total: CoolingTotal | null;
  patterns: WallPattern[];
  loops: LoopEvaluation[];
  tank: TankEvaluation;
  lastRoundMs: number | null;
}

/** Entered areas may fall this far short of the profile's, which is only an estimate. */
const MIN_COVERED_FRACTION = 0.7;
const ALARM_LABELS: Record<CircuitAlarm['kind'], string> = {
  noFlow: 'No flow',
  flow: 'Low flow',
  flux: 'High flux',
  rise: 'High rise',
  body: 'Hot body',
  outlet: 'Hot outlet',
};

function describeCircuitStatus(
  { circuit }: ResolvedCircuit,
  { status, alarms, age, latest }: CircuitCondition,
  isConfirmed: boolean,
): StatusLabel {
  const alarm = alarms.find((candidate) => candidate.status === status);
  if (alarm) return { tone: alarm.status, label: ALARM_LABELS[alarm.kind] };
  if (status === 'green')
    return isConfirmed ? { tone: 'green', label: 'In range' } : { tone: 'neutral', label: 'Typical limits' };
  const ageLabels = { unread: 'Not read', overdue: 'Overdue', future: 'Check the time' };
  const currentLabel = latest?.load?.quality === 'refused' ? 'Rise too small' : 'Incomplete';
  const label = age === 'current' ? currentLabel : ageLabels[age];
  return { tone: 'neutral', label: circuit.isIsolated ? 'Isolated' : label };
}

function evaluateCircuit(
  resolved: ResolvedCircuit,
  { rounds, settings }: CoolingRecords,
  timesMs: readonly number[],
  nowMs: number,
): CircuitEvaluation {
  const { circuit, model } = resolved;
  const readings: CircuitReading[] = [];
  for (const [index, round] of (circuit.isIsolated ? [] : rounds).entries()) {
    const values = round.readings[circuit.key];
    if (values) readings.push(convertToCircuitReading(timesMs[index], values));
  }
  const condition = classifyCoolingCircuit(readings, model, nowMs);
  const loadKw = condition.latest && getUsableLoad(condition.latest);
  return {
    ...resolved,
    readings,
    condition,
    loadKw,
    fluxKwPerM2: loadKw !== null && model.areaM2 !== null ? loadKw / model.areaM2 : null,
    statusLabel: describeCircuitStatus(resolved, condition, settings.isConfirmed),
  };
}

/** Sums the circuits that were read within a day of the last round. */
function sumZones(
  { furnace, settings }: CoolingRecords,
  circuits: readonly CircuitEvaluation[],
  lastRoundMs: number,
): ZoneLoad[] {
  const profile = resolveFurnaceProfile(furnace);
  const areas = calculateZoneAreas(profile, settings.inputs.hearthWallM ?? HEARTH_WALL_INPUT.defaultValue);
  return COOLING_ZONES.map((zone) => {
    const members = circuits.filter(({ circuit }) => circuit.zone === zone && !circuit.isIsolated);
    const counted = members.filter(
      ({ loadKw, condition }) =>
        loadKw !== null && lastRoundMs - (condition.latest?.reading.atMs ?? 0) <= MAX_READING_AGE_MS,
    );
    const withArea = counted.filter(({ fluxKwPerM2 }) => fluxKwPerM2 !== null);
    const sumLoads = (group: readonly CircuitEvaluation[]): number =>
      sumBy(group, ({ loadKw }) => loadKw ?? 0);
    const areaM2 = sumBy(withArea, ({ model }) => model.areaM2 ?? 0);
    const coveredFraction =
      zone === 'tuyeres'
        ? sumBy(counted, ({ values }) => values.tuyereCount ?? 0) / profile.tuyereCount
        : areaM2 / areas[zone];
    const hasEveryQuadrant = QUADRANTS.every((quadrant) =>
      counted.some(({ circuit }) => (circuit.quadrant ?? quadrant) === quadrant),
    );
    return {
      zone,
      loadKw: counted.length > 0 ? sumLoads(counted) : null,
      fluxKwPerM2: areaM2 > 0 ? sumLoads(withArea) / areaM2 : null,
      isComplete:
        counted.length === members.length && hasEveryQuadrant && coveredFraction >= MIN_COVERED_FRACTION,
    };
  });
}

function calculateTotal(
  records: CoolingRecords,
  zones: readonly ZoneLoad[],
  outputTpd: number,
): CoolingTotal | null {
  if (zones.every((zone) => zone.loadKw === null)) return null;
  const loadKw = sumBy(zones, (zone) => zone.loadKw ?? 0);
  const lossMjPerT = calculateCoolingLoss(loadKw, outputTpd);
  const isPartial = zones.some(({ isComplete }) => !isComplete);
  const parameters = records.blastSettings.baseline?.parameters;
  const balanceMjPerT = parameters && parameters.lowerHeatLossMjPerThm + parameters.upperHeatLossMjPerThm;
  return {
    loadKw,
    lossMjPerT,
    outputTpd,
    isPartial,
    balanceRatio: balanceMjPerT && !isPartial ? lossMjPerT / balanceMjPerT : null,
  };
}

function listWallSeries(circuits: readonly CircuitEvaluation[], nowMs: number): WallSeries[] {
  return circuits.flatMap(
    ({ circuit: { zone, quadrant }, model: { areaM2, thermometerErrorC }, readings }) => {
      if (areaM2 === null || !UPPER_ZONES.some((upperZone) => upperZone === zone)) return [];
      const samples: WallSeries['samples'][number][] = [];
      for (const reading of readings) {
        const { load } = measureCircuit(reading, thermometerErrorC);
        if (!load || load.nominalKw <= 0 || isFutureTime(reading.atMs, nowMs)) continue;
        const isUpperEnd = load.quality === 'refused';
        samples.push({ atMs: reading.atMs, loadKw: isUpperEnd ? load.upperKw : load.nominalKw, isUpperEnd });
      }
      return samples.length > 0 ? { zone, quadrant, areaM2, samples } : [];
    },
  );
}

export function isPatternAt(pattern: WallPattern, { zone, quadrant }: CoolingCircuit): boolean {
  return 'zone' in pattern && pattern.zone === zone && pattern.quadrant === quadrant;
}

function markPattern(evaluation: CircuitEvaluation, patterns: readonly WallPattern[]): CircuitEvaluation {
  const { circuit, statusLabel } = evaluation;
  const pattern = patterns.find((candidate) => isPatternAt(candidate, circuit));
  if (!pattern || circuit.isIsolated || isAlarm(statusLabel)) return evaluation;
  return {
    ...evaluation,
    statusLabel: { tone: 'amber', label: pattern.kind === 'spike' ? 'Spike' : 'Uneven' },
  };
}

export function evaluateCooling(records: CoolingRecords, nowMs: number): CoolingEvaluation {
  const timesMs = records.rounds.map(({ at }) => Date.parse(at));
  const circuits = resolveCircuits(records).map((resolved) =>
    evaluateCircuit(resolved, records, timesMs, nowMs),
  );
  const readTimesMs = circuits.flatMap(({ condition }) => condition.latest?.reading.atMs ?? []);
  const lastRoundMs = readTimesMs.length > 0 ? Math.max(...readTimesMs) : null;
  const zones = sumZones(records, circuits, lastRoundMs ?? nowMs);
  const patterns = findWallPatterns(listWallSeries(circuits, nowMs));
  const outputTpd =
    records.rounds[timesMs.lastIndexOf(lastRoundMs ?? NaN)]?.outputTpd ?? getDefaultOutput(records);
  return {
    circuits: circuits.map((circuit) => markPattern(circuit, patterns)),
    zones,
    total: calculateTotal(records, zones, outputTpd),
    patterns,
    loops: records.settings.loops.map((loop, index) =>
      evaluateLoop(loop, records.loopReadings[index], { ...records, outputTpd, nowMs }),
    ),
    tank: evaluateTank(records.settings),
    lastRoundMs,
  };
}
