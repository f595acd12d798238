import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { StyleSheet, View } from 'react-native';

import { useSnapshotValue } from '../../../app/readings/useSnapshotValue';
import { Icon } from '../../components/Icon';
import { useControlScale } from '../../components/useControlScale';
import { formatReading, toNetworkRate } from '../../format';
import { typography } from '../../theme';
import { NO_READING } from '../readings/readingLabels';
import { ReadingValue } from '../readings/ReadingValue';
import { Tile, TileCaption, type TileProps } from './Tile';

export function NetworkTile({ machineId }: TileProps) {
  const downKbps = useSnapshotValue(machineId, ({ netDownKbps }) => netDownKbps) ?? null;
  const upKbps = useSnapshotValue(machineId, ({ netUpKbps }) => netUpKbps) ?? null;
  const fontScale = useControlScale();
  const downText = formatReading(downKbps, toNetworkRate);
  const upText = formatReading(upKbps, toNetworkRate);

  return (
    <Tile
      title="Network"
      icon={ArrowDownUp}
      color="network"
      summary={downKbps === null ? NO_READING : `${downText} down, ${upText} up`}
      detail={{ machineId, topic: 'network' }}
    >
      <View style={styles.download}>
        <View style={[styles.arrow, { height: typography.reading.lineHeight * fontScale }]}>
          <Icon icon={ArrowDown} size={17} />
        </View>
        <View style={styles.value}>
          <ReadingValue quantity={downKbps === null ? null : toNetworkRate(downKbps)} />
        </View>
      </View>
      <TileCaption icon={ArrowUp} text={upKbps === null ? NO_READING : upText} />
    </Tile>
  );
}

const styles = StyleSheet.create({
  download: { flexDirection: 'row', marginLeft: -3 },
  // As high as the figure, so that it stays beside it when the unit wraps.
  arrow: { justifyContent: 'center' },
  value: { flex: 1 },
});
