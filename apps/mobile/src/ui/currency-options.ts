import { CURRENCIES } from '@domain-manager/core/money/currency';

export const CURRENCY_OPTIONS = CURRENCIES.map((value) => ({ value, label: value }));
