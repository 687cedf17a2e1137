import {
  DEFAULT_CURRENCY,
  MINOR_UNITS_PER_MAJOR_UNIT,
  type Money,
} from '@domain-manager/core/money/currency';
import { formatMoney } from '@domain-manager/core/money/format-money';
import { formatUtcDay } from '@/ui/format-date';
import type { ColorName } from '@/ui/tokens';

const ROUNDING_THRESHOLD_MINOR = 100_000;

function formatWholeAmount(amountMinor: number, currency: string): string {
  const roundedMinor =
    Math.round(amountMinor / MINOR_UNITS_PER_MAJOR_UNIT) * MINOR_UNITS_PER_MAJOR_UNIT;
  return formatMoney(roundedMinor, currency, { omitZeroFraction: true });
}

/** "$14.73", and without cents from 1,000: "$147,300" */
export function formatTotal(amountMinor: number, currency: string = DEFAULT_CURRENCY): string {
  return amountMinor === 0 || Math.abs(amountMinor) >= ROUNDING_THRESHOLD_MINOR
    ? formatWholeAmount(amountMinor, currency)
    : formatMoney(amountMinor, currency);
}

export function formatProfit(amountMinor: number, currency: string): string {
  return `${amountMinor > 0 ? '+' : ''}${formatTotal(amountMinor, currency)}`.replace('-', '−');
}

export function getProfitColor(amountMinor: number): ColorName {
  if (amountMinor === 0) return 'text';
  return amountMinor > 0 ? 'success' : 'danger';
}

/** "42", "17.9k" or "1.2M". Not every JavaScript engine has the compact notation of Intl. */
export function formatCompactNumber(amountMinor: number): string {
  if (amountMinor < 0) return `−${formatCompactNumber(-amountMinor)}`;
  const amount = Math.round(amountMinor / MINOR_UNITS_PER_MAJOR_UNIT);
  if (amount < 1000) return String(amount);
  const [divisor, suffix] = amount < 999_500 ? [1e3, 'k'] : [1e6, 'M'];
  return `${Number((amount / divisor).toPrecision(3))}${suffix}`;
}

export function formatCompactAmount(amountMinor: number, currency: string): string {
  return formatWholeAmount(0, currency).replace('0', formatCompactNumber(amountMinor));
}

/** Amounts in different currencies are listed, never added: "$24.00 + €500.00" */
export function formatAmounts(amounts: readonly Money[]): string {
  return amounts.map(({ amountMinor, currency }) => formatMoney(amountMinor, currency)).join(' + ');
}

export function formatPercent(part: number, total: number): string {
  return `${Number(((100 * part) / (total || 1)).toPrecision(2))}%`;
}

/** Formats "2027-03" as "Mar 2027". */
export function formatMonth(month: string): string {
  return formatUtcDay(`${month}-01`).replace('1 ', '');
}
