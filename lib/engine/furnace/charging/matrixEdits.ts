import { roundToDecimals } from '@/lib/core/arithmetic';
import { CENTER_COKE_RADIUS_FRACTION } from './matrixPresets';
import {
  calculateLandingFraction,
  MAX_ANGLE_DEG,
  MAX_RINGS_PER_BATCH,
  MAX_TURNS,
  solveChuteAngle,
  type BelllessTop,
  type ChargingBatch,
  type ChargingRing,
} from './ringLandings';

const NEW_RING_TURNS = 2;
/** A coke ring that lands beyond this fraction of the throat radius does not count as center coke. */
const MAX_CENTER_COKE_FRACTION = 0.35;

/** Ring indexes refer to the whole matrix. An added ring is charged last in its batch. */
export type MatrixEdit =
  | { kind: 'turns'; ringIndex: number; turnChange: number }
  | { kind: 'angle'; ringIndexes: number[]; angleChangeDeg: number }
  | { kind: 'addRing'; ring: ChargingRing };

/** Returns the edit that adds center coke, or none when `rings` have center coke or no room for it. */
export function listCenterCokeEdits(
  top: BelllessTop,
  rings: readonly ChargingRing[],
): Extract<MatrixEdit, { kind: 'addRing' }>[] {
  const isCokeBatch = ({ material, share }: ChargingBatch): boolean => material === 'coke' && share > 0;
  const cokeRings = rings.filter((ring) => isCokeBatch(top.batches[ring.batchIndex]));
  const batchIndex = top.batches.findIndex(isCokeBatch);
  const hasCenterCoke = cokeRings.some(
    (ring) => calculateLandingFraction(top, ring.angleDeg) < MAX_CENTER_COKE_FRACTION,
  );
  if (hasCenterCoke || rings.filter((ring) => ring.batchIndex === batchIndex).length >= MAX_RINGS_PER_BATCH)
    return [];
  const angleDeg = solveChuteAngle(top, CENTER_COKE_RADIUS_FRACTION);
  return [{ kind: 'addRing', ring: { batchIndex, angleDeg, turns: NEW_RING_TURNS } }];
}

/** Returns `rings` after `edit`, or null when it leaves an input range or moves a stream onto the wall. */
export function applyMatrixEdit(
  top: BelllessTop,
  rings: readonly ChargingRing[],
  edit: MatrixEdit,
): ChargingRing[] | null {
  if (edit.kind === 'addRing')
    return listCenterCokeEdits(top, rings).length > 0 ? [...rings, edit.ring] : null;
  const editedRings = [...rings];
  if (edit.kind === 'turns') {
    const turns = rings[edit.ringIndex].turns + edit.turnChange;
    editedRings[edit.ringIndex] = { ...rings[edit.ringIndex], turns };
    return turns >= 0 && turns <= MAX_TURNS ? editedRings : null;
  }
  for (const index of edit.ringIndexes) {
    const angleDeg = roundToDecimals(rings[index].angleDeg + edit.angleChangeDeg, 6);
    const isOntoWall = edit.angleChangeDeg > 0 && calculateLandingFraction(top, angleDeg) > 1;
    if (angleDeg < 0 || angleDeg > MAX_ANGLE_DEG || isOntoWall) return null;
    editedRings[index] = { ...rings[index], angleDeg };
  }
  return editedRings;
}
