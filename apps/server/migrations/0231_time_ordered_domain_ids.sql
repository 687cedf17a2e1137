ALTER TABLE domains ALTER COLUMN id SET DEFAULT generate_time_ordered_uuid();
