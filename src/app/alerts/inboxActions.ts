import { clearAlerts, markAlertsRead } from '../../api/generated';
import type { Session } from '../session';
import { alertsResource } from './alertsResource';

export async function markInboxRead(session: Session): Promise<void> {
  const inbox = session.getResource(alertsResource, {});
  if (!inbox.store.getState().data?.unreadCount) return;
  await markAlertsRead({ client: session.client });
  inbox.update((page) => ({
    ...page,
    items: page.items.map((alert) => ({ ...alert, read: true })),
    unreadCount: 0,
  }));
}

export async function clearInbox(session: Session): Promise<void> {
  await clearAlerts({ client: session.client });
  session.getResource(alertsResource, {}).setData({ items: [], nextCursor: null, unreadCount: 0 });
}
