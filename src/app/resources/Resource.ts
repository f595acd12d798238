import { createStore, type StoreApi } from 'zustand/vanilla';

import { hasErrorCode, toApiError, type ApiError } from '../../api/errors';
import type { PhoneEvent } from '../../api/generated';
import type { Client } from '../../api/generated/client';
import type { AccountCache } from '../../storage/AccountCache';
import type { RequestContext, ResourceDefinition } from './definition';

export interface ResourceState<Data> {
  /** Undefined until there is a cached or fetched value. */
  data: Data | undefined;
  /** The failure of the last fetch. */
  error: ApiError | undefined;
}

export interface ResourceEnvironment {
  client: Client;
  cache: AccountCache;
  /** False in the background and after the session has ended. */
  canFetch(): boolean;
}

type Update<Data> = (data: Data) => Data;

interface PendingRequest<Data> {
  controller: AbortController;
  /** Updates made since the request started. They are newer than its response may be. */
  updates: Update<Data>[];
}

/** The store of one definition and one set of parameters. */
export class Resource<Data, Params> {
  readonly store: StoreApi<ResourceState<Data>>;
  private readonly pendingRequests = new Set<PendingRequest<Data>>();
  private readonly fetchListeners = new Set<() => void>();
  private latestRefresh: Promise<void> = Promise.resolve();
  private retainCount = 0;
  private pollTimer: ReturnType<typeof setInterval> | undefined;

  constructor(
    private readonly definition: ResourceDefinition<Data, Params>,
    private readonly params: Params,
    private readonly cacheKey: string,
    private readonly environment: ResourceEnvironment,
  ) {
    const { cacheSchema } = definition;
    const data = cacheSchema && environment.cache.read(cacheKey, cacheSchema);
    this.store = createStore<ResourceState<Data>>(() => ({ data, error: undefined }));
  }

  /** Keeps the data current until the returned function is called. */
  retain(): () => void {
    this.retainCount += 1;
    if (this.retainCount === 1) {
      // The failure of an earlier visit says nothing about the request that starts now.
      if (this.store.getState().error) this.store.setState({ error: undefined });
      void this.refresh();
      const intervalMs = this.definition.refetchIntervalMs;
      if (intervalMs) this.pollTimer = setInterval(() => void this.refresh(), intervalMs);
    }
    return () => {
      this.retainCount -= 1;
      if (this.retainCount === 0) clearInterval(this.pollTimer);
    };
  }

  /** Calls `listener` after each response is stored. Events do not call it. */
  onFetch(listener: () => void): () => void {
    this.fetchListeners.add(listener);
    return () => void this.fetchListeners.delete(listener);
  }

  /** Fetches the data in place of any pending request. A failure is stored, not thrown. */
  async refresh(): Promise<void> {
    this.abortRequests();
    if (!this.environment.canFetch()) return;
    this.latestRefresh = this.load((request) =>
      this.definition.fetch(request, this.params, this.store.getState().data),
    ).catch((error: unknown) => this.handleFetchError(error));
    await this.waitForRefresh();
  }

  async refreshIfRetained(): Promise<void> {
    if (this.retainCount > 0) await this.refresh();
  }

  /** Resolves when no refresh is pending. */
  async waitForRefresh(): Promise<void> {
    const refresh = this.latestRefresh;
    await refresh;
    if (refresh !== this.latestRefresh) await this.waitForRefresh();
  }

  /** Stores the result of `fetchData`, after applying the updates that were made meanwhile. */
  async load(fetchData: (request: RequestContext) => Promise<Data>): Promise<void> {
    const request: PendingRequest<Data> = { controller: new AbortController(), updates: [] };
    const { signal } = request.controller;
    this.pendingRequests.add(request);
    try {
      const response = await fetchData({ client: this.environment.client, signal });
      if (signal.aborted) return;
      const data = request.updates.reduce((current, update) => update(current), response as Data);
      this.setState({ data, error: undefined });
      this.fetchListeners.forEach((listener) => listener());
    } catch (error) {
      if (!signal.aborted) throw error;
    } finally {
      this.pendingRequests.delete(request);
    }
  }

  update(update: Update<Data>): void {
    for (const request of this.pendingRequests) request.updates.push(update);
    const { data, error } = this.store.getState();
    if (data === undefined) return;
    const updatedData = update(data);
    if (updatedData !== data) this.setState({ data: updatedData, error });
  }

  /** Stores a complete value that another request returned. */
  setData(data: Data): void {
    this.abortRequests();
    this.setState({ data, error: undefined });
  }

  handleEvent(event: PhoneEvent): void {
    const { applyEvent, isInvalidatedBy } = this.definition;
    if (applyEvent) this.update((data) => applyEvent(data, event, this.params));
    if (isInvalidatedBy?.(event, this.params)) void this.refreshIfRetained();
  }

  abortRequests(): void {
    for (const request of this.pendingRequests) request.controller.abort();
    this.pendingRequests.clear();
  }

  clear(): void {
    this.abortRequests();
    this.setState({ data: undefined, error: undefined });
  }

  private handleFetchError(error: unknown): void {
    const isAccessLost = hasErrorCode(error, 'forbidden', 'not_found');
    const data = isAccessLost ? undefined : this.store.getState().data;
    this.setState({ data, error: toApiError(error) });
  }

  private setState(state: ResourceState<Data>): void {
    const { cacheSchema, selectCached } = this.definition;
    const { cache } = this.environment;
    if (state.data === undefined) {
      cache.remove((key) => key === this.cacheKey);
    } else if (cacheSchema) {
      cache.write(this.cacheKey, selectCached?.(state.data) ?? state.data);
    }
    this.store.setState(state);
  }
}
