/** From the highest layer to the lowest. A module imports only modules of later layers. */
const moduleLayers = [
  ['buyer-pages'],
  ['bulk-jobs', 'renewals', 'public-pages', 'imports', 'reports'],
  ['orders'],
  ['sales'],
  ['inquiries', 'transfers', 'search'],
  ['listings'],
  ['dns', 'auth-codes', 'external-domains'],
  ['domains'],
  ['payments', 'contacts', 'tlds'],
  ['accounts'],
  ['notifications'],
];

const server = '^apps/server/src';
const testFiles = '\\.test\\.tsx?$';

function forbidImport(name, fromPath, to) {
  return { name, severity: 'error', from: { path: fromPath, pathNot: testFiles }, to };
}

export default {
  forbidden: [
    {
      name: 'no-cycles',
      severity: 'error',
      from: {},
      to: { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } },
    },
    ...moduleLayers.map((names, index) =>
      forbidImport('module-layers', `${server}/modules/(${names.join('|')})/`, {
        path: `${server}/modules/`,
        pathNot: `${server}/modules/(${['$1', ...moduleLayers.slice(index + 1).flat()].join('|')})/`,
      }),
    ),
    forbidImport(
      'module-has-a-layer',
      `${server}/modules/(?!(${moduleLayers.flat().join('|')})/)`,
      {},
    ),
    forbidImport('no-modules-below', `${server}/(infrastructure|interfaces|adapters)/`, {
      path: `${server}/modules/`,
    }),
    forbidImport('interfaces-are-lowest', `${server}/interfaces/`, {
      path: `${server}/infrastructure/`,
    }),
    forbidImport(
      'adapters-from-entry-points',
      `${server}/(modules/|infrastructure/|interfaces/|create-server)`,
      { path: `${server}/adapters/` },
    ),
    forbidImport('core-is-independent', '^packages/', { path: '^apps/' }),
    forbidImport('app-without-server', '^apps/mobile/', { path: '^apps/server/' }),
    forbidImport('no-stand-ins-in-product', '^(apps|packages)/', { path: '^(dev|test|bench)/' }),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '(^|/)(node_modules|dist|\\.expo)/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'node', 'default'],
    },
  },
};
