-- The client's secret for the request that rotated this token. A later rotation clears it.
ALTER TABLE refresh_tokens ADD COLUMN retry_token_hash text;
