import type { Advice } from '@/lib/display/figures';
import { formatCount, formatQuantity } from '@/lib/display/formatNumber';
import { classifyRangeCheck } from '@/lib/display/rangeCheck';
import { INDEX_DECIMALS, type MatrixProblem } from '@/lib/engine/furnace/charging/assessMatrix';
import { RADIAL_ZONES, type RadialZone } from '@/lib/engine/furnace/charging/calculatePermeability';
import { findZoneCorrections, type ZoneCorrection } from '@/lib/engine/furnace/charging/findZoneCorrections';
import { getBatchName, getRingName } from '@/lib/features/furnace/charging/describeCharging';
import type { PermeabilityEvaluation } from './evaluatePermeability';

const CONSEQUENCES: Record<RadialZone, Record<'low' | 'high', string>> = {
  centre: {
    low: 'The centre is too tight, which weakens central gas flow and the deadman.',
    high: 'The centre is too open, so gas leaves unused and the fuel rate rises.',
  },
  middle: {
    low: 'The middle is too tight, which raises the pressure drop.',
    high: 'The middle is too open and draws gas from the centre.',
  },
  wall: {
    low: 'The wall is too tight, so it cools and scaffolds can grow.',
    high: 'The wall is too open, which raises heat load and lining wear.',
  },
};

const BELL_REMEDY = 'A bell has no rings: move the armour for coke or ore, or change the batch weight.';
const NO_SINGLE_RING_REMEDY =
  'One turn on the nearest rings does not help; it takes a wider change of the matrix.';

function describeCorrection(
  { top }: MatrixProblem,
  zone: RadialZone,
  { edit, assessment }: ZoneCorrection,
): string {
  const outcome = `that takes it to ${formatQuantity(assessment.permeability[zone].indexMm, INDEX_DECIMALS, 'mm')}.`;
  if (edit.kind === 'addRing') {
    return `Add a ${getBatchName(top.batches, edit.ring.batchIndex).toLowerCase()} ring at ${formatQuantity(edit.ring.angleDeg, 1, '°')} with ${formatCount(edit.ring.turns, 'turn')}: ${outcome}`;
  }
  const ringName = getRingName(top, edit.ringIndex).toLowerCase();
  const angle = formatQuantity(top.rings[edit.ringIndex].angleDeg, 1, '°');
  return `${edit.turnChange > 0 ? 'Add a turn to' : 'Take a turn off'} ${ringName} (${angle}): ${outcome}`;
}

/** Returns the input of the matrix search, or null for a bell top. */
export function getMatrixProblem({
  charging: { top, mixes },
  targets,
}: PermeabilityEvaluation): MatrixProblem | null {
  return top.topType === 'bellless' ? { top, mixes, targets } : null;
}

/** Returns the warnings and, for each zone that is off target, the consequence and a simulated change of one ring. */
export function listPermeabilityAdvice(evaluation: PermeabilityEvaluation): Advice[] {
  if (evaluation.status === 'green') return [];
  const problem = getMatrixProblem(evaluation);
  const corrections = problem && findZoneCorrections(problem, evaluation.distribution);

  function describeRemedy(zone: RadialZone): string {
    if (!problem || !corrections) return BELL_REMEDY;
    const correction = corrections[zone];
    return correction ? describeCorrection(problem, zone, correction) : NO_SINGLE_RING_REMEDY;
  }

  const zoneAdvice = RADIAL_ZONES.flatMap((zone) => {
    const { status, position } = classifyRangeCheck(evaluation.checks[zone]);
    return position === 'within'
      ? []
      : [{ tone: status, text: `${CONSEQUENCES[zone][position]} ${describeRemedy(zone)}` }];
  });
  return [...evaluation.warnings, ...zoneAdvice];
}
