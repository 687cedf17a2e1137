import { formatCount } from '@domain-manager/core/text/format-count';
import { router } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import { useState, type ReactNode } from 'react';
import { useContactsQuery } from '@/features/contacts/contact-queries';
import { RegistrantSection } from '@/features/contacts/registrant-section';
import { PaymentProfilePicker } from '@/features/payment-profiles/payment-profile-picker';
import {
  usePaymentProfilesQuery,
  type PaymentProfile,
} from '@/features/payment-profiles/payment-profile-queries';
import { useAddCardFlow } from '@/features/payment-profiles/use-add-card-flow';
import { QueryBoundary } from '@/query/query-boundary';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { FooterActions } from '@/ui/footer-actions';
import { Screen } from '@/ui/screen';
import { CartItemList } from './cart-item-list';
import { useCartQuery } from './cart-queries';
import { useCartStore } from './cart-store';
import { CartSummary } from './cart-summary';
import { EmptyCartButton } from './empty-cart-button';
import { PayControls } from './pay-controls';
import { RejectedItemsNotice } from './rejected-items-notice';

function selectProfile({ id }: Pick<PaymentProfile, 'id'>): void {
  useCartStore.setState({ selectedProfileId: id });
}

export function CartScreen(): ReactNode {
  const cartQuery = useCartQuery();
  const profiles = usePaymentProfilesQuery().data;
  const contacts = useContactsQuery().data;
  const selectedProfileId = useCartStore((state) => state.selectedProfileId);
  const [isAddingContact, setIsAddingContact] = useState(false);
  const addCardFlow = useAddCardFlow('/cart', selectProfile);
  const profile =
    profiles?.find(({ id }) => id === selectedProfileId) ??
    profiles?.find(({ cardExpiryState }) => cardExpiryState !== 'expired');
  const itemCount = cartQuery.data?.items.length ?? 0;

  function renderFooter(): ReactNode {
    if (!cartQuery.data || itemCount === 0 || !profiles) return null;
    if (!profile)
      return (
        <FooterActions>
          <Button
            variant="primary"
            label="Continue to add a card"
            requiresNetwork
            onPress={addCardFlow.openSheet}
          />
        </FooterActions>
      );
    if (cartQuery.data.requiresContact && contacts?.length === 0) {
      return (
        <FooterActions>
          <Button
            variant="primary"
            label="Continue to owner details"
            requiresNetwork
            onPress={() => setIsAddingContact(true)}
          />
        </FooterActions>
      );
    }
    return <PayControls cart={cartQuery.data} profile={profile} />;
  }

  return (
    <Screen
      title="Cart"
      subtitle={itemCount > 0 ? formatCount(itemCount, 'name') : undefined}
      backHref="/search"
      actions={itemCount > 1 && <EmptyCartButton itemCount={itemCount} />}
      footer={renderFooter()}
    >
      <RejectedItemsNotice />
      <QueryBoundary query={cartQuery}>
        {(cart) =>
          cart.items.length === 0 ? (
            <EmptyState
              icon={ShoppingCart}
              title="Your cart is empty"
              message="Find a name you like and add it here."
            >
              <Button
                variant="primary"
                icon={Search}
                label="Search a name"
                onPress={() => router.dismissTo('/search')}
              />
              <Button label="See your orders" onPress={() => router.push('/orders')} />
            </EmptyState>
          ) : (
            <>
              <CartItemList cart={cart} />
              <PaymentProfilePicker
                selectedId={profile?.id}
                onSelect={(id) => selectProfile({ id })}
                onAddCard={addCardFlow.openSheet}
              />
              {cart.requiresContact && (
                <RegistrantSection
                  billingName={profile?.billingName}
                  billingAddress={profile?.billingAddress}
                  isAdding={isAddingContact}
                  onAddingChange={setIsAddingContact}
                />
              )}
              <CartSummary cart={cart} />
            </>
          )
        }
      </QueryBoundary>
      {addCardFlow.sheet}
    </Screen>
  );
}
