import { isUnreachableError } from '../../api/errors';
import type { Machine } from '../../api/generated';
import type { ResourceRegistry } from '../resources/ResourceRegistry';
import { snapshotResource } from './snapshotResource';

/** How far a cached snapshot may lag behind the server's latest one. */
const MAX_LAG_MS = 10 * 60_000;

/** Caches the snapshot of every machine, so that a Dashboard that was never opened works offline. */
export class SnapshotPrefetcher {
  /** By machine id: the time of the latest snapshot when the server last refused it. */
  private readonly failedAtMs = new Map<string, number>();
  private isRunning = false;

  constructor(
    private readonly resources: ResourceRegistry,
    private readonly listMachines: () => Machine[],
  ) {}

  /** Sends one request at a time, so that the requests of the open screen are not delayed. */
  async prefetchSnapshots(): Promise<void> {
    if (this.isRunning) return;
    this.isRunning = true;
    for (const { id } of this.listMachines()) {
      const isReachable = await this.prefetchSnapshot(id);
      if (!isReachable) break;
    }
    this.isRunning = false;
  }

  /** Resolves to false when the server is unreachable. */
  private async prefetchSnapshot(machineId: string): Promise<boolean> {
    // The machine or its permission may have been removed during an earlier request.
    const machine = this.listMachines().find(({ id }) => id === machineId);
    if (!machine?.summary || !machine.permissions.canView) return true;

    const resource = this.resources.getResource(snapshotResource, { machineId });
    const { data } = resource.store.getState();
    const latestAtMs = Date.parse(machine.summary.at);
    const checkedAtMs = Math.max(
      data ? Date.parse(data.at) : 0,
      this.failedAtMs.get(machineId) ?? 0,
    );
    // An offline machine sends no later snapshot, so its last one is fetched whatever the lag.
    if (latestAtMs - checkedAtMs <= (machine.online ? MAX_LAG_MS : 0)) return true;

    await resource.refresh();
    const { data: snapshot, error } = resource.store.getState();
    if (isUnreachableError(error)) return false;
    if (error || snapshot === null) this.failedAtMs.set(machineId, latestAtMs);
    return true;
  }
}
