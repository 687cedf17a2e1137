export const API_SCHEMA_HASH = 'a1911d1de0ec5d24';
