-- title, body and link are those of the first event. With event_count > 1 the row is a digest.
CREATE TABLE notifications (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  category text NOT NULL CHECK (category IN (
    'security', 'renewals', 'transfers', 'orders', 'payments', 'inquiries', 'sales', 'bulk_jobs', 'watch_list')),
  title text NOT NULL,
  body text NOT NULL,
  link text NOT NULL,
  digest_title text,
  digest_link text,
  event_count integer NOT NULL,
  sample_names text[] NOT NULL,
  accepts_events boolean NOT NULL,
  created_at timestamptz NOT NULL,
  -- When mail and push are due. NULL after they were enqueued.
  deliver_at timestamptz,
  read_at timestamptz,
  UNIQUE (user_id, id)
);
CREATE UNIQUE INDEX notifications_open_digest ON notifications (user_id, category, digest_title)
  WHERE accepts_events;
CREATE INDEX notifications_by_user ON notifications (user_id, sequence_number DESC);
CREATE INDEX notifications_unread ON notifications (user_id) WHERE read_at IS NULL;
CREATE INDEX notifications_undelivered ON notifications (user_id) WHERE deliver_at IS NOT NULL;
CALL enable_user_policy('notifications');

CREATE TABLE notification_events (
  id bigint GENERATED ALWAYS AS IDENTITY,
  user_id uuid NOT NULL,
  notification_id uuid NOT NULL,
  title text NOT NULL,
  body text NOT NULL,
  link text NOT NULL,
  PRIMARY KEY (user_id, notification_id, id),
  FOREIGN KEY (user_id, notification_id) REFERENCES notifications (user_id, id) ON DELETE CASCADE
);
CALL enable_user_policy('notification_events');

-- A category without a row has both channels enabled.
CREATE TABLE notification_preferences (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  category text NOT NULL,
  mail_enabled boolean NOT NULL,
  push_enabled boolean NOT NULL,
  PRIMARY KEY (user_id, category)
);
CALL enable_user_policy('notification_preferences');

-- A token ends with its session, so a device that was signed out or revoked gets no more messages.
CREATE TABLE push_tokens (
  token text PRIMARY KEY,
  user_id uuid NOT NULL,
  session_id uuid NOT NULL,
  FOREIGN KEY (user_id, session_id) REFERENCES sessions ON DELETE CASCADE
);
CREATE INDEX push_tokens_by_user ON push_tokens (user_id);
CALL enable_user_policy('push_tokens');

-- Accepted push messages whose receipt has not been read.
CREATE TABLE push_tickets (
  receipt_id text PRIMARY KEY,
  token text NOT NULL,
  sent_at timestamptz NOT NULL
);
CALL enable_system_policy('push_tickets');
