export const API_SCHEMA_HASH = 'a2caa8ad43f56fbb';
