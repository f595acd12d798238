import { splitAtGaps } from '../../../../src/ui/charts/series';
import {
  buildHistorySeries,
  buildLiveSeries,
} from '../../../../src/ui/screens/details/buildSeries';

const toInstant = (seconds) => new Date(seconds * 1000).toISOString();

test.each([
  ['one empty 30 s bucket', 30, 60, 1],
  ['two empty 30 s buckets', 30, 90, 2],
  ['adjacent 5 min buckets', 300, 300, 1],
  ['one empty 5 min bucket', 300, 600, 2],
])('history with %s', (_, stepSec, distanceSec, expectedSegmentCount) => {
  const points = [0, distanceSec].map((seconds) => ({ at: toInstant(seconds), mean: 1, peak: 1 }));

  const series = buildHistorySeries({ from: toInstant(0), to: toInstant(900), stepSec, points });

  expect(splitAtGaps(series)).toHaveLength(expectedSegmentCount);
});

test('live CPU points are the snapshot’s samples, 5 s apart', () => {
  const snapshot = { at: toInstant(600), cpuHistory: [10, 20] };

  const { points } = buildLiveSeries([snapshot], 'cpu', new Date(600_000));

  expect(points.map(({ time, mean }) => [time, mean])).toEqual([
    [595_000, 10],
    [600_000, 20],
  ]);
});

test('live points leave out null readings and old snapshots', () => {
  const snapshots = [
    { at: toInstant(100), powerW: 5 },
    { at: toInstant(599), powerW: null },
    { at: toInstant(600), powerW: 7 },
  ];

  const { points } = buildLiveSeries(snapshots, 'power', new Date(600_000));

  expect(points.map(({ mean }) => mean)).toEqual([7]);
});
