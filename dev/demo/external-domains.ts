import { addUtcDays } from '@domain-manager/core/lifecycle/lifecycle-dates';
import type { Context } from '@domain-manager/server/infrastructure/context';
import { insertDomains } from '@domain-manager/server/modules/domains/insert-domains';
import { getProofValue } from '@domain-manager/server/modules/external-domains/proofs/proof-record';
import { verifyOwnership } from '@domain-manager/server/modules/external-domains/proofs/verify-ownership';
import { refreshDomains } from '@domain-manager/server/modules/external-domains/rdap/refresh-domains';
import { checkWatchedNames } from '@domain-manager/server/modules/external-domains/watch-list/check-watched-names';
import type { Fakes } from '../create-fakes';

const TRACKED_NAMES = [
  { name: 'bramblequay.com', registrar: 'Porkbun', remainingDays: 212 },
  { name: 'sedgewharf.com', registrar: 'Dynadot', remainingDays: 24 },
  { name: 'tarnlight.net', registrar: 'Namecheap', remainingDays: 96 },
  { name: 'pipitfield.org', registrar: 'Porkbun', remainingDays: 305 },
  { name: 'orrisworks.com', registrar: 'GoDaddy', remainingDays: 150 },
];
const WATCHED_NAMES = ['coffee.com', 'wickertea.org', 'quillharbor.com'];

/** Every tracked name has its TXT record, so "Verify ownership" succeeds; two are verified already. */
export async function seedDemoExternalDomains(
  context: Context,
  fakes: Fakes,
  userId: string,
): Promise<void> {
  const { runAsSystem } = context.database;
  const now = context.clock.now();
  const seeds = TRACKED_NAMES.map(({ remainingDays, ...seed }) => ({
    ...seed,
    userId,
    status: 'active' as const,
    locked: false,
    nameservers: ['ns1.example.net', 'ns2.example.net'],
    registeredAt: addUtcDays(now, remainingDays - 1461),
    expiresAt: addUtcDays(now, remainingDays),
  }));
  await fakes.registry.seedDomains(seeds.map((seed) => ({ ...seed, sponsored: false })));
  for (const seed of seeds) {
    await fakes.rdapClient.setReply(seed.name, { ...seed, statuses: ['active'] });
    await fakes.dnsResolver.setAnswers(seed.name, { txt: [getProofValue(userId)] });
  }
  const domains = await runAsSystem((transaction) => insertDomains(context, transaction, seeds));
  await refreshDomains(context, domains);
  await verifyOwnership(
    context,
    userId,
    seeds.slice(0, 2).map(({ name }) => name),
  );

  const watchedRows = WATCHED_NAMES.map((name) => ({
    userId,
    name,
    createdAt: now,
    nextCheckAt: now,
  }));
  await runAsSystem((transaction) =>
    transaction.insertInto('watchedNames').values(watchedRows).execute(),
  );
  await checkWatchedNames(context);
}
