import {
  buildAreaPath,
  buildLinePath,
  createPlotScale,
  dropOverlapping,
  roundUpAxisMaximum,
} from '../../../src/ui/charts/geometry';

const scale = createPlotScale({ width: 108, height: 108, from: 0, to: 100, maxValue: 100 });
const first = { time: 0, mean: 0, peak: 10 };
const second = { time: 50, mean: 50, peak: 100 };

test('toTime inverts toX', () => {
  expect(scale.toTime(scale.toX(25))).toBe(25);
});

test('toTime clamps a drag past the edge', () => {
  expect(scale.toTime(500)).toBe(100);
});

test('buildLinePath does not join segments', () => {
  expect(buildLinePath([[first], [second]], scale)).toBe(
    'M4.0,104.0L4.0,104.0M54.0,54.0L54.0,54.0',
  );
});

test('buildAreaPath encloses the band between mean and peak', () => {
  const path = buildAreaPath([[first, second]], scale, 'mean', 'peak');

  expect(path).toBe('M4.0,94.0L54.0,4.0L54.0,54.0L4.0,104.0Z');
});

test.each([
  [0, 1],
  [7, 8],
  [24100, 30000],
  [81, 100],
  [100, 100],
])('roundUpAxisMaximum(%d) is %d', (peak, expected) => {
  expect(roundUpAxisMaximum(peak)).toBe(expected);
});

test('dropOverlapping keeps the first of two items that are too close', () => {
  const items = [{ time: 50 }, { time: 45 }, { time: 10 }];

  expect(dropOverlapping(items, scale, 20)).toEqual([{ time: 50 }, { time: 10 }]);
});
