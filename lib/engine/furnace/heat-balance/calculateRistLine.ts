import type { FurnaceFeed } from './calculateFurnaceFeed';
import type { LowerZone } from './calculateLowerZone';
import type { UpperZone } from './calculateUpperZone';

/** x = (O + H2) / (C + H2) in the gas; y = (O + H2) / Fe. */
interface RistPoint {
  x: number;
  y: number;
}

export interface RistLine {
  /** kmol of reducing gas per kmol of iron. */
  slope: number;
  tuyeres: RistPoint;
  /** The point at which the gas is all CO and H2. Its y is the oxygen that direct reduction removes. */
  directReduction: RistPoint;
  top: RistPoint;
  /** The point W, which the line touches at a shaft efficiency of 100 %. */
  wustiteEquilibrium: RistPoint;
}

/** Returns the operating line of the balance in Rist's O/C and O/Fe coordinates. Evidence level: derived. */
export function calculateRistLine(
  { ironKmol }: FurnaceFeed,
  lowerZone: LowerZone,
  { burdenOxygenKmol }: UpperZone,
): RistLine {
  const { risingGasKmol, directReductionKmol, indirectReductionKmol, equilibriumReductionKmol } = lowerZone;
  const reducingGasKmol = risingGasKmol.co + risingGasKmol.h2;
  return {
    slope: reducingGasKmol / ironKmol,
    tuyeres: { x: 0, y: (directReductionKmol - reducingGasKmol) / ironKmol },
    directReduction: { x: 1, y: directReductionKmol / ironKmol },
    top: {
      x: 1 + (burdenOxygenKmol - directReductionKmol) / reducingGasKmol,
      y: burdenOxygenKmol / ironKmol,
    },
    wustiteEquilibrium: {
      x: 1 + equilibriumReductionKmol / reducingGasKmol,
      y: (directReductionKmol + indirectReductionKmol) / ironKmol,
    },
  };
}
