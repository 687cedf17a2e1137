import type { PostalAddress } from './contact';

export function formatAddress(address: PostalAddress): string {
  const { line1, line2, city, region, postalCode, countryCode } = address;
  const area = [region, postalCode].filter(Boolean).join(' ');
  return [line1, line2, city, area, countryCode].filter(Boolean).join(', ');
}
