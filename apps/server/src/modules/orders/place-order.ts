import { DEFAULT_CURRENCY } from '@domain-manager/core/money/currency';
import { formatMoney } from '@domain-manager/core/money/format-money';
import { describeNames } from '@domain-manager/core/orders/describe-names';
import { calculateOrderTotal } from '@domain-manager/core/pricing/calculate-total';
import type { Context } from '../../infrastructure/context';
import type { Transaction } from '../../infrastructure/database/database';
import { createLimitError, ProblemError } from '../../infrastructure/http/problem';
import { getDefaultContact } from '../contacts/read-contacts';
import { getPaymentProfile } from '../payments/read-profiles';
import { resolveReturnUrl } from '../payments/return-urls';
import { beginCartChange, isPayable, listCartItems, type CartItem } from './cart-rows';
import { createOrder } from './create-order';
import type { Order } from './order-rows';
import { enforceCartLimits, requiresContact } from './read-cart';
import { refreshCartQuotes } from './write-cart';

interface OrderRequest {
  userId: string;
  idempotencyKey: string;
  paymentProfileId: string;
  expectedTotalMinor: number;
  /** The payer returns to `<returnUrl>/<order id>` after authenticating with the bank. */
  returnUrl?: string;
}

type PlacedOrder = Pick<Order, 'id' | 'status'>;

function findOrder(
  transaction: Transaction,
  { userId, idempotencyKey }: OrderRequest,
): Promise<PlacedOrder | undefined> {
  return transaction
    .selectFrom('orders')
    .select(['id', 'status'])
    .where('userId', '=', userId)
    .where('idempotencyKey', '=', idempotencyKey)
    .executeTakeFirst();
}

async function requireOrderableCart(
  context: Context,
  transaction: Transaction,
  request: OrderRequest,
  items: CartItem[],
): Promise<void> {
  await getPaymentProfile(transaction, request.userId, request.paymentProfileId);
  if (items.length === 0)
    throw new ProblemError(409, 'cart_empty', 'Your cart has nothing that can be ordered.');
  const totalMinor = calculateOrderTotal(items);
  if (totalMinor !== request.expectedTotalMinor) {
    const detail = `Your total is now ${formatMoney(totalMinor, DEFAULT_CURRENCY)}, because a price or a name's availability changed. Nothing was charged.`;
    throw new ProblemError(409, 'price_changed', detail, { totalMinor });
  }
  enforceCartLimits(context, items);
  const { minChargeMinor } = context.paymentGateway.limits;
  if (totalMinor < minChargeMinor) {
    throw createLimitError(
      `An order must total at least ${formatMoney(minChargeMinor, DEFAULT_CURRENCY)}.`,
    );
  }
  if (requiresContact(context, items) && !(await getDefaultContact(transaction, request.userId))) {
    throw new ProblemError(
      409,
      'contact_required',
      "Add the owner's contact details before you pay.",
    );
  }
}

/** Turns the cart into an order. A repeated `idempotencyKey` returns the first request's order. */
export async function placeOrder(context: Context, request: OrderRequest): Promise<PlacedOrder> {
  const {
    userId,
    idempotencyKey,
    paymentProfileId,
    returnUrl = `${context.configuration.appUrl}/orders`,
  } = request;
  await refreshCartQuotes(context, userId);

  // The system scope lets an item kind reserve another user's row, as a marketplace purchase does.
  return context.database.runAsSystem(async (transaction) => {
    await beginCartChange(transaction, userId);
    const existingOrder = await findOrder(transaction, request);
    if (existingOrder) return existingOrder;

    const items = (await listCartItems(transaction, userId)).filter(isPayable);
    await requireOrderableCart(context, transaction, request, items);
    const { orderId, skippedNames } = await createOrder(context, transaction, {
      userId,
      idempotencyKey,
      paymentProfileId,
      source: 'cart',
      items,
      createReturnUrl: (id) => resolveReturnUrl(context, `${returnUrl}/${id}`),
    });
    if (!orderId || skippedNames.length > 0) {
      const names = describeNames(skippedNames[0] ?? '', skippedNames.length);
      throw new ProblemError(
        409,
        'name_reserved',
        `Another order or change is in progress for ${names}. Nothing was charged. Try again in a moment.`,
        { names: skippedNames },
      );
    }
    await transaction
      .updateTable('cartItems')
      .set({ orderId })
      .where('userId', '=', userId)
      .where('orderId', 'is', null)
      .where('unavailableReason', 'is', null)
      .execute();
    return { id: orderId, status: 'pending' };
  });
}
