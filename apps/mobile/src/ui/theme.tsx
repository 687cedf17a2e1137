import { darkColors, lightColors, type Colors } from '@domain-manager/core/theme/colors';
import { createContext, use, type ReactNode } from 'react';
import {
  Platform,
  StyleSheet,
  useColorScheme,
  useWindowDimensions,
  type TextStyle,
} from 'react-native';
import {
  breakpoints,
  desktopSizes,
  desktopTypography,
  maxFontScales,
  phoneSizes,
  phoneTypography,
  type TextVariant,
} from './tokens';
import { useFontScale } from './use-font-scale';

export interface Theme {
  isDark: boolean;
  isDesktop: boolean;
  /** True on a phone whose text size setting leaves no room for side-by-side layouts. */
  hasLargeText: boolean;
  colors: Colors;
  sizes: typeof phoneSizes;
  typography: Record<TextVariant, TextStyle>;
  /** Converts a font size or line height that does not come from `typography`. */
  scaleFont: (size: number) => number;
}

const LARGE_TEXT_SCALE = 1.3;

function createTheme(isDark: boolean, isDesktop: boolean, fontScale: number): Theme {
  // iOS and Android scale text themselves, and the desktop layout relies on the browser's zoom.
  const ownScale = Platform.OS === 'web' && !isDesktop ? fontScale : 1;
  const scaleFont = (size: number, variant: TextVariant = 'body'): number =>
    size * Math.min(ownScale, maxFontScales[variant]);
  const typography = Object.entries(isDesktop ? desktopTypography : phoneTypography).map(
    ([variant, style]) => [
      variant,
      {
        ...style,
        fontSize: scaleFont(style.fontSize, variant as TextVariant),
        lineHeight: scaleFont(style.lineHeight, variant as TextVariant),
      },
    ],
  );
  return {
    isDark,
    isDesktop,
    hasLargeText: !isDesktop && fontScale >= LARGE_TEXT_SCALE,
    colors: isDark ? darkColors : lightColors,
    sizes: isDesktop ? desktopSizes : phoneSizes,
    typography: Object.fromEntries(typography) as Theme['typography'],
    scaleFont,
  };
}

const themes = new Map<string, Theme>();

function getTheme(...settings: Parameters<typeof createTheme>): Theme {
  const theme = themes.get(settings.join()) ?? createTheme(...settings);
  themes.set(settings.join(), theme);
  return theme;
}

const ThemeContext = createContext(getTheme(false, false, 1));

export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const isDark = useColorScheme() === 'dark';
  const isDesktop = useWindowDimensions().width >= breakpoints.desktop;
  const theme = getTheme(isDark, isDesktop, useFontScale());
  return <ThemeContext value={theme}>{children}</ThemeContext>;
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
