import { MS_PER_HOUR } from '@/lib/core/constants';
import { classifyCoolingCircuit } from '@/lib/engine/operations/cooling/classifyCoolingCircuit';
import { getDefaultCoolingLimits } from '@/lib/engine/operations/cooling/coolingLimits';

const NOW_MS = Date.UTC(2027, 2, 10, 12);
const BOSH = {
  areaM2: 29.6,
  pipes: { count: 12, boreM: 0.05 },
  thermometerErrorC: 0.5,
  hasBodySensor: false,
  limits: getDefaultCoolingLimits('bosh', 'copperStave', false),
};
const HEARTH = { ...BOSH, pipes: null, limits: getDefaultCoolingLimits('hearthWall', 'hearthCooler', false) };

function createReading(fields = {}, ageH = 0) {
  const empty = { bodyC: null, riseC: null, loadKw: null };
  return { atMs: NOW_MS - ageH * MS_PER_HOUR, flowM3h: 180, inletC: 32, outletC: 36, ...empty, ...fields };
}

function classifyReadings(readings, model = BOSH) {
  return classifyCoolingCircuit(readings, model, NOW_MS);
}

it('is green for the example bosh quadrant', () => {
  expect(classifyReadings([createReading()]).status).toBe('green');
});

it.each([
  ['noFlow', 'red', { flowM3h: 0 }],
  ['flow', 'amber', { flowM3h: 160 }],
  ['flow', 'red', { flowM3h: 80 }],
  ['flux', 'amber', { flowM3h: 300, outletC: 39.5 }],
  ['flux', 'red', { flowM3h: 600, outletC: 41 }],
  ['rise', 'amber', { outletC: 42.5 }],
  ['body', 'amber', { bodyC: 121 }],
  ['body', 'red', { bodyC: 151 }],
  ['outlet', 'amber', { inletC: 57, outletC: 61 }],
])('raises %s as %s for %j', (kind, status, fields) => {
  expect(classifyReadings([createReading(fields)]).alarms).toMatchObject([{ kind, status }]);
});

it('returns no load for zero flow', () => {
  expect(classifyReadings([createReading({ flowM3h: 0 })]).latest.load).toBeNull();
});

it('applies the lower of the zone and cooler flux limits', () => {
  expect(getDefaultCoolingLimits('upperStack', 'castIronStave', false)).toMatchObject({
    fluxAmberKwPerM2: 20,
    fluxRedKwPerM2: 35,
  });
});

it('limits the outlet of an open circuit to 45 °C', () => {
  expect(getDefaultCoolingLimits('bosh', 'spray', true).outletAmberC).toBe(45);
});

it('judges a rough load of 9.8 kW/m² by its upper end', () => {
  const model = { ...HEARTH, thermometerErrorC: 0.1 };

  expect(classifyReadings([createReading({ flowM3h: 500, outletC: 32.5 })], model).status).toBe('amber');
});

it.each([32.5, 32, 31])('is never green with an outlet of %f °C over an inlet of 32', (outletC) => {
  expect(classifyReadings([createReading({ outletC })]).status).toBeNull();
});

it('raises the alarm of a refused load whose nominal flux exceeds a limit', () => {
  expect(classifyReadings([createReading({ flowM3h: 1000, outletC: 32.5 })], HEARTH).status).toBe('red');
});

it.each([
  ['is over 24 h old', createReading({}, 24.1)],
  ['is dated after the clock', createReading({}, -1)],
  ['lacks its flow', createReading({ flowM3h: null })],
  ['holds only an imported load', createReading({ flowM3h: null, inletC: null, outletC: null, loadKw: 800 })],
])('is not green when the reading %s', (_, reading) => {
  expect(classifyReadings([reading]).status).toBeNull();
});

describe('a red flux', () => {
  const redFields = { flowM3h: 600, outletC: 41 };

  it.each([
    ['no reading', []],
    ['a reading without an outlet', [createReading({ outletC: null })]],
    ['a reversed reading', [createReading({ outletC: 30 })]],
  ])('persists after %s', (_, laterReadings) => {
    expect(classifyReadings([createReading(redFields, 72), ...laterReadings]).status).toBe('red');
  });

  it('clears after a complete normal reading', () => {
    expect(classifyReadings([createReading(redFields, 8), createReading()]).status).toBe('green');
  });

  it('persists against a normal reading that is dated after the clock', () => {
    expect(classifyReadings([createReading(redFields), createReading({}, -48)]).status).toBe('red');
  });
});

it('preserves a red body temperature that the next round omits', () => {
  expect(classifyReadings([createReading({ bodyC: 160 }, 8), createReading()]).status).toBe('red');
});

it('is not green when a body sensor was not read', () => {
  expect(classifyReadings([createReading()], { ...BOSH, hasBodySensor: true }).status).toBeNull();
});
