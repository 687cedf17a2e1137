import type { Currency } from '@domain-manager/core/money/currency';
import type { ItemPrice } from '@domain-manager/core/pricing/calculate-total';
import { groupBy } from 'es-toolkit';
import type { Context } from '../../infrastructure/context';
import type { DomainCheck } from '../../interfaces/registry';
import { findTlds, type Tld } from './read-tlds';

/** Larger requests yield registry connections to other users' single edits. */
const MAX_INTERACTIVE_NAME_COUNT = 20;

export interface QuoteRequest {
  name: string;
  tld: string;
  kind: 'register' | 'transfer' | 'renew' | 'restore';
  years: number;
  /** The stored renewal price of a premium name, for `renew` and `restore`. */
  premiumRenewPriceMinor?: number | null;
}

export interface PriceQuote extends ItemPrice {
  ok: true;
  /** Per year. Store it with the domain when `premium` is true. */
  renewPriceMinor: number;
  premium: boolean;
  currency: Currency;
}

const REFUSAL_MESSAGES = {
  unsupported_tld: "We don't offer this extension.",
  invalid_years: "This extension isn't offered for that number of years.",
  name_unavailable: 'This name is already taken.',
  availability_unknown: "We couldn't reach the registry for this name. Try again in a moment.",
  restore_unsupported: "Names with this extension can't be restored in the app. Contact support.",
};

type QuoteRefusal = { ok: false; code: keyof typeof REFUSAL_MESSAGES; message: string };

export type Quote = PriceQuote | QuoteRefusal;

function createRefusal(code: QuoteRefusal['code']): QuoteRefusal {
  return { ok: false, code, message: REFUSAL_MESSAGES[code] };
}

/** A premium name is itemized as the standard price plus a surcharge for the excess. */
function itemizePrice(
  yearlyPriceMinor: number,
  standardPriceMinor: number,
  { premium, years }: { premium: boolean; years: number },
): ItemPrice {
  const priceMinor = premium ? Math.min(yearlyPriceMinor, standardPriceMinor) : yearlyPriceMinor;
  return { priceMinor, surchargeMinor: (yearlyPriceMinor - priceMinor) * years };
}

function quoteAcquisition({ kind, years }: QuoteRequest, tld: Tld, check?: DomainCheck): Quote {
  const isRegistration = kind === 'register';
  if (isRegistration && (years < tld.minYears || years > tld.maxYears)) {
    return createRefusal('invalid_years');
  }
  if (check?.available == null) return createRefusal('availability_unknown');
  if (isRegistration && !check.available) return createRefusal('name_unavailable');

  const { premium } = check;
  const standardPriceMinor = isRegistration ? tld.registerPriceMinor : tld.transferPriceMinor;
  const quotedPriceMinor = isRegistration ? check.price : check.transferPrice;
  return {
    ok: true,
    ...itemizePrice(quotedPriceMinor ?? standardPriceMinor, standardPriceMinor, { premium, years }),
    renewPriceMinor: check.renewPrice ?? tld.renewPriceMinor,
    premium,
    currency: tld.currency,
  };
}

function quoteRenewal({ kind, years, premiumRenewPriceMinor }: QuoteRequest, tld: Tld): Quote {
  const premium = premiumRenewPriceMinor != null;
  const renewPriceMinor = premiumRenewPriceMinor ?? tld.renewPriceMinor;
  const price = itemizePrice(renewPriceMinor, tld.renewPriceMinor, { premium, years });
  return {
    ok: true,
    priceMinor: price.priceMinor,
    surchargeMinor: price.surchargeMinor + (kind === 'restore' ? tld.restoreFeeMinor : 0),
    renewPriceMinor,
    premium,
    currency: tld.currency,
  };
}

function isAcquisition({ kind }: QuoteRequest): boolean {
  return kind === 'register' || kind === 'transfer';
}

async function checkAcquisitions(
  { registry }: Context,
  requests: readonly QuoteRequest[],
): Promise<Map<QuoteRequest, DomainCheck | undefined>> {
  const priority = requests.length > MAX_INTERACTIVE_NAME_COUNT ? 'search' : 'interactive';
  const groups = Object.values(groupBy(requests, ({ kind, years }) => `${kind}:${years}`));
  const entries = await Promise.all(
    groups.map(async (group) => {
      const checks = await registry.checkDomains(
        group.map(({ name }) => name),
        { priority, years: group[0]?.years, quoteRegistered: group[0]?.kind === 'transfer' },
      );
      return group.map((request, index) => [request, checks[index]] as const);
    }),
  );
  return new Map(entries.flat());
}

/**
 * Returns one quote per request, in order. Registrations and transfers are checked with the
 * registry, so call this outside a transaction. Renewals and restores use stored prices.
 */
export async function quoteNames(
  context: Context,
  requests: readonly QuoteRequest[],
): Promise<Quote[]> {
  const codes = requests.map(({ tld }) => tld);
  const tlds = await context.database.runAsSystem((transaction) => findTlds(transaction, codes));
  const checks = await checkAcquisitions(
    context,
    requests.filter((request) => isAcquisition(request) && tlds.has(request.tld)),
  );
  return requests.map((request) => {
    const tld = tlds.get(request.tld);
    const { provider, supportsRestore } = context.registry.getCapabilities(request.tld);
    if (!tld || provider === null) return createRefusal('unsupported_tld');
    if (request.kind === 'restore' && !supportsRestore) return createRefusal('restore_unsupported');
    return isAcquisition(request)
      ? quoteAcquisition(request, tld, checks.get(request))
      : quoteRenewal(request, tld);
  });
}
