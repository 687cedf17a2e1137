import { LANDING_THEME_LABELS, LANDING_THEMES } from '@domain-manager/core/listings/landing-themes';
import {
  SALE_METHOD_LABELS,
  SALE_METHODS,
  type SaleMethod,
} from '@domain-manager/core/listings/listing';

const METHOD_DESCRIPTIONS: Record<SaleMethod, string> = {
  buy_now: 'Anyone can buy it at your price.',
  make_offer: 'Buyers name a price, and you decide.',
  lease_to_own: 'Buyers pay monthly, or all at once.',
};

export const METHOD_OPTIONS = SALE_METHODS.map((value) => ({
  value,
  label: SALE_METHOD_LABELS[value],
  description: METHOD_DESCRIPTIONS[value],
}));

export const THEME_OPTIONS = LANDING_THEMES.map((value) => ({
  value,
  label: LANDING_THEME_LABELS[value],
}));

export const FOR_SALE_RECORD_FIELD = {
  label: 'Mark it for sale in DNS',
  description: 'Registrars and brokers can see the price. Your website and mail are not affected.',
};
