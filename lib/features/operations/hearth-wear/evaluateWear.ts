import { convertToRadians } from '@/lib/core/geometry';
import { getKeys } from '@/lib/core/records';
import type { StatusLabel } from '@/lib/display/figures';
import type { Tone } from '@/lib/display/tokens';
import type { FurnaceProfile } from '@/lib/engine/furnace/setup/estimateFurnaceProfile';
import { listClockViews } from '@/lib/engine/operations/cooling/readingAge';
import {
  classifyHearthWear,
  type WearCondition,
} from '@/lib/engine/operations/hearth-wear/classifyHearthWear';
import type { WearHistory } from '@/lib/engine/operations/hearth-wear/wearHistory';
import { getWorstLevel, type WearLevel } from '@/lib/engine/operations/hearth-wear/wearLimits';
import { resolveFurnaceProfile } from '@/lib/features/furnace/setup/resolveFurnaceProfile';
import { compareUrgency } from '@/lib/features/operations/cooling/roundStatus';
import type { DangerSign, WearEvent } from '@/lib/storage/tables/operations/wearRounds';
import {
  TAPHOLE_ANGLE_KEYS,
  type HearthPart,
  type WearPoint,
} from '@/lib/storage/tables/operations/wearSetup';
import { buildLiningRecord } from './countedReadings';
import { resolveWearPoints, type ResolvedWearPoint, type WearSetup } from './resolveWearPoints';
import { LEVEL_LABELS } from './wearLabels';
import type { WearRecords } from './wearRecords';

export interface WearPointEvaluation extends ResolvedWearPoint {
  history: WearHistory;
  condition: WearCondition;
  statusLabel: StatusLabel;
  /** Why the lining may be thinner near the point than at it. */
  nearbyRisks: NearbyRisk[];
}

export interface WearSector {
  angleDeg: number;
  /** The number of the taphole at this angle, or null. */
  tapholeNo: number | null;
  /** The sector's points, including the bottom's center, which is in every sector. */
  points: WearPointEvaluation[];
  tone: Tone;
}

export interface WearEvaluation {
  points: WearPointEvaluation[];
  sectors: WearSector[];

  thinnest: WearPointEvaluation | null;
  signs: DangerSign[];
  level: WearLevel | null;
}

export type NearbyRisk = 'corner' | 'taphole' | 'neighbor';

const NEARBY_DISTANCE_M = 1;
const NEIGHBOR_RATIO = 1.25;
/** A sector this close to a taphole is named after it. */
const TAPHOLE_SECTOR_DEG = 10;

function describePointStatus(
  { level, status, age, faults, isHistoryComplete }: WearCondition,
  isConfirmed: boolean,
): StatusLabel {
  if (level) return LEVEL_LABELS[level];
  if (status === 'green')
    return isConfirmed ? { tone: 'green', label: 'In limits' } : { tone: 'neutral', label: 'Typical limits' };
  if (age === 'unread') return { tone: 'neutral', label: 'Not read' };
  if (!isHistoryComplete) return { tone: 'amber', label: 'History missing' };
  if (age !== 'current') return { tone: 'amber', label: age === 'overdue' ? 'Overdue' : 'Check the time' };
  return { tone: 'amber', label: faults.length > 0 ? 'Sensor suspect' : 'Still changing' };
}

/** Returns the angle of each taphole, or null where it has not been entered. */
function listTapholeAngles({ furnace, settings }: WearSetup): (number | null)[] {
  return [0, ...TAPHOLE_ANGLE_KEYS.map((key) => settings.inputs[key])].slice(
    0,
    resolveFurnaceProfile(furnace).tapholeCount,
  );
}

function getAngleBetween(firstDeg: number, secondDeg: number): number {
  const differenceDeg = Math.abs(firstDeg - secondDeg);
  return Math.min(differenceDeg, 360 - differenceDeg);
}

