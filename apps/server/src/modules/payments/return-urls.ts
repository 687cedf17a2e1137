import type { Context } from '../../infrastructure/context';
import { createValidationError } from '../../infrastructure/http/problem';

export const APP_LINK_PREFIX = 'domainmanager://';
export const APP_RETURN_PATH = '/v1/payment-return';

/**
 * Converts the URL to which the app wants to return into one that a hosted page accepts. A link
 * into the phone app goes through our redirect, because some hosted pages require HTTP URLs.
 */
export function resolveReturnUrl({ configuration }: Context, returnUrl: string): string {
  if (returnUrl.startsWith(APP_LINK_PREFIX)) {
    return `${configuration.publicUrl}${APP_RETURN_PATH}?url=${encodeURIComponent(returnUrl)}`;
  }
  const origin = URL.parse(returnUrl)?.origin;
  if (origin === configuration.appUrl || origin === configuration.publicUrl) return returnUrl;
  throw createValidationError(
    'returnUrl',
    `returnUrl must start with ${configuration.appUrl} or ${APP_LINK_PREFIX}`,
  );
}
