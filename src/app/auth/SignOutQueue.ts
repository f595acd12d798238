import { createApiClient } from '../../api/createApiClient';
import { hasErrorCode } from '../../api/errors';
import { signOut } from '../../api/generated';
import type { Unsubscribe } from '../../platform/types';
import {
  loadPendingSignOuts,
  savePendingSignOuts,
  type Credentials,
} from '../../storage/credentials';
import type { Dependencies } from '../dependencies';

/**
 * Sessions that have ended on this phone but not yet on their server, which would keep sending
 * alerts to their push token. Each is retried at launch, on resume and when the network changes.
 */
export class SignOutQueue {
  private pendingSignOuts: Credentials[] = [];
  private readonly tokensInFlight = new Set<string>();
  private subscriptions: Unsubscribe[] = [];

  constructor(private readonly dependencies: Dependencies) {}

  /** Continues with the sign-outs that an earlier launch stored. */
  async restore(): Promise<void> {
    this.setPendingSignOuts(await loadPendingSignOuts(this.dependencies.secureStorage));
    this.sendRequests();
  }

  /** Resolves once `credentials` is stored, without waiting for the server. */
  async add(credentials: Credentials): Promise<void> {
    this.setPendingSignOuts([...this.pendingSignOuts, credentials]);
    this.sendRequests();
    await savePendingSignOuts(this.dependencies.secureStorage, this.pendingSignOuts);
  }

  sendRequests(): void {
    const unsent = this.pendingSignOuts.filter(({ token }) => !this.tokensInFlight.has(token));
    void Promise.allSettled(unsent.map((credentials) => this.revokeSession(credentials)));
  }

  private async revokeSession({ serverAddress, token }: Credentials): Promise<void> {
    const { transport, secureStorage } = this.dependencies;
    this.tokensInFlight.add(token);
    try {
      await signOut({ client: createApiClient({ serverAddress, token, transport }) });
    } catch (error) {
      // `unauthorized` means that the server has already ended the session.
      if (!hasErrorCode(error, 'unauthorized')) return;
    } finally {
      this.tokensInFlight.delete(token);
    }
    this.setPendingSignOuts(this.pendingSignOuts.filter((other) => other.token !== token));
    await savePendingSignOuts(secureStorage, this.pendingSignOuts);
  }

  private setPendingSignOuts(pendingSignOuts: Credentials[]): void {
    const { network, appState } = this.dependencies.platform;
    this.pendingSignOuts = pendingSignOuts;
    for (const unsubscribe of this.subscriptions.splice(0)) unsubscribe();
    if (pendingSignOuts.length === 0) return;
    this.subscriptions = [
      network.subscribe(({ isConnected }) => isConnected && this.sendRequests()),
      appState.subscribe((isForeground) => isForeground && this.sendRequests()),
    ];
  }
}
