import type { Metric } from '../../../api/generated';
import type { ChartRange } from '../../charts/timeTicks';
import { toDiskRate, toNetworkRate, toPercent, toWatts, type Quantity } from '../../format';
import type { ColorName } from '../../theme';

export interface MetricAppearance {
  label: string;
  color: ColorName;
  toQuantity: (value: number) => Quantity;
  /** When absent, the axis follows the peak. */
  maxValue?: number;
}

const PERCENT_SCALE = { toQuantity: toPercent, maxValue: 100 };

export const METRICS: Record<Metric, MetricAppearance> = {
  cpu: { label: 'CPU', color: 'cpu', ...PERCENT_SCALE },
  gpu: { label: 'GPU', color: 'cpu', ...PERCENT_SCALE },
  memory: { label: 'Memory used', color: 'memory', ...PERCENT_SCALE },
  storage: { label: 'Space used', color: 'storage', ...PERCENT_SCALE },
  disk_read: { label: 'Read', color: 'storage', toQuantity: toDiskRate },
  disk_write: { label: 'Write', color: 'storage', toQuantity: toDiskRate },
  net_down: { label: 'Download', color: 'network', toQuantity: toNetworkRate },
  net_up: { label: 'Upload', color: 'network', toQuantity: toNetworkRate },
  power: { label: 'Power draw', color: 'accent', toQuantity: toWatts },
  battery: { label: 'Battery', color: 'success', ...PERCENT_SCALE },
};

export const RANGE_OPTIONS: { value: ChartRange; label: string }[] = [
  { value: 'live', label: 'Live' },
  { value: 'hour', label: '1 h' },
  { value: 'day', label: '24 h' },
  { value: 'week', label: '7 d' },
  { value: 'month', label: '30 d' },
];

/** Completes "No readings …" and the summary for screen readers. */
export const RANGE_PHRASES: Record<ChartRange, string> = {
  live: 'right now',
  hour: 'in the last hour',
  day: 'in the last 24 hours',
  week: 'in the last 7 days',
  month: 'in the last 30 days',
};
