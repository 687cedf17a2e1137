import { parse } from 'tldts';
import { SUPPORTED_TLDS } from '../tlds/tld-codes';
import { normalizeName, type NameResult } from './normalize-name';

function isTrackableSuffix(suffix: string): boolean {
  if (SUPPORTED_TLDS.has(suffix)) return true;
  const { isIcann, publicSuffix } = parse(`example.${suffix}`, { extractHostname: false });
  return isIcann === true && publicSuffix === suffix;
}

/** Normalizes a name under an extension sold here or any ICANN suffix of the Public Suffix List. */
export function normalizeTrackedName(input: string): NameResult {
  return normalizeName(input, { has: isTrackableSuffix });
}
