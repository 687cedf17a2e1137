import type { FastifyRequest } from 'fastify';
import type { Context } from '../../../infrastructure/context';
import type { ChangeRequest } from './change-request';
import type { DomainAction } from './domain-action';

export function authorizeChanges(
  _context: Context,
  { userId }: FastifyRequest,
  _action: DomainAction,
  _requiresRecentAuthentication: boolean,
): Pick<ChangeRequest, 'userId' | 'actor' | 'isRecentlyAuthenticated'> {
  return { userId, actor: 'user', isRecentlyAuthenticated: true };
}
