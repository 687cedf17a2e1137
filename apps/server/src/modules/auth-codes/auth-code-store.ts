import { subDays, subMinutes } from 'date-fns';
import { sql, type RawBuilder } from 'kysely';
import type { Context } from '../../infrastructure/context';
import type { Transaction } from '../../infrastructure/database/database';
import type { Domain } from '../domains/domain';

const RETENTION_DAYS = 14;
/** A request of this age without a result belongs to a process that stopped. */
const REQUEST_TIMEOUT_MINUTES = 2;

function selectKeys(domains: readonly Domain[]): RawBuilder<unknown> {
  return sql`SELECT * FROM unnest(
    ${domains.map(({ userId }) => userId)}::uuid[], ${domains.map(({ id }) => id)}::uuid[])`;
}

export function getRetentionStart(context: Context): Date {
  return subDays(context.clock.now(), RETENTION_DAYS);
}

/** Returns the stored codes by domain id. */
export async function readAuthCodes(
  context: Context,
  transaction: Transaction,
  domains: readonly Domain[],
): Promise<Map<string, string>> {
  const { rows } = await sql<{ domainId: string; codeCiphertext: string }>`
    SELECT domain_id, code_ciphertext FROM auth_codes
    WHERE (user_id, domain_id) IN (${selectKeys(domains)})
      AND code_ciphertext IS NOT NULL AND requested_at > ${getRetentionStart(context)}
  `.execute(transaction);
  return new Map(rows.map((row) => [row.domainId, context.encryption.decrypt(row.codeCiphertext)]));
}

/**
 * Records the intent to request codes and returns the ids of the domains that have no other
 * request in flight. It discards their stored codes, which a request can invalidate.
 */
export async function startCodeRequests(
  context: Context,
  transaction: Transaction,
  domains: readonly Domain[],
): Promise<Set<string>> {
  const now = context.clock.now();
  const { rows } = await sql<{ domainId: string }>`
    INSERT INTO auth_codes (user_id, domain_id, requested_at)
    SELECT *, ${now} FROM (${selectKeys(domains)}) AS keys(user_id, domain_id) ORDER BY domain_id
    ON CONFLICT (user_id, domain_id) DO UPDATE SET code_ciphertext = NULL, requested_at = ${now}
    WHERE auth_codes.code_ciphertext IS NOT NULL
      OR auth_codes.requested_at < ${subMinutes(now, REQUEST_TIMEOUT_MINUTES)}
    RETURNING domain_id
  `.execute(transaction);
  return new Set(rows.map(({ domainId }) => domainId));
}

/** Stores the codes in `codeById`, and ends the requests of the other `domains`. */
export async function finishCodeRequests(
  context: Context,
  transaction: Transaction,
  domains: readonly Domain[],
  codeById: ReadonlyMap<string, string>,
): Promise<void> {
  const ciphertexts = [...codeById.values()].map((code) => context.encryption.encrypt(code));
  await sql`
    UPDATE auth_codes SET code_ciphertext = result.ciphertext
    FROM unnest(${[...codeById.keys()]}::uuid[], ${ciphertexts}::text[]) AS result(id, ciphertext)
    WHERE (user_id, domain_id) IN (${selectKeys(domains)}) AND domain_id = result.id
  `.execute(transaction);
  await sql`
    DELETE FROM auth_codes
    WHERE (user_id, domain_id) IN (${selectKeys(domains)}) AND code_ciphertext IS NULL
  `.execute(transaction);
}

export async function deleteAuthCodes(
  transaction: Transaction,
  domains: readonly Domain[],
): Promise<void> {
  await transaction
    .deleteFrom('authCodes')
    .where(sql<boolean>`(user_id, domain_id) IN (${selectKeys(domains)})`)
    .execute();
}
