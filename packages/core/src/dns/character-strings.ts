// The presentation format of <character-string>: RFC 1035, sections 3.3 and 5.1.

const MAX_CHARACTER_STRING_OCTET_COUNT = 255;
const QUOTED_STRING = /"((?:[^"\\]|\\[^])*)"/g;
const QUOTED_STRING_SEQUENCE = new RegExp(`^\\s*(?:${QUOTED_STRING.source}\\s*)+$`);

function escapeOctet(octet: number): string {
  if (octet < 0x20 || octet > 0x7e) return `\\${String(octet).padStart(3, '0')}`;
  const character = String.fromCharCode(octet);
  return character === '"' || character === '\\' ? `\\${character}` : character;
}

function quoteOctets(octets: Uint8Array): string {
  return `"${Array.from(octets, escapeOctet).join('')}"`;
}

export function countOctets(text: string): number {
  return new TextEncoder().encode(text).length;
}

/** Quotes `text` as one string of any length, as a CAA value is written. */
export function quoteText(text: string): string {
  return quoteOctets(new TextEncoder().encode(text));
}

/** Quotes `text` as a sequence of strings of at most 255 octets, as TXT data is written. */
export function quoteCharacterStrings(text: string): string {
  const octets = new TextEncoder().encode(text);
  const strings: string[] = [];
  for (let offset = 0; offset < octets.length; offset += MAX_CHARACTER_STRING_OCTET_COUNT) {
    strings.push(quoteOctets(octets.subarray(offset, offset + MAX_CHARACTER_STRING_OCTET_COUNT)));
  }
  return strings.join(' ') || '""';
}

/** Resolves `\X` and `\DDD` escapes. Returns null when the escaped octets are not UTF-8. */
export function unescapeText(escapedText: string): string | null {
  try {
    return escapedText.replace(/(?:\\\d{3})+|\\([^])/g, (match, character?: string) => {
      if (character !== undefined) return character;
      const octets = match.split('\\').slice(1).map(Number);
      if (octets.some((octet) => octet > 0xff)) throw new URIError(`Invalid octet in ${match}`);
      return decodeURIComponent(
        octets.map((octet) => `%${octet.toString(16).padStart(2, '0')}`).join(''),
      );
    });
  } catch (error) {
    if (error instanceof URIError) return null;
    throw error;
  }
}

/** Returns the content of `"a" "b"`, or null when `text` is not a sequence of quoted strings. */
export function unquoteCharacterStrings(text: string): string | null {
  // Anchored, because searching for a string from every unclosed quote takes quadratic time.
  if (!QUOTED_STRING_SEQUENCE.test(text)) return null;
  const strings = Array.from(text.matchAll(QUOTED_STRING), (match) => match[1]);
  return unescapeText(strings.join(''));
}
