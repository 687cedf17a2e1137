import { useRef, type ReactNode } from 'react';
import { View, type TextInput } from 'react-native';
import { useKeyboardShortcuts } from '@/platform/use-keyboard-shortcuts';
import { Badge } from '@/ui/badge';
import { SearchField } from '@/ui/search-field';
import { createStyles, useTheme } from '@/ui/theme';
import { gutter } from '@/ui/tokens';
import { useListActions, useListState } from './list-store';

export function NameFilterField({ firstName }: { firstName: string | undefined }): ReactNode {
  const styles = useStyles();
  const { isDesktop } = useTheme();
  const actions = useListActions();
  const text = useListState((state) => state.filter.nameContains ?? '');
  const inputRef = useRef<TextInput>(null);
  useKeyboardShortcuts({ '/': () => inputRef.current?.focus() });
  return (
    <View style={styles.field}>
      <SearchField
        ref={inputRef}
        label="Filter by name"
        maxLength={500}
        value={text}
        onChangeText={(nameContains) => actions.updateFilter({ nameContains })}
        onKeyPress={({ nativeEvent: { key } }) => {
          if (key === 'ArrowDown') actions.setActiveName(firstName);
          if (key === 'ArrowDown' || key === 'Escape') inputRef.current?.blur();
        }}
        trailing={
          isDesktop && (
            <View aria-hidden style={styles.shortcut}>
              <Badge label="/" />
            </View>
          )
        }
      />
    </View>
  );
}

const useStyles = createStyles(({ isDesktop }) => ({
  field: isDesktop ? { flex: 1, maxWidth: 240 } : { paddingHorizontal: gutter, paddingBottom: 2 },
  shortcut: { paddingRight: 8 },
}));
