import { formatDayAndTime, formatDuration, formatMinutes } from './time';

test.each([
  [-5000, '00:00'],
  [59_999, '00:59'],
  [3_599_000, '59:59'],
  [3_600_000, '1:00:00'],
  [90_061_000, '25:01:01'],
])('formatDuration(%d) is %s', (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected);
});

test.each([
  [59_000, 'under 1 min'],
  [15 * 60_000 - 1, '14 min'],
  [120 * 60_000, '2 h'],
  [125 * 60_000, '2 h 5 min'],
])('formatMinutes(%d) is %s', (durationMs, expected) => {
  expect(formatMinutes(durationMs)).toBe(expected);
});

test.each([
  ['2027-01-11T02:41:00-05:00', 'today 02:41'],
  ['2027-01-10T23:10:00-05:00', 'yesterday 23:10'],
  ['2026-12-03T14:05:00-05:00', 'Dec 3, 2026 14:05'],
])('formatDayAndTime(%s) is %s', (time, expected) => {
  const now = Date.parse('2027-01-11T03:12:00-05:00');
  expect(formatDayAndTime(time, now)).toBe(expected);
});
