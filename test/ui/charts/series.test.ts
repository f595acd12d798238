import { findNearest, splitAtGaps, summarizePoints } from '../../../src/ui/charts/series';

const points = [
  { time: 0, mean: 10, peak: 20 },
  { time: 60, mean: 20, peak: 90 },
  { time: 300, mean: 30, peak: 40 },
];

test('splitAtGaps starts a segment after a gap longer than maxGapMs', () => {
  const segments = splitAtGaps({ from: 0, to: 300, maxGapMs: 60, points });

  expect(segments.map((segment) => segment.map(({ time }) => time))).toEqual([[0, 60], [300]]);
});

test('findNearest returns the closest item', () => {
  expect(findNearest(points, 40, 60)).toBe(points[1]);
});

test('findNearest returns undefined inside a gap', () => {
  expect(findNearest(points, 180, 60)).toBeUndefined();
});

test('summarizePoints averages the means and takes the highest peak', () => {
  expect(summarizePoints(points)).toEqual({ average: 20, peak: 90 });
});

test('summarizePoints returns null values without points', () => {
  expect(summarizePoints([])).toEqual({ average: null, peak: null });
});
