/** Returns the props of a `Touchable` that opens the route `href` by calling `onOpen`. */
export function getLinkProps(_href: string, onOpen: () => void): object {
  return { role: 'link', onPress: () => onOpen() };
}
