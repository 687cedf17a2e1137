import {
  APEX_HOST,
  DEFAULT_TTL,
  getRecordKey,
  isAddressRecord,
  isMailRecord,
  type DnsRecord,
  type DnsRecordType,
  type ZoneRecord,
} from './dns-record';
import { getTxtVersionTag, planZoneChange, type Zone, type ZonePlan } from './plan-zone-change';

/**
 * Record values can contain `{domain}`, the zone's name, and `{parameter}`, the text that the user
 * enters when the template declares a parameter.
 */
export interface DnsTemplate {
  id: string;
  name: string;
  description?: string;
  parameter?: { label: string; hint: string; placeholder: string };
  records: DnsRecord[];
}

function createRecord(
  type: DnsRecordType,
  host: string,
  value: string,
  priority?: number,
): DnsRecord {
  return { type, host, value, ttl: DEFAULT_TTL, priority };
}

const NO_MAIL_SPF = 'v=spf1 -all';

/** These make receivers reject the domain's mail, at hosts that a mail template does not replace. */
const NO_MAIL_POLICY_RECORDS = [
  createRecord('TXT', '_dmarc', 'v=DMARC1; p=reject; sp=reject; adkim=s; aspf=s'),
  createRecord('TXT', '*._domainkey', 'v=DKIM1; p='),
];

export const BUILT_IN_TEMPLATES: readonly DnsTemplate[] = [
  {
    id: 'google-workspace',
    name: 'Google Workspace',
    description: 'Send and receive mail with Gmail.',
    records: [
      createRecord('MX', '@', 'smtp.google.com', 1),
      createRecord('TXT', '@', 'v=spf1 include:_spf.google.com ~all'),
    ],
  },
  {
    id: 'microsoft-365',
    name: 'Microsoft 365',
    description: 'Send and receive mail with Outlook.',
    // Microsoft assigns this host; it cannot be derived from every domain name.
    parameter: {
      label: 'Microsoft mail server',
      hint: 'Copy the MX value from Settings, Domains in the Microsoft 365 admin center.',
      placeholder: 'example-com.mail.protection.outlook.com',
    },
    records: [
      createRecord('MX', '@', '{parameter}', 0),
      createRecord('TXT', '@', 'v=spf1 include:spf.protection.outlook.com -all'),
      createRecord('CNAME', 'autodiscover', 'autodiscover.outlook.com'),
    ],
  },
  {
    id: 'fastmail',
    name: 'Fastmail',
    description: 'Send and receive mail with Fastmail.',
    records: [
      createRecord('MX', '@', 'in1-smtp.messagingengine.com', 10),
      createRecord('MX', '@', 'in2-smtp.messagingengine.com', 20),
      createRecord('TXT', '@', 'v=spf1 include:spf.messagingengine.com ?all'),
      ...['fm1', 'fm2', 'fm3'].map((selector) =>
        createRecord('CNAME', `${selector}._domainkey`, `${selector}.{domain}.dkim.fmhosted.com`),
      ),
    ],
  },
  {
    id: 'github-pages',
    name: 'GitHub Pages',
    description: 'Show a website hosted on GitHub.',
    parameter: {
      label: 'GitHub user or organisation',
      hint: 'Add the domain to the repository’s Pages settings first.',
      placeholder: 'octocat',
    },
    records: [
      ...[108, 109, 110, 111].map((octet) => createRecord('A', '@', `185.199.${octet}.153`)),
      ...[0, 1, 2, 3].map((digit) => createRecord('AAAA', '@', `2606:50c0:800${digit}::153`)),
      createRecord('CNAME', 'www', '{parameter}.github.io'),
    ],
  },
  {
    id: 'no-mail',
    name: 'Sends no mail',
    description: 'Refuse incoming mail and stop others from forging this name.',
    records: [
      createRecord('MX', '@', '.', 0),
      createRecord('TXT', '@', NO_MAIL_SPF),
      ...NO_MAIL_POLICY_RECORDS,
    ],
  },
];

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
  const added = template.records.map((record) => ({
    ...record,
    value: record.value.replace(/\{domain\}|\{parameter\}/g, (placeholder) => {
      if (placeholder === '{domain}') return zone.origin;
      return template.parameter ? parameter.trim() : placeholder;
    }),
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
