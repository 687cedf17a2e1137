import type { Proof } from '@domain-manager/core/accounts/proof-schema';
import { addHours } from 'date-fns';
import { sql } from 'kysely';
import type { Context } from '../../infrastructure/context';
import { generateToken, hashToken } from '../../infrastructure/secret-tokens';
import { verifyFreshProof } from '../accounts/factors/verify-proof';
import type { SessionActor } from '../accounts/principal';
import { requireNoTransferHold } from '../accounts/transfer-hold';
import { resolveSelection, type Selection } from '../domains/resolve-selection';
import { recordAuthCodeAccess } from './auth-code-access';
import { processExportTask } from './process-export';
import type { AuthCodeOperation } from './request-auth-codes';

const EXPORT_LIFETIME_HOURS = 24;

interface ExportRequest extends Proof {
  selection: Selection;
  operation: AuthCodeOperation;
}

/** Only the caller that gave the proof receives `downloadToken`, so a session alone gets no codes. */
export async function createAuthCodeExport(
  context: Context,
  actor: SessionActor,
  { selection, operation, ...proof }: ExportRequest,
): Promise<{ id: string; downloadToken: string }> {
  const { userId } = actor;
  const { domains, reasonByEntry } = await context.database.runAsUser(
    userId,
    async (transaction) => {
      await requireNoTransferHold(context, transaction, userId);
      return resolveSelection(transaction, userId, selection);
    },
  );
  await verifyFreshProof(context, actor, proof);

  const downloadToken = generateToken();
  const names = [...domains.map(({ name }) => name).sort(), ...reasonByEntry.keys()];
  const errors = [...domains.map(() => null), ...reasonByEntry.values()];
  return context.database.runAsUser(userId, async (transaction) => {
    const { id } = await transaction
      .insertInto('authCodeExports')
      .values({
        userId,
        operation,
        downloadTokenHash: hashToken(downloadToken),
        expiresAt: addHours(context.clock.now(), EXPORT_LIFETIME_HOURS),
      })
      .returning('id')
      .executeTakeFirstOrThrow();
    await sql`
      INSERT INTO auth_code_export_items (user_id, export_id, item_index, name, error, is_processed)
      SELECT ${userId}, ${id}, ordinality - 1, name, error, error IS NOT NULL
      FROM unnest(${names}::text[], ${errors}::text[]) WITH ORDINALITY AS item(name, error)
    `.execute(transaction);
    await processExportTask.enqueue(transaction, { userId, exportId: id, operation });
    await recordAuthCodeAccess(context, transaction, actor, domains, operation);
    return { id, downloadToken };
  });
}
