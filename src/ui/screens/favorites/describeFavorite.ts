import type { LucideIcon } from 'lucide-react-native';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Copy from 'lucide-react-native/icons/copy';
import Play from 'lucide-react-native/icons/play';
import ScreenShare from 'lucide-react-native/icons/screen-share';

import type { Favorite, Machine, Run, Script } from '../../../api/generated';
import { isMachineOnline } from '../../../app/machines/isMachineOnline';
import { isRunActive } from '../../../app/runs/runState';
import { formatTimeAgo } from '../../format';
import { describeRunStatus } from '../runs/runStatus';
import { ADDRESS_KINDS, getAddress, type AddressKind } from '../shortcuts/addresses';

export type TileState = 'idle' | 'queued' | 'running' | 'succeeded' | 'failed' | 'unknown' | 'vnc';

interface TileContent {
  state: TileState;
  icon: LucideIcon;
  title: string;
  status: string;
}

interface Context {
  machine: Machine;
  isPhoneOffline: boolean;
  now: Date;
}

/** A success is highlighted for this long, and a failure until the next run. */
const RECENT_SUCCESS_MS = 12 * 3_600_000;

const getLastChangeTime = (run: Run) => Date.parse(run.finishedAt ?? run.createdAt);

function getRunTileState(run: Run, now: Date): TileState {
  const { state, endReason } = run;
  const isRecent = now.getTime() - getLastChangeTime(run) < RECENT_SUCCESS_MS;
  if (state === 'succeeded' && !isRecent) return 'idle';
  if (endReason === 'stopped' || endReason === 'cancelled') return 'idle';
  if (state === 'sent') return 'queued';
  return state === 'expired' ? 'failed' : state;
}

function describeScript({ name, lastRun }: Script, { isPhoneOffline, now }: Context): TileContent {
  // The script may have started or finished since the last contact.
  if (isPhoneOffline) {
    return { state: 'unknown', icon: CircleQuestionMark, title: name, status: 'Status unknown' };
  }
  if (!lastRun) return { state: 'idle', icon: Play, title: name, status: 'Tap to run' };

  const { label, icon } = describeRunStatus(lastRun);
  const state = getRunTileState(lastRun, now);
  const age = formatTimeAgo(getLastChangeTime(lastRun), now);
  if (state === 'idle') {
    const status = `${lastRun.state === 'succeeded' ? 'Ran' : label} ${age}`;
    return { state, icon: Play, title: name, status };
  }
  return { state, icon, title: name, status: isRunActive(lastRun) ? label : `${label} ${age}` };
}

function describeAddress(kind: AddressKind, { machine }: Context): TileContent {
  const title = ADDRESS_KINDS[kind].label;
  const address = getAddress(machine, kind);
  return address === null
    ? { state: 'unknown', icon: CircleQuestionMark, title, status: 'Unknown' }
    : { state: 'idle', icon: Copy, title, status: address };
}

function describeVnc({ machine, isPhoneOffline, now }: Context): TileContent {
  const tile = { icon: ScreenShare, title: 'VNC' };
  if (!machine.vncAvailable) return { ...tile, state: 'unknown', status: 'Screen sharing off' };
  if (!isPhoneOffline && !isMachineOnline(machine, now)) {
    return { ...tile, state: 'unknown', status: 'Machine offline' };
  }
  return { ...tile, state: 'vnc', status: 'Tap to connect' };
}

export function describeFavorite({ kind, script }: Favorite, context: Context): TileContent {
  if (script) return describeScript(script, context);
  return kind === 'wan_ip' || kind === 'lan_ip'
    ? describeAddress(kind, context)
    : describeVnc(context);
}
