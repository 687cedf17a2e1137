import type { Portfolio } from '@domain-manager/core/imports/parse-portfolio';
import type { PortfolioRow } from '@domain-manager/core/imports/portfolio-fields';
import { DEFAULT_CURRENCY } from '@domain-manager/core/money/currency';
import { chunk, isEqual, pickBy } from 'es-toolkit';
import { z } from 'zod';
import type { Context } from '../../infrastructure/context';
import type { Transaction } from '../../infrastructure/database/database';
import { createValidationError } from '../../infrastructure/http/problem';
import { GROUPS, PORTFOLIOS } from '../domains/collection-kinds';
import type { Domain, DomainFields, DomainUpdate } from '../domains/domain';
import { ensureCollections } from '../domains/ensure-collections';
import { fetchDomains } from '../domains/fetch-domains';
import { insertDomains, type NewDomain } from '../domains/insert-domains';
import { selectDomainsByName } from '../domains/read-domains';
import { updateDomains } from '../domains/update-domains';
import { findRegistrations } from '../external-domains/rdap/refresh-domains';
import { enqueueExternalRefresh } from '../external-domains/tasks';
import { saveInactiveListings } from '../listings/save-inactive-listings';
import { classifyRow } from './classify-row';
import {
  getInactiveListing,
  getOwnerFields,
  getRegistrarFields,
  omitReportedFacts,
  type ImportDefaults,
} from './convert-row';
import { addRejections, type Rejections } from './rejections';

export const importCountsSchema = z.object({
  addedCount: z.number(),
  updatedCount: z.number(),
  unchangedCount: z.number(),
  skippedCount: z.number().describe('Names that were sold or dropped.'),
  savedPriceCount: z.number().describe('Sale terms that were stored without listing the name.'),
});

type ImportCounts = z.output<typeof importCountsSchema>;

interface ImportScope {
  context: Context;
  transaction: Transaction;
  userId: string;
  fileDefaults: Pick<ImportDefaults, 'now' | 'registrar' | 'currency'>;
  counts: ImportCounts;
}

const BATCH_SIZE = 5000;

/** Auto-renew is off unless the file says otherwise, so that the owner gets reminders. */
const TRACKED_DOMAIN_DEFAULTS = {
  registrar: 'Other registrar',
  status: 'active',
  autoRenew: false,
} as const;

function pickChangedFields(fields: Partial<DomainFields>, domain?: Domain): Partial<DomainFields> {
  return pickBy(
    fields,
    (value, field) => value !== undefined && !(domain && isEqual(value, domain[field])),
  );
}

async function importBatch(
  { context, transaction, userId, fileDefaults, counts }: ImportScope,
  rows: PortfolioRow[],
): Promise<void> {
  const groupNames = rows.flatMap(({ group }) => group ?? []);
  const portfolioNames = rows.flatMap(({ portfolio }) => portfolio ?? []);
  const defaults = {
    ...fileDefaults,
    groupIdByName: await ensureCollections(transaction, userId, GROUPS, groupNames),
    portfolioIdByName: await ensureCollections(transaction, userId, PORTFOLIOS, portfolioNames),
  };
  const existingDomains = await fetchDomains(
    transaction,
    selectDomainsByName(
      transaction,
      userId,
      rows.map(({ name }) => name),
    )
      .orderBy('id')
      .forNoKeyUpdate(),
  );
  const domainByName = new Map(existingDomains.map((domain) => [domain.name, domain]));
  const registrationById = await findRegistrations(
    transaction,
    existingDomains.map(({ id }) => id),
  );
  const acceptedRows = rows.filter(
    (row) => classifyRow(row, domainByName.get(row.name)) !== 'skipped',
  );

  const newDomains: NewDomain[] = [];
  const updates: DomainUpdate[] = [];
  for (const row of acceptedRows) {
    const category = classifyRow(row, domainByName.get(row.name));
    const domain = category === 'new' ? undefined : domainByName.get(row.name);
    const registration = domain && registrationById.get(domain.id);
    const facts = registration ? omitReportedFacts(row, domain, registration) : row;
    const rowFields = getOwnerFields(row, defaults, domain);
    if (category !== 'registeredHere')
      Object.assign(rowFields, getRegistrarFields(facts, defaults, domain));
    const fields = pickChangedFields(rowFields, domain);
    if (!domain) newDomains.push({ userId, name: row.name, ...TRACKED_DOMAIN_DEFAULTS, ...fields });
    else if (Object.keys(fields).length > 0) updates.push({ id: domain.id, ...fields });
  }

  const addedDomains = await insertDomains(context, transaction, newDomains);
  await updateDomains(context, transaction, updates);
  const unlistedIdByName = new Map(
    [...existingDomains.filter(({ forSale }) => !forSale), ...addedDomains].map(({ name, id }) => [
      name,
      id,
    ]),
  );
  const listings = acceptedRows.flatMap((row) => {
    const domainId = unlistedIdByName.get(row.name);
    return (domainId && getInactiveListing(row, defaults, domainId)) || [];
  });
  await saveInactiveListings(context, transaction, listings);

  counts.addedCount += addedDomains.length;
  counts.updatedCount += updates.length;
  counts.unchangedCount += acceptedRows.length - addedDomains.length - updates.length;
  counts.skippedCount += rows.length - acceptedRows.length;
  counts.savedPriceCount += listings.length;
}

/** Adds and updates the user's names in one transaction. A blank cell never erases a stored value. */
export async function importPortfolio(
  context: Context,
  userId: string,
  { readBatches, registrar, currency, ambiguousDate, dateOrder }: Portfolio,
): Promise<ImportCounts & Rejections> {
  if (ambiguousDate && !dateOrder) {
    const message = `Choose whether the day or the month comes first in ${ambiguousDate}.`;
    throw createValidationError('dateOrder', message);
  }
  const fileDefaults = {
    now: context.clock.now(),
    registrar,
    currency: currency ?? DEFAULT_CURRENCY,
  };

  return context.database.runAsUser(userId, async (transaction) => {
    const counts = {
      addedCount: 0,
      updatedCount: 0,
      unchangedCount: 0,
      skippedCount: 0,
      savedPriceCount: 0,
    };
    const rejections: Rejections = { rejectedCount: 0, rejectedRows: [] };
    for await (const batch of readBatches()) {
      addRejections(rejections, batch);
      for (const rows of chunk(batch.rows, BATCH_SIZE))
        await importBatch({ context, transaction, userId, fileDefaults, counts }, rows);
    }
    if (counts.addedCount > 0) await enqueueExternalRefresh(transaction);
    return { ...counts, ...rejections };
  });
}
