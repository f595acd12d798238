import addReleaseSettings from '../app.config';
import appJson from '../app.json';

function resolveConfig(variables) {
  jest.replaceProperty(process, 'env', variables);
  return addReleaseSettings({ config: appJson.expo });
}

afterEach(() => jest.restoreAllMocks());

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
