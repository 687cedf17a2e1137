import {
  DOMAIN_STATUS_LABELS,
  type DomainStatus,
} from '@domain-manager/core/domains/domain-status';
import { z } from 'zod';
import type { Context } from '../../infrastructure/context';
import type { Transaction } from '../../infrastructure/database/database';
import { formatUtcDate } from '../../infrastructure/format-utc';
import { fetchPage, type Page, type PageQuery } from '../../infrastructure/http/pagination';
import { setAutoRenewAction } from './actions/set-auto-renew';
import { setLockAction } from './actions/set-lock';
import { setNameserversAction } from './actions/set-nameservers';
import { domainActions, type DomainAction } from './changes/domain-action';
import type { Domain } from './domain';
import { CHANGE_ACTORS, type HISTORY_FIELDS } from './record-history';

type ValueFormat = Pick<DomainAction, 'title' | 'describeValue'>;

const FIELD_FORMATS: Record<(typeof HISTORY_FIELDS)[number], ValueFormat> = {
  nameservers: setNameserversAction,
  locked: setLockAction,
  autoRenew: setAutoRenewAction,
  status: {
    title: 'Status',
    describeValue: (status: DomainStatus | null) =>
      status ? DOMAIN_STATUS_LABELS[status] : 'Not in your account',
  },
  expiresAt: {
    title: 'Expiry date',
    describeValue: (timestamp: string | null) => (timestamp ? formatUtcDate(timestamp) : 'Unknown'),
  },
  registrar: {
    title: 'Registrar',
    describeValue: (name: string | null) => name ?? 'Domain Manager',
  },
  frozen: { title: 'Frozen', describeValue: (isFrozen) => (isFrozen ? 'Yes' : 'No') },
  suspended: { title: 'Suspended', describeValue: (isSuspended) => (isSuspended ? 'Yes' : 'No') },
};

export const historyEntrySchema = z.object({
  id: z.string(),
  createdAt: z.date(),
  actor: z.enum(CHANGE_ACTORS),
  action: z.string(),
  title: z.string(),
  before: z.string(),
  after: z.string(),
  jobId: z.string().nullable(),
});

/** Returns a domain's changes, newest first, with their values as text. */
export async function listHistory(
  context: Context,
  transaction: Transaction,
  domain: Domain,
  pageQuery: PageQuery,
): Promise<Page<z.output<typeof historyEntrySchema>>> {
  const formats = new Map<string, ValueFormat>([
    ...Object.entries(FIELD_FORMATS),
    ...context.getExtensions(domainActions).map((action) => [action.name, action] as const),
  ]);
  const query = transaction
    .selectFrom('domainChanges')
    .select(['id', 'createdAt', 'actor', 'action', 'before', 'after', 'jobId'])
    .where('userId', '=', domain.userId)
    .where('domainId', '=', domain.id)
    .orderBy('id', 'desc');
  const page = await fetchPage(transaction, query, pageQuery);
  const items = page.items.map((entry) => {
    const format = formats.get(entry.action) ?? {
      title: entry.action,
      describeValue: JSON.stringify,
    };
    return {
      ...entry,
      id: String(entry.id),
      title: format.title,
      before: format.describeValue(entry.before),
      after: format.describeValue(entry.after),
    };
  });
  return { ...page, items };
}
