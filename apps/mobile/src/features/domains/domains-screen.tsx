import type { ReactNode } from 'react';
import { Screen } from '@/ui/screen';
import { NoDomains } from './no-domains';

export function DomainsScreen(): ReactNode {
  return (
    <Screen title="Domains" width="full">
      <NoDomains />
    </Screen>
  );
}
