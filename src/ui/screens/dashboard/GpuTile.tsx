import Gpu from 'lucide-react-native/icons/gpu';

import { useSnapshotValue } from '../../../app/readings/useSnapshotValue';
import { MeterBar } from '../../components/MeterBar';
import { formatPercent, toPercent } from '../../format';
import { ReadingValue } from '../readings/ReadingValue';
import { Tile, type TileProps } from './Tile';

export function GpuTile({ machineId }: TileProps) {
  const gpuPct = useSnapshotValue(machineId, (snapshot) => snapshot.gpuPct) ?? null;
  if (gpuPct === null) return null;
  return (
    <Tile
      title="GPU"
      icon={Gpu}
      color="cpu"
      summary={formatPercent(gpuPct)}
      detail={{ machineId, topic: 'cpu', metric: 'gpu' }}
    >
      <ReadingValue quantity={toPercent(gpuPct)} />
      <MeterBar percent={gpuPct} color="cpu" />
    </Tile>
  );
}
