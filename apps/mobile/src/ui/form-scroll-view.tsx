import type { ReactNode } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

/** A scroll view for inputs. Android and browsers scroll the focused one into view themselves. */
export function FormScrollView(props: ScrollViewProps): ReactNode {
  return <ScrollView keyboardShouldPersistTaps="handled" {...props} />;
}
