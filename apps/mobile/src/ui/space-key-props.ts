/** Phones activate every control from a hardware keyboard without extra props. */
export const getSpaceKeyProps: (onActivate: () => void) => object = () => ({});
