import { EXAMPLE_A } from '@/__tests__/fixtures/burdenExamples';
import { calculateChargeVolume } from '@/lib/engine/operations/analyses/calculateBurdenTransit';
import {
  calculateChargingRate,
  calculateOutput,
  calculateOutputFromBlast,
  convertCoalFlowToRate,
  convertCoalRateToFlow,
  correctWetWeight,
} from '@/lib/engine/operations/corrections/shiftFormulas';

const PRODUCTION_TPH = 5000 / 24;

it('returns 16,516 kg for 16,000 kg whose moisture rises from 4 to 7 %', () => {
  expect(correctWetWeight(16_000, 4, 7)).toBeCloseTo(16_516, 0);
});

it('converts 28 t/h of coal to 132.4 kg/t', () => {
  expect(convertCoalFlowToRate(28, 1.5, PRODUCTION_TPH)).toBeCloseTo(132.4, 1);
});

it('converts 150 kg/t of coal to 31.73 t/h', () => {
  expect(convertCoalRateToFlow(150, 1.5, PRODUCTION_TPH)).toBeCloseTo(31.73, 2);
});

it('returns 5,316 t/d for 5.5 charges an hour', () => {
  expect(calculateOutput(5.5, 40.27)).toBeCloseTo(5316, 0);
});

it('returns 5.173 charges an hour for 5,000 t/d', () => {
  expect(calculateChargingRate(5000, 40.27)).toBeCloseTo(5.173, 3);
});

it('returns 5,184 t/d for 3,600 Nm³/min at 1,000 Nm³/t', () => {
  expect(calculateOutputFromBlast(3600, 1000)).toBe(5184);
});

it('returns a packed volume of 60.03 m³ for the example charge', () => {
  expect(calculateChargeVolume(EXAMPLE_A.materials)).toBeCloseTo(60.03, 2);
});

it('returns twice the volume of coke for the same mass of charcoal', () => {
  const coke = EXAMPLE_A.materials.find(({ type }) => type === 'coke');

  expect(calculateChargeVolume([{ ...coke, type: 'charcoal' }])).toBeCloseTo(
    2 * calculateChargeVolume([coke]),
  );
});
