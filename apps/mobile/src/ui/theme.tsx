import { createContext, use, type ReactNode } from 'react';
import { StyleSheet, useColorScheme, useWindowDimensions, type TextStyle } from 'react-native';
import {
  breakpoints,
  darkColors,
  desktopSizes,
  desktopTypography,
  lightColors,
  phoneSizes,
  phoneTypography,
  type Colors,
  type TextVariant,
} from './tokens';

export interface Theme {
  isDark: boolean;
  isDesktop: boolean;
  colors: Colors;
  sizes: typeof phoneSizes;
  typography: Record<TextVariant, TextStyle>;
}

function createTheme(isDark: boolean, isDesktop: boolean): Theme {
  return {
    isDark,
    isDesktop,
    colors: isDark ? darkColors : lightColors,
    sizes: isDesktop ? desktopSizes : phoneSizes,
    typography: isDesktop ? desktopTypography : phoneTypography,
  };
}

const themes = {
  light: { phone: createTheme(false, false), desktop: createTheme(false, true) },
  dark: { phone: createTheme(true, false), desktop: createTheme(true, true) },
};

const ThemeContext = createContext(themes.light.phone);

export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const density = useWindowDimensions().width >= breakpoints.desktop ? 'desktop' : 'phone';
  return <ThemeContext value={themes[scheme][density]}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Returns a hook for a style sheet that `buildStyles` computes once per theme. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByTheme = new Map<Theme, Styles>();
  function getStyles(theme: Theme): Styles {
    const styles = stylesByTheme.get(theme) ?? StyleSheet.create(buildStyles(theme));
    stylesByTheme.set(theme, styles);
    return styles;
  }
  return function useStyles() {
    return getStyles(useTheme());
  };
}
