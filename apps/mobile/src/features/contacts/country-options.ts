import { COUNTRY_NAMES } from '@domain-manager/core/contacts/countries';

export const COUNTRY_OPTIONS = [...COUNTRY_NAMES].map(([value, label]) => ({ value, label }));
