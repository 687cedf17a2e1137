CREATE TABLE sale_defaults (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  method text NOT NULL CHECK (method IN ('buy_now', 'make_offer', 'lease_to_own')),
  currency text NOT NULL CHECK (currency IN ('USD', 'EUR', 'GBP')),
  min_offer_minor bigint CHECK (min_offer_minor > 0),
  theme text NOT NULL CHECK (theme IN ('plain', 'editorial', 'console')),
  headline text
);
CALL enable_user_policy('sale_defaults');

-- Delisting keeps the row, with its terms, views and inquiries.
CREATE TABLE listings (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL,
  domain_id uuid NOT NULL,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  view_count bigint NOT NULL DEFAULT 0,
  price_minor bigint CHECK (price_minor > 0),
  min_offer_minor bigint CHECK (min_offer_minor > 0),
  -- Until then, the name cannot be bought and no offer is accepted automatically.
  purchasable_at timestamptz,
  -- The floor price and the two rules that use it are never shown to a buyer.
  floor_price_minor bigint CHECK (floor_price_minor > 0),
  auto_counter_minor bigint CHECK (auto_counter_minor >= floor_price_minor),
  auto_accept boolean NOT NULL DEFAULT false,
  active boolean NOT NULL DEFAULT true,
  shows_landing_page boolean NOT NULL DEFAULT false,
  publishes_for_sale_record boolean NOT NULL DEFAULT false,
  lease_month_count integer NOT NULL DEFAULT 12 CHECK (lease_month_count BETWEEN 2 AND 60),
  name text COLLATE "C" NOT NULL,
  tld text COLLATE "C" NOT NULL,
  method text NOT NULL CHECK (method IN ('buy_now', 'make_offer', 'lease_to_own')),
  currency text NOT NULL CHECK (currency IN ('USD', 'EUR', 'GBP')),
  -- Null inherits the seller's default.
  headline text,
  theme text CHECK (theme IN ('plain', 'editorial', 'console')),
  UNIQUE (user_id, id),
  UNIQUE (user_id, domain_id),
  FOREIGN KEY (user_id, domain_id) REFERENCES domains (user_id, id) ON DELETE CASCADE,
  CONSTRAINT listings_price_by_method CHECK (NOT active OR method = 'make_offer' OR price_minor IS NOT NULL)
) WITH (fillfactor = 70);
CREATE UNIQUE INDEX listings_active_name ON listings (name) WHERE active;
-- Serves the market's default order. Prices have no index, so that repricing updates none.
CREATE INDEX listings_active_created_at ON listings (created_at DESC, name) WHERE active;
CALL enable_user_policy('listings');
