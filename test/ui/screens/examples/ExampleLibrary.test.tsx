import { screen } from '@testing-library/react-native';

import { createScriptFixture, OFFLINE_MACHINE } from '../../../support/createScriptFixture';
import { pressControl } from '../../../support/pressControl';
import { actAndFlush } from '../../../support/renderApp';

const INSTALL_ROUTE = 'POST /machines/{id}/installs';
const EXAMPLE_ID = 'keep-awake';

async function openLibrary(fixture = createScriptFixture()) {
  await fixture.openTab('Scripts');
  await pressControl('Example library');
  return fixture;
}

async function openExample(fixture?: ReturnType<typeof createScriptFixture>) {
  const openedFixture = await openLibrary(fixture);
  await pressControl(/^Keep awake for an hour/);
  return openedFixture;
}

test('the library lists the examples under their categories', async () => {
  await openLibrary();

  const texts = screen.getAllByText(/^(Music|Power|Pause the music|Keep awake for an hour)$/);
  expect(texts.map(({ props }) => props.children)).toEqual([
    'Music',
    'Pause the music',
    'Power',
    'Keep awake for an hour',
  ]);
});

test('the library marks an installed example', async () => {
  await openLibrary(createScriptFixture({ script: { exampleId: EXAMPLE_ID } }));

  expect(screen.getByLabelText('Keep awake for an hour · Installed')).toBeOnTheScreen();
});

test('the library loads on Retry after an error', async () => {
  const fixture = createScriptFixture();
  fixture.relay.fail('GET /examples', 500, 'internal');
  await openLibrary(fixture);
  fixture.relay.restore('GET /examples');

  await pressControl('Retry');

  expect(screen.getByText('Pause the music')).toBeOnTheScreen();
});

test('an example shows its full source', async () => {
  await openExample();

  expect(screen.getByText('caffeinate -t 3600')).toBeOnTheScreen();
});

test('Install sends only the id', async () => {
  const { relay } = await openExample();

  await pressControl('Install');

  expect(relay.getRequests(INSTALL_ROUTE).map(({ body }) => body)).toEqual([
    { exampleId: EXAMPLE_ID },
  ]);
});

test('an install goes from installing to installed', async () => {
  const { relay, machine } = await openExample();
  await pressControl('Install');
  expect(screen.getByText('Installing')).toBeOnTheScreen();

  await actAndFlush(() => {
    relay.scripts.add(machine.id, { exampleId: EXAMPLE_ID });
    relay.examples.updateInstall(EXAMPLE_ID, { state: 'succeeded' });
  });

  expect(screen.getByText('Installed')).toBeOnTheScreen();
});

test('an install waits for an offline machine', async () => {
  await openExample(createScriptFixture({ machine: OFFLINE_MACHINE }));

  await pressControl('Install');

  expect(screen.getByText('Waiting for Studio')).toBeOnTheScreen();
});

test('the server’s refusal for an old agent asks for an update', async () => {
  const { relay } = await openExample();
  relay.fail(INSTALL_ROUTE, 409, 'agent_too_old');

  await pressControl('Install');

  expect(screen.getByText(/^Hostdeck on Studio is too old/)).toBeOnTheScreen();
});

test.each([
  ['failed', 'agent_too_old', /is too old for this example/],
  ['failed', 'limit_exceeded', /no room for more scripts/],
  ['failed', 'error', /could not install it/],
  ['expired', 'not_delivered', /stayed offline for 10 minutes/],
] as const)(
  'an install that %s with %s is explained and can be repeated',
  async (state, failure, expectedText) => {
    const { relay } = await openExample();
    await pressControl('Install');

    await actAndFlush(() => relay.examples.updateInstall(EXAMPLE_ID, { state, failure }));

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Install' })).toBeEnabled();
  },
);

test('an installed example leads back to Scripts', async () => {
  await openExample(createScriptFixture({ script: { exampleId: EXAMPLE_ID } }));

  await pressControl('Open Scripts');

  expect(screen.getByRole('button', { name: 'Run Back up projects' })).toBeOnTheScreen();
});
