import { BULK_LIMIT_MESSAGE, MAX_BULK_DOMAIN_COUNT } from '@domain-manager/core/bulk/bulk-limit';
import { domainFilterSchema } from '@domain-manager/core/domains/domain-filter-schema';
import { normalizeNameSyntax } from '@domain-manager/core/names/normalize-name';
import { MAX_UPLOAD_ROW_COUNT } from '@domain-manager/core/text/upload-limits';
import { compact } from 'es-toolkit';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Transaction } from '../../infrastructure/database/database';
import { createLimitError } from '../../infrastructure/http/problem';
import { NOT_OWNED_REFUSAL } from './changes/prepare-changes';
import type { Domain } from './domain';
import { findDomainsByName } from './read-domains';
import { selectMatchingDomains } from './select-matching-domains';

// The filter is strict: a misspelled field would otherwise select every domain.
export const selectionSchema = z
  .strictObject({ names: z.array(z.string()), filter: domainFilterSchema.strict() })
  .partial()
  .refine(({ names, filter }) => !names !== !filter, 'selection must have either names or filter.');

export type Selection = z.output<typeof selectionSchema>;

interface ResolvedSelection {
  domains: Domain[];
  reasonByEntry: Map<string, string>;
}

function enforceLimit(count: number, maxCount = MAX_BULK_DOMAIN_COUNT): void {
  if (count > maxCount) throw createLimitError(BULK_LIMIT_MESSAGE);
}

/** Returns the selected names in ascending order, and the reason for each entry that is no name. */
export async function listSelectedNames(
  transaction: Transaction,
  userId: string,
  { names: inputs = [], filter }: Selection,
): Promise<{ names: string[]; reasonByEntry: Map<string, string> }> {
  const reasonByEntry = new Map<string, string>();
  if (filter) {
    const matches = selectMatchingDomains(transaction, userId, filter)
      .select('name')
      .limit(MAX_BULK_DOMAIN_COUNT + 1);
    const { rows } = await sql<{
      names: string[];
    }>`SELECT to_json(ARRAY${matches}) AS names`.execute(transaction);
    const names = rows[0]?.names ?? [];
    enforceLimit(names.length);
    return { names: names.sort(), reasonByEntry };
  }

  enforceLimit(inputs.length, MAX_UPLOAD_ROW_COUNT);
  const names = new Set<string>();
  for (const input of inputs) {
    const result = normalizeNameSyntax(input);
    if (result.ok) names.add(result.name);
    else if (result.code !== 'empty') reasonByEntry.set(input.trim(), result.message);
    enforceLimit(Math.max(names.size, reasonByEntry.size));
  }
  return { names: [...names].sort(), reasonByEntry };
}

/** Returns the user's domains in the order of `names`, and the reason for each other name. */
export async function resolveNames(
  transaction: Transaction,
  userId: string,
  names: readonly string[],
): Promise<ResolvedSelection> {
  const domains = await findDomainsByName(transaction, userId, names);
  const domainByName = new Map(domains.map((domain) => [domain.name, domain]));
  const missingNames = names.filter((name) => !domainByName.has(name));
  return {
    domains: compact(names.map((name) => domainByName.get(name))),
    reasonByEntry: new Map(missingNames.map((name) => [name, NOT_OWNED_REFUSAL.message])),
  };
}

/** Returns the selected domains, and the reason for each entry that is not one of the user's. */
export async function resolveSelection(
  transaction: Transaction,
  userId: string,
  selection: Selection,
): Promise<ResolvedSelection> {
  const selected = await listSelectedNames(transaction, userId, selection);
  const { domains, reasonByEntry } = await resolveNames(transaction, userId, selected.names);
  return { domains, reasonByEntry: new Map([...selected.reasonByEntry, ...reasonByEntry]) };
}
