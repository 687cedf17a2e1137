import { execFile } from 'node:child_process';
import { cp, mkdtemp } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

/** The list in docs/deployment.md. */
const RELEASE_PATHS = [
  'package.json',
  'package-lock.json',
  'packages/core/package.json',
  'apps/mobile/package.json',
  'apps/mobile/dist/web',
  'apps/server/package.json',
  'apps/server/dist',
  'apps/server/migrations',
];

/** Copies the build out of the checkout, installs production dependencies and returns the path. */
export async function installBuild() {
  const directory = await mkdtemp(join(tmpdir(), 'release-'));
  for (const path of RELEASE_PATHS) await cp(path, join(directory, path), { recursive: true });
  await promisify(execFile)(
    'npm',
    ['ci', '--omit=dev', '--workspace=apps/server', '--prefer-offline'],
    { cwd: directory },
  );
  return directory;
}
