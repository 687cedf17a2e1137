import { getAbsoluteName, MAX_DNS_NAME_LENGTH, normalizeHost, resolveHost } from './dns-names';
import { APEX_HOST, hasPriority, isNullMx, MAX_TTL, MIN_TTL, type DnsRecord } from './dns-record';
import { hasTarget, joinRecordValue, MAX_UINT16, splitRecordValue } from './record-values';

interface RecordIssue {
  field: 'host' | 'value' | 'ttl' | 'priority';
  message: string;
}

function isIntegerInRange(value: unknown, minimum: number, maximum: number): boolean {
  return Number.isInteger(value) && Number(value) >= minimum && Number(value) <= maximum;
}

function findHostError({ type, host }: DnsRecord, origin?: string): string | null {
  if (type === 'CNAME' && host === APEX_HOST) {
    return 'The domain itself (@) cannot have a CNAME record. Use an A record or forwarding.';
  }
  if (origin && getAbsoluteName(host, origin).length > MAX_DNS_NAME_LENGTH) {
    return `The host and the domain together can have at most ${MAX_DNS_NAME_LENGTH} characters.`;
  }
  return null;
}

function findPriorityError(record: DnsRecord): string | null {
  if (!hasPriority(record.type)) return null;
  if (!isIntegerInRange(record.priority, 0, MAX_UINT16)) {
    return `Enter a priority from 0 to ${MAX_UINT16}.`;
  }
  return isNullMx(record) && record.priority !== 0
    ? 'A record that refuses mail (.) needs priority 0.'
    : null;
}

/**
 * Returns the canonical form of `input`, which is valid when `issues` is empty. With `origin`, a
 * fully qualified host becomes relative and the target `@` becomes `origin`.
 */
export function normalizeRecord(
  input: DnsRecord,
  origin?: string,
): { record: DnsRecord; issues: RecordIssue[] } {
  const { type, ttl } = input;
  let host = normalizeHost(input.host);
  if (origin && host !== null) host = resolveHost(host, origin);
  const { value, errors } = joinRecordValue(type, splitRecordValue(type, input.value));
  const record: DnsRecord = {
    type,
    host: host ?? input.host,
    value: origin && hasTarget(type) ? value.replace(APEX_HOST, origin) : value,
    ttl,
    ...(hasPriority(type) && { priority: input.priority }),
  };

  const issues: RecordIssue[] = [];
  function addIssue(field: RecordIssue['field'], message: string | null | undefined): void {
    if (message) issues.push({ field, message });
  }
  if (host === null) addIssue('host', 'Enter a host such as www, or @ for the domain itself.');
  else addIssue('host', findHostError(record, origin));
  addIssue('value', Object.values(errors)[0]);
  addIssue('priority', findPriorityError(record));
  if (!isIntegerInRange(ttl, MIN_TTL, MAX_TTL)) {
    addIssue('ttl', `Enter a TTL from ${MIN_TTL} to ${MAX_TTL} seconds.`);
  }
  return { record, issues };
}
