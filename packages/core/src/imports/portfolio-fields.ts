import type { SaleMethod } from '../listings/listing';
import type { Currency } from '../money/currency';

/** Dates have the form YYYY-MM-DD. */
export interface PortfolioValues {
  name: string;
  expiresOn: string;
  registeredOn: string;
  registrar: string;
  autoRenew: boolean;
  locked: boolean;
  nameservers: string[];
  renewalPriceMinor: number;
  renewalCurrency: Currency;
  acquisitionPriceMinor: number;
  acquisitionCurrency: Currency;
  acquiredOn: string;
  group: string;
  portfolio: string;
  notes: string;
  /** True when a status column says that the name was sold or dropped. */
  hasLeft: boolean;
  priceMinor: number;
  currency: Currency;
  floorPriceMinor: number;
  minOfferMinor: number;
  method: SaleMethod;
  leaseToOwn: boolean;
  maxLeaseMonths: number;
  hidden: boolean;
  authCode: string;
}

export type PortfolioField = keyof PortfolioValues;

/** An absent field has no column, and null is a blank cell. */
export type PortfolioRow = { name: string } & {
  [Field in Exclude<PortfolioField, 'name'>]?: PortfolioValues[Field] | null;
};

/** The zero-based column index of each field. */
export type ColumnMapping = Partial<Record<PortfolioField, number>>;

export const PORTFOLIO_FIELD_LABELS: Record<PortfolioField, string> = {
  name: 'Domain name',
  expiresOn: 'Expiry date',
  registeredOn: 'Registration date',
  registrar: 'Registrar',
  autoRenew: 'Auto-renew',
  locked: 'Lock',
  nameservers: 'Nameservers',
  renewalPriceMinor: 'Renewal price',
  renewalCurrency: 'Renewal currency',
  acquisitionPriceMinor: 'Purchase price',
  acquisitionCurrency: 'Purchase currency',
  acquiredOn: 'Purchase date',
  group: 'Group',
  portfolio: 'Portfolio',
  notes: 'Notes',
  hasLeft: 'Status',
  priceMinor: 'Asking price',
  currency: 'Currency',
  floorPriceMinor: 'Floor price',
  minOfferMinor: 'Minimum offer',
  method: 'Sale method',
  leaseToOwn: 'Lease to own',
  maxLeaseMonths: 'Lease months',
  hidden: 'Hidden (not saved)',
  authCode: 'Auth code (not saved)',
};

export const PORTFOLIO_FIELDS = Object.keys(PORTFOLIO_FIELD_LABELS) as PortfolioField[];
