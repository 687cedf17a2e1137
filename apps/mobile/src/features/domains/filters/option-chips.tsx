import { formatCount } from '@domain-manager/core/text/format-count';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Chip } from '@/ui/chip';
import { Row } from '@/ui/layout';
import { Menu } from '@/ui/menu';
import { useTheme } from '@/ui/theme';
import type { FilterOption } from './facets';
import type { FilterControlProps } from './use-facet-options';

interface OptionsProps extends Pick<FilterControlProps, 'onChange'> {
  title: string;
  options: readonly FilterOption[];
}

export function OptionMenu({
  title,
  label = title,
  options,
  onChange,
}: OptionsProps & { label?: string }): ReactNode {
  return (
    <Menu
      label={title}
      items={options.map((option) => ({
        label: option.label,
        detail: option.count === undefined ? undefined : formatCount(option.count),
        selected: option.isSelected,
        onPress: () => onChange(option.toggledFilter),
      }))}
      renderTrigger={(openMenu) => (
        <Chip label={label} trailingIcon={ChevronDown} onPress={openMenu} />
      )}
    />
  );
}

/** The first `chipCount` options and the selected ones as chips, and the rest in a menu. */
export function OptionChips({
  title,
  options,
  onChange,
  chipCount = 10,
}: OptionsProps & { chipCount?: number }): ReactNode {
  const { isDesktop } = useTheme();
  const isChip = (option: FilterOption, index: number): boolean =>
    index < chipCount || options.length === chipCount + 1 || option.isSelected;
  const menuOptions = options.filter((option, index) => !isChip(option, index));
  return (
    <Row wrap role="group" aria-label={title} gap={6} style={!isDesktop && styles.touchingRows}>
      {options.filter(isChip).map(({ label, count, isSelected, toggledFilter }, index) => (
        <Chip
          key={index}
          label={label}
          count={count}
          selected={isSelected}
          onPress={() => onChange(toggledFilter)}
        />
      ))}
      {menuOptions.length > 0 && (
        <OptionMenu
          title={title}
          label={`${formatCount(menuOptions.length)} more`}
          options={menuOptions}
          onChange={onChange}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ touchingRows: { rowGap: 0 } });
