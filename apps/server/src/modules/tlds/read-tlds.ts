import type { Selectable } from 'kysely';
import type { Transaction } from '../../infrastructure/database/database';
import type { DB } from '../../infrastructure/database/schema.generated';
import { matchAny } from '../../infrastructure/match-any';

export type Tld = Selectable<DB['tlds']>;

/** Returns the supported extensions among `codes`, or all of them, by code. */
export async function findTlds(
  transaction: Transaction,
  codes?: readonly string[],
): Promise<Map<string, Tld>> {
  const tlds = await transaction
    .selectFrom('tlds')
    .selectAll()
    .$if(codes !== undefined, (query) => query.where('code', '=', matchAny([...new Set(codes)])))
    .execute();
  return new Map(tlds.map((tld) => [tld.code, tld]));
}
