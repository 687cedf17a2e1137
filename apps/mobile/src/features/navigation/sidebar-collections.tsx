import { useGlobalSearchParams } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  COLLECTION_TYPES,
  useCollectionsQuery,
  type CollectionKind,
} from '@/features/collections/collection-queries';
import { IconButton } from '@/ui/icon-button';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { deferComponent } from './defer-component';
import { SidebarItem } from './sidebar-item';
import { useOpenDestination } from './use-open-destination';

const CollectionSheet = deferComponent('CollectionSheet');

export function SidebarCollections({ kind }: { kind: CollectionKind }): ReactNode {
  const { field, noun, title, icon } = COLLECTION_TYPES[kind];
  const collections = useCollectionsQuery(kind).data;
  const selectedId = useGlobalSearchParams()[field];
  const openDestination = useOpenDestination();
  const [isCreating, setIsCreating] = useState(false);
  return (
    <View role="group" aria-label={title}>
      <Row justify="space-between" style={{ paddingLeft: 8 }}>
        <Text variant="caption" weight="medium" color="secondary">
          {title}
        </Text>
        <IconButton
          icon={Plus}
          label={`Add a ${noun}`}
          color="secondary"
          requiresNetwork
          onPress={() => setIsCreating(true)}
        />
      </Row>
      {collections?.map(({ id, name, domainCount }) => (
        <SidebarItem
          key={id}
          href={`/domains?${field}=${id}`}
          label={name}
          icon={icon}
          count={domainCount}
          selected={id === selectedId}
          onPress={() => openDestination({ pathname: '/domains', params: { [field]: id } })}
        />
      ))}

      {isCreating && <CollectionSheet kind={kind} onClose={() => setIsCreating(false)} />}
    </View>
  );
}
