import { listAlerts, type AlertList } from '../../api/generated';
import { zAlertList } from '../../api/generated/zod.gen';
import { definePagedResource } from '../resources/definition';

/** The inbox, newest first. */
export const alertsResource = definePagedResource<AlertList>({
  name: 'alerts',
  cacheSchema: zAlertList,
  fetchPage: async (request, _params, cursor) =>
    (await listAlerts({ ...request, query: { cursor } })).data,
  applyEvent(page, { alert }) {
    if (!alert || page.items.some(({ id }) => id === alert.id)) return page;
    // An alert that the agent raised while disconnected arrives after newer ones.
    const items = [alert, ...page.items].sort((a, b) => Date.parse(b.at) - Date.parse(a.at));
    return { ...page, items, unreadCount: page.unreadCount + (alert.read ? 0 : 1) };
  },
  isInvalidatedBy: (event) => Boolean(event.alertsChanged ?? event.machineRemoved),
});
