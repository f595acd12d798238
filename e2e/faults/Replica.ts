import { isAxiosError } from 'axios';

import type { DevServer } from '../../dev/stack/DevServer';
import type { FaultProxy } from './FaultProxy';

/** A server behind the proxy. Its clock keeps its offset across restarts. */
export class Replica {
  private clockOffsetSeconds = 0;

  constructor(
    readonly server: DevServer,
    private readonly proxy: FaultProxy,
  ) {}

  private get port(): number {
    return Number(new URL(this.server.url).port);
  }

  async start(): Promise<void> {
    await this.server.start();
    await this.advanceProcessClock(this.clockOffsetSeconds);
    this.proxy.serverPorts.add(this.port);
  }

  async stop(signal: NodeJS.Signals): Promise<void> {
    this.proxy.serverPorts.delete(this.port);
    await this.server.process?.stop(signal);
  }

  async advanceClock(seconds: number): Promise<void> {
    this.clockOffsetSeconds += seconds;
    if (this.proxy.serverPorts.has(this.port)) await this.advanceProcessClock(seconds);
  }

  private async advanceProcessClock(seconds: number): Promise<void> {
    try {
      await this.server.control.advanceClock(seconds);
    } catch (error) {
      // Status 500 means that the clock has moved and the sweeps failed, as without PostgreSQL.
      if (!isAxiosError(error) || error.status !== 500) throw error;
    }
  }
}
