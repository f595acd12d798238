// Exports the iOS and Android release bundles, and fails if either holds a file from dev/.
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';

import { LOCAL_DIRECTORY, ROOT_DIRECTORY } from '../stack/paths';

const PLATFORMS = ['ios', 'android'];
const outputDirectory = path.join(LOCAL_DIRECTORY, 'production');
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function exportBundles(): void {
  const platformArgs = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  execFileSync(
    'npx',
    ['expo', 'export', ...platformArgs, '--source-maps', '--output-dir', outputDirectory],
    { cwd: ROOT_DIRECTORY, stdio: 'inherit' },
  );
}

function listBundledFiles(platform: string): string[] {
  const directory = path.join(outputDirectory, '_expo/static/js', platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .map((fileName) => readFileSync(path.join(directory, fileName), 'utf8'))
    .flatMap((json) => sourceMapSchema.parse(JSON.parse(json)).sources);
}

function checkBundle(platform: string): void {
  const files = listBundledFiles(platform);
  if (!files.some((file) => file.startsWith('/src/'))) {
    throw new Error(`The ${platform} source map lists no file under /src/`);
  }
  const developmentFiles = files.filter((file) => file.startsWith('/dev/'));
  if (developmentFiles.length > 0) {
    throw new Error(`The ${platform} bundle holds ${developmentFiles.join(', ')}`);
  }
  console.log(`${platform}: ${files.length} modules, none from dev/`);
}

exportBundles();
PLATFORMS.forEach(checkBundle);
