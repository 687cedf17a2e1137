export const MIN_LEASE_MONTH_COUNT = 2;
export const MAX_LEASE_MONTH_COUNT = 60;

/** Splits `priceMinor` into non-increasing amounts that differ by at most one minor unit. */
export function calculateInstallmentAmounts(priceMinor: number, monthCount: number): number[] {
  const baseMinor = Math.floor(priceMinor / monthCount);
  const remainderMinor = priceMinor % monthCount;
  return Array.from({ length: monthCount }, (_, index) =>
    index < remainderMinor ? baseMinor + 1 : baseMinor,
  );
}

/** The first and largest installment, which is the advertised monthly price. */
export function calculateFirstInstallment(priceMinor: number, monthCount: number): number {
  return Math.ceil(priceMinor / monthCount);
}
