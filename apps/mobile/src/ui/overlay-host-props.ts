import type { ReactNode } from 'react';

/** Props of the platform's container that draws an overlay above the whole window. */
export interface OverlayHostProps {
  label: string;
  animated: boolean;
  /** The overlay closes in the same update in which it opens other UI, as a menu does. */
  transient?: boolean;
  /** Called by Android's back button and the browser's Escape key. */
  onClose: () => void;
  children: ReactNode;
}
