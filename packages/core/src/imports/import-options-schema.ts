import { z } from 'zod';
import { collectionSchema } from '../domains/domain-schemas';
import { CURRENCIES } from '../money/currency';
import { DATE_ORDERS } from './parse-date';
import { PORTFOLIO_FIELDS } from './portfolio-fields';

const columnMappingSchema = z
  .string()
  .regex(/^\w+:\d+(?:,\w+:\d+)*$/, 'Write the columns like name:0,expiresOn:3.')
  .transform((text): unknown => Object.fromEntries(text.split(',').map((pair) => pair.split(':'))))
  .pipe(z.partialRecord(z.enum(PORTFOLIO_FIELDS), z.coerce.number()))
  .refine(({ name }) => name !== undefined, 'Choose the column that has the domain names.');

/** The query of a portfolio preview or import. */
export const importOptionsSchema = z
  .object({
    columns: columnMappingSchema.describe('Replaces the detected mapping: name:0,expiresOn:3'),
    dateOrder: z.enum(DATE_ORDERS),
    currency: z.enum(CURRENCIES).describe('For amounts that name no currency.'),
    registrar: collectionSchema.shape.name.describe('For rows that name no registrar.'),
    sheet: z.string().max(100).describe('The worksheet of an XLSX file.'),
  })
  .partial();

export type ImportOptions = z.output<typeof importOptionsSchema>;
