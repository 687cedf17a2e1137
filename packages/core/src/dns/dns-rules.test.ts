import { BUILT_IN_TEMPLATES } from './built-in-templates';
import { dnsRecordSchema, replaceDnsRecordParamsSchema } from './dns-record-schema';
import { createTemplateRecords, planTemplate } from './dns-templates';
import { dsRecordSchema } from './ds-record-schema';
import { findServiceProvider } from './find-service-provider';
import { getForwardingLocation } from './forwarding';
import { forwardingUrlSchema } from './forwarding-schema';
import { planZoneChange, planZoneRevert, selectRecords } from './plan-zone-change';
import { createWebRecords, getWebDomainName } from './web-records';

const origin = 'example.com';
const createRecord = (type, host, value, priority?) => ({ type, host, value, ttl: 3600, priority });
const planAddition = (records, ...added) =>
  planZoneChange({ origin, records }, { removed: [], added });
const findTemplate = (id) => BUILT_IN_TEMPLATES.find((template) => template.id === id);

describe('dnsRecordSchema', () => {
  test.each([
    ['A', ' WWW ', ' 192.0.2.1 ', undefined, 'www', '192.0.2.1'],
    ['A', '', '0.0.0.0', undefined, '@', '0.0.0.0'],
    ['A', '*.möwe', '192.0.2.1', undefined, '*.xn--mwe-sna', '192.0.2.1'],
    ['AAAA', '@', '2001:0DB8:0:0::1', undefined, '@', '2001:db8::1'],
    ['CNAME', '_dmarc', '_dmarc.example.org', undefined, '_dmarc', '_dmarc.example.org'],
    ['CNAME', '1', '1.0/25.2.0.192.in-addr.arpa.', undefined, '1', '1.0/25.2.0.192.in-addr.arpa'],
    ['MX', '@', 'MX1.Example.org.', 65535, '@', 'mx1.example.org'],
    ['MX', '@', '.', 0, '@', '.'],
    ['TXT', '@', ' "a"; \\ é ', undefined, '@', ' "a"; \\ é '],
    ['NS', 'lab', 'ns1.example.org', undefined, 'lab', 'ns1.example.org'],
    ['SRV', '_sip._tcp', '5  5060 Sip.example.org.', 0, '_sip._tcp', '5 5060 sip.example.org'],
    ['SRV', '_imap._tcp', '0 0 .', 0, '_imap._tcp', '0 0 .'],
    ['CAA', '@', '128 ISSUE ca.example.net', undefined, '@', '128 issue "ca.example.net"'],
    ['CAA', '@', '0 issuewild ";"', undefined, '@', '0 issuewild ";"'],
    ['CAA', '@', '0 issue ""', undefined, '@', '0 issue ""'],
  ])('accepts %s %j %j', (type, host, value, priority, expectedHost, expectedValue) => {
    const record = dnsRecordSchema.parse(createRecord(type, host, value, priority));
    expect(record).toEqual(createRecord(type, expectedHost, expectedValue, priority));
    expect(dnsRecordSchema.parse(record)).toEqual(record);
  });

  test.each([
    [createRecord('A', '@', '192.0.2.256'), ['value']],
    [createRecord('A', '@', '192.0.2'), ['value']],
    [createRecord('A', 'a b', '192.0.2.01'), ['host', 'value']],
    [createRecord('A', 'a'.repeat(64), '192.0.2.1'), ['host']],
    [createRecord('AAAA', 'a..b', '192.0.2.1'), ['host', 'value']],
    [createRecord('CNAME', '@', 'example.org'), ['host']],
    [createRecord('CNAME', 'www', 'https://example.org/'), ['value']],
    [createRecord('CNAME', 'www', 'shop'), ['value']],
    [createRecord('MX', '@', '192.0.2.1'), ['value', 'priority']],
    [createRecord('MX', '@', 'mx.example.org', 65536), ['priority']],
    [createRecord('MX', '@', '.', 10), ['priority']],
    [createRecord('TXT', '@', 'a\0b'), ['value']],
    [createRecord('SRV', '_sip._tcp', '5 70000 sip.example.org', 0), ['value']],
    [createRecord('CAA', '@', '0 issue "unclosed'), ['value']],
    [{ ...createRecord('A', '@', '192.0.2.1'), ttl: 299 }, ['ttl']],
    [{ ...createRecord('A', '@', '192.0.2.1'), ttl: 86401 }, ['ttl']],
  ])('rejects %j', (record, expectedFields) => {
    const { error } = dnsRecordSchema.safeParse(record);
    expect(error.issues.map((issue) => issue.path[0])).toEqual(expectedFields);
  });
});

