import MemoryStick from 'lucide-react-native/icons/memory-stick';

import { readMetric } from '../../../app/readings/metrics';
import { useSnapshotValue } from '../../../app/readings/useSnapshotValue';
import { MeterBar } from '../../components/MeterBar';
import { formatNumber, formatQuantity } from '../../format';
import { MEMORY_PRESSURES, NO_READING } from '../readings/readingLabels';
import { ReadingValue } from '../readings/ReadingValue';
import { Tile, TileCaption, type TileProps } from './Tile';

export function MemoryTile({ machineId }: TileProps) {
  const memory = useSnapshotValue(machineId, (snapshot) => ({
    usedGb: snapshot.memUsedGb,
    totalGb: snapshot.memTotalGb,
    usedPct: readMetric(snapshot, 'memory'),
    pressure: snapshot.memPressure && MEMORY_PRESSURES[snapshot.memPressure],
  }));
  if (!memory) return null;

  const { usedGb, totalGb, usedPct, pressure } = memory;
  const unit = totalGb === null ? 'GB' : `of ${formatNumber(totalGb)} GB`;
  const quantity = usedGb === null ? null : { value: formatNumber(usedGb), unit };
  const caption = `Pressure ${pressure?.label.toLowerCase() ?? 'unknown'}`;
  return (
    <Tile
      title="Memory"
      icon={MemoryStick}
      color="memory"
      summary={`${quantity ? formatQuantity(quantity) : NO_READING}, ${caption}`}
      detail={{ machineId, topic: 'memory' }}
    >
      <ReadingValue quantity={quantity} />
      <MeterBar percent={usedPct} color="memory" />
      <TileCaption text={caption} dotColor={pressure?.color} />
    </Tile>
  );
}
