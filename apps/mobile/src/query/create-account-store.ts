import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { useSession } from '@/api/session';

/** Creates a module-level store that returns to `initialState` when the user's session ends. */
export function createAccountStore<State>(initialState: State): UseBoundStore<StoreApi<State>> {
  const useStore = create<State>(() => initialState);
  useSession.subscribe(({ user }, { user: previousUser }) => {
    if (previousUser && previousUser.id !== user?.id) useStore.setState(initialState, true);
  });
  return useStore;
}
