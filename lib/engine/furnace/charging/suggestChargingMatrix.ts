import { assessMatrix, type MatrixAssessment, type MatrixProblem } from './assessMatrix';
import { applyMatrixEdit, listCenterCokeEdits, type MatrixEdit } from './matrixEdits';
import { WALL_RING_RADIUS_FRACTION } from './matrixPresets';
import {
  calculateLandingFraction,
  solveChuteAngle,
  type BelllessTop,
  type ChargingRing,
} from './ringLandings';

/** Bounds the search to under two seconds under `node --jitless`, whatever the size of the matrix. */
const MAX_WORK_UNITS = 120_000;
const MAX_REVERT_WORK_UNITS = 40_000;
const MIN_GAIN_MM = 0.01;
/** An edit is repeated while it gains at least this fraction of what the best edit of the round gained. */
const MIN_RELATIVE_GAIN = 0.5;
const ANGLE_CHANGES_DEG = [1, -1, 3, -3];

/** Each `yield` follows one simulation. */
type SearchSteps<Value> = Generator<void, Value>;

function listEdits({ top }: MatrixProblem, rings: readonly ChargingRing[]): MatrixEdit[] {
  const indexes = rings.map((_, index) => index);
  const activeIndexes = indexes.filter((index) => rings[index].turns > 0);
  const batchIndexes = top.batches.map((_, batchIndex) =>
    activeIndexes.filter((index) => rings[index].batchIndex === batchIndex),
  );
  const listAngleEdits = (ringIndexes: number[], changesDeg: number[]): MatrixEdit[] =>
    changesDeg.map((angleChangeDeg) => ({ kind: 'angle', ringIndexes, angleChangeDeg }));
  return [
    ...listCenterCokeEdits(top, rings),
    ...indexes.flatMap((ringIndex) =>
      [1, -1].map((turnChange): MatrixEdit => ({ kind: 'turns', ringIndex, turnChange })),
    ),
    ...batchIndexes.flatMap((ringIndexes) => listAngleEdits(ringIndexes, [1, -1])),
    ...activeIndexes.flatMap((index) => listAngleEdits([index], ANGLE_CHANGES_DEG)),
  ];
}

/** One turn counts as much as two degrees on one ring. */
function getEditSize(edit: MatrixEdit): number {
  if (edit.kind === 'angle')
    return Math.max(1, (edit.ringIndexes.length * Math.abs(edit.angleChangeDeg)) / 2);
  return edit.kind === 'addRing' ? edit.ring.turns : 1;
}

class MatrixSearch {
  private workUnits = 0;

  constructor(
    private readonly problem: MatrixProblem,
    public best: MatrixAssessment,
  ) {}

  private get hasBudget(): boolean {
    return this.workUnits < MAX_WORK_UNITS;
  }

  private get hasRevertBudget(): boolean {
    return this.workUnits < MAX_WORK_UNITS + MAX_REVERT_WORK_UNITS;
  }

  private *assessRings(rings: readonly ChargingRing[] | null): SearchSteps<MatrixAssessment | null> {
    const assessment = rings && assessMatrix(this.problem, rings);
    this.workUnits += assessment?.workUnits ?? 0;
    yield;
    return assessment;
  }

  /** Returns `best` after `edit`, and the reduction of the deviation per unit of edit size. */
  private *tryEdit(edit: MatrixEdit): SearchSteps<{ assessment: MatrixAssessment; gainMm: number }> {
    const rings = applyMatrixEdit(this.problem.top, this.best.rings, edit);
    const assessment = (yield* this.assessRings(rings)) ?? this.best;
    return {
      assessment,
      gainMm: (this.best.totalDeviationMm - assessment.totalDeviationMm) / getEditSize(edit),
    };
  }

  /** Ranks every edit, then applies them in that order while they help. Returns whether `best` improved. */
  *runRound(): SearchSteps<boolean> {
    const trials = [];
    for (const edit of listEdits(this.problem, this.best.rings)) {
      if (this.hasBudget) trials.push({ edit, ...(yield* this.tryEdit(edit)) });
    }
    trials.sort((first, second) => second.gainMm - first.gainMm);
    if (trials.length === 0 || trials[0].gainMm < MIN_GAIN_MM) return false;

    this.best = trials[0].assessment;
    const minGainMm = MIN_RELATIVE_GAIN * trials[0].gainMm;
    for (const { edit } of trials.filter((trial) => trial.gainMm >= minGainMm)) {
      while (this.hasBudget && this.best.totalDeviationMm > 0) {
        const { assessment, gainMm } = yield* this.tryEdit(edit);
        if (gainMm < minGainMm && assessment.totalDeviationMm > 0) break;
        this.best = assessment;
      }
    }
    return true;
  }

  /** Restores each original ring whose change the result does not need. */
  *revertUnneededEdits(): SearchSteps<void> {
    for (const [ringIndex, originalRing] of this.problem.top.rings.entries()) {
      if (!this.hasRevertBudget || this.best.rings[ringIndex] === originalRing) continue;
      const assessment = yield* this.assessRings(
        this.best.rings.map((ring, index) => (index === ringIndex ? originalRing : ring)),
      );
      if (assessment && assessment.totalDeviationMm <= this.best.totalDeviationMm) this.best = assessment;
    }
  }
}

/** Returns `top` with each ring that hits the wall moved to the outermost ring of the presets. */
function clearWall(top: BelllessTop): BelllessTop {
  const angleDeg = solveChuteAngle(top, WALL_RING_RADIUS_FRACTION);
  return {
    ...top,
    rings: top.rings.map((ring) =>
      ring.turns > 0 && calculateLandingFraction(top, ring.angleDeg) > 1 ? { ...ring, angleDeg } : ring,
    ),
  };
}

/**
 * Searches greedily for a small change of turns and angles that clears the wall and meets the targets. It yields after
 * each simulation, so that the caller can keep the screen responsive. It returns the closest matrix
 * found, whose rings keep their indexes, or null when the current matrix gives no layers.
 */
export function* suggestChargingMatrix(original: MatrixProblem): SearchSteps<MatrixAssessment | null> {
  const problem = { ...original, top: clearWall(original.top) };
  const current = assessMatrix(problem, problem.top.rings);
  if (!current) return null;
  const search = new MatrixSearch(problem, current);
  let hasImproved = true;
  while (hasImproved && search.best.totalDeviationMm > 0) hasImproved = yield* search.runRound();
  yield* search.revertUnneededEdits();
  return search.best;
}
