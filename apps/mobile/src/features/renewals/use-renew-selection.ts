import type { UseMutationResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import { api } from '@/api/client';
import type { BulkSelection } from '@/features/bulk/open-bulk-update';
import { useAddToCart } from '@/features/cart/cart-queries';
import { useApiMutation } from '@/query/use-api-mutation';

/** Adds a renewal, or a restore for a name in redemption, for each selected name, and opens the cart. */
export function useRenewSelection(selection: BulkSelection): UseMutationResult<void, Error, void> {
  const addToCart = useAddToCart();
  return useApiMutation({
    async mutationFn() {
      const { items } = await api.post('/v1/renewal-items', { body: { selection } });
      const itemsByName = new Map(items.map((item) => [item.name, item]));
      // A pasted name outside the account is sent too, so that the cart reports it.
      await addToCart.mutateAsync(
        'names' in selection
          ? selection.names.map((name) => itemsByName.get(name) ?? { name, kind: 'renew' })
          : items,
      );
    },
    onSuccess: () => router.push('/cart'),
  });
}
