import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createPushService } from '../../src/platform/createPushService';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  PermissionStatus: { UNDETERMINED: 'undetermined' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getDevicePushTokenAsync: async () => ({ data: 'device-token' }),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

const buildResponse = (data) => ({ notification: { request: { content: { data } } } });

beforeEach(() => jest.resetAllMocks());

test('names the gateway of the platform', () => {
  expect(createPushService().platform).toBe(Platform.OS);
});

test('creates the alerts channel before it asks for permission', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({
    status: 'undetermined',
    canAskAgain: true,
  });
  Notifications.requestPermissionsAsync.mockImplementation(async () => ({
    granted: Notifications.setNotificationChannelAsync.mock.calls[0]?.[0] === 'alerts',
  }));

  expect(await createPushService().register()).toBe('device-token');
});

test('asks on Android 13, which reports a denial before the first prompt', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: true });
  Notifications.requestPermissionsAsync.mockResolvedValue({ granted: true });

  expect(await createPushService().register()).toBe('device-token');
});

test('asks at most once for each launch', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: true });
  Notifications.requestPermissionsAsync.mockResolvedValue({ granted: false });
  const push = createPushService();

  await push.register();
  await push.register();

  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
});

test('does not ask after a final denial', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: false });

  expect(await createPushService().register()).toBeNull();
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

test('suppresses the system banner in the foreground', async () => {
  createPushService();

  const [[{ handleNotification }]] = Notifications.setNotificationHandler.mock.calls;

  expect(await handleNotification()).toMatchObject({ shouldShowBanner: false });
});

test('reports the tap that launched the app, and consumes it', () => {
  const data = { alertId: 'a1', machineId: 'm1' };
  Notifications.getLastNotificationResponse.mockReturnValue(buildResponse(data));
  const handler = jest.fn();

  createPushService().onOpen(handler);

  expect(handler.mock.calls).toEqual([[data]]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test('ignores a tap without alert data', () => {
  const handler = jest.fn();
  createPushService().onOpen(handler);

  Notifications.addNotificationResponseReceivedListener.mock.calls[0][0](buildResponse(undefined));

  expect(handler).not.toHaveBeenCalled();
});
