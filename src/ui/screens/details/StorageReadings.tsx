import { StyleSheet, View } from 'react-native';

import type { Volume } from '../../../api/generated';
import { getUsedPercentage } from '../../../app/readings/metrics';
import { Card } from '../../components/Card';
import { MeterBar } from '../../components/MeterBar';
import { RowGroup } from '../../components/RowGroup';
import { ValueRow } from '../../components/rows/ValueRow';
import { SectionTitle } from '../../components/SectionTitle';
import { Text } from '../../components/Text';
import { formatPercent, formatReading, toDiskRate, toStorageSize } from '../../format';
import { space } from '../../theme';
import { getStorageColor, NO_READING } from '../readings/readingLabels';
import type { ReadingsProps } from './readingsProps';

export function StorageReadings({ snapshot }: ReadingsProps) {
  const { volumes, diskReadMBs, diskWriteMBs } = snapshot;
  return (
    <>
      <SectionTitle title="Volumes" />
      <Card style={styles.volumes}>
        {volumes.length === 0 && <Text color="textMuted">{NO_READING}</Text>}
        {volumes.map((volume, index) => (
          <VolumeUsage key={index} volume={volume} />
        ))}
      </Card>
      <SectionTitle title="Disk activity" />
      <RowGroup>
        <ValueRow label="Reading" value={formatReading(diskReadMBs, toDiskRate)} />
        <ValueRow label="Writing" value={formatReading(diskWriteMBs, toDiskRate)} />
      </RowGroup>
    </>
  );
}

function VolumeUsage({ volume: { name, freeGb, totalGb } }: { volume: Volume }) {
  const usedPct = getUsedPercentage(freeGb, totalGb);
  return (
    <View accessible style={styles.volume}>
      <View style={styles.titleRow}>
        <Text weight="medium" numberOfLines={1} style={styles.name}>
          {name}
        </Text>
        <Text color="textMuted" tabular>
          {formatPercent(usedPct)} used
        </Text>
      </View>
      <MeterBar percent={usedPct} color={getStorageColor(usedPct)} />
      <Text variant="caption" color="textMuted" tabular>
        {formatReading(freeGb, toStorageSize)} free of {formatReading(totalGb, toStorageSize)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  volumes: { gap: space.lg },
  volume: { gap: space.xs + 2 },
  titleRow: { flexDirection: 'row', gap: space.md },
  name: { flex: 1 },
});
