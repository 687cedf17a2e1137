import type { ReactNode } from 'react';
import { useAddToCart } from '@/features/cart/cart-queries';
import { Button } from '@/ui/button';

interface PayTransfersButtonProps {
  label: string;
  names: string[];
  /** Called when the names are in the cart. */
  onAdded: () => void;
}

export function PayTransfersButton({ label, names, onAdded }: PayTransfersButtonProps): ReactNode {
  const addToCart = useAddToCart();
  return (
    <Button
      variant="primary"
      label={label}
      requiresNetwork
      disabled={names.length === 0}
      loading={addToCart.isPending}
      onPress={() =>
        addToCart.mutate(
          names.map((name) => ({ name, kind: 'transfer' })),
          { onSuccess: onAdded },
        )
      }
    />
  );
}
