import type { ZodType } from 'zod';

import type { PhoneEvent } from '../../api/generated';
import type { Client } from '../../api/generated/client';

/** Compared by value. A `machineId` ties the data to that machine's lifetime and permissions. */
export type ResourceParams = Record<string, string | number | undefined>;

/** Spread into the options of a generated SDK call. */
export interface RequestContext {
  client: Client;
  signal: AbortSignal;
}

/** How one kind of server data is fetched, cached and kept current. */
export interface ResourceDefinition<Data, Params> {
  /** Unique. Part of the cache key. */
  name: string;
  /** When set, the data is stored on the phone and checked against this schema when it is read. */
  cacheSchema?: ZodType<Data>;
  /** The part of `data` that is stored. All of it by default. */
  selectCached?(data: Data): Data;
  /** Polls at this interval while the data is on screen. */
  refetchIntervalMs?: number;
  fetch(request: RequestContext, params: Params, current: Data | undefined): Promise<Data>;
  /** Must be pure and idempotent, and return `data` itself for an event that changes nothing. */
  applyEvent?(data: Data, event: PhoneEvent, params: Params): Data;
  isInvalidatedBy?(event: PhoneEvent, params: Params): boolean;
}

export interface Page {
  items: { id: string }[];
  nextCursor: string | null;
}

export interface PagedResourceDefinition<Data extends Page, Params> extends ResourceDefinition<
  Data,
  Params
> {
  fetchPage(request: RequestContext, params: Params, cursor: string | undefined): Promise<Data>;
}

const MAX_CACHED_ITEM_COUNT = 100;
/** A refetch of a longer list keeps only its start. */
const MAX_REFETCHED_PAGE_COUNT = 10;

export function defineResource<Data, Params = ResourceParams>(
  definition: ResourceDefinition<Data, Params>,
): ResourceDefinition<Data, Params> {
  return definition;
}

export function appendPage<Data extends Page>(data: Data, page: Data): Data {
  const heldIds = new Set(data.items.map((item) => item.id));
  const newItems = page.items.filter((item) => !heldIds.has(item.id));
  return { ...data, items: [...data.items, ...newItems], nextCursor: page.nextCursor };
}

export function definePagedResource<Data extends Page, Params = ResourceParams>(
  definition: Omit<PagedResourceDefinition<Data, Params>, 'fetch'>,
): PagedResourceDefinition<Data, Params> {
  return {
    ...definition,
    // The cursor of a shortened list is unknown until the refetch that follows each start.
    selectCached: (data) =>
      data.items.length > MAX_CACHED_ITEM_COUNT
        ? { ...data, items: data.items.slice(0, MAX_CACHED_ITEM_COUNT), nextCursor: null }
        : data,
    // Refetches as many items as are held, so that the list keeps its scroll position.
    async fetch(request, params, current) {
      const heldCount = current?.items.length ?? 0;
      let data = await definition.fetchPage(request, params, undefined);
      for (let pageCount = 1; pageCount < MAX_REFETCHED_PAGE_COUNT; pageCount += 1) {
        if (data.nextCursor === null || data.items.length >= heldCount) break;
        data = appendPage(data, await definition.fetchPage(request, params, data.nextCursor));
      }
      return data;
    },
  };
}
