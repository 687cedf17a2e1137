import { formatRecordCount } from '@domain-manager/core/dns/describe-records';
import { areNameserversEqual } from '@domain-manager/core/names/nameservers';
import { subHours } from 'date-fns';
import { groupBy } from 'es-toolkit';
import { sql } from 'kysely';
import type { Context } from '../../infrastructure/context';
import { hideFromPlanner } from '../../infrastructure/database/hide-from-planner';
import type { ChangeScope } from '../domains/changes/domain-action';
import type { Domain } from '../domains/domain';
import { usesOurNameservers } from '../domains/our-nameservers';

const ANSWER_LIFETIME_HOURS = 1;

/** Resolvers can cache a removed DS record for this long. */
const DS_CACHE_HOURS = 48;

/** Nameserver domains that answer for every name with a parking or sales page. */
const PARKING_DOMAINS = [
  'above.com',
  'abovedomains.com',
  'afternic.com',
  'atom.com',
  'bodis.com',
  'brandbucket.com',
  'cashparking.com',
  'dan.com',
  'eftydns.com',
  'parkingcrew.net',
  'parklogic.com',
  'sedoparking.com',
  'squadhelp.com',
  'undeveloped.com',
];

interface UsageEvidence {
  domainId: string;
  kind: 'mail' | 'website' | 'ds' | 'answer';
  recordCount: number;
  /** The nameservers and detail of a cached public answer. */
  nameservers: string[];
  detail: string | null;
}

type UsageScope = Pick<ChangeScope, 'context' | 'transaction' | 'userId'>;

function isParked({ nameservers }: Domain): boolean {
  return nameservers.every((hostname) =>
    PARKING_DOMAINS.some((name) => hostname.endsWith(`.${name}`)),
  );
}

async function readEvidence(
  { context, transaction, userId }: UsageScope,
  domains: readonly Domain[],
): Promise<Map<string, UsageEvidence[]>> {
  const now = context.clock.now();
  const { rows } = await sql<UsageEvidence>`
    SELECT domain_id, kind, record_count, nameservers, detail
    FROM (
      SELECT user_id, domain_id, CASE WHEN type = 'MX' THEN 'mail' ELSE 'website' END AS kind,
        count(*) AS record_count, NULL::text[] AS nameservers, NULL AS detail
      FROM dns_records
      WHERE managed_by IS NULL AND type IN ('MX', 'A', 'AAAA', 'CNAME') AND value <> '.'
      GROUP BY user_id, domain_id, kind
      UNION ALL
      SELECT user_id, domain_id, 'ds', jsonb_array_length(records)::bigint, NULL, NULL
      FROM ds_record_sets WHERE records <> '[]' OR updated_at > ${subHours(now, DS_CACHE_HOURS)}
      UNION ALL
      SELECT user_id, domain_id, 'answer', 0::bigint, nameservers, detail
      FROM dns_usage_answers WHERE checked_at > ${subHours(now, ANSWER_LIFETIME_HOURS)}
    ) AS evidence
    WHERE user_id = ${hideFromPlanner(userId)}
      AND domain_id = ANY(${domains.map(({ id }) => id)}::uuid[])
  `.execute(transaction);
  return new Map(Object.entries(groupBy(rows, ({ domainId }) => domainId)));
}

/** Returns null for an unused domain, and undefined when only public DNS can tell. */
function describeUsage(
  context: Context,
  domain: Domain,
  evidence: UsageEvidence[] = [],
): string | null | undefined {
  const getEvidence = (kind: UsageEvidence['kind']): UsageEvidence | undefined =>
    evidence.find((item) => item.kind === kind);

  const ds = getEvidence('ds');
  if (ds)
    return ds.recordCount > 0
      ? formatRecordCount(ds.recordCount, 'DS')
      : 'DNSSEC was on in the last 2 days';
  if (usesOurNameservers(context, domain)) {
    const mail = getEvidence('mail');
    if (mail) return formatRecordCount(mail.recordCount, 'MX');
    const website = getEvidence('website');
    if (website) return formatRecordCount(website.recordCount, 'website');
    return domain.forwardingUrl === null ? null : 'Forwarding';
  }
  if (isParked(domain)) return null;
  const answer = getEvidence('answer');
  return answer && areNameserversEqual(answer.nameservers, domain.nameservers)
    ? answer.detail
    : undefined;
}

/** Finds the domains that serve a website or mail, from stored records and cached public answers. */
export async function findUsage(
  scope: UsageScope,
  domains: readonly Domain[],
): Promise<{ detailById: Map<string, string>; unknownIds: Set<string> }> {
  const evidenceById = await readEvidence(scope, domains);
  const usage = { detailById: new Map<string, string>(), unknownIds: new Set<string>() };
  for (const domain of domains) {
    const detail = describeUsage(scope.context, domain, evidenceById.get(domain.id));
    if (detail === undefined) usage.unknownIds.add(domain.id);
    else if (detail !== null) usage.detailById.set(domain.id, detail);
  }
  return usage;
}
