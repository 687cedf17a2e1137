import { getYearRange } from '@domain-manager/core/pricing/get-year-range';
import { keyBy, zip } from 'es-toolkit';
import type { Context } from '../../infrastructure/context';
import type { Transaction } from '../../infrastructure/database/database';
import { NOT_OWNED_REFUSAL } from '../domains/changes/prepare-changes';
import type { Domain } from '../domains/domain';
import type { RegistrationItem, RegistrationResult } from '../domains/extend-registrations';
import { selectDomainsByName } from '../domains/read-domains';
import { renewDomains } from '../domains/renew-domains';
import { findReservations } from '../domains/reservations';
import { restoreDomains } from '../domains/restore-domains';
import { getRenewalRestriction, type Refusal } from '../domains/restrictions';
import type {
  ItemBatch,
  ItemKind,
  ItemOutcome,
  ItemQuote,
  OrderItem,
  RequestedItem,
} from '../orders/item-kind';
import { quoteNames } from '../tlds/quote-names';
import { findTlds } from '../tlds/read-tlds';

type Kind = 'renew' | 'restore';

interface RenewalData {
  domainId: string;
  /** ISO 8601. The term extends from this expiry, so that a repeated call cannot renew twice. */
  expectedExpiresAt: string;
}

const TRANSFER_REFUSAL: Refusal = {
  code: 'transfer_pending',
  message: 'This name is being transferred away. Reject the transfer to renew it here.',
};

/** A selection can have 10,000 domains, so only these columns are read. */
const COLUMNS = [
  'id',
  'name',
  'status',
  'registrar',
  'suspended',
  'expiresAt',
  'renewalPriceMinor',
] as const;

type RenewalCandidate = Pick<Domain, (typeof COLUMNS)[number]>;

function findRenewalCandidates(
  transaction: Transaction,
  userId: string,
  items: { name: string }[],
): Promise<RenewalCandidate[]> {
  return selectDomainsByName(
    transaction,
    userId,
    items.map(({ name }) => name),
  )
    .select(COLUMNS)
    .execute();
}

async function quoteDomains(
  context: Context,
  userId: string,
  kind: Kind,
  items: RequestedItem[],
): Promise<ItemQuote<RenewalData>[]> {
  const { domainByName, reservations, tlds } = await context.database.runAsUser(
    userId,
    async (transaction) => {
      const domains = await findRenewalCandidates(transaction, userId, items);
      return {
        domainByName: keyBy(domains, (domain) => domain.name),
        reservations: await findReservations(
          transaction,
          domains.map(({ id }) => id),
        ),
        tlds: await findTlds(
          transaction,
          items.map(({ tld }) => tld),
        ),
      };
    },
  );
  const requests = items.map(({ name, tld, years }) => ({
    name,
    tld,
    kind,
    years: kind === 'restore' ? 1 : (years ?? tlds.get(tld)?.minYears ?? 1),
    premiumRenewPriceMinor: domainByName[name]?.renewalPriceMinor,
  }));
  const now = context.clock.now();

  return zip(requests, await quoteNames(context, requests)).map(([{ name, tld, years }, quote]) => {
    const domain = domainByName[name];
    if (!domain) return { ok: false, ...NOT_OWNED_REFUSAL };
    const refusal =
      reservations.get(domain.id)?.kind === 'transfer'
        ? TRANSFER_REFUSAL
        : getRenewalRestriction(kind, domain);
    if (refusal) return { ok: false, ...refusal };
    if (!quote.ok) return quote;
    const { id: domainId, expiresAt } = domain;
    const limits = tlds.get(tld);
    if (!expiresAt || !limits) throw new Error(`Domain ${domainId} lacks expiresAt or its TLD`);
    return {
      ...quote,
      ...(kind === 'restore'
        ? { minYears: 1, maxYears: 1 }
        : getYearRange(limits, { expiresAt, now })),
      years,
      data: { domainId, expectedExpiresAt: expiresAt.toISOString() },
    };
  });
}

/** Returns the items whose domain was renewed or changed status since the quote. */
async function findStaleItems(
  transaction: Transaction,
  kind: Kind,
  { userId, items }: ItemBatch<RenewalData>,
): Promise<OrderItem<RenewalData>[]> {
  const domains = await findRenewalCandidates(transaction, userId, items);
  const expiryById = new Map(
    domains
      .filter((domain) => !getRenewalRestriction(kind, domain))
      .map(({ id, expiresAt }) => [id, expiresAt?.toISOString()]),
  );
  return items.filter(({ data }) => expiryById.get(data.domainId) !== data.expectedExpiresAt);
}

function toRegistrationItem({ id, totalMinor, data }: OrderItem<RenewalData>): RegistrationItem {
  return { domainId: data.domainId, ownerKey: `order-item:${id}`, maxTotalMinor: totalMinor };
}

function toOutcome(result: RegistrationResult): ItemOutcome {
  if (result.outcome === 'failed') return { status: 'failed', message: result.message };
  return { status: result.outcome === 'ok' ? 'delivered' : 'pending' };
}

export const renewItemKind: ItemKind<RenewalData> = {
  kind: 'renew',
  requiresContact: false,
  quoteItems: (context, userId, items) => quoteDomains(context, userId, 'renew', items),
  reserveItems: (_context, transaction, batch) => findStaleItems(transaction, 'renew', batch),
  async fulfilItems(context, { items, priority }) {
    const renewals = items.map((item) => ({
      ...toRegistrationItem(item),
      years: item.years,
      expectedExpiresAt: new Date(item.data.expectedExpiresAt),
    }));
    const results = await renewDomains(context, renewals, { priority });
    return async () => results.map(toOutcome);
  },
};

export const restoreItemKind: ItemKind<RenewalData> = {
  kind: 'restore',
  requiresContact: false,
  quoteItems: (context, userId, items) => quoteDomains(context, userId, 'restore', items),
  reserveItems: (_context, transaction, batch) => findStaleItems(transaction, 'restore', batch),
  async fulfilItems(context, { items, priority }) {
    const results = await restoreDomains(context, items.map(toRegistrationItem), { priority });
    return async () => results.map(toOutcome);
  },
};
