import { toDisplayName } from '@domain-manager/core/names/display-name';
import { router } from 'expo-router';
import Eye from 'lucide-react-native/icons/eye';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';
import { CartButton } from '@/features/cart/cart-button';
import { useAddToCart } from '@/features/cart/cart-queries';
import { QueryBoundary } from '@/query/query-boundary';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { EmptyState } from '@/ui/empty-state';
import { formatDateTime } from '@/ui/format-date';
import { IconButton } from '@/ui/icon-button';
import { ListRow } from '@/ui/list-row';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { useUnwatchName, useWatchListQuery, type WatchedName } from './watch-list-queries';
import { WatchNamesSheet } from './watch-names-sheet';

const EXPLANATION = 'We check each name every hour, and tell you when it can be registered.';

function WatchedNameRow({ name, available, checkedAt }: WatchedName): ReactNode {
  const addToCart = useAddToCart();
  const unwatchName = useUnwatchName();
  const displayName = toDisplayName(name);
  const takenStatus = checkedAt ? `Taken as of ${formatDateTime(checkedAt)}` : 'Not known yet';
  return (
    <ListRow
      title={displayName}
      subtitle={available ? 'Available' : takenStatus}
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
  );
}

export function WatchListScreen(): ReactNode {
  const query = useWatchListQuery();
  const [isAdding, setIsAdding] = useState(false);
  return (
    <Screen
      title="Watch list"
      backHref="/account"
      actions={<CartButton />}
      footer={
        <Button
          variant="primary"
          label="Watch names"
          requiresNetwork
          onPress={() => setIsAdding(true)}
        />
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
              <Card divided>
                {items.map((item) => (
                  <WatchedNameRow key={item.name} {...item} />
                ))}
              </Card>
            </>
          )
        }
      </QueryBoundary>
      {isAdding && <WatchNamesSheet onClose={() => setIsAdding(false)} />}
    </Screen>
  );
}
