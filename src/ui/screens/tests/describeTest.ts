import type { TestReport } from '../../../api/generated';
import {
  formatNumber,
  formatQuantity,
  MISSING_VALUE,
  toDiskRate,
  toNetworkRate,
  type Quantity,
} from '../../format';
import { TEMP_LEVELS } from '../readings/readingLabels';
import type { Stat } from '../readings/StatRow';
import { TEST_END_LABELS, TEST_PHASE_LABELS } from './testLabels';

interface Measurement {
  label: string;
  /** Null until it has been measured. */
  quantity: Quantity | null;
}

export function toSeconds(seconds: number): Quantity {
  return { value: String(seconds), unit: 's' };
}

const toMilliseconds = (ms: number): Quantity => ({ value: formatNumber(ms), unit: 'ms' });
const toLinkSpeed = (mbps: number) => toNetworkRate(mbps * 1000);

function buildMeasurement(
  label: string,
  value: number | null,
  convert: (value: number) => Quantity,
) {
  return { label, quantity: value === null ? null : convert(value) };
}

/** The measurements of a test by phase, with its main result first. */
function getMeasurements(test: TestReport) {
  const peakLevel = test.peakTempLevel && TEMP_LEVELS[test.peakTempLevel];
  return {
    download: buildMeasurement('Download', test.downMbps, toLinkSpeed),
    upload: buildMeasurement('Upload', test.upMbps, toLinkSpeed),
    ping: buildMeasurement('Ping', test.pingMs, toMilliseconds),
    read: buildMeasurement('Read', test.readMBs, toDiskRate),
    write: buildMeasurement('Write', test.writeMBs, toDiskRate),
    load: buildMeasurement('Duration', test.durationSec, toSeconds),
    peak: {
      label: 'Peak temperature',
      quantity: peakLevel && { value: peakLevel.label, unit: '' },
    },
  };
}

const MEASUREMENT_NAMES = {
  speed: ['download', 'upload', 'ping'],
  ssd: ['read', 'write'],
  stress: ['load', 'peak'],
} as const;

/** The measurement in progress, or the main result when no phase is running. */
export function getMainMeasurement(test: TestReport): Measurement {
  const phase = test.state === 'running' ? test.phase : null;
  return getMeasurements(test)[phase ?? MEASUREMENT_NAMES[test.type][0]];
}

export function listTestStats(test: TestReport): Stat[] {
  const measurements = getMeasurements(test);
  return MEASUREMENT_NAMES[test.type].map((name) => {
    const { label, quantity } = measurements[name];
    return { label, value: quantity ? formatQuantity(quantity) : MISSING_VALUE };
  });
}

export function describeTestState(test: TestReport): string {
  switch (test.state) {
    case 'queued':
      return 'Waiting';
    case 'sent':
      return 'Starting';
    case 'running':
      if (test.stopRequested) return 'Stopping';
      return test.phase ? TEST_PHASE_LABELS[test.phase] : 'Starting';
    case 'succeeded':
      return TEST_END_LABELS[test.endedBy ?? 'completed'];
    case 'failed':
      return test.failure === 'cancelled' ? 'Cancelled' : 'Failed';
    case 'expired':
      return 'Never started';
  }
}

/** One line for a list of reports. */
export function summarizeTest(test: TestReport): string {
  if (test.state !== 'succeeded') return describeTestState(test);
  if (test.type === 'stress') {
    const peak = test.peakTempLevel ? ` · reached ${TEMP_LEVELS[test.peakTempLevel].label}` : '';
    return `Ran for ${test.durationSec} s${peak}`;
  }
  return listTestStats(test)
    .slice(0, 2)
    .map(({ label, value }) => `${label} ${value}`)
    .join(' · ');
}
