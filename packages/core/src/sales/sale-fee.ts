export interface FeePolicy {
  feePercent: number;
  minFeeMinor: number;
}

interface SaleProceeds {
  feeMinor: number;
  netMinor: number;
}

/** The fee is rounded half up to a minor unit and never exceeds `priceMinor`. */
export function calculateSaleProceeds(priceMinor: number, policy: FeePolicy): SaleProceeds {
  const basisPoints = Math.round(policy.feePercent * 100);
  const proportionalFeeMinor = Math.round((priceMinor * basisPoints) / 10_000);
  const feeMinor = Math.min(priceMinor, Math.max(policy.minFeeMinor, proportionalFeeMinor));
  return { feeMinor, netMinor: priceMinor - feeMinor };
}

/**
 * Returns the part of the sale's fee that is withheld from a payment of `amountMinor` which follows
 * `paidMinor` of earlier payments. The shares of all payments sum exactly to `sale.feeMinor`.
 */
export function calculateFeeShare(
  sale: { priceMinor: number; feeMinor: number },
  paidMinor: number,
  amountMinor: number,
): number {
  // The product of two amounts can exceed Number.MAX_SAFE_INTEGER.
  const calculateAccruedFee = (totalMinor: number): number =>
    Number((BigInt(sale.feeMinor) * BigInt(totalMinor)) / BigInt(sale.priceMinor));
  return calculateAccruedFee(paidMinor + amountMinor) - calculateAccruedFee(paidMinor);
}
