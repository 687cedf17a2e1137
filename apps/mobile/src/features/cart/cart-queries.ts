import type { CartItemKind } from '@domain-manager/core/orders/order-types';
import { useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import type { ApiResponse } from '@/api/api-response';
import { api } from '@/api/client';
import { useApiMutation } from '@/query/use-api-mutation';
import { useCartStore } from './cart-store';

export type Cart = ApiResponse<'get', '/v1/cart'>;
export type CartItem = Cart['items'][number];

export interface CartItemInput {
  name: string;
  kind: CartItemKind;
  /** Defaults to the shortest term. */
  years?: number;
}

/** Quoting 10,000 names at a registry takes longer than the default timeout. */
export function getQuoteTimeoutMs(itemCount: number): number {
  return 15_000 + itemCount * 20;
}

export function useCartQuery(): UseQueryResult<Cart> {
  return useQuery({
    queryKey: ['cart'],
    queryFn: ({ signal }) => api.get('/v1/cart', { signal }),
    meta: { persist: true },
  });
}

/** Fails only if every item is rejected. Otherwise the Cart screen lists the rejected items. */
export function useAddToCart(): UseMutationResult<
  ApiResponse<'post', '/v1/cart/items'>,
  Error,
  CartItemInput[]
> {
  return useApiMutation({
    mutationFn: (items: CartItemInput[]) =>
      api.post('/v1/cart/items', { body: { items }, timeoutMs: getQuoteTimeoutMs(items.length) }),
    invalidates: [['cart']],
    // A key left by a lost response would return that earlier order instead of ordering these items.
    onSuccess: ({ rejectedItems }) =>
      useCartStore.setState({ rejectedItems, idempotencyKey: null }),
  });
}

/** Takes the id of a cart item. */
export function useRemoveFromCart(): UseMutationResult<Cart, Error, string> {
  return useApiMutation({
    mutationFn: (id: string) => api.delete('/v1/cart/items/{id}', { params: { path: { id } } }),
    invalidates: [['cart']],
  });
}
