import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StepLabel } from '@/features/bulk/step-label';
import { PagedList } from '@/query/paged-list';
import { DomainName } from '@/ui/domain-name';
import { FooterActions } from '@/ui/footer-actions';
import { Column } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { DnsPlan } from '../dns-plan';
import { PayTransfersButton } from '../pay-transfers-button';
import { useTransfersQuery } from '../transfer-queries';
import { useTransferSummary } from '../use-transfer-summary';
import { ZoneFilesImport } from './zone-files-import';

export function DnsStep(): ReactNode {
  const query = useTransfersQuery({ status: 'awaiting_payment' });
  const names = useTransferSummary()?.unpaidNames ?? [];
  return (
    <Screen
      title="Website and e-mail"
      backHref="/transfers"
      scroll={false}
      actions={<StepLabel stepNumber={3} />}
      toolbar={
        <Column padding={16} gap={12}>
          <Notice
            title="Is a name in use?"
            message="Many registrars stop serving a name's DNS records once it leaves. Export its zone file there and import it here, and its website and e-mail keep working. Skip this for unused names, or if another company hosts the DNS."
          />
          {names.length > 1 && <ZoneFilesImport />}
        </Column>
      }
      footer={
        <FooterActions>
          <PayTransfersButton
            label="Go to cart"
            names={names}
            onAdded={() => router.replace('/cart')}
          />
        </FooterActions>
      }
    >
      <PagedList
        query={query}
        renderItem={(transfer) => (
          <ListRow
            bordered
            title={<DomainName name={transfer.domainName} />}
            subtitle={<DnsPlan key={transfer.id} transfer={transfer} />}
          />
        )}
      />
    </Screen>
  );
}
