// Adds the operator's settings to app.json. docs/app.md describes the variables.
import type { ConfigContext } from 'expo/config';

export default function addReleaseSettings({ config }: ConfigContext): ConfigContext['config'] {
  const appId = process.env.APP_ID;
  const buildNumber = process.env.BUILD_NUMBER ?? '1';
  const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;

  if (serverUrl && !serverUrl.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_SERVER_URL must start with https://: ${serverUrl}`);
  }
  if (!/^[1-9]\d*$/.test(buildNumber)) {
    throw new Error(`BUILD_NUMBER must be a positive integer: ${buildNumber}`);
  }

  return {
    ...config,
    ios: { ...config.ios, bundleIdentifier: appId ?? config.ios?.bundleIdentifier, buildNumber },
    android: {
      ...config.android,
      package: appId ?? config.android?.package,
      versionCode: Number(buildNumber),
      googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    },
  };
}
