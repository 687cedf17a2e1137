const URL_PREFIX = /^(?:[a-z][a-z0-9+.-]{0,30}:)?\/\/(?:[^/?#@]*@)?/i;
const PORT_OR_PATH = /:\d{1,5}(?:$|[/?#])|[/?#]/;

/** Trims `input` and removes the scheme, credentials, port and path of a pasted URL. */
export function extractHost(input: string): string {
  const authority = input.trim().replace(URL_PREFIX, '');
  const endIndex = authority.search(PORT_OR_PATH);
  return endIndex < 0 ? authority : authority.slice(0, endIndex);
}
