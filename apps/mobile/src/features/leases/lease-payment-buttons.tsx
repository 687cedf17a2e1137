import { formatMoney } from '@domain-manager/core/money/format-money';
import type { ReactNode } from 'react';
import { api } from '@/api/client';
import { usePlatform } from '@/platform/platform-context';
import { useApiMutation } from '@/query/use-api-mutation';
import { Button } from '@/ui/button';
import { AdaptiveRow } from '@/ui/layout';
import type { Lease } from './lease-queries';

interface LeasePaymentButtonsProps {
  lease: Lease;
  nextAmountMinor: number;
}

export function LeasePaymentButtons({
  lease,
  nextAmountMinor,
}: LeasePaymentButtonsProps): ReactNode {
  const { browser } = usePlatform();
  const { id, currency } = lease;
  const remainingMinor = lease.priceMinor - lease.paidMinor;
  const startPayment = useApiMutation({
    async mutationFn(scope: 'next' | 'payoff') {
      const returnUrl = browser.createReturnUrl(`/leases/${id}`);
      const { url } = await api.post('/v1/leases/{id}/payments', {
        params: { path: { id } },
        body: { scope, returnUrl },
      });
      await browser.openHostedPage(url, returnUrl);
    },
    invalidates: [['sales']],
  });
  const pendingScope = startPayment.isPending && startPayment.variables;

  return (
    <AdaptiveRow>
      <Button
        fill
        variant={lease.defaultsAt ? 'primary' : 'secondary'}
        label={`Pay ${formatMoney(nextAmountMinor, currency)} now`}
        requiresNetwork
        loading={pendingScope === 'next'}
        onPress={() => startPayment.mutate('next')}
      />
      {remainingMinor > nextAmountMinor && (
        <Button
          fill
          label={`Pay off ${formatMoney(remainingMinor, currency)}`}
          requiresNetwork
          loading={pendingScope === 'payoff'}
          onPress={() => startPayment.mutate('payoff')}
        />
      )}
    </AdaptiveRow>
  );
}
