import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';

import appConfig from './app.json';
import { networkTransport } from './src/api/transport';
import { createPlatform } from './src/platform/createPlatform';
import { createPushService } from './src/platform/createPushService';
import { secureStorage } from './src/storage/secureStorage';
import { createApp } from './src/ui/createApp';

registerRootComponent(
  createApp({
    platform: createPlatform(createPushService()),
    transport: networkTransport,
    secureStorage,
    plainStorage: AsyncStorage,
    appVersion: appConfig.expo.version,
    defaultServerAddress: process.env.EXPO_PUBLIC_SERVER_URL ?? '',
  }),
);
