-- Deleting an account checks this foreign key once per domain, and the other index on it is partial.
CREATE INDEX sales_by_domain ON sales (domain_id);
