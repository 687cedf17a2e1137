import Check from 'lucide-react-native/icons/check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactNode } from 'react';
import { ScrollView, View, type LayoutRectangle } from 'react-native';
import { useIsOffline } from '@/query/connectivity';
import { getArrowKeyProps } from './arrow-key-props';
import { Icon, type IconComponent } from './icon';
import { IconButton } from './icon-button';
import { Column } from './layout';
import { Overlay } from './overlay';
import { SearchField } from './search-field';
import { SheetHeader } from './sheet';
import { getSpaceKeyProps } from './space-key-props';
import { Text } from './text';
import { createStyles, useTheme } from './theme';
import { radii } from './tokens';
import { Touchable, type ControlProps } from './touchable';

export interface MenuItem extends ControlProps {
  label: string;
  onPress: () => void;
  /** A second line, such as the reason why the item is disabled. */
  description?: string;
  /** Short text at the end, such as a count. */
  detail?: string;
  icon?: IconComponent;
  selected?: boolean;
  destructive?: boolean;
}

interface MenuProps {
  label: string;
  items: readonly MenuItem[];
  /** Defaults to an ellipsis button named `label`. */
  renderTrigger?: (openMenu: () => void) => ReactNode;
}

const SEARCHABLE_ITEM_COUNT = 14;

/** A list of actions: a popover on a desktop and a bottom sheet on a phone. */
export function Menu({ label, items, renderTrigger }: MenuProps): ReactNode {
  const styles = useStyles();
  const { isDesktop } = useTheme();
  const isOffline = useIsOffline();
  const [trigger, setTrigger] = useState<View | null>(null);
  const [popup, setPopup] = useState<{ anchor?: LayoutRectangle }>();
  const [searchText, setSearchText] = useState('');

  function openMenu(): void {
    setSearchText('');
    if (isDesktop)
      trigger?.measureInWindow((x, y, width, height) =>
        setPopup({ anchor: { x, y, width, height } }),
      );
    else setPopup({});
  }
  const closeMenu = (): void => setPopup(undefined);
  function selectItem(item: MenuItem): void {
    closeMenu();
    item.onPress();
  }
  const isSearchable = items.length >= SEARCHABLE_ITEM_COUNT;
  const matchingItems = items.filter((item) =>
    item.label.toLowerCase().includes(searchText.trim().toLowerCase()),
  );
  function selectFirstMatch(): void {
    const item = matchingItems.find(
      ({ disabled, requiresNetwork }) => !disabled && !(requiresNetwork && isOffline),
    );
    if (item && searchText.trim() !== '') selectItem(item);
  }

  return (
    <View ref={setTrigger} collapsable={false} style={styles.trigger}>
      {renderTrigger ? (
        renderTrigger(openMenu)
      ) : (
        <IconButton icon={Ellipsis} label={label} onPress={openMenu} />
      )}
      {popup && (
        <Overlay
          transient
          label={label}
          anchor={popup.anchor}
          width={Math.max(248, popup.anchor?.width ?? 0)}
          onClose={closeMenu}
        >
          {!isDesktop && <SheetHeader title={label} onClose={closeMenu} />}
          <View {...getArrowKeyProps({ itemRole: 'menuitem' })} style={styles.body}>
            {isSearchable && (
              <View style={styles.search}>
                <SearchField
                  label="Find"
                  autoFocus={isDesktop}
                  value={searchText}
                  onChangeText={setSearchText}
                  blurOnSubmit={false}
                  onSubmitEditing={selectFirstMatch}
                />
              </View>
            )}
            <ScrollView
              keyboardShouldPersistTaps="handled"
              style={isSearchable && styles.searchableList}
            >
              {matchingItems.length === 0 && (
                <Text color="secondary" style={styles.empty}>
                  Nothing matches.
                </Text>
              )}
              <View role="menu" style={styles.list}>
                {matchingItems.map((item, index) => (
                  <MenuRow key={index} {...item} onPress={() => selectItem(item)} />
                ))}
              </View>
            </ScrollView>
          </View>
        </Overlay>
      )}
    </View>
  );
}

function MenuRow({
  label,
  description,
  detail,
  icon,
  selected,
  destructive,
  ...props
}: MenuItem): ReactNode {
  const styles = useStyles();
  const { sizes } = useTheme();
  return (
    <Touchable
      {...props}
      {...getSpaceKeyProps(props.onPress)}
      role="menuitem"
      aria-current={selected}
      accessibilityState={{ selected }}
      style={styles.item}
    >
      {icon && <Icon icon={icon} size={sizes.icon} color={destructive ? 'danger' : 'secondary'} />}
      <Column fill>
        <Text color={destructive ? 'danger' : selected ? 'accent' : 'text'}>{label}</Text>
        {description !== undefined && (
          <Text variant="caption" color="secondary">
            {description}
          </Text>
        )}
      </Column>
      {selected && <Icon icon={Check} color="accent" />}
      {detail !== undefined && (
        <Text variant="base" color="secondary">
          {detail}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createStyles(({ isDesktop }) => ({
  trigger: { maxWidth: '100%' },
  body: { flexShrink: 1 },
  search: isDesktop
    ? { padding: 8, paddingBottom: 4 }
    : { paddingHorizontal: 16, paddingBottom: 8 },
  searchableList: isDesktop ? {} : { height: 420 },
  list: { padding: 4 },
  empty: { padding: 16 },
  item: {
    minHeight: isDesktop ? 32 : 48,
    paddingHorizontal: isDesktop ? 8 : 12,
    paddingVertical: 6,
    flexDirection: 'row',
    alignItems: 'center',
    gap: isDesktop ? 8 : 12,
    borderRadius: radii.control,
  },
}));
