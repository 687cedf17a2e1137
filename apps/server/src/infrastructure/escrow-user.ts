/** Holds sold names until their buyers claim them. It has no password and cannot obtain one. */
export const ESCROW_USER_ID = '00000000-0000-4000-8000-000000000001';
