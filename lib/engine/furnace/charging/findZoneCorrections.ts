import { buildRecord } from '@/lib/core/records';
import { assessDistribution, assessMatrix, type MatrixAssessment, type MatrixProblem } from './assessMatrix';
import { RADIAL_ZONES, type RadialZone } from './calculatePermeability';
import { BATCH_MATERIALS, type BatchMaterial } from './chargeMixes';
import { applyMatrixEdit, listCenterCokeEdits, type MatrixEdit } from './matrixEdits';
import { calculateLandingFraction, type ChargingRing } from './ringLandings';
import type { BurdenDistribution } from './simulateBurdenDistribution';

/** The landing radius, as a fraction of the throat radius, at which a ring most affects each zone. */
const ZONE_RADIUS_FRACTIONS = { centre: 0, wall: 1 };

type TurnEdit = Exclude<MatrixEdit, { kind: 'angle' }>;

export interface ZoneCorrection {
  edit: TurnEdit;
  assessment: MatrixAssessment;
}

/** For each material, changes the ring nearest to `zone` by one turn in the direction that the zone needs. */
function listTurnEdits(
  { top, mixes }: MatrixProblem,
  landingFractions: readonly number[],
  zone: keyof typeof ZONE_RADIUS_FRACTIONS,
  isIndexLow: boolean,
): TurnEdit[] {
  const coarserMaterial = mixes.coke.sizeMm >= mixes.ore.sizeMm ? 'coke' : 'ore';
  const ringCounts = top.batches.map(
    (_, index) => top.rings.filter((ring) => ring.batchIndex === index).length,
  );
  // The turns of a batch's only ring do not change the layers.
  const isAdjustable = ({ batchIndex }: ChargingRing, material: BatchMaterial): boolean =>
    top.batches[batchIndex].material === material && ringCounts[batchIndex] > 1;
  const distances = landingFractions.map((fraction) => Math.abs(fraction - ZONE_RADIUS_FRACTIONS[zone]));
  return BATCH_MATERIALS.flatMap((material) => {
    const turnChange = (material === coarserMaterial) === isIndexLow ? 1 : -1;
    const [ringIndex] = top.rings
      .flatMap((ring, index) => (isAdjustable(ring, material) && ring.turns + turnChange >= 0 ? [index] : []))
      .sort((first, second) => distances[first] - distances[second]);
    return ringIndex === undefined ? [] : { kind: 'turns', ringIndex, turnChange };
  });
}

function listZoneEdits(
  problem: MatrixProblem,
  landingFractions: readonly number[],
  current: MatrixAssessment,
  zone: RadialZone,
): TurnEdit[] {
  const { targets } = problem;
  const isIndexLow = current.permeability[zone].indexMm < (targets[zone].min + targets[zone].max) / 2;
  // The zone indexes have a constant mean, and rings near the middle spill past it. It is corrected
  // through the opposite change at the center.
  return zone === 'middle'
    ? listTurnEdits(problem, landingFractions, 'centre', !isIndexLow)
    : listTurnEdits(problem, landingFractions, zone, isIndexLow);
}

/**
 * Returns, for each zone that is off target in `distribution`, a change of one ring that improves both
 * the zone and the whole matrix in simulation. It is null when there is none.
 */
export function findZoneCorrections(
  problem: MatrixProblem,
  distribution: BurdenDistribution,
): Record<RadialZone, ZoneCorrection | null> {
  const { top } = problem;
  const current = assessDistribution(problem, top.rings, distribution);
  const landingFractions = top.rings.map(({ angleDeg }) => calculateLandingFraction(top, angleDeg));
  const centerCokeEdits = listCenterCokeEdits(top, top.rings);
  const assessmentsByEdit = new Map<string, MatrixAssessment | null>();

  /** Zones share edits, and each is simulated once. */
  function assessEdit(edit: TurnEdit): MatrixAssessment | null {
    const key = JSON.stringify(edit);
    if (!assessmentsByEdit.has(key)) {
      const rings = applyMatrixEdit(top, top.rings, edit);
      assessmentsByEdit.set(key, rings && assessMatrix(problem, rings, distribution));
    }
    return assessmentsByEdit.get(key) ?? null;
  }

  return buildRecord(RADIAL_ZONES, (zone) => {
    if (current.deviationsMm[zone] === 0) return null;
    const corrections = [
      ...listZoneEdits(problem, landingFractions, current, zone),
      ...centerCokeEdits,
    ].flatMap((edit) => {
      const assessment = assessEdit(edit);
      const isImprovement =
        assessment &&
        assessment.deviationsMm[zone] < current.deviationsMm[zone] &&
        assessment.totalDeviationMm < current.totalDeviationMm;
      return isImprovement ? [{ edit, assessment }] : [];
    });
    corrections.sort(
      (first, second) => first.assessment.totalDeviationMm - second.assessment.totalDeviationMm,
    );
    return corrections.at(0) ?? null;
  });
}
