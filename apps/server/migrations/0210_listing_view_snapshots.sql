-- A listing's view_count at the start of a UTC month. The difference of two rows is the views between them.
CREATE TABLE listing_view_snapshots (
  user_id uuid NOT NULL,
  listing_id uuid NOT NULL,
  view_count bigint NOT NULL,
  month text COLLATE "C" NOT NULL CHECK (month ~ '^\d{4}-\d{2}$'),
  PRIMARY KEY (user_id, listing_id, month),
  FOREIGN KEY (user_id, listing_id) REFERENCES listings (user_id, id) ON DELETE CASCADE
);
CALL enable_user_policy('listing_view_snapshots');
