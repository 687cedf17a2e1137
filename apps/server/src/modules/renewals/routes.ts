import { getNextStepDate } from '@domain-manager/core/lifecycle/renewal-schedule';
import { DEFAULT_CURRENCY } from '@domain-manager/core/money/currency';
import { nameParamsSchema } from '@domain-manager/core/names/name-schema';
import { calculateItemTotal } from '@domain-manager/core/pricing/calculate-total';
import { max } from 'date-fns';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Context } from '../../infrastructure/context';
import type { Api } from '../../infrastructure/http/api';
import { createNotFoundError } from '../../infrastructure/http/problem';
import type { Domain } from '../domains/domain';
import { resolveSelection, selectionSchema } from '../domains/resolve-selection';
import { quoteItems } from '../orders/quote-items';
import { listPaymentProfiles } from '../payments/read-profiles';
import { isAutoRenewing, isRegisteredHere, listCycles } from './renewal-cycles';
import { renewalSettings } from './settings';

const tags = ['Renewals'];
const config = { apiScopes: ['read'] } as const;
const cartItemSchema = z.object({ name: z.string(), kind: z.enum(['renew', 'restore']) });

const renewalSchema = cartItemSchema.extend({
  totalMinor: z.number().nullable().describe('For the shortest term, with any restore fee.'),
  currency: z.string(),
  unavailableReason: z.string().nullable(),
  orderedAt: z.date().nullable().describe('Set while an order for this renewal is pending.'),
  nextAttemptAt: z.date().nullable().describe('When auto-renew charges next.'),
  paymentProfileLabel: z.string().nullable(),
  failureReason: z.string().nullable().describe('Why the last automatic attempt failed.'),
  graceEndsAt: z.date(),
  redemptionEndsAt: z.date(),
});

function toCartItem({
  name,
  status,
}: Pick<Domain, 'name' | 'status'>): z.output<typeof cartItemSchema> {
  return { name, kind: status === 'redemption' ? 'restore' : 'renew' };
}

async function getRenewal(
  context: Context,
  userId: string,
  name: string,
): Promise<z.output<typeof renewalSchema>> {
  const { cycles, profiles } = await context.database.runAsUser(userId, async (transaction) => ({
    cycles: await listCycles(
      context,
      transaction,
      userId,
      sql`name = ${name} AND NOT hidden AND left_at IS NULL`,
    ),
    profiles: await listPaymentProfiles(transaction, userId),
  }));
  const cycle = cycles.find(isRegisteredHere);
  if (!cycle) throw createNotFoundError('domain');

  const item = toCartItem(cycle);
  const { quotedItems, rejectedItems } = await quoteItems(context, userId, [item]);
  const { AUTO_RENEW_DAYS } = context.getSettings(renewalSettings);
  const stepDate = isAutoRenewing(cycle)
    ? getNextStepDate(AUTO_RENEW_DAYS, cycle.renewalDeadline, cycle.attemptCount)
    : null;
  return {
    ...cycle,
    ...item,
    totalMinor: quotedItems[0] ? calculateItemTotal(quotedItems[0]) : null,
    currency: DEFAULT_CURRENCY,
    unavailableReason: rejectedItems[0]?.message ?? null,
    nextAttemptAt: stepDate && max([stepDate, context.clock.now()]),
    paymentProfileLabel: profiles[0]?.label ?? null,
  };
}

export function registerRenewalRoutes(api: Api, context: Context): void {
  api.get(
    '/v1/domains/:name/renewal',
    {
      config,
      schema: {
        summary: "Get a domain's renewal price and schedule",
        tags,
        params: nameParamsSchema,
        response: { 200: renewalSchema },
      },
    },
    ({ userId, params }) => getRenewal(context, userId, params.name),
  );

  api.post(
    '/v1/renewal-items',
    {
      config,
      bodyLimit: 4 * 2 ** 20,
      schema: {
        summary: 'List the cart items that renew or restore a selection',
        description: 'The response is a valid body for `POST /v1/cart/items`.',
        tags,
        body: z.object({ selection: selectionSchema }),
        response: { 200: z.object({ items: z.array(cartItemSchema) }) },
      },
    },
    async ({ userId, body }) => {
      const { domains } = await context.database.runAsUser(userId, (transaction) =>
        resolveSelection(transaction, userId, body.selection),
      );
      return { items: domains.map(toCartItem) };
    },
  );
}
