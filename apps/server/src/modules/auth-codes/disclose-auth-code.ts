import type { Proof } from '@domain-manager/core/accounts/proof-schema';
import type { Context } from '../../infrastructure/context';
import type { Transaction } from '../../infrastructure/database/database';
import { ProblemError } from '../../infrastructure/http/problem';
import { verifyFreshProof } from '../accounts/factors/verify-proof';
import type { SessionActor } from '../accounts/principal';
import type { Domain } from '../domains/domain';
import { getDomain } from '../domains/read-domains';
import { convertRefusalToProblem } from '../domains/refusal-problems';
import { findAuthCodeRefusals, recordAuthCodeAccess } from './auth-code-access';
import { readAuthCodes } from './auth-code-store';
import { REQUEST_IN_FLIGHT, requestAuthCodes, type AuthCodeOperation } from './request-auth-codes';

interface DisclosureRequest {
  name: string;
  operation: AuthCodeOperation;
  proof: Proof;
}

export async function discloseAuthCode(
  context: Context,
  actor: SessionActor,
  { name, operation, proof }: DisclosureRequest,
): Promise<string> {
  async function getPermittedDomain(transaction: Transaction): Promise<Domain> {
    const domain = await getDomain(transaction, actor.userId, name);
    const refusal = (await findAuthCodeRefusals(context, transaction, [domain], operation)).get(
      domain.id,
    );
    if (refusal) throw convertRefusalToProblem(refusal);
    return domain;
  }

  const requestedDomain = await context.database.runAsUser(actor.userId, getPermittedDomain);
  await verifyFreshProof(context, actor, proof);
  const [failure] = (await requestAuthCodes(context, [requestedDomain], operation)).values();
  if (failure)
    throw new ProblemError(failure.isTransient ? 503 : 409, failure.code, failure.message);

  return context.database.runAsUser(actor.userId, async (transaction) => {
    // The name can have been sold during the registry call.
    const domain = await getPermittedDomain(transaction);
    const [authCode] = (await readAuthCodes(context, transaction, [domain])).values();
    if (!authCode) throw new ProblemError(503, REQUEST_IN_FLIGHT.code, REQUEST_IN_FLIGHT.message);
    await recordAuthCodeAccess(context, transaction, actor, [domain], operation);
    return authCode;
  });
}
