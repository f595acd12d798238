import type { AppCpu } from '../../../api/generated';
import { RowGroup } from '../../components/RowGroup';
import { ValueRow } from '../../components/rows/ValueRow';
import { SectionTitle } from '../../components/SectionTitle';
import { formatNumber, formatReading, toCelsius } from '../../format';
import type { AppBar } from '../readings/AppBars';
import { NO_READING, TEMP_LEVELS } from '../readings/readingLabels';
import { AppsSection } from './AppsSection';
import { CoreBars } from './CoreBars';
import type { ReadingsProps } from './readingsProps';

function toCpuBar({ name, cpuPct }: AppCpu): AppBar {
  return { name, amount: cpuPct, amountText: `${formatNumber(cpuPct)}%` };
}

export function CpuReadings({ machine, snapshot }: ReadingsProps) {
  const { corePcts, topCpuApps, tempLevel, tempC } = snapshot;
  return (
    <>
      <SectionTitle title="Per core" />
      <CoreBars corePcts={corePcts} />
      <AppsSection title="Busiest apps" apps={topCpuApps.map(toCpuBar)} color="cpu" />
      <SectionTitle title="Temperature" />
      <RowGroup>
        <ValueRow label="Level" value={tempLevel ? TEMP_LEVELS[tempLevel].label : NO_READING} />
        {machine.helperInstalled && (
          <ValueRow label="Sensor" value={formatReading(tempC, toCelsius)} />
        )}
      </RowGroup>
    </>
  );
}
