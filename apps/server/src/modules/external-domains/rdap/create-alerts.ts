import { toDisplayName } from '@domain-manager/core/names/display-name';
import type { RdapResult } from '../../../interfaces/rdap-client';
import type { Domain } from '../../domains/domain';
import type { NotificationEvent } from '../../notifications/create-notifications';
import { isTransferLocked, type StoredRegistration } from './registration';

function describeLock(registration: StoredRegistration): string | null {
  const isLocked = isTransferLocked(registration);
  if (isLocked === null) return null;
  return isLocked ? 'locked' : 'unlocked';
}

const DESCRIBERS: Record<string, (registration: StoredRegistration) => string | null> = {
  registrar: ({ registrar }) => registrar,
  nameservers: ({ nameservers }) => nameservers && (nameservers.join(', ') || 'none'),
  lock: describeLock,
};

/** Returns one alert for each fact that both replies have and that differs between them. */
export function createAlerts(
  { userId, name }: Domain,
  previous: StoredRegistration | null | undefined,
  result: RdapResult,
): NotificationEvent[] {
  if (!previous || result.outcome !== 'found') return [];
  return Object.entries(DESCRIBERS).flatMap(([subject, describeFact]) => {
    const before = describeFact(previous);
    const after = describeFact(result.registration);
    if (before === null || after === null || before === after) return [];
    return {
      userId,
      category: 'security',
      title: `The ${subject} of ${toDisplayName(name)} changed`,
      body: `Before: ${before}\nNow: ${after}\nIf you didn't expect this, contact ${previous.registrar ?? 'its registrar'} right away.`,
      link: `/domains/${name}`,
      domainName: name,
      digest: { title: `The ${subject} of {count} names changed`, link: '/domains?registrar=any' },
    };
  });
}
