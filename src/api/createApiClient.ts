import { toApiError, type ApiError } from './errors';
import { createClient, type Client } from './generated/client';
import type { Transport } from './transport';

export const REQUEST_TIMEOUT_MS = 10_000;

interface ApiClientOptions {
  serverAddress: string;
  transport: Transport;
  token?: string;
  /** Called when a request starts. The returned function is called when it ends. */
  observeRequest?: () => (error?: ApiError) => void;
}

/** A client for the generated SDK whose calls reject only with `ApiError`. */
export function createApiClient(options: ApiClientOptions): Client {
  const { serverAddress, transport, token, observeRequest } = options;
  const client = createClient({
    baseURL: serverAddress,
    auth: token,
    adapter: transport.adapter,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
    throwOnError: true,
  });

  // An axios interceptor would miss the zod check, which the SDK runs after axios has resolved.
  function wrapMethod(method: Client['get']): Client['get'] {
    const sendRequest = async (request: Parameters<Client['get']>[0]) => {
      const onEnd = observeRequest?.();
      try {
        const response = await method(request);
        onEnd?.();
        return response;
      } catch (error) {
        const apiError = toApiError(error);
        onEnd?.(apiError);
        throw apiError;
      }
    };
    return sendRequest as Client['get'];
  }

  return {
    ...client,
    get: wrapMethod(client.get),
    post: wrapMethod(client.post),
    put: wrapMethod(client.put),
    patch: wrapMethod(client.patch),
    delete: wrapMethod(client.delete),
  };
}
