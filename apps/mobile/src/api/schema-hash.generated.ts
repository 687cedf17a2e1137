export const API_SCHEMA_HASH = 'd29c5c16580f893f';
