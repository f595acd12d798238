import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

import type { SeededRandom } from './SeededRandom';

export type Direction = 'toServer' | 'toClient';

/** One direction of a connection. */
interface Stream {
  direction: Direction;
  source: Socket;
  destination: Socket;
}

/** A TCP load balancer on loopback whose connections can be stalled and cut. */
export class FaultProxy {
  /** Each new connection goes to one of these loopback ports. */
  readonly serverPorts = new Set<number>();
  private readonly streams = new Set<Stream>();
  private readonly stalledDirections = new Set<Direction>();
  private readonly listener = createServer({ noDelay: true }, (client) => this.accept(client));

  constructor(private readonly random: SeededRandom) {}

  get url(): string {
    return `http://127.0.0.1:${(this.listener.address() as AddressInfo).port}`;
  }

  async start(): Promise<void> {
    await once(this.listener.listen(0, '127.0.0.1'), 'listening');
  }

  stop(): void {
    this.listener.close();
    this.cutConnections();
  }

  /** Holds back the data of present and future connections until `resumeStreams`. */
  stallStreams(...directions: Direction[]): void {
    for (const direction of directions) this.stalledDirections.add(direction);
    this.updatePipes();
  }

  resumeStreams(): void {
    this.stalledDirections.clear();
    this.updatePipes();
  }

  /** Closes every connection and discards the data that is held back. */
  cutConnections(): void {
    for (const { source } of this.streams) source.destroy();
  }

  private accept(client: Socket): void {
    if (this.serverPorts.size === 0) {
      client.destroy();
      return;
    }
    const port = this.random.drawItem([...this.serverPorts]);
    const server = connect({ host: '127.0.0.1', port, noDelay: true });
    this.addStream({ direction: 'toServer', source: client, destination: server });
    this.addStream({ direction: 'toClient', source: server, destination: client });
  }

  private addStream(stream: Stream): void {
    this.streams.add(stream);
    stream.source.on('error', () => stream.destination.destroy());
    stream.source.on('close', () => {
      this.streams.delete(stream);
      stream.destination.destroySoon();
    });
    this.updatePipe(stream);
  }

  private updatePipes(): void {
    for (const stream of this.streams) this.updatePipe(stream);
  }

  private updatePipe({ direction, source, destination }: Stream): void {
    source.unpipe(destination);
    if (!this.stalledDirections.has(direction)) source.pipe(destination);
  }
}
