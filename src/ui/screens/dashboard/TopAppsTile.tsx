import LayoutGrid from 'lucide-react-native/icons/layout-grid';

import { useSnapshotValue } from '../../../app/readings/useSnapshotValue';
import { AppBars, describeAppBars, toMemoryBar } from '../readings/AppBars';
import { Tile, type TileProps } from './Tile';

export function TopAppsTile({ machineId }: TileProps) {
  const apps = useSnapshotValue(machineId, ({ topApps }) => topApps)?.map(toMemoryBar) ?? [];
  return (
    <Tile
      isWide
      title="Top apps"
      icon={LayoutGrid}
      color="memory"
      summary={describeAppBars(apps)}
      detail={{ machineId, topic: 'memory' }}
    >
      <AppBars apps={apps} color="memory" />
    </Tile>
  );
}
