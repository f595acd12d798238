import { formatDuration, formatUptime } from '../../../src/ui/format';

test.each([
  [-3, '0 s'],
  [4.9, '4 s'],
  [252, '4 min 12 s'],
  [3600, '1 h'],
  [3605, '1 h'],
  [12 * 86400 + 4 * 3600 + 1800, '12 d 4 h'],
])('formatDuration(%d) is "%s"', (seconds, expected) => {
  expect(formatDuration(seconds)).toBe(expected);
});

test.each([
  [30, '0 min'],
  [252, '4 min'],
])('formatUptime(%d) is "%s"', (seconds, expected) => {
  expect(formatUptime(seconds)).toBe(expected);
});
