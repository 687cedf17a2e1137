import { DOMAIN_STATUSES } from '@domain-manager/core/domains/domain-status';
import { sql, type RawBuilder } from 'kysely';
import { compileDomainFilter } from '../domains/select-matching-domains';
import type { PeriodQuery, ReportScope } from './report-schemas';

/** Matches the rows of `domains` in the scope, whatever their status and even if hidden. */
export function matchScope({ userId, portfolioId }: ReportScope): RawBuilder<boolean> {
  const isInPortfolio = portfolioId
    ? compileDomainFilter({ portfolioId, status: [...DOMAIN_STATUSES] })
    : sql`true`;
  return sql`domains.user_id = ${userId} AND ${isInPortfolio}`;
}

/** Matches a timestamp `column` in a UTC year or quarter. */
export function matchPeriod(column: string, { year, quarter }: PeriodQuery): RawBuilder<boolean> {
  const start = new Date(Date.UTC(year, ((quarter ?? 1) - 1) * 3));
  const end = new Date(Date.UTC(year, (quarter ?? 4) * 3));
  return sql`(${sql.ref(column)} >= ${start} AND ${sql.ref(column)} < ${end})`;
}

export function matchCurrency({ currency }: PeriodQuery): RawBuilder<boolean> {
  return currency ? sql`currency = ${currency}` : sql`true`;
}
