import type { FastifyRequest } from 'fastify';
import type { Context } from '../../infrastructure/context';
import { consumeRateLimit, getAddressKey, type RateLimit } from '../../infrastructure/rate-limit';
import { accountSettings } from './settings';

export const WRONG_PASSWORD_LIMIT: RateLimit = {
  name: 'wrong-passwords',
  maxCount: 10,
  windowSeconds: 15 * 60,
};
export const MAILED_LINK_LIMIT: RateLimit = {
  name: 'mailed-links',
  maxCount: 5,
  windowSeconds: 3600,
};
export const DATA_EXPORT_LIMIT: RateLimit = {
  name: 'data-exports',
  maxCount: 5,
  windowSeconds: 3600,
};

/** Counts a request to a public route that takes a credential. */
export function consumeAddressLimit(context: Context, request: FastifyRequest): Promise<void> {
  const maxCount = context.getSettings(accountSettings).authRequestLimitPerAddress;
  const limit = { name: 'auth-requests', maxCount, windowSeconds: 15 * 60 };
  return consumeRateLimit(context, limit, getAddressKey(request.ip));
}
