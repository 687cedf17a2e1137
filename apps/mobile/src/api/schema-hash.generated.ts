export const API_SCHEMA_HASH = '75dedd7b61ab442c';
