-- A group or a portfolio is counted and listed from its index alone. In exchange, assigning one is
-- not a heap-only update.
CREATE INDEX domains_by_group ON domains (user_id, group_id, tld) INCLUDE (status, hidden, name)
  WHERE group_id IS NOT NULL;
CREATE INDEX domains_by_portfolio ON domains (user_id, portfolio_id, tld) INCLUDE (status, hidden, name)
  WHERE portfolio_id IS NOT NULL;
