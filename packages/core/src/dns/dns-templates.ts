import { NO_MAIL_POLICY_RECORDS, NO_MAIL_SPF, type DnsTemplate } from './built-in-templates';
import {
  APEX_HOST,
  getRecordKey,
  isAddressRecord,
  isMailRecord,
  type DnsRecord,
  type ZoneRecord,
} from './dns-record';
import { getTxtVersionTag, planZoneChange, type Zone, type ZonePlan } from './plan-zone-change';

/** Converts the owner's own records of `zone` to records that apply to any domain. */
export function createTemplateRecords({ origin, records }: Zone): DnsRecord[] {
  const originPattern = new RegExp(`(?<![\\w-])${origin.replaceAll('.', '\\.')}(?![\\w-])`, 'g');
  return records
    .filter((record) => !record.managedBy)
    .map(({ type, host, value, ttl, priority }) => {
      return { type, host, value: value.replace(originPattern, '{domain}'), ttl, priority };
    });
}

function isReplacedBy(existing: ZoneRecord, record: DnsRecord): boolean {
  if (existing.managedBy || existing.host !== record.host) return false;
  if (existing.type === 'CNAME' || record.type === 'CNAME') return true;
  if (isAddressRecord(existing)) return isAddressRecord(record);
  if (existing.type !== record.type) return false;
  if (record.type !== 'TXT') return true;
  const versionTag = getTxtVersionTag(record.value)?.toLowerCase();
  return versionTag !== undefined && versionTag === getTxtVersionTag(existing.value)?.toLowerCase();
}

/** Tells whether `record` names a mail server or authorizes a sender for the apex. */
function isMailServiceRecord(record: DnsRecord): boolean {
  if (record.host !== APEX_HOST) return false;
  if (record.type !== 'TXT') return isMailRecord(record);
  return getTxtVersionTag(record.value)?.toLowerCase() === 'v=spf1' && record.value !== NO_MAIL_SPF;
}

/** Adds the template's records and removes those that have the same purpose or conflict. */
export function planTemplate(zone: Zone, template: DnsTemplate, parameter = ''): ZonePlan {
  if (template.parameter && parameter.trim() === '') {
    const message = `Enter the ${template.parameter.label}.`;
    return { ok: false, code: 'validation_failed', message };
  }
  const fillPlaceholders = (text: string): string =>
    text.replace(/\{domain\}|\{parameter\}/g, (placeholder) => {
      if (placeholder === '{domain}') return zone.origin;
      return template.parameter ? parameter.trim() : placeholder;
    });
  const added = template.records.map((record) => ({
    ...record,
    host: fillPlaceholders(record.host),
    value: fillPlaceholders(record.value),
  }));
  const obsoleteKeys = added.some(isMailServiceRecord)
    ? NO_MAIL_POLICY_RECORDS.map(getRecordKey)
    : [];
  const removed = zone.records.filter(
    (existing) =>
      obsoleteKeys.includes(getRecordKey(existing)) ||
      added.some((record) => isReplacedBy(existing, record)),
  );
  return planZoneChange(zone, { removed, added });
}
