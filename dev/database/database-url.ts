const DEFAULT_DATABASE_URL =
  'postgres://domain_manager:domain_manager@localhost:5432/domain_manager';

/** Returns DATABASE_URL or the local default, optionally pointed at another database of that server. */
export function getDatabaseUrl(databaseName?: string): string {
  const databaseUrl = process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
  if (!databaseName) return databaseUrl;
  // URL cannot parse the socket form postgres://user@/name.
  return databaseUrl.replace(/^([a-z]+:\/\/[^/?]*)[^?]*/, `$1/${databaseName}`);
}
