import type { LucideIcon } from 'lucide-react-native';
import Flame from 'lucide-react-native/icons/flame';
import Gauge from 'lucide-react-native/icons/gauge';
import HardDrive from 'lucide-react-native/icons/hard-drive';

import type { TestEnd, TestPhase, TestType } from '../../../api/generated';
import type { ColorName } from '../../theme';

interface TestAppearance {
  label: string;
  icon: LucideIcon;
  color: ColorName;
  /** What the test measures. */
  method: string;
}

export const TEST_TYPE_ORDER: TestType[] = ['speed', 'ssd', 'stress'];

export const TEST_TYPES: Record<TestType, TestAppearance> = {
  speed: {
    label: 'Speed test',
    icon: Gauge,
    color: 'network',
    method: 'Measured between the computer and your server.',
  },
  ssd: {
    label: 'SSD test',
    icon: HardDrive,
    color: 'storage',
    method: 'Writes a temporary file, reads it back from the disk, and removes it.',
  },
  stress: {
    label: 'Stress test',
    icon: Flame,
    color: 'warning',
    method: 'Runs all cores at 100%. It ends early at a critical temperature.',
  },
};

export const TEST_PHASE_LABELS: Record<TestPhase, string> = {
  ping: 'Measuring ping',
  download: 'Downloading',
  upload: 'Uploading',
  write: 'Writing',
  read: 'Reading',
  load: 'All cores at 100%',
};

export const TEST_END_LABELS: Record<TestEnd, string> = {
  completed: 'Finished',
  stopped: 'Stopped early',
  overheated: 'Stopped: too hot',
};
