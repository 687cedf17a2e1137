import { REGISTERED_DOMAIN_STATUSES } from '@domain-manager/core/domains/domain-status';
import { chunk } from 'es-toolkit';
import { sql } from 'kysely';
import { formatMoney } from '@domain-manager/core/money/format-money';
import type { Context } from '../infrastructure/context';
import { findDomains } from '../modules/domains/read-domains';
import { findUnrecordedPayments } from '../modules/payments/find-unrecorded-payments';
import { reconcileDomains } from '../modules/renewals/reconciliation/reconcile-domains';
import { findUnassignedNames } from './assign-domains';

async function findGatewayDifferences(context: Context): Promise<string[]> {
  // The database was complete at least until its newest payment.
  const { since } = await context.database.runAsSystem((transaction) =>
    transaction
      .selectFrom('payments')
      .select(sql<Date>`coalesce(max(created_at), 'epoch')`.as('since'))
      .executeTakeFirstOrThrow(),
  );
  const movements = await findUnrecordedPayments(context, since);
  return movements.map(
    ({ type, ref, amountMinor, currency }) =>
      `${ref}: unrecorded ${type} of ${formatMoney(amountMinor, currency)}`,
  );
}

async function reconcileAllDomains(context: Context): Promise<string[]> {
  const { runAsSystem } = context.database;
  const rows = await runAsSystem((transaction) =>
    transaction
      .selectFrom('domains')
      .select('id')
      .where('registrar', 'is', null)
      .where('status', 'in', REGISTERED_DOMAIN_STATUSES)
      .execute(),
  );
  const skippedNames: string[] = [];
  for (const ids of chunk(
    rows.map(({ id }) => id),
    100,
  )) {
    const domains = await runAsSystem((transaction) => findDomains(transaction, ids));
    skippedNames.push(...(await reconcileDomains(context, domains)));
  }
  return skippedNames.map((name) => `${name}: not compared with the registry`);
}

/** Corrects our domains from the registries. Returns a line per difference that needs a person. */
export async function reconcileProviders(context: Context): Promise<string[]> {
  const differences = [
    ...(await findGatewayDifferences(context)),
    ...(await reconcileAllDomains(context)),
  ];
  const unassignedNames = (await findUnassignedNames(context)) ?? [];
  return [
    ...differences,
    ...unassignedNames.map((name) => `${name}: at the provider, but in no account`),
  ];
}
