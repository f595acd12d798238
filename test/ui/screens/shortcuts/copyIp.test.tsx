import { fireEvent, screen } from '@testing-library/react-native';

import { pressControl } from '../../../support/pressControl';
import { actAndFlush } from '../../../support/renderApp';
import {
  renderWithNativeShortcuts,
  setStringAsync,
} from '../../../support/renderWithNativeShortcuts';

const IPV6_ADDRESS = '2001:db8:1:2::20';
const HOUR_MS = 3_600_000;

const openSheet = () =>
  actAndFlush(() =>
    fireEvent(screen.getByRole('button', { name: /^Copy LAN address/ }), 'longPress'),
  );

describe('on a Machines card', () => {
  test.each([
    ['WAN', '203.0.113.24'],
    ['LAN', '192.168.1.20'],
  ])('one tap copies the %s address, with a toast and a haptic', async (label, address) => {
    const { platform } = await renderWithNativeShortcuts();

    await pressControl(`Copy ${label} address of Studio, ${address}`);

    expect(setStringAsync.mock.calls).toEqual([[address]]);
    expect(screen.getByText(`Copied ${label} address ${address}`)).toBeOnTheScreen();
    expect(platform.haptics.calls).toEqual(['success']);
  });

  test('copies after an offline cold start', async () => {
    const app = await renderWithNativeShortcuts();
    await app.goOffline();
    await app.restart();

    await pressControl(/^Copy WAN address/);

    expect(setStringAsync).toHaveBeenCalledWith('203.0.113.24');
  });

  test('copies the IPv6 address of a machine without an IPv4 one', async () => {
    await renderWithNativeShortcuts({ wanIp: null, wanIpv6: IPV6_ADDRESS });

    await pressControl(/^Copy WAN address/);

    expect(setStringAsync).toHaveBeenCalledWith(IPV6_ADDRESS);
  });

  test('reports a clipboard failure', async () => {
    await renderWithNativeShortcuts();
    setStringAsync.mockRejectedValue(new Error('Clipboard is unavailable'));

    await pressControl(/^Copy WAN address/);

    expect(screen.getByText('Could not copy WAN address 203.0.113.24')).toBeOnTheScreen();
  });

  test('explains an unknown WAN address', async () => {
    await renderWithNativeShortcuts({ wanIp: null, wanIsPrivate: true });

    await pressControl('WAN address of Studio is unknown');

    expect(await screen.findByText(/server is on the same network/)).toBeOnTheScreen();
    expect(setStringAsync).not.toHaveBeenCalled();
  });
});

describe('in the sheet', () => {
  test.each([
    ['IPv6 address', IPV6_ADDRESS],
    ['Local name', 'Studio.local'],
  ])('copies the %s', async (label, value) => {
    await renderWithNativeShortcuts({ wanIpv6: IPV6_ADDRESS });
    await openSheet();

    await pressControl(`Copy ${label}, ${value}`);

    expect(setStringAsync).toHaveBeenCalledWith(value);
  });

  test('says when the WAN address changed and lists only the earlier ones', async () => {
    const { relay, machine } = await renderWithNativeShortcuts({ wanIpv6: IPV6_ADDRESS });
    const getTime = (ageHours) => new Date(Date.now() - ageHours * HOUR_MS).toISOString();
    relay.machines.addressChanges.set(machine.id, [
      { ip: '203.0.113.24', family: 'ipv4', firstSeenAt: getTime(3.5) },
      { ip: IPV6_ADDRESS, family: 'ipv6', firstSeenAt: getTime(5.5) },
      { ip: '203.0.113.7', family: 'ipv4', firstSeenAt: getTime(50) },
    ]);

    await openSheet();

    expect(await screen.findByText('Changed 3 h ago')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Copy earlier address/ })).toHaveTextContent(
      /^203\.0\.113\.7/,
    );
  });

  test('shows the current addresses when the earlier ones cannot be loaded', async () => {
    const app = await renderWithNativeShortcuts();
    await app.goOffline();

    await openSheet();

    expect(await screen.findByText(/Earlier addresses are not available/)).toBeOnTheScreen();
    expect(screen.getByText('Studio.local')).toBeOnTheScreen();
  });

  test('closes when the machine is removed', async () => {
    const { relay, machine } = await renderWithNativeShortcuts();
    await openSheet();

    await actAndFlush(() => relay.machines.remove(machine.id));

    expect(screen.queryByText('Copy IP')).toBeNull();
  });
});
