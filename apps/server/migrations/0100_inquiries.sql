CREATE TABLE inquiries (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- The seller.
  user_id uuid NOT NULL,
  listing_id uuid NOT NULL,
  name text COLLATE "C" NOT NULL,
  kind text NOT NULL CHECK (kind IN ('offer', 'buy_now', 'lease', 'cart')),
  status text NOT NULL DEFAULT 'new' CHECK (status IN (
    'new', 'replied', 'countered', 'checkout_sent', 'paid', 'completed', 'declined', 'expired')),
  unread boolean NOT NULL DEFAULT false,
  buyer_email text NOT NULL,
  -- The recipient has turned off negotiation mail.
  buyer_unsubscribed boolean NOT NULL DEFAULT false,
  currency text NOT NULL CHECK (currency IN ('USD', 'EUR', 'GBP')),
  -- The buyer's latest offer, or the listed price that the buyer chose to pay.
  offer_minor bigint NOT NULL CHECK (offer_minor > 0),
  -- The counter that the buyer can accept until counter_expires_at.
  counter_minor bigint CHECK (counter_minor > 0),
  counter_expires_at timestamptz,
  -- The token of the buyer's private link. It is recoverable because every mail repeats the link.
  thread_token_hash text NOT NULL UNIQUE,
  thread_token_ciphertext text NOT NULL,
  reply_token_hash text NOT NULL UNIQUE,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  CHECK ((counter_minor IS NULL) = (counter_expires_at IS NULL)),
  UNIQUE (user_id, id),
  FOREIGN KEY (user_id, listing_id) REFERENCES listings (user_id, id) ON DELETE CASCADE
);
CREATE INDEX inquiries_by_update ON inquiries (user_id, updated_at DESC, id);
CREATE INDEX inquiries_by_listing ON inquiries (listing_id);
CREATE INDEX inquiries_unread ON inquiries (user_id) WHERE unread;
CALL enable_user_policy('inquiries');

CREATE TABLE inquiry_messages (
  user_id uuid NOT NULL,
  inquiry_id uuid NOT NULL,
  id bigint GENERATED ALWAYS AS IDENTITY,
  sender text NOT NULL CHECK (sender IN ('buyer', 'seller', 'system')),
  kind text NOT NULL DEFAULT 'text'
    CHECK (kind IN ('text', 'offer', 'counter', 'checkout', 'decline')),
  body text NOT NULL DEFAULT '',
  price_minor bigint CHECK (price_minor > 0),
  -- Sent by a rule of the listing. Never shown to the buyer.
  automatic boolean NOT NULL DEFAULT false,
  -- The whole text of a mailed reply, because removing quotations can lose content.
  mail_text text,
  sent_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, inquiry_id, id),
  FOREIGN KEY (user_id, inquiry_id) REFERENCES inquiries (user_id, id) ON DELETE CASCADE
);
CALL enable_user_policy('inquiry_messages');

CREATE TABLE checkout_links (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL,
  inquiry_id uuid NOT NULL,
  -- The price of the name. For a lease, the link collects only the first installment.
  amount_minor bigint NOT NULL CHECK (amount_minor > 0),
  lease_month_count integer CHECK (lease_month_count BETWEEN 2 AND 60),
  -- Created by the buyer from the listing's terms, and payable only while those are unchanged.
  follows_listing boolean NOT NULL DEFAULT false,
  status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'paid', 'revoked', 'expired')),
  token_hash text NOT NULL UNIQUE,
  token_ciphertext text NOT NULL,
  created_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL,
  FOREIGN KEY (user_id, inquiry_id) REFERENCES inquiries (user_id, id) ON DELETE CASCADE
);
CREATE INDEX checkout_links_by_inquiry ON checkout_links (user_id, inquiry_id);
CREATE UNIQUE INDEX checkout_links_one_open ON checkout_links (inquiry_id) WHERE status = 'open';
CREATE INDEX checkout_links_by_expiry ON checkout_links (expires_at) WHERE status = 'open';
CALL enable_user_policy('checkout_links');

CREATE TABLE saved_replies (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  title text NOT NULL,
  body text NOT NULL,
  PRIMARY KEY (user_id, id)
);
CALL enable_user_policy('saved_replies');
