import { formatIsoDate } from '@domain-manager/core/lifecycle/format-iso-date';
import { DEFAULT_CURRENCY } from '@domain-manager/core/money/currency';
import { formatMoney } from '@domain-manager/core/money/format-money';
import { costChangesSchema, type CostChanges } from '@domain-manager/core/reports/cost-schema';
import { addHours } from 'date-fns';
import { isEqual, pick } from 'es-toolkit';
import { formatUtcDate } from '../../../infrastructure/format-utc';
import { CHANGED_SINCE, type DomainAction } from '../../domains/changes/domain-action';
import type { Domain } from '../../domains/domain';
import { writeDomainFields } from '../../domains/write-domain-fields';

const AMOUNT_FIELDS = [
  'acquisitionPriceMinor',
  'acquisitionCurrency',
  'externalRenewalsMinor',
  'renewalPriceMinor',
] as const;

type Value = Pick<Domain, (typeof AMOUNT_FIELDS)[number]> & { acquiredAt: string | null };

function getCurrentValue(domain: Domain): Value {
  return { ...pick(domain, AMOUNT_FIELDS), acquiredAt: domain.acquiredAt?.toISOString() ?? null };
}

/** Keeps the time of day of `acquiredAt` unless `acquiredOn` is another day. */
function resolveAcquiredAt(
  acquiredAt: string | null,
  acquiredOn: CostChanges['acquiredOn'],
): string | null {
  if (acquiredOn === null) return null;
  return acquiredOn === undefined || acquiredAt?.startsWith(acquiredOn)
    ? acquiredAt
    : `${acquiredOn}T00:00:00.000Z`;
}

/** Both amounts share one currency, so setting one in a new currency would relabel the other. */
function relabelsKeptAmount(before: Value, changes: CostChanges): boolean {
  const fields = ['acquisitionPriceMinor', 'externalRenewalsMinor'] as const;
  return (
    (changes.acquisitionCurrency ?? before.acquisitionCurrency) !== before.acquisitionCurrency &&
    fields.some((field) => changes[field] != null) &&
    fields.some((field) => changes[field] === undefined && before[field] !== null)
  );
}

export const setCostsAction: DomainAction<CostChanges, Value, { latestDate: string }> = {
  name: 'set_costs',
  title: 'Costs',
  paramsSchema: costChangesSchema,
  apiTokenScope: 'domains',
  ignoresReservations: true,
  allowsPastRecords: true,

  // The user's time zone can be up to 14 hours ahead of UTC.
  loadState: async ({ context }) => ({
    latestDate: formatIsoDate(addHours(context.clock.now(), 14)),
  }),

  planChange(domain, { acquiredOn, ...amounts }, { latestDate }) {
    if (acquiredOn && acquiredOn > latestDate) {
      return {
        outcome: 'refused',
        code: 'validation_failed',
        message: "The purchase date can't be in the future.",
      };
    }
    const before = getCurrentValue(domain);
    const after = {
      ...before,
      ...amounts,
      acquiredAt: resolveAcquiredAt(before.acquiredAt, acquiredOn),
    };
    // For a name that is registered here, renewalPriceMinor is what we charge.
    if (domain.registrar === null && after.renewalPriceMinor !== before.renewalPriceMinor) {
      return {
        outcome: 'refused',
        code: 'validation_failed',
        message: 'You can set the renewal price only for a name at another registrar.',
      };
    }
    if (relabelsKeptAmount(before, amounts)) {
      return {
        outcome: 'refused',
        code: 'validation_failed',
        message: `Its other costs are in ${before.acquisitionCurrency}. Enter both amounts to change the currency.`,
      };
    }
    if (isEqual(before, after)) return { outcome: 'unchanged' };
    after.acquisitionCurrency ??= DEFAULT_CURRENCY;
    return { outcome: 'change', before, after };
  },

  planRevert: (domain, { before, after }) =>
    isEqual(getCurrentValue(domain), after)
      ? { outcome: 'change', before: after, after: before }
      : CHANGED_SINCE,

  applyChanges: (scope, changes) =>
    writeDomainFields(
      scope,
      changes.map(({ domain, after }) => ({
        ...after,
        id: domain.id,
        acquiredAt: after.acquiredAt === null ? null : new Date(after.acquiredAt),
      })),
    ),

  describeValue(value) {
    const currency = value.acquisitionCurrency ?? DEFAULT_CURRENCY;
    const parts = [
      value.acquisitionPriceMinor !== null &&
        `Paid ${formatMoney(value.acquisitionPriceMinor, currency)}`,
      value.acquiredAt !== null && formatUtcDate(value.acquiredAt),
      value.externalRenewalsMinor !== null &&
        `${formatMoney(value.externalRenewalsMinor, currency)} in renewals elsewhere`,
      value.renewalPriceMinor !== null &&
        `${formatMoney(value.renewalPriceMinor, DEFAULT_CURRENCY)} a year`,
    ];
    return parts.filter(Boolean).join(', ') || 'None';
  },
};
