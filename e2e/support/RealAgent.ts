import { execFile } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

import { ManagedProcess } from '../../dev/stack/ManagedProcess';
import { waitUntil } from '../../dev/stack/waitUntil';

/** The real agent binary, with its data and scripts under `directory`. */
export class RealAgent {
  readonly dataDirectory: string;
  daemon?: ManagedProcess;
  private readonly command: string;
  private readonly env: Record<string, string>;

  constructor(
    binaryDirectory: string,
    readonly directory: string,
  ) {
    this.command = path.join(binaryDirectory, 'hostdeck-agent');
    this.dataDirectory = path.join(directory, 'agent');
    this.env = { HOSTDECK_DATA_DIRECTORY: this.dataDirectory };
  }

  start(serverUrl: string, onLine?: (line: string) => void): void {
    const args = ['run', '--server', serverUrl];
    this.daemon = new ManagedProcess(this.command, args, this.env, onLine);
  }

  async stop(): Promise<void> {
    await this.daemon?.stop();
  }

  /** Returns every pairing code that the daemon has printed. */
  getPairingCodes(): string[] {
    return (this.daemon?.lines ?? []).flatMap(
      (line) => /Pairing code: (\w{8})/.exec(line)?.[1] ?? [],
    );
  }

  async waitForPairingCode(): Promise<string> {
    await waitUntil('the agent prints a pairing code', () => {
      this.daemon?.assertRunning();
      return this.getPairingCodes().length > 0;
    });
    return this.getPairingCodes().at(-1) ?? '';
  }

  async isConnected(): Promise<boolean> {
    this.daemon?.assertRunning();
    // The command fails until the daemon has opened its control socket.
    const status = await this.runCommand('status', '--json').catch(() => '{}');
    return JSON.parse(status).connection === 'connected';
  }

  /** Runs a CLI command and returns its standard output. */
  async runCommand(...args: string[]): Promise<string> {
    const env = { ...process.env, ...this.env };
    return (await promisify(execFile)(this.command, args, { env })).stdout;
  }

  async importScript(fileName: string, source: string): Promise<void> {
    const file = path.join(this.directory, fileName);
    await writeFile(file, source);
    await this.runCommand('script', 'import', file);
  }
}
