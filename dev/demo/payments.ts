import { randomUUID } from 'node:crypto';
import type { Context } from '@domain-manager/server/infrastructure/context';
import { placeOrder } from '@domain-manager/server/modules/orders/place-order';
import { addCartItems } from '@domain-manager/server/modules/orders/write-cart';
import type { Fakes } from '../create-fakes';
import { seedPaymentProfile } from '../seed/seed-payment-profile';

const ORDERS = [
  { names: ['quillandember.com', 'quillandember.net', 'quillandember.io'], years: 2 },
  { names: ['saltmarshpress.org', 'fail-safe-press.com'], years: 1 },
  { names: ['café-lumière.com'], years: 1 },
];

/** Adds profiles and places orders, which the worker then fulfils. The user must have a contact. */
export async function seedDemoPayments(
  context: Context,
  fakes: Fakes,
  userId: string,
): Promise<void> {
  const expiryYear = context.clock.now().getUTCFullYear() + 4;
  const { id: paymentProfileId } = await seedPaymentProfile(context, fakes, userId, {
    label: 'Work',
    billingName: 'Alder Names LLC',
    behavior: 'delay_refund',
    expiryMonth: 8,
    expiryYear,
    isDefault: true,
  });
  for (const { names, years } of ORDERS) {
    const cart = await addCartItems(
      context,
      userId,
      names.map((name) => ({ name, kind: 'register', years })),
    );
    await placeOrder(context, {
      userId,
      paymentProfileId,
      idempotencyKey: randomUUID(),
      expectedTotalMinor: cart.totalMinor,
    });
  }
}
