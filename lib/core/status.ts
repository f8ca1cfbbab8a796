import { roundToDecimals } from './arithmetic';

export type Status = 'green' | 'amber' | 'red';

/**
 * Inclusive limits. A value is green inside the green limits, red outside the amber limits, and
 * amber otherwise. An absent limit is unbounded.
 */
export interface Band {
  greenMin?: number;
  greenMax?: number;
  amberMin?: number;
  amberMax?: number;
}

export interface Classification {
  status: Status;
  position: 'low' | 'within' | 'high';
}

/** Absorbs the floating-point error of a derived limit such as 1.2 + 0.1. */
const LIMIT_TOLERANCE = 1e-9;

/** Classifies `value` as displayed with `decimals`, so that a displayed 1.20 is inside a limit of 1.2. */
export function classifyValue(value: number, decimals: number, band: Band): Classification {
  const { greenMin = -Infinity, greenMax = Infinity, amberMin = -Infinity, amberMax = Infinity } = band;
  const displayedValue = roundToDecimals(value, decimals);
  if (displayedValue < greenMin - LIMIT_TOLERANCE) {
    return { status: displayedValue < amberMin - LIMIT_TOLERANCE ? 'red' : 'amber', position: 'low' };
  }
  if (displayedValue > greenMax + LIMIT_TOLERANCE) {
    return { status: displayedValue > amberMax + LIMIT_TOLERANCE ? 'red' : 'amber', position: 'high' };
  }
  return { status: 'green', position: 'within' };
}

export function getWorstStatus(statuses: readonly Status[]): Status {
  if (statuses.includes('red')) return 'red';
  return statuses.includes('amber') ? 'amber' : 'green';
}
