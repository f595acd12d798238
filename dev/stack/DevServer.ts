import { randomBytes } from 'node:crypto';
import path from 'node:path';

import { getReadiness } from '../../src/api/generated';
import { createApiClient } from './apiClient';
import { DevControl } from './DevControl';
import { ManagedProcess } from './ManagedProcess';
import { waitUntil } from './waitUntil';

interface DevServerOptions {
  binaryDirectory: string;
  databaseUrl: string;
  photoDirectory: string;
  host: string;
  port: number;
  controlPort: number;
  /** Random by default, which ends the sessions of an earlier instance. */
  jwtSecret?: string;
  onLine?: (line: string) => void;
}

/** The Go server's development entry as a child process. It can be stopped and started again. */
export class DevServer {
  readonly url: string;
  readonly control: DevControl;
  process?: ManagedProcess;
  private readonly jwtSecret: string;

  constructor(private readonly options: DevServerOptions) {
    this.url = `http://127.0.0.1:${options.port}`;
    this.control = new DevControl(`http://127.0.0.1:${options.controlPort}`);
    this.jwtSecret = options.jwtSecret ?? randomBytes(32).toString('hex');
  }

  async start(): Promise<void> {
    const { options } = this;
    const env = {
      DATABASE_URL: options.databaseUrl,
      LISTEN_ADDRESS: `${options.host}:${options.port}`,
      CONTROL_ADDRESS: `127.0.0.1:${options.controlPort}`,
      PHOTO_DIRECTORY: options.photoDirectory,
      JWT_SECRET: this.jwtSecret,
      DATABASE_POOL_SIZE: '6',
    };
    const command = path.join(options.binaryDirectory, 'devserver');
    const child = new ManagedProcess(command, [], env, options.onLine);
    this.process = child;

    const client = createApiClient(this.url);
    await waitUntil(`the server at ${this.url} is ready`, async () => {
      child.assertRunning();
      const { status } = await getReadiness({ client, throwOnError: false });
      return status === 204;
    });
  }

  async stop(): Promise<void> {
    await this.process?.stop();
  }
}
