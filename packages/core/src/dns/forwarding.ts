import type { ForwardingType } from '../domains/domain-row';

export const FORWARDING_TYPE_LABELS: Record<ForwardingType, string> = {
  '301': 'Permanent (301)',
  '302': 'Temporary (302)',
  masked: 'Masked',
};

/** Browsers cache a 301 indefinitely, so the default is the redirect that can be taken back. */
export const DEFAULT_FORWARDING_TYPE: ForwardingType = '302';

export interface Forwarding {
  url: string;
  type: ForwardingType;
  keepsPath: boolean;
}

/** Returns the destination for a request whose path and query are `requestTarget`. */
export function getForwardingLocation(forwarding: Forwarding, requestTarget: string): string {
  if (!forwarding.keepsPath || requestTarget === '/' || !requestTarget.startsWith('/')) {
    return forwarding.url;
  }
  const [path, ...queryParts] = requestTarget.split('?');
  // The setters cannot change the origin, whatever the request contains.
  const location = new URL(forwarding.url);
  if (path !== '/') location.pathname = location.pathname.replace(/\/$/, '') + path;
  location.search = [location.search.slice(1), queryParts.join('?')].filter(Boolean).join('&');
  return location.href;
}
