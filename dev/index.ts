import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import * as Linking from 'expo-linking';
import { Platform } from 'react-native';

import appConfig from '../app.json';
import { networkTransport } from '../src/api/transport';
import { createPlatform } from '../src/platform/createPlatform';
import { secureStorage } from '../src/storage/secureStorage';
import { createApp } from '../src/ui/createApp';
import { createBrowserPlatform } from './platform/createBrowserPlatform';
import { createFakePushService } from './platform/createFakePushService';

const isBrowser = Platform.OS === 'web';

/** The dev server runs on the host that served this bundle. `?server=URL` overrides it. */
function getServerAddress(): string {
  const override = isBrowser ? new URLSearchParams(location.search).get('server') : null;
  const { hostname } = new URL(Linking.createURL('/').replace(/^exp/, 'http'));
  return override ?? `http://${hostname}:${process.env.EXPO_PUBLIC_SERVER_PORT ?? 8080}`;
}

/** Expo Go allows http:// and cannot receive push notifications. */
function createExpoGoPlatform() {
  return { ...createPlatform(createFakePushService()), allowsCleartext: true };
}

registerRootComponent(
  createApp({
    platform: isBrowser ? createBrowserPlatform() : createExpoGoPlatform(),
    transport: networkTransport,
    secureStorage: isBrowser ? AsyncStorage : secureStorage,
    plainStorage: AsyncStorage,
    appVersion: appConfig.expo.version,
    defaultServerAddress: getServerAddress(),
  }),
);
