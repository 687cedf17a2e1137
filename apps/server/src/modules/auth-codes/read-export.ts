import { formatCsv } from '@domain-manager/core/text/format-csv';
import { sql } from 'kysely';
import type { Context } from '../../infrastructure/context';
import type { Transaction } from '../../infrastructure/database/database';
import { createNotFoundError, ProblemError } from '../../infrastructure/http/problem';
import { hashToken } from '../../infrastructure/secret-tokens';
import { NOT_OWNED_REFUSAL } from '../domains/changes/prepare-changes';
import { findDomainsByName } from '../domains/read-domains';
import { findAuthCodeRefusals } from './auth-code-access';
import { readAuthCodes } from './auth-code-store';
import { REQUEST_IN_FLIGHT } from './request-auth-codes';

interface ExportKey {
  userId: string;
  id: string;
}

function getExport(
  context: Context,
  transaction: Transaction,
  { userId, id }: ExportKey,
): Promise<{ downloadTokenHash: string }> {
  return transaction
    .selectFrom('authCodeExports')
    .select('downloadTokenHash')
    .where('userId', '=', userId)
    .where('id', '=', id)
    .where('expiresAt', '>', context.clock.now())
    .executeTakeFirstOrThrow(() => createNotFoundError('export'));
}

export function getExportProgress(
  context: Context,
  key: ExportKey,
): Promise<{ totalCount: number; processedCount: number; failedCount: number }> {
  return context.database.runAsUser(key.userId, async (transaction) => {
    await getExport(context, transaction, key);
    return transaction
      .selectFrom('authCodeExportItems')
      .select([
        sql<number>`count(*)`.as('totalCount'),
        sql<number>`count(*) FILTER (WHERE is_processed)`.as('processedCount'),
        sql<number>`count(error)`.as('failedCount'),
      ])
      .where('userId', '=', key.userId)
      .where('exportId', '=', key.id)
      .executeTakeFirstOrThrow();
  });
}

/** Checks each name again, since it can have left or been held after its batch ran. */
export function formatExportCsv(
  context: Context,
  key: ExportKey,
  downloadToken: string,
): Promise<string> {
  const { userId } = key;
  return context.database.runAsUser(userId, async (transaction) => {
    const { downloadTokenHash } = await getExport(context, transaction, key);
    if (downloadTokenHash !== hashToken(downloadToken)) throw createNotFoundError('export');
    const items = await transaction
      .selectFrom('authCodeExportItems')
      .select(['name', 'error', 'isProcessed'])
      .where('userId', '=', userId)
      .where('exportId', '=', key.id)
      .orderBy('itemIndex')
      .execute();
    if (items.some(({ isProcessed }) => !isProcessed)) {
      throw new ProblemError(409, 'operation_pending', "The codes aren't ready yet.");
    }

    const domains = await findDomainsByName(
      transaction,
      userId,
      items.map(({ name }) => name),
    );
    const idByName = new Map(domains.map(({ name, id }) => [name, id]));
    const refusalById = await findAuthCodeRefusals(context, transaction, domains, 'reveal');
    const codeById = await readAuthCodes(context, transaction, domains);
    const rows = items.map(({ name, error }) => {
      const id = idByName.get(name);
      if (error !== null || !id) return [name, null, error ?? NOT_OWNED_REFUSAL.message];
      const refusal = refusalById.get(id) ?? (codeById.has(id) ? undefined : REQUEST_IN_FLIGHT);
      return refusal ? [name, null, refusal.message] : [name, codeById.get(id), null];
    });
    return formatCsv(['Domain', 'Auth code', 'Error'], rows);
  });
}
