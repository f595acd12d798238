import * as Clipboard from 'expo-clipboard';
import * as Linking from 'expo-linking';

import { createRelay } from '../../dev/relay/createRelay';
import type { Machine } from '../../src/api/generated';
import { createPlatform } from '../../src/platform/createPlatform';
import { renderApp } from './renderApp';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('expo-linking', () => ({ canOpenURL: jest.fn(), openURL: jest.fn() }));
jest.mock('expo-splash-screen');
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

export const setStringAsync = jest.mocked(Clipboard.setStringAsync);
export const canOpenURL = jest.mocked(Linking.canOpenURL);
export const openURL = jest.mocked(Linking.openURL);

/** Renders the app with one machine and the phone's own clipboard and linking modules. */
export async function renderWithNativeShortcuts(values?: Partial<Machine>, relay = createRelay()) {
  setStringAsync.mockReset();
  openURL.mockReset();
  canOpenURL.mockResolvedValue(true);
  const machine = relay.machines.add(values);
  const app = await renderApp({
    relay,
    prepare({ platform }) {
      const { clipboard, linking } = createPlatform(platform.push);
      Object.assign(platform, { clipboard, linking });
    },
  });
  return { ...app, machine };
}
