import { formatCount } from '@domain-manager/core/text/format-count';
import { useState, type ReactNode } from 'react';
import { api } from '@/api/client';
import { useApiMutation } from '@/query/use-api-mutation';
import { Button } from '@/ui/button';
import { ConfirmDialog } from '@/ui/confirm-dialog';

export function EmptyCartButton({ itemCount }: { itemCount: number }): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  const emptyCart = useApiMutation({
    mutationFn: () => api.delete('/v1/cart/items'),
    invalidates: [['cart']],
    onSuccess: () => setIsConfirming(false),
  });
  return (
    <>
      <Button
        variant="link"
        label="Remove all"
        requiresNetwork
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={`Remove ${formatCount(itemCount, 'name')} from your cart?`}
          confirmLabel="Empty cart"
          destructive
          loading={emptyCart.isPending}
          onConfirm={() => emptyCart.mutate()}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
