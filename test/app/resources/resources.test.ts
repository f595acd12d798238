import { z } from 'zod';

import { createMemoryStorage } from '../../../dev/platform/createMemoryStorage';
import { ApiError } from '../../../src/api/errors';
import { definePagedResource, defineResource } from '../../../src/app/resources/definition';
import { upsertItem } from '../../../src/app/resources/items';
import { ResourceRegistry } from '../../../src/app/resources/ResourceRegistry';
import { AccountCache } from '../../../src/storage/AccountCache';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function createRegistry() {
  const cache = await AccountCache.open(createMemoryStorage(), { serverAddress: 's', userId: 'u' });
  return { cache, registry: new ResourceRegistry({ cache, canFetch: () => true }) };
}

/** A resource whose responses the test settles, in any order. */
async function createRunsResource() {
  const requests = [];
  const definition = defineResource({
    name: 'runs',
    cacheSchema: z.array(z.object({ id: z.string() })),
    fetch: ({ signal }) =>
      new Promise((resolve, reject) => requests.push({ resolve, reject, signal })),
    applyEvent: (runs, { run }) => (run ? upsertItem(runs, run) : runs),
    isInvalidatedBy: (event) => event.runsDeleted !== undefined,
  });
  const { cache, registry } = await createRegistry();
  const resource = registry.getResource(definition, { machineId: 'm1' });
  return { cache, registry, resource, requests, getState: resource.store.getState };
}

test('ignores the response of a replaced request', async () => {
  const { resource, requests, getState } = await createRunsResource();
  const refreshes = [resource.refresh(), resource.refresh()];

  requests[1].resolve([{ id: 'new' }]);
  requests[0].resolve([{ id: 'old' }]);
  await Promise.all(refreshes);

  expect(getState().data).toEqual([{ id: 'new' }]);
});

test('applies an event that arrived during the first request', async () => {
  const { registry, resource, requests, getState } = await createRunsResource();
  const refresh = resource.refresh();

  registry.handleEvent({ run: { id: 'a', version: 2 } });
  requests[0].resolve([{ id: 'a', version: 1 }]);
  await refresh;

  expect(getState().data).toEqual([{ id: 'a', version: 2 }]);
});

test('keeps the higher version when events arrive out of order', async () => {
  const { registry, resource, getState } = await createRunsResource();
  resource.setData([{ id: 'a', version: 3 }]);

  registry.handleEvent({ run: { id: 'a', version: 2 } });

  expect(getState().data).toEqual([{ id: 'a', version: 3 }]);
});

test.each([
  ['keeps', 'timeout', [{ id: 'a' }]],
  ['drops', 'forbidden', undefined],
])('%s the data after the error %s', async (_outcome, code, data) => {
  const { resource, requests, getState } = await createRunsResource();
  resource.setData([{ id: 'a' }]);
  const refresh = resource.refresh();

  requests[0].reject(new ApiError(code));
  await refresh;

  expect(getState()).toMatchObject({ data, error: { code } });
});

test('refetches on an invalidating event only while it is retained', async () => {
  const { registry, resource, requests } = await createRunsResource();
  const release = resource.retain();

  registry.handleEvent({ runsDeleted: { machineId: 'm1' } });
  release();
  registry.handleEvent({ runsDeleted: { machineId: 'm1' } });

  expect(requests).toHaveLength(2);
});

test('drops the error of an earlier request when it is retained again', async () => {
  const { resource, requests, getState } = await createRunsResource();
  const refresh = resource.refresh();
  requests[0].reject(new ApiError('timeout'));
  await refresh;

  resource.retain();

  expect(getState().error).toBeUndefined();
});

test('clearMachine empties memory and cache, and discards a pending response', async () => {
  const { cache, registry, resource, requests, getState } = await createRunsResource();
  resource.setData([{ id: 'a' }]);
  const refresh = resource.refresh();

  registry.clearMachine('m1');
  requests[0].resolve([{ id: 'a' }]);
  await refresh;

  expect(getState().data).toBeUndefined();
  expect(cache.getKeys()).toEqual([]);
});

test('a paged resource refetches as many items as it holds', async () => {
  const { registry } = await createRegistry();
  const definition = definePagedResource({
    name: 'pages',
    fetchPage: async (_request, _params, cursor = '0') => ({
      items: [{ id: cursor }],
      nextCursor: String(Number(cursor) + 1),
    }),
  });
  const resource = registry.getResource(definition, {});
  resource.setData({ items: [{ id: 'x' }, { id: 'y' }], nextCursor: 'z' });

  await resource.refresh();

  expect(resource.store.getState().data).toEqual({
    items: [{ id: '0' }, { id: '1' }],
    nextCursor: '2',
  });
});
