import type { LucideIcon } from 'lucide-react-native';
import Mail from 'lucide-react-native/icons/mail';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Smartphone from 'lucide-react-native/icons/smartphone';

import type { Channel, ChannelStatus } from '../../../api/generated';

export const CHANNELS: Record<Channel, { label: string; icon: LucideIcon }> = {
  push: { label: 'Push', icon: Smartphone },
  email: { label: 'E-mail', icon: Mail },
  bot: { label: 'Chat bot', icon: MessageCircle },
};

export type ChannelState = 'ready' | 'unavailable' | 'denied' | 'incomplete';

export function getChannelState(status: ChannelStatus, isPushDenied: boolean): ChannelState {
  if (status.channel === 'push' && isPushDenied) return 'denied';
  if (!status.available) return 'unavailable';
  return status.hasDestination ? 'ready' : 'incomplete';
}

/**
 * Why a rule's channel delivers nothing, or undefined when it delivers. Push without a gateway or
 * a token still reaches the open app.
 */
export function describeUndeliverable(channel: Channel, state: ChannelState): string | undefined {
  if (state === 'denied') return 'Notifications are off on this phone.';
  if (state === 'ready' || channel === 'push') return undefined;
  const reason =
    state === 'unavailable'
      ? 'unavailable on this server'
      : 'not set up yet. Set it up at the top of this screen';
  return `${CHANNELS[channel].label} is ${reason}.`;
}
