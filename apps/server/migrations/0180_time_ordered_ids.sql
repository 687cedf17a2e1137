-- A version 7 UUID (RFC 9562). Rows that are inserted together share index pages, where random ids
-- would each read and write a page of their own.
CREATE FUNCTION generate_time_ordered_uuid() RETURNS uuid LANGUAGE sql
RETURN overlay(replace(gen_random_uuid()::text, '-', '')
  PLACING lpad(to_hex((date_part('epoch', clock_timestamp()) * 1000)::bigint), 12, '0') || '7' FROM 1)::uuid;

ALTER TABLE order_items ALTER COLUMN id SET DEFAULT generate_time_ordered_uuid();

-- Checkout updates every row of a cart, which the free space keeps heap-only.
ALTER TABLE cart_items SET (fillfactor = 45);
