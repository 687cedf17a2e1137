import { formatCount } from '@domain-manager/core/text/format-count';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { openBulkUpdate } from '@/features/bulk/open-bulk-update';
import { ExportDomainsButton } from '@/features/exports/export-domains-button';
import { RenewButton } from '@/features/renewals/renew-button';
import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { createStyles, useTheme } from '@/ui/theme';
import { gutter } from '@/ui/tokens';
import { useSystemBack } from '@/ui/use-system-back';
import { useListActions, useListState } from './list-store';
import { SelectionMenu } from './selection-menu';
import { SortMenu } from './sort-menu';
import { useSelection } from './use-selection';

/** Actions for the selection. On a desktop it is always visible, and acts on all matches until a row is selected. */
export function SelectionBar({ matchCount }: { matchCount: number }): ReactNode {
  const styles = useStyles();
  const { isDesktop } = useTheme();
  const actions = useListActions();
  const filter = useListState((state) => state.filter);
  const isSelecting = useListState((state) => state.isSelecting);
  const isAllSelected = useListState((state) => state.isAllSelected);
  const { selection, selectedCount } = useSelection(matchCount);
  useSystemBack(isSelecting ? actions.clearSelection : undefined);
  if (!isDesktop && !isSelecting) return null;

  const isFilterTarget = isDesktop && selectedCount === 0;
  const targetCount = isFilterTarget ? matchCount : selectedCount;
  return (
    <View style={styles.bar}>
      <View style={styles.summary}>
        <Text role="status" weight={isDesktop ? 'regular' : 'semibold'} numberOfLines={1}>
          {isFilterTarget
            ? formatCount(matchCount, 'name matches', 'names match')
            : `${formatCount(selectedCount)} selected`}
        </Text>
        <View style={styles.links}>
          {!isAllSelected && matchCount > 0 && (
            <Button
              variant="link"
              label={`Select all ${formatCount(matchCount)}`}
              onPress={actions.selectAll}
            />
          )}
          {(isDesktop ? selectedCount > 0 : isAllSelected) && (
            <Button variant="link" label="Clear selection" onPress={actions.clearSelection} />
          )}
        </View>
      </View>
      <Row>
        {isDesktop && (isFilterTarget ? <SortMenu /> : <SelectionMenu matchCount={matchCount} />)}
        {isFilterTarget && <ExportDomainsButton filter={filter} />}
        {!isFilterTarget && (
          <RenewButton label="Renew" selection={selection} disabled={selectedCount === 0} />
        )}
        <Button
          variant={isFilterTarget ? 'secondary' : 'primary'}
          label={isDesktop ? `Bulk update ${formatCount(targetCount)}` : 'Bulk update'}
          icon={isDesktop ? ListChecks : undefined}
          requiresNetwork
          disabled={targetCount === 0}
          onPress={() => openBulkUpdate(isFilterTarget ? { filter } : selection)}
        />
      </Row>
    </View>
  );
}

const useStyles = createStyles(({ colors, isDesktop }) => ({
  bar: {
    paddingHorizontal: gutter,
    paddingVertical: isDesktop ? 6 : 12,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.canvas,
  },
  summary: isDesktop
    ? { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: 16 }
    : { flexGrow: 1 },
  links: { flexDirection: 'row', gap: 16, marginVertical: isDesktop ? 0 : -12 },
}));
