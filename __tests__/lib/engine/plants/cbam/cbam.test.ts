import { COMMISSION_EXAMPLE } from '@/__tests__/fixtures/carbonExamples';
import { calculateCbamEmissions } from '@/lib/engine/plants/carbon/calculateCbamEmissions';
import { calculateCbamCertificates } from '@/lib/engine/plants/cbam/calculateCbamCertificates';

const SHIPMENT = {
  shipmentT: 1000,
  see: 2.209,
  benchmarkTco2PerT: 1.089,
  precursorTPerT: 1.4,
  precursorBenchmarkTco2PerT: 0.086,
  cbamFactorPct: 100,
  certificatePriceEur: 80,
  paidEurPerT: 0,
};

describe('the Commission’s example', () => {
  const emissions = calculateCbamEmissions(COMMISSION_EXAMPLE);

  it.each([
    ['balanceTco2', 7_866_044],
    ['gasExportTco2', 478_959],
    ['directTco2', 7_387_085],
  ])('returns %s within 0.01 %%', (key, published) => {
    expect(Math.abs(emissions[key] / published - 1)).toBeLessThan(0.0001);
  });

  it.each([
    ['directSee', 1.539],
    ['indirectSee', 0.028],
    ['totalSee', 1.567],
  ])('returns %s', (key, published) => {
    expect(emissions[key]).toBeCloseTo(published, 3);
  });

  it('returns a free allocation of 1.209 for pig iron with 1.4 t of sinter', () => {
    expect(calculateCbamCertificates(SHIPMENT).freeAllocationPerT).toBeCloseTo(1.209, 3);
  });
});

it('never lets the gas deduction make direct emissions negative', () => {
  expect(calculateCbamEmissions({ ...COMMISSION_EXAMPLE, exportedGasTj: 1e6 }).directTco2).toBe(0);
});

it('requires no certificates below the free allocation', () => {
  expect(calculateCbamCertificates({ ...SHIPMENT, see: 1 }).costEur).toBe(0);
});

it('lowers the cost by the carbon price already paid', () => {
  const costEur = calculateCbamCertificates({ ...SHIPMENT, paidEurPerT: 20 }).costEur;

  expect(calculateCbamCertificates(SHIPMENT).costEur - costEur).toBeCloseTo(20_000, 6);
});
