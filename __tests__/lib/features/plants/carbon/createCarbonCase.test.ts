import { createCarbonCase } from '@/lib/features/plants/carbon/createCarbonCase';

afterEach(() => jest.useRealTimers());

it.each([
  ['2026-06-01T12:00', 2026],
  ['2027-12-31T23:59', 2026],
  ['2028-01-01T00:00', 2027],
  ['2040-01-01T12:00', 2034],
])('at local time %s defaults to the reporting year %d', (localTime, expectedYear) => {
  jest.useFakeTimers({ now: new Date(localTime) });

  expect(createCarbonCase({ name: 'Route', plant: 'route', defaultsSource: 'bundled' }).year).toBe(
    expectedYear,
  );
});
