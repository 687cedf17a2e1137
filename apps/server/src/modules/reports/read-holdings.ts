import {
  FILTER_NONE,
  toFilterQuery,
  type DomainFilter,
} from '@domain-manager/core/domains/domain-filter';
import { formatIsoDate } from '@domain-manager/core/lifecycle/format-iso-date';
import { addUtcDays } from '@domain-manager/core/lifecycle/lifecycle-dates';
import { toUnicodeName } from '@domain-manager/core/names/display-name';
import { orderBy, range, sumBy, uniq } from 'es-toolkit';
import { sql } from 'kysely';
import type { Transaction } from '../../infrastructure/database/database';
import { compileDomainFilter } from '../domains/select-matching-domains';
import {
  RISK_KINDS,
  type Figure,
  type Holdings,
  type ReportScope,
  type RiskKind,
} from './report-schemas';

const MONTH_COUNT = 12;
const TOP_EXTENSION_COUNT = 6;

/** The domains that agree in every dimension of the report, with the count of each risk. */
interface Bucket extends Record<RiskKind, number> {
  tld: string;
  registrar: string | null;
  /** 0 is the current month. Earlier expiries are -1, and later than the report's are MONTH_COUNT. */
  monthIndex: number | null;
  autoRenew: boolean;
  supportsLock: boolean | null;
  domainCount: number;
  unpricedCount: number;
  renewalMinor: number;
}

function createRiskFilters(now: Date): Record<RiskKind, DomainFilter> {
  const getDateAfter = (dayCount: number): string => formatIsoDate(addUtcDays(now, dayCount));
  const registeredHere: DomainFilter = { status: ['active'], registrar: FILTER_NONE };
  return {
    redemption: { status: ['redemption'] },
    expired: { status: ['expired'] },
    renewalOverdue: { ...registeredHere, autoRenew: true, expiresBefore: getDateAfter(14) },
    expiring: { status: ['active'], autoRenew: false, expiresBefore: getDateAfter(30) },
    unlocked: { ...registeredHere, locked: false },
  };
}

/** Scans the domains once, and joins prices only to the aggregated rows. */
async function readBuckets(
  transaction: Transaction,
  { userId, portfolioId }: ReportScope,
  monthStarts: string[],
  riskFilters: Record<RiskKind, DomainFilter>,
): Promise<Bucket[]> {
  const riskCounts = RISK_KINDS.map(
    (kind) =>
      sql`count(*) FILTER (WHERE ${compileDomainFilter(riskFilters[kind])}) AS ${sql.ref(kind)}`,
  );
  const { rows } = await sql<Bucket>`
    SELECT buckets.*, supports_lock,
      (custom_total + (domain_count - custom_count) * coalesce(renew_price_minor, 0))::bigint AS renewal_minor,
      CASE WHEN code IS NULL THEN domain_count - custom_count ELSE 0 END AS unpriced_count
    FROM (
      SELECT tld, registrar, auto_renew,
        width_bucket(expires_at, ${monthStarts}::timestamptz[]) - 1 AS month_index,
        count(*) AS domain_count, count(renewal_price_minor) AS custom_count,
        coalesce(sum(renewal_price_minor), 0) AS custom_total, ${sql.join(riskCounts)}
      FROM domains
      WHERE user_id = ${userId} AND NOT hidden AND ${compileDomainFilter({ portfolioId })}
      GROUP BY 1, 2, 3, 4) AS buckets
    LEFT JOIN tlds ON code = tld
  `.execute(transaction);
  return rows;
}

const countDomains = (buckets: Bucket[]): number => sumBy(buckets, (bucket) => bucket.domainCount);

/** Groups by `getKey`, largest group first. */
function rankBuckets(buckets: Bucket[], getKey: (bucket: Bucket) => string): [string, Bucket[]][] {
  const groups = new Map(buckets.map((bucket) => [getKey(bucket), [] as Bucket[]]));
  for (const bucket of buckets) groups.get(getKey(bucket))?.push(bucket);
  return orderBy(
    [...groups],
    [([, group]) => countDomains(group), ([key]) => key],
    ['desc', 'asc'],
  );
}

