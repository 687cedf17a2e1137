import { sql } from 'kysely';
import { z } from 'zod';
import type { Context } from '../../../infrastructure/context';
import { publishUserEvent } from '../../../infrastructure/events';
import { fetchPage, type Page, type PageQuery } from '../../../infrastructure/http/pagination';
import { createNotFoundError } from '../../../infrastructure/http/problem';
import { deleteOneTimeTokens } from '../one-time-tokens';
import type { SessionActor } from '../principal';
import { recordSecurityEvent } from '../record-security-event';

export const deviceSchema = z.object({
  id: z.uuid(),
  name: z.string(),
  lastAddress: z.string(),
  lastUsedAt: z.date(),
  isCurrent: z.boolean(),
  isSignedIn: z.boolean(),
  hasBiometrics: z.boolean(),
});

const hasBiometrics = sql<boolean>`EXISTS (
  SELECT FROM biometric_credentials WHERE user_id = devices.user_id AND device_id = devices.id)`;

export function listDevices(
  context: Context,
  { userId, deviceId }: SessionActor,
  pageQuery: PageQuery,
): Promise<Page<z.infer<typeof deviceSchema>>> {
  const isSignedIn = sql<boolean>`EXISTS (
    SELECT FROM sessions
    WHERE user_id = devices.user_id AND device_id = devices.id AND expires_at > ${context.clock.now()})`;
  return context.database.runAsUser(userId, (transaction) => {
    const query = transaction
      .selectFrom('devices')
      .select(['id', 'name', 'lastAddress', 'lastUsedAt'])
      .select([
        sql<boolean>`id = ${deviceId}`.as('isCurrent'),
        isSignedIn.as('isSignedIn'),
        hasBiometrics.as('hasBiometrics'),
      ])
      .where('userId', '=', userId)
      .orderBy('isCurrent', 'desc')
      .orderBy('lastUsedAt', 'desc')
      .orderBy('id');
    return fetchPage(transaction, query, pageQuery);
  });
}

/** Deletes one device, or all but the actor's, with their sessions and biometric credentials. */
export function revokeDevices(
  context: Context,
  actor: SessionActor,
  deviceId?: string,
): Promise<void> {
  const { userId } = actor;
  return context.database.runAsUser(userId, async (transaction) => {
    const devices = await transaction
      .deleteFrom('devices')
      .where('userId', '=', userId)
      .where('id', deviceId ? '=' : '!=', deviceId ?? actor.deviceId)
      .returning(['name', hasBiometrics.as('hasBiometrics')])
      .execute();
    if (deviceId && devices.length === 0) throw createNotFoundError('device');

    for (const device of devices) {
      const type = device.hasBiometrics ? 'biometric_device_revoked' : 'device_revoked';
      await recordSecurityEvent(context, transaction, actor, { type, detail: device.name });
    }
    await deleteOneTimeTokens(transaction, userId, 'sign_in_code');
    await publishUserEvent(transaction, userId, { type: 'sessions' });
  });
}
