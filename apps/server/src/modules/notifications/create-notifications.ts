import type { NotificationCategory } from '@domain-manager/core/notifications/notification-categories';
import { addSeconds } from 'date-fns';
import { sortBy, uniq } from 'es-toolkit';
import { sql } from 'kysely';
import type { Context } from '../../infrastructure/context';
import type { Transaction } from '../../infrastructure/database/database';
import { publishUserEvent } from '../../infrastructure/events';
import { ESCROW_USER_ID } from '../../infrastructure/escrow-user';
import { matchAny } from '../../infrastructure/match-any';
import { deliverNotificationsTask } from './tasks';

export interface NotificationEvent {
  userId: string;
  category: NotificationCategory;
  /** Also the mail subject. It names the domain, if the event has one. */
  title: string;
  body: string;
  /** An app route, such as `/transfers`. */
  link: string;
  /** In punycode. A digest lists the first few. */
  domainName?: string;
  /** True if the caller has mailed this event to the user's address, so no second mail is sent. */
  isAlreadyMailed?: boolean;
  /**
   * Events with the same user, category and `digest.title` merge into one notification, across
   * calls too. `{count}` in the title is replaced with their number.
   */
  digest?: { title: string; link: string };
}

interface NotificationDraft extends Omit<NotificationEvent, 'digest' | 'domainName'> {
  digestTitle?: string;
  digestLink?: string;
  eventCount: number;
  sampleNames: string[];
}

/** A digest is delivered when no event has joined it for this long, or at the maximum delay. */
const DIGEST_DEBOUNCE_SECONDS = 30;
const DIGEST_MAX_DELAY_SECONDS = 3600;
const SAMPLE_NAME_COUNT = 3;

function mergeEvents(events: readonly NotificationEvent[]): NotificationDraft[] {
  const drafts = new Map<string | number, NotificationDraft>();
  for (const [index, { digest, domainName, ...content }] of events.entries()) {
    const key = digest ? `${content.userId} ${content.category} ${digest.title}` : index;
    const draft: NotificationDraft = drafts.get(key) ?? {
      ...content,
      isAlreadyMailed: content.isAlreadyMailed ?? false,
      digestTitle: digest?.title,
      digestLink: digest?.link,
      eventCount: 0,
      sampleNames: [],
    };
    draft.eventCount += 1;
    if (domainName && draft.sampleNames.length < SAMPLE_NAME_COUNT) {
      draft.sampleNames.push(domainName);
    }
    drafts.set(key, draft);
  }
  // A fixed lock order prevents deadlocks between concurrent batches.
  return sortBy([...drafts.values()], ['userId', (draft) => draft.digestTitle ?? '']);
}

async function upsertNotifications(
  transaction: Transaction,
  events: readonly NotificationEvent[],
  now: Date,
): Promise<void> {
  const digestEvents = events.filter((event) => event.digest);
  await sql`
    WITH notification AS (
      INSERT INTO notifications AS existing (user_id, category, title, body, link, digest_title,
        digest_link, event_count, sample_names, is_already_mailed, accepts_events, created_at, deliver_at)
      SELECT draft.*, "digestTitle" IS NOT NULL, ${now},
        CASE WHEN "digestTitle" IS NULL THEN ${now}::timestamptz
          ELSE ${addSeconds(now, DIGEST_DEBOUNCE_SECONDS)} END
      FROM json_to_recordset(${JSON.stringify(mergeEvents(events))}) AS draft(
        "userId" uuid, category text, title text, body text, link text,
        "digestTitle" text, "digestLink" text, "eventCount" integer, "sampleNames" text[],
        "isAlreadyMailed" boolean)
      ON CONFLICT (user_id, category, digest_title) WHERE accepts_events DO UPDATE SET
        event_count = existing.event_count + excluded.event_count,
        sample_names = (existing.sample_names || excluded.sample_names)[1:${SAMPLE_NAME_COUNT}],
        read_at = NULL,
        deliver_at = least(
          excluded.deliver_at,
          existing.created_at + make_interval(secs => ${DIGEST_MAX_DELAY_SECONDS}))
      RETURNING id, user_id, category, digest_title
    )
    INSERT INTO notification_events (user_id, notification_id, title, body, link)
    SELECT notification.user_id, notification.id, event.title, event.body, event.link
    FROM ROWS FROM (json_to_recordset(${JSON.stringify(digestEvents)})
      AS ("userId" uuid, category text, title text, body text, link text, digest json))
      WITH ORDINALITY AS event
    JOIN notification ON notification.user_id = event."userId"
      AND notification.category = event.category
      AND notification.digest_title = event.digest ->> 'title'
    ORDER BY event.ordinality
  `.execute(transaction);
}

/**
 * Adds the events to the users' in-app lists, and sends mail and push according to their
 * preferences if the transaction commits. Notifying another user requires the system scope.
 * Events for the escrow account are discarded, because it has no mailbox and no reader.
 */
export async function createNotifications(
  context: Context,
  transaction: Transaction,
  requestedEvents: readonly NotificationEvent[],
): Promise<void> {
  const events = requestedEvents.filter(({ userId }) => userId !== ESCROW_USER_ID);
  if (events.length === 0) return;
  const now = context.clock.now();
  const userIds = uniq(events.map((event) => event.userId));

  await transaction
    .updateTable('notifications')
    .set({ acceptsEvents: false })
    .where('userId', '=', matchAny(userIds))
    .where('acceptsEvents', '=', true)
    .where('deliverAt', '<=', now)
    .execute();
  await upsertNotifications(transaction, events, now);

  const immediateUserIds = uniq(events.flatMap((event) => (event.digest ? [] : event.userId)));
  await deliverNotificationsTask.enqueueMany(
    transaction,
    immediateUserIds.map((userId) => ({ payload: { userId } })),
  );
  await publishUserEvent(transaction, userIds, { type: 'notifications' });
}
