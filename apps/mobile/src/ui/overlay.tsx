import { useIsFocused } from 'expo-router';
import { useLayoutEffect, type ReactNode } from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  Platform,
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
  type LayoutRectangle,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useOverlayFocus } from './focus-management';
import { OverlayHost } from './overlay-host';
import type { OverlayHostProps } from './overlay-host-props';
import { createStyles, useTheme } from './theme';
import { radii } from './tokens';

interface OverlayProps extends Omit<OverlayHostProps, 'animated'> {
  /** Desktop width. */
  width: number;
  /** Window coordinates of a trigger. On a desktop the panel opens beside it, as a popover. */
  anchor?: LayoutRectangle;
}

const POPOVER_MARGIN = 8;
const POPOVER_MAX_HEIGHT = 440;

function getPopoverPosition(
  anchor: LayoutRectangle,
  width: number,
  window: { width: number; height: number },
): ViewStyle {
  const fitsLeftAligned = anchor.x + width + POPOVER_MARGIN <= window.width;
  const left = Math.max(
    POPOVER_MARGIN,
    fitsLeftAligned ? anchor.x : anchor.x + anchor.width - width,
  );
  const top = anchor.y + anchor.height + 4;
  const spaceBelow = window.height - top - POPOVER_MARGIN;
  const spaceAbove = anchor.y - 4 - POPOVER_MARGIN;
  return spaceBelow >= Math.min(spaceAbove, 280)
    ? { left, top, maxHeight: Math.min(spaceBelow, POPOVER_MAX_HEIGHT) }
    : {
        left,
        bottom: window.height - anchor.y + 4,
        maxHeight: Math.min(spaceAbove, POPOVER_MAX_HEIGHT),
      };
}

/** A modal panel: a bottom sheet on a phone, a dialog or popover on a desktop. */
export function Overlay({
  label,
  transient,
  onClose,
  width,
  anchor,
  children,
}: OverlayProps): ReactNode {
  const styles = useStyles();
  const { isDesktop } = useTheme();
  const insets = useSafeAreaInsets();
  const window = useWindowDimensions();
  const isScreenFocused = useIsFocused();
  const panelRef = useOverlayFocus();
  const isPopover = isDesktop && anchor !== undefined;
  // In a browser, the overlay below would keep its focus trap until `Modal`'s animation ends.
  const isAnimated = !isDesktop && Platform.OS !== 'web';
  useLayoutEffect(() => {
    // KeyboardAvoidingView ignores a keyboard that is already open when it mounts.
    if (Platform.OS !== 'web') Keyboard.dismiss();
  }, []);

  // A link or notification can open another screen, which the overlay must not cover.
  if (!isScreenFocused) return null;
  return (
    <OverlayHost label={label} animated={isAnimated} transient={transient} onClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        // The keyboard covers the panel's padding for the bottom inset.
        keyboardVerticalOffset={isDesktop ? 0 : -insets.bottom}
        style={[styles.container, !isPopover && [styles.backdrop, { paddingTop: insets.top + 24 }]]}
      >
        <View
          ref={panelRef}
          onAccessibilityEscape={onClose}
          style={[
            styles.panel,
            isDesktop ? { width } : { paddingBottom: insets.bottom },
            isPopover && [styles.popover, getPopoverPosition(anchor, width, window)],
          ]}
        >
          {children}
        </View>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.dismissArea} />
      </KeyboardAvoidingView>
    </OverlayHost>
  );
}

const useStyles = createStyles(({ colors, isDesktop }) => ({
  container: isDesktop
    ? { flex: 1, alignItems: 'center', justifyContent: 'center' }
    : { flex: 1, justifyContent: 'flex-end' },
  backdrop: { backgroundColor: colors.backdrop },
  dismissArea: { ...StyleSheet.absoluteFill, cursor: 'auto' },
  panel: {
    zIndex: 1,
    flexShrink: 1,
    overflow: 'hidden',
    backgroundColor: colors.surface,
    ...(isDesktop
      ? {
          maxWidth: '94%',
          marginBottom: 24,
          borderWidth: 1,
          borderColor: colors.border,
          borderRadius: radii.card,
          boxShadow: '0 8px 32px rgba(0, 0, 0, 0.16)',
        }
      : { borderTopLeftRadius: 16, borderTopRightRadius: 16 }),
  },
  popover: { position: 'absolute', marginBottom: 0 },
}));
