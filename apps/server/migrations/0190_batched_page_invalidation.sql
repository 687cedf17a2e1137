-- A payload has at most 7,999 bytes and a name at most 253, so a message ends after 7,000.
CREATE FUNCTION invalidate_public_pages(names text[]) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  PERFORM pg_notify('messages', json_build_array('public-pages', array_agg(name))::text)
  FROM (
    SELECT name, sum(octet_length(name) + 3) OVER (ROWS UNBOUNDED PRECEDING) / 7000 AS message_index
    FROM unnest(names) AS name
  ) AS entries
  GROUP BY message_index;
END $$;

CREATE OR REPLACE FUNCTION invalidate_public_page() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM pg_notify('messages', json_build_array('public-pages', ARRAY[NEW.name])::text);
  RETURN NULL;
END $$;

CREATE FUNCTION invalidate_inserted_listings() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM invalidate_public_pages(ARRAY(SELECT name FROM new_listings));
  RETURN NULL;
END $$;

-- The statement that counts views changes nothing else.
CREATE FUNCTION invalidate_updated_listings() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM invalidate_public_pages(array_agg(name)) FROM new_listings
  HAVING sum(view_count) <= (SELECT sum(view_count) FROM old_listings);
  RETURN NULL;
END $$;

DROP TRIGGER invalidate_public_page ON listings;
CREATE TRIGGER invalidate_inserted AFTER INSERT ON listings
  REFERENCING NEW TABLE AS new_listings EXECUTE FUNCTION invalidate_inserted_listings();
CREATE TRIGGER invalidate_updated AFTER UPDATE ON listings
  REFERENCING OLD TABLE AS old_listings NEW TABLE AS new_listings
  EXECUTE FUNCTION invalidate_updated_listings();