describe('planZoneChange', () => {
  const cname = createRecord('CNAME', 'www', 'example.org');
  const address = createRecord('A', 'www', '192.0.2.1');

  test.each([
    [cname, address],
    [address, cname],
    [cname, createRecord('CNAME', 'WWW.example.com.', 'example.net')],
    [createRecord('MX', '@', '.', 0), createRecord('MX', '@', 'mx.example.org', 10)],
    [createWebRecords(['192.0.2.9'], 'forwarding')[1], address],
  ])('refuses %j followed by %j', (existing, record) => {
    expect(planAddition([existing], record)).toMatchObject({ ok: false, code: 'dns_conflict' });
    expect(planAddition([], existing, record)).toMatchObject({ ok: false, code: 'dns_conflict' });
  });

  test('resolves a fully qualified host and the target @ against the origin', () => {
    expect(planAddition([], createRecord('CNAME', 'www.example.com', '@')).added).toEqual([
      createRecord('CNAME', 'www', origin),
    ]);
    expect(planAddition([], createRecord('CNAME', origin, 'example.org')).ok).toBe(false);
    expect(planAddition([], createRecord('A', 'example.org.', '192.0.2.1')).ok).toBe(false);
  });

  test('refuses record 2,001', () => {
    const records = Array.from({ length: 2000 }, (_, index) => ({ ...address, host: `h${index}` }));
    expect(planAddition(records.slice(1), address).ok).toBe(true);
    expect(planAddition(records, address)).toMatchObject({ code: 'limit_exceeded' });
  });

  test('reverts a change only while its records are unmodified', () => {
    const change = { removed: [cname], added: [address] };
    const planRevert = (...records) => planZoneRevert({ origin, records }, change);
    expect(planRevert(address)).toEqual({ ok: true, removed: [address], added: [cname] });
    expect(planRevert({ ...address, ttl: 300 })).toBeNull();
    expect(planRevert(address, createRecord('TXT', 'www', 'later'))).toBeNull();
  });

  test('matches TXT records by prefix, which a replacement requires', () => {
    const spf = createRecord('TXT', '@', 'V=SPF1 mx -all');
    const records = [spf, createRecord('TXT', '@', 'site-verification=1')];
    const selector = { type: 'TXT', host: '@', valuePrefix: 'v=spf1' };
    expect(selectRecords({ origin, records }, selector)).toEqual([spf]);
    expect(replaceDnsRecordParamsSchema.safeParse({ record: spf }).success).toBe(false);
  });
});

describe('templates', () => {
  test.each(BUILT_IN_TEMPLATES)('$name is valid and idempotent', (template) => {
    const parameter = template.parameter?.placeholder;
    const plan = planTemplate({ origin, records: [] }, template, parameter);
    expect(plan.added).toHaveLength(template.records.length);
    expect(planTemplate({ origin, records: plan.added }, template, parameter)).toEqual({
      ok: true,
      removed: [],
      added: [],
    });
  });

  test.each(BUILT_IN_TEMPLATES.filter((template) => template.targetSuffixes))(
    '$name is recognized as the provider of only its own service',
    (template) => {
      const { added } = planTemplate(
        { origin, records: [] },
        template,
        template.parameter?.placeholder,
      );
      const otherService = template.service === 'mail' ? 'website' : 'mail';
      expect(findServiceProvider(added, template.service)).toBe(template.name);
      expect(findServiceProvider(added, otherService)).toBeUndefined();
    },
  );

  test.each([
    ['mail', createRecord('MX', '@', 'mx.notgoogle.com', 10), 'mx.notgoogle.com'],
    ['mail', createRecord('MX', '@', '.', 0), undefined],
    ['mail', createRecord('MX', 'news', 'smtp.google.com', 1), undefined],
    ['website', createRecord('A', '@', '192.0.2.1'), '192.0.2.1'],
    ['website', createRecord('CNAME', 'shop', 'shops.myshopify.com'), undefined],
  ])('the %s provider of %j is %s', (service, record, expected) => {
    expect(findServiceProvider([record], service)).toBe(expected);
  });

  test('a mail template replaces MX and SPF and keeps other records', () => {
    const replaced = [
      createRecord('MX', '@', 'mx.example.org', 10),
      createRecord('TXT', '@', 'v=spf1 mx -all'),
    ];
    const records = [
      ...replaced,
      createRecord('TXT', '@', 'site-verification=1'),
      createRecord('A', '@', '192.0.2.1'),
    ];
    expect(planTemplate({ origin, records }, findTemplate('fastmail')).removed).toEqual(replaced);
  });

  test('a saved template substitutes only whole occurrences of the origin', () => {
    const records = createTemplateRecords({
      origin,
      records: [createRecord('CNAME', 'www', origin), createRecord('CNAME', 'a', 'myexample.com')],
    });
    const plan = planTemplate({ origin: 'other.net', records: [] }, { records });
    expect(plan.added.map((record) => record.value)).toEqual(['other.net', 'myexample.com']);
  });
});

describe('forwarding', () => {
  test.each([
    ['example.org', 'https://example.org/'],
    ['example.org:8080/a b', 'https://example.org:8080/a%20b'],
    ['HTTP://Möwe.de/x?y=1', 'http://xn--mwe-sna.de/x?y=1'],
  ])('normalizes %s', (text, expected) => {
    expect(forwardingUrlSchema.parse(text)).toBe(expected);
  });

  test.each([
    '',
    'javascript:alert(1)',
    'data:text/html,x',
    'ftp://example.org',
    '//example.org',
    'https://bank.com@example.org',
    'https://example.org/\r\nSet-Cookie: a=b',
  ])('rejects %j', (text) => {
    expect(forwardingUrlSchema.safeParse(text).success).toBe(false);
  });

  test.each([
    ['https://example.org/a/?x=1', '/b?y=2', 'https://example.org/a/b?x=1&y=2'],
    ['https://example.org/a', '/?y=2', 'https://example.org/a?y=2'],
    ['https://example.org/', '//other.example/', 'https://example.org//other.example/'],
  ])('appends to %s the request %s', (url, requestTarget, expected) => {
    expect(getForwardingLocation({ url, keepsPath: true }, requestTarget)).toBe(expected);
    expect(getForwardingLocation({ url, keepsPath: false }, requestTarget)).toBe(url);
  });

  test('maps www to its domain unless www is the registered label', () => {
    expect(['WWW.Example.com.', 'www.io'].map(getWebDomainName)).toEqual([origin, 'www.io']);
  });
});

test('a DS digest must have the length of its type', () => {
  const record = { keyTag: 1, algorithm: 13, digestType: 2, digest: 'ab '.repeat(32) };
  expect(dsRecordSchema.parse(record).digest).toBe('AB'.repeat(32));
  expect(dsRecordSchema.safeParse({ ...record, digestType: 4 }).success).toBe(false);
});
