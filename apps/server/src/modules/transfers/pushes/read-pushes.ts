import { describeNames } from '@domain-manager/core/orders/describe-names';
import { sql, type RawBuilder, type Selectable, type SelectQueryBuilder } from 'kysely';
import type { Transaction } from '../../../infrastructure/database/database';
import type { DB, DomainPushes } from '../../../infrastructure/database/schema.generated';
import { createNotFoundError } from '../../../infrastructure/http/problem';
import { matchAny } from '../../../infrastructure/match-any';

// A push belongs to its sender, so these functions need the system scope.

export interface PushParty {
  userId: string;
  email: string;
  isEmailVerified: boolean;
}

export interface DomainPush extends Omit<Selectable<DomainPushes>, 'domainIds'> {
  senderEmail: string;
  domainCount: number;
  firstDomainName: string;
}

type PushQuery = SelectQueryBuilder<DB, 'domainPushes', DomainPush>;

/** Anyone can sign up with any address, so only a verified one receives names. */
export function isRecipient(party: PushParty): RawBuilder<boolean> {
  return sql`(${party.isEmailVerified} AND recipient_email = ${party.email})`;
}

export function isParty(party: PushParty): RawBuilder<boolean> {
  return sql`(user_id = ${party.userId} OR ${isRecipient(party)})`;
}

export function selectPushes(transaction: Transaction): PushQuery {
  return transaction
    .selectFrom('domainPushes')
    .select(['id', 'userId', 'recipientEmail', 'status', 'createdAt', 'expiresAt'])
    .select([
      sql<string>`(SELECT email FROM users WHERE users.id = user_id)`.as('senderEmail'),
      sql<string>`(SELECT name FROM domains WHERE domains.id = domain_ids[1])`.as(
        'firstDomainName',
      ),
      sql<number>`cardinality(domain_ids)`.as('domainCount'),
    ]);
}

/** Throws 404 unless the push satisfies `condition`. */
export function lockPush(
  transaction: Transaction,
  id: string,
  condition: RawBuilder<boolean>,
): Promise<DomainPush & { domainIds: string[] }> {
  return selectPushes(transaction)
    .select('domainIds')
    .where('id', '=', id)
    .where(condition)
    .forUpdate()
    .executeTakeFirstOrThrow(() => createNotFoundError('move'));
}

export async function listPushedNames(
  transaction: Transaction,
  party: PushParty,
  id: string,
): Promise<string[]> {
  const { domainIds } = await lockPush(transaction, id, isParty(party));
  const domains = await transaction
    .selectFrom('domains')
    .select('name')
    .where('id', '=', matchAny(domainIds))
    .orderBy('name')
    .execute();
  return domains.map(({ name }) => name);
}

export async function countReceivedPushes(
  transaction: Transaction,
  party: PushParty,
): Promise<number> {
  const { pushCount } = await transaction
    .selectFrom('domainPushes')
    .select((builder) => builder.fn.countAll<number>().as('pushCount'))
    .where(isRecipient(party))
    .where('status', '=', 'pending')
    .executeTakeFirstOrThrow();
  return pushCount;
}

export function describePushedNames({ firstDomainName, domainCount }: DomainPush): string {
  return describeNames(firstDomainName, domainCount);
}
