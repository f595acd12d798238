import {
  confirmAlertEmail,
  removeAlertEmail,
  requestAlertEmail,
  sendTestAlert,
  updateAlertRules,
  updateUser,
  type AlertRule,
  type Channel,
  type User,
} from '../../api/generated';
import type { Session } from '../session';
import { alertSettingsResource } from './alertSettingsResource';

export async function saveAlertRule(session: Session, rule: AlertRule): Promise<void> {
  await updateAlertRules({ client: session.client, body: { items: [rule] } });
  // The response is not stored whole: its other rules may be older than a concurrent save.
  session.getResource(alertSettingsResource, {}).update((settings) => ({
    ...settings,
    items: settings.items.map((item) => (item.type === rule.type ? rule : item)),
  }));
}

function refreshChannels(session: Session): Promise<void> {
  return session.getResource(alertSettingsResource, {}).refresh();
}

/** Success and failure both change the channel's `lastFailure`. */
export async function testChannel(session: Session, channel: Channel): Promise<void> {
  try {
    await sendTestAlert({ client: session.client, body: { channel } });
  } finally {
    void refreshChannels(session);
  }
}

async function storeDestination(session: Session, request: Promise<{ data: User }>) {
  session.setUser((await request).data);
  await refreshChannels(session);
}

export function requestEmailCode(session: Session, email: string): Promise<void> {
  return storeDestination(session, requestAlertEmail({ client: session.client, body: { email } }));
}

export function confirmEmailCode(session: Session, code: string): Promise<void> {
  return storeDestination(session, confirmAlertEmail({ client: session.client, body: { code } }));
}

export function removeEmailAddress(session: Session): Promise<void> {
  return storeDestination(session, removeAlertEmail({ client: session.client }));
}

/** A null `botChatId` removes the chat. */
export function saveBotChatId(session: Session, botChatId: string | null): Promise<void> {
  return storeDestination(session, updateUser({ client: session.client, body: { botChatId } }));
}
