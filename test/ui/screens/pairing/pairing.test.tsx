import { screen } from '@testing-library/react-native';

import { PAIRING_CODE } from '../../../../dev/relay/agents';
import { INVITE_CODE } from '../../../../dev/relay/machineRoutes';
import { fillField } from '../../../support/fillField';
import { pressControl } from '../../../support/pressControl';
import { renderApp } from '../../../support/renderApp';

async function submitPairingCode(code) {
  await pressControl('Pair');
  await fillField('Pairing code', code);
  await pressControl('Pair');
}

test('shows the paired machine with its addresses', async () => {
  await renderApp();

  await submitPairingCode(PAIRING_CODE);

  expect(await screen.findByText('203.0.113.24')).toBeVisible();
  expect(screen.getByText('192.168.1.20')).toBeVisible();
  expect(screen.getByText('Studio is paired')).toBeVisible();
});

test('keeps an unknown code and reports it', async () => {
  await renderApp();

  await submitPairingCode('AAAABBBB');

  expect(await screen.findByText('Code not found or expired')).toBeVisible();
  expect(screen.getByLabelText('Pairing code')).toHaveDisplayValue('AAAABBBB');
});

test('does not send an incomplete code', async () => {
  const { relay } = await renderApp();

  await submitPairingCode('K7M');

  expect(await screen.findByText('Enter all 8 characters')).toBeVisible();
  expect(relay.getRequests('POST /pair')).toEqual([]);
});

test('reports too many attempts', async () => {
  const { relay } = await renderApp();
  relay.fail('POST /pair', 429, 'rate_limited');

  await submitPairingCode(PAIRING_CODE);

  expect(await screen.findByText(/Too many attempts/)).toBeVisible();
});

test('joins a shared machine from the plus menu', async () => {
  await renderApp();

  await pressControl('Add a machine');
  await pressControl('Join a shared machine');
  await fillField('Invite code', INVITE_CODE);
  await pressControl('Join');

  expect(await screen.findByText('Shared with me')).toBeVisible();
  expect(screen.getByText('Family room')).toBeVisible();
});
