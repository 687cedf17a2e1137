import { useWindowDimensions } from 'react-native';

/** Returns the user's text size setting as a multiple of the default. */
export function useFontScale(): number {
  return useWindowDimensions().fontScale;
}
