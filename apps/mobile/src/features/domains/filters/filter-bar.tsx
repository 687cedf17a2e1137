import type { DomainRow } from '@domain-manager/core/domains/domain-row';
import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { deferComponent } from '@/features/navigation/defer-component';
import { Chip, ChipBar } from '@/ui/chip';
import { createStyles, useTheme } from '@/ui/theme';
import { useDebouncedValue } from '@/ui/use-debounced-value';
import { useShallow } from 'zustand/react/shallow';
import { areFiltersEqual, areFilterViewsEqual } from '../list/list-params';
import { useListActions, useListState } from '../list/list-store';
import { ActiveFilterChips, SuggestedFilterChips } from './filter-chips';
import { FilterSheet } from './filter-sheet';
import { useSavedFiltersQuery } from './saved-filter-queries';

const SavedFiltersSheet = deferComponent('SavedFiltersSheet');

/** The chips' counts take several passes over the replica, so they wait for a pause in typing. */
const COUNT_DEBOUNCE_MS = 200;

export function FilterBar({ rows }: { rows: readonly DomainRow[] | undefined }): ReactNode {
  const styles = useStyles();
  const { isDesktop } = useTheme();
  const { updateFilter, updateView } = useListActions();
  const [openSheet, setOpenSheet] = useState<'filters' | 'saved-filters'>();
  const savedFilters = useSavedFiltersQuery().data;
  const fields = useListState(
    useShallow((state) => ({ ...state.filter, nameContains: undefined })),
  );
  const nameContains = useDebouncedValue(
    useListState((state) => state.filter.nameContains),
    COUNT_DEBOUNCE_MS,
  );
  const filter = useMemo(() => ({ ...fields, nameContains }), [fields, nameContains]);
  const expiresWithinDays = useListState((state) => state.expiresWithinDays);
  const closeSheet = (): void => setOpenSheet(undefined);

  return (
    <View style={styles.bar}>
      <ChipBar>
        <Chip
          label={isDesktop ? 'All filters' : 'Filters'}
          icon={SlidersHorizontal}
          onPress={() => setOpenSheet('filters')}
        />
        <ActiveFilterChips
          filter={fields}
          expiresWithinDays={expiresWithinDays}
          onChangeFields={updateFilter}
        />
        {!areFiltersEqual(filter, {}) && (
          <Chip
            label="Save filter"
            icon={BookmarkPlus}
            requiresNetwork
            onPress={() => setOpenSheet('saved-filters')}
          />
        )}
        {savedFilters?.map((saved) => {
          const isSelected = areFilterViewsEqual(saved, { filter, expiresWithinDays });
          return (
            <Chip
              key={saved.id}
              label={saved.name}
              icon={Bookmark}
              selected={isSelected}
              onPress={() =>
                updateView(
                  isSelected
                    ? { filter: {} }
                    : {
                        filter: saved.filter,
                        sort: saved.sort,
                        expiresWithinDays: saved.expiresWithinDays,
                      },
                )
              }
            />
          );
        })}
        <View style={styles.suggestions}>
          <SuggestedFilterChips rows={rows} filter={filter} onChangeFields={updateFilter} />
        </View>
      </ChipBar>
      {openSheet === 'filters' && <ListFilterSheet onClose={closeSheet} />}

      {openSheet === 'saved-filters' && <SavedFiltersSheet onClose={closeSheet} />}
    </View>
  );
}

function ListFilterSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { updateView } = useListActions();
  const currentFilter = useListState((state) => state.filter);
  const isExpiryFixed = useListState((state) => state.expiresWithinDays === undefined);
  return (
    <FilterSheet
      filter={currentFilter}
      isExpiryFixed={isExpiryFixed}
      onChange={(filter, expiryWindow) => updateView({ filter, ...expiryWindow })}
      onClose={onClose}
    />
  );
}

const useStyles = createStyles(({ isDesktop, sizes }) => ({
  bar: { paddingVertical: isDesktop ? 8 : 0 },
  // A desktop shows the suggestions that fit on the line. The sheet has them all.
  suggestions: {
    flexDirection: 'row',
    gap: 6,
    ...(isDesktop && {
      flex: 1,
      minWidth: 130,
      flexWrap: 'wrap',
      maxHeight: sizes.control,
      overflow: 'hidden',
    }),
  },
}));
