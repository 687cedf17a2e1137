import type { Context } from '../../infrastructure/context';
import type { Transaction } from '../../infrastructure/database/database';
import type { Actor } from '../accounts/principal';
import { recordSecurityEvent } from '../accounts/record-security-event';
import type { Domain } from '../domains/domain';
import { findDepartureRestrictions } from '../domains/find-departure-restrictions';
import type { Refusal } from '../domains/restrictions';
import type { AuthCodeOperation } from './request-auth-codes';

const REGENERATION_UNSUPPORTED: Refusal = {
  code: 'unsupported',
  message: "This extension's provider can't create a new code.",
};

/** Returns, by domain id, why `operation` is refused. The registrar lock does not refuse it. */
export async function findAuthCodeRefusals(
  context: Context,
  transaction: Transaction,
  domains: readonly Domain[],
  operation: AuthCodeOperation,
): Promise<Map<string, Refusal>> {
  const refusalById = await findDepartureRestrictions(context, transaction, domains, 'account');
  if (operation === 'reveal') return refusalById;
  for (const { id, tld } of domains) {
    if (
      !refusalById.has(id) &&
      !context.registry.getCapabilities(tld).supportsAuthCodeRegeneration
    ) {
      refusalById.set(id, REGENERATION_UNSUPPORTED);
    }
  }
  return refusalById;
}

export async function recordAuthCodeAccess(
  context: Context,
  transaction: Transaction,
  actor: Actor,
  domains: readonly Domain[],
  operation: AuthCodeOperation,
): Promise<void> {
  if (!domains[0]) return;
  await recordSecurityEvent(context, transaction, actor, {
    type: operation === 'reveal' ? 'auth_code_revealed' : 'auth_code_regenerated',
    detail: domains[0].name,
    domainCount: domains.length,
  });
}
