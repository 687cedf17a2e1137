import { addUtcYears } from '@domain-manager/core/lifecycle/add-utc-years';
import { addUtcDays } from '@domain-manager/core/lifecycle/lifecycle-dates';
import { splitName, toUnicodeName } from '@domain-manager/core/names/display-name';
import { nameSchema } from '@domain-manager/core/names/name-schema';
import type { Context } from '@domain-manager/server/infrastructure/context';
import { ProblemError } from '@domain-manager/server/infrastructure/http/problem';
import type { DomainFields } from '@domain-manager/server/modules/domains/domain';
import { getDefaultNameservers } from '@domain-manager/server/modules/domains/our-nameservers';
import { createRecordSets } from '@domain-manager/server/modules/domains/write-domain-fields';
import { range, uniq } from 'es-toolkit';
import { sql } from 'kysely';
import type { Fakes } from '../create-fakes';
import { generateName } from './generate-name';

const CHUNK_SIZE = 10_000;

type Term = { registeredAt: Date; expiresAt: Date };
export type SeedFields = Partial<Omit<DomainFields, keyof Term> & Term>;

interface DomainSeed {
  /** Registered 100 days ago for one year. */
  names?: string[];
  /** Generated names, which expire in 45 to 364 days. */
  domainCount?: number;
  /** Returns the fields that differ from an active, locked, auto-renewing domain. */
  getFields?: (index: number) => SeedFields;
}

/** Returns the number of rows inserted: a name that has a holder is skipped. */
async function insertRows(
  context: Context,
  fakes: Fakes,
  userId: string,
  seeds: ({ name: string } & Term & SeedFields)[],
): Promise<number> {
  const defaults = {
    userId,
    status: 'active',
    locked: true,
    updatedAt: context.clock.now(),
  } as const;
  const domains = seeds.map((seed) => ({
    ...defaults,
    nameservers: getDefaultNameservers(context),
    tld: splitName(seed.name).tld,
    unicodeName: toUnicodeName(seed.name),
    ...seed,
  }));
  const insertedNames = new Set<string>();
  for (const { fields, relation } of createRecordSets(domains)) {
    const columns = sql.join(fields.map((field) => sql.ref(field)));
    const { rows } = await context.database.runAsSystem((transaction) =>
      sql<{ name: string }>`
        INSERT INTO domains (${columns}) SELECT ${columns} FROM ${relation}
        ON CONFLICT DO NOTHING RETURNING name
      `.execute(transaction),
    );
    for (const { name } of rows) insertedNames.add(name);
  }
  if (insertedNames.size > 0)
    await fakes.registry.seedDomains(domains.filter(({ name }) => insertedNames.has(name)));
  return insertedNames.size;
}

/** Every attempted insert advances this sequence, so later calls get names that are still free. */
async function getNextNameIndex({ database }: Context): Promise<number> {
  const { rows } = await database.pool.query<{ index: number }>(
    'SELECT last_value AS index FROM domains_dns_zone_id_seq',
  );
  return rows[0]?.index ?? 0;
}

/** Creates domains in our tables and in the registry stand-in. */
export async function seedDomains(
  context: Context,
  fakes: Fakes,
  userId: string,
  { names = [], domainCount = 0, getFields }: DomainSeed,
): Promise<void> {
  const now = context.clock.now();
  const registeredAt = addUtcDays(now, -100);
  const namedSeeds = uniq(names.map((name) => nameSchema.parse(name))).map((name, index) => ({
    name,
    registeredAt,
    expiresAt: addUtcYears(registeredAt, 1),
    ...getFields?.(index),
  }));
  if ((await insertRows(context, fakes, userId, namedSeeds)) < namedSeeds.length) {
    throw new ProblemError(
      409,
      'name_unavailable',
      'Another account already holds one of the names.',
    );
  }

  for (let remainingCount = domainCount; remainingCount > 0;) {
    const firstIndex = await getNextNameIndex(context);
    const seeds = range(firstIndex, firstIndex + Math.min(remainingCount, CHUNK_SIZE)).map(
      (index) => {
        const fields = getFields?.(index);
        const expiresAt = fields?.expiresAt ?? addUtcDays(now, 45 + ((index * 137.508) % 319));
        return {
          name: generateName(index),
          registeredAt: addUtcYears(expiresAt, -2 - (index % 7)),
          expiresAt,
          ...fields,
        };
      },
    );
    remainingCount -= await insertRows(context, fakes, userId, seeds);
  }
}
