import type { DomainSort } from '@domain-manager/core/domains/domain-sort';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '@/ui/icon';
import { Menu } from '@/ui/menu';
import { Text } from '@/ui/text';
import { Touchable } from '@/ui/touchable';
import { useListActions, useListState } from './list-store';

const SORT_LABELS = new Map<DomainSort, string>([
  ['name', 'Name, A to Z'],
  ['-name', 'Name, Z to A'],
  ['expiresAt', 'Expiring first'],
  ['-expiresAt', 'Expiring last'],
  ['-updatedAt', 'Recently changed first'],
  ['-priceMinor', 'Highest price first'],
  ['priceMinor', 'Lowest price first'],
  ['tld', 'By extension'],
]);

export function SortMenu(): ReactNode {
  const actions = useListActions();
  const currentSort = useListState((state) => state.sort);
  const currentLabel = SORT_LABELS.get(currentSort) ?? 'Sorted by column';
  return (
    <Menu
      label="Sort"
      items={[...SORT_LABELS].map(([sort, label]) => ({
        label,
        selected: sort === currentSort,
        onPress: () => actions.updateView({ sort }),
      }))}
      renderTrigger={(openMenu) => (
        <Touchable
          aria-label={`Sort: ${currentLabel}`}
          feedback="opacity"

          onPress={openMenu}
          style={styles.trigger}
        >
          <Text variant="caption" color="secondary">
            {currentLabel}
          </Text>
          <Icon icon={ChevronDown} size={12} />
        </Touchable>
      )}
    />
  );
}

const styles = StyleSheet.create({
  trigger: {
    minHeight: 44,
    marginVertical: -6,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
  },
});
