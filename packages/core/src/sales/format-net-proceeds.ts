import { DEFAULT_CURRENCY, type Currency } from '../money/currency';
import { formatMoney } from '../money/format-money';

/** `transferPriceMinor` is in DEFAULT_CURRENCY. With another `currency`, both amounts are shown. */
export function formatNetProceeds(
  payoutMinor: number,
  currency: Currency,
  transferPriceMinor: number | null,
): string {
  if (!transferPriceMinor) return formatMoney(payoutMinor, currency);
  return currency === DEFAULT_CURRENCY
    ? formatMoney(payoutMinor - transferPriceMinor, currency)
    : `${formatMoney(payoutMinor, currency)} − ${formatMoney(transferPriceMinor, DEFAULT_CURRENCY)}`;
}
