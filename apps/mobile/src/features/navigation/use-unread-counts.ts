/** Unread counts by the `href` of their destination. */
export function useUnreadCounts(): Partial<Record<string, number>> {
  return {};
}
