import {
  formatPercent,
  formatReading,
  toDiskRate,
  toMemorySize,
  toNetworkRate,
  toStorageSize,
} from '../../../src/ui/format';

test.each([
  [612.4, toMemorySize, '612 MB'],
  [6349, toMemorySize, '6.2 GB'],
  [32768, toMemorySize, '32 GB'],
  [289.3, toStorageSize, '289 GB'],
  [1995, toStorageSize, '2 TB'],
  [0, toNetworkRate, '0 kbps'],
  [999.6, toNetworkRate, '1 Mbps'],
  [24100, toNetworkRate, '24.1 Mbps'],
  [2400000, toNetworkRate, '2.4 Gbps'],
  [5120, toDiskRate, '5.1 GB/s'],
])('formatReading(%d, %p) is "%s"', (reading, toQuantity, expected) => {
  expect(formatReading(reading, toQuantity)).toBe(expected);
});

test('formatPercent rounds to a whole number', () => {
  expect(formatPercent(33.6)).toBe('34%');
});

test('a null reading is a dash, not zero', () => {
  expect(formatPercent(null)).toBe('–');
});
