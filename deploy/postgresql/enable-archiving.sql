-- Run as a superuser, then restart PostgreSQL:
--   psql --set backup_directory=/srv/backup --file enable-archiving.sql
SELECT format('test ! -f "%1$s/wal/%%f" && cp "%%p" "%1$s/wal/%%f"', :'backup_directory') AS command \gset
ALTER SYSTEM SET archive_command = :'command';
ALTER SYSTEM SET archive_mode = on;
-- The most that a restore can lose.
ALTER SYSTEM SET archive_timeout = '60s';
