import { fireEvent, screen } from '@testing-library/react-native';

import { RaisedSurface } from '../../../../src/ui/components/RaisedSurface';
import { colors } from '../../../../src/ui/theme';
import { createScriptFixture } from '../../../support/createScriptFixture';
import { pressControl } from '../../../support/pressControl';
import { actAndFlush, renderApp } from '../../../support/renderApp';
import {
  openURL,
  renderWithNativeShortcuts,
  setStringAsync,
} from '../../../support/renderWithNativeShortcuts';

const SCRIPT_TILE = /^Back up projects, Studio/;

async function openWithScriptFavorite(options) {
  const { relay, machine, script } = createScriptFixture(options);
  relay.favorites.add({ kind: 'script', machineId: machine.id, scriptId: script.id });
  const app = await renderApp({ relay });
  await pressControl('Favorites', 'tab');
  return { ...app, machine, script };
}

async function openWithShortcutFavorite(kind, machineValues) {
  const app = await renderWithNativeShortcuts(machineValues);
  await actAndFlush(() => app.relay.favorites.add({ kind, machineId: app.machine.id }));
  await pressControl('Favorites', 'tab');
  return app;
}

const getTileProps = (name) =>
  screen
    .UNSAFE_getAllByType(RaisedSurface)
    .find((surface) => name.test(surface.props.accessibilityLabel)).props;

test('explains how to add the first favorite', async () => {
  await renderApp();

  await pressControl('Favorites', 'tab');

  expect(screen.getByText('No favorites yet')).toBeOnTheScreen();
});

test.each(['GET /favorites', 'GET /machines'])('offers Retry when %s fails', async (route) => {
  const { relay } = createScriptFixture();
  relay.fail(route, 500, 'internal');
  await renderApp({ relay });

  await pressControl('Favorites', 'tab');

  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

describe('a script tile', () => {
  test('runs the script on a tap', async () => {
    const { relay } = await openWithScriptFavorite();

    await pressControl(SCRIPT_TILE);

    expect(relay.runs.list()).toMatchObject([{ scriptName: 'Back up projects' }]);
  });

  test('opens the active run on a tap, and starts no second one', async () => {
    const { relay, script } = await openWithScriptFavorite();
    await actAndFlush(() =>
      relay.runs.queue(script, { state: 'running', output: 'Copying files' }),
    );

    await pressControl(SCRIPT_TILE);

    expect(await screen.findByText(/Copying files/)).toBeOnTheScreen();
    expect(relay.getRequests('POST /scripts/{id}/run')).toEqual([]);
  });

  test('opens Scripts on a long press when it has never run', async () => {
    await openWithScriptFavorite();

    await actAndFlush(getTileProps(SCRIPT_TILE).onLongPress);

    expect(screen.getByRole('tab', { name: 'Scripts' })).toBeSelected();
  });

  test('reports a refusal to a guest', async () => {
    await openWithScriptFavorite({ isGuest: true });

    await pressControl(SCRIPT_TILE);

    expect(screen.getByText('Not allowed by owner')).toBeOnTheScreen();
  });

  test.each([
    ['Tap to run', 'surfaceRaised', () => {}],
    ['Queued', 'accent', (runs, script) => runs.queue(script)],
    ['Running', 'running', (runs, script) => runs.queue(script, { state: 'running' })],
    ['Succeeded just now', 'success', (runs, script) => runs.add(script)],
    [
      'Failed just now',
      'danger',
      (runs, script) => runs.add(script, { state: 'failed', exitCode: 1 }),
    ],
  ])('reads "%s" on the color %s', async (status, colorName, changeState) => {
    const { relay, script } = await openWithScriptFavorite();

    await actAndFlush(() => changeState(relay.runs, script));

    expect(getTileProps(SCRIPT_TILE)).toMatchObject({
      accessibilityLabel: `Back up projects, Studio, ${status}`,
      faceColor: colors[colorName],
    });
  });

  test('returns to idle half a day after a success', async () => {
    const app = await openWithScriptFavorite();
    await actAndFlush(() => app.relay.runs.add(app.script));

    await app.advanceClock(13 * 3_600_000);

    expect(getTileProps(SCRIPT_TILE).faceColor).toBe(colors.surfaceRaised);
  });

  test('has an unknown status after an offline cold start', async () => {
    const app = await openWithScriptFavorite();
    await app.goOffline();
    await app.restart();

    await pressControl('Favorites', 'tab');

    expect(screen.getByText('Status unknown')).toBeOnTheScreen();
  });

  test('vanishes with its machine', async () => {
    const { relay, machine } = await openWithScriptFavorite();

    await actAndFlush(() => relay.machines.remove(machine.id));

    expect(screen.getByText('No favorites yet')).toBeOnTheScreen();
  });

  test('vanishes with its script', async () => {
    const { relay, script } = await openWithScriptFavorite();

    await actAndFlush(() => relay.scripts.remove(script.id));

    expect(screen.getByText('No favorites yet')).toBeOnTheScreen();
  });
});

test('an address tile copies the address', async () => {
  await openWithShortcutFavorite('lan_ip');

  await pressControl('LAN address, Studio, 192.168.1.20');

  expect(setStringAsync).toHaveBeenCalledWith('192.168.1.20');
});

test('a VNC tile opens the link', async () => {
  await openWithShortcutFavorite('vnc');

  await pressControl(/^VNC, Studio/);

  expect(openURL).toHaveBeenCalledWith('vnc://192.168.1.20');
});

test('a VNC tile explains that screen sharing was switched off', async () => {
  await openWithShortcutFavorite('vnc', { vncAvailable: false });

  await pressControl(/^VNC, Studio/);

  expect(screen.getByText('Screen sharing is off')).toBeOnTheScreen();
});

describe('the star', () => {
  const openAddresses = () =>
    actAndFlush(() =>
      fireEvent(screen.getByRole('button', { name: /^Copy WAN address/ }), 'longPress'),
    );

  test('adds an address', async () => {
    const { relay, machine } = await renderWithNativeShortcuts();
    await openAddresses();

    await pressControl('Add WAN address to Favorites');

    expect(relay.favorites.list()).toMatchObject([{ kind: 'wan_ip', machineId: machine.id }]);
  });

  test('removes the favorite that a long press opened', async () => {
    const { relay } = await openWithShortcutFavorite('vnc');
    await actAndFlush(getTileProps(/^VNC, Studio/).onLongPress);

    await pressControl('Remove VNC from Favorites');

    expect(relay.favorites.list()).toEqual([]);
  });

  test('stays off and reports a failed request', async () => {
    const { relay } = await renderWithNativeShortcuts();
    relay.fail('POST /favorites', 500, 'internal');
    await openAddresses();

    await pressControl('Add WAN address to Favorites');

    expect(screen.getByText('The server had a problem. Try again.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add WAN address to Favorites' })).toBeOnTheScreen();
  });
});
