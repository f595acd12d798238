import type { Metric } from '../../../api/generated';
import { splitAtGaps, summarizePoints, type ChartSeries } from '../../charts/series';
import type { ChartSelection } from '../../charts/TimeChart';
import type { ChartRange } from '../../charts/timeTicks';
import {
  formatClockWithSeconds,
  formatCount,
  formatDayAndClock,
  formatReading,
} from '../../format';
import { METRICS, RANGE_PHRASES } from './metricLabels';

interface Chart {
  metric: Metric;
  range: ChartRange;
  series: ChartSeries;
  is24Hour: boolean;
}

/** The caption under the selected value. */
export function describeSelection(
  { metric, range, series, is24Hour }: Chart,
  { time, point }: ChartSelection,
): string {
  const timeText =
    range === 'live'
      ? formatClockWithSeconds(time, is24Hour)
      : formatDayAndClock(time, series.to, is24Hour);
  if (!point) return `${timeText} · no readings`;
  if (point.peak === point.mean) return timeText;
  return `${timeText} · peak ${formatReading(point.peak, METRICS[metric].toQuantity)}`;
}

/** The chart in words, for screen readers. */
export function summarizeChart(
  { metric, range, series, is24Hour }: Chart,
  runCount: number,
): string {
  const { label, toQuantity } = METRICS[metric];
  const { average, peak } = summarizePoints(series.points);
  const peakPoint = series.points.find((point) => point.peak === peak);
  const subject = `${label} chart ${RANGE_PHRASES[range]}`;
  if (!peakPoint) return `${subject}: no readings`;

  const gapCount = splitAtGaps(series).length - 1;
  const facts = [
    `average ${formatReading(average, toQuantity)}`,
    `peak ${formatReading(peak, toQuantity)} ${formatDayAndClock(peakPoint.time, series.to, is24Hour)}`,
    gapCount > 0 && formatCount(gapCount, 'gap'),
    runCount > 0 && formatCount(runCount, 'script run'),
  ];
  return `${subject}: ${facts.filter(Boolean).join(', ')}`;
}
