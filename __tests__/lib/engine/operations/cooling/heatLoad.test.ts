import { sumBy } from '@/lib/core/arithmetic';
import { getKeys } from '@/lib/core/records';
import { calculateZoneAreas } from '@/lib/engine/operations/cooling/coolingZones';
import {
  calculateMaxBlastPressure,
  calculateTankHoldUpTime,
} from '@/lib/engine/operations/cooling/emergencyTank';
import {
  calculateCoolingLoss,
  calculateHeatLoad,
  calculateRequiredFlow,
  calculateWaterVelocity,
  estimateHeatLoadUncertainty,
} from '@/lib/engine/operations/cooling/heatLoad';
import { createFurnace } from '@/lib/features/furnace/setup/createFurnace';
import { resolveFurnaceProfile } from '@/lib/features/furnace/setup/resolveFurnaceProfile';

const PIPES = { count: 12, boreM: 0.05 };
const EXAMPLE_FLUXES = {
  upperStack: 8,
  middleStack: 15,
  lowerStack: 25,
  belly: 30,
  bosh: 25,
  hearthWall: 6,
  bottom: 3,
};

function calculateExampleLoss(innerVolumeM3) {
  const profile = resolveFurnaceProfile(createFurnace({ name: 'BF', innerVolumeM3 }));
  const areas = calculateZoneAreas(profile, 1.2);
  const loadKw =
    sumBy(getKeys(areas), (zone) => areas[zone] * EXAMPLE_FLUXES[zone]) + 150 * profile.tuyereCount;
  return { areas, loadKw, lossMjPerT: calculateCoolingLoss(loadKw, profile.ratedOutputTpd) };
}

it('returns 832 kW for 180 m³/h and a rise of 4 °C', () => {
  expect(calculateHeatLoad(180, 4)).toBeCloseTo(832, 0);
});

it('returns 2.12 m/s for 180 m³/h in twelve 50 mm pipes', () => {
  expect(calculateWaterVelocity(180, PIPES)).toBeCloseTo(2.12, 2);
});

it('requires 205 m³/h for 80 kW/m² on 29.6 m², of which velocity alone needs 170', () => {
  expect(calculateRequiredFlow(80 * 29.6, 10, PIPES, 2)).toMatchObject({
    flowM3h: expect.closeTo(205, 0),
    forVelocityM3h: expect.closeTo(170, 0),
  });
});

it('requires the flow at the minimum velocity when the load needs less', () => {
  expect(calculateRequiredFlow(500, 10, PIPES, 2).flowM3h).toBeCloseTo(170, 0);
});

it.each([
  [4, 0.5, 18],
  [0.5, 0.1, 29],
  [0.5, 0.5, 141.5],
])('returns the uncertainty of a %f °C rise with thermometers of ±%f °C', (riseC, errorC, expectedPct) => {
  expect(100 * estimateHeatLoadUncertainty(riseC, errorC)).toBeCloseTo(expectedPct, 0);
});

it.each(
  Object.entries({
    upperStack: 145,
    middleStack: 166.8,
    lowerStack: 188.6,
    belly: 73.8,
    bosh: 118.5,
    hearthWall: 248,
    bottom: 128.2,
  }),
)('returns the %s area of a 2,200 m³ furnace within 0.5 %%', (zone, expectedM2) => {
  expect(calculateExampleLoss(2200).areas[zone] / expectedM2).toBeCloseTo(1, 2);
});

it('sums the example fluxes to 19,323 kW within 0.5 %', () => {
  expect(calculateExampleLoss(2200).loadKw / 19_323).toBeCloseTo(1, 2);
});

it.each([
  [2200, 337],
  [450, 540],
])('returns the loss of the example fluxes at %i m³', (innerVolumeM3, expectedMjPerT) => {
  expect(calculateExampleLoss(innerVolumeM3).lossMjPerT).toBeCloseTo(expectedMjPerT, -1);
});

it('returns 20 min for 300 m³ at 900 m³/h', () => {
  expect(calculateTankHoldUpTime(300, 900)).toBe(20);
});

it('limits the blast to 293 kPa under a tank at 35 m', () => {
  expect(calculateMaxBlastPressure(35)).toBeCloseTo(293, 0);
});
