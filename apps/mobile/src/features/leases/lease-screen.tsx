import { formatMoney } from '@domain-manager/core/money/format-money';
import { isDelivered } from '@domain-manager/core/sales/sale-status';
import { router, useLocalSearchParams } from 'expo-router';
import Banknote from 'lucide-react-native/icons/banknote';
import Globe from 'lucide-react-native/icons/globe';
import type { ReactNode } from 'react';
import { QueryBoundary } from '@/query/query-boundary';
import { Badge } from '@/ui/badge';
import { Card } from '@/ui/card';
import { DomainName } from '@/ui/domain-name';
import { formatDate } from '@/ui/format-date';
import { KeyValueRow } from '@/ui/key-value-row';
import { Column, Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { ProgressBar } from '@/ui/progress-bar';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { LeaseNotice } from './lease-notices';
import { LeasePaymentButtons } from './lease-payment-buttons';
import { useLeaseQuery, type Lease } from './lease-queries';
import { describeLeaseProgress, LeaseStatusBadge } from './lease-status';

function LeaseDetails({ lease }: { lease: Lease }): ReactNode {
  const { priceMinor, paidMinor, currency, nextInstallment, defaultsAt } = lease;
  const isBuyer = lease.role === 'buyer';
  return (
    <>
      <LeaseNotice lease={lease} />
      <Card>
        <Text variant="heading">{describeLeaseProgress(lease)}</Text>
        <ProgressBar label="Paid so far" value={paidMinor} max={priceMinor} />
        <Column>
          <KeyValueRow label="Price in all" value={formatMoney(priceMinor, currency)} />
          <KeyValueRow label="Paid so far" value={formatMoney(paidMinor, currency)} />
          {nextInstallment && (
            <>
              <KeyValueRow label="Next payment" value={formatDate(nextInstallment.dueAt)} />
              <KeyValueRow
                emphasized
                label="Left to pay"
                value={formatMoney(priceMinor - paidMinor, currency)}
              />
            </>
          )}
        </Column>
      </Card>
      {!isBuyer && (
        <Card divided>
          <ListRow
            icon={Banknote}
            title="Sale and payouts"
            onPress={() => router.navigate(`/sales/${lease.id}`)}
          />
        </Card>
      )}
      {isBuyer && isDelivered(lease.status) && (
        <Card divided>
          <ListRow
            icon={Globe}
            title="Manage the domain"
            onPress={() => router.push(`/domains/${lease.name}`)}
          />
        </Card>
      )}
      <Section
        title="Schedule"
        description={
          isBuyer && nextInstallment
            ? 'We charge the card you last paid with. To change it, make the next payment now.'
            : undefined
        }
      >
        <Card divided>
          {lease.installments.map(({ number, dueAt, paidAt, amountMinor }) => (
            <ListRow
              key={number}
              title={formatDate(dueAt)}
              trailing={
                <Row gap={12}>
                  {paidAt && <Badge label="Paid" tone="success" />}
                  {defaultsAt && number === nextInstallment?.number && (
                    <Badge label="Overdue" tone="warning" />
                  )}
                  {!paidAt && !nextInstallment && <Badge label="Not owed" />}
                  <Text>{formatMoney(amountMinor, currency)}</Text>
                </Row>
              }
            />
          ))}
        </Card>
      </Section>
    </>
  );
}

export function LeaseScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useLeaseQuery(id);
  const lease = query.data;
  return (
    <Screen
      title="Lease"
      titleContent={
        lease && (
          <DomainName
            role="heading"
            aria-level={1}
            variant="heading"
            name={lease.name}
            showPunycode
          />
        )
      }
      backHref="/leases"
      actions={lease && <LeaseStatusBadge lease={lease} />}
      footer={
        lease?.role === 'buyer' &&
        lease.nextInstallment && (
          <LeasePaymentButtons lease={lease} nextAmountMinor={lease.nextInstallment.amountMinor} />
        )
      }
    >
      <QueryBoundary query={query}>{(data) => <LeaseDetails lease={data} />}</QueryBoundary>
    </Screen>
  );
}
