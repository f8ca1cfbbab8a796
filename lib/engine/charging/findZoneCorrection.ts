import { assessMatrix, type MatrixAssessment, type MatrixProblem } from './assessMatrix';
import { BATCH_MATERIALS } from './batches';
import type { RadialZone } from './calculatePermeability';
import { applyMatrixEdit, listCenterCokeEdits, type MatrixEdit } from './matrixEdits';
import { calculateLandingFraction } from './ringLandings';

/** The landing radius, as a fraction of the throat radius, at which a ring most affects each zone. */
const ZONE_RADIUS_FRACTIONS = { centre: 0, wall: 1 };

type TurnEdit = Exclude<MatrixEdit, { kind: 'angle' }>;

export interface ZoneCorrection {
  edit: TurnEdit;
  assessment: MatrixAssessment;
}

/** For each batch, changes the ring nearest to `zone` by one turn in the direction that the zone needs. */
function listTurnEdits(
  { top, batches }: MatrixProblem,
  zone: keyof typeof ZONE_RADIUS_FRACTIONS,
  isIndexLow: boolean,
): TurnEdit[] {
  const coarserMaterial = batches.coke.sizeMm >= batches.ore.sizeMm ? 'coke' : 'ore';
  const getDistance = (ringIndex: number): number =>
    Math.abs(calculateLandingFraction(top, top.rings[ringIndex].angleDeg) - ZONE_RADIUS_FRACTIONS[zone]);
  return BATCH_MATERIALS.map((material) => {
    const turnChange = (material === coarserMaterial) === isIndexLow ? 1 : -1;
    const [ringIndex] = top.rings
      .flatMap((ring, index) => (ring.material === material && ring.turns + turnChange >= 0 ? [index] : []))
      .sort((first, second) => getDistance(first) - getDistance(second));
    return { kind: 'turns', ringIndex, turnChange };
  });
}

/** Returns a change of one ring that improves `zone` and the matrix as a whole in simulation, or null. */
export function findZoneCorrection(
  problem: MatrixProblem,
  current: MatrixAssessment,
  zone: RadialZone,
): ZoneCorrection | null {
  const { top, targets } = problem;
  const isIndexLow = current.permeability[zone].indexMm < (targets[zone].min + targets[zone].max) / 2;
  // The zone indexes have a constant mean, and rings near the middle spill past it. It is corrected
  // through the opposite change at the center.
  const turnEdits =
    zone === 'middle'
      ? listTurnEdits(problem, 'centre', !isIndexLow)
      : listTurnEdits(problem, zone, isIndexLow);
  const edits = [...turnEdits, ...listCenterCokeEdits(top, top.rings)];
  const corrections = edits.flatMap((edit) => {
    const rings = applyMatrixEdit(top, top.rings, edit);
    const assessment = rings && assessMatrix(problem, rings);
    const isImprovement =
      assessment &&
      assessment.deviationsMm[zone] < current.deviationsMm[zone] &&
      assessment.totalDeviationMm < current.totalDeviationMm;
    return isImprovement ? [{ edit, assessment }] : [];
  });
  corrections.sort((first, second) => first.assessment.totalDeviationMm - second.assessment.totalDeviationMm);
  return corrections.at(0) ?? null;
}
