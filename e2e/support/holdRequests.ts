import { EventEmitter, once } from 'node:events';
import type { Page } from '@playwright/test';

import type { Problem } from '../../src/api/generated';

const PROBLEM: Problem = { title: 'Internal Server Error', status: 500, code: 'internal' };

/** Leaves requests that match `urlPattern` unanswered. After `fail`, they get status 500. */
export async function holdRequests(page: Page, urlPattern: RegExp): Promise<{ fail(): void }> {
  const emitter = new EventEmitter();
  const failure = once(emitter, 'fail');
  await page.route(urlPattern, async (route) => {
    await failure;
    await route.fulfill({ status: 500, json: PROBLEM });
  });
  return { fail: () => emitter.emit('fail') };
}
