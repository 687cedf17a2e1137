import { useRef, type ReactNode } from 'react';
import { ScrollView, View, type LayoutChangeEvent } from 'react-native';
import { getArrowKeyProps, getTabStopProps } from './arrow-key-props';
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
  const scrollViewRef = useRef<ScrollView>(null);
  /** With large text the bar overflows, and a link can select a tab beyond its edge. */
  function revealTab({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    scrollViewRef.current?.scrollTo({ x: layout.x - gutter, animated: false });
  }
  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
    >
      <View
        {...getArrowKeyProps({ itemRole: 'tab', selectsOnFocus: true })}
        role="tablist"
        style={styles.list}
      >
        {tabs.map((tab) => {
          const isSelected = tab.value === value;
          return (
            <Touchable
              key={tab.value}
              {...getTabStopProps(isSelected)}
              role="tab"
              aria-selected={isSelected}
              feedback="opacity"
              onPress={() => onChange(tab.value)}
              onLayout={isSelected ? revealTab : undefined}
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

const TAB_PADDING = 8;

const useStyles = createStyles(({ colors, isDesktop }) => ({
  bar: { flexGrow: 0, flexShrink: 0, borderBottomWidth: 1, borderColor: colors.border },
  list: { flexDirection: 'row', paddingHorizontal: gutter - TAB_PADDING },
  target: { paddingHorizontal: TAB_PADDING },
  tab: {
    minHeight: isDesktop ? 47 : 44,
    paddingTop: 2,
    justifyContent: 'center',
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
  selectedTab: { borderColor: colors.accent },
  label: isDesktop ? { fontSize: 12 } : {},
}));
