import SearchX from 'lucide-react-native/icons/search-x';
import { Fragment, type ReactNode } from 'react';
import { DnsTab } from '@/features/dns/dns-tab';
import { ForwardingTab } from '@/features/dns/forwarding-tab';
import { SaleTab } from '@/features/listings/sale-tab';
import { QueryBoundary } from '@/query/query-boundary';
import { EmptyState } from '@/ui/empty-state';
import { Tabs } from '@/ui/tabs';
import { NameserversTab } from './nameservers-tab';
import { OverviewTab } from './overview-tab';
import type { DomainDetail } from './use-domain-detail';

export const DOMAIN_TABS = [
  { value: 'overview', label: 'Overview' },
  { value: 'nameservers', label: 'Nameservers' },
  { value: 'dns', label: 'DNS' },
  { value: 'forwarding', label: 'Forwarding' },
  { value: 'sale', label: 'Sale' },
] as const;

export type DomainTab = (typeof DOMAIN_TABS)[number]['value'];

interface DomainTabsProps {
  detail: DomainDetail;
  tab: DomainTab;
  onChangeTab: (tab: DomainTab) => void;
}

export function DomainTabs({ detail, tab, onChangeTab }: DomainTabsProps): ReactNode {
  const { query, isMissing } = detail;
  if (isMissing) {
    return (
      <EmptyState
        icon={SearchX}
        title="This name is not in your account"
        message="Check the spelling, and that you are signed in to the account that holds it."
      />
    );
  }
  return (
    <>
      <Tabs tabs={DOMAIN_TABS} value={tab} onChange={onChangeTab} />
      <QueryBoundary inset query={{ ...query, data: detail.row }}>
        {(row) => (
          <Fragment key={row.name}>
            {tab === 'overview' && (
              <OverviewTab row={row} domain={query.data} onOpenTab={onChangeTab} />
            )}
            {tab === 'nameservers' && <NameserversTab row={row} domain={query.data} />}
            {tab === 'dns' && <DnsTab domain={row} />}
            {tab === 'forwarding' && <ForwardingTab domain={row} />}
            {tab === 'sale' && <SaleTab domain={row} />}
          </Fragment>
        )}
      </QueryBoundary>
    </>
  );
}
