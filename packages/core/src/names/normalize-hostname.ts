import { toASCII } from 'tr46';
import { toDisplayName } from './display-name';
import { createNameError, type NameError } from './name-error';

const MAX_NAME_LENGTH = 253;
const MAX_LABEL_LENGTH = 63;
/** Bounds the input of the quadratic punycode encoder; mapping can shorten a name. */
const MAX_INPUT_LENGTH = 4 * MAX_NAME_LENGTH;

const NON_ASCII = /[\u0080-\uffff]/;
const INVALID_ASCII = /[^a-zA-Z0-9.\-\u0080-\uffff]/;
const PUNCTUATION_OR_SYMBOL = /(?![.-])[\p{P}\p{S}]/u;

// checkHyphens is off because it rejects "ab--cd", which the label rules allow.
const UTS46_OPTIONS = {
  checkBidi: true,
  checkJoiners: true,
  useSTD3ASCIIRules: true,
  transitionalProcessing: false,
};

export type HostnameResult = { ok: true; name: string } | NameError;

function convertToAscii(input: string): HostnameResult {
  if (INVALID_ASCII.test(input)) return createNameError('invalid_character');
  const lowercaseInput = input.toLowerCase();
  if (!NON_ASCII.test(input) && !lowercaseInput.includes('xn--')) {
    return { ok: true, name: lowercaseInput };
  }
  const name = toASCII(input, UTS46_OPTIONS);
  if (name === null) return createNameError('invalid_idn');
  if (PUNCTUATION_OR_SYMBOL.test(toDisplayName(name))) return createNameError('invalid_character');
  return { ok: true, name };
}

/**
 * Applies UTS #46 nontransitional mapping, removes a trailing dot and checks the label rules.
 * The result is lowercase punycode with one or more labels.
 */
export function normalizeHostname(input: string): HostnameResult {
  const trimmedInput = input.trim();
  if (trimmedInput.length > MAX_INPUT_LENGTH) return createNameError('name_too_long');
  const conversion = convertToAscii(trimmedInput);
  if (!conversion.ok) return conversion;

  const name = conversion.name.endsWith('.') ? conversion.name.slice(0, -1) : conversion.name;
  if (name === '') return createNameError('empty');
  if (name.length > MAX_NAME_LENGTH) return createNameError('name_too_long');
  for (const label of name.split('.')) {
    if (label === '') return createNameError('empty_label');
    if (label.length > MAX_LABEL_LENGTH) return createNameError('label_too_long');
    const displayLabel = toDisplayName(label);
    if (displayLabel.startsWith('-') || displayLabel.endsWith('-')) {
      return createNameError('hyphen_position');
    }
  }
  return { ok: true, name };
}
