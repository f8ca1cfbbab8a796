export interface CertificateInputs {
  shipmentT: number;
  /** Embedded tonnes of CO2 per tonne. For a default value it includes the mark-up. */
  see: number;
  benchmarkTco2PerT: number;
  /** The precursors' free allocation. It is 0 with default values, whose benchmark covers them. */
  precursorTPerT: number;
  precursorBenchmarkTco2PerT: number;
  cbamFactorPct: number;
  /** The price of one certificate. It must be positive. */
  certificatePriceEur: number;
  /** Carbon price paid in the country of origin, per tonne of the good. */
  paidEurPerT: number;
}

export interface CbamCertificates {
  see: number;
  freeAllocationPerT: number;
  /** The reduction `paidEurPerT` / `certificatePriceEur`. This conversion is an unchecked assumption. */
  paidReductionPerT: number;
  certificatesPerT: number;
  costEurPerT: number;
  certificateCount: number;
  costEur: number;
}

/**
 * Returns what the importer surrenders: max(0, tonnes × (SEE − free allocation) − reduction for a price paid).
 * Free allocation follows Regulation (EU) 2025/2620. Evidence level: published.
 */
export function calculateCbamCertificates(inputs: CertificateInputs): CbamCertificates {
  const { see, shipmentT, certificatePriceEur } = inputs;
  const benchmarkTco2PerT =
    inputs.benchmarkTco2PerT + inputs.precursorTPerT * inputs.precursorBenchmarkTco2PerT;
  const freeAllocationPerT = (inputs.cbamFactorPct / 100) * benchmarkTco2PerT;
  const paidReductionPerT = inputs.paidEurPerT / certificatePriceEur;
  const certificatesPerT = Math.max(0, see - freeAllocationPerT - paidReductionPerT);
  const costEurPerT = certificatesPerT * certificatePriceEur;
  return {
    see,
    freeAllocationPerT,
    paidReductionPerT,
    certificatesPerT,
    costEurPerT,
    certificateCount: certificatesPerT * shipmentT,
    costEur: costEurPerT * shipmentT,
  };
}
