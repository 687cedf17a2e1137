import { toDisplayName } from '@domain-manager/core/names/display-name';
import { normalizeName } from '@domain-manager/core/names/normalize-name';
import { SUPPORTED_TLDS } from '@domain-manager/core/tlds/tld-codes';
import { subMinutes } from 'date-fns';
import { sql } from 'kysely';
import type { Context } from '../../infrastructure/context';
import type { Transaction } from '../../infrastructure/database/database';
import { convertRefusalToProblem } from '../domains/refusal-problems';
import { beginCartChange, listCartItems, selectCartItems, type CartItem } from './cart-rows';
import { quoteItems, type CartItemInput, type QuotedItem, type RejectedItem } from './quote-items';
import { enforceCartLimits, enforceCartItemLimit, formatCart, type Cart } from './read-cart';

// Checking a name costs as many registry commands as registering it, so a large cart keeps its
// recent registration quotes. The registry still refuses any price above the amount paid.
const LARGE_CART_ITEM_COUNT = 50;
const QUOTE_LIFETIME_MINUTES = 10;

function listStaleItems(transaction: Transaction, userId: string, now: Date): Promise<CartItem[]> {
  const cartItems = selectCartItems(transaction, userId);
  return cartItems
    .selectAll()
    .where('unavailableReason', 'is', null)
    .where(({ or, eb, fn }) =>
      or([
        eb(cartItems.select(fn.countAll<number>().as('itemCount')), '<', LARGE_CART_ITEM_COUNT),
        eb('kind', '<>', 'register'),
        eb('quotedAt', '<', subMinutes(now, QUOTE_LIFETIME_MINUTES)),
      ]),
    )
    .orderBy('sequenceNumber')
    .execute();
}

async function upsertCartItems(
  context: Context,
  transaction: Transaction,
  userId: string,
  items: QuotedItem[],
): Promise<void> {
  await sql`
    INSERT INTO cart_items (user_id, quoted_at, name, kind, years, min_years, max_years,
      price_minor, surcharge_minor, renew_price_minor, premium, data)
    SELECT ${userId}, ${context.clock.now()}, item.*
    FROM json_to_recordset(${JSON.stringify(items)}) AS item(name text, kind text, years integer,
      "minYears" integer, "maxYears" integer, "priceMinor" bigint, "surchargeMinor" bigint,
      "renewPriceMinor" bigint, premium boolean, data jsonb)
    ON CONFLICT (user_id, name) DO UPDATE SET
      kind = excluded.kind, years = excluded.years, min_years = excluded.min_years,
      max_years = excluded.max_years, price_minor = excluded.price_minor,
      surcharge_minor = excluded.surcharge_minor, renew_price_minor = excluded.renew_price_minor,
      premium = excluded.premium, data = excluded.data, quoted_at = excluded.quoted_at,
      unavailable_reason = NULL, order_id = NULL
  `.execute(transaction);
}

/**
 * Adds the items, replacing any that have the same name. A rejected item does not block the others;
 * if every item is rejected, the first rejection is thrown.
 */
export async function addCartItems(
  context: Context,
  userId: string,
  inputs: CartItemInput[],
): Promise<Cart & { rejectedItems: RejectedItem[] }> {
  enforceCartItemLimit(inputs.length);
  const validItems = new Map<string, CartItemInput>();
  const invalidItems: RejectedItem[] = [];
  for (const input of inputs) {
    const result = normalizeName(input.name, SUPPORTED_TLDS);
    if (result.ok) validItems.set(result.name, { ...input, name: result.name });
    else
      invalidItems.push({ name: input.name, code: 'validation_failed', message: result.message });
  }
  const quotes = await quoteItems(context, userId, [...validItems.values()]);
  const rejectedItems = [...invalidItems, ...quotes.rejectedItems];
  if (rejectedItems[0] && quotes.quotedItems.length === 0) {
    const { name, code, message } = rejectedItems[0];
    throw convertRefusalToProblem(
      { code, message: `${toDisplayName(name)}: ${message}` },
      { rejectedItems },
    );
  }

  return context.database.runAsUser(userId, async (transaction) => {
    await beginCartChange(transaction, userId);
    await upsertCartItems(context, transaction, userId, quotes.quotedItems);
    const items = await listCartItems(transaction, userId);
    enforceCartLimits(context, items);
    return { ...formatCart(context, items), rejectedItems };
  });
}

/** Stores current prices, and marks the items that can no longer be ordered. */
export async function refreshCartQuotes(context: Context, userId: string): Promise<void> {
  const staleItems = await context.database.runAsUser(userId, (transaction) =>
    listStaleItems(transaction, userId, context.clock.now()),
  );
  if (staleItems.length === 0) return;
  const { quotedItems, rejectedItems } = await quoteItems(context, userId, staleItems);
  // An unanswered check keeps the earlier quote, so that a registry outage does not empty the cart.
  const unavailableItems = rejectedItems.filter(({ code }) => code !== 'availability_unknown');
  const quoteTimes = new Map(staleItems.map((item) => [item.id, item.quotedAt.getTime()]));

  await context.database.runAsUser(userId, async (transaction) => {
    await beginCartChange(transaction, userId);
    // An item that was changed, removed or ordered while it was being quoted keeps that change.
    const unchangedNames = new Set(
      (await listCartItems(transaction, userId))
        .filter((item) => quoteTimes.get(item.id) === item.quotedAt.getTime())
        .map((item) => item.name),
    );
    const isUnchanged = ({ name }: { name: string }): boolean => unchangedNames.has(name);
    await upsertCartItems(context, transaction, userId, quotedItems.filter(isUnchanged));
    await sql`
      UPDATE cart_items SET unavailable_reason = item.message
      FROM json_to_recordset(${JSON.stringify(unavailableItems.filter(isUnchanged))}) AS item(name text, message text)
      WHERE user_id = ${userId} AND cart_items.name = item.name
    `.execute(transaction);
  });
}
