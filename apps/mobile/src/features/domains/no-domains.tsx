import { router } from 'expo-router';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import FileUp from 'lucide-react-native/icons/file-up';
import Globe from 'lucide-react-native/icons/globe';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/text';

export function NoDomains(): ReactNode {
  return (
    <EmptyState
      icon={Globe}
      title="No domains yet"
      message="Register a new name, or bring in names you hold at another registrar."
    >
      <Button
        variant="primary"
        label="Search a name"
        icon={Search}
        onPress={() => router.navigate('/search')}
      />
      <Button
        label="Transfer in"
        icon={ArrowDownToLine}
        onPress={() => router.push('/transfer-in')}
      />
      <Button label="Import names" icon={FileUp} onPress={() => router.push('/import')} />
      <Column padding={12}>
        <Text variant="base" color="secondary" align="center">
          Importing is free. It tracks your names here and leaves them at their registrar.
        </Text>
      </Column>
    </EmptyState>
  );
}
