import type {
  Alert,
  AlertList,
  ClearAlertsData,
  ListAlertsData,
  MarkAlertsReadData,
} from '../../src/api/generated';
import { paginate } from './paginate';
import type { RelayCore } from './RelayCore';

export function addAlertRoutes(core: RelayCore) {
  let alerts: Alert[] = [];

  /** Adds an unread alert about an IP change, with `values` in place of its defaults. */
  function raise(machineId: string, values: Partial<Alert> = {}): Alert {
    const alert: Alert = {
      id: core.createId(),
      type: 'ip_changed',
      isRecovery: false,
      machineId,
      runId: null,
      title: 'Studio has a new IP address',
      body: 'The public IP changed from 203.0.113.24 to 203.0.113.77.',
      channels: ['push'],
      read: false,
      at: core.now().toISOString(),
      ...values,
    };
    alerts = [alert, ...alerts];
    core.emit({ alert });
    return alert;
  }

  function replaceAll(nextAlerts: Alert[]): void {
    alerts = nextAlerts;
    core.emit({ alertsChanged: true });
  }

  core.route<ListAlertsData, AlertList>('GET /alerts', ({ query }) => ({
    ...paginate(alerts, query),
    unreadCount: alerts.filter(({ read }) => !read).length,
  }));
  core.route<MarkAlertsReadData, void>('POST /alerts/read', () =>
    replaceAll(alerts.map((alert) => ({ ...alert, read: true }))),
  );
  core.route<ClearAlertsData, void>('DELETE /alerts', () => replaceAll([]));

  return { raise, replaceAll };
}
