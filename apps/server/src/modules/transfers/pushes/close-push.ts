import { sql, type RawBuilder } from 'kysely';
import type { Context } from '../../../infrastructure/context';
import type { Transaction } from '../../../infrastructure/database/database';
import { ProblemError } from '../../../infrastructure/http/problem';
import { getDefaultContact } from '../../contacts/read-contacts';
import { moveDomains } from '../../domains/move-domains';
import { lockDomains } from '../../domains/read-domains';
import { notifyPushParties } from './announce-push';
import { findPushRestrictions } from './find-push-restrictions';
import {
  describePushedNames,
  isRecipient,
  lockPush,
  selectPushes,
  type PushParty,
} from './read-pushes';

const NOTHING_MOVED = 'Nothing left your account.';

async function closePush(
  context: Context,
  transaction: Transaction,
  {
    id,
    status,
    condition,
  }: { id: string; status: 'accepted' | 'declined' | 'cancelled'; condition: RawBuilder<boolean> },
): ReturnType<typeof lockPush> {
  const push = await lockPush(transaction, id, condition);
  if (push.status !== 'pending' || push.expiresAt <= context.clock.now()) {
    throw new ProblemError(409, 'status_prohibited', 'This move is no longer open.');
  }
  await transaction.updateTable('domainPushes').set({ status }).where('id', '=', id).execute();
  return push;
}

/** Moves the names that may still leave the sender's account, with their DNS settings. */
export function acceptPush(context: Context, recipient: PushParty, id: string): Promise<void> {
  return context.database.runAsSystem(async (transaction) => {
    const push = await closePush(context, transaction, {
      id,
      status: 'accepted',
      condition: isRecipient(recipient),
    });
    if (!(await getDefaultContact(transaction, recipient.userId))) {
      throw new ProblemError(409, 'contact_required', 'Add your owner details first.');
    }
    const domains = await lockDomains(transaction, push.domainIds);
    const refusals = await findPushRestrictions(context, transaction, domains);
    const domainIds = push.domainIds.filter((domainId) => !refusals.has(domainId));
    if (domainIds.length === 0) {
      throw new ProblemError(
        409,
        'push_prohibited',
        "The sender can't give these names away right now.",
      );
    }

    await moveDomains(context, transaction, {
      domainIds,
      toUserId: recipient.userId,
      previousRecord: 'transferred_out',
      keepSettings: true,
    });
    await transaction.updateTable('domainPushes').set({ domainIds }).where('id', '=', id).execute();
    const acceptedPush = await lockPush(transaction, id, isRecipient(recipient));
    await notifyPushParties(context, transaction, push, {
      sender: {
        title: `${recipient.email} accepted ${describePushedNames(acceptedPush)}`,
        body:
          refusals.size > 0
            ? `${refusals.size} of the names that you offered could no longer be moved.`
            : 'The move is complete.',
      },
    });
  });
}

export function declinePush(context: Context, recipient: PushParty, id: string): Promise<void> {
  return context.database.runAsSystem(async (transaction) => {
    const push = await closePush(context, transaction, {
      id,
      status: 'declined',
      condition: isRecipient(recipient),
    });
    await notifyPushParties(context, transaction, push, {
      sender: {
        title: `${recipient.email} declined ${describePushedNames(push)}`,
        body: NOTHING_MOVED,
      },
    });
  });
}

export function cancelPush(context: Context, sender: PushParty, id: string): Promise<void> {
  return context.database.runAsSystem(async (transaction) => {
    const push = await closePush(context, transaction, {
      id,
      status: 'cancelled',
      condition: sql`user_id = ${sender.userId}`,
    });
    await notifyPushParties(context, transaction, push, {});
  });
}

export function expirePushes(context: Context): Promise<void> {
  return context.database.runAsSystem(async (transaction) => {
    const pushes = await selectPushes(transaction)
      .where('status', '=', 'pending')
      .where('expiresAt', '<=', context.clock.now())
      .forUpdate()
      .execute();
    for (const push of pushes) {
      await transaction
        .updateTable('domainPushes')
        .set({ status: 'expired' })
        .where('id', '=', push.id)
        .execute();
      await notifyPushParties(context, transaction, push, {
        sender: {
          title: `${push.recipientEmail} didn't accept ${describePushedNames(push)} in time`,
          body: NOTHING_MOVED,
        },
      });
    }
  });
}
