import { toDisplayName } from '@domain-manager/core/names/display-name';
import { formatCount } from '@domain-manager/core/text/format-count';
import { ICalCalendar, ICalEventTransparency } from 'ical-generator';
import { sql } from 'kysely';
import type { Context } from '../../../infrastructure/context';
import { selectMatchingDomains } from '../../domains/select-matching-domains';

const MAX_LISTED_NAME_COUNT = 25;
const REFRESH_INTERVAL_SECONDS = 12 * 60 * 60;

interface ExpiryDay {
  date: string;
  domainCount: number;
  /** At most MAX_LISTED_NAME_COUNT, those without auto-renew first. */
  domains: { name: string; registrar: string | null; autoRenew: boolean }[];
}

function listExpiryDays(context: Context, userId: string): Promise<ExpiryDay[]> {
  return context.database.runAsUser(userId, (transaction) =>
    selectMatchingDomains(transaction, userId, {})
      .where('expiresAt', 'is not', null)
      .select([
        sql<string>`to_char(expires_at AT TIME ZONE 'UTC', 'YYYY-MM-DD')`.as('date'),
        sql<number>`count(*)`.as('domainCount'),
        sql<ExpiryDay['domains']>`to_json((array_agg(
          json_build_object('name', name, 'registrar', registrar, 'autoRenew', auto_renew)
          ORDER BY auto_renew, name))[1:${sql.lit(MAX_LISTED_NAME_COUNT)}])`.as('domains'),
      ])
      .groupBy('date')
      .orderBy('date')
      .execute(),
  );
}

function summarizeDay({ domainCount, domains: [domain] }: ExpiryDay): string {
  return domain && domainCount === 1
    ? `${toDisplayName(domain.name)} expires`
    : `${formatCount(domainCount)} domains expire`;
}

function describeDay({ domainCount, domains }: ExpiryDay): string {
  const lines = domains.map(
    ({ name, registrar, autoRenew }) =>
      `${toDisplayName(name)}${registrar ? ` at ${registrar}` : ''}: auto-renew ${autoRenew ? 'on' : 'off'}`,
  );
  if (domainCount > domains.length) lines.push(`and ${domainCount - domains.length} more`);
  return lines.join('\n');
}

/** Renders one all-day event per date, so that a large portfolio stays readable and small. */
export async function renderCalendar(context: Context, userId: string): Promise<string> {
  const stamp = context.clock.now();
  const days = await listExpiryDays(context, userId);
  return new ICalCalendar({
    name: 'Domain expiry dates',
    prodId: { company: 'Domain Manager', product: 'Expiry dates' },
    ttl: REFRESH_INTERVAL_SECONDS,
    events: days.map((day) => ({
      id: `${day.date}.${userId}`,
      stamp,
      start: new Date(day.date),
      allDay: true,
      transparency: ICalEventTransparency.TRANSPARENT,
      summary: summarizeDay(day),
      description: describeDay(day),
      url: `${context.configuration.appUrl}/domains?expiresAfter=${day.date}&expiresBefore=${day.date}`,
    })),
  }).toString();
}
