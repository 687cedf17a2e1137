/** The most inquiries or transfers that one request answers. */
export const MAX_BATCH_ITEM_COUNT = 100;
