-- Pending migrations share a transaction, and the DNS views wait for this lock until it commits.
-- The statement therefore follows the migrations that build indexes or scan tables.
ALTER TABLE domains ALTER COLUMN id SET DEFAULT generate_time_ordered_uuid();
