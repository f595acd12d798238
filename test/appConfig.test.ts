import addReleaseSettings from '../app.config';
import appJson from '../app.json';

const VARIABLE_NAMES = ['APP_ID', 'BUILD_NUMBER', 'EXPO_PUBLIC_SERVER_URL', 'GOOGLE_SERVICES_FILE'];

function resolveConfig(variables) {
  for (const name of VARIABLE_NAMES) delete process.env[name];
  Object.assign(process.env, variables);
  return addReleaseSettings({ config: appJson.expo });
}

test('the app id defaults to app.hostdeck', () => {
  const { ios, android } = resolveConfig({});

  expect([ios.bundleIdentifier, android.package]).toEqual(['app.hostdeck', 'app.hostdeck']);
});

test('the settings of the operator reach both platforms', () => {
  const config = resolveConfig({
    APP_ID: 'com.example.deck',
    BUILD_NUMBER: '7',
    GOOGLE_SERVICES_FILE: './google-services.json',
  });

  expect(config).toMatchObject({
    ios: { bundleIdentifier: 'com.example.deck', buildNumber: '7' },
    android: {
      package: 'com.example.deck',
      versionCode: 7,
      googleServicesFile: './google-services.json',
    },
  });
});

test.each([
  ['EXPO_PUBLIC_SERVER_URL', 'http://192.168.1.5:8080'],
  ['BUILD_NUMBER', '1.2'],
])('%s=%s is refused', (name, value) => {
  expect(() => resolveConfig({ [name]: value })).toThrow(name);
});
