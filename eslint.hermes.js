const message = 'Phones run this file on Hermes, where this API is missing or incomplete.';

const restrictedGlobals = [
  'BroadcastChannel',
  'Buffer',
  'CompressionStream',
  'DecompressionStream',
  'DOMParser',
  'FinalizationRegistry',
  'IntersectionObserver',
  'Iterator',
  'MessageChannel',
  'ResizeObserver',
  'Temporal',
  'WebAssembly',
  'Worker',
  'crypto',
  'document',
  'history',
  'indexedDB',
  'localStorage',
  'location',
  'matchMedia',
  'navigator',
  'sessionStorage',
  'window',
];

const restrictedStaticMethods = [
  ['Array', 'fromAsync'],
  ['Map', 'groupBy'],
  ['Object', 'groupBy'],
  ['Promise', 'try'],
  ['RegExp', 'escape'],
  ['Response', 'json'],
];

const restrictedMethods = ['isWellFormed', 'throwIfAborted', 'toSorted', 'toWellFormed'];

const restrictedSelectors = [
  "MemberExpression[object.name='Intl'][property.name!=/^(Collator|DateTimeFormat|NumberFormat)$/]",
  // Members of Intl.NumberFormat that iOS lacks.
  'MemberExpression[property.name=/^(formatRange|formatToParts)$/]',
  "NewExpression[callee.object.name='Intl'] Property[key.name=/^(notation|signDisplay)$/]",
  // Expo's TextDecoder reads only UTF-8.
  "NewExpression[callee.name='TextDecoder'][arguments.length>0][arguments.0.value!='utf-8']",
  // Iterator helpers.
  'MemberExpression[object.arguments.length=0][object.callee.property.name=/^(entries|keys|values)$/][property.name!="next"]',
  "MemberExpression[object.callee.property.name='matchAll']",
  // Set operations.
  "CallExpression > MemberExpression.callee[object.name!='z'][property.name=/^(difference|intersection|isDisjointFrom|isSubsetOf|isSupersetOf|symmetricDifference|union)$/]",
  'Literal[regex.flags=/v/]',
];

/** Rejects built-ins that browsers and Node provide, so that no test would notice their absence. */
export const hermesConfig = {
  files: ['apps/mobile/src/**/*.{ts,tsx}', 'packages/core/src/**/*.ts'],
  ignores: ['**/*.{web,test}.{ts,tsx}'],
  rules: {
    'no-restricted-globals': ['error', ...restrictedGlobals.map((name) => ({ name, message }))],
    'no-restricted-properties': [
      'error',
      ...restrictedStaticMethods.map(([object, property]) => ({ object, property, message })),
      ...restrictedMethods.map((property) => ({ property, message })),
    ],
    'no-restricted-syntax': [
      'error',
      ...restrictedSelectors.map((selector) => ({ selector, message })),
    ],
  },
};
