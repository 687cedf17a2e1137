import { createStyles } from '@/ui/theme';
import { gutter } from '@/ui/tokens';

const CELL_GAP = 12;
const EDIT_ICON_WIDTH = 14;

export const useListingTableStyles = createStyles(({ colors, sizes }) => {
  const cell = {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: CELL_GAP,
    paddingHorizontal: gutter,
  } as const;
  return {
    row: {
      minHeight: 40,
      flexDirection: 'row',
      alignItems: 'center',
      borderBottomWidth: 1,
      borderColor: colors.border,
    },
    header: { minHeight: sizes.tableHeader, backgroundColor: colors.canvas },
    lastHeader: { marginRight: CELL_GAP + EDIT_ICON_WIDTH },
    name: { ...cell, flex: 4 },
    count: { width: 60, textAlign: 'right' },
    terms: { ...cell, flex: 5, maxWidth: 480, minWidth: 280, marginLeft: gutter },
    priceButton: { marginRight: gutter / 2 },
    method: { flex: 1.3 },
    amount: { flex: 1, textAlign: 'right' },
  };
});
