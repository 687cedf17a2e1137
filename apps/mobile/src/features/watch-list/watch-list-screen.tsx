import { toDisplayName } from '@domain-manager/core/names/display-name';
import { router } from 'expo-router';
import Eye from 'lucide-react-native/icons/eye';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';
import { api } from '@/api/client';
import { CartButton } from '@/features/cart/cart-button';
import { useAddToCart } from '@/features/cart/cart-queries';
import type { ItemType } from '@/features/item-actions/item-action';
import { ItemActionBar, SelectButton } from '@/features/item-actions/item-action-bar';
import { runForEach } from '@/features/item-actions/run-for-each';
import { SelectableRow } from '@/features/item-actions/selectable-row';
import { useItemSelection } from '@/features/item-actions/use-item-selection';
import { QueryBoundary } from '@/query/query-boundary';
import { Button } from '@/ui/button';
import { ButtonRow } from '@/ui/button-row';
import { EmptyState } from '@/ui/empty-state';
import { FooterActions } from '@/ui/footer-actions';
import { formatAge } from '@/ui/format-date';
import { IconButton } from '@/ui/icon-button';
import { Column } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { gutter } from '@/ui/tokens';
import { useUnwatchName, useWatchListQuery, type WatchedName } from './watch-list-queries';
import { WatchNamesSheet } from './watch-names-sheet';

const EXPLANATION = 'We check each name every hour, and tell you when it can be registered.';

const WATCHED_ITEM_TYPE: ItemType<WatchedName & { id: string }> = {
  singular: 'name',
  plural: 'names',
  invalidates: [['watch-list']],
  describeItem: (item) => ({ name: item.name, message: describeAvailability(item) }),
  actions: [
    {
      label: 'Stop watching',
      description: "We won't tell you when these names become available.",
      destructive: true,
      appliesTo: () => true,
      async runBatch(items) {
        const { succeededItems, failures } = await runForEach(
          items.map(({ name }) => name),
          (name) => api.delete('/v1/watched-names/{name}', { params: { path: { name } } }),
        );
        return {
          succeededIds: succeededItems,
          failures: failures.map(({ item, message }) => ({ id: item, message })),
        };
      },
    },
  ],
};

function describeAvailability({ available, checkedAt }: WatchedName): string {
  if (available) return 'Available';
  return checkedAt ? `Taken as of ${formatAge(checkedAt)}` : 'Not known yet';
}

function WatchedNameRow(item: WatchedName): ReactNode {
  const { name, available } = item;
  const addToCart = useAddToCart();
  const unwatchName = useUnwatchName();
  const displayName = toDisplayName(name);
  return (
    <ListRow
      bordered
      title={displayName}
      subtitle={describeAvailability(item)}
      actions={
        <>
          {available && (
            <Button
              label="Register"
              requiresNetwork
              loading={addToCart.isPending}
              onPress={() =>
                addToCart.mutate([{ name, kind: 'register' }], {
                  onSuccess: () => router.push('/cart'),
                })
              }
            />
          )}
          <IconButton
            icon={Trash2}
            label={`Stop watching ${displayName}`}
            requiresNetwork
            disabled={unwatchName.isPending}
            onPress={() => unwatchName.mutate(name)}
          />
        </>
      }
    />
  );
}

function RegisterAllButton({ items }: { items: WatchedName[] }): ReactNode {
  const addToCart = useAddToCart();
  if (items.length < 2) return null;
  return (
    <ButtonRow>
      <Button
        label={`Add all ${items.length} available names to the cart`}
        requiresNetwork
        loading={addToCart.isPending}
        onPress={() =>
          addToCart.mutate(
            items.map(({ name }) => ({ name, kind: 'register' })),
            { onSuccess: () => router.push('/cart') },
          )
        }
      />
    </ButtonRow>
  );
}

export function WatchListScreen(): ReactNode {
  const query = useWatchListQuery();
  const [isAdding, setIsAdding] = useState(false);
  const rows = query.data?.items.map((item) => ({ ...item, id: item.name })) ?? [];
  const selection = useItemSelection({ loadedItems: rows });
  return (
    <Screen
      title="Watch list"
      backHref="/account"
      actions={
        <>
          {(rows.length > 1 || selection.isActive) && <SelectButton selection={selection} />}
          <CartButton />
        </>
      }
      footer={
        selection.isActive ? (
          <ItemActionBar
            type={WATCHED_ITEM_TYPE}
            selection={selection}
            totalCount={rows.length}
            fetchPage={async () => ({ items: rows, nextCursor: null })}
          />
        ) : (
          <FooterActions>
            <Button
              variant="primary"
              label="Watch names"
              requiresNetwork
              onPress={() => setIsAdding(true)}
            />
          </FooterActions>
        )
      }
    >
      <QueryBoundary query={query}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              icon={Eye}
              title="Want a name that is taken?"
              message={`Add it here or from Search. ${EXPLANATION}`}
            />
          ) : (
            <>
              <Text color="secondary">{EXPLANATION}</Text>
              <RegisterAllButton items={items.filter((item) => item.available)} />
              <Column style={{ marginHorizontal: -gutter }}>
                {rows.map((row) => (
                  <SelectableRow
                    key={row.id}
                    label={toDisplayName(row.name)}
                    isSelected={selection.isSelected(row)}
                    onToggle={() => selection.toggleItem(row)}
                  >
                    <WatchedNameRow {...row} />
                  </SelectableRow>
                ))}
              </Column>
            </>
          )
        }
      </QueryBoundary>
      {isAdding && <WatchNamesSheet onClose={() => setIsAdding(false)} />}
    </Screen>
  );
}
