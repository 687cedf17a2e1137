import { router } from 'expo-router';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactNode } from 'react';
import { QueryBoundary } from '@/query/query-boundary';
import { Card } from '@/ui/card';
import { formatDate, formatTime } from '@/ui/format-date';
import { ListRow } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { AccountDataSection } from './account-data-section';
import { CredentialsSection } from './credentials-section';
import { ProtectionSection } from './protection-section';
import { useSecurityQuery } from './security-queries';
import { VerifyEmailNotice } from './verify-email-notice';

export function SecurityScreen(): ReactNode {
  const query = useSecurityQuery();
  return (
    <Screen title="Security" backHref="/account">
      <QueryBoundary query={query}>
        {(security) => (
          <>
            {security.transferHoldUntil !== null && (
              <Notice
                tone="warning"
                title={`Names can't leave until ${formatDate(security.transferHoldUntil)}, ${formatTime(security.transferHoldUntil)}`}
                message="Your password was reset or a recovery code was used. Transfers out and sales wait, in case that wasn't you."
              />
            )}
            <VerifyEmailNotice />
            <ProtectionSection security={security} />
            <CredentialsSection security={security} />
            <Section title="Activity">
              <Card divided>
                <ListRow
                  icon={MonitorSmartphone}
                  title="Devices"
                  subtitle="See and remove where you're signed in"
                  onPress={() => router.push('/security/devices')}
                />
                <ListRow
                  icon={ScrollText}
                  title="Security log"
                  subtitle="Sign-ins, unlocks and changed settings"
                  onPress={() => router.push('/security/log')}
                />
              </Card>
            </Section>
            <AccountDataSection />
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}
