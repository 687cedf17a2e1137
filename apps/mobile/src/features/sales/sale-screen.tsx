import { DEFAULT_CURRENCY } from '@domain-manager/core/money/currency';
import { formatMoney } from '@domain-manager/core/money/format-money';
import { formatNetProceeds } from '@domain-manager/core/sales/format-net-proceeds';
import { isDelivered, type SaleStatus } from '@domain-manager/core/sales/sale-status';
import { router, useLocalSearchParams } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Inbox from 'lucide-react-native/icons/inbox';
import type { ReactNode } from 'react';
import { LeasedSaleNotice } from '@/features/leases/lease-notices';
import { QueryBoundary } from '@/query/query-boundary';
import { Card } from '@/ui/card';
import { DomainName } from '@/ui/domain-name';
import { formatDate } from '@/ui/format-date';
import { KeyValueRow } from '@/ui/key-value-row';
import { Column, Divider } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { describePayoutDate } from './describe-payout-date';
import { RefundRequestNotice } from './refund-request-notice';
import { useSaleQuery, type SaleDetail } from './sale-queries';
import { PayoutStatusBadge, SaleStatusBadge } from './status-badges';
import { TransferDeliveryNotice } from './transfer-delivery-notice';

const STATUS_MESSAGES: Partial<Record<SaleStatus, string>> = {
  refunded: 'The buyer was refunded, and the name went back to you if the buyer still had it.',
  charged_back: "The buyer's bank reversed a payment, so its payout is reversed too.",
  defaulted: 'The buyer stopped paying. The name went back to you, and you keep what was paid.',
  terminated: 'The registry removed the name, so the lease ended and nothing more is owed.',
};

function SaleDetails({ sale }: { sale: SaleDetail }): ReactNode {
  const { id, status, priceMinor, feeMinor, currency, claimedAt, payouts, transferPriceMinor } =
    sale;
  const statusMessage = STATUS_MESSAGES[status];
  return (
    <>
      {sale.disputed && (
        <Notice
          tone="danger"
          title="The buyer disputed a payment"
          message="The name and your payout are frozen until their bank decides."
        />
      )}
      {sale.deliveryDueAt && !sale.deliveredAt ? (
        <TransferDeliveryNotice sale={sale} dueAt={sale.deliveryDueAt} />
      ) : (
        statusMessage && <Notice message={statusMessage} />
      )}
      {status === 'leasing' && <LeasedSaleNotice name={sale.name} />}
      {sale.refundRequestedAt && isDelivered(status) && !sale.disputed && (
        <RefundRequestNotice saleId={id} />
      )}
      <Card>
        <Column>
          <KeyValueRow label="Date" value={formatDate(sale.createdAt)} />
          <KeyValueRow label="Buyer" value={sale.buyerEmail} />
          {isDelivered(status) && (
            <KeyValueRow
              label="Claimed by the buyer"
              value={claimedAt ? formatDate(claimedAt) : 'Not yet'}
            />
          )}
          <KeyValueRow label="Price" value={formatMoney(priceMinor, currency)} />
          {!statusMessage && (
            <KeyValueRow label="Fee" value={`−${formatMoney(feeMinor, currency)}`} />
          )}
          {transferPriceMinor !== null && !statusMessage && (
            <KeyValueRow
              label="Transfer in, paid by you"
              value={`−${formatMoney(transferPriceMinor, DEFAULT_CURRENCY)}`}
            />
          )}
        </Column>
        {!statusMessage && (
          <>
            <Divider />
            <KeyValueRow
              emphasized
              label={
                sale.deliveryDueAt && !sale.deliveredAt ? 'Net before the transfer' : 'Net proceeds'
              }
              value={formatNetProceeds(priceMinor - feeMinor, currency, transferPriceMinor)}
            />
          </>
        )}
      </Card>
      <Card divided>
        <ListRow
          icon={Inbox}
          title="Conversation with the buyer"
          onPress={() => router.navigate(`/inquiries/${sale.inquiryId}`)}
        />
        {sale.leaseMonthCount !== null && (
          <ListRow
            icon={CalendarClock}
            title={`Lease of ${sale.leaseMonthCount} months`}
            onPress={() => router.navigate(`/leases/${id}`)}
          />
        )}
      </Card>
      {payouts.length > 0 && (
        <Section title="Payouts">
          <Card divided>
            {payouts.map((payout) => (
              <ListRow
                key={payout.id}
                title={formatMoney(payout.amountMinor, currency)}
                subtitle={describePayoutDate(payout)}
                trailing={<PayoutStatusBadge status={payout.status} />}
              />
            ))}
          </Card>
        </Section>
      )}
    </>
  );
}

export function SaleScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useSaleQuery(id);
  return (
    <Screen
      title="Sale"
      titleContent={
        query.data && (
          <DomainName role="heading" aria-level={1} variant="heading" name={query.data.name} />
        )
      }
      backHref="/sales"
      actions={query.data && <SaleStatusBadge sale={query.data} />}
    >
      <QueryBoundary query={query}>{(sale) => <SaleDetails sale={sale} />}</QueryBoundary>
    </Screen>
  );
}
