// CommonJS, because `import.meta.url` is unavailable under Jest's Babel preset.
const { readdirSync } = require('node:fs');
const { join } = require('node:path');

const ROUTES_DIRECTORY = join(__dirname, '../src/app');

/** Returns the URL pattern of each route file: `(app)/orders/[id].tsx` gives `/orders/[id]`. */
function listRoutes() {
  return readdirSync(ROUTES_DIRECTORY, { recursive: true })
    .filter((path) => path.endsWith('.tsx') && !path.endsWith('_layout.tsx'))
    .map((path) => `/${path.replaceAll('\\', '/')}`)
    .map((path) => path.replace(/\/\(\w+\)|(\/index)?\.tsx$/g, '') || '/')
    .sort();
}

module.exports = { ROUTES_DIRECTORY, listRoutes };
