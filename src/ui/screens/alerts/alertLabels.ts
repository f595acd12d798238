import type { LucideIcon } from 'lucide-react-native';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import BatteryWarning from 'lucide-react-native/icons/battery-warning';
import CircleX from 'lucide-react-native/icons/circle-x';
import Cpu from 'lucide-react-native/icons/cpu';
import Database from 'lucide-react-native/icons/database';
import Globe from 'lucide-react-native/icons/globe';
import MemoryStick from 'lucide-react-native/icons/memory-stick';
import MonitorOff from 'lucide-react-native/icons/monitor-off';

import type { AlertType } from '../../../api/generated';
import type { ColorName } from '../../theme';

interface AlertAppearance {
  label: string;
  /** When the alert fires. */
  condition: string;
  icon: LucideIcon;
  color: ColorName;
}

export const ALERT_TYPES: Record<AlertType, AlertAppearance> = {
  ip_changed: {
    label: 'IP address changed',
    condition: 'A machine gets a new public address',
    icon: Globe,
    color: 'accent',
  },
  cpu_high: {
    label: 'High CPU load',
    condition: 'Load stays high for a minute',
    icon: Cpu,
    color: 'cpu',
  },
  memory_high: {
    label: 'Memory pressure',
    condition: 'Pressure becomes critical',
    icon: MemoryStick,
    color: 'memory',
  },
  low_battery: {
    label: 'Low battery',
    condition: 'A laptop is at 20% and not charging',
    icon: BatteryLow,
    color: 'warning',
  },
  battery_drain: {
    label: 'Battery draining',
    condition: 'A laptop loses over 25% an hour',
    icon: BatteryWarning,
    color: 'warning',
  },
  machine_offline: {
    label: 'Machine offline',
    condition: 'And again when it is back online',
    icon: MonitorOff,
    color: 'danger',
  },
  script_failed: {
    label: 'Script failed',
    condition: 'An automatic run fails or is missed',
    icon: CircleX,
    color: 'danger',
  },
  storage_low: {
    label: 'Storage nearly full',
    condition: 'The startup disk has little space left',
    icon: Database,
    color: 'storage',
  },
};
