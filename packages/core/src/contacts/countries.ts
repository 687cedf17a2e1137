import countryNames from './country-names.json' with { type: 'json' };

/**
 * English names by ISO 3166-1 alpha-2 code, in display order. The names come from Unicode CLDR and
 * are stored as a table because Hermes does not implement `Intl.DisplayNames`.
 */
export const COUNTRY_NAMES: ReadonlyMap<string, string> = new Map(Object.entries(countryNames));
