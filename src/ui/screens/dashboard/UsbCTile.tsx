import Usb from 'lucide-react-native/icons/usb';

import { getPercentage } from '../../../app/readings/metrics';
import { useSnapshotValue } from '../../../app/readings/useSnapshotValue';
import { MeterBar } from '../../components/MeterBar';
import { formatReading, toVolts, toWatts } from '../../format';
import { ReadingValue } from '../readings/ReadingValue';
import { Tile, TileCaption, type TileProps } from './Tile';

export function UsbCTile({ machineId }: TileProps) {
  const usbc = useSnapshotValue(machineId, (snapshot) => snapshot.usbc);
  const caption = usbc ? `at ${formatReading(usbc.volts, toVolts)}` : 'No charger';
  return (
    <Tile
      title="USB-C"
      icon={Usb}
      color={usbc ? 'accent' : 'textMuted'}
      summary={usbc ? `${formatReading(usbc.watts, toWatts)} ${caption}` : caption}
      detail={{ machineId, topic: 'power' }}
    >
      <ReadingValue quantity={usbc ? toWatts(usbc.watts) : null} />
      <MeterBar percent={usbc ? getPercentage(usbc.watts, usbc.maxWatts) : null} color="accent" />
      <TileCaption text={caption} />
    </Tile>
  );
}
