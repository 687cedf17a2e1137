export const API_SCHEMA_HASH = '6ba9bc7a82eae1a4';
