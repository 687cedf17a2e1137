import type { DomainRow } from '@domain-manager/core/domains/domain-row';
import { isPastStatus } from '@domain-manager/core/domains/domain-status';
import { toDisplayName } from '@domain-manager/core/names/display-name';
import { router, useLocalSearchParams } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import type { ReactNode } from 'react';
import { describeExpiry, getExpiryColor } from '@/features/domains/describe-domain';
import { DomainStatusBadge } from '@/features/domains/domain-status-badge';
import { Badge } from '@/ui/badge';
import { DomainName } from '@/ui/domain-name';
import { Column, Row } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { createStyles } from '@/ui/theme';
import { gutter } from '@/ui/tokens';
import { DomainMenu } from './domain-menu';
import { DOMAIN_TABS, DomainTabs } from './domain-tabs';
import { useDomainDetail } from './use-domain-detail';

/** The lock is not the user's to set before a name arrives or after it has left. */
function LockBadge({ row }: { row: DomainRow }): ReactNode {
  if (row.status === 'transfer_in' || isPastStatus(row.status)) return null;
  return row.locked ? (
    <Badge label="Locked" icon={Lock} />
  ) : (
    <Badge label="Unlocked" icon={LockOpen} tone="warning" />
  );
}

export function DomainDetailScreen(): ReactNode {
  const styles = useStyles();
  const { name, tab } = useLocalSearchParams<{ name: string; tab?: string }>();
  const detail = useDomainDetail(name);
  const { row } = detail;
  return (
    <Screen
      title={toDisplayName(name)}
      titleContent={<Text>Domains</Text>}
      backHref="/domains"
      scroll={false}
      actions={row && <DomainMenu name={row.name} />}
    >
      <Column gap={8} style={styles.header}>
        <DomainName
          role="heading"
          aria-level={1}
          variant="title"
          name={row?.name ?? name}
          showPunycode
          selectable
        />
        <Row wrap gap={6} style={styles.facts}>
          {row && (
            <>
              <DomainStatusBadge status={row.status} />
              <LockBadge row={row} />
              <Text variant="base" color={getExpiryColor(row) ?? 'secondary'}>
                {describeExpiry(row)}
              </Text>
            </>
          )}
        </Row>
      </Column>
      <DomainTabs
        detail={detail}
        tab={DOMAIN_TABS.find(({ value }) => value === tab)?.value ?? 'overview'}
        onChangeTab={(value) => router.setParams({ tab: value })}
      />
    </Screen>
  );
}

const useStyles = createStyles(({ isDesktop }) => ({
  header: { paddingHorizontal: gutter, paddingTop: isDesktop ? 24 : 0, paddingBottom: 6 },
  facts: { minHeight: 20 },
}));
