import { useResourceValue } from '../hooks/useResource';
import { alertsResource } from './alertsResource';

export function useUnreadAlertCount(): number {
  return useResourceValue(alertsResource, {}, (page) => page?.unreadCount ?? 0);
}
