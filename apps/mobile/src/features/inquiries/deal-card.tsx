import { formatAskingPrice } from '@domain-manager/core/listings/listing';
import { formatCount } from '@domain-manager/core/text/format-count';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { api } from '@/api/client';
import { usePlatform } from '@/platform/platform-context';
import { useApiMutation } from '@/query/use-api-mutation';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { formatDate } from '@/ui/format-date';
import { AdaptiveRow } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';
import { createStyles } from '@/ui/theme';
import { useCurrentTime } from '@/ui/use-current-time';
import type { InquiryThread } from './inquiry-queries';
import { ProceedsSummary } from './proceeds-summary';
import type { ProposalDraft } from './proposal-sheet';

/** In a narrower window, the checkout button's label would wrap if it included the price. */
const PRICE_LABEL_MIN_WIDTH = 375;

function describeOffer({ offerMinor, currency, listing }: InquiryThread): string {
  if (listing.priceMinor === null || listing.currency !== currency) return 'Latest offer';
  return `Latest offer, ${Math.round((100 * offerMinor) / listing.priceMinor)}% of asking`;
}

interface DealCardProps {
  thread: InquiryThread;
  onPropose: (draft: ProposalDraft) => void;
}

function describeDeadline(
  { checkoutLink, counterExpiresAt, checkoutLinkDays }: InquiryThread,
  now: number,
): string {
  if (checkoutLink) return `The checkout link expires on ${formatDate(checkoutLink.expiresAt)}.`;
  if (!counterExpiresAt)
    return `The checkout link expires after ${formatCount(checkoutLinkDays, 'day')}.`;
  return `Your counter ${Date.parse(counterExpiresAt) > now ? 'expires' : 'expired'} on ${formatDate(counterExpiresAt)}.`;
}

/** What the seller would receive, and the actions that lead to a sale. */
export function DealCard({ thread, onPropose }: DealCardProps): ReactNode {
  const styles = useStyles();
  const now = useCurrentTime(60_000);
  const { clipboard } = usePlatform();
  const { id, checkoutLink, offerMinor, saleId, saleRestriction } = thread;
  const checkoutLabel =
    useWindowDimensions().width < PRICE_LABEL_MIN_WIDTH
      ? 'Send checkout'
      : `Send checkout · ${formatAskingPrice(offerMinor, thread.currency)}`;
  const copyLink = useApiMutation({
    mutationFn: async () => {
      const { url } = await api.get('/v1/inquiries/{id}/checkout-links/open', {
        params: { path: { id } },
      });
      await clipboard.copyText(url);
    },
    successMessage: 'Link copied',
  });

  if (saleId) {
    return (
      <Notice
        tone="success"
        title="The buyer has paid"
        action={<Button label="View sale" onPress={() => router.push(`/sales/${saleId}`)} />}
      />
    );
  }
  if (saleRestriction) return <Notice message={saleRestriction} />;
  return (
    <Card style={styles.card}>
      <ProceedsSummary
        thread={thread}
        label={checkoutLink ? 'Waiting for payment' : describeOffer(thread)}
        priceMinor={checkoutLink?.amountMinor ?? offerMinor}
      />
      {checkoutLink ? (
        <AdaptiveRow>
          <Button
            fill
            label="Copy link"
            requiresNetwork
            loading={copyLink.isPending}
            onPress={() => copyLink.mutate()}
          />
          <Button
            fill
            label="Change price"
            requiresNetwork
            onPress={() => onPropose({ kind: 'checkout', amountMinor: checkoutLink.amountMinor })}
          />
        </AdaptiveRow>
      ) : (
        <AdaptiveRow>
          <Button
            label="Counter"
            requiresNetwork
            onPress={() => onPropose({ kind: 'counter', amountMinor: null })}
          />
          <Button
            fill
            variant="primary"
            label={checkoutLabel}
            requiresNetwork
            onPress={() => onPropose({ kind: 'checkout', amountMinor: offerMinor })}
          />
        </AdaptiveRow>
      )}
      <Text variant="caption" color="secondary" align="center">
        {describeDeadline(thread, now)}
      </Text>
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { padding: 12, gap: 10, backgroundColor: colors.canvas },
}));
