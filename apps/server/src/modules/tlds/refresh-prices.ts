import { TLD_CODES } from '@domain-manager/core/tlds/tld-codes';
import { sql } from 'kysely';
import type { Context } from '../../infrastructure/context';
import type { RegistryError, TldPrices } from '../../interfaces/registry';
import { groupByProvider } from './group-by-provider';

export interface PriceRefresh {
  provider: string;
  updatedCount: number;
  /** The provider's extensions that keep their previous prices. */
  unquotedTlds: string[];
  error?: RegistryError;
}

/** Returns the codes that were updated. A quote of zero or in another currency is ignored. */
async function storePrices(
  { database, clock }: Context,
  prices: TldPrices[],
): Promise<Set<string>> {
  if (prices.length === 0) return new Set();
  const { rows } = await database.runAsSystem((transaction) =>
    sql<{ code: string }>`
      UPDATE tlds SET
        register_price_minor = quote."registerPriceMinor",
        renew_price_minor = quote."renewPriceMinor",
        transfer_price_minor = quote."transferPriceMinor",
        restore_fee_minor = coalesce(quote."restoreFeeMinor", restore_fee_minor),
        prices_refreshed_at = ${clock.now()}
      FROM json_to_recordset(${JSON.stringify(prices)}) AS quote(
        tld text, currency text, "registerPriceMinor" bigint, "renewPriceMinor" bigint,
        "transferPriceMinor" bigint, "restoreFeeMinor" bigint)
      WHERE code = quote.tld AND tlds.currency = quote.currency
        AND quote."registerPriceMinor" > 0 AND quote."renewPriceMinor" > 0
      RETURNING code
    `.execute(transaction),
  );
  return new Set(rows.map((row) => row.code));
}

/** Reads each provider's prices, which include the markup. One failure does not affect the others. */
export function refreshPrices(context: Context): Promise<PriceRefresh[]> {
  const groups = groupByProvider(context.registry, TLD_CODES, (code) => code);
  return Promise.all(
    [...groups].map(async ([provider, codes]) => {
      const result = await context.registry.getTldPrices(codes);
      const updatedCodes = await storePrices(context, result.ok ? result.prices : []);
      return {
        provider,
        updatedCount: updatedCodes.size,
        unquotedTlds: codes.filter((code) => !updatedCodes.has(code)),
        error: result.error,
      };
    }),
  );
}

export async function runScheduledPriceRefresh(context: Context): Promise<void> {
  for (const { provider, error } of await refreshPrices(context)) {
    if (!error) continue;
    context.reportError(new Error(`getTldPrices failed with code ${error.code}`), { provider });
  }
}
