import type { PortfolioRow } from '@domain-manager/core/imports/portfolio-fields';
import type { Domain } from '../domains/domain';

type RowCategory = 'new' | 'tracked' | 'registeredHere' | 'skipped';

/** `domain` is the user's existing row for the name. */
export function classifyRow(
  row: PortfolioRow,
  domain: Pick<Domain, 'status' | 'registrar' | 'leftAt'> | undefined,
): RowCategory {
  if (row.hasLeft) return 'skipped';
  if (!domain) return 'new';
  if (domain.leftAt === null) return domain.registrar === null ? 'registeredHere' : 'tracked';
  // An outdated file must not bring back a name that was sold here.
  const isReacquired = Date.parse(row.acquiredOn ?? '') > domain.leftAt.getTime();
  return domain.status === 'sold' && !isReacquired ? 'skipped' : 'new';
}
