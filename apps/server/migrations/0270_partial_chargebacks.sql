-- What lost disputes took from a sale payment, and an appeal gives back. `amount_minor` and
-- `fee_minor` of a payment that is not `reversed` exclude it.
ALTER TABLE sale_payments
  ADD COLUMN charged_back_minor bigint NOT NULL DEFAULT 0,
  ADD COLUMN charged_back_fee_minor bigint NOT NULL DEFAULT 0;

UPDATE sale_payments SET charged_back_minor = amount_minor, charged_back_fee_minor = fee_minor
WHERE appeal_beneficiary IS NOT NULL;

CREATE INDEX ON disputes (payment_id);
