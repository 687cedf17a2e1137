import { createHash } from 'node:crypto';
import { addUtcDays } from '@domain-manager/core/lifecycle/lifecycle-dates';
import type { Context } from '@domain-manager/server/infrastructure/context';
import { listDomains } from '@domain-manager/server/modules/domains/list-domains';
import { waitForTasks } from '../control-tasks';
import type { Fakes } from '../create-fakes';
import { seedDomains, type SeedFields } from '../seed/seed-domains';

const DOMAIN_COUNT = 10_000;
/** Below DOMAIN_COUNT by more than the other demo seeds add. */
const INITIAL_DOMAIN_COUNT = 9900;
const INTERNATIONAL_NAMES = ['bücherwinkel.com', 'cafédelaplage.com', 'mañanaviajes.net'];
const PARKING_NAMESERVERS = ['park1.example.com', 'park2.example.com'];

/** The share of all domains in each collection. */
const PORTFOLIO_SHARES = {
  Brandables: 0.42,
  Keywords: 0.32,
  Geographic: 0.16,
  Startups: 0.09,
  Personal: 0.005,
};
const GROUP_SHARES = {
  Parked: 0.65,
  'Client projects': 0.04,
  'Drop review': 0.02,
  'Watch closely': 0.012,
};

/** Returns a repeatable number in [0, 1) that is independent for each `property`. */
function getRandomFraction(index: number, property: string): number {
  return createHash('md5').update(`${property}${index}`).digest().readUInt32BE() / 2 ** 32;
}

/** Creates the collections and returns a function that maps a fraction to one of their ids. */
async function seedCollections(
  context: Context,
  userId: string,
  table: 'groups' | 'portfolios',
  shares: Record<string, number>,
): Promise<(fraction: number) => string | null> {
  const collections = await context.database.runAsSystem((transaction) =>
    transaction
      .insertInto(table)
      .values(Object.keys(shares).map((name) => ({ userId, name })))
      .returning(['id', 'name'])
      .execute(),
  );
  return (fraction) => {
    let cumulativeShare = 0;
    for (const { id, name } of collections) {
      cumulativeShare += shares[name] ?? 0;
      if (fraction < cumulativeShare) return id;
    }
    return null;
  };
}

/** Returns the function that brings the account to DOMAIN_COUNT after the other seeds have run. */
export async function seedDemoDomains(
  context: Context,
  fakes: Fakes,
  userId: string,
  contactId: string,
): Promise<() => Promise<void>> {
  const now = context.clock.now();
  const getGroupId = await seedCollections(context, userId, 'groups', GROUP_SHARES);
  const getPortfolioId = await seedCollections(context, userId, 'portfolios', PORTFOLIO_SHARES);

  function getFields(index: number): SeedFields {
    const getFraction = (property: string): number => getRandomFraction(index, property);
    // Only names that their owner is dropping are close to expiry; the others would have renewed.
    const isDropping = getFraction('dropping') < 0.012;
    const expiresAt = addUtcDays(
      now,
      isDropping ? getFraction('expiry') * 31 - 1 : 35 + getFraction('expiry') * 329,
    );
    const isAftermarket = getFraction('aftermarket') < 0.08;
    return {
      contactId,
      expiresAt,
      status: expiresAt > now ? 'active' : 'expired',
      autoRenew: !isDropping && getFraction('autoRenew') < 0.95,
      locked: getFraction('locked') < 0.98,
      groupId: getGroupId(getFraction('group')),
      portfolioId: getPortfolioId(getFraction('portfolio')),
      acquiredAt: addUtcDays(expiresAt, -730),
      acquisitionPriceMinor: isAftermarket ? 500 * Math.ceil(10 + getFraction('price') * 90) : 1299,
      acquisitionCurrency: 'USD',
      ...(getFraction('parking') < 0.15 && { nameservers: PARKING_NAMESERVERS }),
    };
  }

  await seedDomains(context, fakes, userId, {
    names: INTERNATIONAL_NAMES,
    domainCount: INITIAL_DOMAIN_COUNT,
    getFields,
  });

  await context.database.runAsSystem(async (transaction) => {
    await transaction
      .insertInto('nameserverSets')
      .values({ userId, name: 'Parking', nameservers: PARKING_NAMESERVERS })
      .execute();
    await transaction
      .insertInto('savedFilters')
      .values({
        userId,
        name: '.com, not renewing',
        filter: JSON.stringify({ tld: ['com'], autoRenew: false }),
        sort: 'expiresAt',
      })
      .execute();
  });

  return async function seedRemainingDomains() {
    await waitForTasks(context);
    const { totalCount } = await listDomains(context.database, userId, { sort: 'name', limit: 1 });
    if (totalCount > DOMAIN_COUNT)
      throw new Error(`The demo account has ${totalCount} domains; reduce INITIAL_DOMAIN_COUNT`);
    await seedDomains(context, fakes, userId, {
      domainCount: DOMAIN_COUNT - totalCount,
      getFields,
    });
  };
}
