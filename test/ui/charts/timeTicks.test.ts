import { buildTimeTicks } from '../../../src/ui/charts/timeTicks';

const to = new Date(2027, 0, 11, 9, 41).getTime();

test.each([
  ['live', 5, ['Now', '5 min ago']],
  ['hour', 60, ['Now', '09:30', '09:15', '09:00', '08:45']],
  ['day', 24 * 60, ['Now', '06:00', '00:00', '18:00', '12:00']],
  ['week', 7 * 24 * 60, ['Now', 'Mon', 'Sun', 'Sat', 'Fri', 'Thu', 'Wed', 'Tue']],
  ['month', 30 * 24 * 60, ['Now', '11 Jan', '4 Jan', '28 Dec', '21 Dec', '14 Dec']],
])('the ticks of the range "%s" are at round times', (range, minuteCount, expected) => {
  const ticks = buildTimeTicks(range, { from: to - minuteCount * 60_000, to }, true);

  expect(ticks.map(({ label }) => label)).toEqual(expected);
});

test('the ticks of a day follow a 12-hour clock', () => {
  const ticks = buildTimeTicks('day', { from: to - 24 * 3_600_000, to }, false);

  expect(ticks.map(({ label }) => label)).toEqual(['Now', '6 AM', '12 AM', '6 PM', '12 PM']);
});
