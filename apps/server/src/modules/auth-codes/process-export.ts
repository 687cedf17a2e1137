import { sql } from 'kysely';
import type { Context } from '../../infrastructure/context';
import { defineTask } from '../../infrastructure/queue/tasks';
import { BACKGROUND_CALL } from '../../interfaces/registry';
import { findDomainsByName } from '../domains/read-domains';
import { findAuthCodeRefusals } from './auth-code-access';
import { requestAuthCodes, type AuthCodeOperation } from './request-auth-codes';

export const BATCH_SIZE = 100;

interface ExportPayload {
  userId: string;
  exportId: string;
  operation: AuthCodeOperation;
}

export const processExportTask = defineTask<ExportPayload>('process-auth-code-export');

/** Requests the codes of the next unprocessed batch, then enqueues itself. */
export async function processExportBatch(context: Context, payload: ExportPayload): Promise<void> {
  const { userId, exportId, operation } = payload;
  const { items, domains, refusalById } = await context.database.runAsUser(
    userId,
    async (transaction) => {
      const items = await transaction
        .selectFrom('authCodeExportItems')
        .select(['itemIndex', 'name'])
        .where('userId', '=', userId)
        .where('exportId', '=', exportId)
        .where('isProcessed', '=', false)
        .orderBy('itemIndex')
        .limit(BATCH_SIZE)
        .execute();
      const domains = await findDomainsByName(
        transaction,
        userId,
        items.map(({ name }) => name),
      );
      return {
        items,
        domains,
        refusalById: await findAuthCodeRefusals(context, transaction, domains, operation),
      };
    },
  );
  if (items.length === 0) return;

  const permittedDomains = domains.filter(({ id }) => !refusalById.has(id));
  const failureById = await requestAuthCodes(context, permittedDomains, operation, BACKGROUND_CALL);
  const errorByName = new Map(
    domains.map(({ id, name }) => [name, (refusalById.get(id) ?? failureById.get(id))?.message]),
  );

  await context.database.runAsUser(userId, async (transaction) => {
    await sql`
      UPDATE auth_code_export_items SET is_processed = true, error = result.message
      FROM unnest(
        ${items.map(({ itemIndex }) => itemIndex)}::integer[],
        ${items.map(({ name }) => errorByName.get(name) ?? null)}::text[]) AS result(index, message)
      WHERE user_id = ${userId} AND export_id = ${exportId} AND item_index = result.index
    `.execute(transaction);
    await processExportTask.enqueue(transaction, payload);
  });
}
