import { createMemoryStorage } from '../../dev/platform/createMemoryStorage';
import { ApiError } from '../../src/api/errors';
import { Connection } from '../../src/app/Connection';
import { AccountCache } from '../../src/storage/AccountCache';

let connection;
const isOffline = () => connection.store.getState().isOffline;

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2027-01-10T09:00:00Z') });
  const cache = await AccountCache.open(createMemoryStorage(), { serverAddress: 's', userId: 'u' });
  connection = new Connection(cache);
});
afterEach(() => jest.useRealTimers());

test('is offline while a slow request waits, and online when it is answered', () => {
  const recordEnd = connection.observeRequest();

  jest.advanceTimersByTime(4_000);
  expect(isOffline()).toBe(true);

  recordEnd();
  expect(isOffline()).toBe(false);
});

test('stays online during a slow request if other data arrives', () => {
  connection.observeRequest();
  connection.recordContact();

  jest.advanceTimersByTime(4_000);

  expect(isOffline()).toBe(false);
});

test.each([
  ['timeout', true],
  ['unavailable', true],
  ['forbidden', false],
  ['aborted', false],
])('after the error %s, isOffline is %s', (code, expected) => {
  connection.observeRequest()(new ApiError(code));

  expect(isOffline()).toBe(expected);
});

test('follows the server’s clock when the phone’s is wrong', () => {
  connection.synchronizeClock('2027-01-10T09:05:00Z');

  jest.advanceTimersByTime(1_000);

  expect(connection.now()).toEqual(new Date('2027-01-10T09:05:01Z'));
});
