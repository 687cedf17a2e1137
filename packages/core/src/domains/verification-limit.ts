/** The most names in one ownership verification request. The app sends a selection in batches. */
export const MAX_VERIFICATION_NAME_COUNT = 200;
