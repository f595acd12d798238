import { randomUUID } from 'node:crypto';
import { isAxiosError } from 'axios';

import { createApiClient } from '../../dev/stack/apiClient';
import { waitUntil } from '../../dev/stack/waitUntil';
import { getRun, listRuns, runScript, stopRun, type Run } from '../../src/api/generated';
import type { Client } from '../../src/api/generated/client';

/** The app's own request timeout. */
const REQUEST_TIMEOUT_MS = 10_000;

/** Repeats a request that gets no answer or status 503. Any other error, such as 500, is thrown. */
async function retryRequest<Data>(send: () => Promise<{ data: Data }>): Promise<Data> {
  let response: { data: Data } | undefined;
  await waitUntil('the server answers', async () => {
    try {
      response = await send();
      return true;
    } catch (error) {
      if (!isAxiosError(error) || error.code === 'ERR_CANCELED') throw error;
      const { config, response: failure } = error;
      if (!failure || failure.status < 400 || failure.status === 503) return false;
      throw new Error(`${config?.url} answered ${JSON.stringify(failure.data)}`);
    }
  });
  return (response as { data: Data }).data;
}

/** The run routes, for a user who keeps trying through an outage. */
export class RetryingClient {
  private readonly client: Client;

  constructor(serverUrl: string, sessionToken: string, abortSignal?: AbortSignal) {
    this.client = createApiClient(serverUrl, sessionToken);
    this.client.setConfig({ timeout: REQUEST_TIMEOUT_MS, signal: abortSignal });
  }

  requestRun(scriptId: string): Promise<Run> {
    const headers = { 'Idempotency-Key': randomUUID() };
    return retryRequest(() => runScript({ client: this.client, path: { id: scriptId }, headers }));
  }

  getRun(id: string): Promise<Run> {
    return retryRequest(() => getRun({ client: this.client, path: { id } }));
  }

  stopRun(id: string): Promise<Run> {
    return retryRequest(() => stopRun({ client: this.client, path: { id } }));
  }

  async listAllRuns(machineId: string): Promise<Run[]> {
    const runs: Run[] = [];
    let cursor: string | undefined;
    do {
      const query = { machineId, cursor };
      const page = await retryRequest(() => listRuns({ client: this.client, query }));
      runs.push(...page.items);
      cursor = page.nextCursor ?? undefined;
    } while (cursor);
    return runs;
  }
}
