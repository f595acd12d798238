import { isUnreachableError } from './errors';

/** A later attempt counts as a new action, not as a retry. */
const RETRY_WINDOW_MS = 60_000;

type IdempotencyHeaders = { 'Idempotency-Key': string };

export type SendOnce = <Result>(
  actionKey: string,
  send: (headers: IdempotencyHeaders) => Promise<Result>,
) => Promise<Result>;

// A key must be unique within one account, not secret. Hermes has no crypto.randomUUID.
function createIdempotencyKey(): string {
  return `${Date.now().toString(36)}-${Math.random().toString(36).slice(2)}`;
}

/**
 * Calls with the same `actionKey` share a request that is in flight. After a request that got no
 * answer, the next call repeats its idempotency key, so that the server acts at most once.
 */
export function createIdempotentSender(): SendOnce {
  const pendingRequests = new Map<string, Promise<unknown>>();
  const unansweredKeys = new Map<string, { key: string; expiresAt: number }>();

  return <Result>(actionKey: string, send: (headers: IdempotencyHeaders) => Promise<Result>) => {
    const pendingRequest = pendingRequests.get(actionKey);
    if (pendingRequest) return pendingRequest as Promise<Result>;

    const unanswered = unansweredKeys.get(actionKey);
    unansweredKeys.delete(actionKey);
    const isRetry = unanswered !== undefined && Date.now() < unanswered.expiresAt;
    const key = isRetry ? unanswered.key : createIdempotencyKey();

    const request = send({ 'Idempotency-Key': key })
      .catch((error: unknown) => {
        if (isUnreachableError(error)) {
          unansweredKeys.set(actionKey, { key, expiresAt: Date.now() + RETRY_WINDOW_MS });
        }
        throw error;
      })
      .finally(() => pendingRequests.delete(actionKey));
    pendingRequests.set(actionKey, request);
    return request;
  };
}
