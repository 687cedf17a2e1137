import { formatCount } from '@domain-manager/core/text/format-count';
import type { Context } from '../../infrastructure/context';
import type { Transaction } from '../../infrastructure/database/database';
import { publishUserEvent } from '../../infrastructure/events';
import { formatUtcTime } from '../../infrastructure/format-utc';
import { enqueueMail } from '../../infrastructure/mail/outbox';
import { getUserEmail } from '../../infrastructure/user-email';
import type { Actor } from './principal';
import { SECURITY_EVENT_TYPES, type SecurityEventType } from './security-event-types';

interface SecurityEvent {
  type: SecurityEventType;
  /** Text for the user. For an event about domains, the first name. */
  detail?: string | null;
  domainCount?: number | null;
}

export function formatEventDetail({ detail, domainCount }: SecurityEvent): string | null {
  if (!domainCount || domainCount === 1) return detail ?? null;
  return `${detail} and ${formatCount(domainCount - 1)} more`;
}

/** Adds `event` to the security log without sending mail. */
export async function insertSecurityEvent(
  context: Context,
  transaction: Transaction,
  { userId, deviceName, address }: Actor,
  event: SecurityEvent,
): Promise<void> {
  await transaction
    .insertInto('securityEvents')
    .values({ ...event, userId, deviceName, address, createdAt: context.clock.now() })
    .execute();
  await publishUserEvent(transaction, userId, { type: 'security' });
}

/** Adds `event` to the security log and, if its type requires it, mails the current address. */
export async function recordSecurityEvent(
  context: Context,
  transaction: Transaction,
  actor: Actor,
  event: SecurityEvent,
): Promise<void> {
  await insertSecurityEvent(context, transaction, actor, event);
  const { title, sendsMail } = SECURITY_EVENT_TYPES[event.type];
  if (!sendsMail) return;

  const email = await getUserEmail(transaction, actor.userId);
  const detail = formatEventDetail(event);
  const summary = detail ? `${title}: ${detail}` : title;
  const lines = [
    summary,
    `When: ${formatUtcTime(context.clock.now())}`,
    actor.deviceName && `Device: ${actor.deviceName}`,
    actor.address && `IP address: ${actor.address}`,
  ];
  await enqueueMail(context, transaction, {
    to: email,
    subject: event.domainCount ? summary : title,
    paragraphs: [
      lines.filter(Boolean).join('\n'),
      "If this was you, there's nothing to do. If it wasn't, change your password and remove your other devices now.",
    ],
    action: { label: 'Review security', url: `${context.configuration.appUrl}/security` },
  });
}
