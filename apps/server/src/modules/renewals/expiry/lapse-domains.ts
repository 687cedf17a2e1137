import type { LifecycleDates } from '@domain-manager/core/lifecycle/lifecycle-dates';
import type { Context } from '../../../infrastructure/context';
import type { Transaction } from '../../../infrastructure/database/database';
import { formatUtcDate } from '../../../infrastructure/format-utc';
import type { Domain } from '../../domains/domain';
import { updateDomains } from '../../domains/update-domains';
import { createNotifications } from '../../notifications/create-notifications';
import { createRenewalEvent } from '../create-renewal-event';
import { getDomainDates } from '../domain-dates';

const MESSAGES = {
  expired: ({ graceEndsAt }: LifecycleDates) => ({
    title: '{name} has expired',
    digestTitle: '{count} names have expired',
    body: `You can still renew it at the usual price until ${formatUtcDate(graceEndsAt)}.`,
  }),
  redemption: ({ redemptionEndsAt }: LifecycleDates) => ({
    title: 'Last chance to keep {name}',
    digestTitle: 'Last chance to keep {count} names',
    body: `It wasn't renewed in time. You can restore it for a fee until ${formatUtcDate(redemptionEndsAt)}.`,
  }),
  released: () => ({
    title: '{name} was released',
    digestTitle: '{count} names were released',
    body: "It wasn't renewed, so it has left your account and anyone will be able to register it.",
  }),
};

/** Gives unrenewed domains their next status and notifies the owners. */
export async function lapseDomains(
  context: Context,
  transaction: Transaction,
  domains: readonly Domain[],
  status: keyof typeof MESSAGES,
): Promise<void> {
  await updateDomains(
    context,
    transaction,
    domains.map(({ id }) => ({ id, status })),
  );
  await createNotifications(
    context,
    transaction,
    domains.map((domain) => {
      const dates = getDomainDates(context, {
        ...domain,
        expiresAt: domain.expiresAt ?? context.clock.now(),
      });
      return createRenewalEvent(domain, {
        ...MESSAGES[status](dates),
        digestLink: `/domains?status=${status}`,
      });
    }),
  );
}
