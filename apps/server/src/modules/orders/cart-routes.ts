import { CART_ITEM_KINDS } from '@domain-manager/core/orders/order-types';
import { MAX_TERM_YEARS } from '@domain-manager/core/pricing/get-year-range';
import { z } from 'zod';
import type { Context } from '../../infrastructure/context';
import type { Api } from '../../infrastructure/http/api';
import { createNotFoundError } from '../../infrastructure/http/problem';
import { idParamsSchema } from '../../infrastructure/http/route-schemas';
import { deleteCartItems, listCartItems } from './cart-rows';
import { cartSchema, formatCart, type Cart } from './read-cart';
import { addCartItems } from './write-cart';

const tags = ['Cart'];

/** Fits 10,000 items with names of the maximum length. */
const BODY_LIMIT_BYTES = 4 * 1024 * 1024;

const itemInputSchema = z.object({
  name: z.string().max(2000),
  kind: z.enum(CART_ITEM_KINDS),
  years: z.int().min(1).max(MAX_TERM_YEARS).optional().describe('Defaults to the shortest term'),
});

export function registerCartRoutes(api: Api, context: Context): void {
  function removeItems(userId: string, itemId?: string): Promise<Cart> {
    return context.database.runAsUser(userId, async (transaction) => {
      const deletedCount = await deleteCartItems(transaction, userId, itemId);
      if (itemId && deletedCount === 0) throw createNotFoundError('cart item');
      return formatCart(context, await listCartItems(transaction, userId));
    });
  }

  api.get(
    '/v1/cart',
    {
      config: { apiScopes: ['read', 'orders'] },
      schema: { summary: 'Get the cart', tags, response: { 200: cartSchema } },
    },
    async ({ userId }) =>
      formatCart(
        context,
        await context.database.runAsUser(userId, (transaction) =>
          listCartItems(transaction, userId),
        ),
      ),
  );

  api.post(
    '/v1/cart/items',
    {
      config: { apiScopes: ['orders'] },
      bodyLimit: BODY_LIMIT_BYTES,
      schema: {
        summary: 'Add names to the cart, or change their term',
        description:
          'A rejected item does not block the others. If all are rejected, the request fails.',
        tags,
        body: z.object({ items: z.array(itemInputSchema).min(1) }),
        response: {
          200: cartSchema.extend({
            rejectedItems: z.array(
              z.object({ name: z.string(), code: z.string(), message: z.string() }),
            ),
          }),
        },
      },
    },
    ({ userId, body }) => addCartItems(context, userId, body.items),
  );

  api.delete(
    '/v1/cart/items/:id',
    {
      config: { apiScopes: ['orders'] },
      schema: {
        summary: 'Remove an item',
        tags,
        params: idParamsSchema,
        response: { 200: cartSchema },
      },
    },
    ({ userId, params }) => removeItems(userId, params.id),
  );

  api.delete(
    '/v1/cart/items',
    {
      config: { apiScopes: ['orders'] },
      schema: { summary: 'Empty the cart', tags, response: { 200: cartSchema } },
    },
    ({ userId }) => removeItems(userId),
  );
}
