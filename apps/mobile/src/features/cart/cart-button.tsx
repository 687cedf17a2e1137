import { router } from 'expo-router';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import type { ReactNode } from 'react';
import { IconButton } from '@/ui/icon-button';
import { useCartQuery } from './cart-queries';

/** A header action that shows the number of items and opens the cart. */
export function CartButton(): ReactNode {
  const itemCount = useCartQuery().data?.items.length;
  return (
    <IconButton
      icon={ShoppingCart}
      label="Cart"
      badgeCount={itemCount}
      onPress={() => router.push('/cart')}
    />
  );
}
