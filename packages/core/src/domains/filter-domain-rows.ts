import { toFilterConditions, type DomainFilter, type FilterCondition } from './domain-filter';
import type { DomainRow } from './domain-row';

type RowPredicate = (row: DomainRow) => boolean;

function compileCondition(condition: FilterCondition): RowPredicate {
  const { operator, value } = condition;
  switch (operator) {
    case 'nameContains':
      return (row) => row.name.includes(value) || (row.unicodeName?.includes(value) ?? false);
    case 'hasNameserver':
      return (row) => row.nameservers.includes(value);
    case 'equals':
      return (row) => row[condition.field] === value;
    case 'isNull':
      return (row) => (row[condition.field] === null) === value;
    case 'oneOf': {
      const values = new Set(value);
      return (row) => values.has(row[condition.field]);
    }
    // ISO 8601 timestamps in UTC order as strings.
    case 'atLeast':
      return (row) => row.expiresAt !== null && row.expiresAt >= value;
    case 'atMost':
      return (row) => row.expiresAt !== null && row.expiresAt <= value;
  }
}

/** Returns the rows that `GET /v1/domains` returns for `filter`, in the order of `rows`. */
export function filterDomainRows(rows: readonly DomainRow[], filter: DomainFilter): DomainRow[] {
  const predicates = toFilterConditions(filter).map(compileCondition);
  return rows.filter((row) => predicates.every((predicate) => predicate(row)));
}
