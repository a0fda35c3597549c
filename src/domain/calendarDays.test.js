import { execFileSync } from 'node:child_process';
import { createDate } from '../../test/support/domainBuilders.js';
import { haveDaysElapsed } from './calendarDays.js';

// Jest gives a test a copy of `process.env`, so only a child process can take another time zone.
function evaluateInTimeZone(timeZone, callArguments) {
  const script = `
    import { haveDaysElapsed } from './src/domain/calendarDays.js';
    console.log(haveDaysElapsed(...${JSON.stringify(callArguments)}));
  `;
  const options = { env: { TZ: timeZone }, encoding: 'utf8' };
  return JSON.parse(execFileSync(process.execPath, ['--input-type=module', '-e', script], options));
}

it.each([
  { name: 'the same evening', endDate: createDate(0, 23), expected: false },
  { name: 'the next midnight', endDate: createDate(1, 0), expected: true },
  { name: 'a clock set back one day', endDate: createDate(-1), expected: false },
  { name: 'a clock corrected by a year', endDate: createDate(-365), expected: true },
])('one day has elapsed at $name: $expected', ({ endDate, expected }) => {
  expect(haveDaysElapsed(1, createDate(0), endDate)).toBe(expected);
});

it.each([
  { timeZone: 'America/Chicago', expected: false },
  { timeZone: 'Asia/Tokyo', expected: true },
])('uses the midnight of $timeZone', ({ timeZone, expected }) => {
  expect(evaluateInTimeZone(timeZone, [1, '2027-02-01T14:00Z', '2027-02-01T20:00Z'])).toBe(
    expected,
  );
});

it.each(['Pacific/Honolulu', 'Pacific/Kiritimati'])(
  'counts 72 hours as three days in %s',
  (timeZone) => {
    expect(evaluateInTimeZone(timeZone, [3, '2027-02-01T14:00Z', '2027-02-04T14:00Z'])).toBe(true);
  },
);

it('counts the 23-hour day on which daylight saving time starts', () => {
  expect(evaluateInTimeZone('America/Chicago', [1, '2027-03-14T06:00Z', '2027-03-15T05:00Z'])).toBe(
    true,
  );
});