/** Returns the risks of `points[index]`. `points` are in sector order, so its neighbors in the lining are beside it. */
function listNearbyRisks(
  points: readonly Pick<WearPointEvaluation, 'point' | 'condition'>[],
  index: number,
  { hearthDiameterM, sumpDepthM }: FurnaceProfile,
  tapholeAngles: readonly (number | null)[],
): NearbyRisk[] {
  const {
    point: { part, inputs },
    condition,
  } = points[index];
  const levelM = inputs.levelM ?? 0;
  const cornerDistanceM =
    part === 'wall' ? Math.abs(levelM + sumpDepthM) : hearthDiameterM / 2 - (inputs.offsetM ?? 0);
  const getTapholeDistance = (angleDeg: number | null): number =>
    Math.hypot(
      levelM,
      (hearthDiameterM / 2) * convertToRadians(getAngleBetween(inputs.angleDeg, angleDeg ?? inputs.angleDeg)),
    );
  const carbonMm = condition.remaining?.carbonMm;
  const differsFrom = (neighbor: (typeof points)[number] | undefined): boolean => {
    const otherMm =
      neighbor?.point.part === part && neighbor.point.inputs.angleDeg === inputs.angleDeg
        ? neighbor.condition.remaining?.carbonMm
        : undefined;
    return (
      carbonMm !== undefined &&
      otherMm !== undefined &&
      Math.max(carbonMm, otherMm) > NEIGHBOR_RATIO * Math.min(carbonMm, otherMm)
    );
  };
  const risks = {
    corner: cornerDistanceM <= NEARBY_DISTANCE_M,
    taphole:
      part === 'wall' && tapholeAngles.some((angleDeg) => getTapholeDistance(angleDeg) <= NEARBY_DISTANCE_M),
    neighbor: differsFrom(points[index - 1]) || differsFrom(points[index + 1]),
  };
  return getKeys(risks).filter((risk) => risks[risk]);
}

function isCenterPoint({ part, inputs }: WearPoint): boolean {
  return part === 'bottom' && !inputs.offsetM;
}

function listSectors(
  points: readonly WearPointEvaluation[],
  tapholeAngles: readonly (number | null)[],
): WearSector[] {
  const centerPoints = points.filter(({ point }) => isCenterPoint(point));
  const outerPoints = points.filter(({ point }) => !isCenterPoint(point));
  const angles =
    outerPoints.length > 0
      ? new Set(outerPoints.map(({ point }) => point.inputs.angleDeg))
      : centerPoints.slice(0, 1).map(() => 0);
  return [...angles].map((angleDeg) => {
    const ownPoints = outerPoints.filter(({ point }) => point.inputs.angleDeg === angleDeg);
    const listPart = (part: HearthPart): WearPointEvaluation[] =>
      ownPoints.filter(({ point }) => point.part === part);
    const sectorPoints = [...listPart('wall'), ...centerPoints, ...listPart('bottom')];
    const tapholeIndex = tapholeAngles.findIndex(
      (tapholeDeg) => tapholeDeg !== null && getAngleBetween(tapholeDeg, angleDeg) <= TAPHOLE_SECTOR_DEG,
    );
    return {
      angleDeg,
      tapholeNo: tapholeIndex < 0 ? null : tapholeIndex + 1,
      points: sectorPoints,
      tone: sectorPoints.map(({ statusLabel }) => statusLabel).sort(compareUrgency)[0].tone,
    };
  });
}

function listCurrentSigns(events: readonly WearEvent[], nowMs: number): DangerSign[] {
  const reports = events.flatMap((event) =>
    event.kind === 'signs' ? { atMs: Date.parse(event.at), signs: event.signs } : [],
  );
  return [...new Set(listClockViews(reports, nowMs).flatMap((view) => view.at(-1)?.signs ?? []))];
}

export function evaluateWear(records: WearRecords, nowMs: number): WearEvaluation {
  const { settings, events, histories } = records;
  const profile = resolveFurnaceProfile(records.furnace);
  const tapholeAngles = listTapholeAngles(records);
  const classified = resolveWearPoints(records).map(({ point, model, limits }) => {
    const history = histories[point.key];
    const context = {
      limits,
      record: buildLiningRecord(events, point.key),
      lastRoundMs: records.lastRoundMs ?? 0,
      hasMissingReadings: records.missingRoundCount > 0,
      nowMs,
    };
    const condition = classifyHearthWear(model, history, context);
    return {
      point,
      model,
      limits,
      history,
      condition: records.isNearStop ? { ...condition, skullM: null } : condition,
    };
  });
  const points = classified.map((entry, index) => ({
    ...entry,
    statusLabel: describePointStatus(entry.condition, settings.isConfirmed),
    nearbyRisks: listNearbyRisks(classified, index, profile, tapholeAngles),
  }));
  const getCarbon = ({ condition }: WearPointEvaluation): number => condition.remaining?.carbonMm ?? Infinity;
  const signs = listCurrentSigns(events, nowMs);
  return {
    points,
    sectors: listSectors(points, tapholeAngles),
    thinnest:
      points
        .filter(({ condition }) => condition.remaining)
        .sort((first, second) => getCarbon(first) - getCarbon(second))
        .at(0) ?? null,
    signs,
    level: signs.length > 0 ? 'stop' : getWorstLevel(points.map(({ condition }) => condition.level)),
  };
}
