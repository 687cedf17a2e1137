import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { QueryBoundary } from '@/query/query-boundary';
import { EmptyState } from '@/ui/empty-state';
import { Tabs } from '@/ui/tabs';
import { NameserversTab } from './nameservers-tab';
import { OverviewTab } from './overview-tab';
import type { DomainDetail } from './use-domain-detail';

export const DOMAIN_TABS = [
  { value: 'overview', label: 'Overview' },
  { value: 'nameservers', label: 'Nameservers' },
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
        {(row) => {
          if (tab === 'overview')
            return <OverviewTab key={row.name} row={row} domain={query.data} />;
          return <NameserversTab key={row.name} row={row} domain={query.data} />;
        }}
      </QueryBoundary>
    </>
  );
}
