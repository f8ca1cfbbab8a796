import { roundToDecimals } from '@/lib/core/arithmetic';
import {
  classifyValue,
  getWorstStatus,
  type Band,
  type Classification,
  type Status,
} from '@/lib/core/status';

// Evidence level: practice.
export const LENGTH_BAND_PCT = { greenMin: 90, greenMax: 110, amberMin: 80 } satisfies Band;
const DRILL_TIME_BAND_MIN: Band = { greenMax: 15, amberMax: 30 };
/** The number of consecutive short holes that is red. */
export const SHORT_RUN_LENGTH = 3;

export interface TapholeCheck {
  lengthM: number;
  drillTimeMin: number;
}

export interface TapholeCondition {
  status: Status;
  /** The length in whole per cent of the target. */
  lengthPct: number;
  length: Classification;
  drillStatus: Status;
  isShortRun: boolean;
}

/** Classifies the first of `checks`, which are the checks of one taphole, newest first. */
export function classifyTaphole(checks: readonly TapholeCheck[], targetLengthM: number): TapholeCondition {
  const lengthsPct = checks
    .slice(0, SHORT_RUN_LENGTH)
    .map(({ lengthM }) => roundToDecimals((100 * lengthM) / targetLengthM, 0));
  const lengths = lengthsPct.map((lengthPct) => classifyValue(lengthPct, 0, LENGTH_BAND_PCT));
  const isShortRun = lengths.filter(({ position }) => position === 'low').length === SHORT_RUN_LENGTH;
  const drillStatus = classifyValue(checks[0].drillTimeMin, 0, DRILL_TIME_BAND_MIN).status;
  return {
    status: isShortRun ? 'red' : getWorstStatus([lengths[0].status, drillStatus]),
    lengthPct: lengthsPct[0],
    length: lengths[0],
    drillStatus,
    isShortRun,
  };
}
