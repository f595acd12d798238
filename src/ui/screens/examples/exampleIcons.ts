import type { LucideIcon } from 'lucide-react-native';
import Activity from 'lucide-react-native/icons/activity';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Coffee from 'lucide-react-native/icons/coffee';
import FolderDown from 'lucide-react-native/icons/folder-down';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Lock from 'lucide-react-native/icons/lock';
import MonitorOff from 'lucide-react-native/icons/monitor-off';
import Moon from 'lucide-react-native/icons/moon';
import Radio from 'lucide-react-native/icons/radio';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Router from 'lucide-react-native/icons/router';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';

import type { Example } from '../../../api/generated';
import { EXAMPLE_CATEGORIES } from './exampleLabels';

const ICONS_BY_EXAMPLE_ID: Record<string, LucideIcon> = {
  'internet-radio': Radio,
  'pause-music': CirclePause,
  mute: VolumeX,
  unmute: Volume2,
  'lock-screen': Lock,
  'toggle-dark-mode': SunMoon,
  'sleep-display': MonitorOff,
  'keep-awake': Coffee,
  'sleep-blockers': Moon,
  'large-downloads': FolderDown,
  'busiest-apps': Activity,
  'backup-status': HardDrive,
  'software-updates': RefreshCw,
  'check-router': Router,
};

/** An example that is newer than the app gets the icon of its category. */
export function getExampleIcon({ id, category }: Example): LucideIcon {
  return ICONS_BY_EXAMPLE_ID[id] ?? EXAMPLE_CATEGORIES[category].icon;
}
