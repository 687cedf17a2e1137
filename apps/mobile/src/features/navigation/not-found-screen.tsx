import { router } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import type { ReactNode } from 'react';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Column } from '@/ui/layout';
import { Screen } from '@/ui/screen';

export function NotFoundScreen(): ReactNode {
  return (
    <Column fill role="main">
      <Screen title="Page not found" backHref="/domains">
        <EmptyState
          icon={Compass}
          title="There is nothing at this address"
          message="The link may be incomplete or out of date."
        >
          <Button
            variant="primary"
            label="Open Domains"
            onPress={() => router.dismissTo('/domains')}
          />
        </EmptyState>
      </Screen>
    </Column>
  );
}
