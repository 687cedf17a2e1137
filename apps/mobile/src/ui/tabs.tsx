import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Text } from './text';
import { createStyles } from './theme';
import { gutter } from './tokens';
import { Touchable } from './touchable';

interface TabsProps<Value extends string> {
  tabs: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Tabs<Value extends string>({ tabs, value, onChange }: TabsProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.bar}>
      <View role="tablist" style={styles.list}>
        {tabs.map((tab) => {
          const isSelected = tab.value === value;
          return (
            <Touchable
              key={tab.value}
              role="tab"
              aria-selected={isSelected}
              feedback="opacity"
              onPress={() => onChange(tab.value)}
              style={styles.target}
            >
              <View style={[styles.tab, isSelected && styles.selectedTab]}>
                <Text
                  variant="base"
                  weight="medium"
                  color={isSelected ? 'text' : 'secondary'}
                  style={styles.label}
                >
                  {tab.label}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </View>
    </ScrollView>
  );
}

const tabPadding = 9;

const useStyles = createStyles(({ colors, isDesktop }) => ({
  bar: { flexGrow: 0, flexShrink: 0, borderBottomWidth: 1, borderColor: colors.border },
  list: { flexDirection: 'row', paddingHorizontal: gutter - tabPadding },
  target: { paddingHorizontal: tabPadding },
  tab: {
    minHeight: isDesktop ? 47 : 44,
    paddingTop: 2,
    justifyContent: 'center',
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
  selectedTab: { borderColor: colors.accent },
  label: { fontSize: isDesktop ? 12 : 13 },
}));
