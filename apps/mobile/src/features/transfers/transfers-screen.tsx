import { formatCount } from '@domain-manager/core/text/format-count';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { SelectButton } from '@/features/item-actions/item-action-bar';
import { useItemSelection } from '@/features/item-actions/use-item-selection';
import { Button } from '@/ui/button';
import { Chip, ChipBar } from '@/ui/chip';
import { FooterActions } from '@/ui/footer-actions';
import { Row } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { Tabs } from '@/ui/tabs';
import { Toolbar } from '@/ui/toolbar';
import { PayTransfersButton } from './pay-transfers-button';
import { PushList } from './pushes/push-list';
import { TransferActionBar } from './transfer-action-bar';
import { TransferList } from './transfer-list';
import { useTransfersQuery, type TransferFilter } from './transfer-queries';
import { useTransferSummary } from './use-transfer-summary';

const NO_FILTER: TransferFilter = {};

const FILTERS: { label: string; filter: TransferFilter }[] = [
  { label: 'All', filter: NO_FILTER },
  { label: 'Needs your answer', filter: { direction: 'out', status: 'pending_approval' } },
  { label: 'Not paid', filter: { status: 'awaiting_payment' } },
  { label: 'Pending approval', filter: { direction: 'in', status: 'pending_approval' } },
  { label: 'Rejected', filter: { status: 'rejected' } },
  { label: 'Cancelled', filter: { status: 'cancelled' } },
  { label: 'Completed', filter: { status: 'completed' } },
];

/** A shorter list fits on one screen and needs no filter. */
const MIN_FILTERED_COUNT = 6;

export function TransfersScreen(): ReactNode {
  const tab =
    useLocalSearchParams<{ tab?: string }>().tab === 'accounts' ? 'accounts' : 'registrars';
  const [filter, setFilter] = useState(NO_FILTER);
  const query = useTransfersQuery(filter);
  const selection = useItemSelection({
    loadedItems: query.data?.items,
    filterKey: JSON.stringify([tab, filter]),
  });
  const totalCount = tab === 'registrars' ? (query.data?.totalCount ?? 0) : 0;
  const isFiltered = tab === 'registrars' && filter !== NO_FILTER;
  const { unpaidNames = [], receivedPushCount = 0 } = useTransferSummary() ?? {};
  return (
    <Screen
      title="Transfers"
      backHref="/account"
      scroll={false}
      actions={
        <Row gap={16}>
          {(totalCount > 1 || selection.isActive) && <SelectButton selection={selection} />}
          <Button
            variant="link"
            label="Transfer in"
            requiresNetwork
            onPress={() => router.push('/transfer-in')}
          />
        </Row>
      }
      toolbar={
        <>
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
          {(isFiltered || totalCount >= MIN_FILTERED_COUNT) && (
            <Toolbar>
              <ChipBar>
                {FILTERS.map((option) => (
                  <Chip
                    key={option.label}
                    label={option.label}
                    selected={option.filter === filter}
                    onPress={() => setFilter(option.filter)}
                  />
                ))}
              </ChipBar>
            </Toolbar>
          )}
        </>
      }
      footer={
        selection.isActive ? (
          <TransferActionBar selection={selection} filter={filter} totalCount={totalCount} />
        ) : (
          tab === 'registrars' &&
          unpaidNames.length > 0 && (
            <FooterActions>
              <PayTransfersButton
                label={`Pay for ${formatCount(unpaidNames.length, 'transfer')}`}
                names={unpaidNames}
                onAdded={() => router.push('/cart')}
              />
            </FooterActions>
          )
        )
      }
    >
      {tab === 'registrars' ? (
        <TransferList query={query} selection={selection} isFiltered={isFiltered} />
      ) : (
        <PushList />
      )}
    </Screen>
  );
}
