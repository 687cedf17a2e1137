import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';

/** Strings that occur in the stand-ins, their routes and the demo data, and survive minification. */
const STAND_IN_PATTERN =
  /createFake|fakes\.[a-z_]+|\/dev\/(accounts|clock|registry|payments)|demo@example\.com/;

async function readBuildFiles(directory, extension) {
  const paths = (await readdir(directory, { recursive: true })).filter((path) =>
    path.endsWith(extension),
  );
  expect(paths.length).toBeGreaterThanOrEqual(2);
  return Promise.all(paths.map((path) => readFile(join(directory, path), 'latin1')));
}

test.each([
  ['apps/server/dist', '.js'],
  ['apps/mobile/dist/web', '.js'],
  ['apps/mobile/dist/native', '.hbc'],
])('%s contains no stand-in', async (directory, extension) => {
  for (const content of await readBuildFiles(directory, extension)) {
    expect(STAND_IN_PATTERN.exec(content)?.[0]).toBeUndefined();
  }
});

test('the server is built only from its own source, core and libraries', async () => {
  const sources = (await readBuildFiles('apps/server/dist', '.map')).flatMap(
    (text) => JSON.parse(text).sources,
  );
  const productPattern = /^\.\.\/src\/|\/packages\/core\/|\/node_modules\//;
  expect(sources.filter((path) => !productPattern.test(path) || path.includes('.test.'))).toEqual(
    [],
  );
});
