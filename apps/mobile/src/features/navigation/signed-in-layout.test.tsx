import { renderApp } from '@test/app/render-screen';
import { waitFor } from '@testing-library/react-native';

test('a signed-out deep link opens Sign in and keeps its target', async () => {
  const { getPathname, getSearchParams } = await renderApp('/domains/kilnstack.io?tab=dns', {
    signedIn: false,
  });
  await waitFor(() => expect(getPathname()).toBe('/sign-in'));
  expect(getSearchParams()).toEqual({ next: '/domains/kilnstack.io?tab=dns' });
});
