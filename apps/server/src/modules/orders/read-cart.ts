import { DEFAULT_CURRENCY } from '@domain-manager/core/money/currency';
import { formatMoney } from '@domain-manager/core/money/format-money';
import { currencySchema } from '@domain-manager/core/money/money-schemas';
import { splitName } from '@domain-manager/core/names/display-name';
import { CART_ITEM_KINDS, MAX_CART_ITEM_COUNT } from '@domain-manager/core/orders/order-types';
import {
  calculateItemTotal,
  calculateOrderTotal,
} from '@domain-manager/core/pricing/calculate-total';
import { formatCount } from '@domain-manager/core/text/format-count';
import { z } from 'zod';
import type { Context } from '../../infrastructure/context';
import { createLimitError } from '../../infrastructure/http/problem';
import { isPayable, type CartItem } from './cart-rows';
import { groupByKind } from './item-kind';

export const cartSchema = z.object({
  items: z.array(
    z.object({
      id: z.string(),
      name: z.string(),
      kind: z.enum(CART_ITEM_KINDS),
      years: z.number(),
      minYears: z.number(),
      maxYears: z.number(),
      priceMinor: z.number().describe('Per year'),
      surchargeMinor: z.number().describe('A premium surcharge or restore fee, charged once'),
      totalMinor: z.number(),
      renewPriceMinor: z.number(),
      premium: z.boolean(),
      supportsPrivacy: z.boolean(),
      unavailableReason: z.string().nullable().describe('Set if the item cannot be ordered'),
    }),
  ),
  totalMinor: z.number(),
  currency: currencySchema,
  requiresContact: z.boolean().describe('Whether an order needs a registrant contact'),
});

export type Cart = z.output<typeof cartSchema>;

export function requiresContact(context: Context, items: CartItem[]): boolean {
  return groupByKind(context, items).some(([itemKind]) => itemKind.requiresContact);
}

export function formatCart(context: Context, items: CartItem[]): Cart {
  const payableItems = items.filter(isPayable);
  return {
    items: items.map((item) => ({
      ...item,
      totalMinor: calculateItemTotal(item),
      supportsPrivacy: context.registry.getCapabilities(splitName(item.name).tld).supportsPrivacy,
    })),
    totalMinor: calculateOrderTotal(payableItems),
    currency: DEFAULT_CURRENCY,
    requiresContact: requiresContact(context, payableItems),
  };
}

export function enforceCartItemLimit(itemCount: number): void {
  if (itemCount <= MAX_CART_ITEM_COUNT) return;
  throw createLimitError(
    `A cart holds up to ${formatCount(MAX_CART_ITEM_COUNT)} names. Split them into several orders.`,
  );
}

export function enforceCartLimits(context: Context, items: CartItem[]): void {
  enforceCartItemLimit(items.length);
  const { maxChargeMinor } = context.paymentGateway.limits;
  if (calculateOrderTotal(items.filter(isPayable)) <= maxChargeMinor) return;
  throw createLimitError(
    `An order can total up to ${formatMoney(maxChargeMinor, DEFAULT_CURRENCY)}. Split it into several orders.`,
  );
}
