import { createNameError, type NameError } from '../names/name-error';
import { normalizeName, normalizeNameSyntax } from '../names/normalize-name';
import { SUPPORTED_TLDS, TLD_CODES } from '../tlds/tld-codes';

export const MAX_SEARCH_NAME_COUNT = 5000;
export const SEARCH_LIMIT_MESSAGE =
  'One search checks at most 5,000 names. Use fewer names or extensions.';

export interface RejectedTerm {
  input: string;
  message: string;
}

export type SearchQuery =
  | { ok: true; names: string[]; rejectedTerms: RejectedTerm[] }
  | { ok: false; code: 'validation_failed' | 'limit_exceeded'; message: string };

/** `name` is null for a keyword. */
type Term = { ok: true; label: string; name: string | null };

const LIMIT_ERROR = { ok: false, code: 'limit_exceeded', message: SEARCH_LIMIT_MESSAGE } as const;

/** Spaces separate full names, but join the words of a keyword: "wicker tea" is `wickertea`. */
function splitTerms(query: string): string[] {
  return query.split(/[,;\r\n]/).flatMap((segment) => {
    const words = segment.split(/\s+/).filter((word) => word !== '');
    const fullNameCount = words.filter((word) => word.includes('.')).length;
    if (words.length === 0 || fullNameCount > 1) return words;
    return [words.join(fullNameCount === 0 ? '' : ' ')];
  });
}

function parseTerm(input: string): Term | NameError {
  const result = normalizeNameSyntax(input);
  if (!result.ok) return result;
  return result.name.includes('.')
    ? normalizeName(input, SUPPORTED_TLDS)
    : { ok: true, label: result.name, name: null };
}

/**
 * Returns the names to check, in display order. A keyword is combined with each of `tlds`, or with
 * every extension when `tlds` is empty. A single full name comes first, followed by its label in
 * those extensions. In a list, a full name stands for itself only.
 */
export function parseSearchQuery(query: string, tlds: readonly string[] = []): SearchQuery {
  const inputs = [...new Set(splitTerms(query))];
  if (inputs.length > MAX_SEARCH_NAME_COUNT) return LIMIT_ERROR;

  const exactNames: string[] = [];
  const labels = new Set<string>();
  const rejectedTerms: RejectedTerm[] = [];
  for (const input of inputs) {
    const term = parseTerm(input);
    if (!term.ok) {
      rejectedTerms.push({ input, message: term.message });
      continue;
    }
    if (term.name !== null) exactNames.push(term.name);
    if (term.name === null || inputs.length === 1) labels.add(term.label);
  }
  if (rejectedTerms.length === inputs.length) {
    const { message } = rejectedTerms[0] ?? createNameError('empty');
    return { ok: false, code: 'validation_failed', message };
  }

  const names = new Set(exactNames);
  for (const tld of TLD_CODES.filter((code) => tlds.length === 0 || tlds.includes(code))) {
    for (const label of labels) {
      // Not every combination is a name: "co" and "uk" form an extension.
      const result = normalizeName(`${label}.${tld}`, SUPPORTED_TLDS);
      if (result.ok) names.add(result.name);
    }
    if (names.size > MAX_SEARCH_NAME_COUNT) return LIMIT_ERROR;
  }
  return { ok: true, names: [...names], rejectedTerms };
}
