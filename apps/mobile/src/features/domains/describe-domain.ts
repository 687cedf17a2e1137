import type { DomainRow } from '@domain-manager/core/domains/domain-row';
import { isPastStatus } from '@domain-manager/core/domains/domain-status';
import { formatMoney } from '@domain-manager/core/money/format-money';
import { countDaysUntil, formatDate, formatRelativeDays } from '@/ui/format-date';

export const EXPIRY_WARNING_DAYS = 30;
const EXPIRY_DANGER_DAYS = 7;

/** Returns undefined while the expiry needs no attention. */
export function getExpiryColor({
  expiresAt,
  status,
}: Pick<DomainRow, 'expiresAt' | 'status'>): 'warning' | 'danger' | undefined {
  if (expiresAt === null || isPastStatus(status)) return undefined;
  const dayCount = countDaysUntil(expiresAt);
  if (dayCount <= EXPIRY_DANGER_DAYS) return 'danger';
  return dayCount <= EXPIRY_WARNING_DAYS ? 'warning' : undefined;
}

/** "Expires 14 Mar 2027", "Expires in 4 days" or "Expired 3 days ago" */
export function describeExpiry(row: DomainRow): string {
  if (isPastStatus(row.status)) return 'No longer in your account';
  if (row.expiresAt === null) return 'Expiry unknown';
  const verb = Date.parse(row.expiresAt) < Date.now() ? 'Expired' : 'Expires';
  return `${verb} ${getExpiryColor(row) ? formatRelativeDays(row.expiresAt) : formatDate(row.expiresAt)}`;
}

/** Returns the asking price, "Offers" for a listing without one, or null when not for sale. */
export function describePrice({ forSale, priceMinor, currency }: DomainRow): string | null {
  if (!forSale) return null;
  return priceMinor === null || currency === null
    ? 'Offers'
    : formatMoney(priceMinor, currency, { omitZeroFraction: true });
}
