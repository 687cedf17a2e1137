import { formatMoney } from '@domain-manager/core/money/format-money';
import type { ReactNode } from 'react';
import { api } from '@/api/client';
import { usePlatform } from '@/platform/platform-context';
import { useApiMutation } from '@/query/use-api-mutation';
import { Button } from '@/ui/button';
import { FooterActions } from '@/ui/footer-actions';
import { AdaptiveRow } from '@/ui/layout';
import { useTheme } from '@/ui/theme';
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
  const { isDesktop } = useTheme();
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
    <FooterActions>
      <AdaptiveRow>
        <Button
          fill={!isDesktop}
          variant={lease.defaultsAt ? 'primary' : 'secondary'}
          label={`Pay ${formatMoney(nextAmountMinor, currency)} now`}
          requiresNetwork
          loading={pendingScope === 'next'}
          onPress={() => startPayment.mutate('next')}
        />
        {remainingMinor > nextAmountMinor && (
          <Button
            fill={!isDesktop}
            label={`Pay off ${formatMoney(remainingMinor, currency)}`}
            requiresNetwork
            loading={pendingScope === 'payoff'}
            onPress={() => startPayment.mutate('payoff')}
          />
        )}
      </AdaptiveRow>
    </FooterActions>
  );
}
