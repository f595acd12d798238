import Zap from 'lucide-react-native/icons/zap';

import { useSnapshotValue } from '../../../app/readings/useSnapshotValue';
import { formatQuantity, toWatts } from '../../format';
import { NO_READING } from '../readings/readingLabels';
import { ReadingValue } from '../readings/ReadingValue';
import { Tile, TileCaption, type TileProps } from './Tile';

export function PowerTile({ machineId }: TileProps) {
  const quantity = useSnapshotValue(machineId, ({ powerW }) =>
    powerW === null ? null : toWatts(powerW),
  );
  return (
    <Tile
      title="Power"
      icon={Zap}
      color="accent"
      summary={quantity ? formatQuantity(quantity) : NO_READING}
      detail={{ machineId, topic: 'power', metric: 'power' }}
    >
      <ReadingValue quantity={quantity ?? null} />
      <TileCaption text={quantity ? 'Whole computer' : NO_READING} />
    </Tile>
  );
}
