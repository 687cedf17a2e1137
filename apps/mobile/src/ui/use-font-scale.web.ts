import { useState } from 'react';

const DEFAULT_FONT_SIZE = 16;

function readFontScale(): number {
  const fontSize = parseFloat(getComputedStyle(document.documentElement).fontSize);
  return Math.max(1, fontSize / DEFAULT_FONT_SIZE);
}

/** react-native-web always reports 1, so this reads the browser's font size setting. */
export function useFontScale(): number {
  return useState(readFontScale)[0];
}
