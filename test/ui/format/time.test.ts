import { formatAsOf, formatDay, formatTimeAgo, formatTimeUntil } from '../../../src/ui/format';

// Instants without an offset are local, so the results hold in every time zone.
const now = '2027-01-11T09:41:00';

test.each([
  ['2027-01-11T09:45:00', 'just now'],
  ['2027-01-11T09:40:30', 'just now'],
  ['2027-01-11T09:36:00', '5 min ago'],
  ['2027-01-11T02:34:00', '7 h ago'],
  ['2027-01-10T08:00:00', 'yesterday'],
  ['2027-01-08T23:00:00', '3 days ago'],
  ['2026-11-02T12:00:00', 'on 2 Nov 2026'],
])('formatTimeAgo(%s) is "%s"', (instant, expected) => {
  expect(formatTimeAgo(instant, now)).toBe(expected);
});

test.each([
  ['2027-01-11T09:40:00', 'now'],
  ['2027-01-11T09:41:20', 'in 1 min'],
  ['2027-01-12T02:30:00', 'in 16 h 49 min'],
  ['2027-01-13T02:30:00', 'in 2 days'],
])('formatTimeUntil(%s) is "%s"', (instant, expected) => {
  expect(formatTimeUntil(instant, now)).toBe(expected);
});

test.each([
  ['2027-01-11T00:00:00', 'Today'],
  ['2027-01-10T23:59:00', 'Yesterday'],
  ['2027-01-12T02:30:00', 'Tomorrow'],
  ['2027-01-08T14:12:00', 'Friday'],
  ['2027-01-04T14:12:00', 'Mon 4 Jan'],
  ['2027-01-13T02:30:00', 'Wed 13 Jan'],
])('formatDay(%s) is "%s"', (instant, expected) => {
  expect(formatDay(instant, now)).toBe(expected);
});

test.each([
  ['2027-01-11T09:32:00', 'as of 09:32'],
  ['2027-01-08T21:05:00', 'as of 21:05, 8 Jan'],
])('formatAsOf(%s) is "%s"', (instant, expected) => {
  expect(formatAsOf(instant, now)).toBe(expected);
});
