import type { ZodType } from 'zod';

import type { Credentials } from './credentials';
import { parseJson } from './parseJson';
import type { PlainStorage } from './types';

const ROOT_PREFIX = 'hostdeck:cache:';
const FORMAT_VERSION = 1;

/** Writes are batched, since a watched machine changes every second. */
const FLUSH_DELAY_MS = 5_000;

function warnOfStorageError(error: unknown): void {
  console.warn('Cache storage failed; continuing from memory', error);
}

/** Deletes the cached data of every account and format version, except under `retainedPrefix`. */
export async function deleteCaches(storage: PlainStorage, retainedPrefix?: string): Promise<void> {
  const isRetained = (key: string) =>
    retainedPrefix !== undefined && key.startsWith(retainedPrefix);
  try {
    const keys = await storage.getAllKeys();
    const obsoleteKeys = keys.filter((key) => key.startsWith(ROOT_PREFIX) && !isRetained(key));
    if (obsoleteKeys.length > 0) await storage.multiRemove(obsoleteKeys);
  } catch (error) {
    warnOfStorageError(error);
  }
}

/** One account's cached server data. It is loaded whole, so that reads are synchronous. */
export class AccountCache {
  private readonly texts = new Map<string, string>();
  private readonly pendingValues = new Map<string, unknown>();
  private flushTimer: ReturnType<typeof setTimeout> | undefined;
  private isClosed = false;

  private constructor(
    private readonly storage: PlainStorage,
    private readonly prefix: string,
  ) {}

  static async open(storage: PlainStorage, { serverAddress, userId }: Credentials) {
    const prefix = `${ROOT_PREFIX}v${FORMAT_VERSION}:${serverAddress}:${userId}:`;
    const cache = new AccountCache(storage, prefix);
    await deleteCaches(storage, prefix);
    await cache.load().catch(warnOfStorageError);
    return cache;
  }

  /** Returns the last flushed value. A value that fails `schema` is deleted. */
  read<Value>(key: string, schema: ZodType<Value>): Value | undefined {
    const value = parseJson(this.texts.get(key), schema);
    if (value === undefined && this.texts.has(key)) this.remove((other) => other === key);
    return value;
  }

  write(key: string, value: unknown): void {
    if (this.isClosed) return;
    this.pendingValues.set(key, value);
    this.flushTimer ??= setTimeout(() => this.flush(), FLUSH_DELAY_MS);
  }

  getKeys(): string[] {
    return [...new Set([...this.texts.keys(), ...this.pendingValues.keys()])];
  }

  remove(matchesKey: (key: string) => boolean): void {
    const keys = this.getKeys().filter(matchesKey);
    if (keys.length === 0) return;
    for (const key of keys) {
      this.texts.delete(key);
      this.pendingValues.delete(key);
    }
    this.storage.multiRemove(keys.map((key) => this.prefix + key)).catch(warnOfStorageError);
  }

  flush(): void {
    clearTimeout(this.flushTimer);
    this.flushTimer = undefined;
    const pairs: [string, string][] = [];
    for (const [key, value] of this.pendingValues) {
      const text = JSON.stringify(value);
      if (text !== this.texts.get(key)) pairs.push([this.prefix + key, text]);
      this.texts.set(key, text);
    }
    this.pendingValues.clear();
    if (pairs.length > 0) this.storage.multiSet(pairs).catch(warnOfStorageError);
  }

  /** Stores the pending values and ignores later writes. */
  close(): void {
    this.flush();
    this.isClosed = true;
  }

  private async load(): Promise<void> {
    const keys = (await this.storage.getAllKeys()).filter((key) => key.startsWith(this.prefix));
    for (const [key, text] of await this.storage.multiGet(keys)) {
      if (text !== null) this.texts.set(key.slice(this.prefix.length), text);
    }
  }
}
