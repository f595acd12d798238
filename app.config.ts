// Adds the operator's settings to app.json. docs/app.md describes the variables.
import type { ConfigContext } from 'expo/config';

export default function addReleaseSettings({ config }: ConfigContext): ConfigContext['config'] {
  const { APP_ID, BUILD_NUMBER = '1', EXPO_PUBLIC_SERVER_URL, GOOGLE_SERVICES_FILE } = process.env;

  if (EXPO_PUBLIC_SERVER_URL && !EXPO_PUBLIC_SERVER_URL.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_SERVER_URL must start with https://: ${EXPO_PUBLIC_SERVER_URL}`);
  }
  if (!/^[1-9]\d*$/.test(BUILD_NUMBER)) {
    throw new Error(`BUILD_NUMBER must be a positive integer: ${BUILD_NUMBER}`);
  }

  return {
    ...config,
    ios: {
      ...config.ios,
      bundleIdentifier: APP_ID ?? config.ios?.bundleIdentifier,
      buildNumber: BUILD_NUMBER,
    },
    android: {
      ...config.android,
      package: APP_ID ?? config.android?.package,
      versionCode: Number(BUILD_NUMBER),
      googleServicesFile: GOOGLE_SERVICES_FILE,
    },
  };
}
