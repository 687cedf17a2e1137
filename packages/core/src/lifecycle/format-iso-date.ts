/** Returns the UTC day of `date` as YYYY-MM-DD. */
export function formatIsoDate(date: Date): string {
  return date.toISOString().slice(0, 10);
}
