import { formatCount } from '@domain-manager/core/text/format-count';
import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';
import { api } from '@/api/client';
import { QueryBoundary } from '@/query/query-boundary';
import { useApiMutation } from '@/query/use-api-mutation';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { ConfirmDialog } from '@/ui/confirm-dialog';
import { ListRow } from '@/ui/list-row';
import { Menu } from '@/ui/menu';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { Skeleton } from '@/ui/skeleton';
import { Text } from '@/ui/text';
import {
  COLLECTION_TYPES,
  useCollectionsQuery,
  type Collection,
  type CollectionKind,
} from './collection-queries';
import { CollectionSheet } from './collection-sheet';

const EMPTY_MESSAGES = {
  groups: 'No groups yet. Use them for how you handle names, such as Parked or Watch closely.',
  portfolios: 'No portfolios yet. Use them for what names are, such as Brandables or Personal.',
};

export function CollectionsScreen(): ReactNode {
  return (
    <Screen title="Groups & Portfolios" backHref="/account">
      <CollectionSection kind="groups" />
      <CollectionSection kind="portfolios" />
      <Text variant="base" color="secondary">
        A domain can be in one group and one portfolio. Assign them on its Overview, or to many
        domains with Bulk update.
      </Text>
    </Screen>
  );
}

function CollectionSection({ kind }: { kind: CollectionKind }): ReactNode {
  const { title, noun, icon } = COLLECTION_TYPES[kind];
  const query = useCollectionsQuery(kind);
  const [isCreating, setIsCreating] = useState(false);
  return (
    <Section
      title={title}
      action={
        <Button
          variant="link"
          label={`New ${noun}`}
          requiresNetwork
          onPress={() => setIsCreating(true)}
        />
      }
    >
      <QueryBoundary
        query={query}
        skeleton={<Skeleton rowCount={2} />}
        offlineState="These load when you are connected again."
      >
        {(collections) =>
          collections.length === 0 ? (
            <Notice icon={icon} message={EMPTY_MESSAGES[kind]} />
          ) : (
            <Card divided>
              {collections.map((collection) => (
                <CollectionRow key={collection.id} kind={kind} collection={collection} />
              ))}
            </Card>
          )
        }
      </QueryBoundary>
      {isCreating && <CollectionSheet kind={kind} onClose={() => setIsCreating(false)} />}
    </Section>
  );
}

function CollectionRow({
  kind,
  collection,
}: {
  kind: CollectionKind;
  collection: Collection;
}): ReactNode {
  const { field, noun, label, icon } = COLLECTION_TYPES[kind];
  const { id, name, domainCount } = collection;
  const [openDialog, setOpenDialog] = useState<'rename' | 'delete'>();
  const closeDialog = (): void => setOpenDialog(undefined);
  const deleteCollection = useApiMutation({
    mutationFn: () => api.delete(`/v1/${kind}/{id}`, { params: { path: { id } } }),
    invalidates: [['domains']],
    successMessage: `${label} deleted`,
    onSuccess: closeDialog,
  });
  return (
    <>
      <ListRow
        icon={icon}
        title={name}
        trailing={formatCount(domainCount, 'domain')}
        onPress={() => router.dismissTo({ pathname: '/domains', params: { [field]: id } })}
        actions={
          <Menu
            label={`Actions for ${name}`}
            items={[
              {
                label: 'Rename',
                icon: Pencil,
                requiresNetwork: true,
                onPress: () => setOpenDialog('rename'),
              },
              {
                label: 'Delete',
                icon: Trash2,
                destructive: true,
                requiresNetwork: true,
                onPress: () => setOpenDialog('delete'),
              },
            ]}
          />
        }
      />
      {openDialog === 'rename' && (
        <CollectionSheet kind={kind} collection={collection} onClose={closeDialog} />
      )}
      <ConfirmDialog
        destructive
        visible={openDialog === 'delete'}
        title={`Delete ${name}?`}
        message={
          domainCount === 0
            ? `This ${noun} is empty.`
            : `Its ${formatCount(domainCount, 'domain stays', 'domains stay')} in your account, without a ${noun}.`
        }
        confirmLabel={`Delete ${noun}`}
        loading={deleteCollection.isPending}
        onConfirm={() => deleteCollection.mutate()}
        onClose={closeDialog}
      />
    </>
  );
}
