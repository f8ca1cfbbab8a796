import { calculateCokeBalance } from '@/lib/engine/plants/cases/calculateCokeBalance';

// The blend has 9 % ash, 25.75 % volatile matter, 0.76 % sulfur and a CSR of 65.
const INPUTS = {
  blend: [
    { sharePct: 75, ash: 10, volatileMatter: 23, sulfur: 0.68, csr: 70, moisture: 10 },
    { sharePct: 25, ash: 6, volatileMatter: 34, sulfur: 1, csr: 50, moisture: 10 },
  ],
  gasNm3PerT: 300,
  gasHeatingValueMjPerNm3: 17.5,
  tarPct: 3.5,
  benzolPct: 1,
  underfiringGjPerT: 2.625,
  ovenCount: 68,
  dryChargeT: 32,
  cycleH: 17,
  furnaceCokePct: 90,
};

it.each([
  ['yieldFraction', 0.76],
  ['ashPct', 11.842],
  ['sulfurPct', 0.65],
  ['surplusGasNm3PerT', 150],
  ['pushesPerDay', 96],
  ['tarTpd', 107.52],
  ['wetCoalTpd', 3413.333],
  ['outputTpd', 2101.248],
])('matches the hand calculation of %s', (key, expected) => {
  expect(calculateCokeBalance(INPUTS).value[key]).toBeCloseTo(expected, 3);
});

it('returns CSR as the blend mean ± 6', () => {
  expect(calculateCokeBalance(INPUTS).value.csr).toEqual({ value: 65, min: 59, max: 71 });
});

it('returns the lowest CRI for the highest CSR', () => {
  expect(calculateCokeBalance(INPUTS).value.cri.min).toBeCloseTo(20, 6);
});

it('rejects products that weigh more than the coal', () => {
  expect(calculateCokeBalance({ ...INPUTS, gasNm3PerT: 500 }).error).toEqual({
    code: 'byProductsExceedVolatiles',
  });
});

it('rejects an empty blend', () => {
  expect(calculateCokeBalance({ ...INPUTS, blend: [] }).error).toEqual({ code: 'blendTotal', totalPct: 0 });
});
