import { screen } from '@testing-library/react-native';

import { createRelay } from '../../../../dev/relay/createRelay';
import { fillField } from '../../../support/fillField';
import { pressControl } from '../../../support/pressControl';
import { actAndFlush, renderApp } from '../../../support/renderApp';

const SUMMARY = {
  at: new Date().toISOString(),
  cpuPct: 34,
  memUsedPct: 62,
  storageUsedPct: 71,
  batteryPct: null,
  charging: false,
  uptimeSec: 3600,
};

function createRelayWithMachines(count) {
  const relay = createRelay();
  for (let index = 1; index <= count; index += 1) {
    relay.machines.add({ name: `Mac ${index}`, lanIp: `10.0.0.${index}` });
  }
  return relay;
}

describe('list', () => {
  test('shows the empty message and Pair without machines', async () => {
    await renderApp();

    expect(
      screen.getByText("Turn on cloud listing in the computer agent's Settings"),
    ).toBeVisible();
    expect(screen.getByRole('button', { name: 'Pair' })).toBeVisible();
  });

  test('shows a skeleton until the first response', async () => {
    const relay = createRelay();
    relay.hold('GET /machines');

    await renderApp({ relay });

    expect(screen.getByLabelText('Loading')).toBeVisible();
  });

  test('loads the list when Retry follows an error', async () => {
    const relay = createRelayWithMachines(1);
    relay.fail('GET /machines', 500, 'internal');
    await renderApp({ relay });
    expect(screen.getByText('The server had a problem. Try again.')).toBeVisible();

    relay.restore('GET /machines');
    await pressControl('Retry');

    expect(await screen.findByText('Mac 1')).toBeVisible();
  });

  test('reports a response that breaks the contract', async () => {
    const relay = createRelay();
    relay.machines.add({ kind: 'mainframe' });

    await renderApp({ relay });

    expect(screen.getByText(/answer could not be read/)).toBeVisible();
  });

  test('lists owned machines by name, then shared ones', async () => {
    const relay = createRelay();
    relay.machines.addShared({ name: 'Attic' });
    relay.machines.add({ name: 'Mac 10' });
    relay.machines.add({ name: 'mac 9' });

    await renderApp({ relay });

    const texts = screen.getAllByText(/^(My machines|Shared with me|Attic|mac \d+)$/i);
    expect(texts.map((text) => text.props.children)).toEqual([
      'My machines',
      'mac 9',
      'Mac 10',
      'Shared with me',
      'Attic',
    ]);
  });

  test('lists online machines before offline ones', async () => {
    const relay = createRelay();
    relay.machines.add({ name: 'Mac 1', online: false });
    relay.machines.add({ name: 'Mac 2' });

    await renderApp({ relay });

    const names = screen.getAllByText(/^Mac \d$/).map((text) => text.props.children);
    expect(names).toEqual(['Mac 2', 'Mac 1']);
  });

  test('refetches on pull to refresh', async () => {
    const { relay } = await renderApp({ relay: createRelayWithMachines(1) });
    const requestCount = relay.getRequests('GET /machines').length;

    const [list] = screen.UNSAFE_root.findAll((node) => node.props.refreshControl);
    await actAndFlush(() => list.props.refreshControl.props.onRefresh());

    expect(relay.getRequests('GET /machines')).toHaveLength(requestCount + 1);
  });
});

describe('card', () => {
  test('shows the readings of an online machine', async () => {
    const relay = createRelay();
    relay.machines.add({ summary: SUMMARY });

    await renderApp({ relay });

    expect(screen.getByText('Desktop · Online now')).toBeVisible();
    expect(screen.getByLabelText('CPU 34%')).toBeVisible();
    expect(screen.getByLabelText('Memory 62%')).toBeVisible();
    expect(screen.getByLabelText('Disk 71%')).toBeVisible();
  });

  test('turns offline after 90 s of silence, without a refresh', async () => {
    const app = await renderApp({ relay: createRelayWithMachines(1) });

    await app.advanceClock(30_000);
    expect(screen.getByText('Desktop · Online now')).toBeVisible();
    await app.advanceClock(61_000);

    expect(screen.getByText('Desktop · Seen 1 min ago')).toBeVisible();
  });

  test.each([
    ['as a pill', false],
    ['as a meter beside the VNC button', true],
  ])('shows the battery of a laptop %s', async (_description, vncAvailable) => {
    const relay = createRelay();
    relay.machines.add({ kind: 'laptop', vncAvailable, summary: { ...SUMMARY, batteryPct: 18 } });

    await renderApp({ relay });

    expect(screen.getByLabelText('Battery 18%')).toBeVisible();
  });

  test('names the permission of a guest', async () => {
    const relay = createRelay();
    relay.machines.addShared();

    await renderApp({ relay });

    expect(screen.getByText('View only')).toBeVisible();
  });

  test('has no addresses for a guest who may not view', async () => {
    const relay = createRelay();
    const permissions = { canView: false, canRun: true, canPhoto: false };
    relay.machines.addShared({ permissions, wanIp: null, lanIp: null });

    await renderApp({ relay });

    expect(screen.getByText('Sam has not shared its addresses or readings.')).toBeVisible();
    expect(screen.queryByText('WAN')).toBeNull();
  });

  test('shows a new WAN address as soon as its event arrives', async () => {
    const relay = createRelay();
    const machine = relay.machines.add();
    await renderApp({ relay });

    await actAndFlush(() => relay.machines.update(machine.id, { wanIp: '198.51.100.9' }));

    expect(screen.getByText('198.51.100.9')).toBeVisible();
  });
});

describe('search', () => {
  test('is absent with eight machines', async () => {
    await renderApp({ relay: createRelayWithMachines(8) });

    expect(screen.queryByLabelText('Search machines')).toBeNull();
  });

  test('finds one of nine machines by address', async () => {
    await renderApp({ relay: createRelayWithMachines(9) });

    await fillField('Search machines', ' 10.0.0.9 ');

    expect(screen.getByText('Mac 9')).toBeVisible();
    expect(screen.queryByText('Mac 1')).toBeNull();
  });

  test('offers to show all when nothing matches', async () => {
    await renderApp({ relay: createRelayWithMachines(9) });
    await fillField('Search machines', 'zzz');

    await pressControl('Show all');

    expect(await screen.findByText('Mac 1')).toBeVisible();
  });
});
