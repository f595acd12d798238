import { randomBytes } from 'node:crypto';
import { appendFileSync } from 'node:fs';
import path from 'node:path';
import getPort from 'get-port';

import { DevServer } from '../../dev/stack/DevServer';
import { RealAgent } from '../support/RealAgent';
import { FaultProxy } from './FaultProxy';
import { PostgresCluster } from './PostgresCluster';
import { Replica } from './Replica';
import type { SeededRandom } from './SeededRandom';

const REPLICA_COUNT = 2;

/** The system under test: PostgreSQL, the replicas behind a proxy, and the real agent. */
export class Deployment {
  readonly postgres = new PostgresCluster();
  readonly replicas: Replica[] = [];
  readonly proxy: FaultProxy;
  readonly agent: RealAgent;

  constructor(
    private readonly binaryDirectory: string,
    private readonly outputDirectory: string,
    random: SeededRandom,
  ) {
    this.proxy = new FaultProxy(random);
    this.agent = new RealAgent(binaryDirectory, outputDirectory);
  }

  async start(): Promise<void> {
    this.postgres.initialize();
    await this.postgres.start();
    await this.proxy.start();
    const jwtSecret = randomBytes(32).toString('hex');
    for (let index = 0; index < REPLICA_COUNT; index++) {
      const server = new DevServer({
        binaryDirectory: this.binaryDirectory,
        databaseUrl: this.postgres.databaseUrl,
        photoDirectory: path.join(this.outputDirectory, 'photos'),
        host: '127.0.0.1',
        port: await getPort({ host: '127.0.0.1' }),
        controlPort: await getPort({ host: '127.0.0.1' }),
        jwtSecret,
        onLine: (line) => this.writeLog(`replica ${index}`, line),
      });
      const replica = new Replica(server, this.proxy);
      this.replicas.push(replica);
      await replica.start();
    }
    this.startAgent();
  }

  startAgent(): void {
    this.agent.start(this.proxy.url, (line) => this.writeLog('agent', line));
  }

  async advanceClock(seconds: number): Promise<void> {
    await Promise.all(this.replicas.map((replica) => replica.advanceClock(seconds)));
  }

  /** Throws if a process has exited by itself. */
  assertRunning(): void {
    this.postgres.process?.assertRunning();
    this.agent.daemon?.assertRunning();
    for (const { server } of this.replicas) server.process?.assertRunning();
  }

  async stop(): Promise<void> {
    this.proxy.stop();
    await this.agent.stop();
    await Promise.all(this.replicas.map((replica) => replica.stop('SIGKILL')));
    await this.postgres.destroy();
  }

  writeLog(source: string, line: string): void {
    const file = path.join(this.outputDirectory, 'processes.log');
    appendFileSync(file, `${new Date().toISOString()} [${source}] ${line}\n`);
  }
}
