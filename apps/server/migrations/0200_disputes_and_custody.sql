ALTER TABLE orders
  -- The state of the payment's dispute that the order's names reflect. `open` and `lost` freeze them.
  ADD COLUMN dispute_status text CHECK (dispute_status IN ('open', 'won', 'lost', 'repaid')),
  -- What the payer's bank has taken back.
  ADD COLUMN charged_back_minor bigint NOT NULL DEFAULT 0;

-- The item's current price, if it failed because the registry had raised it.
ALTER TABLE order_items ADD COLUMN new_total_minor bigint;

ALTER TABLE custody_renewals ADD COLUMN years integer NOT NULL DEFAULT 1;

-- Who gets the money of a lost dispute if an appeal overturns it: the side that lacks the name.
ALTER TABLE sale_payments
  ADD COLUMN appeal_beneficiary text CHECK (appeal_beneficiary IN ('buyer', 'seller'));

CREATE INDEX sales_disputed ON sales (delivered_domain_id) WHERE disputed;
