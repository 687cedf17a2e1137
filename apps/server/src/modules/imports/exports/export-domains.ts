import type { DomainFilter } from '@domain-manager/core/domains/domain-filter';
import {
  PORTFOLIO_FIELD_LABELS,
  type PortfolioField,
} from '@domain-manager/core/imports/portfolio-fields';
import { DEFAULT_CURRENCY } from '@domain-manager/core/money/currency';
import { mapKeys } from 'es-toolkit';
import { sql, type RawBuilder } from 'kysely';
import type { Context } from '../../../infrastructure/context';
import { selectMatchingDomains } from '../../domains/select-matching-domains';
import { selectDate, selectMajorUnits, streamCsv } from './stream-csv';

function selectYesOrNo(column: string): RawBuilder<unknown> {
  return sql`CASE WHEN ${sql.ref(column)} THEN 'Yes' ELSE 'No' END`;
}

/** Keyed by the import's fields, whose labels are the headers, so that the file imports back. */
const FIELD_EXPRESSIONS = {
  name: sql`domains.name`,
  hasLeft: sql`status`,
  registrar: sql`registrar`,
  expiresOn: selectDate('expiresAt'),
  registeredOn: selectDate('registeredAt'),
  autoRenew: selectYesOrNo('autoRenew'),
  locked: selectYesOrNo('locked'),
  nameservers: sql`array_to_string(nameservers, ' ')`,
  group: sql`groups.name`,
  portfolio: sql`portfolios.name`,
  renewalPriceMinor: selectMajorUnits('renewalPriceMinor'),
  renewalCurrency: sql`CASE WHEN renewal_price_minor IS NOT NULL THEN ${sql.lit(DEFAULT_CURRENCY)} END`,
  acquiredOn: selectDate('acquiredAt'),
  acquisitionPriceMinor: selectMajorUnits('acquisitionPriceMinor'),
  acquisitionCurrency: sql`acquisition_currency`,
  priceMinor: selectMajorUnits('priceMinor'),
  currency: sql`currency`,
  notes: sql`notes`,
} satisfies Partial<Record<PortfolioField, RawBuilder<unknown>>>;

export function exportDomains(
  context: Context,
  userId: string,
  filter: DomainFilter,
): AsyncIterable<string> {
  return streamCsv(context, userId, {
    columns: mapKeys(FIELD_EXPRESSIONS, (_expression, field) => PORTFOLIO_FIELD_LABELS[field]),
    sortKey: sql`domains.name`,
    isIndexOrder: true,
    selectRows: (transaction) =>
      selectMatchingDomains(transaction, userId, filter)
        .leftJoin('groups', (join) =>
          join.on('groups.userId', '=', userId).onRef('groups.id', '=', 'groupId'),
        )
        .leftJoin('portfolios', (join) =>
          join.on('portfolios.userId', '=', userId).onRef('portfolios.id', '=', 'portfolioId'),
        ),
  });
}
