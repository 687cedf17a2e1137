/** A browser's back button follows its history. */
export const useSystemBack: (
  onBack: (() => void) | undefined,
  disablesSwipe?: boolean,
) => void = () => undefined;
