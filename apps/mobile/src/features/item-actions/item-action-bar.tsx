import { formatCount } from '@domain-manager/core/text/format-count';
import { useState, type ReactNode } from 'react';
import { fetchAllItems, type FetchPage } from '@/query/fetch-all-items';
import { useApiMutation } from '@/query/use-api-mutation';
import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';
import { Menu, type MenuItem } from '@/ui/menu';
import { Text } from '@/ui/text';
import { useSystemBack } from '@/ui/use-system-back';
import type { ItemAction, ItemType } from './item-action';
import { ItemActionSheet } from './item-action-sheet';
import type { ItemSelection } from './use-item-selection';

interface ItemActionBarProps<Item> {
  type: ItemType<Item>;
  selection: ItemSelection<Item>;
  totalCount: number;
  /** Fetches a page of the list with its current filter. */
  fetchPage: FetchPage<Item>;
  extraMenuItems?: MenuItem[];
}

export function SelectButton<Item>({ selection }: { selection: ItemSelection<Item> }): ReactNode {
  return (
    <Button
      variant="link"
      label={selection.isActive ? 'Done' : 'Select'}
      onPress={selection.isActive ? selection.endSelection : () => selection.setItems([])}
    />
  );
}

export function ItemActionBar<Item extends { id: string }>({
  type,
  selection,
  totalCount,
  fetchPage,
  extraMenuItems = [],
}: ItemActionBarProps<Item>): ReactNode {
  const { selectedItems } = selection;
  const [request, setRequest] = useState<{ action: ItemAction<Item>; items: Item[] }>();
  useSystemBack(selection.endSelection);
  const selectAll = useApiMutation({
    mutationFn: () => fetchAllItems(fetchPage),
    onSuccess: selection.setItems,
  });
  const menuItems = type.actions.map((action): MenuItem => {
    const items = selectedItems.filter(action.appliesTo);
    return {
      label: action.label,
      detail: formatCount(items.length),
      destructive: action.destructive,
      disabled: items.length === 0,
      onPress: () => setRequest({ action, items }),
    };
  });

  return (
    <Row gap={16}>
      <Row fill wrap gap={12}>
        <Text role="status" weight="semibold">
          {formatCount(selectedItems.length)} selected
        </Text>
        {selectedItems.length < totalCount && (
          <Button
            variant="link"
            label={`Select all ${formatCount(totalCount)}`}
            requiresNetwork
            loading={selectAll.isPending}
            onPress={() => selectAll.mutate()}
          />
        )}
      </Row>
      <Menu
        label="Actions for the selection"
        items={[...menuItems, ...extraMenuItems]}
        renderTrigger={(openMenu) => (
          <Button
            variant="primary"
            label="Actions"
            requiresNetwork
            disabled={selectedItems.length === 0}
            onPress={openMenu}
          />
        )}
      />
      {request && (
        <ItemActionSheet
          {...request}
          type={type}
          onFinish={(remainingItems) =>
            remainingItems.length === 0
              ? selection.endSelection()
              : selection.setItems(remainingItems)
          }
          onClose={() => setRequest(undefined)}
        />
      )}
    </Row>
  );
}
