import { screen } from '@testing-library/react-native';

import { createRelay } from '../../../../dev/relay/createRelay';
import { fillField } from '../../../support/fillField';
import { pressControl } from '../../../support/pressControl';
import { actAndFlush, renderApp } from '../../../support/renderApp';

async function openMachine({ isShared = false, ...values } = {}) {
  const relay = createRelay();
  const machine = isShared ? relay.machines.addShared(values) : relay.machines.add(values);
  const app = await renderApp({ relay });
  await pressControl(new RegExp(`^${machine.name}, Desktop`));
  return { ...app, machine };
}

async function chooseMenuItem(label) {
  await pressControl('Machine menu');
  await pressControl(label);
}

describe('watch', () => {
  test('starts when the machine opens', async () => {
    const { relay, machine } = await openMachine();

    expect(relay.watchedMachineId).toBe(machine.id);
  });

  test('ends on going back', async () => {
    const app = await openMachine();

    await app.goBack();

    expect(app.relay.watchedMachineId).toBeNull();
  });

  test('resumes after a reconnect', async () => {
    const app = await openMachine();

    await app.goOffline();
    await app.goOnline();

    expect(app.relay.watchedMachineId).toBe(app.machine.id);
  });
});

describe('rename', () => {
  test('shows the trimmed name', async () => {
    await openMachine();
    await chooseMenuItem('Rename');

    await fillField('Name', '  Edit suite ');
    await pressControl('Save');

    expect(await screen.findByRole('heading', { name: 'Edit suite' })).toBeOnTheScreen();
  });

  test('refuses an empty name', async () => {
    await openMachine();
    await chooseMenuItem('Rename');

    await fillField('Name', '  ');
    await pressControl('Save');

    expect(await screen.findByText('Enter a name')).toBeOnTheScreen();
  });

  test('keeps the draft after a failed save', async () => {
    const { relay } = await openMachine();
    relay.fail('PATCH /machines/{id}', 500, 'internal');
    await chooseMenuItem('Rename');

    await fillField('Name', 'Edit suite');
    await pressControl('Save');

    expect(await screen.findByText('The server had a problem. Try again.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Edit suite');
  });
});

describe('removal', () => {
  test('names the machine in its confirmation', async () => {
    await openMachine();

    await chooseMenuItem('Delete machine');

    expect(screen.getByText('Delete Studio?')).toBeOnTheScreen();
  });

  test('deletes after the confirmation', async () => {
    await openMachine();
    await chooseMenuItem('Delete machine');

    await pressControl('Delete');

    expect(await screen.findByText('No machines yet')).toBeOnTheScreen();
  });

  test('deletes nothing on Cancel', async () => {
    const { relay } = await openMachine();
    await chooseMenuItem('Delete machine');

    await pressControl('Cancel');

    expect(relay.getRequests('DELETE /machines/{id}')).toEqual([]);
  });

  test('lets a guest leave', async () => {
    const { relay, machine } = await openMachine({ isShared: true });
    await chooseMenuItem('Leave machine');

    await pressControl('Leave');

    expect(await screen.findByText('No machines yet')).toBeOnTheScreen();
    expect(relay.getRequests('DELETE /shares/{id}')[0].path).toEqual({ id: machine.shareId });
  });

  test('closes the screen when the share is revoked', async () => {
    const { relay, machine } = await openMachine({ isShared: true });

    await actAndFlush(() => relay.machines.remove(machine.id));

    expect(screen.getByText('No machines yet')).toBeOnTheScreen();
    expect(screen.getByText('Family room is no longer shared with you')).toBeOnTheScreen();
  });

  test('closes the screen when the removal happened in the background', async () => {
    const app = await openMachine();
    await app.setForeground(false);
    app.relay.machines.remove(app.machine.id);

    await app.setForeground(true);

    expect(screen.getByText('No machines yet')).toBeOnTheScreen();
  });

  test('explains a link to a machine that is gone', async () => {
    const app = await renderApp();

    await app.navigate('Machine', { machineId: app.relay.createId() });

    expect(screen.getByText('Machine not available')).toBeOnTheScreen();
  });
});

describe('Open on the computer', () => {
  test.each([
    ['Activity Monitor', 'activity_monitor'],
    ['Storage settings', 'storage_settings'],
    ['System Settings', 'system_settings'],
  ])('sends the panel of %s', async (label, panel) => {
    const { relay } = await openMachine();

    await chooseMenuItem(label);

    expect(relay.getRequests('POST /machines/{id}/open')[0].body).toEqual({ panel });
  });

  test('is disabled while the machine is offline', async () => {
    await openMachine({ online: false });

    await pressControl('Machine menu');

    expect(screen.getByRole('button', { name: 'Activity Monitor' })).toBeDisabled();
  });
});

test('a guest’s menu has no owner controls', async () => {
  await openMachine({ isShared: true });

  await pressControl('Machine menu');

  expect(screen.getByText('Shared by Sam')).toBeOnTheScreen();
  expect(screen.queryByText(/^(Sharing|Rename|Activity Monitor|Delete machine)$/)).toBeNull();
});
