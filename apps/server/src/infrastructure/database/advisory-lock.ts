import { sql } from 'kysely';
import type { Transaction } from './database';

/** Waits for the lock named `key`, and holds it until `transaction` ends. */
export async function acquireAdvisoryLock(transaction: Transaction, key: string): Promise<void> {
  await sql`SELECT pg_advisory_xact_lock(hashtextextended(${key}, 0))`.execute(transaction);
}
