import { screen } from '@testing-library/react-native';

import { buildDesktopProfile } from '../../../../dev/agent/desktopProfile';
import { buildSnapshot } from '../../../../dev/agent/readings';
import { createRelay } from '../../../../dev/relay/createRelay';
import * as addressChips from '../../../../src/ui/screens/machines/AddressChips';
import { renderApp } from '../../../support/renderApp';

async function renderFleet() {
  const relay = createRelay();
  const machines = Array.from({ length: 200 }, (_, index) =>
    relay.machines.add({ name: `Mac ${index}` }),
  );
  return { ...(await renderApp({ relay })), machines };
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] }));
afterEach(() => jest.useRealTimers());

test('mounts only the cards near the viewport', async () => {
  await renderFleet();

  expect(screen.getAllByText(/^Mac \d+$/).length).toBeLessThan(30);
});

test('a snapshot renders only its own card', async () => {
  // Every render of a card renders its address chips.
  const renderSpy = jest.spyOn(addressChips, 'AddressChips');
  const { relay, emit, machines } = await renderFleet();
  const machineId = machines[1].id;
  renderSpy.mockClear();

  await emit({ snapshot: { ...buildSnapshot(buildDesktopProfile(), relay.now()), machineId } });

  expect(renderSpy.mock.calls.map(([props]) => props.machine.id)).toEqual([machineId]);
});
