import BatteryCharging from 'lucide-react-native/icons/battery-charging';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import BatteryMedium from 'lucide-react-native/icons/battery-medium';

import type { Battery } from '../../../api/generated';
import { useSnapshotValue } from '../../../app/readings/useSnapshotValue';
import { MeterBar } from '../../components/MeterBar';
import { formatPercent, toPercent } from '../../format';
import {
  describePowerSource,
  formatTimeLeft,
  isBatteryLow,
  NO_READING,
} from '../readings/readingLabels';
import { ReadingValue } from '../readings/ReadingValue';
import { Tile, TileCaption, type TileProps } from './Tile';

function getBatteryAppearance(battery: Battery | null) {
  if (!battery) return { icon: BatteryMedium, color: 'textMuted' } as const;
  if (isBatteryLow(battery)) return { icon: BatteryLow, color: 'warning' } as const;
  return { icon: battery.charging ? BatteryCharging : BatteryMedium, color: 'success' } as const;
}

function describeBattery(battery: Battery): string {
  const timeLeft = formatTimeLeft(battery);
  return timeLeft ? `${timeLeft} left` : describePowerSource(battery);
}

export function BatteryTile({ machineId }: TileProps) {
  const battery = useSnapshotValue(machineId, (snapshot) => snapshot.battery) ?? null;
  const { icon, color } = getBatteryAppearance(battery);
  const caption = battery ? describeBattery(battery) : NO_READING;
  return (
    <Tile
      title="Battery"
      icon={icon}
      color={color}
      summary={battery ? `${formatPercent(battery.pct)}, ${caption}` : caption}
      detail={{ machineId, topic: 'power', metric: 'battery' }}
    >
      <ReadingValue quantity={battery && toPercent(battery.pct)} />
      <MeterBar percent={battery?.pct ?? null} color={color} />
      <TileCaption text={caption} />
    </Tile>
  );
}
