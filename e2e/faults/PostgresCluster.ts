import { execFileSync, spawnSync } from 'node:child_process';
import { chownSync, existsSync, mkdtempSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { ManagedProcess } from '../../dev/stack/ManagedProcess';
import { waitUntil } from '../../dev/stack/waitUntil';

/** Debian keeps the server programs off PATH, in the directory that pg_config names. */
function findProgram(name: string): string {
  const { status, stdout } = spawnSync('pg_config', ['--bindir'], { encoding: 'utf8' });
  const directories = [
    ...(status === 0 ? [stdout.trim()] : []),
    ...(process.env.PATH ?? '').split(path.delimiter),
  ];
  const program = directories.map((directory) => path.join(directory, name)).find(existsSync);
  if (!program) {
    throw new Error(`${name} is neither in pg_config's bindir nor on PATH. Install PostgreSQL.`);
  }
  return program;
}

/** PostgreSQL refuses to run as root. */
function findUnprivilegedUser(): { uid: number; gid: number } | undefined {
  if (process.getuid?.() !== 0) return undefined;
  const readId = (flag: string) => Number(execFileSync('id', [flag, 'nobody']));
  return { uid: readId('-u'), gid: readId('-g') };
}

/** A PostgreSQL cluster in a temporary directory. It listens only on a Unix socket in there. */
export class PostgresCluster {
  readonly directory = mkdtempSync(path.join(tmpdir(), 'hostdeck-pg-'));
  readonly databaseUrl = `postgres:///hostdeck?user=postgres&port=5432&host=${encodeURIComponent(this.directory)}`;
  process?: ManagedProcess;
  private readonly user = findUnprivilegedUser();
  private readonly spawnOptions = { ...this.user, cwd: this.directory };

  initialize(): void {
    if (this.user) chownSync(this.directory, this.user.uid, this.user.gid);
    const options = '--username=postgres --auth=trust --locale=C --encoding=UTF8 --no-sync';
    execFileSync(findProgram('initdb'), ['-D', 'data', ...options.split(' ')], this.spawnOptions);
  }

  async start(): Promise<void> {
    // Only processes crash here, never the kernel, so a write survives without fsync.
    const settings = ['-c', 'fsync=off', '-c', 'listen_addresses=', '-c', 'port=5432'];
    const child = new ManagedProcess(
      findProgram('postgres'),
      ['-D', 'data', '-k', this.directory, ...settings],
      { LC_ALL: 'C' },
      undefined,
      this.spawnOptions,
    );
    this.process = child;
    await waitUntil('PostgreSQL accepts connections', () => {
      child.assertRunning();
      return child.lines.some((line) => line.includes('ready to accept connections'));
    });
  }

  /** An `immediate` shutdown is a crash: it writes no checkpoint and loses asynchronous commits. */
  async stop(mode: 'fast' | 'immediate'): Promise<void> {
    await this.process?.stop(mode === 'fast' ? 'SIGINT' : 'SIGQUIT');
  }

  async destroy(): Promise<void> {
    await this.stop('immediate');
    await rm(this.directory, { recursive: true });
  }
}
