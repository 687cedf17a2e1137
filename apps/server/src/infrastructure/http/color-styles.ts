import { darkColors, lightColors } from '@domain-manager/core/theme/colors';
import { kebabCase } from 'es-toolkit';

/** Returns a CSS rule with a custom property for each of `colors`: `onAccent` gives `--on-accent`. */
export function declareColors(colors: Record<string, string>): string {
  const declarations = Object.entries(colors).map(
    ([name, color]) => `--${kebabCase(name)}:${color}`,
  );
  return `:root{${declarations.join(';')}}`;
}

/** The app's colours in the visitor's colour scheme. A printed page is always light. */
export const COLOR_SCHEME_STYLES = `${declareColors(lightColors)}@media screen and (prefers-color-scheme:dark){:root{color-scheme:dark}${declareColors(darkColors)}}`;
