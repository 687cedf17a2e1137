import { isPastStatus } from '@domain-manager/core/domains/domain-status';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { AuthCodeRow } from '@/features/auth-codes/auth-code-row';
import { CostsSection } from '@/features/costs/costs-section';
import { ServicesSection } from '@/features/dns/services-section';
import { TrackingSection } from '@/features/external-domains/tracking-section';
import { SaleSummarySection } from '@/features/listings/sale-summary-section';
import { isRegisteredHere } from '@/features/renewals/renewal-queries';
import { OwnershipSection } from '@/features/transfers/ownership-section';
import { SCROLLER_TAB_INDEX } from '@/ui/focus-management';
import { Divider } from '@/ui/layout';
import { Section } from '@/ui/section';
import { gutter } from '@/ui/tokens';
import { DomainNotice } from './domain-notice';
import { HistorySection } from './history-section';
import { OrganiseSection } from './organise-section';
import { RegistrationSection } from './registration-section';
import { SettingSwitchRow } from './setting-switch-row';
import type { DomainViewProps } from './use-domain-detail';

export function OverviewTab({
  row,
  domain,
  onOpenTab,
}: DomainViewProps & { onOpenTab: (tab: 'dns' | 'forwarding' | 'sale') => void }): ReactNode {
  return (
    <ScrollView
      tabIndex={SCROLLER_TAB_INDEX}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <DomainNotice row={row} domain={domain} />
      {!isPastStatus(row.status) && (
        <>
          <RegistrationSection row={row} domain={domain} />
          <Divider />
          {row.registrar === null ? (
            <ServicesSection row={row} onOpenTab={onOpenTab} />
          ) : (
            <TrackingSection name={row.name} />
          )}
          <Divider />
          <Section title="Security" gap={0}>
            <SettingSwitchRow row={row} domain={domain} field="locked" />
            {isRegisteredHere(row) && <AuthCodeRow domain={row} />}
          </Section>
          <Divider />
          {domain && isRegisteredHere(row) && (
            <>
              <OwnershipSection domain={domain} />
              <Divider />
            </>
          )}
          <OrganiseSection row={row} domain={domain} />
          <Divider />
          <SaleSummarySection domain={row} onOpenSaleTab={() => onOpenTab('sale')} />
          <Divider />
        </>
      )}
      <CostsSection row={row} />
      <Divider />
      <HistorySection name={row.name} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { padding: gutter, gap: 16 } });
