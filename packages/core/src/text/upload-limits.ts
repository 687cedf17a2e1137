export const MAX_UPLOAD_BYTE_COUNT = 50 * 1024 * 1024;
export const MAX_UPLOAD_ROW_COUNT = 200_000;
export const UPLOAD_LIMIT_MESSAGE = 'A list can be at most 50 MB and 200,000 rows.';
