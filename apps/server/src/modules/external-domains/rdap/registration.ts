import { isEqual, pickBy } from 'es-toolkit';
import type { RdapRegistration } from '../../../interfaces/rdap-client';
import type { Domain, DomainFields } from '../../domains/domain';

/** The value of `rdap_lookups.registration`. */
export type StoredRegistration = Pick<RdapRegistration, 'registrar' | 'nameservers' | 'statuses'>;

/** Returns null if the registry publishes no statuses. */
export function isTransferLocked({ statuses }: StoredRegistration): boolean | null {
  return statuses && statuses.some((status) => status.endsWith('transfer prohibited'));
}

function getStatus({ statuses, expiresAt }: RdapRegistration, now: Date): Domain['status'] | null {
  if (statuses?.includes('redemption period') || statuses?.includes('pending delete'))
    return 'redemption';
  if (expiresAt) return expiresAt <= now ? 'expired' : 'active';
  return null;
}

/** Returns the fields in which `registration` differs. A value that the reply lacks is kept. */
export function getChangedFields(
  domain: Domain,
  registration: RdapRegistration,
  now: Date,
): Partial<DomainFields> {
  const { registrar, nameservers, registeredAt, transferredAt, expiresAt } = registration;
  const fields = {
    registrar,
    nameservers,
    registeredAt,
    transferredAt,
    expiresAt,
    locked: isTransferLocked(registration),
    status: getStatus(registration, now) ?? (domain.status === 'redemption' ? 'active' : null),
  };
  return pickBy(
    fields,
    (value, field) => value !== null && !isEqual(value, domain[field]),
  ) as Partial<DomainFields>;
}
