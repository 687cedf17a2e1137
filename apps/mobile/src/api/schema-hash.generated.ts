export const API_SCHEMA_HASH = '1f4467a524fb1410';
