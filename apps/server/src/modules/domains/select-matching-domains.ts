import {
  toFilterConditions,
  type DomainFilter,
  type FilterCondition,
} from '@domain-manager/core/domains/domain-filter';
import { sql, type RawBuilder } from 'kysely';
import type { Transaction } from '../../infrastructure/database/database';
import type { DomainQuery } from './domain';
import { selectListedDomains } from './read-domains';

function compileCondition(condition: FilterCondition): RawBuilder<boolean> {
  const { operator, value } = condition;
  if (operator === 'nameContains') {
    return sql`(strpos(domains.name, ${value}) > 0 OR strpos(domains.unicode_name, ${value}) > 0)`;
  }
  if (operator === 'hasNameserver') return sql`${value} = ANY(domains.nameservers)`;

  const column = sql.ref(`domains.${condition.field}`);
  switch (operator) {
    case 'equals':
      return sql`${column} = ${value}`;
    case 'isNull':
      return value ? sql`${column} IS NULL` : sql`${column} IS NOT NULL`;
    case 'oneOf':
      // PostgreSQL 15 omits `= ANY` from the index condition when the value is frequent, as .com is.
      return value.length === 1
        ? sql`${column} = ${value[0]}`
        : sql`${column} = ANY(${value}::text[])`;
    case 'atLeast':
      return sql`${column} >= ${value}`;
    case 'atMost':
      return sql`${column} <= ${value}`;
  }
}

/** Returns the condition on a row of `domains`. It checks neither `user_id` nor `hidden`. */
export function compileDomainFilter(filter: DomainFilter): RawBuilder<boolean> {
  const conditions = toFilterConditions(filter);
  const nameCondition = conditions.find(({ operator }) => operator === 'nameContains');
  const expressions = conditions.flatMap((condition) => {
    if (condition === nameCondition) return [];
    const isStatus = 'field' in condition && condition.field === 'status';
    // Every filter has a status condition. Nearly all rows meet it, yet PostgreSQL would test it first.
    return isStatus && nameCondition
      ? sql`CASE WHEN ${compileCondition(nameCondition)} THEN ${compileCondition(condition)} ELSE false END`
      : compileCondition(condition);
  });
  return sql`(${sql.join(expressions, sql` AND `)})`;
}

/** Starts a query over the user's domains that match `filter`: for lists, selections and exports. */
export function selectMatchingDomains(
  transaction: Transaction,
  userId: string | RawBuilder<string>,
  filter: DomainFilter,
): DomainQuery {
  return selectListedDomains(transaction, userId).where(compileDomainFilter(filter));
}
