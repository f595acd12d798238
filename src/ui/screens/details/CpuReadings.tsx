import type { AppCpu } from '../../../api/generated';
import { Card } from '../../components/Card';
import { ValueRow } from '../../components/rows/ValueRow';
import { SectionTitle } from '../../components/SectionTitle';
import { formatNumber, formatReading, toCelsius } from '../../format';
import { space } from '../../theme';
import type { AppBar } from '../readings/AppBars';
import { describeTempLevelRank, NO_READING, TEMP_LEVELS } from '../readings/readingLabels';
import { TemperatureMeter } from '../readings/TemperatureMeter';
import { AppsSection } from './AppsSection';
import { CoreBars } from './CoreBars';
import type { ReadingsProps } from './readingsProps';

function toCpuBar({ name, cpuPct }: AppCpu): AppBar {
  return { name, amount: cpuPct, amountText: `${formatNumber(cpuPct)}%` };
}

export function CpuReadings({ machine, snapshot }: ReadingsProps) {
  const { corePcts, topCpuApps, tempLevel, tempC } = snapshot;
  const rankText = tempLevel ? describeTempLevelRank(tempLevel) : '';
  return (
    <>
      <SectionTitle title="Per core" />
      <CoreBars corePcts={corePcts} />
      <AppsSection title="Busiest apps" apps={topCpuApps.map(toCpuBar)} color="cpu" />
      <SectionTitle title="Temperature" />
      <Card style={{ paddingTop: space.xs }}>
        <ValueRow
          label={tempLevel ? TEMP_LEVELS[tempLevel].label : NO_READING}
          value={machine.helperInstalled ? formatReading(tempC, toCelsius) : rankText}
        />
        <TemperatureMeter level={tempLevel} />
      </Card>
    </>
  );
}
