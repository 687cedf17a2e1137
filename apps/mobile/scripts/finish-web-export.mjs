// Runs after `expo export`: adds the service worker, and a Brotli copy of each script.
import { createHash } from 'node:crypto';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { brotliCompress, constants } from 'node:zlib';
import { arrangeStartupScripts } from './arrange-startup-scripts.mjs';
import { listRoutes } from './list-routes.cjs';

const outputDirectory = new URL('../dist/web/', import.meta.url);

async function listPaths(directory) {
  return (await readdir(directory, { recursive: true }))
    .map((path) => path.replaceAll('\\', '/'))
    .sort();
}

/** Returns the first URL segment of each route, without expo-router's own, such as `+not-found`. */
function listRouteSegments() {
  const segments = listRoutes().map((route) => route.split('/')[1]);
  return [...new Set(segments)].filter((segment) => !segment.startsWith('+'));
}

async function writeServiceWorker(outputPaths) {
  const assetPaths = outputPaths.filter(
    (path) => /\.(html|js|css|woff2)$/.test(path) && !path.includes('/sentry-'),
  );
  const hash = createHash('sha256');
  for (const path of assetPaths) hash.update(await readFile(new URL(path, outputDirectory)));
  const manifest = {
    version: hash.digest('hex').slice(0, 16),
    assetPaths: assetPaths.map((path) => `/${path}`),
    routeSegments: listRouteSegments(),
  };
  const source = await readFile(new URL('service-worker.js', import.meta.url), 'utf8');
  await writeFile(
    new URL('service-worker.js', outputDirectory),
    `const MANIFEST = ${JSON.stringify(manifest)};\n${source}`,
  );
}

async function compressFile(path) {
  const content = await readFile(new URL(path, outputDirectory));
  const compressed = await promisify(brotliCompress)(content, {
    params: { [constants.BROTLI_PARAM_QUALITY]: 9 },
  });
  await writeFile(new URL(`${path}.br`, outputDirectory), compressed);
}

await arrangeStartupScripts(outputDirectory);
const outputPaths = await listPaths(outputDirectory);
await writeServiceWorker(outputPaths);
await Promise.all(outputPaths.filter((path) => path.endsWith('.js')).map(compressFile));
