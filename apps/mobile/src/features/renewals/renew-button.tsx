import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { api } from '@/api/client';
import type { BulkSelection } from '@/features/bulk/open-bulk-update';
import { useAddToCart } from '@/features/cart/cart-queries';
import { useApiMutation } from '@/query/use-api-mutation';
import { Button, type ButtonProps } from '@/ui/button';

/** Adds a renewal, or a restore for a name in redemption, for each selected name, and opens the cart. */
export function RenewButton({
  selection,
  ...props
}: Omit<ButtonProps, 'onPress'> & { selection: BulkSelection }): ReactNode {
  const addToCart = useAddToCart();
  const renewSelection = useApiMutation({
    async mutationFn() {
      const { items } = await api.post('/v1/renewal-items', { body: { selection } });
      await addToCart.mutateAsync(items);
    },
    onSuccess: () => router.push('/cart'),
  });
  return (
    <Button
      {...props}
      requiresNetwork
      loading={renewSelection.isPending}
      onPress={() => renewSelection.mutate()}
    />
  );
}
