import {
  calculateBlastEnergy,
  calculateBoshGas,
  calculateFlameTemperature,
  calculateTuyereVelocity,
  estimateRacewayDepth,
} from '@/lib/engine/furnace/heat-balance/blastFormulas';

const FLOWS_PER_MINUTE = { airNm3: 7829, oxygenNm3: 563.58, coalKg: 1315 };

it('returns the published bosh gas of 11,210 Nm³/min', () => {
  expect(calculateBoshGas(FLOWS_PER_MINUTE, { blastHumidityGPerNm3: 1, coalHPct: 4 })).toBeCloseTo(11_210, 0);
});

it('returns the published flame temperature of 2,314.5 °C', () => {
  expect(
    calculateFlameTemperature(FLOWS_PER_MINUTE, { blastTemperatureC: 1198, blastHumidityGPerNm3: 13 }),
  ).toBeCloseTo(2314.5, 1);
});

it('returns the published tuyere velocity of 294.8 m/s', () => {
  expect(
    calculateTuyereVelocity(3397 + 333.33, 0.218, { blastTemperatureC: 1213, blastPressureKpa: 432 }),
  ).toBeCloseTo(294.8, 1);
});

it('returns 51.72 kW for 2 Nm³/s per tuyere at 200 m/s', () => {
  expect(calculateBlastEnergy(3600, 30, 200)).toBeCloseTo(51.72, 2);
});

it('returns a raceway of 1.082 m for 100 kW, 150 kg/t of coal and 30 tuyeres', () => {
  expect(estimateRacewayDepth(100, 150, 30)).toBeCloseTo(1.082, 3);
});

it('returns no raceway depth where the fit is negative', () => {
  expect(estimateRacewayDepth(10, 300, 4)).toBeNull();
});
