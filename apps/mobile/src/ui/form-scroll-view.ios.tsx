import { useRef, type ReactNode, type RefObject } from 'react';
import { ScrollView, TextInput, type ScrollViewProps, type View } from 'react-native';

/** Space below the focused input, for its hint or error. */
const INPUT_MARGIN = 40;

/** Keeps the focused input visible when the keyboard shrinks the viewport, which UIKit does not. */
export function FormScrollView(props: ScrollViewProps): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null) as RefObject<View>;
  const scrollOffsetRef = useRef(0);
  const containsFocusRef = useRef(false);

  function revealFocusedInput(viewportHeight: number): void {
    if (!containsFocusRef.current) return;
    const input = TextInput.State.currentlyFocusedInput();
    input?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const minOffset = Math.min(top, top + height + INPUT_MARGIN - viewportHeight);
      if (minOffset > scrollOffsetRef.current) scrollViewRef.current?.scrollTo({ y: minOffset });
    });
  }

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      // The number pads have no key that closes them.
      keyboardDismissMode="on-drag"
      {...props}
      ref={scrollViewRef}
      innerViewRef={contentRef}
      onFocus={() => (containsFocusRef.current = true)}
      onBlur={() => (containsFocusRef.current = false)}
      onScroll={({ nativeEvent }) => (scrollOffsetRef.current = nativeEvent.contentOffset.y)}
      onLayout={({ nativeEvent }) => revealFocusedInput(nativeEvent.layout.height)}
    />
  );
}
