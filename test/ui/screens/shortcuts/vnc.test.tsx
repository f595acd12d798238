import { screen } from '@testing-library/react-native';

import { createRelay } from '../../../../dev/relay/createRelay';
import { pressControl } from '../../../support/pressControl';
import { actAndFlush } from '../../../support/renderApp';
import {
  canOpenURL,
  openURL,
  renderWithNativeShortcuts,
  setStringAsync,
} from '../../../support/renderWithNativeShortcuts';

const VNC_BUTTON = 'Open VNC to Studio';

function createRelayOnOtherWan() {
  const relay = createRelay();
  relay.account.phoneAddress.ip = '198.51.100.50';
  return relay;
}

test.each([
  ['192.168.1.20', 'vnc://192.168.1.20'],
  ['fd00::20', 'vnc://[fd00::20]'],
])('opens %s on the same network', async (lanIp, url) => {
  await renderWithNativeShortcuts({ lanIp });

  await pressControl(VNC_BUTTON);

  expect(openURL.mock.calls).toEqual([[url]]);
});

test('opens without the server', async () => {
  const app = await renderWithNativeShortcuts();
  app.relay.setReachable(false);
  await app.restart();

  await pressControl(VNC_BUTTON);

  expect(openURL).toHaveBeenCalledWith('vnc://192.168.1.20');
});

test.each([
  ['screen sharing is off', { vncAvailable: false }],
  ['the user is a guest', { role: 'guest' }],
])('has no badge when %s', async (_description, values) => {
  await renderWithNativeShortcuts(values);

  expect(screen.queryByRole('button', { name: VNC_BUTTON })).toBeNull();
});

test('opens nothing for a LAN address that is not an IP address', async () => {
  await renderWithNativeShortcuts({ lanIp: '192.168.1.20@example.com' });

  await pressControl(VNC_BUTTON);

  expect(screen.getByText('The LAN address of Studio is unknown')).toBeOnTheScreen();
  expect(openURL).not.toHaveBeenCalled();
});

test('warns on another network', async () => {
  await renderWithNativeShortcuts({}, createRelayOnOtherWan());

  await pressControl(VNC_BUTTON);

  expect(await screen.findByText('You’re on another network')).toBeOnTheScreen();
  expect(openURL).not.toHaveBeenCalled();
});

test('stops warning once the phone joins the machine’s network', async () => {
  const { relay, platform } = await renderWithNativeShortcuts({}, createRelayOnOtherWan());
  relay.account.phoneAddress.ip = '203.0.113.24';
  await actAndFlush(() => platform.network.setState({ ipAddress: '192.168.1.78' }));

  await pressControl(VNC_BUTTON);

  expect(openURL).toHaveBeenCalledWith('vnc://192.168.1.20');
});

test('warns when the machine is offline', async () => {
  await renderWithNativeShortcuts({ online: false });

  await pressControl(VNC_BUTTON);

  expect(await screen.findByText('This machine is offline')).toBeOnTheScreen();
});

test('opens anyway after a warning', async () => {
  await renderWithNativeShortcuts({ online: false });
  await pressControl(VNC_BUTTON);

  await pressControl('Open anyway');

  expect(openURL).toHaveBeenCalledWith('vnc://192.168.1.20');
});

test('says that no VNC app is installed', async () => {
  await renderWithNativeShortcuts();
  canOpenURL.mockResolvedValue(false);

  await pressControl(VNC_BUTTON);

  expect(await screen.findByText('No VNC app on this phone')).toBeOnTheScreen();
});

test('offers the address when no VNC app is installed', async () => {
  await renderWithNativeShortcuts();
  canOpenURL.mockResolvedValue(false);
  await pressControl(VNC_BUTTON);

  await pressControl('Copy address');

  expect(setStringAsync).toHaveBeenCalledWith('192.168.1.20');
});