/** Returns the figures about the names in the account, each with the filter that lists them. */
export async function readHoldings(
  transaction: Transaction,
  scope: ReportScope,
  now: Date,
): Promise<Holdings> {
  const getMonthDay = (monthIndex: number, day: number): Date =>
    new Date(Date.UTC(now.getUTCFullYear(), now.getUTCMonth() + monthIndex, day));
  const monthStarts = range(MONTH_COUNT + 1).map((index) => getMonthDay(index, 1).toISOString());
  const riskFilters = createRiskFilters(now);
  const buckets = await readBuckets(transaction, scope, monthStarts, riskFilters);

  const formatFilter = (filter: DomainFilter): Figure['filter'] =>
    toFilterQuery({ ...filter, portfolioId: scope.portfolioId });
  const createFigure = (group: Bucket[], filter: DomainFilter): Figure => ({
    domainCount: countDomains(group),
    renewalMinor: sumBy(group, (bucket) => bucket.renewalMinor),
    filter: formatFilter(filter),
  });

  function summarizeMonths(firstIndex: number, lastIndex: number): Holdings['months'][number] {
    const group = buckets.filter(
      ({ monthIndex }) =>
        monthIndex !== null && monthIndex >= firstIndex && monthIndex <= lastIndex,
    );
    const expiresAfter = formatIsoDate(getMonthDay(firstIndex, 1));
    const expiresBefore = formatIsoDate(getMonthDay(lastIndex + 1, 0));
    return {
      ...createFigure(group, { expiresAfter, expiresBefore }),
      month: expiresAfter.slice(0, 7),
      autoRenewMinor: sumBy(group, (bucket) => (bucket.autoRenew ? bucket.renewalMinor : 0)),
    };
  }

  function summarizeExtensions(label: string, group: Bucket[]): Holdings['extensions'][number] {
    return { label, ...createFigure(group, { tld: uniq(group.map(({ tld }) => tld)) }) };
  }

  function summarizeRisk(kind: RiskKind): Holdings['risks'][number] {
    const matches = buckets.filter((bucket) => bucket[kind] > 0);
    const group = matches.filter((bucket) => kind !== 'unlocked' || bucket.supportsLock !== false);
    const tld = group.length < matches.length ? uniq(group.map((bucket) => bucket.tld)) : undefined;
    return {
      kind,
      domainCount: sumBy(group, (bucket) => bucket[kind]),
      filter: formatFilter({ ...riskFilters[kind], tld }),
    };
  }

  const rankedTlds = rankBuckets(buckets, ({ tld }) => tld);
  const otherTlds =
    rankedTlds.length > TOP_EXTENSION_COUNT + 1 ? rankedTlds.splice(TOP_EXTENSION_COUNT) : [];
  const extensions = rankedTlds.map(([tld, group]) =>
    summarizeExtensions(`.${toUnicodeName(tld) ?? tld}`, group),
  );
  if (otherTlds.length > 0) {
    extensions.push(
      summarizeExtensions(
        'Other',
        otherTlds.flatMap(([, group]) => group),
      ),
    );
  }

  return {
    total: createFigure(buckets, {}),
    unpricedCount: sumBy(buckets, (bucket) => bucket.unpricedCount),
    upcomingRenewals: summarizeMonths(0, MONTH_COUNT - 1),
    months: range(MONTH_COUNT).map((index) => summarizeMonths(index, index)),
    extensions,
    registrars: rankBuckets(buckets, ({ registrar }) => registrar ?? FILTER_NONE).map(
      ([registrar, group]) => ({
        label: registrar === FILTER_NONE ? 'Registered here' : registrar,
        ...createFigure(group, { registrar }),
      }),
    ),
    risks: RISK_KINDS.map(summarizeRisk).filter(({ domainCount }) => domainCount > 0),
  };
}
