import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './text';
import { createStyles, useTheme } from './theme';
import { radii, type ColorName } from './tokens';
import { Touchable } from './touchable';

interface StatTile {
  label: string;
  value: string;
  detail?: string;
  color?: ColorName;
  selected?: boolean;
  onPress?: () => void;
}

/** Characters of `title` text that fit across the tiles of a 360 px screen. */
const PHONE_LINE_LENGTH = 20;

/** Figures side by side. More than three wrap into two columns on a phone. */
export function StatTiles({ tiles }: { tiles: readonly StatTile[] }): ReactNode {
  const styles = useStyles();
  const { isDesktop, hasLargeText } = useTheme();
  const isWrapped = !isDesktop && tiles.length > 3;
  const columnCount = isWrapped ? 2 : tiles.length;
  const hasLongValue =
    !isDesktop && tiles.some(({ value }) => value.length * columnCount > PHONE_LINE_LENGTH);
  return (
    <View style={styles.frame}>
      <View style={styles.grid}>
        {tiles.map(({ label, value, detail, color, selected, onPress }) => {
          const style = [
            styles.tile,
            isWrapped && styles.wrappedTile,
            hasLargeText && styles.fullWidthTile,
            selected && styles.selectedTile,
          ];
          const content = (
            <>
              <Text
                variant={hasLongValue ? 'heading' : 'title'}
                color={color ?? (selected ? 'accent' : 'text')}
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {value}
              </Text>
              <Text variant="base" color="secondary">
                {label}
              </Text>
              {detail !== undefined && (
                <Text variant="caption" color="secondary">
                  {detail}
                </Text>
              )}
            </>
          );
          return onPress ? (
            <Touchable
              key={label}
              aria-label={`${value} ${label}`}
              aria-pressed={selected}
              feedback={selected ? 'opacity' : 'highlight'}
              onPress={onPress}
              style={style}
            >
              {content}
            </Touchable>
          ) : (
            <View
              key={label}
              accessible
              role="group"
              aria-label={`${value} ${label}`}
              style={style}
            >
              {content}
            </View>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, isDesktop }) => ({
  frame: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
  },
  // The negative margins clip the outer borders of the first row and column.
  grid: { marginLeft: -1, marginTop: -1, flexDirection: 'row', flexWrap: 'wrap' },
  tile: {
    flexGrow: 1,
    flexBasis: 0,
    padding: isDesktop ? 16 : 12,
    borderLeftWidth: 1,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  wrappedTile: { flexBasis: '50%' },
  fullWidthTile: { flexBasis: '100%' },
  selectedTile: { backgroundColor: colors.accentTint },
}));
