import { shallow } from 'zustand/shallow';

import { createApiClient } from '../api/createApiClient';
import { createIdempotentSender } from '../api/createIdempotentSender';
import type { Machine, PhoneEvent, User } from '../api/generated';
import type { Client } from '../api/generated/client';
import { LiveSocket } from '../api/LiveSocket';
import type { NetworkState, Platform, Unsubscribe } from '../platform/types';
import type { AccountCache } from '../storage/AccountCache';
import type { Credentials } from '../storage/credentials';
import { registerPushToken } from './auth/registerPushToken';
import { userResource } from './auth/userResource';
import { Connection } from './Connection';
import type { Dependencies } from './dependencies';
import { favoritesResource } from './favorites/favoritesResource';
import { machinesResource } from './machines/machinesResource';
import { SnapshotPrefetcher } from './readings/SnapshotPrefetcher';
import type { ResourceDefinition } from './resources/definition';
import { ResourceRegistry } from './resources/ResourceRegistry';

interface SessionOptions {
  dependencies: Dependencies;
  credentials: Credentials;
  cache: AccountCache;
  /** The server no longer accepts the token. */
  onUnauthorized(): void;
}

/** One signed-in account. It uses the network only between `start` and `stop`, in the foreground. */
export class Session {
  readonly credentials: Credentials;
  readonly client: Client;
  readonly connection: Connection;
  readonly clock = { now: () => this.connection.now() };
  readonly sendOnce = createIdempotentSender();

  private readonly platform: Platform;
  private readonly cache: AccountCache;
  private readonly resources: ResourceRegistry;
  private readonly socket: LiveSocket;
  private readonly eventListeners = new Set<(event: PhoneEvent) => void>();
  private readonly removalListeners = new Set<(machine: Machine) => void>();
  private subscriptions: Unsubscribe[] = [];
  private networkState: NetworkState | undefined;
  private isActive = false;
  private hasRegisteredPushToken = false;

  constructor({ dependencies, credentials, cache, onUnauthorized }: SessionOptions) {
    const { serverAddress, token } = credentials;
    const { platform, transport } = dependencies;
    this.credentials = credentials;
    this.platform = platform;
    this.cache = cache;
    this.connection = new Connection(cache);
    this.client = createApiClient({
      serverAddress,
      token,
      transport,
      observeRequest: () => {
        const recordEnd = this.connection.observeRequest();
        return (error) => {
          recordEnd(error);
          if (error?.code === 'unauthorized') onUnauthorized();
        };
      },
    });
    this.resources = new ResourceRegistry({
      client: this.client,
      cache,
      canFetch: () => this.isActive,
    });
    this.socket = new LiveSocket({
      serverAddress,
      token,
      transport,
      onEvent: (event) => this.handleSocketEvent(event),
      onConnect: () => this.handleConnect(),
      // The result of this request tells a lost socket from a lost server.
      onDisconnect: () => void this.getResource(machinesResource, {}).refresh(),
      onSessionEnded: onUnauthorized,
    });
  }

  start(): void {
    const machines = this.getResource(machinesResource, {});
    const prefetcher = new SnapshotPrefetcher(
      this.resources,
      () => machines.store.getState().data ?? [],
    );
    this.subscriptions = [
      machines.store.subscribe((state, previous) =>
        this.clearInaccessibleData(previous.data ?? [], state.data ?? []),
      ),
      machines.onFetch(() => void prefetcher.prefetchSnapshots()),
      machines.retain(),
      // Favorites must work offline even if their tab has never been opened.
      this.getResource(favoritesResource, {}).retain(),
      this.platform.appState.subscribe((isForeground) => this.setActive(isForeground)),
      this.platform.network.subscribe((state) => this.handleNetworkState(state)),
    ];
    this.setActive(this.platform.appState.isForeground());
  }

  stop(): void {
    for (const unsubscribe of this.subscriptions.splice(0)) unsubscribe();
    this.setActive(false);
  }

  getResource<Data, Params extends object>(
    definition: ResourceDefinition<Data, Params>,
    params: Params,
  ) {
    return this.resources.getResource(definition, params);
  }

  /** Refetches the machine and whatever is on screen for it. */
  async refreshMachine(machineId: string): Promise<void> {
    await Promise.all([
      this.getResource(machinesResource, {}).refresh(),
      this.resources.refreshMachine(machineId),
    ]);
  }

  /** Applies a socket event, or the result of a write in the same form, to every resource. */
  publish(event: PhoneEvent): void {
    this.resources.handleEvent(event);
    for (const listener of this.eventListeners) listener(event);
  }

  onEvent(listener: (event: PhoneEvent) => void): Unsubscribe {
    this.eventListeners.add(listener);
    return () => void this.eventListeners.delete(listener);
  }

  onMachineRemoved(listener: (machine: Machine) => void): Unsubscribe {
    this.removalListeners.add(listener);
    return () => void this.removalListeners.delete(listener);
  }

  setUser(user: User): void {
    this.getResource(userResource, {}).setData(user);
  }

  /** Asks for a snapshot of this machine every second. Null stops them. */
  watchMachine(machineId: string | null): void {
    this.socket.watchMachine(machineId);
  }

  private handleSocketEvent(event: PhoneEvent): void {
    if (event.clock) this.connection.synchronizeClock(event.clock.now);
    this.connection.recordContact();
    if (event.resync) this.resources.refreshRetained();
    this.publish(event);
  }

  private handleConnect(): void {
    this.resources.refreshRetained();
    if (this.hasRegisteredPushToken) return;
    // Repeated on each connection until it succeeds, since the user may grant permission later.
    void registerPushToken(this, this.platform.push).then((isRegistered) => {
      this.hasRegisteredPushToken = isRegistered;
    });
  }

  private setActive(isActive: boolean): void {
    if (isActive === this.isActive) return;
    this.isActive = isActive;
    if (isActive) {
      this.reconnect();
    } else {
      this.socket.close();
      this.resources.abortRequests();
      this.cache.flush();
    }
  }

  private handleNetworkState(state: NetworkState): void {
    const hasChanged = this.networkState !== undefined && !shallow(this.networkState, state);
    this.networkState = state;
    if (!state.isConnected) this.connection.recordOffline();
    // A socket that was opened on the previous network would only fail after its timeout.
    if (hasChanged && this.isActive) this.reconnect();
  }

  private reconnect(): void {
    this.socket.connect();
    this.resources.refreshRetained();
  }

  /** Compares lists, so that it also finds changes whose event was missed. */
  private clearInaccessibleData(previousMachines: Machine[], machines: Machine[]): void {
    const permissionsById = new Map(machines.map(({ id, permissions }) => [id, permissions]));
    for (const machine of previousMachines) {
      const permissions = permissionsById.get(machine.id);
      if (shallow(machine.permissions, permissions)) continue;
      this.resources.clearMachine(machine.id);
      void this.platform.imageCache.clear();
      if (permissions) void this.resources.refreshMachine(machine.id);
      else this.removalListeners.forEach((listener) => listener(machine));
    }
  }
}
