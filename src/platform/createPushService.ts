import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { zPushData } from '../api/generated/zod.gen';
import type { PushPermission, PushService } from './types';

/** Also named as `defaultChannel` in app.json, for messages that arrive in the background. */
const ANDROID_CHANNEL_ID = 'alerts';

function toPushPermission(response: Notifications.NotificationPermissionsStatus): PushPermission {
  if (response.granted) return 'granted';
  return response.status === Notifications.PermissionStatus.UNDETERMINED
    ? 'undetermined'
    : 'denied';
}

export function createPushService(): PushService {
  // An open app shows each alert itself, so a system banner would be a duplicate.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: false,
      shouldShowList: false,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  // Android allows a second prompt after a denial, and closing the first one resumes the app.
  let hasPrompted = false;

  async function requestPermissionOnce(): Promise<boolean> {
    // Android 13 reports `denied` before the first prompt, so only `canAskAgain` is conclusive.
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (granted || !canAskAgain || hasPrompted) return granted;
    hasPrompted = true;
    return (await Notifications.requestPermissionsAsync()).granted;
  }

  return {
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
    permission: async () => toPushPermission(await Notifications.getPermissionsAsync()),
    unregister: Notifications.unregisterForNotificationsAsync,

    async register() {
      // Android 13 shows its permission prompt only once a channel exists.
      await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
        name: 'Alerts',
        importance: Notifications.AndroidImportance.HIGH,
      });
      if (!(await requestPermissionOnce())) return null;
      return String((await Notifications.getDevicePushTokenAsync()).data);
    },

    onMessage(handler) {
      const subscription = Notifications.addNotificationReceivedListener(({ request }) => {
        const { title, body } = request.content;
        const { data } = zPushData.safeParse(request.content.data);
        if (data) handler({ title: title ?? '', body: body ?? '', data });
      });
      return () => subscription.remove();
    },

    onOpen(handler) {
      const handleResponse = (response: Notifications.NotificationResponse) => {
        // Without this, the next subscriber would receive the same tap as a launch tap.
        Notifications.clearLastNotificationResponse();
        const { data } = zPushData.safeParse(response.notification.request.content.data);
        if (data) handler(data);
      };
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
}
