import { importOptionsSchema } from '@domain-manager/core/imports/import-options-schema';
import { DATE_ORDERS } from '@domain-manager/core/imports/parse-date';
import { PORTFOLIO_FIELDS, type PortfolioRow } from '@domain-manager/core/imports/portfolio-fields';
import { SALE_METHODS } from '@domain-manager/core/listings/listing';
import { CURRENCIES, DEFAULT_CURRENCY } from '@domain-manager/core/money/currency';
import { countBy } from 'es-toolkit';
import { z } from 'zod';
import { provideImportPreviewer } from '../../infrastructure/import-previewers';
import { selectListedDomains } from '../domains/read-domains';
import { classifyRow } from './classify-row';
import { hasForeignRenewalPrice } from './convert-row';
import { readPortfolioFile } from './read-portfolio-file';

const textCell = z.string().nullish();
const numberCell = z.number().nullish();
const booleanCell = z.boolean().nullish();
const currencyCell = z.enum(CURRENCIES).nullish();

const rowSchema = z.object({
  name: z.string(),
  expiresOn: textCell,
  registeredOn: textCell,
  registrar: textCell,
  autoRenew: booleanCell,
  locked: booleanCell,
  nameservers: z.array(z.string()).nullish(),
  renewalPriceMinor: numberCell,
  renewalCurrency: currencyCell,
  acquisitionPriceMinor: numberCell,
  acquisitionCurrency: currencyCell,
  acquiredOn: textCell,
  group: textCell,
  portfolio: textCell,
  notes: textCell,
  hasLeft: booleanCell,
  priceMinor: numberCell,
  currency: currencyCell,
  floorPriceMinor: numberCell,
  minOfferMinor: numberCell,
  method: z.enum(SALE_METHODS).nullish(),
  leaseToOwn: booleanCell,
  maxLeaseMonths: numberCell,
  hidden: booleanCell,
  authCode: textCell,
} satisfies { [Field in keyof PortfolioRow]-?: z.ZodType<PortfolioRow[Field]> });

export const rejectedRowsSchema = z.array(z.object({ line: z.number(), reason: z.string() }));

export const portfolioPreviewer = provideImportPreviewer({
  kind: 'portfolio',
  querySchema: importOptionsSchema.extend({ rowLimit: z.coerce.number().int().min(0).optional() }),
  responseSchema: z.object({
    rows: z.array(rowSchema).describe('The first `rowLimit` rows, or all of them.'),
    rejectedRows: rejectedRowsSchema,
    newCount: z.number(),
    trackedCount: z.number(),
    registeredHereCount: z.number(),
    skippedCount: z.number(),
    foreignRenewalPriceCount: z.number(),
    columns: z.array(
      z.object({
        index: z.number(),
        header: z.string(),
        example: z.string(),
        field: z.enum(PORTFOLIO_FIELDS).nullable(),
      }),
    ),
    contactColumnCount: z.number(),
    vendor: z.string().nullable(),
    registrar: z.string().nullable(),
    currency: z.enum(CURRENCIES).nullable(),
    ambiguousDate: z.string().nullable(),
    dateOrder: z.enum(DATE_ORDERS).nullable(),
    sheet: z.string().nullable(),
    sheets: z.array(z.string()),
  }),
  async previewFile(context, { userId, file, query }) {
    const { rows, ...portfolio } = await readPortfolioFile(file, query);
    const domains = await context.database.runAsUser(userId, (transaction) =>
      selectListedDomains(transaction, userId)
        .select(['name', 'status', 'registrar', 'leftAt'])
        .execute(),
    );
    const domainByName = new Map(domains.map((domain) => [domain.name, domain]));
    const counts = countBy(rows, (row) => classifyRow(row, domainByName.get(row.name)));
    const currency = portfolio.currency ?? DEFAULT_CURRENCY;
    return {
      ...portfolio,
      rows: rows.slice(0, query.rowLimit),
      newCount: counts.new ?? 0,
      trackedCount: counts.tracked ?? 0,
      registeredHereCount: counts.registeredHere ?? 0,
      skippedCount: counts.skipped ?? 0,
      foreignRenewalPriceCount: rows.filter((row) => hasForeignRenewalPrice(row, currency)).length,
    };
  },
});
