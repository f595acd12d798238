import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { LOCAL_DIRECTORY, ROOT_DIRECTORY } from './paths';

/** Builds `devserver` and `hostdeck-agent`, and returns the directory that holds them. */
export function buildBinaries(): string {
  const outputDirectory = path.join(LOCAL_DIRECTORY, 'bin');
  const buildCommand = (moduleName: string, command: string) =>
    execFileSync('go', ['build', '-o', path.join(outputDirectory, command), `./cmd/${command}`], {
      cwd: path.join(ROOT_DIRECTORY, moduleName),
      env: { ...process.env, CGO_ENABLED: '0' },
      stdio: 'inherit',
    });
  buildCommand('server', 'devserver');
  buildCommand('agent', 'hostdeck-agent');
  return outputDirectory;
}
