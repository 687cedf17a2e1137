import type {
  BiometricEnrollment,
  BiometricProof,
} from '@domain-manager/core/accounts/proof-schema';
import { verifyAuthenticationResponse, verifyRegistrationResponse } from '@simplewebauthn/server';
import type { Updateable } from 'kysely';
import type { Context } from '../../../infrastructure/context';
import type { DB } from '../../../infrastructure/database/schema.generated';
import { createValidationError } from '../../../infrastructure/http/problem';
import { hashToken } from '../../../infrastructure/secret-tokens';
import { consumeOneTimeToken } from '../one-time-tokens';
import type { SessionActor } from '../principal';
import { recordSecurityEvent } from '../record-security-event';
import { runFactorAttempt, WrongFactorError, type FactorAttempt } from './lockout';

interface WebauthnExpectations {
  expectedChallenge(challenge: string): Promise<boolean>;
  expectedOrigin: string[];
  expectedRPID: string;
  requireUserVerification: true;
}

export function getRelyingPartyId(context: Context): string {
  return new URL(context.configuration.appUrl).hostname;
}

function getWebauthnExpectations({
  context,
  transaction,
  actor,
}: FactorAttempt): WebauthnExpectations {
  return {
    async expectedChallenge(challenge) {
      const subject = await consumeOneTimeToken(context, transaction, 'webauthn', challenge);
      return subject?.userId === actor.userId;
    },
    expectedOrigin: [context.configuration.appUrl, context.configuration.publicUrl],
    expectedRPID: getRelyingPartyId(context),
    requireUserVerification: true,
  };
}

async function verifyEnrollment(
  attempt: FactorAttempt,
  enrollment: BiometricEnrollment,
): Promise<Updateable<DB['biometricCredentials']>> {
  if (enrollment.kind === 'keychain') return { keychainSecretHash: hashToken(enrollment.secret) };
  // The library throws a plain Error for most invalid responses.
  const result = await verifyRegistrationResponse({
    ...getWebauthnExpectations(attempt),
    response: { ...enrollment.credential, clientExtensionResults: {} },
  }).catch(() => undefined);
  if (!result?.verified) {
    throw createValidationError('credential', "We couldn't set up biometrics here. Try again.");
  }
  const { id, publicKey, counter } = result.registrationInfo.credential;
  return { webauthnId: id, webauthnPublicKey: Buffer.from(publicKey), signatureCount: counter };
}

/** Stores the credential of the actor's device, replacing its previous one. */
export function enrollBiometrics(
  context: Context,
  actor: SessionActor,
  enrollment: BiometricEnrollment,
): Promise<void> {
  const { userId, deviceId } = actor;
  return runFactorAttempt(context, actor, async (attempt) => {
    const { transaction } = attempt;
    const credential = await verifyEnrollment(attempt, enrollment);
    await transaction
      .deleteFrom('biometricCredentials')
      .where('userId', '=', userId)
      .where('deviceId', '=', deviceId)
      .execute();
    await transaction
      .insertInto('biometricCredentials')
      .values({ ...credential, userId, deviceId })
      .execute();
    await recordSecurityEvent(context, transaction, actor, { type: 'biometrics_enrolled' });
  });
}

function createUnverifiedError(): WrongFactorError {
  return new WrongFactorError('biometric', "We couldn't verify this device's biometrics.");
}

export async function verifyBiometricProof(
  attempt: FactorAttempt,
  proof: BiometricProof,
): Promise<void> {
  const { transaction, actor } = attempt;
  const credentials = transaction
    .selectFrom('biometricCredentials')
    .selectAll()
    .where('userId', '=', actor.userId);
  if (proof.kind === 'keychain') {
    await credentials
      .where('keychainSecretHash', '=', hashToken(proof.secret))
      .executeTakeFirstOrThrow(() => createUnverifiedError());
    return;
  }

  const { id } = proof.credential;
  const stored = await credentials.where('webauthnId', '=', id).executeTakeFirst();
  if (!stored?.webauthnPublicKey) throw createUnverifiedError();
  const result = await verifyAuthenticationResponse({
    ...getWebauthnExpectations(attempt),
    response: { ...proof.credential, clientExtensionResults: {} },
    credential: {
      id,
      publicKey: new Uint8Array(stored.webauthnPublicKey),
      counter: stored.signatureCount,
    },
  }).catch(() => undefined);
  if (!result?.verified) throw createUnverifiedError();
  await transaction
    .updateTable('biometricCredentials')
    .set({ signatureCount: result.authenticationInfo.newCounter })
    .where('userId', '=', actor.userId)
    .where('deviceId', '=', stored.deviceId)
    .execute();
}
