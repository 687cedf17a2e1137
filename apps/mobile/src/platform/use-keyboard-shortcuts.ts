import type { KeyboardShortcuts } from './keyboard-shortcuts';

/** React Native reports no hardware key events outside text inputs. */
export const useKeyboardShortcuts: (shortcuts: KeyboardShortcuts) => void = () => undefined;
