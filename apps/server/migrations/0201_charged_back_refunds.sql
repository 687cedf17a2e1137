-- The gateway refused the refund, and a lost dispute gave the payer the money instead.
ALTER TABLE refunds ADD COLUMN charged_back boolean NOT NULL DEFAULT false;
