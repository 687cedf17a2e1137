/** `scope` is a page or a locator. */
export const getButton = (scope, name) => scope.getByRole('button', { name, exact: true });
