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

  const getPermission = async () => toPushPermission(await Notifications.getPermissionsAsync());

  return {
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
    permission: getPermission,
    unregister: Notifications.unregisterForNotificationsAsync,

    async register() {
      // Android 13 shows its permission prompt only once a channel exists.
      await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
        name: 'Alerts',
        importance: Notifications.AndroidImportance.HIGH,
      });
      let permission = await getPermission();
      if (permission === 'undetermined') {
        permission = toPushPermission(await Notifications.requestPermissionsAsync());
      }
      if (permission !== 'granted') return null;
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
