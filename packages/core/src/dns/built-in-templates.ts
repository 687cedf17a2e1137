import { DEFAULT_TTL, type DnsRecord, type DnsRecordType } from './dns-record';

export type DomainService = 'website' | 'mail';

/**
 * Hosts and values can contain `{domain}`, the zone's name, and `{parameter}`, the text that the
 * user enters when the template declares a parameter.
 */
export interface DnsTemplate {
  id: string;
  name: string;
  description?: string;
  service?: DomainService;
  /** An MX or `www` CNAME target with one of these suffixes identifies the provider. */
  targetSuffixes?: string[];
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

export const NO_MAIL_SPF = 'v=spf1 -all';

/** These make receivers reject the domain's mail, at hosts that a mail template does not replace. */
export const NO_MAIL_POLICY_RECORDS = [
  createRecord('TXT', '_dmarc', 'v=DMARC1; p=reject; sp=reject; adkim=s; aspf=s'),
  createRecord('TXT', '*._domainkey', 'v=DKIM1; p='),
];

export const BUILT_IN_TEMPLATES: readonly DnsTemplate[] = [
  {
    id: 'google-workspace',
    name: 'Google Workspace',
    description: 'Send and receive mail with Gmail.',
    service: 'mail',
    targetSuffixes: ['.google.com', '.googlemail.com'],
    records: [
      createRecord('MX', '@', 'smtp.google.com', 1),
      createRecord('TXT', '@', 'v=spf1 include:_spf.google.com ~all'),
    ],
  },
  {
    id: 'microsoft-365',
    name: 'Microsoft 365',
    description: 'Send and receive mail with Outlook.',
    service: 'mail',
    targetSuffixes: ['.protection.outlook.com', '.mx.microsoft'],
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
    service: 'mail',
    targetSuffixes: ['.messagingengine.com'],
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
    id: 'squarespace',
    name: 'Squarespace',
    description: 'Show a website built with Squarespace.',
    service: 'website',
    targetSuffixes: ['.squarespace.com'],
    parameter: {
      label: 'Squarespace verification code',
      hint: 'Connect the domain in Squarespace first. It shows the code beside verify.squarespace.com.',
      placeholder: 'a1b2c3d4e5f6g7h8j9k2',
    },
    records: [
      ...['198.185.159.144', '198.185.159.145', '198.49.23.144', '198.49.23.145'].map((address) =>
        createRecord('A', '@', address),
      ),
      createRecord('CNAME', 'www', 'ext-cust.squarespace.com'),
      createRecord('CNAME', '{parameter}', 'verify.squarespace.com'),
    ],
  },
  {
    id: 'wix',
    name: 'Wix',
    description: 'Show a website built with Wix.',
    service: 'website',
    targetSuffixes: ['.wixdns.net'],
    records: [
      createRecord('A', '@', '185.230.63.107'),
      createRecord('CNAME', 'www', 'pointing.wixdns.net'),
    ],
  },
  {
    id: 'shopify',
    name: 'Shopify',
    description: 'Show a shop built with Shopify.',
    service: 'website',
    targetSuffixes: ['.myshopify.com'],
    records: [
      createRecord('A', '@', '23.227.38.65'),
      createRecord('CNAME', 'www', 'shops.myshopify.com'),
    ],
  },
  {
    id: 'github-pages',
    name: 'GitHub Pages',
    description: 'Show a website hosted on GitHub.',
    service: 'website',
    targetSuffixes: ['.github.io'],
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
    id: 'web-server',
    name: 'Another web host',
    description: 'Show a website at the IP address that your host gave you.',
    service: 'website',
    parameter: {
      label: 'IP address',
      hint: "Four numbers with dots, from your host's welcome e-mail or control panel.",
      placeholder: '192.0.2.1',
    },
    records: [createRecord('A', '@', '{parameter}'), createRecord('CNAME', 'www', '{domain}')],
  },
  {
    id: 'no-mail',
    name: 'Sends no mail',
    description: 'Refuse incoming mail and stop others from forging this name.',
    service: 'mail',
    records: [
      createRecord('MX', '@', '.', 0),
      createRecord('TXT', '@', NO_MAIL_SPF),
      ...NO_MAIL_POLICY_RECORDS,
    ],
  },
];
