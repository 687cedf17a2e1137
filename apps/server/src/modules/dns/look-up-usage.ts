import { formatRecordCount } from '@domain-manager/core/dns/describe-records';
import { sql } from 'kysely';
import type { Context } from '../../infrastructure/context';
import type { Domain } from '../domains/domain';

/** A failed query counts as use, because it does not show that the name is unused. */
async function queryUsage({ dnsResolver }: Context, name: string): Promise<string | null> {
  const [mx, addresses] = await Promise.allSettled([
    dnsResolver.resolveMx(name),
    dnsResolver.resolveAddresses(name),
  ]);
  const mailCount =
    mx.status === 'fulfilled' ? mx.value.filter(({ exchange }) => exchange !== '').length : 0;
  if (mailCount > 0) return formatRecordCount(mailCount, 'MX');
  if (addresses.status === 'fulfilled' && addresses.value.length > 0) return 'Website';
  return mx.status === 'rejected' || addresses.status === 'rejected'
    ? 'DNS could not be checked'
    : null;
}

/** Queries public DNS, caches the answers for previews, and returns the details of domains in use. */
export async function lookUpUsage(
  context: Context,
  domains: Domain[],
): Promise<Map<string, string>> {
  const rows = await Promise.all(
    domains.map(async ({ userId, id, name, nameservers }) => ({
      user_id: userId,
      domain_id: id,
      nameservers,
      detail: await queryUsage(context, name),
    })),
  );
  await context.database.runAsSystem((transaction) =>
    sql`
      INSERT INTO dns_usage_answers (user_id, domain_id, nameservers, detail, checked_at)
      SELECT user_id, domain_id, nameservers, detail, ${context.clock.now()}
      FROM json_populate_recordset(NULL::dns_usage_answers, ${JSON.stringify(rows)})
      ON CONFLICT (user_id, domain_id) DO UPDATE SET (nameservers, detail, checked_at) =
        (excluded.nameservers, excluded.detail, excluded.checked_at)
    `.execute(transaction),
  );
  return new Map(rows.flatMap((row) => (row.detail ? [[row.domain_id, row.detail]] : [])));
}
