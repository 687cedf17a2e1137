import { createContext, use, useLayoutEffect, useState, type ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import type { OverlayHostProps } from './overlay-host-props';

const IsNestedContext = createContext(false);

/** Excludes transient overlays. */
let openOverlayCount = 0;

function registerOverlay(): () => void {
  openOverlayCount += 1;
  return () => {
    openOverlayCount -= 1;
  };
}

/**
 * Mounts at most one `Modal`, and draws every other overlay as a plain view of the window. A
 * `Modal` is a presented view controller: UIKit refuses to present a sibling, and one that unmounts
 * below another presented controller dismisses that controller instead and stays on screen, frozen.
 */
export function OverlayHost({ label, transient, onClose, children }: OverlayHostProps): ReactNode {
  const isNested = use(IsNestedContext);
  const [usesModal] = useState(() => !transient && !isNested && openOverlayCount === 0);
  useLayoutEffect(() => (transient ? undefined : registerOverlay()), [transient]);

  // Touch and focus events would otherwise bubble to the components that render the overlay.
  const content = (
    <View
      collapsable={false}
      onStartShouldSetResponder={() => true}
      onFocus={(event) => event.stopPropagation()}
      style={StyleSheet.absoluteFill}
    >
      <IsNestedContext value>{children}</IsNestedContext>
    </View>
  );
  if (!usesModal) return <FullWindowOverlay>{content}</FullWindowOverlay>;
  // No animation, because UIKit cannot present the next modal while this one fades out.
  return (
    <Modal transparent aria-label={label} animationType="none" onRequestClose={onClose}>
      {content}
    </Modal>
  );
}
