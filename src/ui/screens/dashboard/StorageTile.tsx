import Database from 'lucide-react-native/icons/database';

import { readMetric } from '../../../app/readings/metrics';
import { useSnapshotValue } from '../../../app/readings/useSnapshotValue';
import { MeterBar } from '../../components/MeterBar';
import { formatQuantity, formatReading, toStorageSize } from '../../format';
import { getStorageColor, NO_READING } from '../readings/readingLabels';
import { ReadingValue } from '../readings/ReadingValue';
import { Tile, TileCaption, type TileProps } from './Tile';

export function StorageTile({ machineId }: TileProps) {
  const storage = useSnapshotValue(machineId, (snapshot) => ({
    freeGb: snapshot.storageFreeGb,
    totalGb: snapshot.storageTotalGb,
    usedPct: readMetric(snapshot, 'storage'),
  }));
  if (!storage) return null;

  const { freeGb, totalGb, usedPct } = storage;
  const free = freeGb === null ? null : toStorageSize(freeGb);
  const quantity = free && { value: free.value, unit: `${free.unit} free` };
  const caption = quantity ? `of ${formatReading(totalGb, toStorageSize)}` : NO_READING;
  return (
    <Tile
      title="Storage"
      icon={Database}
      color="storage"
      summary={quantity ? `${formatQuantity(quantity)} ${caption}` : caption}
      detail={{ machineId, topic: 'storage' }}
    >
      <ReadingValue quantity={quantity} />
      <MeterBar percent={usedPct} color={getStorageColor(usedPct)} />
      <TileCaption text={caption} />
    </Tile>
  );
}
