export const NOTIFICATION_CATEGORIES = [
  'security',
  'renewals',
  'transfers',
  'orders',
  'payments',
  'inquiries',
  'sales',
  'bulk_jobs',
  'watch_list',
] as const;

export type NotificationCategory = (typeof NOTIFICATION_CATEGORIES)[number];

/** Missing one of these messages can cost the user a name, so their mail cannot be turned off. */
export function isMailRequired(category: NotificationCategory): boolean {
  return category === 'security' || category === 'renewals' || category === 'transfers';
}
