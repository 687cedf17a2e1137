import { formatCount } from '@domain-manager/core/text/format-count';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/ui/button';
import { Screen } from '@/ui/screen';
import { Tabs } from '@/ui/tabs';
import { PayTransfersButton } from './pay-transfers-button';
import { PushList } from './pushes/push-list';
import { TransferList } from './transfer-list';
import { useTransferSummary } from './use-transfer-summary';

export function TransfersScreen(): ReactNode {
  const tab =
    useLocalSearchParams<{ tab?: string }>().tab === 'accounts' ? 'accounts' : 'registrars';
  const { unpaidNames = [], receivedPushCount = 0 } = useTransferSummary() ?? {};
  return (
    <Screen
      title="Transfers"
      backHref="/account"
      scroll={false}
      actions={
        <Button
          variant="link"
          label="Transfer in"
          requiresNetwork
          onPress={() => router.push('/transfer-in')}
        />
      }
      toolbar={
        <Tabs
          value={tab}
          onChange={(value) => router.setParams({ tab: value })}
          tabs={[
            { value: 'registrars', label: 'Between registrars' },
            {
              value: 'accounts',
              label:
                receivedPushCount > 0
                  ? `Between accounts (${receivedPushCount})`
                  : 'Between accounts',
            },
          ]}
        />
      }
      footer={
        tab === 'registrars' &&
        unpaidNames.length > 0 && (
          <PayTransfersButton
            label={`Pay for ${formatCount(unpaidNames.length, 'transfer')}`}
            names={unpaidNames}
            onAdded={() => router.push('/cart')}
          />
        )
      }
    >
      {tab === 'registrars' ? <TransferList /> : <PushList />}
    </Screen>
  );
}
