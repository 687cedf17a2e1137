-- The owner's decision about one expiry of a domain. A row for another expiry is ignored.
CREATE TABLE renewal_decisions (
  user_id uuid NOT NULL,
  domain_id uuid NOT NULL,
  expires_at timestamptz(3) NOT NULL,
  decision text NOT NULL CHECK (decision IN ('renew', 'drop')),
  PRIMARY KEY (user_id, domain_id),
  FOREIGN KEY (user_id, domain_id) REFERENCES domains (user_id, id) ON DELETE CASCADE
);
CALL enable_user_policy('renewal_decisions');

-- The total of renewals paid to other registrars, in acquisition_currency.
ALTER TABLE domains ADD COLUMN external_renewals_minor bigint;

CREATE INDEX domains_with_predecessor ON domains (user_id) WHERE predecessor_id IS NOT NULL;
