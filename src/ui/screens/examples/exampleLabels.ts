import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FileText from 'lucide-react-native/icons/file-text';
import Focus from 'lucide-react-native/icons/focus';
import Globe from 'lucide-react-native/icons/globe';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Music from 'lucide-react-native/icons/music';
import Power from 'lucide-react-native/icons/power';

import type { ExampleCategory } from '../../../api/generated';
import type { InstallStatus } from '../../../app/examples/useInstallStatus';
import { COMMAND_EXPIRY_MINUTES } from '../../../app/runs/runState';
import type { ColorName } from '../../theme';

export const EXAMPLE_CATEGORIES: Record<
  ExampleCategory,
  { label: string; icon: LucideIcon; color: ColorName }
> = {
  music: { label: 'Music', icon: Music, color: 'memory' },
  focus: { label: 'Focus', icon: Focus, color: 'storage' },
  power: { label: 'Power', icon: Power, color: 'accent' },
  reports: { label: 'Reports', icon: FileText, color: 'cpu' },
  network: { label: 'Network', icon: Globe, color: 'network' },
};

interface InstallText {
  pill: { label: string; color: ColorName; icon?: LucideIcon; busy?: boolean };
  explanation: string;
}

const NOT_INSTALLED_PILL = { label: 'Not installed', color: 'danger', icon: CircleAlert } as const;

/** Null for an example that has not been requested. */
export function describeInstallStatus(
  status: InstallStatus,
  machineName: string,
): InstallText | null {
  switch (status) {
    case 'available':
      return null;
    case 'installing':
      return {
        pill: { label: 'Installing', color: 'running', busy: true },
        explanation: `${machineName} is adding it to its scripts.`,
      };
    case 'waiting':
      return {
        pill: { label: `Waiting for ${machineName}`, color: 'accent', icon: Hourglass },
        explanation: `It installs if ${machineName} is back online within ${COMMAND_EXPIRY_MINUTES} minutes.`,
      };
    case 'installed':
      return {
        pill: { label: 'Installed', color: 'success', icon: Check },
        explanation: 'Run it, or give it a schedule, under Scripts.',
      };
    case 'agentTooOld':
      return {
        pill: { label: 'Update needed', color: 'warning', icon: CircleAlert },
        explanation: `Hostdeck on ${machineName} is too old for this example. Update it, then try again.`,
      };
    case 'scriptLimit':
      return {
        pill: NOT_INSTALLED_PILL,
        explanation: `${machineName} has no room for more scripts. Remove one there, then try again.`,
      };
    case 'expired':
      return {
        pill: NOT_INSTALLED_PILL,
        explanation: `${machineName} stayed offline for ${COMMAND_EXPIRY_MINUTES} minutes.`,
      };
    case 'failed':
      return { pill: NOT_INSTALLED_PILL, explanation: `${machineName} could not install it.` };
  }
}
