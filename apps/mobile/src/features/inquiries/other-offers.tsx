import { formatAskingPrice } from '@domain-manager/core/listings/listing';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Card } from '@/ui/card';
import { formatDate } from '@/ui/format-date';
import { ListRow } from '@/ui/list-row';
import type { InquiryThread } from './inquiry-queries';
import { InquiryStatusBadge } from './inquiry-status-badge';

interface OtherOffersProps {
  offers: InquiryThread['otherOffers'];
  onOpen?: () => void;
}

export function OtherOffers({ offers, onOpen }: OtherOffersProps): ReactNode {
  return (
    <Card divided>
      {offers.map(({ id, offerMinor, currency, createdAt, buyerEmail, status }) => (
        <ListRow
          key={id}
          title={`${formatAskingPrice(offerMinor, currency)} · ${formatDate(createdAt)}`}
          subtitle={buyerEmail}
          trailing={<InquiryStatusBadge status={status} />}
          onPress={() => {
            onOpen?.();
            router.push(`/inquiries/${id}`);
          }}
        />
      ))}
    </Card>
  );
}
