import { createStore } from 'zustand/vanilla';

import { createApiClient } from '../api/createApiClient';
import {
  deleteAccount,
  type DeleteAccountData,
  type Session as SessionResponse,
  type User,
} from '../api/generated';
import type { Client } from '../api/generated/client';
import type { Platform } from '../platform/types';
import { AccountCache, deleteCaches } from '../storage/AccountCache';
import {
  loadCredentials,
  removeCredentials,
  saveCredentials,
  type Credentials,
} from '../storage/credentials';
import { loadServerAddress, saveServerAddress } from '../storage/preferences';
import { SignOutQueue } from './auth/SignOutQueue';
import type { Dependencies } from './dependencies';
import { Session } from './session';

export type RuntimeState =
  | { status: 'starting' }
  | { status: 'failed' }
  | { status: 'signedOut'; serverAddress: string; hasSessionExpired: boolean }
  | { status: 'signedIn'; session: Session };

/** Owns the dependencies and moves the app between signed out and signed in. */
export class Runtime {
  readonly store = createStore<RuntimeState>(() => ({ status: 'starting' }));
  readonly platform: Platform;
  readonly appVersion: string;
  private readonly signOutQueue: SignOutQueue;
  private cache: AccountCache | undefined;
  private isDeletingAccount = false;

  constructor(private readonly dependencies: Dependencies) {
    this.platform = dependencies.platform;
    this.appVersion = dependencies.appVersion;
    this.signOutQueue = new SignOutQueue(dependencies);
  }

  /** Restores the stored session without waiting for the network. */
  readonly start = async (): Promise<void> => {
    const { secureStorage, plainStorage, defaultServerAddress } = this.dependencies;
    try {
      const credentials = await loadCredentials(secureStorage);
      // The start neither waits for the queue nor fails with it.
      void Promise.allSettled([this.signOutQueue.restore()]);
      if (credentials) return await this.openSession(credentials);
      await deleteCaches(plainStorage);
      const serverAddress = (await loadServerAddress(plainStorage)) ?? defaultServerAddress;
      this.setState({ status: 'signedOut', serverAddress, hasSessionExpired: false });
    } catch {
      this.setState({ status: 'failed' });
    }
  };

  /** Recovers from a start that keeps failing on unreadable credentials. */
  readonly resetAndStart = async (): Promise<void> => {
    await Promise.allSettled([removeCredentials(this.dependencies.secureStorage)]);
    await this.start();
  };

  /** Ends the session on this phone at once, and on the server as soon as it is reachable. */
  readonly signOut = async (): Promise<void> => {
    const state = this.store.getState();
    if (state.status !== 'signedIn') return;
    const { session } = state;
    await Promise.allSettled([
      this.signOutQueue.add(session.credentials),
      this.closeSession(session, false),
    ]);
  };

  /** Deletes the account on the server, then its data on this phone. */
  async deleteAccount(session: Session, body: DeleteAccountData['body']): Promise<void> {
    this.isDeletingAccount = true;
    try {
      await deleteAccount({ client: session.client, body });
      await this.closeSession(session, false);
    } finally {
      this.isDeletingAccount = false;
    }
  }

  /** A client without a token, for the routes that start a session. */
  createPublicClient(serverAddress: string): Client {
    return createApiClient({ serverAddress, transport: this.dependencies.transport });
  }

  async beginSession(serverAddress: string, { token, user }: SessionResponse): Promise<void> {
    const credentials = { serverAddress, token, userId: user.id };
    await saveServerAddress(this.dependencies.plainStorage, serverAddress);
    await saveCredentials(this.dependencies.secureStorage, credentials);
    await this.openSession(credentials, user);
    this.signOutQueue.sendRequests();
  }

  private async openSession(credentials: Credentials, user?: User): Promise<void> {
    const cache = await AccountCache.open(this.dependencies.plainStorage, credentials);
    const session: Session = new Session({
      dependencies: this.dependencies,
      credentials,
      cache,
      // A deletion closes the socket before its response arrives, which is no expiry.
      onUnauthorized: () => void this.closeSession(session, !this.isDeletingAccount),
    });
    if (user) session.setUser(user);
    this.cache = cache;
    this.setState({ status: 'signedIn', session });
  }

  private async closeSession(session: Session, hasSessionExpired: boolean): Promise<void> {
    const state = this.store.getState();
    // A late 401 of an earlier session must not end the current one.
    if (state.status !== 'signedIn' || state.session !== session) return;
    session.stop();
    this.cache?.close();
    const { serverAddress } = session.credentials;
    this.setState({ status: 'signedOut', serverAddress, hasSessionExpired });
    await Promise.allSettled([
      removeCredentials(this.dependencies.secureStorage),
      deleteCaches(this.dependencies.plainStorage),
      this.platform.imageCache.clear(),
      this.platform.push.unregister(),
    ]);
  }

  private setState(state: RuntimeState): void {
    this.store.setState(state, true);
  }
}
