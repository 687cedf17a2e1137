export const MIN_NAMESERVER_COUNT = 2;
export const MAX_NAMESERVER_COUNT = 13;

/** Splits typed or pasted text into hostnames, which are not yet validated. */
export function splitNameservers(text: string): string[] {
  return text.split(/[\s,;|]+/).filter((hostname) => hostname !== '');
}

/** Compares two normalized lists as sets, because registries do not preserve the order. */
export function areNameserversEqual(left: readonly string[], right: readonly string[]): boolean {
  return left.length === right.length && left.every((hostname) => right.includes(hostname));
}

/** Returns a one-line summary such as "ns1.example.com +1". */
export function summarizeNameservers(nameservers: readonly string[]): string {
  const [firstHostname] = nameservers;
  if (firstHostname === undefined) return 'None';
  return nameservers.length > 1 ? `${firstHostname} +${nameservers.length - 1}` : firstHostname;
}
