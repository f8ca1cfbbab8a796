import { sumBy } from '@/lib/core/arithmetic';
import { calculateStreamCo2, type CarbonStream } from './carbonStreams';

/** The three constants are those of Implementing Regulation (EU) 2025/2547. */
export const CBAM_CO2_PER_CARBON = 3.664;
export const WASTE_GAS_TCO2_PER_TJ = 56.1;
export const WASTE_GAS_EXPORT_CORRECTION = 0.667;

/** SEE is specific embedded emissions, in tonnes of CO2 per tonne of the good. */
export interface Precursor {
  massT: number;
  directSee: number;
  indirectSee: number;
  /** The part of `directSee` + `indirectSee` that is a CBAM default value. */
  defaultValueSee: number;
}

/** One production process over a reporting period. */
export interface CbamProcess {
  /** The output, which is positive, and net of return fines. */
  outputT: number;
  streams: readonly CarbonStream[];
  /** Fuel that is metered by energy and is not in `streams`. */
  fuelTco2: number;
  importedGasTj: number;
  exportedGasTj: number;
  countedElectricityMwh: number;
  gridTco2PerMwh: number;
  precursors: readonly Precursor[];
}

export interface CbamEmissions {
  /** Direct emissions before the waste gas corrections. */
  balanceTco2: number;
  gasImportTco2: number;
  gasExportTco2: number;
  directTco2: number;
  electricityTco2: number;
  /** The three SEE figures include the precursors. */
  directSee: number;
  indirectSee: number;
  totalSee: number;
  precursorTPerT: number;
  defaultValueSharePct: number;
}

/**
 * Returns the embedded emissions of a good. The carbon of its own gas stays in its balance wherever that burns.
 * The method is the mass balance of Regulation (EU) 2025/2547. Evidence level: published.
 */
export function calculateCbamEmissions(process: CbamProcess): CbamEmissions {
  const { outputT, precursors } = process;
  const sumPrecursors = (getSee: (precursor: Precursor) => number): number =>
    sumBy(precursors, (precursor) => precursor.massT * getSee(precursor)) / outputT;

  const balanceTco2 =
    sumBy(process.streams, (stream) => calculateStreamCo2(stream, CBAM_CO2_PER_CARBON)) + process.fuelTco2;
  const gasImportTco2 = process.importedGasTj * WASTE_GAS_TCO2_PER_TJ;
  const gasExportTco2 = process.exportedGasTj * WASTE_GAS_TCO2_PER_TJ * WASTE_GAS_EXPORT_CORRECTION;
  const directTco2 = Math.max(0, balanceTco2 + gasImportTco2 - gasExportTco2);
  const electricityTco2 = process.countedElectricityMwh * process.gridTco2PerMwh;
  const directSee = directTco2 / outputT + sumPrecursors((precursor) => precursor.directSee);
  const indirectSee = electricityTco2 / outputT + sumPrecursors((precursor) => precursor.indirectSee);
  const totalSee = directSee + indirectSee;
  return {
    balanceTco2,
    gasImportTco2,
    gasExportTco2,
    directTco2,
    electricityTco2,
    directSee,
    indirectSee,
    totalSee,
    precursorTPerT: sumBy(precursors, (precursor) => precursor.massT) / outputT,
    defaultValueSharePct:
      totalSee > 0 ? (100 * sumPrecursors((precursor) => precursor.defaultValueSee)) / totalSee : 0,
  };
}
