import type { LucideIcon } from 'lucide-react-native';
import Camera from 'lucide-react-native/icons/camera';
import Eye from 'lucide-react-native/icons/eye';
import Play from 'lucide-react-native/icons/play';

import type { Permissions } from '../../../api/generated';

interface PermissionAppearance {
  name: keyof Permissions;
  label: string;
  description: string;
  icon: LucideIcon;
}

export const PERMISSIONS: PermissionAppearance[] = [
  { name: 'canView', label: 'View', description: 'Addresses, readings and history', icon: Eye },
  {
    name: 'canRun',
    label: 'Run scripts',
    description: 'And read the output of their own runs',
    icon: Play,
  },
  {
    name: 'canPhoto',
    label: 'Take photos',
    description: 'The computer shows a notice each time',
    icon: Camera,
  },
];

export function listGranted(permissions: Permissions): PermissionAppearance[] {
  return PERMISSIONS.filter(({ name }) => permissions[name]);
}
