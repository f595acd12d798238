import { AxiosError } from 'axios';

import { createApiClient } from '../../src/api/createApiClient';
import { createIdempotentSender } from '../../src/api/createIdempotentSender';
import { ApiError } from '../../src/api/errors';
import { getServerInfo, listMachines } from '../../src/api/generated';

function createClient(adapter) {
  return createApiClient({ serverAddress: 'https://a.test', token: 't', transport: { adapter } });
}

const rejectWithResponse = (status, data) => (config) =>
  Promise.reject(new AxiosError('Failed', undefined, config, null, { status, data }));

describe('createApiClient', () => {
  test('sends the token and a 10 s timeout', async () => {
    const adapter = jest.fn().mockResolvedValue({ data: { items: [], nextCursor: null } });

    await listMachines({ client: createClient(adapter) });

    expect(adapter.mock.calls[0][0]).toMatchObject({
      url: 'https://a.test/machines',
      timeout: 10_000,
      headers: { Authorization: 'Bearer t' },
    });
  });

  test.each([
    ['forbidden', rejectWithResponse(403, { title: 'No', status: 403, code: 'forbidden' })],
    ['unavailable', rejectWithResponse(502, '<html>Bad gateway</html>')],
    ['invalid_response', rejectWithResponse(401, '<html>Wi-Fi login</html>')],
    ['invalid_response', async () => ({ status: 200, data: { version: 1 } })],
    ['timeout', () => Promise.reject(new AxiosError('Timeout', AxiosError.ETIMEDOUT))],
    ['network', () => Promise.reject(new AxiosError('Down', AxiosError.ERR_NETWORK))],
  ])('rejects with the code %s (case %#)', async (code, adapter) => {
    await expect(getServerInfo({ client: createClient(adapter) })).rejects.toMatchObject({ code });
  });
});

describe('createIdempotentSender', () => {
  /** Returns whether the attempt after `firstOutcome` and `delayMs` repeats the key. */
  async function isKeyRepeated(firstOutcome, delayMs = 0) {
    const sendOnce = createIdempotentSender();
    const send = jest.fn().mockImplementationOnce(firstOutcome).mockResolvedValue('run');
    await Promise.allSettled([sendOnce('run:1', send)]);
    jest.advanceTimersByTime(delayMs);
    await sendOnce('run:1', send);
    const [[first], [second]] = send.mock.calls;
    return first['Idempotency-Key'] === second['Idempotency-Key'];
  }
  const rejectWithCode = (code) => () => Promise.reject(new ApiError(code));

  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  test('shares one request between two quick calls', async () => {
    const sendOnce = createIdempotentSender();
    const send = jest.fn().mockResolvedValue('run');

    await Promise.all([sendOnce('run:1', send), sendOnce('run:1', send)]);

    expect(send).toHaveBeenCalledTimes(1);
  });

  test('repeats the key after a timeout', async () => {
    expect(await isKeyRepeated(rejectWithCode('timeout'))).toBe(true);
  });

  test.each([
    ['a success', async () => 'run', 0],
    ['a refusal', rejectWithCode('forbidden'), 0],
    ['a timeout long ago', rejectWithCode('timeout'), 3_600_000],
  ])('uses a new key after %s', async (_description, firstOutcome, delayMs) => {
    expect(await isKeyRepeated(firstOutcome, delayMs)).toBe(false);
  });
});
