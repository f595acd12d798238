import * as Clipboard from 'expo-clipboard';
import * as Haptics from 'expo-haptics';
import { Image } from 'expo-image';
import * as Linking from 'expo-linking';
import * as SplashScreen from 'expo-splash-screen';
import { Share } from 'react-native';

import { appState } from './appState';
import { createNetwork } from './createNetwork';
import { TimePicker, uses24HourClock } from './TimePicker';
import type { Platform, PushService } from './types';

function playNotificationFeedback(type: Haptics.NotificationFeedbackType): void {
  void Haptics.notificationAsync(type);
}

/** The phone's implementations. Keeps the splash screen up until `splashScreen.hide`. */
export function createPlatform(push: PushService): Platform {
  void SplashScreen.preventAutoHideAsync();

  return {
    allowsCleartext: false,
    push,
    appState,
    network: createNetwork(),
    TimePicker,
    uses24HourClock,
    splashScreen: { hide: SplashScreen.hide },
    clipboard: {
      async copyText(text) {
        await Clipboard.setStringAsync(text);
      },
    },
    linking: {
      async openUrl(url) {
        if (!(await Linking.canOpenURL(url))) return false;
        await Linking.openURL(url);
        return true;
      },
      openSettings: Linking.openSettings,
    },
    haptics: {
      tap: () => void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
      success: () => playNotificationFeedback(Haptics.NotificationFeedbackType.Success),
      warning: () => playNotificationFeedback(Haptics.NotificationFeedbackType.Warning),
      error: () => playNotificationFeedback(Haptics.NotificationFeedbackType.Error),
    },
    shareSheet: {
      async shareText(text) {
        await Share.share({ message: text });
      },
    },
    imageCache: {
      async clear() {
        await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
      },
    },
  };
}
