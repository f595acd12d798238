import type { LucideIcon } from 'lucide-react-native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Check from 'lucide-react-native/icons/check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Play from 'lucide-react-native/icons/play';
import Send from 'lucide-react-native/icons/send';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Square from 'lucide-react-native/icons/square';
import TimerOff from 'lucide-react-native/icons/timer-off';
import X from 'lucide-react-native/icons/x';

import type { EndReason, Run, RunState } from '../../../api/generated';
import { isRunActive } from '../../../app/runs/runState';
import type { ColorName } from '../../theme';

export interface RunStatus {
  label: string;
  color: ColorName;
  icon: LucideIcon;
  isBusy?: boolean;
}

const STATE_STATUSES: Record<RunState, RunStatus> = {
  queued: { label: 'Queued', color: 'accent', icon: Hourglass },
  sent: { label: 'Sent', color: 'running', icon: Send, isBusy: true },
  running: { label: 'Running', color: 'running', icon: Play, isBusy: true },
  succeeded: { label: 'Succeeded', color: 'success', icon: Check },
  failed: { label: 'Failed', color: 'danger', icon: X },
  expired: { label: 'Expired', color: 'warning', icon: TimerOff },
};

/** The reasons that say more than the state does. */
const END_REASON_STATUSES: Partial<Record<EndReason, RunStatus>> = {
  stopped: { label: 'Stopped', color: 'textMuted', icon: Square },
  cancelled: { label: 'Cancelled', color: 'textMuted', icon: Square },
  timed_out: { label: 'Timed out', color: 'danger', icon: TimerOff },
  interrupted: { label: 'Interrupted', color: 'danger', icon: X },
  lost: { label: 'No result', color: 'danger', icon: CircleQuestionMark },
  start_failed: { label: 'Could not start', color: 'danger', icon: X },
  missed_asleep: { label: 'Missed', color: 'warning', icon: CalendarX },
  missed_off: { label: 'Missed', color: 'warning', icon: CalendarX },
  skipped_overlap: { label: 'Skipped', color: 'warning', icon: SkipForward },
};

const STOPPING_STATUS: RunStatus = {
  label: 'Stopping',
  color: 'running',
  icon: Square,
  isBusy: true,
};

export function describeRunStatus(run: Run): RunStatus {
  if (run.stopRequested && isRunActive(run)) return STOPPING_STATUS;
  return (run.endReason && END_REASON_STATUSES[run.endReason]) ?? STATE_STATUSES[run.state];
}
