import { router } from 'expo-router';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';
import { signOut, useSession } from '@/api/session';
import { CountBadge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { ButtonRow } from '@/ui/button-row';
import { Card } from '@/ui/card';
import { ListRow } from '@/ui/list-row';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { ACCOUNT_SECTIONS } from './destinations';
import { useUnreadCounts } from './use-unread-counts';

const DESCRIPTIONS: Partial<Record<string, string>> = {
  '/orders': 'Receipts and refunds',
  '/payment-profiles': 'Your cards and billing details',
  '/contacts': 'Who your names are registered to',
  '/security': 'Password, e-mail and sign-in protection',
  '/transfers': 'Names moving in or out',
  '/import': 'Keep track of names held elsewhere',
  '/calendar-feed': 'Expiry dates in your own calendar',
  '/insights': 'What your names cost and earn',
  '/marketplace': 'Names that other owners are selling',
  '/watch-list': 'Hear when a taken name becomes free',
  '/leases': 'Names paid for month by month',
  '/bulk-jobs': 'Changes to many names, with undo',
  '/api-tokens': 'Access for your own scripts',
};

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
                subtitle={DESCRIPTIONS[href]}
                icon={icon}
                trailing={<CountBadge count={unreadCounts[href] ?? 0} />}
                onPress={() => router.push(href)}
              />
            ))}
          </Card>
        </Section>
      ))}
      <ButtonRow>
        <Button label="Sign out" icon={LogOut} onPress={signOut} />
      </ButtonRow>
    </Screen>
  );
}
