import Cpu from 'lucide-react-native/icons/cpu';
import { StyleSheet, View } from 'react-native';

import { CPU_HISTORY_LENGTH } from '../../../app/readings/metrics';
import { useSnapshotValue } from '../../../app/readings/useSnapshotValue';
import { Sparkline } from '../../charts/Sparkline';
import { formatPercent, toPercent } from '../../format';
import { space } from '../../theme';
import { NO_READING } from '../readings/readingLabels';
import { ReadingValue } from '../readings/ReadingValue';
import { Tile, TileCaption, type TileProps } from './Tile';

export function CpuTile({ machineId }: TileProps) {
  const cpuPct = useSnapshotValue(machineId, (snapshot) => snapshot.cpuPct) ?? null;
  const history = useSnapshotValue(machineId, (snapshot) => snapshot.cpuHistory) ?? [];
  const caption =
    cpuPct === null ? NO_READING : `Peak ${formatPercent(Math.max(cpuPct, ...history))}`;

  return (
    <Tile
      isWide
      title="CPU"
      icon={Cpu}
      color="cpu"
      note="Last 5 min"
      summary={cpuPct === null ? caption : `${formatPercent(cpuPct)}, ${caption}`}
      detail={{ machineId, topic: 'cpu' }}
    >
      <View style={styles.row}>
        <View style={styles.figures}>
          <ReadingValue quantity={cpuPct === null ? null : toPercent(cpuPct)} variant="title" />
          <TileCaption text={caption} />
        </View>
        <View style={styles.sparkline}>
          <Sparkline percents={history} capacity={CPU_HISTORY_LENGTH} color="cpu" />
        </View>
      </View>
    </Tile>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm },
  figures: { width: '30%' },
  sparkline: { flex: 1, justifyContent: 'flex-end' },
});
