import { execFileSync } from 'node:child_process';

/** Jest cannot change the time zone of its own process. */
function pickInBerlin(time, now) {
  const script = `const { findNearestOccurrence } = require('./lib/display/clockTime.ts');
    const nowMs = Date.parse('${now}');
    process.stdout.write(new Date(findNearestOccurrence(new Date('2027-01-01T${time}'), nowMs, nowMs)).toISOString());`;
  return execFileSync(process.execPath, ['--import', 'tsx', '-e', script], {
    env: { ...process.env, TZ: 'Europe/Berlin' },
    encoding: 'utf8',
  });
}

it.each([
  ['the second 02:40', '2027-10-31T01:40Z', '2027-10-31T01:30:00.000Z'],
  ['the second 02:20', '2027-10-31T01:20Z', '2027-10-31T00:30:00.000Z'],
  ['the first 02:40', '2027-10-31T00:40Z', '2027-10-31T00:30:00.000Z'],
])('resolves 02:30 picked at %s to its latest past occurrence', (_, now, expectedTime) => {
  expect(pickInBerlin('02:30', now)).toBe(expectedTime);
});
