import { formatMoney } from '@domain-manager/core/money/format-money';
import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { hasErrorCode } from '@/api/api-error';
import { api } from '@/api/client';
import type { PaymentProfile } from '@/features/payment-profiles/payment-profile-queries';
import { usePlatform } from '@/platform/platform-context';
import { getErrorMessage } from '@/query/get-error-message';
import { useApiMutation } from '@/query/use-api-mutation';
import { Button } from '@/ui/button';
import { FooterActions } from '@/ui/footer-actions';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';
import { getQuoteTimeoutMs, type Cart } from './cart-queries';
import { getIdempotencyKey, resetCartStore, useCartStore } from './cart-store';

export function PayControls({ cart, profile }: { cart: Cart; profile: PaymentProfile }): ReactNode {
  const { browser } = usePlatform();
  const queryClient = useQueryClient();
  const isRepricing = useCartStore((state) => Object.values(state.draftYears).some(Boolean));
  const placeOrder = useApiMutation({
    mutationFn: () =>
      api.post('/v1/orders', {
        params: { header: { 'idempotency-key': getIdempotencyKey() } },
        body: {
          paymentProfileId: profile.id,
          expectedTotalMinor: cart.totalMinor,
          returnUrl: browser.createReturnUrl('/orders'),
        },
        timeoutMs: getQuoteTimeoutMs(cart.items.length),
      }),
    invalidates: [['cart'], ['orders']],
    onSuccess({ id }) {
      resetCartStore();
      router.replace(`/orders/${id}`);
    },
  });
  const registersOnly = cart.items.every((item) => item.kind === 'register');

  function submitOrder(): void {
    // The notice below shows the error, and the refetch shows any changed price.
    placeOrder.mutateAsync().catch(() => queryClient.invalidateQueries({ queryKey: ['cart'] }));
  }

  return (
    <>
      {placeOrder.error && (
        <Notice
          tone={hasErrorCode(placeOrder.error, 'price_changed') ? 'warning' : 'danger'}
          message={getErrorMessage(placeOrder.error)}
        />
      )}
      <FooterActions>
        {!placeOrder.error && (
          <Text variant="caption" color="secondary" align="center">
            Any name that cannot be {registersOnly ? 'registered' : 'delivered'} is refunded.
          </Text>
        )}
        <Button
          variant="primary"
          label={`Pay ${formatMoney(cart.totalMinor, cart.currency)} with ${profile.label}`}
          requiresNetwork
          disabled={isRepricing || cart.totalMinor === 0}
          loading={placeOrder.isPending}
          onPress={submitOrder}
        />
      </FooterActions>
    </>
  );
}
