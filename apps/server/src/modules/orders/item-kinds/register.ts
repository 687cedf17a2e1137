import { DEFAULT_CURRENCY } from '@domain-manager/core/money/currency';
import { getYearRange } from '@domain-manager/core/pricing/get-year-range';
import { differenceBy, zip } from 'es-toolkit';
import type { Context } from '../../../infrastructure/context';
import type { Transaction } from '../../../infrastructure/database/database';
import { getDefaultContact, listContacts } from '../../contacts/read-contacts';
import { discardDomains } from '../../domains/discard-domains';
import type { Domain } from '../../domains/domain';
import { insertDomains } from '../../domains/insert-domains';
import { findDomainsByName } from '../../domains/read-domains';
import { updateDomains } from '../../domains/update-domains';
import { revokeSupersededProofs } from '../../external-domains/proofs/revoke-proofs';
import { quoteNames } from '../../tlds/quote-names';
import { findTlds } from '../../tlds/read-tlds';
import type {
  ItemBatch,
  ItemKind,
  ItemQuote,
  PaidItemBatch,
  RecordResults,
  RequestedItem,
} from '../item-kind';
import { registerName } from './register-name';

interface RegistrationData {
  /** Null unless the name is premium. */
  renewalPriceMinor: number | null;
}

async function quoteItems(
  context: Context,
  _userId: string,
  items: RequestedItem[],
): Promise<ItemQuote<RegistrationData>[]> {
  const codes = items.map((item) => item.tld);
  const tlds = await context.database.runAsSystem((transaction) => findTlds(transaction, codes));
  const requests = items.map((item) => {
    // `quoteNames` refuses an extension that is missing from `tlds`.
    const range = getYearRange(tlds.get(item.tld) ?? { minYears: 1, maxYears: 1 });
    return { ...item, ...range, kind: 'register' as const, years: item.years ?? range.minYears };
  });
  return zip(requests, await quoteNames(context, requests)).map(([request, quote]) =>
    quote.ok
      ? {
          ...request,
          ...quote,
          data: { renewalPriceMinor: quote.premium ? quote.renewPriceMinor : null },
        }
      : quote,
  );
}

async function findPendingDomains(
  transaction: Transaction,
  { userId, items }: ItemBatch,
): Promise<Domain[]> {
  const domains = await findDomainsByName(
    transaction,
    userId,
    items.map((item) => item.name),
  );
  return domains.filter((domain) => domain.status === 'pending');
}

async function fulfilItems(
  context: Context,
  batch: PaidItemBatch<RegistrationData>,
): Promise<RecordResults> {
  const { domains, contacts, tlds } = await context.database.runAsUser(
    batch.userId,
    async (transaction) => ({
      domains: await findPendingDomains(transaction, batch),
      contacts: await listContacts(transaction, batch.userId),
      tlds: await findTlds(
        transaction,
        batch.items.map((item) => item.tld),
      ),
    }),
  );
  const results = await Promise.all(
    batch.items.map(async (item) => {
      const domain = domains.find(({ name }) => name === item.name);
      const contact = contacts.find(({ id }) => id === domain?.contactId);
      if (!domain || !contact)
        throw new Error(`Order item ${item.id} has no pending domain with a contact`);
      const { nameservers, privacy } = domain;
      const registration = await registerName(context, batch, item, {
        nameservers,
        privacy,
        locked: tlds.get(item.tld)?.supportsLock ?? false,
        registrant: contact,
      });
      return { item, domain, registration };
    }),
  );

  const updates = results.flatMap(({ item, domain, registration }) => {
    if (registration.status !== 'delivered') return [];
    const { registeredAt, expiresAt, locked, nameservers } = registration.info;
    return {
      id: domain.id,
      status: 'active' as const,
      registeredAt,
      expiresAt,
      locked,
      nameservers,
      renewalPriceMinor: item.data.renewalPriceMinor,
      acquiredAt: registeredAt,
      acquisitionPriceMinor: item.totalMinor,
      acquisitionCurrency: DEFAULT_CURRENCY,
    };
  });
  return async (transaction) => {
    await updateDomains(context, transaction, updates);
    const names = batch.items.map(({ name }) => name);
    await revokeSupersededProofs(context, transaction, names);
    return results.map(({ registration }) => registration);
  };
}

/** A `pending` domain reserves the name until the registry has answered. */
export const registerItemKind: ItemKind<RegistrationData> = {
  kind: 'register',
  requiresContact: true,
  quoteItems,
  fulfilItems,

  async reserveItems(context, transaction, { userId, items }) {
    const contact = await getDefaultContact(transaction, userId);
    const domains = await insertDomains(
      context,
      transaction,
      items.map(({ name }) => ({ userId, name, status: 'pending', contactId: contact?.id })),
    );
    return differenceBy(items, domains, ({ name }) => name);
  },

  async releaseItems(context, transaction, batch) {
    const domains = await findPendingDomains(transaction, batch);
    await discardDomains(
      context,
      transaction,
      domains.map(({ id }) => id),
    );
  },
};
