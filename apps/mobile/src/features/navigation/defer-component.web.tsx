import { useEffect, useState, type ComponentType, type ReactNode } from 'react';
import { create } from 'zustand';
import { useIsOffline } from '@/query/connectivity';
import { QueryBoundary } from '@/query/query-boundary';
import { Skeleton } from '@/ui/skeleton';
import type * as components from './deferred-components';

type DeferredComponents = typeof components;

const useChunk = create<{ components?: DeferredComponents }>(() => ({}));

/** Loads the deferred chunk. After a failure, the next call tries again. */
export async function loadDeferredComponents(): Promise<void> {
  if (useChunk.getState().components) return;
  useChunk.setState({ components: await import('./deferred-components') });
}

function ChunkLoader({ isOverlay }: { isOverlay: boolean }): ReactNode {
  const isOffline = useIsOffline();
  const [error, setError] = useState<Error | null>(null);
  useEffect(() => {
    loadDeferredComponents().catch(setError);
  }, [isOffline]);
  if (!error) return isOverlay ? null : <Skeleton inset />;
  // Retry reloads the page, because a deployment may have replaced the chunk.
  const query = {
    data: undefined,
    error,
    isFetching: false,
    refetch: () => window.location.reload(),
  };
  return (
    <QueryBoundary inset query={query}>
      {() => null}
    </QueryBoundary>
  );
}

/**
 * Returns a component that renders the export `name` of deferred-components.ts once that has loaded.
 * `React.lazy` would hold each first render behind Suspense's 300 ms fallback throttle.
 */
export function deferComponent<Name extends keyof DeferredComponents>(
  name: Name,
): DeferredComponents[Name] {
  function DeferredComponent(props: object): ReactNode {
    const Component = useChunk().components?.[name] as ComponentType | undefined;
    return Component ? (
      <Component {...props} />
    ) : (
      <ChunkLoader isOverlay={name.endsWith('Sheet')} />
    );
  }
  return DeferredComponent as DeferredComponents[Name];
}
