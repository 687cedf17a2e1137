-- Every API process caches landing pages and forwards. These triggers publish each change that
-- affects one on the message bus, whichever module or command made it.
CREATE FUNCTION invalidate_public_page() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM pg_notify('messages', json_build_array('public-page', NEW.name)::text);
  RETURN NULL;
END $$;

-- The trigger's argument names the column that holds the seller's id.
CREATE FUNCTION invalidate_seller_pages() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM pg_notify('messages', json_build_array('seller-pages', to_jsonb(NEW) ->> TG_ARGV[0])::text);
  RETURN NULL;
END $$;

CREATE TRIGGER invalidate_public_page
  AFTER UPDATE OF status, suspended, forwarding_url, forwarding_type, forwarding_keeps_path ON domains
  FOR EACH ROW WHEN (OLD.forwarding_url IS NOT NULL OR NEW.forwarding_url IS NOT NULL)
  EXECUTE FUNCTION invalidate_public_page();

-- Counting views does not write updated_at.
CREATE TRIGGER invalidate_public_page AFTER INSERT OR UPDATE OF updated_at ON listings
  FOR EACH ROW EXECUTE FUNCTION invalidate_public_page();

CREATE TRIGGER invalidate_seller_pages AFTER INSERT OR UPDATE ON sale_defaults
  FOR EACH ROW EXECUTE FUNCTION invalidate_seller_pages('user_id');

CREATE TRIGGER invalidate_seller_pages AFTER UPDATE OF suspended_at ON users
  FOR EACH ROW EXECUTE FUNCTION invalidate_seller_pages('id');
