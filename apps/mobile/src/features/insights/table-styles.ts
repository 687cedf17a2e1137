import { createStyles } from '@/ui/theme';
import { gutter } from '@/ui/tokens';

export const useTableStyles = createStyles(({ colors, sizes, isDesktop }) => ({
  row: {
    minHeight: sizes.control,
    paddingHorizontal: gutter,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
  header: {
    minHeight: sizes.tableHeader,
    backgroundColor: colors.canvas,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  bordered: {
    minHeight: isDesktop ? 40 : sizes.control,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  footer: {
    minHeight: 48,
    paddingVertical: 8,
    marginTop: 'auto',
    borderTopWidth: 1,
    borderColor: colors.border,
  },
}));

export const HEADER_TEXT_PROPS = {
  variant: 'caption',
  color: 'secondary',
  weight: 'medium',
} as const;
