import { Toaster } from 'burnt/web';
import type { ReactNode } from 'react';
import { createPortal } from 'react-dom';
import { fontFamilies } from '@/ui/text';
import { useTheme } from '@/ui/theme';

/** A portal, so that toasts stack above modals, which are also children of `body`. */
export function ToastHost(): ReactNode {
  const { colors, isDesktop, scaleFont } = useTheme();
  return createPortal(
    <Toaster
      position={isDesktop ? 'bottom-center' : 'top-center'}
      offset={64}
      toastOptions={{
        style: {
          background: colors.text,
          color: colors.surface,
          border: 'none',
          fontFamily: fontFamilies.sans,
          fontSize: scaleFont(13),
          pointerEvents: 'none',
          gap: 12,
        },
      }}
    />,
    document.body,
  );
}
