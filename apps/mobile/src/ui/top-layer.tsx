import { createContext, use, useEffect, useId, type ReactNode } from 'react';
import { create } from 'zustand';

const TopLayerContext = createContext<ReactNode>(null);
const useOutletStack = create<{ ids: string[] }>(() => ({ ids: [] }));

/**
 * Renders `content`, such as the re-authentication sheet, inside the most recently opened overlay.
 * iOS presents a modal above another only when it is that modal's descendant.
 */
export function TopLayer({
  content,
  children,
}: {
  content: ReactNode;
  children: ReactNode;
}): ReactNode {
  const hasOverlay = useOutletStack((state) => state.ids.length > 0);
  return (
    <>
      <TopLayerContext value={content}>{children}</TopLayerContext>
      {!hasOverlay && content}
    </>
  );
}

export function TopLayerOutlet(): ReactNode {
  const id = useId();
  const content = use(TopLayerContext);
  const hasContent = content !== null;
  const isTopmost = useOutletStack((state) => state.ids.at(-1) === id);
  useEffect(() => {
    if (!hasContent) return;
    useOutletStack.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () =>
      useOutletStack.setState(({ ids }) => ({ ids: ids.filter((otherId) => otherId !== id) }));
  }, [hasContent, id]);
  // The null value keeps the content's own overlay from registering as an outlet.
  return isTopmost && <TopLayerContext value={null}>{content}</TopLayerContext>;
}
