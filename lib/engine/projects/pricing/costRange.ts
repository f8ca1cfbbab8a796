/** The accuracy of an estimate that is scaled from reference plants. */
export const SCALED_COST_RANGE = { costLowPct: 30, costHighPct: 50 };
