import { getTransferLockEnd } from '@domain-manager/core/lifecycle/transfer-lock';
import type { Context } from '../../infrastructure/context';
import type { Transaction } from '../../infrastructure/database/database';
import { formatUtcDate } from '../../infrastructure/format-utc';
import type { Domain } from '../domains/domain';
import { findAccountRestrictions } from '../domains/find-departure-restrictions';
import { getStatusRestriction, type Refusal } from '../domains/restrictions';
import { domainSettings } from '../domains/settings';
import { findTlds } from '../tlds/read-tlds';
import { findRegistrations } from './rdap/refresh-domains';

/** Unlike `client transfer prohibited`, the seller cannot lift these at their registrar. */
const BLOCKING_STATUSES = ['server transfer prohibited', 'pending transfer', 'pending restore'];

const UNSUPPORTED_TLD: Refusal = {
  code: 'not_transferable',
  message: "We can't transfer names with this extension, so it can't be sold here.",
};

/** Returns why a name at another registrar cannot be listed. */
export function getExternalListingRestriction(
  context: Context,
  domain: Domain,
): Refusal | undefined {
  if (context.registry.getCapabilities(domain.tld).provider === null) return UNSUPPORTED_TLD;
  if (domain.ownershipVerified) return getStatusRestriction(domain, ['active']);
  return {
    code: 'ownership_not_verified',
    message: `This name is at ${domain.registrar}. Verify that you own it before you list it.`,
  };
}

/** Returns why a name at another registrar could not be delivered by a transfer in now. */
export async function findExternalSaleRestriction(
  context: Context,
  transaction: Transaction,
  domain: Domain,
): Promise<Refusal | undefined> {
  const restriction = getExternalListingRestriction(context, domain);
  if (restriction) return restriction;
  if ((await findTlds(transaction, [domain.tld])).size === 0) return UNSUPPORTED_TLD;

  const { TRANSFER_LOCK_DAYS } = context.getSettings(domainSettings);
  const lockEndsAt = getTransferLockEnd(domain, TRANSFER_LOCK_DAYS, context.clock.now());
  if (lockEndsAt) {
    const message = `This name can't be transferred, and so can't be sold, until ${formatUtcDate(lockEndsAt)}.`;
    return { code: 'not_transferable', message };
  }
  const registration = (await findRegistrations(transaction, [domain.id])).get(domain.id);
  if (registration?.statuses?.some((status) => BLOCKING_STATUSES.includes(status))) {
    const message = "The registry doesn't allow a transfer of this name now, so it can't be sold.";
    return { code: 'not_transferable', message };
  }
  return (await findAccountRestrictions(context, transaction, [domain.userId])).get(domain.userId);
}
