import BatteryCharging from 'lucide-react-native/icons/battery-charging';
import BatteryFull from 'lucide-react-native/icons/battery-full';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import Camera from 'lucide-react-native/icons/camera';
import Eye from 'lucide-react-native/icons/eye';
import Play from 'lucide-react-native/icons/play';
import { View } from 'react-native';

import type { MachineSummary, Permissions } from '../../../api/generated';
import { Pill } from '../../components/Pill';
import { formatPercent } from '../../format';

const LOW_BATTERY_PCT = 20;
const FULL_BATTERY_PCT = 80;

export function getBatteryAppearance(percent: number, isCharging: boolean) {
  if (isCharging) return { icon: BatteryCharging, color: 'success' } as const;
  if (percent <= LOW_BATTERY_PCT) return { icon: BatteryLow, color: 'warning' } as const;
  const icon = percent >= FULL_BATTERY_PCT ? BatteryFull : BatteryMedium;
  return { icon, color: 'textMuted' } as const;
}

export function BatteryPill({ summary: { batteryPct, charging } }: { summary: MachineSummary }) {
  if (batteryPct === null) return null;
  const label = formatPercent(batteryPct);
  return (
    <View accessible accessibilityLabel={`Battery ${label}${charging ? ', charging' : ''}`}>
      <Pill label={label} {...getBatteryAppearance(batteryPct, charging)} />
    </View>
  );
}

/** Names the strongest permission of a guest. */
export function GuestPill({ permissions }: { permissions: Permissions }) {
  if (permissions.canRun) return <Pill icon={Play} label="Can run" />;
  if (permissions.canPhoto) return <Pill icon={Camera} label="Photos" />;
  return <Pill icon={Eye} label="View only" />;
}
