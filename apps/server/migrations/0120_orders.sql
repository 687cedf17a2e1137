-- An item with its latest quote.
CREATE TABLE cart_items (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  name text NOT NULL,
  kind text NOT NULL CHECK (kind IN ('register', 'renew', 'restore', 'transfer', 'market_buy')),
  years integer NOT NULL CHECK (years BETWEEN 1 AND 10),
  min_years integer NOT NULL,
  max_years integer NOT NULL,
  price_minor bigint NOT NULL CHECK (price_minor >= 0),
  surcharge_minor bigint NOT NULL CHECK (surcharge_minor >= 0),
  renew_price_minor bigint NOT NULL,
  premium boolean NOT NULL,
  -- Private to the item's kind.
  data jsonb,
  -- Set when the latest quote failed. Such an item is excluded from the total and from orders.
  unavailable_reason text,
  quoted_at timestamptz NOT NULL,
  -- Hides the item while its order awaits payment. A declined payment clears it.
  order_id uuid,
  UNIQUE (user_id, name)
);
CALL enable_user_policy('cart_items');

CREATE TABLE orders (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  number bigint GENERATED ALWAYS AS IDENTITY (START WITH 10001),
  idempotency_key text NOT NULL,
  source text NOT NULL CHECK (source IN ('cart', 'auto_renew')),
  status text NOT NULL DEFAULT 'pending'
    CHECK (status IN ('pending', 'paid', 'partial', 'failed', 'refunded')),
  total_minor bigint NOT NULL DEFAULT 0,
  currency text NOT NULL CHECK (currency IN ('USD', 'EUR', 'GBP')),
  item_count integer NOT NULL DEFAULT 0,
  first_item_name text NOT NULL DEFAULT '',
  -- The profile can be edited or deleted, so the order keeps a copy of what its receipt shows.
  payment_profile_id uuid NOT NULL,
  billing jsonb NOT NULL,
  -- NULL only inside the transaction that creates the order.
  payment_id uuid UNIQUE,
  batch_count integer NOT NULL,
  started_batch_count integer NOT NULL DEFAULT 0,
  created_at timestamptz NOT NULL,
  UNIQUE (user_id, id),
  UNIQUE (user_id, idempotency_key),
  FOREIGN KEY (user_id, payment_id) REFERENCES payments (user_id, id) DEFERRABLE INITIALLY DEFERRED
);
CREATE INDEX ON orders (user_id, created_at);
CREATE UNIQUE INDEX ON orders (number);
CALL enable_user_policy('orders');

CREATE TABLE order_items (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL,
  order_id uuid NOT NULL,
  item_index integer NOT NULL,
  -- The items of a batch have one kind and are fulfilled by one task.
  batch_index integer NOT NULL,
  name text NOT NULL,
  kind text NOT NULL CHECK (kind IN ('register', 'renew', 'restore', 'transfer', 'market_buy')),
  years integer NOT NULL CHECK (years BETWEEN 1 AND 10),
  price_minor bigint NOT NULL CHECK (price_minor >= 0),
  surcharge_minor bigint NOT NULL CHECK (surcharge_minor >= 0),
  total_minor bigint NOT NULL GENERATED ALWAYS AS (price_minor * years + surcharge_minor) STORED,
  data jsonb,
  status text NOT NULL DEFAULT 'pending'
    CHECK (status IN ('pending', 'delivered', 'failed', 'refunded', 'cancelled')),
  attempt_count integer NOT NULL DEFAULT 0,
  -- True once an attempt has ended without a result.
  polling boolean NOT NULL DEFAULT false,
  -- Why the item failed or was refunded.
  error text,
  refund_requested boolean NOT NULL DEFAULT false,
  FOREIGN KEY (user_id, order_id) REFERENCES orders (user_id, id) ON DELETE CASCADE
);
CREATE INDEX ON order_items (order_id, batch_index);
CREATE INDEX ON order_items (user_id, name);
-- No two orders can be paying for the same thing.
CREATE UNIQUE INDEX order_items_one_pending ON order_items (name, kind) WHERE status = 'pending';
CALL enable_user_policy('order_items');
