import type { Currency } from '../money/currency';
import { toHeaderKey } from './column-aliases';
import type { DateOrder } from './parse-date';

/** What a vendor's file implies without stating it. Columns are mapped by alias regardless. */
export interface KnownFormat {
  vendor: string;
  /** Header keys that together identify the format. */
  signature: string[];
  isRegistrar?: boolean;
  currency?: Currency;
  /** Applies to dates written with slashes. */
  dateOrder?: DateOrder;
  /** Header keys that mean something else than their alias. */
  ignoredKeys?: string[];
  /** Separates several groups in one cell, of which the first is used. */
  groupSeparator?: string;
}

const KNOWN_FORMATS: KnownFormat[] = [
  {
    vendor: 'GoDaddy',
    signature: ['internationaldomainname', 'expirationdate'],
    isRegistrar: true,
    ignoredKeys: ['category'],
    groupSeparator: ';',
  },
  { vendor: 'Namecheap', signature: ['statusatnc'], isRegistrar: true },
  { vendor: 'Dynadot', signature: ['expirationdatetimestamp'], isRegistrar: true },
  {
    vendor: 'Porkbun',
    signature: ['estrenewalprice', 'urlforwards'],
    isRegistrar: true,
    currency: 'USD',
  },
  {
    vendor: 'Name.com',
    signature: ['name', 'createdate', 'expiredate'],
    isRegistrar: true,
    dateOrder: 'month_first',
  },
  { vendor: 'Afternic', signature: ['floorprice', 'salelander'], currency: 'USD' },
  { vendor: 'Sedo', signature: ['sedomlsstatus'] },
  { vendor: 'DomainMOD', signature: ['totalyearlycost', 'categorystakeholder'] },
];

export function findKnownFormat(headers: readonly string[]): KnownFormat | undefined {
  const keys = new Set(headers.map(toHeaderKey));
  return KNOWN_FORMATS.find(({ signature }) => signature.every((key) => keys.has(key)));
}
