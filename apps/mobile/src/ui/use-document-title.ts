/** Phones have no document title. */
export const useDocumentTitle: (title: string) => void = () => undefined;
