import { Navigator } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles } from '@/ui/theme';

/** Shows the focused screen of a `Navigator`. Screens visited earlier stay mounted, and hidden. */
export function VisitedScreens(): ReactNode {
  const styles = useStyles();
  const { state, descriptors, NavigationContent } = Navigator.useContext();
  const focusedKey = state.routes[state.index]?.key;
  const [visitedKeys, setVisitedKeys] = useState([focusedKey]);
  if (!visitedKeys.includes(focusedKey)) setVisitedKeys([...visitedKeys, focusedKey]);
  return (
    <NavigationContent>
      {state.routes
        .filter(({ key }) => visitedKeys.includes(key))
        .map(({ key }) => (
          <View
            key={key}
            aria-hidden={key !== focusedKey}
            style={key === focusedKey ? styles.focused : styles.hidden}
          >
            {descriptors[key]?.render()}
          </View>
        ))}
    </NavigationContent>
  );
}

const useStyles = createStyles(({ colors }) => ({
  focused: { flex: 1, overflow: 'hidden', backgroundColor: colors.surface },
  hidden: { display: 'none' },
}));
