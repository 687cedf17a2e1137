import { addUtcDays } from '@domain-manager/core/lifecycle/lifecycle-dates';
import { sortBy } from 'es-toolkit';
import type { Context } from '../../../infrastructure/context';
import { formatUtcDate } from '../../../infrastructure/format-utc';
import { createValidationError, ProblemError } from '../../../infrastructure/http/problem';
import { resolveSelection, type Selection } from '../../domains/resolve-selection';
import { transferSettings } from '../settings';
import { notifyPushParties } from './announce-push';
import { findPushRestrictions } from './find-push-restrictions';
import {
  describePushedNames,
  isParty,
  lockPush,
  type DomainPush,
  type PushParty,
} from './read-pushes';

/**
 * Offers the selected names that may leave. The result does not reveal whether `recipientEmail` has
 * an account. The names are not reserved, so that an unanswered offer cannot block a renewal.
 */
export function createPush(
  context: Context,
  sender: PushParty,
  { recipientEmail, selection }: { recipientEmail: string; selection: Selection },
): Promise<DomainPush & { rejectedItems: { name: string; message: string }[] }> {
  if (recipientEmail === sender.email) {
    throw createValidationError('recipientEmail', "That's your own address.");
  }
  return context.database.runAsSystem(async (transaction) => {
    const { domains, reasonByEntry } = await resolveSelection(
      transaction,
      sender.userId,
      selection,
    );
    const refusals = await findPushRestrictions(context, transaction, domains);
    const domainIds: string[] = [];
    for (const { id, name } of sortBy(domains, ['name'])) {
      const refusal = refusals.get(id);
      if (refusal) reasonByEntry.set(name, refusal.message);
      else domainIds.push(id);
    }
    const rejectedItems = [...reasonByEntry].map(([name, message]) => ({ name, message }));
    if (domainIds.length === 0) {
      throw new ProblemError(
        409,
        'push_prohibited',
        rejectedItems[0]?.message ?? 'No names are selected.',
      );
    }

    const createdAt = context.clock.now();
    const expiresAt = addUtcDays(
      createdAt,
      context.getSettings(transferSettings).DOMAIN_PUSH_EXPIRY_DAYS,
    );
    const { id } = await transaction
      .insertInto('domainPushes')
      .values({
        userId: sender.userId,
        recipientEmail,
        status: 'pending',
        domainIds,
        createdAt,
        expiresAt,
      })
      .returning('id')
      .executeTakeFirstOrThrow();
    const push = await lockPush(transaction, id, isParty(sender));
    const names = describePushedNames(push);
    await notifyPushParties(context, transaction, push, {
      sender: {
        title: `You offered ${names} to ${recipientEmail}`,
        body: "If this wasn't you, cancel the move and change your password now.",
      },
      recipient: {
        title: `${sender.email} wants to give you ${names}`,
        body: `Accept or decline by ${formatUtcDate(expiresAt)}.`,
      },
    });
    return { ...push, rejectedItems };
  });
}
