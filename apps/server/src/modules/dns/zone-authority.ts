import type { Context } from '../../infrastructure/context';
import { getDefaultNameservers } from '../domains/our-nameservers';

/** Refresh, retry, expire and negative-caching TTL, in seconds. */
const SOA_TIMERS = '10800 3600 1209600 300';

export function formatSoaData(context: Context, serial: string): string {
  const [primaryNameserver = ''] = getDefaultNameservers(context);
  const mailbox = primaryNameserver.replace(/^[^.]+/, 'hostmaster');
  return `${primaryNameserver}. ${mailbox}. ${serial} ${SOA_TIMERS}`;
}

/** Copies the configured nameservers to the table from which the views build SOA and NS records. */
export async function storeZoneAuthority(context: Context): Promise<void> {
  const authority = {
    nameservers: getDefaultNameservers(context),
    soaFormat: formatSoaData(context, '%s'),
  };
  await context.database.runAsSystem((transaction) =>
    transaction
      .insertInto('dnsAuthority')
      .values(authority)
      .onConflict((conflict) => conflict.column('isSingleton').doUpdateSet(authority))
      .execute(),
  );
}
