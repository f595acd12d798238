import Clock from 'lucide-react-native/icons/clock';

import { getBootTime } from '../../../app/readings/metrics';
import { useSnapshotValue } from '../../../app/readings/useSnapshotValue';
import { formatDate, formatUptime } from '../../format';
import { NO_READING } from '../readings/readingLabels';
import { ReadingValue } from '../readings/ReadingValue';
import { Tile, TileCaption, type TileProps } from './Tile';

/** Sets the first figure of "12 d 4 h" apart from the rest. */
function splitFirstFigure(text: string) {
  const [value = '', ...rest] = text.split(' ');
  return { value, unit: rest.join(' ') };
}

export function UptimeTile({ machineId }: TileProps) {
  const uptime = useSnapshotValue(machineId, ({ at, uptimeSec }) =>
    uptimeSec === null
      ? null
      : {
          text: formatUptime(uptimeSec),
          caption: `Since ${formatDate(getBootTime(at, uptimeSec), at)}`,
        },
  );
  return (
    <Tile
      title="Uptime"
      icon={Clock}
      color="textMuted"
      summary={uptime?.text ?? NO_READING}
      detail={{ machineId, topic: 'power' }}
    >
      <ReadingValue quantity={uptime ? splitFirstFigure(uptime.text) : null} />
      <TileCaption text={uptime?.caption ?? NO_READING} />
    </Tile>
  );
}
