import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import type { StoreApi } from 'zustand';
import { formatListParams, parseListParams, type RouteParams } from './list-params';
import { createListStore, type ListState } from './list-store';

/** A URL update re-renders every navigator, so it stays off the path from keystroke to paint. */
const URL_DEBOUNCE_MS = 250;
const EXPIRY_REFRESH_INTERVAL_MS = 60_000;

/** Creates the screen's store and keeps its view equal to the route's parameters, in both directions. */
export function useRouteListStore(): StoreApi<ListState> {
  const navigation = useNavigation<{ replaceParams(params: RouteParams): void }>();
  const routeView = parseListParams(useLocalSearchParams());
  const routeJson = JSON.stringify(formatListParams(routeView));
  const [store] = useState(() => createListStore(routeView));
  const syncedJson = useRef(routeJson);

  useEffect(() => {
    if (routeJson === syncedJson.current) return;
    syncedJson.current = routeJson;
    store.getState().actions.updateView(parseListParams(JSON.parse(routeJson) as RouteParams));
  }, [routeJson, store]);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function updateRoute(): void {
      const params = formatListParams(store.getState());
      if (JSON.stringify(params) === syncedJson.current) return;
      syncedJson.current = JSON.stringify(params);
      navigation.replaceParams(params);
    }
    const unsubscribe = store.subscribe((state, previousState) => {
      clearTimeout(timer);
      const isTyping = state.filter.nameContains !== previousState.filter.nameContains;
      timer = setTimeout(updateRoute, isTyping ? URL_DEBOUNCE_MS : 0);
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [navigation, store]);

  useEffect(() => {
    const timer = setInterval(
      () => store.getState().actions.refreshExpiryBound(),
      EXPIRY_REFRESH_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [store]);

  return store;
}
