import { BULK_LIMIT_MESSAGE, MAX_BULK_DOMAIN_COUNT } from '@domain-manager/core/bulk/bulk-limit';
import { domainFilterSchema } from '@domain-manager/core/domains/domain-filter-schema';
import { normalizeNameSyntax } from '@domain-manager/core/names/normalize-name';
import { MAX_UPLOAD_ROW_COUNT } from '@domain-manager/core/text/upload-limits';
import { z } from 'zod';
import type { Transaction } from '../../infrastructure/database/database';
import { createLimitError } from '../../infrastructure/http/problem';
import { NOT_OWNED_REFUSAL } from './changes/prepare-changes';
import type { Domain } from './domain';
import { fetchDomains } from './fetch-domains';
import { findDomainsByName } from './read-domains';
import { selectMatchingDomains } from './select-matching-domains';

// The filter is strict: a misspelled field would otherwise select every domain.
export const selectionSchema = z
  .strictObject({ names: z.array(z.string()), filter: domainFilterSchema.strict() })
  .partial()
  .refine(({ names, filter }) => !names !== !filter, 'selection must have either names or filter.');

export type Selection = z.output<typeof selectionSchema>;

function enforceLimit(count: number, maxCount = MAX_BULK_DOMAIN_COUNT): void {
  if (count > maxCount) throw createLimitError(BULK_LIMIT_MESSAGE);
}

/** Returns the selected domains, and the reason for each entry that is not one of the user's. */
export async function resolveSelection(
  transaction: Transaction,
  userId: string,
  { names: inputs = [], filter }: Selection,
): Promise<{ domains: Domain[]; reasonByEntry: Map<string, string> }> {
  const reasonByEntry = new Map<string, string>();
  if (filter) {
    const domains = await fetchDomains(
      selectMatchingDomains(transaction, userId, filter).limit(MAX_BULK_DOMAIN_COUNT + 1),
    );
    enforceLimit(domains.length);
    return { domains, reasonByEntry };
  }

  enforceLimit(inputs.length, MAX_UPLOAD_ROW_COUNT);
  const names = new Set<string>();
  for (const input of inputs) {
    const result = normalizeNameSyntax(input);
    if (result.ok) names.add(result.name);
    else if (result.code !== 'empty') reasonByEntry.set(input.trim(), result.message);
    enforceLimit(Math.max(names.size, reasonByEntry.size));
  }
  const domains = await findDomainsByName(transaction, userId, [...names]);
  for (const { name } of domains) names.delete(name);
  for (const name of names) reasonByEntry.set(name, NOT_OWNED_REFUSAL.message);
  return { domains, reasonByEntry };
}
