import type { ComponentType } from 'react';

import type { Machine, Metric, TestType } from '../../../api/generated';
import type { Capabilities } from '../../../app/readings/useCapabilities';
import { formatCount } from '../../format';
import type { StackParams } from '../../navigation/routes';
import { CpuReadings } from './CpuReadings';
import { MemoryReadings } from './MemoryReadings';
import { NetworkReadings } from './NetworkReadings';
import { PowerReadings } from './PowerReadings';
import type { ReadingsProps } from './readingsProps';
import { StorageReadings } from './StorageReadings';

export interface DetailTopic {
  title: string;
  /** Follows the machine's name in the header. */
  describeHardware?(machine: Machine): string;
  /** The first metric is the default. */
  metrics: Metric[];
  Readings: ComponentType<ReadingsProps>;
  testType?: TestType;
}

export const DETAIL_TOPICS: Record<StackParams['Detail']['topic'], DetailTopic> = {
  cpu: {
    title: 'CPU',
    describeHardware: ({ chip, coreCount }) =>
      `${chip === 'apple' ? 'Apple silicon' : 'Intel'} · ${formatCount(coreCount, 'core')}`,
    metrics: ['cpu', 'gpu'],
    Readings: CpuReadings,
    testType: 'stress',
  },
  memory: { title: 'Memory', metrics: ['memory'], Readings: MemoryReadings },
  storage: {
    title: 'Storage',
    metrics: ['disk_read', 'disk_write', 'storage'],
    Readings: StorageReadings,
    testType: 'ssd',
  },
  network: {
    title: 'Network',
    metrics: ['net_down', 'net_up'],
    Readings: NetworkReadings,
    testType: 'speed',
  },
  power: { title: 'Power', metrics: ['battery', 'power'], Readings: PowerReadings },
};

const REQUIRED_CAPABILITIES: Partial<Record<Metric, keyof Capabilities>> = {
  gpu: 'hasGpu',
  battery: 'hasBattery',
  power: 'hasHelper',
};

export function listAvailableMetrics(topic: DetailTopic, capabilities: Capabilities): Metric[] {
  return topic.metrics.filter((metric) => {
    const capability = REQUIRED_CAPABILITIES[metric];
    return capability === undefined || capabilities[capability];
  });
}
