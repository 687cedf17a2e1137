-- With user_id first, this index tied with the one on (user_id, id) whenever the statistics lacked
-- the user, and a look-up by domain could then scan all of that user's listings.
ALTER TABLE listings DROP CONSTRAINT listings_user_id_domain_id_key, ADD UNIQUE (domain_id, user_id);
