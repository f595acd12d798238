import { useState } from 'react';

import type { Channel, ChannelStatus, User } from '../../../api/generated';
import { BotChatSheet } from './BotChatSheet';
import { ChannelCard } from './ChannelCard';
import { getChannelState, type ChannelState } from './channelLabels';
import { EmailSheet } from './EmailSheet';

interface Props {
  channels: ChannelStatus[];
  user: User;
  isPushDenied: boolean;
}

const PUSH_DESCRIPTIONS: Record<ChannelState, string> = {
  ready: 'Notifications on your phone',
  unavailable: 'Not set up on this server. Alerts show only while Hostdeck is open.',
  denied: 'Not allowed in this phone’s settings',
  incomplete: 'This phone is not registered yet. Alerts show only while Hostdeck is open.',
};

function describeChannel(channel: Channel, state: ChannelState, user: User): string {
  if (channel === 'push') return PUSH_DESCRIPTIONS[state];
  if (state === 'unavailable') return 'Not set up on this server';
  if (channel === 'bot') return user.botChatId ? `Chat ${user.botChatId}` : 'No chat id yet';
  const pending = user.pendingAlertEmail && `Enter the code sent to ${user.pendingAlertEmail}`;
  return [user.alertEmail, pending].filter(Boolean).join('\n') || 'No address yet';
}

function getEditLabel(channel: Channel, state: ChannelState, user: User): string {
  if (channel === 'email' && user.pendingAlertEmail) return 'Confirm';
  return state === 'ready' ? 'Change' : 'Set up';
}

export function ChannelList({ channels, user, isPushDenied }: Props) {
  const [editedChannel, setEditedChannel] = useState<Channel | null>(null);
  const closeSheet = () => setEditedChannel(null);
  return (
    <>
      {channels.map((status) => {
        const { channel } = status;
        const state = getChannelState(status, isPushDenied);
        const label = getEditLabel(channel, state, user);
        return (
          <ChannelCard
            key={channel}
            status={status}
            state={state}
            description={describeChannel(channel, state, user)}
            edit={
              channel === 'push' ? undefined : { label, onPress: () => setEditedChannel(channel) }
            }
          />
        );
      })}
      {editedChannel === 'email' && <EmailSheet user={user} onClose={closeSheet} />}
      {editedChannel === 'bot' && <BotChatSheet chatId={user.botChatId} onClose={closeSheet} />}
    </>
  );
}
