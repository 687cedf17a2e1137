import { importOptionsSchema } from '@domain-manager/core/imports/import-options-schema';
import { DATE_ORDERS } from '@domain-manager/core/imports/parse-date';
import { PORTFOLIO_FIELDS, type PortfolioRow } from '@domain-manager/core/imports/portfolio-fields';
import { SALE_METHODS } from '@domain-manager/core/listings/listing';
import { CURRENCIES, DEFAULT_CURRENCY } from '@domain-manager/core/money/currency';
import { z } from 'zod';
import { provideImportPreviewer } from '../../infrastructure/import-previewers';
import { selectDomainsByName } from '../domains/read-domains';
import { classifyRow } from './classify-row';
import { hasForeignRenewalPrice } from './convert-row';
import { readPortfolioFile } from './read-portfolio-file';
import { addRejections, rejectionsSchema, type Rejections } from './rejections';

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

export const portfolioPreviewer = provideImportPreviewer({
  kind: 'portfolio',
  querySchema: importOptionsSchema.extend({ rowLimit: z.coerce.number().int().min(0).optional() }),
  responseSchema: z.object({
    rows: z.array(rowSchema).describe('The first `rowLimit` rows, or all of them.'),
    ...rejectionsSchema.shape,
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
  async *previewFile(context, { userId, file, query }) {
    const { readBatches, ...portfolio } = await readPortfolioFile(file, query);
    const currency = portfolio.currency ?? DEFAULT_CURRENCY;
    let remainingRowCount = query.rowLimit ?? Infinity;
    const rejections: Rejections = { rejectedCount: 0, rejectedRows: [] };
    const counts = {
      newCount: 0,
      trackedCount: 0,
      registeredHereCount: 0,
      skippedCount: 0,
      foreignRenewalPriceCount: 0,
    };
    for await (const batch of readBatches()) {
      const domains = await context.database.runAsUser(userId, (transaction) =>
        selectDomainsByName(
          transaction,
          userId,
          batch.rows.map(({ name }) => name),
        )
          .select(['name', 'status', 'registrar', 'leftAt'])
          .execute(),
      );
      const domainByName = new Map(domains.map((domain) => [domain.name, domain]));
      for (const row of batch.rows) {
        counts[`${classifyRow(row, domainByName.get(row.name))}Count`] += 1;
        if (hasForeignRenewalPrice(row, currency)) counts.foreignRenewalPriceCount += 1;
      }
      addRejections(rejections, batch);
      const rows = batch.rows.slice(0, remainingRowCount);
      remainingRowCount -= rows.length;
      yield rows;
    }
    return { ...portfolio, ...counts, ...rejections };
  },
});
