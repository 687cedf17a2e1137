import { Navigator } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles } from '@/ui/theme';

/** Reads the theme below `NavigationContent`, which throws if it renders without its `Navigator`. */
function ScreenFrame({
  isFocused,
  children,
}: {
  isFocused: boolean;
  children: ReactNode;
}): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden={!isFocused} style={isFocused ? styles.focused : styles.hidden}>
      {children}
    </View>
  );
}

/** Shows the focused screen of a `Navigator`. Screens visited earlier stay mounted, and hidden. */
export function VisitedScreens(): ReactNode {
  const { state, descriptors, NavigationContent } = Navigator.useContext();
  const focusedKey = state.routes[state.index]?.key;
  const [visitedKeys, setVisitedKeys] = useState([focusedKey]);
  if (!visitedKeys.includes(focusedKey)) setVisitedKeys([...visitedKeys, focusedKey]);
  return (
    <NavigationContent>
      {state.routes
        .filter(({ key }) => visitedKeys.includes(key))
        .map(({ key }) => (
          <ScreenFrame key={key} isFocused={key === focusedKey}>
            {descriptors[key]?.render()}
          </ScreenFrame>
        ))}
    </NavigationContent>
  );
}

const useStyles = createStyles(({ colors }) => ({
  focused: { flex: 1, overflow: 'hidden', backgroundColor: colors.surface },
  hidden: { display: 'none' },
}));
