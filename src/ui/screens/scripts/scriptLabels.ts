import type { LucideIcon } from 'lucide-react-native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Cpu from 'lucide-react-native/icons/cpu';
import Globe from 'lucide-react-native/icons/globe';
import MemoryStick from 'lucide-react-native/icons/memory-stick';
import Moon from 'lucide-react-native/icons/moon';
import PlugZap from 'lucide-react-native/icons/plug-zap';
import Pointer from 'lucide-react-native/icons/pointer';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Unplug from 'lucide-react-native/icons/unplug';

import type { MissedRunPolicy, ScriptKind, Trigger } from '../../../api/generated';

interface TriggerText {
  icon: LucideIcon;
  label: string;
  explanation: string;
  /** Names the event after it has started a run. */
  eventName: string;
}

export const TRIGGERS: Record<Trigger, TriggerText> = {
  time: {
    icon: CalendarClock,
    label: 'At a set time',
    explanation: 'On the days and at the time you choose',
    eventName: 'Schedule',
  },
  wake: {
    icon: Sunrise,
    label: 'When it wakes',
    explanation: 'Each time the computer wakes from sleep',
    eventName: 'Woke up',
  },
  idle: {
    icon: Moon,
    label: 'When it goes idle',
    explanation: 'After 10 minutes without keyboard or mouse',
    eventName: 'Went idle',
  },
  ip_changed: {
    icon: Globe,
    label: 'When the IP changes',
    explanation: 'The script gets the old and new address',
    eventName: 'IP changed',
  },
  cpu_high: {
    icon: Cpu,
    label: 'When CPU is high',
    explanation: 'After a full minute at or over your threshold',
    eventName: 'High CPU',
  },
  memory_high: {
    icon: MemoryStick,
    label: 'When memory is high',
    explanation: 'As memory use reaches your threshold',
    eventName: 'High memory',
  },
  charge_plugged: {
    icon: PlugZap,
    label: 'When plugged in',
    explanation: 'As the charger is connected',
    eventName: 'Plugged in',
  },
  charge_unplugged: {
    icon: Unplug,
    label: 'When unplugged',
    explanation: 'As the laptop switches to its battery',
    eventName: 'Unplugged',
  },
  manual: {
    icon: Pointer,
    label: 'Only by hand',
    explanation: 'Runs only when someone taps Run',
    eventName: 'Manual',
  },
};

export const SCRIPT_KINDS: Record<ScriptKind, { label: string; longLabel: string }> = {
  shell: { label: 'Shell', longLabel: 'Shell script' },
  applescript: { label: 'AppleScript', longLabel: 'AppleScript' },
  automator: { label: 'Automator', longLabel: 'Automator workflow' },
  app: { label: 'App', longLabel: 'App' },
  shortcut: { label: 'Shortcut', longLabel: 'Shortcut' },
};

export const MISSED_RUN_POLICIES: Record<MissedRunPolicy, { label: string; explanation: string }> =
  {
    catch_up: { label: 'Catch up once', explanation: 'Runs once as soon as the computer is back' },
    skip: { label: 'Skip missed', explanation: 'Waits for the next time; History notes the miss' },
  };
