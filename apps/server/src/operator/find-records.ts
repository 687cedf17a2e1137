import { normalizeNameSyntax } from '@domain-manager/core/names/normalize-name';
import { ConfigurationError } from '../infrastructure/configuration';
import type { Transaction } from '../infrastructure/database/database';
import { matchAny } from '../infrastructure/match-any';

export async function findUserId(transaction: Transaction, email: string): Promise<string> {
  const user = await transaction
    .selectFrom('users')
    .select('id')
    .where('email', '=', email.toLowerCase())
    .executeTakeFirst();
  if (!user) throw new ConfigurationError(`No account has the address ${email}.`);
  return user.id;
}

export function parseName(input: string): string {
  const result = normalizeNameSyntax(input);
  if (!result.ok) throw new ConfigurationError(`${input}: ${result.message}`);
  return result.name;
}

/** Returns the id of each of `names` that an account holds here. */
export async function findHeldDomainIds(
  transaction: Transaction,
  names: string[],
): Promise<Map<string, string>> {
  const domains = await transaction
    .selectFrom('domains')
    .select(['name', 'id'])
    .where('name', '=', matchAny(names))
    .where('registrar', 'is', null)
    .where('leftAt', 'is', null)
    .where('hidden', '=', false)
    .where('status', '<>', 'transfer_in')
    .execute();
  return new Map(domains.map(({ name, id }) => [name, id]));
}
