import { Redirect, useGlobalSearchParams, useSegments, type Href } from 'expo-router';
import { useRoute } from 'expo-router/react-navigation';
import { useState, type ReactNode } from 'react';

type RouteParams = Record<string, string>;

/** Follows React Navigation's `{ screen, params }` chain to the parameters of its last screen. */
function getLeafParams(params: { screen?: string; params?: object } = {}): RouteParams {
  return params.screen === undefined ? (params as RouteParams) : getLeafParams(params.params);
}

function formatPath(segments: string[], params: RouteParams): string {
  const pathname = segments
    .filter((segment) => !segment.startsWith('('))
    .join('/')
    .replace(/\[(\w+)\]/g, (_, key: string) => encodeURIComponent(params[key] ?? ''));
  const query = new URLSearchParams(
    Object.entries(params).filter(([key]) => !segments.includes(`[${key}]`)),
  ).toString();
  return query ? `/${pathname}?${query}` : `/${pathname}`;
}

/** Opens Sign in, which then returns to the requested route. */
export function DeepLinkRedirect(): ReactNode {
  const segments: string[] = useSegments();
  const globalParams = useGlobalSearchParams<RouteParams>();
  const { params: layoutParams = {} } = useRoute();
  const [href] = useState((): Href => {
    // A link that arrives in the running app has no global parameters until its navigators render.
    const next = formatPath(
      segments,
      'screen' in layoutParams ? getLeafParams(layoutParams as object) : globalParams,
    );
    return { pathname: '/sign-in', params: next === '/' || next === '/domains' ? {} : { next } };
  });
  return <Redirect href={href} />;
}
