import { router } from 'expo-router';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';
import { signOut, useSession } from '@/api/session';
import { CountBadge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { ListRow } from '@/ui/list-row';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { ACCOUNT_SECTIONS } from './destinations';
import { useUnreadCounts } from './use-unread-counts';

export function AccountScreen(): ReactNode {
  const email = useSession((session) => session.user?.email);
  const unreadCounts = useUnreadCounts();
  return (
    <Screen title="Account" subtitle={email}>
      {ACCOUNT_SECTIONS.map(({ title, destinations }) => (
        <Section key={title} title={title}>
          <Card divided>
            {destinations.map(({ href, label, icon }) => (
              <ListRow
                key={href}
                title={label}
                icon={icon}
                trailing={<CountBadge count={unreadCounts[href] ?? 0} />}
                onPress={() => router.push(href)}
              />
            ))}
          </Card>
        </Section>
      ))}
      <Button label="Sign out" icon={LogOut} onPress={signOut} />
    </Screen>
  );
}
