import { existsSync } from 'node:fs';
import { resolve } from 'node:path';

/** Resolves `relativePath` in the directory of third-party schemas and test data. */
export function getConformancePath(relativePath) {
  const directory = process.env.CONFORMANCE_DATA_DIRECTORY;
  if (directory && existsSync(resolve(directory, relativePath)))
    return resolve(directory, relativePath);
  throw new Error(`Set CONFORMANCE_DATA_DIRECTORY to a directory that contains ${relativePath}`);
}
