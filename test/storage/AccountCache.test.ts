import { z } from 'zod';

import { createMemoryStorage } from '../../dev/platform/createMemoryStorage';
import { AccountCache } from '../../src/storage/AccountCache';

const ACCOUNT = { serverAddress: 'https://a.test', userId: 'u1' };
const STORED_KEY = 'hostdeck:cache:v1:https://a.test:u1:count';

function createStorageWithCount(text = '7') {
  const storage = createMemoryStorage();
  storage.values.set(STORED_KEY, text);
  return storage;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('reads format version 1', async () => {
  const cache = await AccountCache.open(createStorageWithCount(), ACCOUNT);

  expect(cache.read('count', z.number())).toBe(7);
});

test.each(['{"cut', '"seven"'])('deletes the damaged entry %s', async (text) => {
  const storage = createStorageWithCount(text);
  const cache = await AccountCache.open(storage, ACCOUNT);

  expect(cache.read('count', z.number())).toBeUndefined();
  expect(storage.values.size).toBe(0);
});

test.each([
  ['user', { ...ACCOUNT, userId: 'u2' }],
  ['server', { ...ACCOUNT, serverAddress: 'https://b.test' }],
])('deletes the entries of another %s', async (_description, account) => {
  const storage = createStorageWithCount();

  const cache = await AccountCache.open(storage, account);

  expect(cache.read('count', z.number())).toBeUndefined();
  expect(storage.values.size).toBe(0);
});

test('stores only the last of several quick writes', async () => {
  const storage = createMemoryStorage();
  const multiSet = jest.spyOn(storage, 'multiSet');
  const cache = await AccountCache.open(storage, ACCOUNT);

  cache.write('count', 1);
  cache.write('count', 2);
  jest.runAllTimers();

  expect(multiSet.mock.calls).toEqual([[[[STORED_KEY, '2']]]]);
});

test('ignores a write after close', async () => {
  const storage = createMemoryStorage();
  const cache = await AccountCache.open(storage, ACCOUNT);

  cache.close();
  cache.write('count', 1);
  jest.runAllTimers();

  expect(storage.values.size).toBe(0);
});

test('opens empty when the storage cannot be read', async () => {
  const storage = createStorageWithCount();
  jest.spyOn(storage, 'multiGet').mockRejectedValue(new Error('Row too big'));
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});

  const cache = await AccountCache.open(storage, ACCOUNT);

  expect(cache.read('count', z.number())).toBeUndefined();
});
