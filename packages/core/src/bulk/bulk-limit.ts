export const MAX_BULK_DOMAIN_COUNT = 10_000;

export const BULK_LIMIT_MESSAGE = 'One update can change at most 10,000 domains.';
