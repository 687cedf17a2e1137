import { toDisplayName } from '@domain-manager/core/names/display-name';
import type { NotificationEvent } from '../notifications/create-notifications';

/** `{name}` in `title` is replaced with the domain's name. */
export function createTransferEvent(
  { userId, domainName }: { userId: string; domainName: string },
  { title, digestTitle, body }: { title: string; digestTitle: string; body: string },
): NotificationEvent {
  return {
    userId,
    domainName,
    category: 'transfers',
    title: title.replace('{name}', toDisplayName(domainName)),
    body,
    link: '/transfers',
    digest: { title: digestTitle, link: '/transfers' },
  };
}
