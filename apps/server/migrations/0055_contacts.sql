CREATE TABLE contacts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- A Contact of the core package. It is read and sent to registries only as a whole.
  details jsonb NOT NULL,
  is_default boolean NOT NULL,
  created_at timestamptz NOT NULL,
  UNIQUE (user_id, id)
);
CREATE UNIQUE INDEX contacts_one_default ON contacts (user_id) WHERE is_default;
CALL enable_user_policy('contacts');
