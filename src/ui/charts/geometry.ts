import type { ChartPoint } from './series';

/** Keeps the stroke and the end dot inside the SVG viewport. */
const PLOT_INSET = 4;

interface PlotBounds {
  width: number;
  height: number;
  from: number;
  to: number;
  maxValue: number;
}

export interface PlotScale {
  toX(time: number): number;
  toY(value: number): number;
  toTime(x: number): number;
}

function clampFraction(fraction: number): number {
  return Math.min(1, Math.max(0, fraction));
}

/** Maps times and values to coordinates and back. Input outside the bounds is clamped. */
export function createPlotScale({ width, height, from, to, maxValue }: PlotBounds): PlotScale {
  const innerWidth = width - 2 * PLOT_INSET;
  const innerHeight = height - 2 * PLOT_INSET;
  return {
    toX: (time) => PLOT_INSET + innerWidth * clampFraction((time - from) / (to - from)),
    toY: (value) => PLOT_INSET + innerHeight * (1 - clampFraction(value / maxValue)),
    toTime: (x) => from + (to - from) * clampFraction((x - PLOT_INSET) / innerWidth),
  };
}

function formatCoordinate(scale: PlotScale, time: number, value: number): string {
  return `${scale.toX(time).toFixed(1)},${scale.toY(value).toFixed(1)}`;
}

/**
 * SVG path data with one subpath for each segment. Each subpath repeats its first coordinate,
 * so that a round line cap draws a segment of one point as a dot.
 */
export function buildLinePath(segments: ChartPoint[][], scale: PlotScale): string {
  return segments
    .map((segment) => traceEdge(segment, scale, 'mean'))
    .map((coordinates) => `M${coordinates[0]}L${coordinates.join('L')}`)
    .join('');
}

type AreaEdge = 'baseline' | 'mean' | 'peak';

function traceEdge(segment: ChartPoint[], scale: PlotScale, edge: AreaEdge): string[] {
  return segment.map((point) =>
    formatCoordinate(scale, point.time, edge === 'baseline' ? 0 : point[edge]),
  );
}

/** SVG path data that fills each segment between `lowerEdge` and `upperEdge`. */
export function buildAreaPath(
  segments: ChartPoint[][],
  scale: PlotScale,
  lowerEdge: AreaEdge,
  upperEdge: AreaEdge,
): string {
  return segments
    .map((segment) => [
      ...traceEdge(segment, scale, upperEdge),
      ...traceEdge(segment, scale, lowerEdge).reverse(),
    ])
    .map((coordinates) => `M${coordinates.join('L')}Z`)
    .join('');
}

/** The smallest axis maximum at or above `peak` whose half is also a round number. */
export function roundUpAxisMaximum(peak: number): number {
  if (peak <= 1) return 1;
  const magnitude = 10 ** Math.floor(Math.log10(peak));
  const multiplier = [1, 2, 3, 4, 6, 8].find((candidate) => candidate * magnitude >= peak) ?? 10;
  return multiplier * magnitude;
}

/** Drops each item that would be drawn within `minSpacing` of an earlier item of `items`. */
export function dropOverlapping<Item extends { time: number }>(
  items: Item[],
  scale: PlotScale,
  minSpacing: number,
): Item[] {
  const keptItems: Item[] = [];
  for (const item of items) {
    const x = scale.toX(item.time);
    if (keptItems.every(({ time }) => Math.abs(scale.toX(time) - x) >= minSpacing)) {
      keptItems.push(item);
    }
  }
  return keptItems;
}
