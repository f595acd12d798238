import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

/** A child process whose output is kept line by line. */
export class ManagedProcess {
  readonly lines: string[] = [];
  readonly exited: Promise<unknown>;
  private readonly child: ChildProcess;

  constructor(
    command: string,
    args: string[],
    env: Record<string, string>,
    onLine?: (line: string) => void,
    spawnOptions: Pick<SpawnOptions, 'uid' | 'gid' | 'cwd'> = {},
  ) {
    const child = spawn(command, args, { ...spawnOptions, env: { ...process.env, ...env } });
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on('line', (line) => {
        this.lines.push(line);
        onLine?.(line);
      });
    }
    this.child = child;
    this.exited = once(child, 'close');
  }

  /** Throws an error with the last line of output if the process has exited. */
  assertRunning(): void {
    if (this.child.exitCode !== null || this.child.signalCode !== null) {
      throw new Error(`${this.child.spawnfile} exited: ${this.lines.at(-1)}`);
    }
  }

  sendSignal(signal: NodeJS.Signals): void {
    this.child.kill(signal);
  }

  async stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<void> {
    this.sendSignal(signal);
    // A process that is suspended by SIGSTOP handles the signal only after it continues.
    this.sendSignal('SIGCONT');
    await this.exited;
  }
}
