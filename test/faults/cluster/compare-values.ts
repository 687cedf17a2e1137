import { isDeepStrictEqual } from 'node:util';

/** Returns one violation if the values differ, and otherwise none. */
export function compareValues(description, actual, expected) {
  return isDeepStrictEqual(actual, expected)
    ? []
    : [`${description}: expected ${JSON.stringify(expected)}, got ${JSON.stringify(actual)}`];
}
