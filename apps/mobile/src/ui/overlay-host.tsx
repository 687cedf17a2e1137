import type { ReactNode } from 'react';
import { Modal } from 'react-native';
import type { OverlayHostProps } from './overlay-host-props';

export function OverlayHost({ label, animated, onClose, children }: OverlayHostProps): ReactNode {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      animationType={animated ? 'fade' : 'none'}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}
