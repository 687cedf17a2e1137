import type { PortfolioBatch } from '@domain-manager/core/imports/parse-portfolio';
import { z } from 'zod';

const MAX_LISTED_ROW_COUNT = 10_000;

export const rejectionsSchema = z.object({
  rejectedCount: z.number(),
  rejectedRows: z
    .array(z.object({ line: z.number(), reason: z.string() }))
    .describe('The first 10,000.'),
});

export type Rejections = z.output<typeof rejectionsSchema>;

export function addRejections(rejections: Rejections, { rejectedRows }: PortfolioBatch): void {
  rejections.rejectedCount += rejectedRows.length;
  const remainingCount = MAX_LISTED_ROW_COUNT - rejections.rejectedRows.length;
  rejections.rejectedRows.push(...rejectedRows.slice(0, remainingCount));
}
