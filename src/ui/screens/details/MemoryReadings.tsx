import { RowGroup } from '../../components/RowGroup';
import { ValueRow } from '../../components/rows/ValueRow';
import { SectionTitle } from '../../components/SectionTitle';
import { formatReading, toMemorySize } from '../../format';
import { toMemoryBar } from '../readings/AppBars';
import { MEMORY_PRESSURES, NO_READING } from '../readings/readingLabels';
import { AppsSection } from './AppsSection';
import type { ReadingsProps } from './readingsProps';

const MEGABYTES_PER_GIGABYTE = 1024;

function formatGigabytes(gigabytes: number | null): string {
  return formatReading(gigabytes, (value) => toMemorySize(value * MEGABYTES_PER_GIGABYTE));
}

export function MemoryReadings({ snapshot }: ReadingsProps) {
  const { memUsedGb, memTotalGb, swapUsedGb, memPressure, topApps } = snapshot;
  const pressure = memPressure && MEMORY_PRESSURES[memPressure];
  const availableGb = memUsedGb === null || memTotalGb === null ? null : memTotalGb - memUsedGb;
  return (
    <>
      <SectionTitle title="Usage" />
      <RowGroup>
        <ValueRow
          label="Pressure"
          description={pressure?.explanation}
          value={pressure?.label ?? NO_READING}
        />
        <ValueRow label="Used" value={formatGigabytes(memUsedGb)} />
        <ValueRow label="Available" value={formatGigabytes(availableGb)} />
        <ValueRow label="Swap" value={formatGigabytes(swapUsedGb)} />
      </RowGroup>
      <AppsSection title="Top apps" apps={topApps.map(toMemoryBar)} color="memory" />
    </>
  );
}
