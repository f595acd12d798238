/** One bucket of a metric. `time` is in epoch milliseconds. */
export interface ChartPoint {
  time: number;
  mean: number;
  peak: number;
}

export interface ChartSeries {
  from: number;
  to: number;
  /** Points further apart than this are not joined by a line. */
  maxGapMs: number;
  /** Oldest first. */
  points: ChartPoint[];
}

/** Splits the points into segments without a gap. */
export function splitAtGaps({ points, maxGapMs }: ChartSeries): ChartPoint[][] {
  const segments: ChartPoint[][] = [];
  let segment: ChartPoint[] = [];
  for (const point of points) {
    const previous = segment.at(-1);
    if (!previous || point.time - previous.time > maxGapMs) {
      segment = [];
      segments.push(segment);
    }
    segment.push(point);
  }
  return segments;
}

/** The item nearest to `time`, or undefined when none is within `toleranceMs`. */
export function findNearest<Item extends { time: number }>(
  items: Item[],
  time: number,
  toleranceMs: number,
): Item | undefined {
  let nearest: Item | undefined;
  let nearestDistanceMs = toleranceMs;
  for (const item of items) {
    const distanceMs = Math.abs(item.time - time);
    if (distanceMs <= nearestDistanceMs) {
      nearest = item;
      nearestDistanceMs = distanceMs;
    }
  }
  return nearest;
}

/** The mean of the means and the highest peak. Both are null when `points` is empty. */
export function summarizePoints(points: ChartPoint[]) {
  if (points.length === 0) return { average: null, peak: null };
  return {
    average: points.reduce((sum, point) => sum + point.mean, 0) / points.length,
    peak: Math.max(...points.map((point) => point.peak)),
  };
}

/** Turns evenly spaced samples, of which the last was taken at `lastTime`, into points. */
export function buildSampledPoints(
  samples: number[],
  lastTime: number,
  stepMs: number,
): ChartPoint[] {
  return samples.map((value, index) => ({
    time: lastTime - (samples.length - 1 - index) * stepMs,
    mean: value,
    peak: value,
  }));
}
