import type { EventSender } from './event-sender';
import type { ObjectStore } from './object-store';

export const HOSTED_PAGE_PATH = '/dev/payments';
export const SESSION_LIFETIME_MS = 24 * 60 * 60 * 1000;

export interface GatewayState {
  store: ObjectStore;
  events: EventSender;
  /** Absolute URL of `HOSTED_PAGE_PATH`. */
  pageUrl: string;
}
