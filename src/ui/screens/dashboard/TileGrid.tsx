import { StyleSheet, View } from 'react-native';

import { useCapabilities } from '../../../app/readings/useCapabilities';
import { Card } from '../../components/Card';
import { Skeleton } from '../../components/Skeleton';
import { space } from '../../theme';
import { CurrentReadings } from '../readings/CurrentReadings';
import { BatteryTile } from './BatteryTile';
import { CpuTile } from './CpuTile';
import { GpuTile } from './GpuTile';
import { MemoryTile } from './MemoryTile';
import { NetworkTile } from './NetworkTile';
import { PowerTile } from './PowerTile';
import { StorageTile } from './StorageTile';
import { TemperatureTile } from './TemperatureTile';
import { tileStyles, type TileProps } from './Tile';
import { TopAppsTile } from './TopAppsTile';
import { UptimeTile } from './UptimeTile';
import { UsbCTile } from './UsbCTile';

/** Each tile selects its own readings, so a snapshot renders only the tiles that it changes. */
export function TileGrid({ machineId }: TileProps) {
  const { hasGpu, hasBattery, hasHelper } = useCapabilities(machineId);
  return (
    <CurrentReadings machineId={machineId} style={tileStyles.grid}>
      <CpuTile machineId={machineId} />
      <MemoryTile machineId={machineId} />
      <TemperatureTile machineId={machineId} />
      <StorageTile machineId={machineId} />
      <NetworkTile machineId={machineId} />
      {hasBattery && <BatteryTile machineId={machineId} />}
      {hasBattery && <UsbCTile machineId={machineId} />}
      <TopAppsTile machineId={machineId} />
      {hasGpu && <GpuTile machineId={machineId} />}
      {hasHelper && <PowerTile machineId={machineId} />}
      <UptimeTile machineId={machineId} />
    </CurrentReadings>
  );
}

const SKELETON_TILE_IS_WIDE = [true, false, false, false, false, true];

export function TileGridSkeleton() {
  return (
    <View accessible accessibilityLabel="Loading" aria-busy style={tileStyles.grid}>
      {SKELETON_TILE_IS_WIDE.map((isWide, index) => (
        <Card key={index} style={[tileStyles.tile, isWide && tileStyles.wide, styles.skeleton]}>
          <Skeleton width={72} height={14} />
          <Skeleton width={104} height={28} />
          <Skeleton height={12} />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: space.lg },
});
