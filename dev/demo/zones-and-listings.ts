import type { DnsRecord } from '@domain-manager/core/dns/dns-record';
import type { Context } from '@domain-manager/server/infrastructure/context';
import { sql } from 'kysely';
import { applyDomainAction } from '../seed/apply-domain-action';

const WEBSITE_RECORDS: DnsRecord[] = [
  { type: 'A', host: '@', value: '192.0.2.24', ttl: 3600 },
  { type: 'AAAA', host: '@', value: '2001:db8::24', ttl: 3600 },
  { type: 'CNAME', host: 'www', value: 'sites.example.com', ttl: 3600 },
  { type: 'MX', host: '@', value: 'mx1.example.com', ttl: 14_400, priority: 10 },
  { type: 'MX', host: '@', value: 'mx2.example.com', ttl: 14_400, priority: 20 },
  { type: 'TXT', host: '@', value: 'v=spf1 mx -all', ttl: 300 },
  { type: 'CAA', host: '@', value: '0 issue "ca.example.com"', ttl: 86_400 },
];

const SALE_DEFAULTS = {
  method: 'buy_now',
  currency: 'USD',
  minOfferMinor: 25_000,
  theme: 'plain',
  headline: 'A memorable name for a studio, shop or product.',
} as const;

const PRICE_STEPS = [450, 690, 950, 1450, 1900, 2400, 3400, 4800, 6900, 9500];

/** Short names and .com names cost more. */
function getPriceMinor(name: string, index: number): number {
  const stepIndex =
    Math.round((22 - name.length) / 3) + (name.endsWith('.com') ? 2 : 0) + (index % 3);
  return (PRICE_STEPS[stepIndex] ?? 1200) * 100;
}

export async function seedDemoZonesAndListings(context: Context, userId: string): Promise<void> {
  const domains = await context.database.runAsUser(userId, async (transaction) => {
    await transaction
      .insertInto('saleDefaults')
      .values({ userId, ...SALE_DEFAULTS })
      .execute();
    return transaction
      .selectFrom('domains')
      .select(['id', 'name'])
      .where('userId', '=', userId)
      .where('status', '=', 'active')
      .orderBy(sql`md5(name)`)
      .execute();
  });
  function applyAction(
    targets: typeof domains,
    actionName: string,
    params: unknown,
  ): Promise<void> {
    return applyDomainAction(context, userId, targets, actionName, params);
  }

  await applyAction(domains.splice(0, 120), 'apply_dns_template', {
    templateId: 'google-workspace',
  });
  await applyAction(domains.splice(0, 300), 'apply_dns_template', { templateId: 'no-mail' });
  await applyAction(domains.splice(0, 90), 'set_forwarding', {
    forwardingUrl: 'https://example.com/',
  });

  const listed = domains.splice(0, 2400);
  const prices = Object.fromEntries(
    listed.map(({ name }, index) => [name, { priceMinor: getPriceMinor(name, index) }]),
  );
  await applyAction(listed, 'import_prices', { prices, listsUnlisted: true });
  const terms = {
    currency: 'USD',
    showsLandingPage: 'unless_in_use',
    publishesForSaleRecord: true,
  };
  await applyAction(listed.splice(0, 300), 'list_for_sale', {
    ...terms,
    method: 'make_offer',
    theme: 'console',
  });
  await applyAction(listed.splice(0, 500), 'list_for_sale', {
    ...terms,
    method: 'lease_to_own',
    theme: 'editorial',
  });
  await applyAction(listed, 'list_for_sale', { ...terms, method: 'buy_now' });

  const websites = domains.splice(0, 60);
  for (const record of WEBSITE_RECORDS) await applyAction(websites, 'add_dns_record', { record });
}
