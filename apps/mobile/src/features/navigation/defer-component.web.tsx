import { useEffect, type ComponentType, type ReactNode } from 'react';
import { create } from 'zustand';
import { Skeleton } from '@/ui/skeleton';
import type * as components from './deferred-components';

type DeferredComponents = typeof components;

const useChunk = create<{ components?: DeferredComponents; error?: unknown }>(() => ({}));

/** Loads the deferred chunk. After a failure, the next call tries again. */
export async function loadDeferredComponents(): Promise<void> {
  if (!useChunk.getState().components)
    useChunk.setState({ components: await import('./deferred-components') });
}

/**
 * Returns a component that renders the export `name` of deferred-components.ts once that has loaded.
 * `React.lazy` would hold each first render behind Suspense's 300 ms fallback throttle.
 */
export function deferComponent<Name extends keyof DeferredComponents>(
  name: Name,
): DeferredComponents[Name] {
  function DeferredComponent(props: object): ReactNode {
    const Component = useChunk((state) => state.components?.[name]) as ComponentType | undefined;
    const error = useChunk((state) => state.error);
    useEffect(() => {
      loadDeferredComponents().catch((error: unknown) => useChunk.setState({ error }));
    }, []);
    if (Component) return <Component {...props} />;
    if (error) throw error;
    return name.endsWith('Sheet') ? null : <Skeleton />;
  }
  return DeferredComponent as DeferredComponents[Name];
}
