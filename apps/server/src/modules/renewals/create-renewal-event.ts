import { toDisplayName } from '@domain-manager/core/names/display-name';
import type { NotificationEvent } from '../notifications/create-notifications';

interface RenewalMessage {
  /** `{name}` is replaced with the domain's name. */
  title: string;
  body: string;
  digestTitle: string;
  /** Defaults to the list, by expiry. */
  digestLink?: string;
}

export function createRenewalEvent(
  { userId, name }: { userId: string; name: string },
  { title, body, digestTitle, digestLink = '/domains?sort=expiresAt' }: RenewalMessage,
): NotificationEvent {
  return {
    userId,
    category: 'renewals',
    title: title.replace('{name}', toDisplayName(name)),
    body,
    link: `/domains/${name}`,
    domainName: name,
    digest: { title: digestTitle, link: digestLink },
  };
}
