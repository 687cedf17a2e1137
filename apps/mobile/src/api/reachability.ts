import { create } from 'zustand';

/** `isReachable` is false from a failed connection to the API until its next response. */
export const useReachabilityStore = create(() => ({ isReachable: true }));

export function setReachable(isReachable: boolean): void {
  useReachabilityStore.setState((state) =>
    state.isReachable === isReachable ? state : { isReachable },
  );
}
