import type { ReactNode } from 'react';

/** Phones draw toasts natively and need no host. */
export function ToastHost(): ReactNode {
  return null;
}
