import type {
  AlertRule,
  AlertSettings,
  AlertType,
  Channel,
  ChannelStatus,
  ConfirmAlertEmailData,
  GetAlertSettingsData,
  RemoveAlertEmailData,
  RequestAlertEmailData,
  SendTestAlertData,
  UpdateAlertRulesData,
  User,
} from '../../src/api/generated';
import { zAlertType, zChannel } from '../../src/api/generated/zod.gen';
import type { RelayCore } from './RelayCore';
import { RelayProblem } from './RelayProblem';

export const EMAIL_CODE = 'H3PW9TKD';

const RULE_OPTIONS: Partial<Record<AlertType, Partial<AlertRule>>> = {
  cpu_high: { threshold: 90 },
  machine_offline: { graceMinutes: 5, includeLaptops: false },
};

export function addAlertSettingsRoutes(core: RelayCore, user: User) {
  const rules = new Map<AlertType, AlertRule>(
    zAlertType.options.map((type) => [
      type,
      { type, enabled: true, channels: ['push'], ...RULE_OPTIONS[type] },
    ]),
  );
  const channelOverrides: Partial<Record<Channel, Partial<ChannelStatus>>> = {};

  function getSettings(): AlertSettings {
    const destinations = { push: user.pushToken, email: user.alertEmail, bot: user.botChatId };
    const channels = zChannel.options.map((channel) => ({
      channel,
      available: true,
      hasDestination: destinations[channel] !== null,
      lastFailure: null,
      ...channelOverrides[channel],
    }));
    return { items: [...rules.values()], channels };
  }

  core.route<GetAlertSettingsData, AlertSettings>('GET /alert-rules', getSettings);
  core.route<UpdateAlertRulesData, AlertSettings>('PUT /alert-rules', ({ body }) => {
    for (const rule of body.items) rules.set(rule.type, rule);
    return getSettings();
  });
  core.route<SendTestAlertData, void>('POST /alert-rules/test', ({ body }) => {
    const failure = channelOverrides[body.channel]?.lastFailure;
    if (failure) throw new RelayProblem(502, 'delivery_failed', undefined, failure.reason);
  });
  core.route<RequestAlertEmailData, User>('POST /me/alert-email', ({ body }) =>
    Object.assign(user, { pendingAlertEmail: body.email }),
  );
  core.route<ConfirmAlertEmailData, User>('POST /me/alert-email/confirm', ({ body }) => {
    if (body.code !== EMAIL_CODE) throw new RelayProblem(404, 'code_not_found');
    return Object.assign(user, { alertEmail: user.pendingAlertEmail, pendingAlertEmail: null });
  });
  core.route<RemoveAlertEmailData, User>('DELETE /me/alert-email', () =>
    Object.assign(user, { alertEmail: null, pendingAlertEmail: null }),
  );

  return { rules, channelOverrides };
}
