import { sql } from 'kysely';
import type { Context } from '../../infrastructure/context';
import { CACHED_PLAN } from '../../infrastructure/database/cached-plan';
import type { Transaction } from '../../infrastructure/database/database';

export const CHANGE_ACTORS = ['user', 'api_token', 'system'] as const;
export type ChangeActor = (typeof CHANGE_ACTORS)[number];

/** The fields whose changes by the system appear in a domain's history. */
export const HISTORY_FIELDS = [
  'status',
  'expiresAt',
  'nameservers',
  'locked',
  'autoRenew',
  'registrar',
  'frozen',
  'suspended',
] as const;

export interface HistoryEntry {
  userId: string;
  domainId: string;
  /** The name of a domain action, or one of HISTORY_FIELDS. */
  action: string;
  before: unknown;
  after: unknown;
}

/** Each entry omits the `sharedFields`, which would be a third of the text that a job sends. */
export async function recordHistory<SharedField extends 'userId' | 'action' = never>(
  scope: { context: Context; transaction: Transaction; actor: ChangeActor; jobId?: string | null },
  entries: readonly Omit<HistoryEntry, NoInfer<SharedField>>[],
  sharedFields?: Record<SharedField, string>,
): Promise<void> {
  if (entries.length === 0) return;
  const { userId, action }: Partial<HistoryEntry> = sharedFields ?? {};
  await sql`
    INSERT INTO domain_changes (user_id, action, domain_id, before, after, actor, job_id, created_at)
    SELECT coalesce("userId", ${userId ?? null}), coalesce(action, ${action ?? null}), "domainId", before, after,
      ${scope.actor}, ${scope.jobId ?? null}, ${scope.context.clock.now()}
    FROM jsonb_to_recordset(${JSON.stringify(entries)})
      AS entry("userId" uuid, "domainId" uuid, action text, before jsonb, after jsonb)
  `
    .withPlugin(CACHED_PLAN)
    .execute(scope.transaction);
}
