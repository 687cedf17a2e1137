import { formatIsoDate } from '@domain-manager/core/lifecycle/format-iso-date';
import { addUtcDays } from '@domain-manager/core/lifecycle/lifecycle-dates';
import { range } from 'es-toolkit';

interface GeneratedRow {
  name: string;
  registrar: string;
  expiresOn: string;
  renewalPriceMinor: number;
  acquisitionPriceMinor: number;
  acquiredOn: string;
}

const TLDS = ['com', 'net', 'io', 'co.uk', 'org'];
const REGISTRARS = ['GoDaddy', 'Namecheap', 'Dynadot'];
const HEADER =
  'Domain,Registrar,Expiry date,Renewal price,Purchase price,Purchase date,Auto-renew,Nameservers,Group,Portfolio';

function formatDateFromToday(dayCount: number): string {
  return formatIsoDate(addUtcDays(new Date(), dayCount));
}

/** Generates an investor's spreadsheet. Purchases and expiries lie within 320 days of today. */
export function generatePortfolioFile(rowCount: number): { rows: GeneratedRow[]; file: Buffer } {
  const rows = range(rowCount).map((index) => ({
    name: `imported-${index}.${TLDS[index % TLDS.length]}`,
    registrar: REGISTRARS[index % REGISTRARS.length] ?? '',
    expiresOn: formatDateFromToday(40 + (index % 280)),
    renewalPriceMinor: 899 + (index % 37) * 25,
    acquisitionPriceMinor: 1000 + ((index * 7919) % 90_000),
    acquiredOn: formatDateFromToday(-2 - (index % 300)),
  }));
  const lines = rows.map((row, index) =>
    [
      row.name,
      row.registrar,
      row.expiresOn,
      row.renewalPriceMinor / 100,
      row.acquisitionPriceMinor / 100,
      row.acquiredOn,
      'On',
      'ns1.example.net ns2.example.net',
      `Group ${index % 20}`,
      `Portfolio ${index % 4}`,
    ].join(),
  );
  return { rows, file: Buffer.from([HEADER, ...lines].join('\r\n')) };
}
