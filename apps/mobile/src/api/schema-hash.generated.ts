export const API_SCHEMA_HASH = '1b42f1beddd670c7';
