ALTER TABLE notifications ADD COLUMN is_already_mailed boolean NOT NULL DEFAULT false;
